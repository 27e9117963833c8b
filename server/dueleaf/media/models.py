from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from dueleaf.core.models import BusinessRecord
from dueleaf.media.content import MediaKind


class Media(BusinessRecord):
    """A stored file, whose `id` is its media key. A foreign key to the row keeps the file."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "purge_at", postgresql_where=text("purge_at IS NOT NULL")),)

    kind: Mapped[MediaKind]
    media_type: Mapped[str]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_seconds: Mapped[float | None]
    created_at: Mapped[datetime]
    # None once the purge job has found a reference. `release_media` sets it again.
    purge_at: Mapped[datetime | None]

    @property
    def storage_path(self) -> str:
        return f"{self.business_id}/{self.id}"
