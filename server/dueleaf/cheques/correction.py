"""Cancels a cheque and records a pending one in its place, in one write."""

from uuid import UUID

from dueleaf.activity.actions import ActivityAction, list_changes
from dueleaf.cheques.schemas import ChequeCorrection, ChequeCreate
from dueleaf.cheques.service import add_replacement, build_cheque_entries, build_cheque_row
from dueleaf.ledger.cheque_events import log_cheque_step
from dueleaf.ledger.cheque_transitions import ChequeStep, check_transition
from dueleaf.ledger.cheque_undo import list_cheque_entries, remove_replacement
from dueleaf.ledger.entries import replace_entries
from dueleaf.ledger.models import Cheque, Customer
from dueleaf.ledger.undo import get_undoable_entry
from dueleaf.writes.service import BusinessTransaction

INHERITED_FIELDS = ("occurred_on", "replaces_cheque_id", "series_id")
LOGGED_FIELDS = (
    "status",
    "amount",
    "bank",
    "number",
    "drawer_name",
    "due_date",
    "occurred_on",
    "already_deducted",
)


async def correct_cheque(
    transaction: BusinessTransaction, cheque_id: UUID, correction: ChequeCorrection
) -> None:
    original = await transaction.get_record(Cheque, cheque_id)
    payment = await get_undoable_entry(transaction, cheque_id)
    check_transition(original, ChequeStep.CORRECT)
    inherited_values = {
        name: getattr(correction, name) or getattr(original, name) for name in INHERITED_FIELDS
    }
    body = ChequeCreate.model_validate(dict(correction) | inherited_values)
    if body.replaces_cheque_id != original.replaces_cheque_id:
        await remove_replacement(transaction, original)
        await add_replacement(transaction, body)

    old_entries = await list_cheque_entries(transaction, original)
    customers = await replace_entries(transaction, old_entries, build_cheque_entries(body, payment))
    cheque = Cheque(
        **build_cheque_row(transaction, body, customers[body.customer_id]),
        corrects_cheque_id=original.id,
        location=original.location,
        endorsee_name=original.endorsee_name,
        notified_at=original.notified_at if body.due_date == original.due_date else None,
        events=original.events,
    )
    transaction.session.add(cheque)
    changes = list_changes(
        _get_logged_values(original, customers[original.customer_id], payment.note),
        _get_logged_values(cheque, customers[body.customer_id], body.note or ""),
    )
    await log_cheque_step(transaction, cheque, ActivityAction.CHEQUE_CORRECTED, changes=changes)
    original.is_cancelled = True
    original.events = cheque.events
    original.revision = transaction.revision


def _get_logged_values(cheque: Cheque, customer: Customer, note: str) -> dict[str, object]:
    values = {name: getattr(cheque, name) for name in LOGGED_FIELDS}
    return {"customer_name": customer.name, **values, "note": note}
