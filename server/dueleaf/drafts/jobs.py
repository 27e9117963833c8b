from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.jobs import process_due_rows
from dueleaf.draft_store.models import Draft
from dueleaf.media.service import release_media

SETTLED_DRAFT_RETENTION = timedelta(days=30)
PENDING_DRAFT_RETENTION = timedelta(days=90)


async def purge_expired_drafts(container: Container) -> None:
    now = container.clock.now()
    due_query = select(Draft).where(
        (Draft.settled_at <= now - SETTLED_DRAFT_RETENTION)
        | (Draft.settled_at.is_(None) & (Draft.created_at <= now - PENDING_DRAFT_RETENTION))
    )
    await process_due_rows(container, due_query, _purge_draft)


async def _purge_draft(container: Container, session: AsyncSession, draft: Draft) -> None:
    await session.delete(draft)
    if draft.media_key:
        await release_media(session, draft.business_id, draft.media_key, container.clock.now())
