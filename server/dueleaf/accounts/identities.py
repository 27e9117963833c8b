"""Adds and removes a user's ways to sign in. The caller has verified them."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.accounts.notices import queue_notices
from dueleaf.auth.models import IdentityProvider, User, UserIdentity
from dueleaf.auth.schemas import ContactChange
from dueleaf.auth.sessions import Caller
from dueleaf.auth.users import lock_identity
from dueleaf.core.errors import ContactInUseError, LastContactError, NotFoundError
from dueleaf.deletion.service import mark_account_deleted
from dueleaf.tenancy.models import Member, MemberStatus
from dueleaf.whatsapp.links import unlink_phone


async def list_identities(session: AsyncSession, user_id: UUID) -> list[UserIdentity]:
    query = select(UserIdentity).filter_by(user_id=user_id)
    return list(
        await session.scalars(query.order_by(UserIdentity.created_at, UserIdentity.subject))
    )


async def add_identity(
    session: AsyncSession,
    user_id: UUID,
    provider: IdentityProvider,
    subject: str,
    now: datetime,
    author_session_id: UUID | None = None,
) -> UserIdentity:
    """Take the identity over from a user without a business. A member's is refused."""
    existing = await lock_identity(session, provider, subject)
    if existing is not None and existing.user_id == user_id:
        return existing
    if existing is not None:
        await _release_identity(session, existing, now)

    identity = UserIdentity(provider=provider, subject=subject, user_id=user_id, created_at=now)
    session.add(identity)
    await queue_notices(session, user_id, _build_change("added", identity, now), author_session_id)
    return identity


async def get_removable_identity(
    session: AsyncSession, user_id: UUID, identity_id: UUID
) -> UserIdentity:
    identities = {identity.id: identity for identity in await list_identities(session, user_id)}
    if identity_id not in identities:
        raise NotFoundError(f"user_id={user_id} has no contact with id={identity_id}")
    if len(identities) == 1:
        raise LastContactError(f"id={identity_id} is the only contact of user_id={user_id}")
    return identities[identity_id]


async def remove_identity(
    session: AsyncSession, caller: Caller, identity_id: UUID, now: datetime
) -> None:
    # Otherwise two concurrent removals could each leave the other's identity as the last.
    await _lock_user(session, caller.user_id)
    identity = await get_removable_identity(session, caller.user_id, identity_id)
    change = _build_change("removed", identity, now)
    await queue_notices(session, caller.user_id, change, caller.session_id)
    await session.delete(identity)
    if identity.provider is IdentityProvider.PHONE:
        # Whoever has the number could otherwise still read balances and approve entries in chat.
        await unlink_phone(session, caller.user_id, identity.subject)


async def _release_identity(session: AsyncSession, identity: UserIdentity, now: datetime) -> None:
    user_id = identity.user_id
    # A new membership's foreign key waits for this lock.
    await _lock_user(session, user_id)
    if await session.scalar(
        select(Member.id).filter_by(user_id=user_id, status=MemberStatus.ACTIVE)
    ):
        raise ContactInUseError("contact belongs to a member of a business")
    await session.delete(identity)
    if not await list_identities(session, user_id):
        await mark_account_deleted(session, user_id, now)


async def _lock_user(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(select(User.id).filter_by(id=user_id).with_for_update())


def _build_change(
    action: Literal["added", "removed"], identity: UserIdentity, now: datetime
) -> ContactChange:
    return ContactChange(
        action=action, provider=identity.provider, contact=identity.contact, at=now
    )
