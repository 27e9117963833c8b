from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from dueleaf.core.container import Container
from dueleaf.core.logs import logger
from dueleaf.reminders.models import ReminderQueue
from dueleaf.reminders.queue import get_month_start, queue_reminders
from dueleaf.tenancy.models import Business
from dueleaf.writes.service import lock_business

# A month starts here before it starts anywhere else.
EARLIEST_TIMEZONE = "Pacific/Kiritimati"


async def queue_monthly_reminders(container: Container) -> None:
    now = container.clock.now()
    for business_id in await _list_due_business_ids(container, now):
        try:
            # The lock serializes workers, and its new revision makes phones fetch the queue.
            async with lock_business(container, business_id) as (session, business):
                month_start = get_month_start(now, business.timezone)
                await queue_reminders(session, business_id, month_start.date())
        except Exception:
            logger.exception("reminder_queue_failed", business_id=str(business_id))


async def _list_due_business_ids(container: Container, now: datetime) -> list[UUID]:
    """Return the businesses that lack their month's queue, except those created mid-month.

    Time zones are applied in Python: one name that PostgreSQL lacks would fail the whole query.
    """
    queued_month = func.coalesce(ReminderQueue.month, date.min)
    query = (
        select(Business.id, Business.timezone, Business.created_at, queued_month)
        .outerjoin(ReminderQueue)
        .where(queued_month < get_month_start(now, EARLIEST_TIMEZONE).date())
    )
    async with container.database.begin() as session:
        rows = await session.execute(query)

    business_ids = []
    for business_id, timezone, created_at, last_month in rows:
        month = get_month_start(now, timezone).date()
        created_on = created_at.astimezone(ZoneInfo(timezone)).date()
        is_created_mid_month = created_on.day > 1 and created_on.replace(day=1) == month
        if last_month < month and not is_created_mid_month:
            business_ids.append(business_id)
    return business_ids
