import pytest

from tests.support.http import read_error
from tests.support.ledger import create_customer, create_debt, create_payment, get_entry, post_entry


@pytest.mark.parametrize(
    ("create_entry", "expected"), [(create_debt, "sale"), (create_payment, "payment")]
)
async def test_category_has_a_default_and_method_has_none(
    owner, customer_id, create_entry, expected
):
    entry = await get_entry(owner, await create_entry(owner, customer_id))

    assert (entry["category"], entry["paymentMethod"]) == (expected, None)


async def test_payment_keeps_its_method(owner, customer_id):
    entry_id = await create_payment(owner, customer_id, paymentMethod="transfer")

    assert (await get_entry(owner, entry_id))["paymentMethod"] == "transfer"


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "debt", "category": "return"},
        {"type": "payment", "category": "sale"},
        {"type": "debt", "paymentMethod": "cash"},
        {"type": "payment", "category": "discount", "paymentMethod": "cash"},
        {"type": "payment", "paymentMethod": "cheque"},
        {"type": "gift", "category": "sale", "paymentMethod": "cash"},
    ],
)
async def test_impossible_combination_is_refused(owner, customer_id, fields):
    assert read_error(await post_entry(owner, customer_id, **fields)) == (422, "validation_failed")


@pytest.mark.parametrize("category", ["sale", "opening", "fee", "refund"])
async def test_limit_applies_to_every_category_of_debt(owner, category):
    customer_id = await create_customer(owner, limitAmount="0", limitMode="block")

    response = await post_entry(owner, customer_id, category=category)

    assert read_error(response) == (409, "limit_reached")


async def test_recorder_cannot_write_off(recorder, customer_id):
    response = await post_entry(recorder, customer_id, type="payment", category="write_off")

    assert read_error(response) == (403, "owner_required")
