from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import BusinessOwned


class BackupFailure(StrEnum):
    DELIVERY_FAILED = auto()
    EXPORT_FAILED = auto()
    TOO_LARGE = auto()


class BackupState(BusinessOwned):
    """The outcome of a business's emailed backups. A worker claims a backup by locking its row."""

    __tablename__ = "backup_states"
    __table_args__ = (
        CheckConstraint("(failure IS NULL) = (failed_at IS NULL)", name="failure_has_time"),
    )

    # The row is replaced when this is no longer the business's `backup_email`.
    recipient: Mapped[str]
    # The last email, with or without a workbook. No other is sent in the same backup period.
    emailed_at: Mapped[datetime | None]
    # The last email that had the workbook.
    succeeded_at: Mapped[datetime | None]

    # A success resets these.
    failure: Mapped[BackupFailure | None]
    failed_at: Mapped[datetime | None]
    retry_at: Mapped[datetime | None]
    retry_count: Mapped[int] = mapped_column(server_default="0")
