from collections.abc import Mapping
from urllib.parse import quote

import httpx
from pydantic import HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from dueleaf.core.errors import PayloadTooLargeError, ServiceUnavailableError
from dueleaf.core.i18n import Language
from dueleaf.core.protocols import DeliveryError
from dueleaf.core.settings import EnvironmentSettings

TIMEOUT_SECONDS = 15
META_HOST_SUFFIXES = (".facebook.com", ".fbcdn.net", ".fbsbx.com", ".whatsapp.com", ".whatsapp.net")


class WhatsAppSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="WHATSAPP_", title="WHATSAPP_* settings")

    access_token: SecretStr
    phone_number_id: str
    api_url: HttpUrl = HttpUrl("https://graph.facebook.com/v26.0")
    # An authentication template that is approved in every `Language`. It enables phone sign-in.
    code_template: str | None = None


def is_trusted_media_url(url: httpx.URL, api_url: httpx.URL) -> bool:
    """Whether the access token may go to `url`: the API's own origin, or Meta over HTTPS."""
    if (url.scheme, url.netloc) == (api_url.scheme, api_url.netloc):
        return True
    return url.scheme == "https" and url.host.endswith(META_HOST_SUFFIXES)


class WhatsAppClient:
    """A client of the WhatsApp Cloud API."""

    def __init__(self, settings: WhatsAppSettings) -> None:
        self.phone_number_id = settings.phone_number_id
        self._http_client = httpx.AsyncClient(
            base_url=str(settings.api_url),
            headers={"Authorization": f"Bearer {settings.access_token.get_secret_value()}"},
            timeout=TIMEOUT_SECONDS,
        )

    async def send_message(self, message: Mapping[str, object]) -> None:
        """Return once the API accepts `message`, or raise `DeliveryError`."""
        try:
            response = await self._http_client.post(
                f"/{self.phone_number_id}/messages",
                json={"messaging_product": "whatsapp", "recipient_type": "individual", **message},
            )
        except httpx.HTTPError as error:
            raise DeliveryError("the WhatsApp Cloud API did not answer") from error
        if not response.is_success:
            raise DeliveryError(
                f"the WhatsApp Cloud API answered with status_code={response.status_code}"
            )

    async def download_media(self, media_id: str, max_byte_count: int) -> bytes:
        try:
            return await self._download_file(await self._fetch_media_url(media_id), max_byte_count)
        except httpx.HTTPError as error:
            raise ServiceUnavailableError(f"media_id={media_id} was not downloaded") from error

    async def _fetch_media_url(self, media_id: str) -> httpx.URL:
        response = await self._http_client.get(f"/{quote(media_id, safe='')}")
        url = httpx.URL(response.raise_for_status().json()["url"])
        if not is_trusted_media_url(url, self._http_client.base_url):
            raise ServiceUnavailableError(f"media_id={media_id} is on untrusted host={url.host}")
        return url

    async def _download_file(self, url: httpx.URL, max_byte_count: int) -> bytes:
        content = bytearray()
        # httpx removes the Authorization header on a redirect to another origin.
        async with self._http_client.stream("GET", url, follow_redirects=True) as response:
            async for chunk in response.raise_for_status().aiter_bytes():
                content += chunk
                if len(content) > max_byte_count:
                    raise PayloadTooLargeError(f"file exceeds max_byte_count={max_byte_count}")
        return bytes(content)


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
