"""Sign-in with Apple and Google. No database connection is held during a provider's call."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.auth.models import AppleToken, IdentityProvider, User
from dueleaf.auth.schemas import AppleCredential, IdentityCredential
from dueleaf.auth.sessions import create_session
from dueleaf.auth.users import get_or_create_user_id
from dueleaf.core.container import Container
from dueleaf.core.errors import ApiError, NotFoundError
from dueleaf.core.logs import logger
from dueleaf.core.protocols import VerifiedIdentity


async def verify_apple_credential(
    container: Container, credential: AppleCredential
) -> tuple[VerifiedIdentity, str]:
    """Return the identity and its refresh token."""
    apple = container.apple_identity
    if apple is None:
        raise NotFoundError("sign-in with Apple is not configured")
    identity = await apple.verify_token(credential.identity_token, credential.nonce)
    # Apple accepts a code once, so the exchange also refuses a replayed request.
    return identity, await apple.exchange_code(credential.authorization_code, identity.subject)


async def verify_google_credential(
    container: Container, credential: IdentityCredential
) -> VerifiedIdentity:
    if container.google_identity is None:
        raise NotFoundError("sign-in with Google is not configured")
    return await container.google_identity.verify_token(credential.identity_token)


async def sign_in_with_apple(container: Container, credential: AppleCredential) -> str:
    """Exchange `credential` for a session token."""
    identity, refresh_token = await verify_apple_credential(container, credential)
    now = container.clock.now()
    async with container.database.begin() as session:
        user_id = await _save_user(session, IdentityProvider.APPLE, identity, credential.name, now)
        await session.merge(
            AppleToken(user_id=user_id, subject=identity.subject, refresh_token=refresh_token)
        )
        return create_session(session, user_id, now, credential.device_name)


async def sign_in_with_google(container: Container, credential: IdentityCredential) -> str:
    """Exchange `credential` for a session token."""
    identity = await verify_google_credential(container, credential)
    now = container.clock.now()
    async with container.database.begin() as session:
        user_id = await _save_user(session, IdentityProvider.GOOGLE, identity, credential.name, now)
        return create_session(session, user_id, now, credential.device_name)


async def revoke_apple_tokens(container: Container, user_id: UUID) -> None:
    """Revoke the user's Apple tokens. A failure is only logged, so that a deletion proceeds."""
    if container.apple_identity is None:
        return
    query = select(AppleToken.refresh_token).where(AppleToken.user_id == user_id)
    async with container.database.begin() as session:
        refresh_tokens = list(await session.scalars(query))
    for refresh_token in refresh_tokens:
        try:
            await container.apple_identity.revoke_token(refresh_token)
        except ApiError as error:
            logger.warning("apple_revocation_failed", user_id=str(user_id), reason=str(error))


async def _save_user(
    session: AsyncSession,
    provider: IdentityProvider,
    identity: VerifiedIdentity,
    name: str | None,
    now: datetime,
) -> UUID:
    user_id = await get_or_create_user_id(
        session, provider, identity.subject, now, linked_email=identity.email_address
    )
    if name is not None:
        await session.execute(update(User).where(User.id == user_id).values(name=name))
    return user_id
