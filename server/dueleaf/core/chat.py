"""The interface of the chat channel. `dueleaf.adapters.whatsapp_chat` implements it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class ChatUser:
    """At least one field is set. WhatsApp withholds the number of a user who has a username."""

    phone_e164: str | None
    user_id: str | None


@dataclass(frozen=True)
class ReplyButton:
    id: str
    title: str


@dataclass(frozen=True)
class ChatReply:
    text: str
    buttons: Sequence[ReplyButton] = ()


class ChatChannel(Protocol):
    # The number to which owners write, and the id under which webhooks name it.
    phone_e164: str
    phone_number_id: str

    def is_valid_verify_token(self, token: str) -> bool: ...

    def is_valid_signature(self, body: bytes, signature: str) -> bool: ...

    async def send_reply(self, recipient: ChatUser, reply: ChatReply) -> None:
        """Return once `reply` is accepted for delivery, or raise `DeliveryError`."""

    async def download_media(self, media_id: str, max_byte_count: int) -> bytes:
        """Raise `PayloadTooLargeError` past `max_byte_count`, or `ServiceUnavailableError`."""
