from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from dueleaf.activity.actions import ActivityAction
from dueleaf.core.fields import CalendarDate, Name, Note, SearchText, SingleLine, WithoutNul
from dueleaf.core.money import PositiveAmount
from dueleaf.core.pagination import Page
from dueleaf.core.schemas import ResponseSchema
from dueleaf.ledger.models import ChequeStatus
from dueleaf.ledger.schemas import ChangeFilter, ChequeRead, EntryDetail
from dueleaf.writes.schemas import WriteRequest

# Text, since a number has leading zeros.
ChequeNumber = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=40),
    WithoutNul,
    SingleLine,
]


class ChequeCreate(WriteRequest):
    customer_id: UUID
    amount: PositiveAmount
    bank: Name
    number: ChequeNumber
    due_date: CalendarDate
    occurred_on: CalendarDate
    note: Note | None = None
    """The note of the payment entry."""
    already_deducted: bool = False
    """Also records a matching debt, for a cheque that the balance already leaves out."""


class ChequeSettlement(WriteRequest):
    occurred_on: CalendarDate | None = None
    """Defaults to today in the business's time zone."""


class ChequeFilter(ChangeFilter):
    status: ChequeStatus | None = None
    customer_id: UUID | None = None
    search: SearchText | None = None
    """Words in any order, each a part of the customer's name, the bank or the number."""
    bank: SearchText | None = None
    """The whole name, in any letter case or spelling variant. With `number`, finds a duplicate."""
    number: SearchText | None = None
    """The whole number, with or without its leading zeros."""


class ChequeItem(ChequeRead):
    customer_name: str


class ChequePage(Page[ChequeItem]):
    pass


class ChequeEvent(ResponseSchema):
    action: ActivityAction
    member_name: str
    at: datetime
    client_id: UUID | None


class ChequeDetail(ChequeItem):
    can_undo: bool
    """Whether the caller may cancel the cheque, by undoing `paymentEntry`."""
    payment_entry: EntryDetail
    bounce_entry: EntryDetail | None
    events: list[ChequeEvent]
    """Who did what and when, oldest first."""


class BankList(ResponseSchema):
    items: list[str]
    """The banks of recent cheques, most used first."""
