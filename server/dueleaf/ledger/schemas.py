from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import MISSING

from dueleaf.core.contacts import PhoneNumber
from dueleaf.core.fields import CalendarDate, Name, Note
from dueleaf.core.i18n import Language
from dueleaf.core.money import Money, NonNegativeAmount, PositiveAmount
from dueleaf.core.pagination import Page
from dueleaf.core.schemas import ResponseSchema, Schema
from dueleaf.ledger.models import ChequeStatus, EntrySource, EntryType, LimitMode, Tone
from dueleaf.writes.schemas import WriteRequest


class CustomerCreate(WriteRequest):
    name: Name
    phone_e164: PhoneNumber | None = None
    language: Language | None = None
    """Defaults to the business's language."""
    tone: Tone = Tone.FRIENDLY
    limit_amount: NonNegativeAmount | None = None
    limit_mode: LimitMode = LimitMode.WARN
    auto_remind: bool = False


class CustomerUpdate(WriteRequest):
    name: Name | MISSING = MISSING
    phone_e164: PhoneNumber | MISSING | None = MISSING
    language: Language | MISSING = MISSING
    tone: Tone | MISSING = MISSING
    limit_amount: NonNegativeAmount | MISSING | None = MISSING
    limit_mode: LimitMode | MISSING = MISSING
    auto_remind: bool | MISSING = MISSING
    archived: bool | MISSING = MISSING


class EntryCreate(WriteRequest):
    customer_id: UUID
    type: Literal["debt", "payment"]
    amount: PositiveAmount
    occurred_on: CalendarDate
    note: Note | None = None


class CustomerRead(ResponseSchema):
    id: UUID
    business_id: UUID
    name: str
    phone_e164: str | None
    language: Language
    tone: Tone
    limit_amount: Money | None
    limit_mode: LimitMode
    auto_remind: bool
    last_reminded_at: datetime | None
    archived: bool
    created_at: datetime
    balance: Money
    last_payment_on: date | None
    first_debt_on: date | None
    bounced_cheque_count: int


class EntryRead(ResponseSchema):
    id: UUID
    customer_id: UUID
    type: EntryType
    amount: Money
    note: str
    occurred_on: date
    cheque_id: UUID | None
    """Set on a cheque's payment, on its bounces and on its `alreadyDeducted` debt."""
    source: EntrySource
    created_by: UUID
    created_at: datetime
    undone_by: UUID | None
    undone_at: datetime | None


class ChequeRead(ResponseSchema):
    id: UUID
    customer_id: UUID
    amount: Money
    bank: str
    number: str
    due_date: date
    occurred_on: date
    """The date of the payment entry."""
    already_deducted: bool
    status: ChequeStatus
    settled_on: date | None
    """The date on which the cheque cleared or bounced."""
    is_cancelled: bool
    payment_entry_id: UUID
    bounce_entry_id: UUID | None
    created_by: UUID
    created_at: datetime
    notified_at: datetime | None


class Ledger(Schema):
    revision: int
    customers: list[CustomerRead]
    cheques: list[ChequeRead]
    undone_entry_ids: list[UUID] | MISSING = MISSING
    """The entries undone after `since`. Absent if there are none."""


class EntryDetail(EntryRead):
    author_name: str
    undone_by_name: str | None
    can_undo: bool
    cheque: ChequeRead | None


class HistoryItem(EntryDetail):
    balance_after: Money


class HistoryPage(Page[HistoryItem]):
    revision: int
    """The revision of the ledger from which `balanceAfter` is computed."""
