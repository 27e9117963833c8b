from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.jobs import process_due_rows
from dueleaf.media.models import Media


async def purge_unused_media(container: Container) -> None:
    due_query = select(Media).where(Media.purge_at <= container.clock.now())
    await process_due_rows(container, due_query, _purge_if_unused)


async def _purge_if_unused(container: Container, session: AsyncSession, media: Media) -> None:
    # A foreign key refuses to delete referenced `media`, so no list of referring tables is needed.
    try:
        async with session.begin_nested():
            await session.delete(media)
    except IntegrityError:
        await session.refresh(media)
        media.purge_at = None
    else:
        await container.media_storage.delete_path(media.storage_path)
