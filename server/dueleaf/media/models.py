from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import BusinessRecord, build_index
from dueleaf.media.content import MediaKind


class Media(BusinessRecord):
    """A stored file, whose `id` is its media key. A foreign key to the row keeps the file."""

    __tablename__ = "media"
    __table_args__ = (
        Index(None, "purge_at", postgresql_where=text("purge_at IS NOT NULL")),
        build_index("created_at"),
    )

    kind: Mapped[MediaKind]
    media_type: Mapped[str]
    byte_count: Mapped[int] = mapped_column(server_default="0")
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_seconds: Mapped[float | None]
    created_at: Mapped[datetime]
    # None once the purge job has found a reference. `release_media` sets it again.
    purge_at: Mapped[datetime | None]

    @property
    def storage_path(self) -> str:
        return f"{self.business_id}/{self.id}"
