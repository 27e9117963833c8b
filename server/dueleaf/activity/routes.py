from fastapi import APIRouter

from dueleaf.activity import queries
from dueleaf.activity.schemas import ActivityPage
from dueleaf.core.dependencies import NowDep, SnapshotDep
from dueleaf.team.dependencies import MemberDep

router = APIRouter(tags=["activity"])


@router.get("/activity")
async def list_activity(
    member: MemberDep, session: SnapshotDep, now: NowDep, cursor: str | None = None
) -> ActivityPage:
    return await queries.list_activity(session, member, cursor, now)
