import json

import httpx
from pydantic import BaseModel, HttpUrl, SecretStr, ValidationError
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


class GorushSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="PUSH_GATEWAY_", title="PUSH_GATEWAY_* settings")

    url: HttpUrl
    token: SecretStr | None = None
    ios_bundle_id: str = "com.dueleaf.app"


class PushLog(BaseModel):
    type: str
    error: str = ""


class PushResponse(BaseModel):
    counts: int
    logs: list[PushLog]


class GorushPushSender:
    """A client of appleboy/gorush, which reports a failed push only in its `sync` mode."""

    def __init__(self, settings: GorushSettings, clock: Clock) -> None:
        self._ios_bundle_id = settings.ios_bundle_id
        self._clock = clock
        self._http_client = httpx.AsyncClient(base_url=str(settings.url), timeout=TIMEOUT_SECONDS)
        if settings.token:
            bearer_token = settings.token.get_secret_value()
            self._http_client.headers["Authorization"] = f"Bearer {bearer_token}"

    async def send_push(self, message: PushMessage) -> None:
        result = await self._post_notification(self._build_notification(message))
        errors = {log.error for log in result.logs if log.type == "failed-push"}
        if errors & UNREGISTERED_ERRORS:
            raise UnregisteredDeviceError(f"platform={message.platform} has withdrawn the token")
        if errors:
            raise DeliveryError(f"platform={message.platform} refused the push")
        # The gateway drops a message for a disabled platform without logging a failure.
        if result.counts == 0:
            raise DeliveryError(f"the push gateway has not enabled platform={message.platform}")

    async def _post_notification(self, notification: dict[str, object]) -> PushResponse:
        try:
            response = await self._http_client.post(
                "/api/push", json={"notifications": [notification]}
            )
        except httpx.HTTPError as error:
            raise DeliveryError("the push gateway did not answer") from error
        if not response.is_success:
            raise DeliveryError(f"the push gateway answered status_code={response.status_code}")
        try:
            return PushResponse.model_validate_json(response.content)
        except ValidationError as error:
            raise DeliveryError("the push gateway's answer lacks `counts` or `logs`") from error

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
