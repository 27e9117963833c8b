"""Detects a database restore. The expressions bind `business_id`, and some of them `since`.

The checkpoint of a revision is the id of the newest activity row at that revision. Revisions are
used again after a restore, even by the same writes, but those random ids are not.
"""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.models import ActivityLog
from dueleaf.core.errors import CheckpointMismatchError

BUSINESS_ID = bindparam("business_id", type_=Uuid)

NEWEST_ID = (
    select(ActivityLog.id)
    .where(ActivityLog.business_id == BUSINESS_ID)
    .order_by(ActivityLog.sequence.desc())
    .limit(1)
    .correlate(None)
)
# `revision` has no index. Reading the primary key backwards visits only the rows after `since`.
ID_AT_SINCE = NEWEST_ID.where(ActivityLog.revision <= bindparam("since"))
SEQUENCE_AT_SINCE = ID_AT_SINCE.with_only_columns(ActivityLog.sequence)

# Before the first activity row, the checkpoint is the business's id.
CURRENT_CHECKPOINT = func.coalesce(NEWEST_ID.scalar_subquery(), BUSINESS_ID)
CHECKPOINT_AT_SINCE = func.coalesce(ID_AT_SINCE.scalar_subquery(), BUSINESS_ID)

IS_AFTER_SINCE = (ActivityLog.business_id == BUSINESS_ID) & (
    ActivityLog.sequence > func.coalesce(SEQUENCE_AT_SINCE.scalar_subquery(), 0)
)


async def require_current_checkpoint(
    session: AsyncSession, business_id: UUID, checkpoint: UUID
) -> None:
    if checkpoint != await session.scalar(select(CURRENT_CHECKPOINT), {"business_id": business_id}):
        raise CheckpointMismatchError(f"checkpoint={checkpoint} is not the current one")
