from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import BusinessOwned, build_foreign_key


class ReminderQueue(BusinessOwned):
    __tablename__ = "reminder_queues"

    # The first day of the month for which the business's reminders were last queued.
    month: Mapped[date]
    # The newest activity row at that time. Later rows hold the payments that were recorded since.
    activity_sequence: Mapped[int] = mapped_column(BigInteger)


class QueuedReminder(BusinessOwned):
    __tablename__ = "queued_reminders"
    __table_args__ = (build_foreign_key("customer_id", "customers"),)

    customer_id: Mapped[UUID] = mapped_column(primary_key=True)
