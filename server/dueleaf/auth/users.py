from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BindParameter, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.auth.models import CONTACT_PROVIDERS, IdentityProvider, User, UserIdentity
from dueleaf.core.contacts import is_email_address
from dueleaf.core.locks import acquire_advisory_lock


async def get_or_create_user_id(
    session: AsyncSession,
    provider: IdentityProvider,
    subject: str,
    now: datetime,
    *,
    linked_email: str | None = None,
) -> UUID:
    """Return the user of a verified identity, creating both at the first sign-in.

    A new identity joins the user of `linked_email`, for which `provider` must be authoritative.
    """
    identity = await lock_identity(session, provider, subject)
    if identity is not None:
        return identity.user_id

    if linked_email is None:
        user_id = uuid4()
        session.add(User(id=user_id, created_at=now))
        await session.flush()
    else:
        user_id = await get_or_create_user_id(session, IdentityProvider.EMAIL, linked_email, now)
    session.add(UserIdentity(provider=provider, subject=subject, user_id=user_id, created_at=now))
    return user_id


async def lock_identity(
    session: AsyncSession, provider: IdentityProvider, subject: str
) -> UserIdentity | None:
    """Lock the identity until the transaction ends, whether or not it exists, and return it."""
    await acquire_advisory_lock(session, f"identity:{provider}:{subject}")
    return await session.get(UserIdentity, (provider, subject))


def get_contact_provider(contact: str) -> IdentityProvider:
    return IdentityProvider.EMAIL if is_email_address(contact) else IdentityProvider.PHONE


def select_contacts(user_id: UUID | BindParameter[UUID]) -> Select[str]:
    """Select the email addresses and phone numbers that the user has verified."""
    return select(UserIdentity.subject).where(
        UserIdentity.user_id == user_id,
        UserIdentity.provider.in_(CONTACT_PROVIDERS),
    )
