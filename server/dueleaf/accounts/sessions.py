from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.accounts.schemas import SessionRead
from dueleaf.auth.models import UserSession
from dueleaf.auth.sessions import Caller, revoke_session
from dueleaf.core.errors import NotFoundError


async def list_sessions(session: AsyncSession, caller: Caller) -> list[SessionRead]:
    rows = await session.scalars(
        select(UserSession)
        .filter_by(user_id=caller.user_id)
        .order_by(UserSession.last_used_at.desc())
    )
    return [SessionRead.from_entity(row, is_current=row.id == caller.session_id) for row in rows]


async def revoke_own_session(session: AsyncSession, user_id: UUID, session_id: UUID) -> None:
    if not await session.scalar(select(UserSession.id).filter_by(id=session_id, user_id=user_id)):
        raise NotFoundError(f"user_id={user_id} has no session with id={session_id}")
    await revoke_session(session, session_id)


async def dismiss_contact_changes(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(update(UserSession).filter_by(id=session_id).values(contact_changes=[]))
