from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.errors import AlreadyMemberError


async def flush_membership(session: AsyncSession, user_id: UUID) -> None:
    """Flush a member who became active. A unique index refuses a user's second business."""
    try:
        await session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise AlreadyMemberError(f"user_id={user_id} already has a business") from error
        raise
