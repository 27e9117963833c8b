from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Path

from dueleaf.auth.dependencies import OwnerDep
from dueleaf.core.dependencies import ContainerDep, NowDep, SnapshotDep
from dueleaf.core.fields import CalendarDate
from dueleaf.insights import months, service
from dueleaf.insights.ageing import BUCKET_COUNT
from dueleaf.insights.schemas import AgeingBucket, Insights, MonthList


async def limit_concurrency(owner: OwnerDep, container: ContainerDep) -> AsyncIterator[None]:
    """Runs before the route's `SnapshotDep`, so a waiting request holds no connection."""
    async with container.concurrency_limiter.acquire("insights", owner.business_id):
        yield


router = APIRouter(tags=["insights"], dependencies=[Depends(limit_concurrency, scope="function")])


@router.get("/insights")
async def get_insights(owner: OwnerDep, session: SnapshotDep, now: NowDep) -> Insights:
    return await service.get_insights(session, owner.business_id, now)


@router.get("/insights/months")
async def list_months(to: CalendarDate, owner: OwnerDep, session: SnapshotDep) -> MonthList:
    """Return six whole months, oldest first, of which the last contains the date `to`."""
    return MonthList(items=await months.sum_by_month(session, owner.business_id, to))


@router.get("/insights/ageing/{index}")
async def get_ageing_bucket(
    index: Annotated[int, Path(ge=0, lt=BUCKET_COUNT)],
    owner: OwnerDep,
    session: SnapshotDep,
    now: NowDep,
) -> AgeingBucket:
    return await service.get_ageing_bucket(session, owner.business_id, now, index)
