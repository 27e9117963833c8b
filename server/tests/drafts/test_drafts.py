from datetime import timedelta

import pytest

from tests.support.drafts import (
    create_text_draft,
    list_pending_drafts,
    post_approval,
    post_draft,
    post_rejection,
    upload_media,
)
from tests.support.http import build_payload, get_json, read_error, read_json
from tests.support.ledger import create_customer, list_history


async def test_text_becomes_a_card(owner, customer_id):
    draft = await create_text_draft(owner, "Sam took 250")

    assert draft["parsed"] == {
        "customerName": "Sam",
        "customerId": customer_id,
        "type": "debt",
        "category": None,
        "paymentMethod": None,
        "amount": "250.00",
        "note": None,
        "occurredOn": None,
        "bank": None,
        "number": None,
        "dueDate": None,
    }


async def test_draft_records_nothing(owner, customer_id):
    await create_text_draft(owner)

    assert await list_history(owner, customer_id) == []


async def test_ambiguous_name_suggests_its_customers(owner):
    customer_ids = {await create_customer(owner, name) for name in ("Sam Carter", "Sam Levy")}

    draft = await create_text_draft(owner, "Sam took 250")

    assert draft["parsed"]["customerId"] is None
    assert set(draft["suggestedCustomerIds"]) == customer_ids


async def test_newest_message_is_listed_first_in_the_order_of_its_text(owner, customer_id):
    await create_text_draft(owner, "Sam took 10")

    await post_draft(owner, text="Sam took 250\nSam paid 40")

    amounts = [draft["parsed"]["amount"] for draft in await list_pending_drafts(owner)]
    assert amounts == ["250.00", "40.00", "10.00"]


async def test_replayed_message_returns_the_first_drafts(owner):
    payload = build_payload(text="Sam took 250")
    await owner.post("/drafts", json=payload)

    response = await owner.post("/drafts", json=payload)

    [draft] = await list_pending_drafts(owner)
    assert read_json(response)["items"] == [draft]


async def test_pages_hold_every_draft_once(owner, customer_id):
    await post_draft(owner, text="\n".join(f"Sam took {amount}" for amount in range(100, 160)))

    drafts = await list_pending_drafts(owner)

    assert [draft["parsed"]["amount"] for draft in drafts] == [f"{n}.00" for n in range(100, 160)]


async def test_pending_count_leaves_out_settled_drafts(owner):
    await create_text_draft(owner)

    await post_rejection(owner, await create_text_draft(owner))

    assert (await get_json(owner, "/drafts"))["pendingCount"] == 1


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"text": "  "},
        {"text": "a" * 2001},
        {"text": "Sam\x00"},
        {"text": "Sam", "documentType": "cheque"},
        {"text": "Sam", "mediaKey": "6f1b3c1e-0000-4000-8000-000000000000"},
    ],
)
async def test_invalid_content_is_refused(owner, fields):
    assert read_error(await post_draft(owner, **fields)) == (422, "validation_failed")


async def test_media_of_another_business_is_not_found(owner, other_owner):
    response = await post_draft(owner, mediaKey=await upload_media(other_owner))

    assert read_error(response) == (404, "not_found")


async def test_photo_cannot_be_a_spreadsheet(owner):
    media_key = await upload_media(owner)

    response = await post_draft(owner, mediaKey=media_key, documentType="spreadsheet")

    assert read_error(response) == (415, "unsupported_media")


async def test_expired_business_cannot_create_drafts(owner, clock):
    clock.advance(timedelta(days=15))

    assert read_error(await post_draft(owner, text="Sam took 250")) == (402, "subscription_expired")


@pytest.mark.parametrize(
    ("text", "day_count"), [("Sam took 250", 0), ("Sam took 250 yesterday", 1)]
)
async def test_message_that_waited_offline_is_dated_from_when_it_was_written(
    owner, customer_id, clock, text, day_count
):
    written_at = (clock.now() + timedelta(days=1)).replace(hour=12)
    clock.advance(timedelta(days=4))
    response = await post_draft(owner, text=text, recordedAt=written_at.isoformat())

    await post_approval(owner, read_json(response)["items"][0])

    [entry] = await list_history(owner, customer_id)
    assert entry["occurredOn"] == str(written_at.date() - timedelta(days=day_count))
