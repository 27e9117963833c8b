"""Records the reminders that members have sent."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.core.database import get_record
from dueleaf.ledger.activities import build_customer_activity
from dueleaf.ledger.models import Customer
from dueleaf.ledger.resolution import resolve_customer
from dueleaf.reminders.schemas import RecentReminder
from dueleaf.tenancy.models import Member
from dueleaf.writes.service import BusinessTransaction

RECENT_REMINDER_MAX_AGE = timedelta(hours=12)


async def record_reminder(transaction: BusinessTransaction, customer_id: UUID) -> None:
    """The message has already been sent, so no state of the customer refuses this."""
    customer = await resolve_customer(transaction.session, transaction.business.id, customer_id)
    customer.keep_latest_reminder(transaction.recorded_at, transaction.member.id)
    customer.revision = transaction.revision
    activity = build_customer_activity(ActivityAction.REMINDER_SENT, customer.id, customer.name)
    await log_activity(transaction, activity)


async def find_recent_reminder(
    session: AsyncSession, customer: Customer, now: datetime
) -> RecentReminder | None:
    sent_at, member_id = customer.last_reminded_at, customer.last_reminded_by
    if sent_at is None or member_id is None or now - sent_at > RECENT_REMINDER_MAX_AGE:
        return None
    member = await get_record(session, Member, customer.business_id, member_id)
    return RecentReminder(member_id=member_id, member_name=member.display_name, sent_at=sent_at)
