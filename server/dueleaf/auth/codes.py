"""One-time sign-in codes. No database connection is held during bcrypt or delivery."""

import asyncio
import math
import secrets
from datetime import timedelta

import bcrypt
from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.auth import texts
from dueleaf.auth.models import CodePurpose, SignInCode
from dueleaf.auth.schemas import CodeRequest, CodeVerification
from dueleaf.auth.sessions import create_session
from dueleaf.auth.users import get_contact_provider, get_or_create_user_id
from dueleaf.core.contacts import is_email_address
from dueleaf.core.container import Container
from dueleaf.core.errors import CodeInvalidError, RateLimitedError, ValidationFailedError
from dueleaf.core.locks import acquire_advisory_lock
from dueleaf.core.protocols import Email

CODE_LIFETIME = timedelta(minutes=10)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_ATTEMPT_COUNT = 5
BCRYPT_COST = 10


async def send_code(container: Container, request: CodeRequest, ip_address: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_id = await _store_code(container, request, code, ip_address)
    try:
        await _deliver_code(container, request, code)
    except Exception:
        # A sender's outage must neither use up the contact's limit nor replace its earlier code.
        async with container.database.begin() as session:
            await session.execute(
                update(SignInCode).where(SignInCode.id == code_id).values(is_undelivered=True)
            )
        raise


async def sign_in_with_code(container: Container, body: CodeVerification) -> str:
    """Exchange the newest code of the contact for a session token."""
    await redeem_code(container, body.contact, body.code)
    now = container.clock.now()
    provider = get_contact_provider(body.contact)
    async with container.database.begin() as session:
        user_id = await get_or_create_user_id(session, provider, body.contact, now)
        return create_session(session, user_id, now, body.device_name)


async def redeem_code(
    container: Container, contact: str, code: str, purpose: CodePurpose = CodePurpose.SIGN_IN
) -> None:
    """Use up the newest code of `contact`, or raise `CodeInvalidError`."""
    stored_code = await _count_attempt(container, contact, purpose)
    if stored_code is None or not await asyncio.to_thread(
        bcrypt.checkpw, code.encode(), stored_code.code_hash.encode()
    ):
        raise CodeInvalidError("code is wrong, expired, used or out of attempts")
    async with container.database.begin() as session:
        if not await _consume_code(session, stored_code.id):
            raise CodeInvalidError("code was used by a concurrent request")


async def _store_code(
    container: Container, request: CodeRequest, code: str, ip_address: str
) -> int:
    contact = request.contact
    # This check only saves a refused request the cost of bcrypt. It is repeated at the insert.
    async with container.database.begin() as session:
        await _check_rate_limits(container, session, contact, ip_address)
    code_hash = await asyncio.to_thread(bcrypt.hashpw, code.encode(), bcrypt.gensalt(BCRYPT_COST))
    stored_code = SignInCode(
        contact=contact,
        purpose=request.purpose,
        ip_address=ip_address,
        code_hash=code_hash.decode(),
        created_at=container.clock.now(),
    )
    async with container.database.begin() as session:
        await acquire_advisory_lock(session, f"code-contact:{contact}")
        await acquire_advisory_lock(session, f"code-address:{ip_address}")
        await _check_rate_limits(container, session, contact, ip_address)
        session.add(stored_code)
    return stored_code.id


async def _check_rate_limits(
    container: Container, session: AsyncSession, contact: str, ip_address: str
) -> None:
    window_start = container.clock.now() - RATE_LIMIT_WINDOW

    async def check_limit(scope: str, condition: ColumnElement[bool], limit: int) -> None:
        # The next request is allowed when this code leaves the window.
        oldest_counted_at = await session.scalar(
            select(SignInCode.created_at)
            .where(SignInCode.created_at > window_start, condition)
            .order_by(SignInCode.created_at.desc())
            .offset(limit - 1)
            .limit(1)
        )
        if oldest_counted_at is not None:
            raise RateLimitedError(
                f"reached limit={limit} codes per {scope} and hour",
                retry_after_seconds=math.ceil((oldest_counted_at - window_start).total_seconds()),
            )

    settings = container.settings
    is_unused_by_contact = _match_delivered_codes(contact) & ~SignInCode.is_consumed
    await check_limit("contact", is_unused_by_contact, settings.hourly_codes_per_contact)
    is_from_address = SignInCode.ip_address == ip_address
    await check_limit("IP address", is_from_address, settings.hourly_codes_per_address)


async def _deliver_code(container: Container, request: CodeRequest, code: str) -> None:
    contact, language = request.contact, request.language
    if is_email_address(contact):
        subject, text = texts.CODE_EMAILS[request.purpose]
        email = Email(
            recipient=contact,
            subject=subject.render(language),
            text=text.render(language, code=code),
        )
        await container.email_sender.send_email(email)
    elif container.code_sender is not None:
        await container.code_sender.send_code(contact, code, language)
    else:
        raise ValidationFailedError("contact is a phone number, and no CodeSender is configured")


async def _count_attempt(
    container: Container, contact: str, purpose: CodePurpose
) -> SignInCode | None:
    """Commit an attempt before it is checked, so that concurrent guesses share the limit."""
    newest_id = select(func.max(SignInCode.id)).where(
        _match_delivered_codes(contact), SignInCode.purpose == purpose
    )
    async with container.database.begin() as session:
        return await session.scalar(
            update(SignInCode)
            .where(
                SignInCode.id == newest_id.scalar_subquery(),
                SignInCode.created_at > container.clock.now() - CODE_LIFETIME,
                SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
                ~SignInCode.is_consumed,
            )
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode)
        )


def _match_delivered_codes(contact: str) -> ColumnElement[bool]:
    return (SignInCode.contact == contact) & ~SignInCode.is_undelivered


async def _consume_code(session: AsyncSession, code_id: int) -> bool:
    """Return False if the code was already consumed."""
    consumed_id = await session.scalar(
        update(SignInCode)
        .where(SignInCode.id == code_id, ~SignInCode.is_consumed)
        .values(is_consumed=True)
        .returning(SignInCode.id)
    )
    return consumed_id is not None
