"""Tells a user of a change to their ways to sign in, by email and on every phone."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.accounts import texts
from dueleaf.accounts.models import QueuedEmail
from dueleaf.auth.models import IdentityProvider, UserIdentity, UserSession
from dueleaf.auth.schemas import ContactChange
from dueleaf.core.container import Container
from dueleaf.core.i18n import Language, isolate_text
from dueleaf.core.jobs import process_due_rows
from dueleaf.core.protocols import Email
from dueleaf.tenancy.models import Business, Member, MemberStatus

RETRY_PERIOD = timedelta(days=1)


async def queue_notices(
    session: AsyncSession, user_id: UUID, change: ContactChange, author_session_id: UUID | None
) -> None:
    """Call this while the changed identity exists, so that its own address gets an email too."""
    await session.execute(
        update(UserSession)
        .where(UserSession.user_id == user_id, UserSession.id != author_session_id)
        .values(
            contact_changes=UserSession.contact_changes.concat([change.model_dump(mode="json")])
        )
    )
    language = await _get_language(session, user_id)
    method = isolate_text(change.contact or change.provider.title(), language)
    summary = texts.CHANGES[change.action].render(language, method=method)
    recipients = await session.scalars(
        select(UserIdentity.subject).filter_by(user_id=user_id, provider=IdentityProvider.EMAIL)
    )
    session.add_all(
        QueuedEmail(
            user_id=user_id,
            recipient=recipient,
            subject=texts.SUBJECT.render(language),
            text=f"{summary}\n\n{texts.ADVICE.render(language)}",
            created_at=change.at,
        )
        for recipient in recipients
    )


async def send_queued_emails(container: Container, user_id: UUID | None = None) -> None:
    """Send the emails of `user_id` or, as a job, everyone's."""
    query = select(QueuedEmail).order_by(QueuedEmail.id)
    if user_id is not None:
        query = query.filter_by(user_id=user_id)
    await process_due_rows(container, query, _send_email)


async def _send_email(container: Container, session: AsyncSession, row: QueuedEmail) -> None:
    if container.clock.now() - row.created_at < RETRY_PERIOD:
        email = Email(recipient=row.recipient, subject=row.subject, text=row.text)
        await container.email_sender.send_email(email)
    await session.delete(row)


async def _get_language(session: AsyncSession, user_id: UUID) -> Language:
    language = await session.scalar(
        select(Business.language)
        .join(Member, Member.business_id == Business.id)
        .where(Member.user_id == user_id, Member.status == MemberStatus.ACTIVE)
    )
    return language or Language.EN
