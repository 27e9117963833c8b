from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.insights import ageing, months
from dueleaf.insights.schemas import AgeingBucket, Insights
from dueleaf.ledger.models import Entry
from dueleaf.tenancy.models import Business


async def get_insights(session: AsyncSession, business_id: UUID, now: datetime) -> Insights:
    today = await _get_today(session, business_id, now)
    return Insights(
        ageing_buckets=await ageing.sum_buckets(session, business_id, today),
        months=await months.sum_by_month(session, business_id, today),
        today=today,
        first_entry_on=await _find_first_entry_date(session, business_id),
    )


async def get_ageing_bucket(
    session: AsyncSession, business_id: UUID, now: datetime, bucket_index: int
) -> AgeingBucket:
    today = await _get_today(session, business_id, now)
    items = await ageing.list_bucket_items(session, business_id, today, bucket_index)
    return AgeingBucket(items=items)


async def _get_today(session: AsyncSession, business_id: UUID, now: datetime) -> date:
    business = await session.get_one(Business, business_id)
    return business.to_local_date(now)


async def _find_first_entry_date(session: AsyncSession, business_id: UUID) -> date | None:
    return await session.scalar(
        select(func.min(Entry.occurred_on)).where(
            Entry.business_id == business_id, Entry.undone_at.is_(None)
        )
    )
