from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.auth.models import IdentityProvider, User, UserIdentity
from dueleaf.core.locks import acquire_advisory_lock


async def get_or_create_user_id(
    session: AsyncSession, provider: IdentityProvider, subject: str, now: datetime
) -> UUID:
    """Return the user of a verified identity, creating both at the first sign-in."""
    await acquire_advisory_lock(session, f"identity:{provider}:{subject}")
    identity = await session.get(UserIdentity, (provider, subject))
    if identity is not None:
        return identity.user_id

    user = User(id=uuid4(), created_at=now)
    session.add(user)
    await session.flush()
    session.add(UserIdentity(provider=provider, subject=subject, user_id=user.id))
    return user.id
