from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import Base


class DeletedUser(Base):
    """A user who can no longer sign in, and waits for the purge job."""

    __tablename__ = "deleted_users"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
