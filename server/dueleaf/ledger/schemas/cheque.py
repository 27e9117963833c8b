from datetime import date, datetime
from uuid import UUID

from dueleaf.core.money import Money
from dueleaf.core.schemas import ResponseSchema
from dueleaf.ledger.models import ChequeStatus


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
    revision: int
