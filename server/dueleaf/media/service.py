from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.database import get_record
from dueleaf.core.errors import NotFoundError, PayloadTooLargeError, ServiceUnavailableError
from dueleaf.media.content import PreparedMedia, prepare_media
from dueleaf.media.models import Media

MAX_UPLOAD_BYTES = 16 * 1024 * 1024
PREPARATION_TIMEOUT_SECONDS = 60
UNUSED_MEDIA_RETENTION = timedelta(days=1)


async def import_media(container: Container, business_id: UUID, content: bytes) -> Media:
    """Check, re-encode and store a file that a user sent."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(f"byte_count={len(content)} exceeds {MAX_UPLOAD_BYTES}")
    try:
        prepared = await container.process_pool.run(
            prepare_media, content, timeout_seconds=PREPARATION_TIMEOUT_SECONDS
        )
    except TimeoutError as error:
        message = f"decoding the file exceeded timeout_seconds={PREPARATION_TIMEOUT_SECONDS}"
        raise ServiceUnavailableError(message) from error
    return await store_media(container, business_id, prepared)


async def store_media(container: Container, business_id: UUID, prepared: PreparedMedia) -> Media:
    now = container.clock.now()
    media = Media(
        business_id=business_id,
        id=uuid4(),
        kind=prepared.kind,
        media_type=prepared.media_type,
        width=prepared.width,
        height=prepared.height,
        duration_seconds=prepared.duration_seconds,
        created_at=now,
        purge_at=now + UNUSED_MEDIA_RETENTION,
    )
    # The row comes first: the purge job could never find a file that has none.
    async with container.database.begin() as session:
        session.add(media)
    await container.media_storage.write_file(media.storage_path, prepared.content)
    return media


async def read_media(
    container: Container, business_id: UUID, media_key: UUID
) -> tuple[Media, bytes]:
    async with container.database.begin() as session:
        media = await get_record(session, Media, business_id, media_key)
    try:
        return media, await container.media_storage.read_file(media.storage_path)
    except FileNotFoundError as error:
        raise NotFoundError(f"the storage has no file for media_key={media_key}") from error


async def release_media(
    session: AsyncSession, business_id: UUID, media_key: UUID, now: datetime
) -> None:
    """Call this on removing a reference. The file is purged unless another row refers to it."""
    media = await get_record(session, Media, business_id, media_key)
    media.purge_at = now


async def delete_business_files(container: Container, business_id: UUID) -> None:
    """Delete every stored file of the business. It is safe to repeat."""
    await container.media_storage.delete_path(str(business_id))
