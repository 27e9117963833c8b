from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.errors import OwnerRequiredError
from dueleaf.core.models import BusinessRecord


class Role(StrEnum):
    OWNER = auto()
    RECORDER = auto()


class MemberStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REMOVED = auto()


class Member(BusinessRecord):
    """A removed member's row stays, since entries and activity show its name."""

    __tablename__ = "members"
    __table_args__ = (
        Index(
            "uq_members_active_user",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
        Index(
            "uq_members_open_invitation",
            "business_id",
            "invited_contact",
            unique=True,
            postgresql_where=text("status = 'invited'"),
        ),
        Index(
            None, "business_id", "created_at", "id", postgresql_where=text("status <> 'removed'")
        ),
        CheckConstraint("status <> 'active' OR user_id IS NOT NULL", name="active_has_user"),
    )

    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    role: Mapped[Role]
    display_name: Mapped[str]
    invited_contact: Mapped[str | None] = mapped_column(index=True)
    status: Mapped[MemberStatus]
    created_at: Mapped[datetime]

    def require_owner(self) -> None:
        if self.role is not Role.OWNER:
            raise OwnerRequiredError(f"member_id={self.id} has role={self.role}")
