from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CHAR, BigInteger, CheckConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.i18n import Language
from dueleaf.core.models import Base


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
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    currency: Mapped[str] = mapped_column(CHAR(3))
    timezone: Mapped[str]
    language: Mapped[Language]
    backup_frequency: Mapped[BackupFrequency] = mapped_column(default=BackupFrequency.OFF)
    backup_email: Mapped[str | None]
    setup_ends_at: Mapped[datetime]
    # The last day of the subscription, in the business's time zone.
    paid_until: Mapped[date | None]
    # Counts the writes. Incrementing it takes the row lock that serializes them.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Signs the values that public links carry. It never leaves the server.
    signing_key: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    created_at: Mapped[datetime]

    def to_local_time(self, instant: datetime) -> datetime:
        return instant.astimezone(ZoneInfo(self.timezone))
