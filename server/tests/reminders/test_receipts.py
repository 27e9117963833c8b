from uuid import UUID, uuid5

import pytest

from tests.support.http import get_json, read_error
from tests.support.ledger import (
    build_entry_payload,
    create_bounce,
    create_cheque,
    create_debt,
    create_payment,
    patch_customer,
    post_undo,
)
from tests.support.statements import get_statement_url


async def get_receipt_text(client, entry_id):
    return (await get_json(client, f"/entries/{entry_id}/receipt"))["text"]


@pytest.mark.parametrize("language", ["en", "ar", "he"])
@pytest.mark.parametrize(
    ("create_entry", "balance"),
    [(create_debt, "530.00"), (create_payment, "380.00"), (create_cheque, "380.00")],
)
async def test_receipt_has_the_amount_the_new_balance_and_the_link(
    owner, customer_id, language, create_entry, balance
):
    await patch_customer(owner, customer_id, language=language)
    await create_debt(owner, customer_id, "455.00")

    text = await get_receipt_text(owner, await create_entry(owner, customer_id, "75.00"))

    assert "75.00" in text
    assert balance in text
    assert await get_statement_url(owner, customer_id) in text.splitlines()


@pytest.mark.parametrize(
    ("payment", "expected_line"),
    [
        ("40.00", "Balance now due: ₪60.00"),
        ("100.00", "Nothing is left to pay. Balance: ₪0.00"),
        ("135.00", "You are now in credit by ₪35.00"),
    ],
)
async def test_receipt_of_an_earlier_entry_quotes_the_current_balance(
    owner, customer_id, payment, expected_line
):
    debt_id = await create_debt(owner, customer_id, "100.00")
    await create_payment(owner, customer_id, payment)

    assert expected_line in (await get_receipt_text(owner, debt_id)).splitlines()


async def test_receipt_of_a_bounced_cheque_says_so(owner, customer_id):
    cheque_id = await create_cheque(owner, customer_id)
    await create_bounce(owner, cheque_id)

    assert "was returned unpaid" in await get_receipt_text(owner, cheque_id)


async def test_undone_entry_has_no_receipt(owner, customer_id):
    entry_id = await create_payment(owner, customer_id)
    await post_undo(owner, entry_id)

    assert read_error(await owner.get(f"/entries/{entry_id}/receipt")) == (409, "already_undone")


async def test_receipt_of_another_business_is_not_found(owner, other_owner, customer_id):
    entry_id = await create_payment(owner, customer_id)

    assert read_error(await other_owner.get(f"/entries/{entry_id}/receipt")) == (404, "not_found")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"category": "fee"}, "We added a fee of ₪75.00"),
        ({"category": "opening"}, "an opening balance of ₪75.00"),
        ({"category": "refund", "paymentMethod": "cash"}, "We gave you back ₪75.00 in cash"),
        ({"type": "payment", "paymentMethod": "transfer"}, "payment of ₪75.00 by transfer"),
        ({"type": "payment", "category": "return"}, "₪75.00 off your account for a return"),
        ({"type": "payment", "category": "discount"}, "a discount of ₪75.00"),
        ({"type": "payment", "category": "opening"}, "an opening credit of ₪75.00"),
    ],
)
async def test_receipt_names_the_category_and_method(owner, customer_id, fields, expected):
    entry_id = await create_debt(owner, customer_id, "75.00", **fields)

    assert expected in await get_receipt_text(owner, entry_id)


async def test_write_off_has_no_receipt(owner, customer_id):
    entry_id = await create_payment(owner, customer_id, category="write_off")

    assert read_error(await owner.get(f"/entries/{entry_id}/receipt")) == (422, "validation_failed")


async def test_written_off_account_is_not_called_settled(owner, customer_id):
    debt_id = await create_debt(owner, customer_id, "100.00")
    await create_payment(owner, customer_id, "100.00", category="write_off")

    assert "Balance: ₪0.00" in (await get_receipt_text(owner, debt_id)).splitlines()


async def test_receipt_of_a_sale_on_terms_does_not_call_it_due(owner, customer_id):
    await patch_customer(owner, customer_id, termDays=30)

    text = await get_receipt_text(owner, await create_debt(owner, customer_id, "100.00"))

    assert "\nBalance: ₪100.00\nDue now: ₪0.00\n" in text


async def test_receipt_of_a_correction_says_so(owner, customer_id):
    payload = build_entry_payload(customer_id, "10.00")
    await owner.post(f"/entries/{await create_debt(owner, customer_id)}/correct", json=payload)

    assert "A corrected receipt" in await get_receipt_text(owner, payload["clientId"])


async def test_receipt_of_an_already_deducted_cheque_says_so(owner, customer_id):
    cheque_id = await create_cheque(owner, customer_id, alreadyDeducted=True)

    assert "was already deducted" in await get_receipt_text(owner, cheque_id)


async def test_receipt_of_a_bounce_fee_names_the_cheque_and_the_fee(owner, customer_id):
    cheque_id = await create_cheque(owner, customer_id)
    bounce_id = await create_bounce(owner, cheque_id, feeAmount="35.00")

    text = await get_receipt_text(owner, uuid5(UUID(bounce_id), "fee"))

    assert "was returned unpaid.\nWe added a fee of ₪35.00" in text
