"""The monthly queue. The server sends nothing: a member sends each reminder from a phone.

A debtor with `auto_remind` joins on the 1st, or when it is switched on. Every other condition is
checked on read, so a new phone number, a due date, an undo or a bounce takes effect at once.
"""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, case, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.actions import ActivityAction, TargetType
from dueleaf.activity.service import NewActivity, log_activity
from dueleaf.core.models import build_join_condition
from dueleaf.ledger.aggregates import BOUNCED_ON
from dueleaf.ledger.categories import SETS_LAST_PAYMENT
from dueleaf.ledger.models import Customer, Entry
from dueleaf.ledger.terms import build_amount_due
from dueleaf.reminders.models import ReminderQueue
from dueleaf.tenancy.models import Business
from dueleaf.writes.service import BusinessTransaction


def get_month_start(now: datetime, timezone: str) -> datetime:
    local_time = now.astimezone(ZoneInfo(timezone))
    return datetime(local_time.year, local_time.month, 1, tzinfo=local_time.tzinfo)


async def queue_reminders(session: AsyncSession, business_id: UUID, month: date) -> None:
    """Fill the queue of `month`, once. The caller holds the business lock."""
    queue = await session.get(ReminderQueue, business_id)
    if queue is not None and queue.month >= month:
        return
    await session.merge(ReminderQueue(business_id=business_id, month=month))
    await session.execute(
        update(Customer)
        .where(Customer.business_id == business_id, Customer.auto_remind, Customer.balance > 0)
        .values(queued_month=month)
    )


async def enable_all_reminders(transaction: BusinessTransaction) -> None:
    business_id = transaction.business.id
    await transaction.session.execute(
        update(Customer)
        .where(Customer.business_id == business_id, Customer.balance > 0)
        .values(
            auto_remind=True,
            queued_month=transaction.today.replace(day=1),
            revision=case((Customer.auto_remind, Customer.revision), else_=transaction.revision),
        )
    )
    activity = NewActivity(ActivityAction.REMINDERS_ENABLED, TargetType.BUSINESS, business_id)
    await log_activity(transaction, activity)


async def list_queued_customer_ids(
    session: AsyncSession, business: Business, now: datetime
) -> Sequence[UUID]:
    month_start = get_month_start(now, business.timezone)
    customer_ids = await session.scalars(
        select(Customer.id)
        .where(
            Customer.business_id == business.id,
            Customer.queued_month == month_start.date(),
            Customer.auto_remind,
            Customer.phone_e164.is_not(None),
            ~Customer.archived,
            Customer.last_reminded_at.is_(None) | (Customer.last_reminded_at < month_start),
            build_amount_due(business.to_local_date(now)) > 0,
            ~_match_paying_customers(month_start.date()),
        )
        .order_by(Customer.balance.desc(), Customer.id)
    )
    return customer_ids.all()


def _match_paying_customers(month: date) -> ColumnElement[bool]:
    next_month = (month + timedelta(days=31)).replace(day=1)
    return exists().where(
        build_join_condition(Customer, Entry.customer_id),
        Entry.occurred_on >= month,
        Entry.occurred_on < next_month,
        Entry.undone_at.is_(None),
        SETS_LAST_PAYMENT,
        BOUNCED_ON.is_(None),
    )
