import math
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.database import get_record
from dueleaf.core.errors import (
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    ServiceUnavailableError,
)
from dueleaf.media.content import MediaKind, PreparedMedia, prepare_media
from dueleaf.media.models import Media
from dueleaf.media.playback import convert_to_wav

MAX_UPLOAD_BYTES = 16 * 1024 * 1024
# The uploads, or the downloads, that one business can have in progress.
MAX_TRANSFER_COUNT = 64
CONVERSION_TIMEOUT_SECONDS = 60
QUOTA_PERIOD = timedelta(days=1)
UNUSED_MEDIA_RETENTION = timedelta(days=1)


async def import_media(container: Container, business_id: UUID, content: bytes) -> Media:
    """Check, re-encode and store a file that a user sent."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(f"byte_count={len(content)} exceeds {MAX_UPLOAD_BYTES}")
    await _check_upload_quota(container, business_id)
    prepared = await container.process_pool.run(
        prepare_media, content, timeout_seconds=CONVERSION_TIMEOUT_SECONDS
    )
    return await store_media(container, business_id, prepared)


async def _check_upload_quota(container: Container, business_id: UUID) -> None:
    quota = container.settings.daily_upload_bytes_per_business
    window_start = container.clock.now() - QUOTA_PERIOD
    running_total = func.sum(Media.byte_count).over(order_by=Media.created_at.desc())
    uploads = (
        select(Media.created_at, running_total.label("running_total"))
        .where(Media.business_id == business_id, Media.created_at > window_start)
        .subquery()
    )
    async with container.database.begin() as session:
        # The next upload is allowed when this one leaves the window.
        oldest_counted_at = await session.scalar(
            select(func.max(uploads.c.created_at)).where(uploads.c.running_total >= quota)
        )
    if oldest_counted_at is not None:
        raise RateLimitedError(
            f"the uploads of 24 hours have reached quota={quota} bytes",
            retry_after_seconds=math.ceil((oldest_counted_at - window_start).total_seconds()),
        )


async def store_media(container: Container, business_id: UUID, prepared: PreparedMedia) -> Media:
    now = container.clock.now()
    media = Media(
        business_id=business_id,
        id=uuid4(),
        kind=prepared.kind,
        media_type=prepared.media_type,
        byte_count=len(prepared.content),
        width=prepared.width,
        height=prepared.height,
        duration_seconds=prepared.duration_seconds,
        created_at=now,
        purge_at=now + UNUSED_MEDIA_RETENTION,
    )
    # The row comes first: the purge job could never find a file that has none.
    async with container.database.begin() as session:
        session.add(media)
    try:
        await container.media_storage.write_file(media.storage_path, prepared.content)
    except ServiceUnavailableError:
        # If the partial file cannot be deleted either, the row stays for the purge job.
        await container.media_storage.delete_path(media.storage_path)
        async with container.database.begin() as session:
            await session.delete(media)
        raise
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


async def download_media(
    container: Container, business_id: UUID, media_key: UUID
) -> tuple[Media, bytes]:
    """Return the row, and the file in the format of its `media_type`."""
    async with container.concurrency_limiter.acquire("download", business_id, MAX_TRANSFER_COUNT):
        media, content = await read_media(container, business_id, media_key)
        if media.kind is MediaKind.AUDIO:
            content = await container.process_pool.run(
                convert_to_wav, content, timeout_seconds=CONVERSION_TIMEOUT_SECONDS
            )
    return media, content


async def release_media(
    session: AsyncSession, business_id: UUID, media_key: UUID, now: datetime
) -> None:
    """Call this on removing a reference. The file is purged unless another row refers to it."""
    media = await get_record(session, Media, business_id, media_key)
    media.purge_at = now


async def delete_business_files(container: Container, business_id: UUID) -> None:
    """Delete every stored file of the business. It is safe to repeat."""
    await container.media_storage.delete_path(str(business_id))
