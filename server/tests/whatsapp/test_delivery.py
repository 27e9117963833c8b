from unittest.mock import AsyncMock

import pytest
from structlog.testing import capture_logs

from dev.whatsapp import build_message, build_webhook_request
from dueleaf.core.protocols import PermanentDeliveryError
from dueleaf.whatsapp.models import WhatsAppMessage
from tests.support.database import list_rows
from tests.support.drafts import list_pending_drafts
from tests.support.whatsapp import ChatClient

NEW_SENDER = {"from": "972529999999", "from_user_id": "IL.222"}
USER_ID_CHANGE = {"type": "user_changed_user_id", "previous_user_id": "IL.111", "user_id": "IL.222"}
NUMBER_CHANGE = {"type": "user_changed_number", "wa_id": "972529999999"}


async def test_failed_status_is_logged_with_its_error_code(anonymous):
    status = {"status": "failed", "errors": [{"code": 131042}]}

    with capture_logs() as logs:
        await anonymous.post(**build_webhook_request(statuses=[status]))

    assert [log["error_codes"] for log in logs if log["log_level"] == "error"] == [[131042]]


async def test_permanently_refused_reply_is_not_retried(chat, database):
    chat.cloud_api.send_message = AsyncMock(side_effect=PermanentDeliveryError("injected fault"))

    await chat.send_text("Sam took 250")

    assert {row.next_attempt_at for row in await list_rows(database, WhatsAppMessage)} == {None}


@pytest.mark.parametrize("change", [USER_ID_CHANGE, NUMBER_CHANGE])
async def test_owner_stays_linked_after_changing_number(app, owner, chat, change):
    await chat.send_messages(build_message(chat.address, "system", change))

    await ChatClient(app, NEW_SENDER).send_text("Sam took 250")

    assert len(await list_pending_drafts(owner)) == 1


@pytest.mark.parametrize("change", [USER_ID_CHANGE, NUMBER_CHANGE])
async def test_previous_number_loses_the_link(owner, chat, change):
    await chat.send_messages(build_message(chat.address, "system", change))

    await chat.send_text("Sam took 250")

    assert await list_pending_drafts(owner) == []


async def test_senders_take_turns(app, chat, other_owner, messages):
    other_chat = ChatClient(app, NEW_SENDER)
    await other_chat.link_to(other_owner)
    await chat.post_messages(*(chat.build_text("hello") for _ in range(20)))
    messages.items.clear()

    await other_chat.send_text("hello")

    assert messages.items[1].recipient == other_chat.address
