from fastapi import APIRouter

from dueleaf.attachments import service
from dueleaf.attachments.schemas import AttachmentCreate, EntryPhoto
from dueleaf.auth.dependencies import MemberDep
from dueleaf.core.dependencies import NowDep, PathId, SnapshotDep
from dueleaf.writes.dependencies import WriterDep
from dueleaf.writes.schemas import WriteResult

router = APIRouter(tags=["attachments"])


@router.get("/entries/{id}/photo")
async def get_entry_photo(
    entry_id: PathId, member: MemberDep, session: SnapshotDep, now: NowDep
) -> EntryPhoto:
    return EntryPhoto(attachment=await service.get_attachment(session, member, entry_id, now))


@router.post("/entries/{id}/photo")
async def attach_photo(entry_id: PathId, body: AttachmentCreate, writer: WriterDep) -> WriteResult:
    """Attach an uploaded image to an entry. For a cheque, `id` is the cheque's id."""
    return await writer.apply_once(
        body.client_id,
        lambda transaction: service.attach_photo(
            transaction, entry_id, body.media_key, body.replaced_media_key
        ),
        record_id=entry_id,
    )
