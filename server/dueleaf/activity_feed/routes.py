from typing import Annotated

from fastapi import APIRouter, Query

from dueleaf.activity_feed import queries
from dueleaf.activity_feed.schemas import ActivityFilter, ActivityPage
from dueleaf.auth.dependencies import MemberDep
from dueleaf.core.dependencies import NowDep, SnapshotDep

router = APIRouter(tags=["activity"])


@router.get("/activity")
async def list_activity(
    filters: Annotated[ActivityFilter, Query()],
    member: MemberDep,
    session: SnapshotDep,
    now: NowDep,
) -> ActivityPage:
    return await queries.list_activity(session, member, filters, now)
