import pytest

from tests.support.drafts import create_text_draft, get_draft, post_approval, post_draft
from tests.support.http import list_items, read_error, read_json
from tests.support.ledger import (
    create_cheque,
    create_customer,
    create_debt,
    get_customer,
    list_history,
    post_merge,
)


@pytest.mark.parametrize(
    ("text", "category", "method"),
    [
        ("Sam brought back the drill 120", "return", None),
        ("gave Sam 15 discount", "discount", None),
        ("Sam paid 50 by card", "payment", "card"),
    ],
)
async def test_entry_has_the_category_and_method(owner, customer_id, text, category, method):
    await post_approval(owner, await create_text_draft(owner, text))

    [entry] = await list_history(owner, customer_id)
    assert (entry["category"], entry["paymentMethod"]) == (category, method)


async def test_edited_type_drops_the_parsed_method(owner, customer_id):
    draft = await create_text_draft(owner, "Sam paid 50 cash")

    await post_approval(owner, draft, parsed={"type": "debt"})

    [entry] = await list_history(owner, customer_id)
    assert (entry["category"], entry["paymentMethod"]) == ("sale", None)


async def test_promise_sets_the_date_and_not_the_balance(owner, customer_id):
    await create_debt(owner, customer_id, "100.00")

    await post_approval(owner, await create_text_draft(owner, "Sam will pay 50 on Thursday"))

    customer = await get_customer(owner, customer_id)
    assert (customer["promisedPaymentDate"], customer["balance"]) == ("2027-03-18", "100.00")


async def test_promise_without_a_date_is_refused(owner, customer_id):
    draft = await create_text_draft(owner, "Sam will pay next week")

    assert read_error(await post_approval(owner, draft)) == (422, "validation_failed")


@pytest.mark.parametrize("status", ["bounced", "cleared"])
async def test_only_pending_cheque_is_settled(owner, customer_id, status):
    cheque_id = await create_cheque(owner, customer_id)

    await post_approval(owner, await create_text_draft(owner, f"Sam's cheque {status}"))

    assert [row["id"] for row in await list_items(owner, "/cheques", status=status)] == [cheque_id]


@pytest.mark.parametrize("text", ["Sam's cheque for 300 bounced", "cheque no 0042 bounced"])
async def test_stated_value_selects_among_cheques(owner, customer_id, text):
    await create_cheque(owner, customer_id, "200.00", number="41")
    cheque_id = await create_cheque(owner, customer_id, "300.00", number="42")

    assert (await create_text_draft(owner, text))["chequeId"] == cheque_id


@pytest.mark.parametrize("text", ["Sam's cheque bounced", "Sam's cheque for 900 bounced"])
async def test_card_that_fits_no_single_cheque_is_refused(owner, customer_id, text):
    await create_cheque(owner, customer_id, "200.00", number="41")
    await create_cheque(owner, customer_id, "300.00", number="42")

    response = await post_approval(owner, await create_text_draft(owner, text))

    assert read_error(response) == (422, "validation_failed")


async def test_cheque_of_another_customer_is_refused(owner, customer_id):
    cheque_id = await create_cheque(owner, await create_customer(owner, "Dana"))
    draft = await create_text_draft(owner, "Sam's cheque bounced")

    response = await post_approval(owner, draft, parsed={"chequeId": cheque_id})

    assert read_error(response) == (422, "validation_failed")


async def test_question_gets_the_balance_and_no_card(owner, customer_id):
    await create_debt(owner, customer_id, "140.00")

    body = read_json(await post_draft(owner, text="How much does Sam owe?"))

    customers = [{"id": customer_id, "name": "Sam", "balance": "140.00"}]
    assert body == {
        "items": [],
        "balanceAnswers": [{"customerName": "Sam", "customers": customers}],
    }


async def test_card_of_a_merged_customer_names_the_kept_one(owner, customer_id):
    draft = await create_text_draft(owner)
    kept_id = await create_customer(owner, "Samuel Levy")

    await post_merge(owner, customer_id, kept_id)

    assert (await get_draft(owner, draft))["parsed"]["customerId"] == kept_id


async def test_message_with_too_many_transactions_is_refused(owner, customer_id):
    response = await post_draft(owner, text="Sam took 1\n" * 101)

    assert read_error(response) == (413, "payload_too_large")
