from datetime import date

from sqlalchemy.orm import Mapped

from dueleaf.core.models import BusinessOwned


class ReminderQueue(BusinessOwned):
    """Its customers are those whose `queued_month` is the current month."""

    __tablename__ = "reminder_queues"

    # The first day of the month for which the job last queued the business's reminders.
    month: Mapped[date]
