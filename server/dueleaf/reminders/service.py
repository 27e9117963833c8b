"""The monthly queue. The server sends nothing: a member sends each reminder from a phone."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, and_, delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.models import ActivityLog
from dueleaf.activity.service import log_activity
from dueleaf.core.models import build_join_condition
from dueleaf.ledger.activities import build_customer_activity
from dueleaf.ledger.models import Customer, Entry
from dueleaf.reminders.models import QueuedReminder, ReminderQueue
from dueleaf.writes.service import BusinessTransaction

IS_REMINDABLE_CUSTOMER = and_(
    Customer.auto_remind, Customer.balance > 0, Customer.phone_e164.is_not(None), ~Customer.archived
)
PAYMENT_ACTIONS = [ActivityAction.PAYMENT_RECORDED, ActivityAction.CHEQUE_RECORDED]


async def queue_reminders(session: AsyncSession, business_id: UUID, month_start: datetime) -> None:
    """Replace the queue, unless it is already that month's. The caller holds the business lock."""
    queue = await session.get(ReminderQueue, business_id)
    if queue is not None and queue.month >= month_start.date():
        return
    sequence = await session.scalar(
        select(func.max(ActivityLog.sequence)).where(ActivityLog.business_id == business_id)
    )
    await session.merge(
        ReminderQueue(
            business_id=business_id, month=month_start.date(), activity_sequence=sequence or 0
        )
    )

    customers = select(Customer.business_id, Customer.id).where(
        Customer.business_id == business_id,
        IS_REMINDABLE_CUSTOMER,
        Customer.last_reminded_at.is_(None) | (Customer.last_reminded_at < month_start),
    )
    column_names = ["business_id", "customer_id"]
    await session.execute(delete(QueuedReminder).where(QueuedReminder.business_id == business_id))
    await session.execute(insert(QueuedReminder).from_select(column_names, customers))


async def list_queued_customer_ids(session: AsyncSession, business_id: UUID) -> Sequence[UUID]:
    """Filter on read, so that undoing a payment or an archiving brings the customer back."""
    queue = await session.get(ReminderQueue, business_id)
    if queue is None:
        return []
    has_paid = Customer.id.in_(_select_paid_customer_ids(queue))
    customer_ids = await session.scalars(
        select(QueuedReminder.customer_id)
        .join(Customer, build_join_condition(Customer, QueuedReminder.customer_id))
        .where(QueuedReminder.business_id == business_id, IS_REMINDABLE_CUSTOMER, ~has_paid)
        .order_by(Customer.balance.desc(), Customer.id)
    )
    return customer_ids.all()


def _select_paid_customer_ids(queue: ReminderQueue) -> Select[UUID]:
    """Select the customers with a payment that was recorded after `queue`, whatever its date."""
    return (
        select(Entry.customer_id)
        .join(ActivityLog, build_join_condition(Entry, ActivityLog.target_id))
        .where(
            ActivityLog.business_id == queue.business_id,
            ActivityLog.sequence > queue.activity_sequence,
            ActivityLog.action.in_(PAYMENT_ACTIONS),
            Entry.undone_at.is_(None),
        )
    )


async def record_reminder(transaction: BusinessTransaction, customer_id: UUID) -> None:
    """The message has already been sent, so no state of the customer refuses this."""
    customer = await transaction.get_record(Customer, customer_id)
    customer.last_reminded_at = transaction.now
    customer.revision = transaction.revision
    await transaction.session.execute(
        delete(QueuedReminder).filter_by(
            business_id=transaction.business.id, customer_id=customer_id
        )
    )
    activity = build_customer_activity(ActivityAction.REMINDER_SENT, customer.id, customer.name)
    await log_activity(transaction, activity)
