import hmac

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from dueleaf.adapters.whatsapp import WhatsAppClient
from dueleaf.core.chat import ChatReply, ChatUser
from dueleaf.core.contacts import PhoneNumber
from dueleaf.core.settings import EnvironmentSettings


class WhatsAppChatSettings(EnvironmentSettings):
    """Together with `WhatsAppSettings`, they enable the assistant's WhatsApp channel."""

    model_config = SettingsConfigDict(env_prefix="WHATSAPP_", title="WHATSAPP_* chat settings")

    phone_number: PhoneNumber
    app_secret: SecretStr
    verify_token: SecretStr


def compute_signature(body: bytes, app_secret: SecretStr) -> str:
    """Return the X-Hub-Signature-256 header of a webhook."""
    return "sha256=" + hmac.new(app_secret.get_secret_value().encode(), body, "sha256").hexdigest()


class WhatsAppChatChannel:
    def __init__(self, client: WhatsAppClient, settings: WhatsAppChatSettings) -> None:
        self.phone_e164 = settings.phone_number
        self.phone_number_id = client.phone_number_id
        self._client = client
        self._settings = settings

    def is_valid_verify_token(self, token: str) -> bool:
        return _is_same_secret(token, self._settings.verify_token.get_secret_value())

    def is_valid_signature(self, body: bytes, signature: str) -> bool:
        return _is_same_secret(signature, compute_signature(body, self._settings.app_secret))

    async def send_reply(self, recipient: ChatUser, reply: ChatReply) -> None:
        phone_e164 = recipient.phone_e164
        address = {"to": phone_e164} if phone_e164 else {"recipient": recipient.user_id}
        await self._client.send_message({**address, **_build_content(reply)})

    async def download_media(self, media_id: str, max_byte_count: int) -> bytes:
        return await self._client.download_media(media_id, max_byte_count)


def _is_same_secret(actual: str, expected: str) -> bool:
    # As bytes, since `compare_digest` raises on a string that is not ASCII.
    return hmac.compare_digest(actual.encode(), expected.encode())


def _build_content(reply: ChatReply) -> dict[str, object]:
    if not reply.buttons:
        return {"type": "text", "text": {"body": reply.text}}
    buttons = [
        {"type": "reply", "reply": {"id": button.id, "title": button.title}}
        for button in reply.buttons
    ]
    interactive = {"type": "button", "body": {"text": reply.text}, "action": {"buttons": buttons}}
    return {"type": "interactive", "interactive": interactive}
