"""Puts a cheque's step on its timeline and in Activity."""

from collections.abc import Sequence
from uuid import UUID

from dueleaf.activity.actions import FieldChange
from dueleaf.activity.service import log_activity
from dueleaf.ledger.activities import build_money_activity
from dueleaf.ledger.models import Cheque, Customer
from dueleaf.ledger.schemas import ChequeAction, ChequeEvent
from dueleaf.writes.service import BusinessTransaction


def build_cheque_event(
    transaction: BusinessTransaction, action: ChequeAction, **details: object
) -> dict[str, str]:
    event = ChequeEvent(
        action=action,
        member_id=transaction.member.id,
        at=transaction.recorded_at,
        client_id=transaction.client_id,
        **details,
    )
    return event.model_dump(mode="json", by_alias=True, exclude_none=True)


def add_cheque_event(
    transaction: BusinessTransaction, cheque: Cheque, action: ChequeAction, **details: object
) -> None:
    cheque.events = [*cheque.events, build_cheque_event(transaction, action, **details)]
    cheque.revision = transaction.revision


async def log_cheque_step(
    transaction: BusinessTransaction,
    cheque: Cheque,
    action: ChequeAction,
    *,
    target_id: UUID | None = None,
    changes: Sequence[FieldChange] = (),
    **details: object,
) -> None:
    """`ChequeEvent` and `ActivityParameters` each take those of `details` that are their fields."""
    add_cheque_event(transaction, cheque, action, **details)
    customer = await transaction.get_record(Customer, cheque.customer_id)
    activity = build_money_activity(
        action,
        target_id or cheque.id,
        customer,
        cheque.amount,
        cheque_number=cheque.number,
        changes=changes,
        **details,
    )
    await log_activity(transaction, activity)
