"""What undoing a cheque's payment, matching debt or bounce does to the cheque and its entries."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.ledger.activities import build_money_activity
from dueleaf.ledger.cheque_events import add_cheque_event, log_cheque_step
from dueleaf.ledger.cheque_transitions import ChequeStep, check_transition
from dueleaf.ledger.entries import reverse_entries
from dueleaf.ledger.models import Cheque, ChequeStatus, Entry, EntryCategory, EntryType
from dueleaf.writes.service import BusinessTransaction


async def undo_cheque_entry(
    transaction: BusinessTransaction, entry: Entry, cheque_id: UUID
) -> None:
    cheque = await transaction.get_record(Cheque, cheque_id)
    if entry.type is EntryType.CHEQUE_BOUNCE:
        await _undo_bounce(transaction, cheque, entry)
    else:
        await cancel_cheques(transaction, [cheque])


async def list_cheque_entries(transaction: BusinessTransaction, cheque: Cheque) -> Sequence[Entry]:
    """Return the cheque's entries that are not undone."""
    entries = await transaction.session.scalars(
        select(Entry).filter_by(business_id=cheque.business_id, cheque_id=cheque.id, undone_at=None)
    )
    return entries.all()


async def remove_replacement(transaction: BusinessTransaction, replacement: Cheque) -> None:
    """Stop counting `replacement` for the bounced cheque that it replaces, if there is one."""
    if replacement.replaces_cheque_id is None:
        return
    bounced_cheque = await transaction.get_record(Cheque, replacement.replaces_cheque_id)
    bounced_cheque.replacement_count -= 1
    bounced_cheque.revision = transaction.revision


async def _undo_bounce(transaction: BusinessTransaction, cheque: Cheque, bounce: Entry) -> None:
    check_transition(cheque, ChequeStep.UNDO_BOUNCE)
    entries = await list_cheque_entries(transaction, cheque)
    fees = [entry for entry in entries if entry.category is EntryCategory.FEE]
    await reverse_entries(transaction, [bounce, *fees])
    cheque.status = ChequeStatus.PENDING
    cheque.settled_on = None
    cheque.bounce_entry_id = None
    cheque.bounce_reason = None
    await log_cheque_step(
        transaction, cheque, ActivityAction.CHEQUE_BOUNCE_UNDONE, target_id=bounce.id
    )


async def cancel_cheques(transaction: BusinessTransaction, cheques: Sequence[Cheque]) -> None:
    for cheque in cheques:
        check_transition(cheque, ChequeStep.CANCEL)
    entries = await transaction.session.scalars(
        select(Entry)
        .filter_by(business_id=transaction.business.id, undone_at=None)
        .where(Entry.cheque_id.in_(cheque.id for cheque in cheques))
    )
    customers = await reverse_entries(transaction, entries.all())
    activities = []
    for cheque in cheques:
        await remove_replacement(transaction, cheque)
        cheque.is_cancelled = True
        add_cheque_event(transaction, cheque, ActivityAction.CHEQUE_CANCELLED)
        activities.append(
            build_money_activity(
                ActivityAction.CHEQUE_CANCELLED,
                cheque.id,
                customers[cheque.customer_id],
                cheque.amount,
                cheque_number=cheque.number,
            )
        )
    await log_activity(transaction, *activities)
