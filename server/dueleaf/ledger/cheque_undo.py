"""What undoing one of a cheque's entries does to the cheque and to its other entries."""

from uuid import UUID

from sqlalchemy import select

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.ledger.activities import build_money_activity
from dueleaf.ledger.entries import reverse_entries
from dueleaf.ledger.models import Cheque, ChequeStatus, Customer, Entry, EntryType
from dueleaf.writes.service import BusinessTransaction


async def undo_cheque_entry(
    transaction: BusinessTransaction, entry: Entry, cheque_id: UUID
) -> None:
    customer = await transaction.get_record(Customer, entry.customer_id)
    if entry.type is EntryType.CHEQUE_BOUNCE:
        await reverse_entries(transaction, [entry])
        await _reopen_cheque(transaction, cheque_id)
        action, target_id = ActivityAction.CHEQUE_BOUNCE_UNDONE, entry.id
    else:
        await _cancel_cheque(transaction, cheque_id)
        action, target_id = ActivityAction.CHEQUE_CANCELLED, cheque_id
    await log_activity(transaction, build_money_activity(action, target_id, customer, entry.amount))


async def _reopen_cheque(transaction: BusinessTransaction, cheque_id: UUID) -> None:
    cheque = await transaction.get_record(Cheque, cheque_id)
    cheque.status = ChequeStatus.PENDING
    cheque.settled_on = None
    cheque.bounce_entry_id = None
    cheque.revision = transaction.revision


async def _cancel_cheque(transaction: BusinessTransaction, cheque_id: UUID) -> None:
    """Reverse the cheque's payment together with its bounce and its matching debt, if any."""
    cheque = await transaction.get_record(Cheque, cheque_id)
    cheque.is_cancelled = True
    cheque.revision = transaction.revision
    entries = await transaction.session.scalars(
        select(Entry).where(
            Entry.business_id == cheque.business_id,
            Entry.cheque_id == cheque.id,
            Entry.undone_at.is_(None),
        )
    )
    await reverse_entries(transaction, entries.all())
