"""Changes to a pending cheque that move no money."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from dueleaf.activity.actions import ActivityAction, list_changes
from dueleaf.cheques.duplicates import build_number_key
from dueleaf.cheques.schemas import ChequeUpdate
from dueleaf.core.errors import ValidationFailedError
from dueleaf.ledger.cheque_events import log_cheque_step
from dueleaf.ledger.cheque_transitions import ChequeStep, check_transition
from dueleaf.ledger.models import Cheque, ChequeLocation
from dueleaf.ledger.schemas import ChequeAction
from dueleaf.writes.service import BusinessTransaction

ACTION_BY_LOCATION: dict[ChequeLocation, ChequeAction] = {
    ChequeLocation.IN_HAND: ActivityAction.CHEQUE_RETRIEVED,
    ChequeLocation.DEPOSITED: ActivityAction.CHEQUE_DEPOSITED,
    ChequeLocation.ENDORSED: ActivityAction.CHEQUE_ENDORSED,
}


async def update_cheque(
    transaction: BusinessTransaction, cheque_id: UUID, body: ChequeUpdate
) -> None:
    cheque = await transaction.get_record(Cheque, cheque_id)
    check_transition(cheque, ChequeStep.UPDATE)
    values = body.model_dump()
    location = values.get("location", cheque.location)
    kept_endorsee_name = cheque.endorsee_name if location is ChequeLocation.ENDORSED else None
    await _set_details(
        transaction, cheque, body.model_dump(include={"bank", "number", "drawer_name"})
    )
    await _set_due_date(transaction, cheque, values.get("due_date", cheque.due_date))
    await _set_location(
        transaction, cheque, location, values.get("endorsee_name", kept_endorsee_name)
    )


async def _set_details(
    transaction: BusinessTransaction, cheque: Cheque, values: Mapping[str, object]
) -> None:
    changes = list_changes({name: getattr(cheque, name) for name in values}, values)
    if not changes:
        return
    cheque.apply_changes(values)
    cheque.number_key = build_number_key(cheque.number)
    await log_cheque_step(transaction, cheque, ActivityAction.CHEQUE_UPDATED, changes=changes)


async def _set_due_date(transaction: BusinessTransaction, cheque: Cheque, due_date: date) -> None:
    previous_due_date = cheque.due_date
    if due_date == previous_due_date:
        return
    cheque.due_date = due_date
    cheque.notified_at = None
    await log_cheque_step(
        transaction,
        cheque,
        ActivityAction.CHEQUE_RESCHEDULED,
        changes=list_changes({"due_date": previous_due_date}, {"due_date": due_date}),
        previous_due_date=previous_due_date,
        due_date=due_date,
    )


async def _set_location(
    transaction: BusinessTransaction,
    cheque: Cheque,
    location: ChequeLocation,
    endorsee_name: str | None,
) -> None:
    if endorsee_name is not None and location is not ChequeLocation.ENDORSED:
        raise ValidationFailedError(f"endorsee_name needs location=endorsed, not {location}")
    if cheque.apply_changes({"location": location, "endorsee_name": endorsee_name}):
        await log_cheque_step(
            transaction, cheque, ACTION_BY_LOCATION[location], endorsee_name=endorsee_name
        )
