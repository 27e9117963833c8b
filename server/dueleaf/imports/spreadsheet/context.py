from dataclasses import dataclass
from datetime import date


@dataclass(frozen=True)
class SheetContext:
    """What reading a cell needs to know about the business."""

    currency: str
    country: str | None
    today: date
