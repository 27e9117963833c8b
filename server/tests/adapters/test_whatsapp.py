import json

import pytest

from dueleaf.adapters.whatsapp import WhatsAppClient, WhatsAppCodeSender, WhatsAppSettings
from dueleaf.core.i18n import Language
from dueleaf.core.protocols import DeliveryError, PermanentDeliveryError
from tests.support.mock_server import run_mock_server


@pytest.fixture
def cloud_api():
    with run_mock_server({"messages": [{"id": "wamid.1"}]}) as server:
        yield server


async def send_code(cloud_api):
    settings = WhatsAppSettings(
        access_token="token", phone_number_id="1055", api_url=f"{cloud_api.url}/v26.0"
    )
    sender = WhatsAppCodeSender(WhatsAppClient(settings), "sign_in_code")
    await sender.send_code("+962791234567", "048213", Language.AR)


async def test_message_is_posted_as_the_business_number(cloud_api):
    await send_code(cloud_api)

    [request] = cloud_api.requests
    assert request.path == "/v26.0/1055/messages"
    assert request.headers["Authorization"] == "Bearer token"


async def test_code_fills_the_body_and_the_button_of_the_template(cloud_api):
    await send_code(cloud_api)

    parameters = [{"type": "text", "text": "048213"}]
    assert json.loads(cloud_api.requests[0].body) == {
        "messaging_product": "whatsapp",
        "recipient_type": "individual",
        "to": "+962791234567",
        "type": "template",
        "template": {
            "name": "sign_in_code",
            "language": {"code": "ar"},
            "components": [
                {"type": "body", "parameters": parameters},
                {"type": "button", "sub_type": "url", "index": 0, "parameters": parameters},
            ],
        },
    }


@pytest.mark.parametrize("status_code", [400, 401, 500])
async def test_refused_message_is_a_delivery_error(cloud_api, status_code):
    cloud_api.status_code = status_code

    with pytest.raises(DeliveryError, match=f"status_code={status_code}"):
        await send_code(cloud_api)


async def test_dropped_connection_is_a_delivery_error(cloud_api):
    cloud_api.verify_request = lambda *_: False

    with pytest.raises(DeliveryError, match="did not answer"):
        await send_code(cloud_api)


@pytest.mark.parametrize(
    ("error_code", "expected_type"), [(131047, PermanentDeliveryError), (130429, DeliveryError)]
)
async def test_error_code_decides_whether_to_retry(cloud_api, error_code, expected_type):
    cloud_api.status_code = 400
    cloud_api.response_body = {"error": {"code": error_code}}

    with pytest.raises(DeliveryError, match=f"error_code={error_code}") as raised:
        await send_code(cloud_api)

    assert raised.type is expected_type
