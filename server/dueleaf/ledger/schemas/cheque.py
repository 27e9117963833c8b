from datetime import date, datetime
from typing import Literal
from uuid import UUID

from dueleaf.activity.actions import ActivityAction
from dueleaf.core.money import Money
from dueleaf.core.schemas import ResponseSchema, Schema
from dueleaf.ledger.models import ChequeLocation, ChequeStatus

ChequeAction = Literal[
    ActivityAction.CHEQUE_RECORDED,
    ActivityAction.CHEQUE_DEPOSITED,
    ActivityAction.CHEQUE_ENDORSED,
    ActivityAction.CHEQUE_RETRIEVED,
    ActivityAction.CHEQUE_RESCHEDULED,
    ActivityAction.CHEQUE_UPDATED,
    ActivityAction.CHEQUE_CORRECTED,
    ActivityAction.CHEQUE_CLEARED,
    ActivityAction.CHEQUE_BOUNCED,
    ActivityAction.CHEQUE_BOUNCE_UNDONE,
    ActivityAction.CHEQUE_REPLACED,
    ActivityAction.CHEQUE_CANCELLED,
]


class ChequeEvent(Schema):
    action: ChequeAction
    member_id: UUID
    at: datetime
    """When the member saved the step."""
    client_id: UUID | None = None
    previous_due_date: date | None = None
    due_date: date | None = None
    endorsee_name: str | None = None
    reason: str | None = None
    fee_amount: Money | None = None


class ChequeRead(ResponseSchema):
    id: UUID
    customer_id: UUID
    amount: Money
    bank: str
    number: str
    drawer_name: str | None
    """Who wrote the cheque, if not the customer."""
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
    bounce_reason: str | None
    location: ChequeLocation
    endorsee_name: str | None
    replaces_cheque_id: UUID | None
    replacement_count: int
    """The cheques that replace this one and are not cancelled."""
    corrects_cheque_id: UUID | None
    series_id: UUID | None
    events: list[ChequeEvent]
    """Oldest first, including those of the cheques that this one corrects."""
    created_by: UUID
    created_at: datetime
    notified_at: datetime | None
    revision: int
