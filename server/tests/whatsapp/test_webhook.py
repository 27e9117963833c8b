import hashlib
from datetime import timedelta

import pytest

from dev.fixtures import read_fixture
from dev.whatsapp import build_message, build_webhook_request
from dueleaf.drafts.recognition_jobs import recognize_drafts
from dueleaf.whatsapp.jobs import (
    MAX_FAILURE_COUNT,
    process_whatsapp_messages,
    purge_whatsapp_messages,
)
from dueleaf.whatsapp.models import WhatsAppMessage
from tests.support.database import count_rows, list_rows
from tests.support.drafts import list_pending_drafts
from tests.support.http import get_json, read_error

WEBHOOK_PATH = "/webhooks/whatsapp"


async def test_verification_returns_the_challenge(anonymous):
    params = {"hub.verify_token": "dev-verify-token", "hub.challenge": "1158201444"}

    assert (await anonymous.get(WEBHOOK_PATH, params=params)).text == "1158201444"


@pytest.mark.parametrize("token", ["", "wrong", "שגוי"])
async def test_verification_with_a_wrong_token_is_refused(anonymous, token):
    response = await anonymous.get(WEBHOOK_PATH, params={"hub.verify_token": token})

    assert read_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("change", [{"headers": {}}, {"content": b'{"entry": []}'}])
async def test_webhook_without_the_signature_of_its_body_is_refused(anonymous, change):
    response = await anonymous.post(**build_webhook_request(messages=[]) | change)

    assert read_error(response) == (401, "unauthenticated")


async def test_status_event_is_accepted(anonymous):
    response = await anonymous.post(**build_webhook_request(statuses=[{"status": "read"}]))

    assert response.status_code == 200


async def test_message_to_another_number_is_ignored(anonymous, unlinked_chat, database):
    message = unlinked_chat.build_text("Sam took 250")

    await anonymous.post(
        **build_webhook_request(messages=[message], metadata={"phone_number_id": "2"})
    )

    assert await count_rows(database, WhatsAppMessage) == 0


async def test_unconfigured_channel_is_not_offered(anonymous, override_container):
    override_container(chat_channel=None)

    assert "whatsapp_chat" not in (await get_json(anonymous, "/capabilities"))["services"]


async def test_webhook_is_answered_before_processing(owner, chat):
    await chat.post_messages(chat.build_text("Sam took 250"))

    assert await list_pending_drafts(owner) == []


async def test_repeated_event_makes_one_draft(owner, chat):
    message = chat.build_text("Sam took 250")
    await chat.send_messages(message, message)

    await chat.send_messages(message)

    assert len(await list_pending_drafts(owner)) == 1


async def test_malformed_message_does_not_block_the_next(owner, chat):
    await chat.send_messages({"id": "wamid.malformed"}, chat.build_text("Sam took 250"))

    assert len(await list_pending_drafts(owner)) == 1


async def test_text_with_nul_and_a_lone_surrogate_makes_a_draft(owner, chat):
    await chat.send_text("Sam took 250 \x00\ud83d")

    assert len(await list_pending_drafts(owner)) == 1


async def test_failed_reply_is_sent_later_without_a_second_draft(owner, chat, container, messages):
    messages.failing_recipients.add(chat.address)
    await chat.send_text("Sam took 250")
    messages.failing_recipients.clear()
    container.clock.advance(timedelta(minutes=1))

    await process_whatsapp_messages(container)

    assert "250.00" in messages.items[-1].text
    assert len(await list_pending_drafts(owner)) == 1


async def test_retries_end(chat, container, database):
    await chat.post_messages(build_message(chat.address, "image", {"id": "unknown"}))

    for _ in range(MAX_FAILURE_COUNT):
        await process_whatsapp_messages(container)
        container.clock.advance(timedelta(days=1))

    assert {row.next_attempt_at for row in await list_rows(database, WhatsAppMessage)} == {None}


async def test_voice_note_is_answered_after_recognition(chat, container, customer_id, messages):
    await chat.send_file("audio", read_fixture("voice/sam-took-250.ogg"))
    await recognize_drafts(container)

    await process_whatsapp_messages(container)

    _welcome, card = messages.items
    assert "Amount: ₪250.00" in card.text


async def test_unsupported_file_is_explained(chat, messages):
    await chat.send_file("document", b"%PDF-1.7")

    assert "could not be read" in messages.items[-1].text


async def test_long_text_is_explained(chat, messages):
    await chat.send_text("a" * 2001)

    assert "2,000 characters" in messages.items[-1].text


async def test_greeting_gets_help_and_no_draft(owner, chat, messages):
    await chat.send_text("hello")

    assert messages.items[-1].text.startswith("Write or say")
    assert await list_pending_drafts(owner) == []


async def test_expired_business_is_told_that_nothing_was_saved(chat, clock, messages):
    clock.advance(timedelta(days=15))

    await chat.send_text("Sam took 250")

    assert "subscription has ended" in messages.items[-1].text


async def test_message_id_is_stored_as_a_hash(unlinked_chat, database):
    message = unlinked_chat.build_text("Sam took 250")

    await unlinked_chat.send_messages(message)

    [row] = await list_rows(database, WhatsAppMessage)
    assert row.id_hash == hashlib.sha256(message["id"].encode()).digest()


async def test_processed_message_keeps_no_content(chat, database):
    await chat.send_text("Sam took 250")

    assert {row.payload for row in await list_rows(database, WhatsAppMessage)} == {""}


@pytest.mark.parametrize(("day_count", "row_count"), [(8, 1), (14, 0)])
async def test_message_id_outlives_the_repeats(chat, container, database, day_count, row_count):
    container.clock.advance(timedelta(days=day_count))

    await purge_whatsapp_messages(container)

    assert await count_rows(database, WhatsAppMessage) == row_count
