import json
from datetime import UTC, datetime, timedelta

import pytest
from pydantic import ValidationError

from dev.fakes.clock import FakeClock
from dueleaf.adapters.gorush import GorushPushSender, GorushSettings
from dueleaf.core.protocols import DeliveryError
from dueleaf.core.push import DevicePlatform, PushMessage, UnregisteredDeviceError
from tests.support.mock_server import run_mock_server

NOW = datetime(2027, 3, 15, 7, tzinfo=UTC)
COMMON_FIELDS = {
    "tokens": ["device-token"],
    "title": "Cheque due tomorrow",
    "message": "₪200.00 from Sam",
    "priority": "high",
    "sound": "default",
}


@pytest.fixture
def gateway():
    """One body serves as the answer to a push and as the statistics."""
    with run_mock_server({"counts": 1, "logs": [], "android": {"push_success": 1}}) as server:
        server.required_authorization = "Bearer secret"
        yield server


async def send_push(gateway, platform=DevicePlatform.IOS):
    sender = GorushPushSender(GorushSettings(url=gateway.url, token="secret"), FakeClock(NOW))
    message = PushMessage(
        device_token="device-token",
        platform=platform,
        title="Cheque due tomorrow",
        body="₪200.00 from Sam",
        data={"chequeId": "cheque-1"},
        collapse_id="cheque-1",
        expires_at=NOW + timedelta(hours=1),
    )
    await sender.send_push(message)


def read_notification(gateway):
    [request] = [request for request in gateway.requests if request.path == "/api/push"]
    [notification] = json.loads(request.body)["notifications"]
    return notification


def test_gateway_on_another_host_needs_a_token():
    with pytest.raises(ValidationError, match="needs a proxy that checks a token"):
        GorushSettings(url="https://push.dueleaf.example")


async def test_gateway_that_ignores_the_token_is_a_delivery_error(gateway):
    gateway.required_authorization = None

    with pytest.raises(DeliveryError, match="without PUSH_GATEWAY_TOKEN"):
        await send_push(gateway)


async def test_gateway_without_its_fcm_key_is_a_delivery_error(gateway):
    gateway.response_body["android"]["push_success"] = 0

    with pytest.raises(DeliveryError, match="key_path"):
        await send_push(gateway, DevicePlatform.ANDROID)


async def test_ios_push_carries_its_data_as_an_object(gateway):
    await send_push(gateway, DevicePlatform.IOS)

    assert read_notification(gateway) == {
        **COMMON_FIELDS,
        "platform": 1,
        "topic": "com.dueleaf.app",
        "push_type": "alert",
        "collapse_id": "cheque-1",
        "expiration": NOW.timestamp() + 3600,
        "data": {"body": {"chequeId": "cheque-1"}},
    }


async def test_android_push_carries_its_data_as_json_text(gateway):
    await send_push(gateway, DevicePlatform.ANDROID)

    assert read_notification(gateway) == {
        **COMMON_FIELDS,
        "platform": 2,
        "android": {"ttl": "3600s", "notification": {"channel_id": "cheques", "tag": "cheque-1"}},
        "data": {"body": '{"chequeId": "cheque-1"}'},
    }


@pytest.mark.parametrize(
    ("error", "expected_type"),
    [
        ("Unregistered", UnregisteredDeviceError),
        ("Requested entity was not found.", UnregisteredDeviceError),
        ("BadDeviceToken", DeliveryError),
        ("ServiceUnavailable", DeliveryError),
    ],
)
async def test_failed_push_raises_although_the_status_is_200(gateway, error, expected_type):
    gateway.response_body["logs"] = [{"type": "failed-push", "error": error}]

    with pytest.raises(DeliveryError) as raised:
        await send_push(gateway)

    assert raised.type is expected_type


async def test_disabled_platform_is_a_delivery_error(gateway):
    gateway.response_body["counts"] = 0

    with pytest.raises(DeliveryError, match="not enabled platform=ios"):
        await send_push(gateway)


async def test_refused_request_is_a_delivery_error(gateway):
    gateway.status_code = 401

    with pytest.raises(DeliveryError, match="status_code=401"):
        await send_push(gateway)


async def test_answer_of_another_service_is_a_delivery_error(gateway):
    gateway.response_body = "It works!"

    with pytest.raises(DeliveryError, match="is not gorush's"):
        await send_push(gateway)


async def test_dropped_connection_is_a_delivery_error(gateway):
    gateway.verify_request = lambda *_: False

    with pytest.raises(DeliveryError, match="did not answer"):
        await send_push(gateway)
