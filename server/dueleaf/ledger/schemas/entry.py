from datetime import date, datetime
from typing import Literal
from uuid import UUID

from dueleaf.core.fields import CalendarDate, Note
from dueleaf.core.money import Money, PositiveAmount
from dueleaf.core.pagination import Page
from dueleaf.core.schemas import ResponseSchema
from dueleaf.ledger.models import EntrySource, EntryType
from dueleaf.ledger.schemas.cheque import ChequeRead
from dueleaf.writes.schemas import WriteRequest


class EntryCreate(WriteRequest):
    customer_id: UUID
    type: Literal["debt", "payment"]
    amount: PositiveAmount
    occurred_on: CalendarDate
    note: Note | None = None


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
