from fastapi import APIRouter

from dueleaf.activity_feed import queries
from dueleaf.activity_feed.schemas import ActivityPage
from dueleaf.auth.dependencies import MemberDep
from dueleaf.core.dependencies import NowDep, SnapshotDep

router = APIRouter(tags=["activity"])


@router.get("/activity")
async def list_activity(
    member: MemberDep, session: SnapshotDep, now: NowDep, cursor: str | None = None
) -> ActivityPage:
    return await queries.list_activity(session, member, cursor, now)
