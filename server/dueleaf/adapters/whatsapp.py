from collections.abc import Mapping

import httpx
from pydantic import HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from dueleaf.core.i18n import Language
from dueleaf.core.protocols import DeliveryError
from dueleaf.core.settings import EnvironmentSettings

TIMEOUT_SECONDS = 15


class WhatsAppSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="WHATSAPP_", title="WHATSAPP_* settings")

    access_token: SecretStr
    phone_number_id: str
    api_url: HttpUrl = HttpUrl("https://graph.facebook.com/v26.0")
    # An authentication template that is approved in every `Language`. It enables phone sign-in.
    code_template: str | None = None


class WhatsAppClient:
    """A client of the WhatsApp Cloud API."""

    def __init__(self, settings: WhatsAppSettings) -> None:
        self._phone_number_id = settings.phone_number_id
        self._http_client = httpx.AsyncClient(
            base_url=str(settings.api_url),
            headers={"Authorization": f"Bearer {settings.access_token.get_secret_value()}"},
            timeout=TIMEOUT_SECONDS,
        )

    async def send_message(self, message: Mapping[str, object]) -> None:
        """Return once the API accepts `message`, or raise `DeliveryError`."""
        try:
            response = await self._http_client.post(
                f"/{self._phone_number_id}/messages",
                json={"messaging_product": "whatsapp", "recipient_type": "individual", **message},
            )
        except httpx.HTTPError as error:
            raise DeliveryError("the WhatsApp Cloud API did not answer") from error
        if not response.is_success:
            raise DeliveryError(
                f"the WhatsApp Cloud API answered with status_code={response.status_code}"
            )


class WhatsAppCodeSender:
    def __init__(self, client: WhatsAppClient, template_name: str) -> None:
        self._client = client
        self._template_name = template_name

    async def send_code(self, phone_e164: str, code: str, language: Language) -> None:
        # An authentication template takes the code twice: for its text and for its copy button.
        parameters = [{"type": "text", "text": code}]
        template = {
            "name": self._template_name,
            "language": {"code": language.value},
            "components": [
                {"type": "body", "parameters": parameters},
                {"type": "button", "sub_type": "url", "index": 0, "parameters": parameters},
            ],
        }
        await self._client.send_message(
            {"to": phone_e164, "type": "template", "template": template}
        )
