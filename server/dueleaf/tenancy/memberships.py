from datetime import datetime
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.errors import AlreadyMemberError
from dueleaf.tenancy.models import Business, Member, MemberStatus


async def flush_membership(session: AsyncSession, user_id: UUID) -> None:
    """Flush a member who became active. A unique index refuses a user's second business."""
    try:
        await session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise AlreadyMemberError(f"user_id={user_id} already has a business") from error
        raise


async def mark_business_deleted(session: AsyncSession, business_id: UUID, now: datetime) -> None:
    # This takes the business's row lock. A write that waits for it then finds no business.
    await session.execute(update(Business).filter_by(id=business_id).values(deleted_at=now))
    # Recorders keep their sessions: on 401, unlike `membership_required`, a phone keeps its outbox.
    await session.execute(
        update(Member).filter_by(business_id=business_id).values(status=MemberStatus.REMOVED)
    )
