import hashlib
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.auth.models import DeletedAccountToken, UserSession
from dueleaf.core.database import Database
from dueleaf.core.errors import AccountDeletedError, UnauthenticatedError
from dueleaf.tenancy.models import Member, MemberStatus

SESSION_IDLE_TIMEOUT = timedelta(days=180)
# `last_used_at` is rewritten at most this often, so that nearly every read stays a read.
LAST_USED_PRECISION = timedelta(hours=1)

MEMBER_COLUMNS = Member.__table__.columns
CALLER_QUERY = (
    select(UserSession.id, UserSession.user_id, UserSession.last_used_at, *MEMBER_COLUMNS)
    .outerjoin(
        Member, (Member.user_id == UserSession.user_id) & (Member.status == MemberStatus.ACTIVE)
    )
    .where(UserSession.token_hash == bindparam("token_hash"))
)


def create_session(
    session: AsyncSession, user_id: UUID, now: datetime, device_name: str | None = None
) -> str:
    """Return a new session token. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    session.add(
        UserSession(
            id=uuid4(),
            token_hash=_hash_token(token),
            user_id=user_id,
            created_at=now,
            last_used_at=now,
            device_name=device_name,
        )
    )
    return token


@dataclass(frozen=True)
class Caller:
    """A signed-in user. `member` is None unless the user is an active member of a business."""

    user_id: UUID
    session_id: UUID
    member: Member | None


async def authenticate_token(database: Database, token: str, now: datetime) -> Caller:
    token_hash = _hash_token(token)
    row = await database.fetch_row(CALLER_QUERY, token_hash=token_hash)
    if row is None and await _is_account_deleted(database, token_hash):
        raise AccountDeletedError("the account of the session token was deleted")
    if row is None or now - row.last_used_at >= SESSION_IDLE_TIMEOUT:
        raise UnauthenticatedError("the session token is unknown, revoked or expired")

    session_id, user_id, last_used_at, *member_values = row
    if now - last_used_at >= LAST_USED_PRECISION:
        async with database.begin() as session:
            await session.execute(
                update(UserSession).where(UserSession.id == session_id).values(last_used_at=now)
            )
    member = Member(**dict(zip(MEMBER_COLUMNS.keys(), member_values, strict=True)))
    return Caller(user_id, session_id, member if member.id else None)


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def _is_account_deleted(database: Database, token_hash: bytes) -> bool:
    query = select(DeletedAccountToken.token_hash).filter_by(token_hash=token_hash)
    return await database.fetch_row(query) is not None


def _hash_token(token: str) -> bytes:
    # A token has 256 random bits, so it needs neither a salt nor a slow hash.
    return hashlib.sha256(token.encode()).digest()
