from typing import Literal

from pydantic import Field

from dueleaf.core.protocols import DeliveryError
from dueleaf.core.schemas import ResponseSchema


class SentMessage(ResponseSchema):
    channel: Literal["email", "whatsapp", "push"]
    recipient: str
    text: str
    attachment_names: list[str] = Field(default_factory=list)
    # The custom data of a push.
    data: dict[str, str] = Field(default_factory=dict)


class MessageLog:
    """What the fakes sent, oldest first."""

    def __init__(self) -> None:
        self.items: list[SentMessage] = []
        # A send to one of these raises `DeliveryError`, on any channel.
        self.failing_recipients: set[str] = set()

    def record_message(self, message: SentMessage) -> None:
        if message.recipient in self.failing_recipients:
            raise DeliveryError(f"the fake of channel={message.channel} is set to fail")
        self.items.append(message)
        text = " ".join(message.text.split())
        print(f"[{message.channel} to {message.recipient}] {text}", flush=True)
