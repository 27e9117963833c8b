from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CHAR, BigInteger, CheckConstraint, ForeignKey, Index, event, func, text
from sqlalchemy.orm import Mapped, ORMExecuteState, Session, mapped_column, with_loader_criteria

from dueleaf.core.errors import OwnerRequiredError
from dueleaf.core.i18n import Language
from dueleaf.core.models import Base, BusinessRecord


class BackupFrequency(StrEnum):
    OFF = auto()
    DAILY = auto()
    WEEKLY = auto()
    MONTHLY = auto()


class Business(Base):
    __tablename__ = "businesses"
    __table_args__ = (
        CheckConstraint(
            "backup_frequency = 'off' OR backup_email IS NOT NULL", name="backup_has_email"
        ),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    currency: Mapped[str] = mapped_column(CHAR(3))
    timezone: Mapped[str]
    language: Mapped[Language]
    backup_frequency: Mapped[BackupFrequency] = mapped_column(default=BackupFrequency.OFF)
    backup_email: Mapped[str | None]
    payment_instructions: Mapped[str | None]
    phone_e164: Mapped[str | None]
    setup_ends_at: Mapped[datetime]
    # The last day of the subscription, in the business's time zone.
    paid_until: Mapped[date | None]
    # Counts the writes. Incrementing it takes the row lock that serializes them.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Signs the values that public links carry. It never leaves the server.
    signing_key: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    created_at: Mapped[datetime]
    # Set from the owner's request until the purge job deletes the row.
    deleted_at: Mapped[datetime | None]

    def to_local_time(self, instant: datetime) -> datetime:
        return instant.astimezone(ZoneInfo(self.timezone))

    def to_local_date(self, instant: datetime) -> date:
        return self.to_local_time(instant).date()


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


_WITHOUT_DELETED = with_loader_criteria(Business, Business.deleted_at.is_(None))


@event.listens_for(Session, "do_orm_execute")
def _hide_deleted_businesses(state: ORMExecuteState) -> None:
    """Keep a deleted business out of every SELECT and UPDATE that names or joins `Business`.

    This one rule stops its writes, statement links and jobs. The execution option
    `include_deleted` lifts it.
    """
    if (state.is_select or state.is_update) and not state.execution_options.get("include_deleted"):
        state.statement = state.statement.options(_WITHOUT_DELETED)
