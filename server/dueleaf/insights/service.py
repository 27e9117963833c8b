from datetime import date, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.insights import ageing, totals
from dueleaf.insights.schemas import AgeingBucket, Insights
from dueleaf.tenancy.models import Business


async def get_insights(session: AsyncSession, business_id: UUID, now: datetime) -> Insights:
    today = await _get_today(session, business_id, now)
    return Insights(
        ageing_buckets=await ageing.sum_buckets(session, business_id, today),
        months=await totals.sum_by_month(session, business_id, today),
        today=today,
        members=await totals.sum_by_member(session, business_id, today),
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
