from datetime import datetime

import pytest

from tests.support.accounts import create_owner
from tests.support.http import get_json, read_error, read_json
from tests.support.ledger import (
    build_entry_payload,
    create_cheque,
    create_customer,
    create_debt,
    create_payment,
    get_balance,
    get_customer,
    get_entry,
    patch_customer,
    post_bounce,
    post_entry,
    post_undo,
)

MAX_AMOUNT = "999999999999.99"


@pytest.fixture
async def limited_id(owner):
    """A customer who owes 900 under a hard limit of 1000."""
    customer_id = await create_customer(owner, limitAmount="1000", limitMode="block")
    await create_debt(owner, customer_id, "900")
    return customer_id


@pytest.mark.parametrize(("payment", "expected"), [("40", "60.00"), ("135", "-35.00")])
async def test_balance_is_debts_minus_payments(owner, customer_id, payment, expected):
    await create_debt(owner, customer_id, "100")

    await create_payment(owner, customer_id, payment)

    assert await get_balance(owner, customer_id) == expected


async def test_arithmetic_is_exact_up_to_the_limit(owner):
    customer_id = await create_customer(owner, limitAmount="30.20", limitMode="block")
    await create_debt(owner, customer_id, "10.10")
    await create_debt(owner, customer_id, "20.10")

    await create_payment(owner, customer_id, "30.20")

    assert await get_balance(owner, customer_id) == "0.00"


@pytest.mark.parametrize(
    "amount",
    ["0", "-60", "18.375", "NaN", "1e3", "1_000", "2,400", "٣٧٥", "5\n", "1" * 13, 47.5, None],
)
async def test_invalid_amount_is_refused(owner, customer_id, amount):
    assert read_error(await post_entry(owner, customer_id, amount)) == (422, "validation_failed")


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "cheque_bounce"},
        {"source": "import"},
        {"note": "x" * 501},
        {"note": "a\x00b"},
        {"occurredOn": "2027-02-30"},
        {"occurredOn": "0027-03-15"},
        {"occurredOn": "٢٠٢٧-٠٣-١٥"},
        {"occurredOn": 0},
    ],
)
async def test_invalid_field_is_refused(owner, customer_id, fields):
    assert read_error(await post_entry(owner, customer_id, **fields)) == (422, "validation_failed")


@pytest.mark.parametrize("entry_type", ["debt", "payment"])
async def test_balance_past_12_digits_is_refused(owner, customer_id, entry_type):
    read_json(await post_entry(owner, customer_id, MAX_AMOUNT, type=entry_type))

    response = await post_entry(owner, customer_id, "0.01", type=entry_type)

    assert read_error(response) == (422, "validation_failed")


async def test_undo_that_takes_the_balance_past_12_digits_is_refused(owner, customer_id):
    payment_id = await create_payment(owner, customer_id, "1")
    await create_debt(owner, customer_id, MAX_AMOUNT)
    await create_debt(owner, customer_id, "1")

    assert read_error(await post_undo(owner, payment_id)) == (422, "validation_failed")


@pytest.mark.parametrize(("day", "expected_status"), [("2027-03-17", 200), ("2027-03-18", 422)])
async def test_date_is_at_most_tomorrow_in_business_time(
    owner, customer_id, clock, day, expected_status
):
    clock.freeze(datetime.fromisoformat("2027-03-16T00:30+02:00"))

    response = await post_entry(owner, customer_id, occurredOn=day)

    assert response.status_code == expected_status


async def test_entry_synced_two_days_later_keeps_its_date(app, clock):
    clock.freeze(datetime.fromisoformat("2027-06-02T21:30Z"))
    owner = await create_owner(app, timezone="Asia/Amman")

    entry_id = await create_debt(owner, await create_customer(owner), occurredOn="2027-06-01")

    assert (await get_entry(owner, entry_id))["occurredOn"] == "2027-06-01"


async def test_debt_over_a_hard_limit_is_refused_with_its_values(owner, limited_id):
    payload = build_entry_payload(limited_id, "200")

    response = await owner.post("/entries", json=payload)

    assert response.status_code == 409
    assert response.json() == {
        "code": "limit_reached",
        "message": "balance=1100.00 would exceed limit_amount=1000.00",
        "recordId": payload["clientId"],
    }


async def test_refused_debt_changes_nothing(owner, limited_id):
    ledger = await get_json(owner, "/ledger")

    await post_entry(owner, limited_id, "200")

    assert await get_json(owner, "/ledger") == ledger


async def test_debt_over_a_warning_limit_is_recorded(owner, limited_id):
    await patch_customer(owner, limited_id, limitMode="warn")

    assert (await post_entry(owner, limited_id, "200")).status_code == 200


async def test_hard_limit_of_zero_allows_no_credit(owner):
    customer_id = await create_customer(owner, limitAmount="0", limitMode="block")

    assert read_error(await post_entry(owner, customer_id, "0.01")) == (409, "limit_reached")


async def test_limit_never_refuses_a_payment(owner, limited_id):
    await patch_customer(owner, limited_id, limitAmount="100")

    assert (await post_entry(owner, limited_id, "1", type="payment")).status_code == 200


@pytest.mark.parametrize("post_reversal", [post_undo, post_bounce])
async def test_limit_never_refuses_an_undo_or_a_bounce(owner, limited_id, post_reversal):
    cheque_id = await create_cheque(owner, limited_id, "500")
    await create_debt(owner, limited_id, "600")

    await post_reversal(owner, cheque_id)

    assert await get_balance(owner, limited_id) == "1500.00"


@pytest.mark.parametrize(
    ("entry_type", "field", "expected"),
    [("debt", "firstDebtOn", "2027-01-01"), ("payment", "lastPaymentOn", "2027-03-01")],
)
async def test_stored_dates_follow_entry_dates_not_write_order(
    owner, customer_id, entry_type, field, expected
):
    for day in ["2027-02-01", "2027-01-01", "2027-03-01", "2027-02-02"]:
        await post_entry(owner, customer_id, type=entry_type, occurredOn=day)

    assert (await get_customer(owner, customer_id))[field] == expected
