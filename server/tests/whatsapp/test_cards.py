from datetime import timedelta

import pytest

from dueleaf.whatsapp.jobs import process_whatsapp_messages
from tests.support.drafts import list_pending_drafts, post_approval
from tests.support.http import get_json
from tests.support.ledger import (
    create_cheque,
    create_customer,
    create_debt,
    get_balance,
    list_history,
)

CHEQUE_TEXT = "Cheque 200 from Sam bank Leumi number 417 due 15/4"


async def test_reply_shows_the_card(owner, chat, customer_id, messages):
    await create_debt(owner, customer_id, "100.00")

    await chat.send_text("Sam took 250 sand")

    assert messages.items[-1].text.splitlines() == [
        "Customer: Sam",
        "Type: Debt",
        "Amount: ₪250.00",
        "Date: 15 March 2027",
        "Note: sand",
        "",
        "Balance now: ₪100.00",
        "Balance after: ₪350.00",
    ]


@pytest.mark.parametrize(("language", "expected"), [("ar", "النوع: دين"), ("he", "סוג: חוב")])
async def test_reply_is_in_the_language_of_the_business(owner, chat, messages, language, expected):
    await owner.patch("/business", json={"language": language})

    await chat.send_text("Sam took 250")

    assert expected in messages.items[-1].text


async def test_approve_button_records_the_entry(owner, chat, customer_id):
    await chat.send_text("Sam took 250")

    await chat.press_button("approve")

    [entry] = await list_history(owner, customer_id)
    assert (entry["type"], entry["amount"], entry["source"]) == ("debt", "250.00", "assistant")


async def test_second_press_records_nothing(owner, chat, customer_id):
    await chat.send_text("Sam took 250")
    await chat.press_button("approve")

    await chat.press_button("approve")

    assert await get_balance(owner, customer_id) == "250.00"


async def test_button_of_a_card_approved_in_the_app_says_so(owner, chat, customer_id, messages):
    await chat.send_text("Sam took 250")
    [draft] = await list_pending_drafts(owner)
    await post_approval(owner, draft, parsed={"amount": "200.00"})

    await chat.press_button("approve")

    assert "already approved" in messages.items[-1].text


async def test_button_of_a_rejected_card_says_so(chat, customer_id, messages):
    await chat.send_text("Sam took 250")
    await chat.press_button("reject")

    await chat.press_button("approve")

    assert messages.items[-1].text == "This card was already rejected. Nothing was saved."


async def test_retried_confirmation_says_that_the_card_is_saved(chat, container, messages):
    await chat.send_text("Fadi took 250")
    messages.failing_recipients.add(chat.address)
    await chat.press_button("approve")
    messages.failing_recipients.clear()
    container.clock.advance(timedelta(minutes=1))

    await process_whatsapp_messages(container)

    assert messages.items[-1].text == "This card was already approved and saved."


async def test_reject_button_settles_the_draft(owner, chat, customer_id):
    await chat.send_text("Sam took 250")

    await chat.press_button("reject")

    assert await list_pending_drafts(owner) == []


@pytest.mark.parametrize("text", ["Sam 250", "Sam paid", "Samy took 250", "Sam cheque 250"])
async def test_incomplete_card_has_no_approve_button(chat, customer_id, text):
    await chat.send_text(text)

    assert "approve" not in chat.get_button_ids()


async def test_button_creates_the_new_customer_that_it_showed(owner, chat):
    await chat.send_text("Fadi took 250")

    await chat.press_button("approve")

    [customer] = (await get_json(owner, "/ledger"))["customers"]
    assert (customer["name"], customer["balance"]) == ("Fadi", "250.00")


async def test_button_does_not_duplicate_a_customer_added_since(owner, chat):
    await chat.send_text("Fadi took 250")
    await create_customer(owner, "Fadi")

    await chat.press_button("approve")

    assert len((await get_json(owner, "/ledger"))["customers"]) == 1


async def test_button_does_not_approve_another_currency(owner, chat, customer_id):
    await chat.send_text("Sam took 250")
    await owner.patch("/business", json={"currency": "USD"})

    await chat.press_button("approve")

    assert await get_balance(owner, customer_id) == "0.00"


async def test_new_limit_warning_is_shown_before_approval(owner, chat, messages):
    customer_id = await create_customer(owner, limitAmount="300.00")
    await chat.send_text("Sam took 250")
    await create_debt(owner, customer_id, "100.00")

    await chat.press_button("approve")

    assert "over the customer’s limit" in messages.items[-1].text
    assert await get_balance(owner, customer_id) == "100.00"


async def test_recorded_cheque_gets_a_warning(owner, chat, customer_id, messages):
    await create_cheque(owner, customer_id, bank="LEUMI", number="000417")

    await chat.send_text(CHEQUE_TEXT)

    assert "already recorded" in messages.items[-1].text


async def test_button_without_the_warning_does_not_record_a_cheque_twice(owner, chat, customer_id):
    await chat.send_text(CHEQUE_TEXT)
    await create_cheque(owner, customer_id, "200.00", bank="Leumi", number="417")

    await chat.press_button("approve")

    assert await get_balance(owner, customer_id) == "-200.00"


async def test_hard_limit_refuses_the_button(owner, chat, messages):
    await create_customer(owner, limitAmount="200.00", limitMode="block")
    await chat.send_text("Sam took 250")

    await chat.press_button("approve")

    assert messages.items[-1].text.startswith("Limit reached")


async def test_button_works_only_for_its_business(
    owner, other_owner, chat, unlinked_chat, customer_id
):
    await unlinked_chat.link_to(other_owner)
    await chat.send_text("Sam took 250")

    await unlinked_chat.send_button(chat.get_button_ids()["approve"])

    assert await get_balance(owner, customer_id) == "0.00"


async def test_late_message_is_dated_the_day_it_was_sent(chat, container, messages):
    await chat.post_messages(chat.build_text("Sam took 250"))
    container.clock.advance(timedelta(days=2))

    await process_whatsapp_messages(container)

    assert "Date: 15 March 2027" in messages.items[-1].text
