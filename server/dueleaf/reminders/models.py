from datetime import date
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import BusinessOwned, build_foreign_key


class ReminderQueue(BusinessOwned):
    __tablename__ = "reminder_queues"

    # The first day of the month for which the business's reminders were last queued.
    month: Mapped[date]


class QueuedReminder(BusinessOwned):
    __tablename__ = "queued_reminders"
    __table_args__ = (build_foreign_key("customer_id", "customers"),)

    customer_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The customer's value when queued. A later one means that the customer has paid since.
    last_payment_on: Mapped[date | None]
