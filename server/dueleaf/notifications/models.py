from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.i18n import Language
from dueleaf.core.models import BusinessOwned, build_foreign_key
from dueleaf.core.push import DevicePlatform


class Device(BusinessOwned):
    """A phone of an active member."""

    __tablename__ = "devices"
    __table_args__ = (build_foreign_key("member_id", "members"),)

    token: Mapped[str] = mapped_column(primary_key=True, index=True)
    member_id: Mapped[UUID]
    # Signing out deletes the session, and the cascade unregisters the device.
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[DevicePlatform]
    language: Mapped[Language]
    registered_at: Mapped[datetime]


class PushDelivery(BusinessOwned):
    """The notification of one due date of a cheque to one device."""

    __tablename__ = "push_deliveries"
    __table_args__ = (
        build_foreign_key("cheque_id", "cheques"),
        ForeignKeyConstraint(
            ["business_id", "device_token"],
            ["devices.business_id", "devices.token"],
            ondelete="CASCADE",
        ),
    )

    cheque_id: Mapped[UUID] = mapped_column(primary_key=True)
    due_date: Mapped[date] = mapped_column(primary_key=True)
    device_token: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
