from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.core.errors import AlreadyUndoneError, OwnerRequiredError
from dueleaf.ledger.activities import build_money_activity
from dueleaf.ledger.entries import reverse_entries
from dueleaf.ledger.models import Cheque, ChequeStatus, Customer, Entry, EntryType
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
    return entry.created_by == member.id and now - entry.created_at <= RECORDER_UNDO_PERIOD


async def undo_entry(transaction: BusinessTransaction, entry_id: UUID) -> None:
    entry = await transaction.get_record(Entry, entry_id)
    if entry.undone_at is not None:
        raise AlreadyUndoneError(f"entry_id={entry_id} is already undone")
    if not can_undo(transaction.member, entry, transaction.now):
        raise OwnerRequiredError(f"entry_id={entry_id} is another member's or over 24 hours old")

    customer = await transaction.get_record(Customer, entry.customer_id)
    if entry.cheque_id is None:
        await reverse_entries(transaction, customer, [entry])
        action, target_id = UNDO_ACTION_BY_TYPE[entry.type], entry.id
    elif entry.type is EntryType.CHEQUE_BOUNCE:
        await reverse_entries(transaction, customer, [entry])
        await _reopen_cheque(transaction, entry.cheque_id)
        action, target_id = ActivityAction.CHEQUE_BOUNCE_UNDONE, entry.id
    else:
        await _cancel_cheque(transaction, customer, entry.cheque_id)
        action, target_id = ActivityAction.CHEQUE_CANCELLED, entry.cheque_id
    await log_activity(transaction, build_money_activity(action, target_id, customer, entry.amount))


async def _reopen_cheque(transaction: BusinessTransaction, cheque_id: UUID) -> None:
    cheque = await transaction.get_record(Cheque, cheque_id)
    cheque.status = ChequeStatus.PENDING
    cheque.settled_on = None
    cheque.bounce_entry_id = None
    cheque.revision = transaction.revision


async def _cancel_cheque(
    transaction: BusinessTransaction, customer: Customer, cheque_id: UUID
) -> None:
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
    await reverse_entries(transaction, customer, entries.all())
