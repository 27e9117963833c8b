from collections.abc import Mapping
from urllib.parse import quote

import httpx
from pydantic import BaseModel, HttpUrl, SecretStr, ValidationError
from pydantic_settings import SettingsConfigDict

from dueleaf.core.errors import PayloadTooLargeError, ServiceUnavailableError, UnsupportedMediaError
from dueleaf.core.i18n import Language
from dueleaf.core.logs import logger
from dueleaf.core.protocols import DeliveryError, PermanentDeliveryError
from dueleaf.core.settings import EnvironmentSettings

TIMEOUT_SECONDS = 15
META_HOST_SUFFIXES = (".facebook.com", ".fbcdn.net", ".fbsbx.com", ".whatsapp.com", ".whatsapp.net")
# Meta answers most errors with status 400, so the code decides whether a retry can succeed.
OUTAGE_ERROR_CODES = {1, 2, 131000, 131016, 131057, 133004}
THROTTLING_ERROR_CODES = {4, 80007, 130429, 131048, 131056, 131064}
# For a media id, it means that the file has expired.
INVALID_PARAMETER_ERROR_CODE = 100


class WhatsAppSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="WHATSAPP_", title="WHATSAPP_* settings")

    access_token: SecretStr
    phone_number_id: str
    api_url: HttpUrl = HttpUrl("https://graph.facebook.com/v26.0")
    # An authentication template that is approved in every `Language`. It enables phone sign-in.
    code_template: str | None = None


class GraphError(BaseModel):
    code: int


class GraphErrorResponse(BaseModel):
    error: GraphError


def _read_error_code(response: httpx.Response) -> int | None:
    """Return Meta's error code, or None if the body has none, as a proxy's does not."""
    try:
        return GraphErrorResponse.model_validate_json(response.content).error.code
    except ValidationError:
        return None


def _build_delivery_error(response: httpx.Response) -> DeliveryError:
    status_code, error_code = response.status_code, _read_error_code(response)
    logger.warning("whatsapp_message_refused", status=status_code, error_code=error_code)
    message = f"the WhatsApp Cloud API answered status_code={status_code}, error_code={error_code}"
    is_transient = error_code is None or error_code in OUTAGE_ERROR_CODES | THROTTLING_ERROR_CODES
    if is_transient or response.is_server_error:
        return DeliveryError(message)
    return PermanentDeliveryError(message)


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
            raise _build_delivery_error(response)

    async def download_media(self, media_id: str, max_byte_count: int) -> bytes:
        try:
            return await self._download_file(await self._fetch_media_url(media_id), max_byte_count)
        except httpx.HTTPError as error:
            raise ServiceUnavailableError(f"media_id={media_id} was not downloaded") from error

    async def _fetch_media_url(self, media_id: str) -> httpx.URL:
        response = await self._http_client.get(f"/{quote(media_id, safe='')}")
        if _read_error_code(response) == INVALID_PARAMETER_ERROR_CODE:
            raise UnsupportedMediaError(f"media_id={media_id} has expired")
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
