from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.cheques.models import Cheque, ChequeStatus
from dueleaf.core.errors import AlreadyUndoneError, OwnerRequiredError
from dueleaf.ledger.activities import build_money_activity
from dueleaf.ledger.entries import reverse_entries
from dueleaf.ledger.models import Customer, Entry, EntryType
from dueleaf.team.models import Member, Role
from dueleaf.writes.service import Write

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
    return entry.created_by == member.id and now - entry.created_at <= RECORDER_UNDO_PERIOD


async def undo_entry(write: Write, entry_id: UUID) -> None:
    entry = await write.get_record(Entry, entry_id)
    if entry.undone_at is not None:
        raise AlreadyUndoneError(f"entry_id={entry_id} is already undone")
    if not can_undo(write.member, entry, write.now):
        raise OwnerRequiredError(f"entry_id={entry_id} is another member's or over 24 hours old")

    customer = await write.get_record(Customer, entry.customer_id)
    if entry.cheque_id is None:
        await reverse_entries(write, customer, [entry])
        action, target_id = UNDO_ACTION_BY_TYPE[entry.type], entry.id
    elif entry.type is EntryType.CHEQUE_BOUNCE:
        await reverse_entries(write, customer, [entry])
        await _reopen_cheque(write, entry.cheque_id)
        action, target_id = ActivityAction.CHEQUE_BOUNCE_UNDONE, entry.id
    else:
        await _cancel_cheque(write, customer, entry.cheque_id)
        action, target_id = ActivityAction.CHEQUE_CANCELLED, entry.cheque_id
    await log_activity(write, build_money_activity(action, target_id, customer, entry.amount))


async def _reopen_cheque(write: Write, cheque_id: UUID) -> None:
    cheque = await write.get_record(Cheque, cheque_id)
    cheque.status = ChequeStatus.PENDING
    cheque.settled_on = None
    cheque.bounce_entry_id = None
    cheque.revision = write.revision


async def _cancel_cheque(write: Write, customer: Customer, cheque_id: UUID) -> None:
    """Reverse the cheque's payment together with its bounce and its matching debt, if any."""
    cheque = await write.get_record(Cheque, cheque_id)
    cheque.is_cancelled = True
    cheque.revision = write.revision
    entries = await write.session.scalars(
        select(Entry).where(
            Entry.business_id == cheque.business_id,
            Entry.cheque_id == cheque.id,
            Entry.undone_at.is_(None),
        )
    )
    await reverse_entries(write, customer, entries.all())
