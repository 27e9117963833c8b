from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import BusinessOwned, build_foreign_key, build_index


class Attachment(BusinessOwned):
    """An entry's photo. A cheque shares its id, and so its photo, with its payment entry."""

    __tablename__ = "attachments"
    __table_args__ = (
        build_foreign_key("entry_id", "entries"),
        build_foreign_key("media_key", "media"),
        build_foreign_key("attached_by", "members"),
        build_index("media_key"),
    )

    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    media_key: Mapped[UUID]
    attached_by: Mapped[UUID]
    attached_at: Mapped[datetime]
