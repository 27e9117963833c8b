"""The arguments and results of photo recognition. All are picklable."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from dueleaf.core.geometry import BoundingBox
from dueleaf.parsing.transaction import Choice

DocumentType = Literal["notebook", "cheque"]


@dataclass(frozen=True)
class PageLine:
    """`name` is empty when only an amount was legible. `customer_id` is set only when certain."""

    name: str
    amount: Decimal | None
    box: BoundingBox
    customer_id: UUID | None
    suggested_customer_ids: tuple[UUID, ...]
    needs_review: bool
    note: str | None = None
    is_payment: bool = False


@dataclass(frozen=True)
class NotebookPage:
    lines: tuple[PageLine, ...]


@dataclass(frozen=True)
class ChequeReading:
    """A field that could not be read with confidence is None."""

    amount: Decimal | None
    bank: str | None
    number: str | None
    due_date: date | None
    # For an `amount` or a `due_date` that is None.
    choices: tuple[Choice, ...] = ()


@dataclass(frozen=True)
class PhotoRefusal:
    code: Literal["image_unreadable", "image_too_large", "document_not_recognized"]
