from fastapi import APIRouter, Response, UploadFile

from dueleaf.auth.dependencies import MemberDep
from dueleaf.core.dependencies import ContainerDep, PathId
from dueleaf.media import service
from dueleaf.media.schemas import MediaRead
from dueleaf.tenancy.models import Business
from dueleaf.tenancy.subscription import require_subscription

MULTIPART_OVERHEAD_BYTES = 16 * 1024
DOWNLOAD_HEADERS = {
    "Content-Disposition": "attachment",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["media"])


@router.post("/media", max_body_size=service.MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_media(file: UploadFile, member: MemberDep, container: ContainerDep) -> MediaRead:
    """Store a photo, a voice note or a spreadsheet. Unless it is used, it is purged after a day."""
    business_id = member.business_id
    # A waiting upload stays in its temporary file, and takes no memory.
    async with container.concurrency_limiter.acquire(
        "upload", business_id, service.MAX_TRANSFER_COUNT
    ):
        async with container.database.begin() as session:
            require_subscription(container, await session.get_one(Business, business_id))
        media = await service.import_media(container, business_id, await file.read())
    return MediaRead.from_media(media)


@router.get(
    "/media/{id}",
    response_class=Response,
    responses={200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}},
)
async def download_media(media_key: PathId, member: MemberDep, container: ContainerDep) -> Response:
    """Return a photo as JPEG, a voice note as WAV, and a spreadsheet as it was uploaded."""
    media, content = await service.download_media(container, member.business_id, media_key)
    return Response(content, media_type=media.media_type, headers=DOWNLOAD_HEADERS)
