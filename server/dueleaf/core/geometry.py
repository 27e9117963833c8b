from dataclasses import dataclass


@dataclass(frozen=True)
class BoundingBox:
    """Fractions of the upright image, measured from its top-left corner."""

    x: float
    y: float
    width: float
    height: float
