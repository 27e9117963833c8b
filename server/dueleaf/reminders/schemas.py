from uuid import UUID

from dueleaf.core.schemas import ResponseSchema


class CustomerMessage(ResponseSchema):
    text: str
    whatsapp_url: str | None
    """Null if the customer has no phone number."""


class ReminderItem(ResponseSchema):
    customer_id: UUID


class ReminderList(ResponseSchema):
    items: list[ReminderItem]
    """The largest balance is first."""
