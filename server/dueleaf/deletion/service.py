from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.auth.models import DeletedAccountToken, SignInCode, UserIdentity, UserSession
from dueleaf.auth.users import select_contacts
from dueleaf.deletion.models import DeletedUser
from dueleaf.tenancy.memberships import mark_business_deleted
from dueleaf.tenancy.models import Member, MemberStatus, Role


async def mark_account_deleted(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """End all access to the user and to a business that they own. A job purges the data."""
    business_id = await session.scalar(
        select(Member.business_id).filter_by(
            user_id=user_id, role=Role.OWNER, status=MemberStatus.ACTIVE
        )
    )
    if business_id is not None:
        await mark_business_deleted(session, business_id, now)
    await session.execute(
        update(Member)
        .filter_by(user_id=user_id)
        .values(status=MemberStatus.REMOVED, invited_contact=None)
    )
    contacts = select_contacts(user_id)
    await session.execute(delete(SignInCode).where(SignInCode.contact.in_(contacts)))
    # Without its identity, a contact's next sign-in creates a new user.
    await session.execute(delete(UserIdentity).filter_by(user_id=user_id))
    await _revoke_sessions(session, user_id, now)
    await session.execute(insert(DeletedUser).values(user_id=user_id).on_conflict_do_nothing())


async def _revoke_sessions(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    token_hashes = await session.scalars(
        delete(UserSession).filter_by(user_id=user_id).returning(UserSession.token_hash)
    )
    session.add_all(
        DeletedAccountToken(token_hash=token_hash, deleted_at=now) for token_hash in token_hashes
    )
