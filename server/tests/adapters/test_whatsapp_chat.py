import json

import httpx
import pytest

from dev.fakes.whatsapp import CHAT_SETTINGS
from dueleaf.adapters.whatsapp import WhatsAppClient, WhatsAppSettings, is_trusted_media_url
from dueleaf.adapters.whatsapp_chat import WhatsAppChatChannel
from dueleaf.core.chat import ChatReply, ChatUser, ReplyButton
from dueleaf.core.errors import PayloadTooLargeError, ServiceUnavailableError, UnsupportedMediaError
from tests.support.mock_server import run_mock_server


@pytest.fixture
def cloud_api():
    """It answers the media lookup and the download with the same body."""
    with run_mock_server({}) as server:
        server.response_body = {"url": f"{server.url}/attachments/77"}
        yield server


@pytest.fixture
def channel(cloud_api):
    settings = WhatsAppSettings(
        access_token="token", phone_number_id="1055", api_url=f"{cloud_api.url}/v26.0"
    )
    return WhatsAppChatChannel(WhatsAppClient(settings), CHAT_SETTINGS)


async def test_card_is_an_interactive_message(channel, cloud_api):
    reply = ChatReply("Amount: ₪250.00", [ReplyButton("approve:1", "Approve")])

    await channel.send_reply(ChatUser(phone_e164=None, user_id="IL.111"), reply)

    assert json.loads(cloud_api.requests[0].body) == {
        "messaging_product": "whatsapp",
        "recipient_type": "individual",
        "recipient": "IL.111",
        "type": "interactive",
        "interactive": {
            "type": "button",
            "body": {"text": "Amount: ₪250.00"},
            "action": {
                "buttons": [{"type": "reply", "reply": {"id": "approve:1", "title": "Approve"}}]
            },
        },
    }


async def test_media_is_looked_up_and_downloaded_with_the_token(channel, cloud_api):
    await channel.download_media("77", max_byte_count=1000)

    assert [(request.path, request.headers["Authorization"]) for request in cloud_api.requests] == [
        ("/v26.0/77", "Bearer token"),
        ("/attachments/77", "Bearer token"),
    ]


async def test_download_stops_at_the_size_limit(channel):
    with pytest.raises(PayloadTooLargeError):
        await channel.download_media("77", max_byte_count=10)


async def test_failed_lookup_can_be_retried(channel, cloud_api):
    cloud_api.status_code = 500

    with pytest.raises(ServiceUnavailableError):
        await channel.download_media("77", max_byte_count=1000)


async def test_expired_file_is_not_retried(channel, cloud_api):
    cloud_api.status_code = 400
    cloud_api.response_body = {"error": {"code": 100}}

    with pytest.raises(UnsupportedMediaError):
        await channel.download_media("77", max_byte_count=1000)


async def test_untrusted_origin_gets_no_request(channel, cloud_api):
    with run_mock_server({}) as other_server:
        cloud_api.response_body = {"url": other_server.url}

        with pytest.raises(ServiceUnavailableError):
            await channel.download_media("77", max_byte_count=1000)

    assert other_server.requests == []


@pytest.mark.parametrize(
    ("url", "is_trusted"),
    [
        ("https://lookaside.fbsbx.com/whatsapp_business/attachments/?mid=77", True),
        ("http://lookaside.fbsbx.com/", False),
        ("https://lookaside.fbsbx.com.example/", False),
    ],
)
def test_only_https_urls_of_meta_are_trusted(url, is_trusted):
    assert is_trusted_media_url(httpx.URL(url), httpx.URL("https://api.example")) is is_trusted
