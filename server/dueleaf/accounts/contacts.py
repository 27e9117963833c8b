"""Verifies a signed-in user's request to add or remove a way to sign in, and applies it."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from dueleaf.accounts import identities
from dueleaf.accounts.notices import send_queued_emails
from dueleaf.accounts.schemas import ContactRead
from dueleaf.auth.codes import redeem_code
from dueleaf.auth.models import AppleToken, IdentityProvider, UserIdentity
from dueleaf.auth.providers import verify_apple_credential, verify_google_credential
from dueleaf.auth.schemas import AppleCredential, ContactCode, IdentityCredential
from dueleaf.auth.sessions import Caller
from dueleaf.auth.users import get_contact_provider
from dueleaf.core.container import Container
from dueleaf.core.errors import CodeRequiredError, UnauthenticatedError, ValidationFailedError

# Someone who finds a signed-in phone cannot add their own contact and remove the owner's with it.
MIN_AGE_TO_REMOVE_OTHERS = timedelta(days=7)


def serialize_contact(identity: UserIdentity, now: datetime) -> ContactRead:
    return ContactRead.from_entity(identity, can_remove_others=_can_remove_others(identity, now))


async def add_contact(container: Container, caller: Caller, body: ContactCode) -> ContactRead:
    await redeem_code(container, body.contact, body.code)
    return await _add_identity(container, caller, get_contact_provider(body.contact), body.contact)


async def link_apple(container: Container, caller: Caller, body: AppleCredential) -> ContactRead:
    with _keep_session_on_invalid_token():
        identity, refresh_token = await verify_apple_credential(container, body)
    contact = await _add_identity(container, caller, IdentityProvider.APPLE, identity.subject)
    token = AppleToken(
        user_id=caller.user_id, subject=identity.subject, refresh_token=refresh_token
    )
    async with container.database.begin() as session:
        await session.merge(token)
    return contact


async def link_google(
    container: Container, caller: Caller, body: IdentityCredential
) -> ContactRead:
    with _keep_session_on_invalid_token():
        identity = await verify_google_credential(container, body)
    return await _add_identity(container, caller, IdentityProvider.GOOGLE, identity.subject)


async def remove_contact(
    container: Container, caller: Caller, identity_id: UUID, body: ContactCode
) -> None:
    now = container.clock.now()
    async with container.database.begin() as session:
        removed = await identities.get_removable_identity(session, caller.user_id, identity_id)
        allowed_contacts = [
            identity.contact
            for identity in await identities.list_identities(session, caller.user_id)
            if identity is removed or _can_remove_others(identity, now)
        ]
    if body.contact not in allowed_contacts:
        raise CodeRequiredError("contact must be the removed one, or another at least 7 days old")
    await redeem_code(container, body.contact, body.code)
    async with container.database.begin() as session:
        await identities.remove_identity(session, caller, identity_id, now)
    await send_queued_emails(container, caller.user_id)


def _can_remove_others(identity: UserIdentity, now: datetime) -> bool:
    return identity.contact is not None and now - identity.created_at >= MIN_AGE_TO_REMOVE_OTHERS


async def _add_identity(
    container: Container, caller: Caller, provider: IdentityProvider, subject: str
) -> ContactRead:
    now = container.clock.now()
    async with container.database.begin() as session:
        identity = await identities.add_identity(
            session, caller.user_id, provider, subject, now, caller.session_id
        )
    await send_queued_emails(container, caller.user_id)
    return serialize_contact(identity, now)


@contextmanager
def _keep_session_on_invalid_token() -> Iterator[None]:
    """The app would take `unauthenticated` for the end of its own session."""
    try:
        yield
    except UnauthenticatedError as error:
        raise ValidationFailedError(f"identityToken was refused: {error}") from error
