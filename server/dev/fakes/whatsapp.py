from collections.abc import Mapping
from typing import Any
from uuid import uuid4

from pydantic import SecretStr

from dev.fakes.messages import MessageLog, SentMessage
from dueleaf.adapters.whatsapp import WhatsAppClient
from dueleaf.adapters.whatsapp_chat import WhatsAppChatChannel, WhatsAppChatSettings
from dueleaf.core.errors import ServiceUnavailableError

PHONE_NUMBER_ID = "100000000000001"
CHAT_SETTINGS = WhatsAppChatSettings(
    # In the range that North America reserves for fiction.
    phone_number="+12025550142",
    app_secret=SecretStr("dev-app-secret"),
    verify_token=SecretStr("dev-verify-token"),
)


class FakeWhatsAppClient(WhatsAppClient):
    """Keeps in memory what the Cloud API would deliver and host."""

    def __init__(self, messages: MessageLog) -> None:
        self.phone_number_id = PHONE_NUMBER_ID
        self.last_button_ids_by_recipient: dict[str, list[str]] = {}
        self.button_ids_by_title: dict[str, str] = {}
        self._messages = messages
        self._content_by_media_id: dict[str, bytes] = {}

    def add_media(self, content: bytes) -> str:
        media_id = uuid4().hex
        self._content_by_media_id[media_id] = content
        return media_id

    async def download_media(self, media_id: str, max_byte_count: int) -> bytes:
        if media_id not in self._content_by_media_id:
            raise ServiceUnavailableError(f"the fake has no media_id={media_id}")
        return self._content_by_media_id[media_id]

    async def send_message(self, message: Mapping[str, Any]) -> None:
        recipient = message.get("to") or message["recipient"]
        interactive = message.get("interactive")
        text = interactive["body"]["text"] if interactive else message["text"]["body"]
        self._messages.record_message(
            SentMessage(channel="whatsapp", recipient=recipient, text=text)
        )
        if interactive:
            buttons = [button["reply"] for button in interactive["action"]["buttons"]]
            self.last_button_ids_by_recipient[recipient] = [button["id"] for button in buttons]
            self.button_ids_by_title |= {button["title"]: button["id"] for button in buttons}


class FakeChatChannel(WhatsAppChatChannel):
    """The production channel, signature checks included, over a fake client."""

    def __init__(self, messages: MessageLog) -> None:
        self.fake_client = FakeWhatsAppClient(messages)
        super().__init__(self.fake_client, CHAT_SETTINGS)
