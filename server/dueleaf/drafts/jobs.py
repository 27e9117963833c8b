from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.jobs import process_due_rows
from dueleaf.draft_store.models import Draft
from dueleaf.media.service import release_media

SETTLED_DRAFT_RETENTION = timedelta(days=30)


async def purge_settled_drafts(container: Container) -> None:
    cutoff = container.clock.now() - SETTLED_DRAFT_RETENTION
    await process_due_rows(container, select(Draft).where(Draft.settled_at <= cutoff), _purge_draft)


async def _purge_draft(container: Container, session: AsyncSession, draft: Draft) -> None:
    await session.delete(draft)
    if draft.media_key:
        await release_media(session, draft.business_id, draft.media_key, container.clock.now())
