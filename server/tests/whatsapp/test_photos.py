from dataclasses import replace
from datetime import date
from decimal import Decimal

import pytest

from dueleaf.core.geometry import BoundingBox
from dueleaf.drafts.recognition_jobs import recognize_drafts
from dueleaf.parsing.transaction import Choice
from dueleaf.recognition.results import ChequeReading, PhotoRefusal
from dueleaf.whatsapp.jobs import process_whatsapp_messages
from tests.support.attachments import get_attachment
from tests.support.drafts import build_image, list_pending_drafts, mock_recognition
from tests.support.http import list_items
from tests.support.ledger import get_balance

CHEQUE = ChequeReading(
    amount=Decimal("200.00"), bank="Leumi", number="417", due_date=date(2027, 4, 15)
)
DOUBTFUL_CHEQUE = replace(
    CHEQUE,
    amount=None,
    choices=(Choice("amount", Decimal("700.00"), box=BoundingBox(0.7, 0.3, 0.2, 0.1)),),
)
OTHER_PHOTO = PhotoRefusal("document_not_recognized")


async def send_photo(chat, container, reading, **fields):
    """Send an image that is recognized as `reading`, and run the jobs up to the reply."""
    await chat.send_file("image", build_image(), **fields)
    await recognize_drafts(mock_recognition(container, [reading]))
    await process_whatsapp_messages(container)


async def test_cheque_photo_without_a_caption_has_no_approve_button(chat, container, customer_id):
    await send_photo(chat, container, CHEQUE)

    assert list(chat.get_button_ids()) == ["reject"]


async def test_cheque_is_recorded_for_the_customer_in_its_caption(
    owner, chat, container, customer_id
):
    await send_photo(chat, container, CHEQUE, caption="from Sam")

    await chat.press_button("approve")

    [cheque] = await list_items(owner, "/cheques", status="pending")
    assert (cheque["customerId"], cheque["amount"]) == (customer_id, "200.00")


async def test_approve_button_attaches_the_cheque_photo(owner, chat, container, customer_id):
    await send_photo(chat, container, CHEQUE, caption="Sam")
    [draft] = await list_pending_drafts(owner)

    await chat.press_button("approve")

    [cheque] = await list_items(owner, "/cheques", status="pending")
    assert (await get_attachment(owner, cheque["id"]))["mediaKey"] == draft["media"]["mediaKey"]


@pytest.mark.parametrize(
    "caption", ["Sam bounced, will pay Thursday", "Sam cleared, blorp", "Sam cancelled"]
)
async def test_caption_that_is_not_understood_asks_for_the_type(
    owner, chat, container, customer_id, caption
):
    await send_photo(chat, container, CHEQUE, caption=caption)

    [draft] = await list_pending_drafts(owner)
    types = [choice["value"] for choice in draft["choices"] if choice["field"] == "type"]
    assert (draft["parsed"]["type"], types) == (None, ["cheque_bounce", "cheque_clear", "cheque"])


@pytest.mark.parametrize(
    ("caption", "expected"), [("Sam bounced", "cheque_bounce"), ("Sam cleared 200", "cheque_clear")]
)
async def test_caption_that_settles_a_cheque_is_not_a_new_cheque(
    owner, chat, container, customer_id, caption, expected
):
    await send_photo(chat, container, CHEQUE, caption=caption)

    [draft] = await list_pending_drafts(owner)
    assert draft["parsed"]["type"] == expected


async def test_caption_of_another_photo_is_its_card(owner, chat, container, customer_id):
    await send_photo(chat, container, OTHER_PHOTO, caption="Sam took 250")

    await chat.press_button("approve")

    assert await get_balance(owner, customer_id) == "250.00"


async def test_caption_with_two_transactions_stays_unread_on_the_card(owner, chat, container):
    caption = "Sam took 250, Dana paid 40"

    await send_photo(chat, container, OTHER_PHOTO, caption=caption)

    [draft] = await list_pending_drafts(owner)
    assert (draft["rawText"], draft["parsed"]["amount"]) == (caption, None)


async def test_caption_that_contradicts_the_cheque_offers_both_values(
    owner, chat, container, customer_id
):
    await send_photo(chat, container, CHEQUE, caption="Sam 1800 due 20/4")

    [draft] = await list_pending_drafts(owner)
    assert [(choice["field"], choice["value"]) for choice in draft["choices"]] == [
        ("amount", "200.00"),
        ("amount", "1800.00"),
        ("due_date", "2027-04-15"),
        ("due_date", "2027-04-20"),
    ]


async def test_cheque_is_recorded_with_the_chosen_values(owner, chat, container, customer_id):
    await send_photo(chat, container, CHEQUE, caption="Sam 1800 due 20/4")
    await chat.press_choice("₪1,800.00")
    await chat.press_choice("15 April 2027")

    await chat.press_button("approve")

    [cheque] = await list_items(owner, "/cheques", status="pending")
    assert (cheque["amount"], cheque["dueDate"]) == ("1800.00", "2027-04-15")


async def test_caption_in_a_foreign_currency_leaves_the_amount_empty(
    owner, chat, container, customer_id
):
    await send_photo(chat, container, CHEQUE, caption="Sam 200 dollars")

    [draft] = await list_pending_drafts(owner)
    assert draft["parsed"]["amount"] is None


async def test_caption_settles_a_doubtful_reading(owner, chat, container, customer_id):
    await send_photo(chat, container, DOUBTFUL_CHEQUE, caption="Sam 700")

    [draft] = await list_pending_drafts(owner)
    assert (draft["parsed"]["amount"], draft["choices"]) == ("700.00", [])


async def test_doubtful_reading_is_offered_with_its_box(owner, chat, container):
    await send_photo(chat, container, DOUBTFUL_CHEQUE)

    [draft] = await list_pending_drafts(owner)
    assert draft["choices"][0]["box"] == {"x": 0.7, "y": 0.3, "width": 0.2, "height": 0.1}
