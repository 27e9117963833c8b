from datetime import datetime, timedelta
from uuid import UUID

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.core.errors import AlreadyUndoneError, OwnerRequiredError
from dueleaf.ledger.activities import build_entry_activity
from dueleaf.ledger.cheque_undo import undo_cheque_entry
from dueleaf.ledger.entries import reverse_entries
from dueleaf.ledger.models import Entry, EntryCategory, EntryType
from dueleaf.tenancy.models import Member, Role
from dueleaf.writes.service import BusinessTransaction

RECORDER_UNDO_PERIOD = timedelta(hours=24)

UNDO_ACTION_BY_TYPE = {
    EntryType.DEBT: ActivityAction.DEBT_UNDONE,
    EntryType.PAYMENT: ActivityAction.PAYMENT_UNDONE,
}


def can_undo(member: Member, entry: Entry, now: datetime) -> bool:
    if entry.undone_at is not None:
        return False
    if member.role is Role.OWNER:
        return True
    return entry.created_by == member.id and now - entry.first_created_at <= RECORDER_UNDO_PERIOD


async def get_undoable_entry(transaction: BusinessTransaction, entry_id: UUID) -> Entry:
    entry = await transaction.get_record(Entry, entry_id)
    if entry.undone_at is not None:
        raise AlreadyUndoneError(f"entry_id={entry_id} is already undone")
    if not can_undo(transaction.member, entry, transaction.now):
        raise OwnerRequiredError(f"entry_id={entry_id} is another member's or over 24 hours old")
    return entry


async def undo_entry(transaction: BusinessTransaction, entry_id: UUID) -> None:
    entry = await get_undoable_entry(transaction, entry_id)
    if entry.cheque_id is not None and entry.category is not EntryCategory.FEE:
        if entry.type is EntryType.DEBT:
            # After a correction, only the payment has the `first_created_at` of the first cheque.
            await get_undoable_entry(transaction, entry.cheque_id)
        await undo_cheque_entry(transaction, entry, entry.cheque_id)
        return
    customers = await reverse_entries(transaction, [entry])
    action = UNDO_ACTION_BY_TYPE[entry.type]
    await log_activity(
        transaction, build_entry_activity(action, entry, customers[entry.customer_id])
    )
