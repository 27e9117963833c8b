from datetime import datetime
from uuid import UUID

from dueleaf.core.schemas import ResponseSchema
from dueleaf.writes.schemas import WriteRequest


class AttachmentCreate(WriteRequest):
    media_key: UUID
    replaced_media_key: UUID | None = None
    """The entry's current photo, if it has one, so that nobody replaces a photo unseen."""


class AttachmentRead(ResponseSchema):
    media_key: UUID
    author_name: str
    attached_at: datetime
    can_replace: bool


class EntryPhoto(ResponseSchema):
    attachment: AttachmentRead | None
