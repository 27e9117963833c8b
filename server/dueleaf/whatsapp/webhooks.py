"""The parts of a WhatsApp Cloud API webhook that the assistant reads."""

import hashlib
import json
from datetime import datetime
from typing import Any

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.chat import ChatUser
from dueleaf.core.errors import ValidationFailedError
from dueleaf.core.logs import logger
from dueleaf.whatsapp.models import WhatsAppMessage


class TextContent(BaseModel):
    body: str


class Reference(BaseModel):
    id: str


class FileReference(Reference):
    caption: str = ""


class InteractiveContent(BaseModel):
    button_reply: Reference | None = None


class SystemContent(BaseModel):
    type: str
    # The digits of the sender's new number, unless WhatsApp withholds it.
    wa_id: str | None = None
    user_id: str | None = None
    previous_user_id: str | None = None


class IncomingMessage(BaseModel):
    id: str
    type: str
    timestamp: AwareDatetime
    # The digits of an E.164 number.
    from_phone: str | None = Field(default=None, alias="from")
    from_user_id: str | None = None
    text: TextContent | None = None
    audio: FileReference | None = None
    image: FileReference | None = None
    document: FileReference | None = None
    system: SystemContent | None = None
    interactive: InteractiveContent = InteractiveContent()

    @property
    def sender(self) -> ChatUser:
        return ChatUser(f"+{self.from_phone}" if self.from_phone else None, self.from_user_id)

    @property
    def file(self) -> FileReference | None:
        return self.audio or self.image or self.document


class Metadata(BaseModel):
    phone_number_id: str | None = None


class StatusError(BaseModel):
    code: int


class DeliveryStatus(BaseModel):
    status: str
    errors: list[StatusError] = []


class ChangeValue(BaseModel):
    metadata: Metadata = Metadata()
    # The job validates each one, so that a malformed message does not lose the others.
    messages: list[dict[str, Any]] = []
    statuses: list[DeliveryStatus] = []


class Change(BaseModel):
    value: ChangeValue


class WebhookEntry(BaseModel):
    changes: list[Change] = []


class Webhook(BaseModel):
    entry: list[WebhookEntry] = []


async def store_messages(
    session: AsyncSession, body: bytes, phone_number_id: str, now: datetime
) -> None:
    """Queue the webhook's messages to `phone_number_id`, except those that are already stored."""
    try:
        webhook = Webhook.model_validate(json.loads(body))
    except ValueError as error:
        raise ValidationFailedError("body is not a WhatsApp Cloud API webhook") from error
    values = [
        change.value
        for entry in webhook.entry
        for change in entry.changes
        if change.value.metadata.phone_number_id == phone_number_id
    ]
    for value in values:
        _log_failed_deliveries(value.statuses)
    rows = [
        {
            "id_hash": hashlib.sha256(message["id"].encode()).digest(),
            "payload": json.dumps(message),
            "sender_key": json.dumps([message.get("from"), message.get("from_user_id")]),
        }
        for value in values
        for message in value.messages
        if isinstance(message.get("id"), str)
    ]
    if rows:
        statement = insert(WhatsAppMessage).values(received_at=now, next_attempt_at=now)
        await session.execute(statement.on_conflict_do_nothing(), rows)


def _log_failed_deliveries(statuses: list[DeliveryStatus]) -> None:
    """Meta accepts a message, and only here reports an unpaid account or a paused template."""
    for status in statuses:
        if status.status == "failed":
            error_codes = [error.code for error in status.errors]
            logger.error("whatsapp_delivery_failed", error_codes=error_codes)
