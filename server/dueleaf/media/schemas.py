from typing import Self
from uuid import UUID

from dueleaf.core.schemas import ResponseSchema
from dueleaf.media.content import MediaKind
from dueleaf.media.models import Media


class MediaRead(ResponseSchema):
    media_key: UUID
    kind: MediaKind
    width: int | None
    """Of the stored, upright image, in pixels."""
    height: int | None
    duration_seconds: float | None

    @classmethod
    def from_media(cls, media: Media) -> Self:
        return cls.from_entity(media, media_key=media.id)
