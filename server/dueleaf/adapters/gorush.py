import json
from typing import TypeVar

import httpx
from pydantic import BaseModel, HttpUrl, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import SettingsConfigDict

from dueleaf.core.clock import Clock
from dueleaf.core.protocols import DeliveryError
from dueleaf.core.push import DevicePlatform, PushMessage, UnregisteredDeviceError
from dueleaf.core.settings import EnvironmentSettings

TIMEOUT_SECONDS = 10
# The app creates this channel in src/adapters/push.ts.
ANDROID_CHANNEL_ID = "cheques"
# APNs's reason and FCM's two messages. `BadDeviceToken` is absent: a gateway that is set to the
# wrong APNs environment reports it for valid tokens.
UNREGISTERED_ERRORS = {"Unregistered", "NotRegistered", "Requested entity was not found."}
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}
STATISTICS_PATH = "/api/stat/app"

ModelT = TypeVar("ModelT", bound=BaseModel)


class GorushSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="PUSH_GATEWAY_", title="PUSH_GATEWAY_* settings")

    url: HttpUrl
    token: SecretStr | None = None
    ios_bundle_id: str = "com.dueleaf.app"

    @field_validator("token")
    @classmethod
    def require_remote_token(
        cls, token: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        url = info.data.get("url")
        if token is None and url is not None and url.host not in LOOPBACK_HOSTS:
            raise ValueError(f"a gateway on host={url.host} needs a proxy that checks a token")
        return token


class PushLog(BaseModel):
    type: str
    error: str = ""


class PushResponse(BaseModel):
    counts: int
    logs: list[PushLog]


class PlatformStatistics(BaseModel):
    push_success: int


class Statistics(BaseModel):
    android: PlatformStatistics


class GorushPushSender:
    """A client of appleboy/gorush 1.23, which reports a failed push only in its `sync` mode."""

    def __init__(self, settings: GorushSettings, clock: Clock) -> None:
        self._ios_bundle_id = settings.ios_bundle_id
        self._clock = clock
        self._http_client = httpx.AsyncClient(base_url=str(settings.url), timeout=TIMEOUT_SECONDS)
        token = settings.token
        self._auth_headers = (
            {"Authorization": f"Bearer {token.get_secret_value()}"} if token else {}
        )

    async def send_push(self, message: PushMessage) -> None:
        if self._auth_headers:
            await self._check_token_is_enforced()
        body = {"notifications": [self._build_notification(message)]}
        result = await self._request_model(PushResponse, "POST", "/api/push", body)
        errors = {log.error for log in result.logs if log.type == "failed-push"}
        if errors & UNREGISTERED_ERRORS:
            raise UnregisteredDeviceError(f"platform={message.platform} has withdrawn the token")
        if errors:
            raise DeliveryError(f"platform={message.platform} refused the push")
        # The gateway drops a message for a disabled platform without logging a failure.
        if result.counts == 0:
            raise DeliveryError(f"the push gateway has not enabled platform={message.platform}")
        if message.platform is DevicePlatform.ANDROID:
            await self._check_fcm_key_is_loaded()

    async def _check_token_is_enforced(self) -> None:
        """gorush has no authentication, so without a proxy it accepts any token, or none."""
        response = await self._send_request("GET", STATISTICS_PATH, headers={})
        if response.is_success:
            raise DeliveryError("the push gateway accepts requests without PUSH_GATEWAY_TOKEN")

    async def _check_fcm_key_is_loaded(self) -> None:
        """Without its key file, gorush drops a push and reports no failure."""
        statistics = await self._request_model(Statistics, "GET", STATISTICS_PATH)
        if statistics.android.push_success == 0:
            raise DeliveryError("the push gateway has sent nothing to FCM: check android.key_path")

    async def _request_model(
        self, model: type[ModelT], method: str, path: str, body: object = None
    ) -> ModelT:
        response = await self._send_request(method, path, self._auth_headers, body)
        if not response.is_success:
            raise DeliveryError(f"the push gateway answered status_code={response.status_code}")
        try:
            return model.model_validate_json(response.content)
        except ValidationError as error:
            raise DeliveryError(f"the answer to path={path} is not gorush's") from error

    async def _send_request(
        self, method: str, path: str, headers: dict[str, str], body: object = None
    ) -> httpx.Response:
        try:
            return await self._http_client.request(method, path, headers=headers, json=body)
        except httpx.HTTPError as error:
            raise DeliveryError("the push gateway did not answer") from error

    def _build_notification(self, message: PushMessage) -> dict[str, object]:
        is_ios = message.platform is DevicePlatform.IOS
        return {
            "tokens": [message.device_token],
            "title": message.title,
            "message": message.body,
            "priority": "high",
            "sound": "default",
            **(self._build_ios_fields(message) if is_ios else self._build_android_fields(message)),
        }

    def _build_ios_fields(self, message: PushMessage) -> dict[str, object]:
        return {
            "platform": 1,
            "topic": self._ios_bundle_id,
            "push_type": "alert",
            "collapse_id": message.collapse_id,
            "expiration": int(message.expires_at.timestamp()),
            # expo-notifications reads custom data from an object under `body`.
            "data": {"body": dict(message.data)},
        }

    def _build_android_fields(self, message: PushMessage) -> dict[str, object]:
        ttl_seconds = max(0, int((message.expires_at - self._clock.now()).total_seconds()))
        return {
            "platform": 2,
            "android": {
                "ttl": f"{ttl_seconds}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": message.collapse_id},
            },
            # FCM carries only strings, so expo-notifications parses `body` as JSON.
            "data": {"body": json.dumps(dict(message.data))},
        }
