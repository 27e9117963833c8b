from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import ValidationInfo, field_validator

from dueleaf.core.fields import CalendarDate, Note
from dueleaf.core.money import Money, PositiveAmount
from dueleaf.core.pagination import Page
from dueleaf.core.schemas import ResponseSchema
from dueleaf.ledger.categories import DEFAULT_CATEGORIES, get_category_rule
from dueleaf.ledger.models import EntryCategory, EntrySource, EntryType, PaymentMethod
from dueleaf.ledger.schemas.cheque import ChequeRead
from dueleaf.writes.schemas import WriteRequest


class EntryCreate(WriteRequest):
    customer_id: UUID
    type: Literal["debt", "payment"]
    amount: PositiveAmount
    occurred_on: CalendarDate
    note: Note | None = None
    category: EntryCategory | None = None
    """Defaults to `sale` for a debt, and to `payment` for a payment."""
    payment_method: PaymentMethod | None = None
    """Only for the categories `payment` and `refund`."""

    @field_validator("category")
    @classmethod
    def check_category(
        cls, category: EntryCategory | None, info: ValidationInfo
    ) -> EntryCategory | None:
        entry_type = info.data.get("type")
        if category and entry_type not in get_category_rule(category).types:
            raise ValueError(f"type={entry_type} has no category={category}")
        return category

    @field_validator("payment_method")
    @classmethod
    def check_payment_method(
        cls, method: PaymentMethod | None, info: ValidationInfo
    ) -> PaymentMethod | None:
        if method and "type" in info.data:
            category = info.data.get("category") or DEFAULT_CATEGORIES[info.data["type"]]
            if not get_category_rule(category).has_payment_method:
                raise ValueError(f"category={category} has no payment method")
        return method


class EntryRead(ResponseSchema):
    id: UUID
    customer_id: UUID
    type: EntryType
    category: EntryCategory | None
    """Null only for a bounce."""
    payment_method: PaymentMethod | None
    amount: Money
    note: str
    occurred_on: date
    cheque_id: UUID | None
    """Set on a cheque's payment, on its bounces and their fees, and on its matching debt."""
    already_deducted: bool
    """True on the payment, matching debt and bounces of an already deducted cheque."""
    corrects_entry_id: UUID | None
    first_created_by: UUID
    """The author of the first entry in a chain of corrections."""
    first_created_at: datetime
    """A recorder's 24 hours to undo or correct run from this."""
    source: EntrySource
    created_by: UUID
    created_at: datetime
    """When the server applied the write."""
    recorded_at: datetime
    """When the member saved it, which is earlier if the phone was offline."""
    undone_by: UUID | None
    undone_at: datetime | None
    undo_recorded_at: datetime | None
    sequence: int
    """Write order. A history is sorted by `occurredOn`, then by this."""
    revision: int


class EntryPage(Page[EntryRead]):
    pass


class HistoryItem(EntryRead):
    author_name: str
    undone_by_name: str | None
    can_undo: bool
    cheque: ChequeRead | None
    balance_after: Money


class HistoryPage(Page[HistoryItem]):
    revision: int
    """The revision of the ledger from which `balanceAfter` is computed."""
