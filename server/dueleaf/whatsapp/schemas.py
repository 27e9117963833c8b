from datetime import datetime

from dueleaf.core.schemas import ResponseSchema


class WhatsAppLinkRead(ResponseSchema):
    phone_e164: str | None
    """Null if WhatsApp withholds the owner's number."""
    linked_at: datetime


class WhatsAppStatus(ResponseSchema):
    assistant_phone_e164: str
    link: WhatsAppLinkRead | None


class LinkCode(ResponseSchema):
    code: str
    lifetime_seconds: int
