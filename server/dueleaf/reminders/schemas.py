from datetime import date, datetime
from uuid import UUID

from dueleaf.core.money import Money
from dueleaf.core.schemas import ResponseSchema


class CustomerMessage(ResponseSchema):
    text: str
    phone_e164: str | None
    whatsapp_url: str | None
    """Null if the customer has no phone number."""


class RecentReminder(ResponseSchema):
    member_id: UUID
    member_name: str
    sent_at: datetime


class ReminderMessage(CustomerMessage):
    recent_reminder: RecentReminder | None
    """The customer's last reminder, if it was sent in the last 12 hours."""


class ReminderItem(ResponseSchema):
    customer_id: UUID


class UnpaidCheque(ResponseSchema):
    customer_id: UUID
    number: str
    amount: Money
    due_date: date
    bounced_on: date
    recorded_at: datetime
    """When a member recorded the bounce."""


class ReminderList(ResponseSchema):
    items: list[ReminderItem]
    """The monthly queue. The largest balance is first."""
    unpaid_cheques: list[UnpaidCheque]
    """Bounced cheques that are neither replaced nor paid. Each customer's latest is first."""
