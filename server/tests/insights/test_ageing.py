from datetime import date, timedelta

import pytest

from tests.support.http import get_json
from tests.support.ledger import (
    TODAY,
    create_bounce,
    create_cheque,
    create_customer,
    create_debt,
    create_payment,
    post_undo,
)


def get_past_date(day_count):
    return (date.fromisoformat(TODAY) - timedelta(days=day_count)).isoformat()


async def get_buckets(owner):
    return (await get_json(owner, "/insights"))["ageingBuckets"]


async def test_empty_ledger_has_four_zero_buckets(owner):
    assert await get_buckets(owner) == ["0.00"] * 4


@pytest.mark.parametrize(
    ("age_in_days", "expected_index"),
    [(-1, 0), (30, 0), (31, 1), (60, 1), (61, 2), (90, 2), (91, 3)],
)
async def test_debt_falls_in_the_bucket_of_its_age(owner, customer_id, age_in_days, expected_index):
    await create_debt(owner, customer_id, "100.00", occurredOn=get_past_date(age_in_days))

    assert (await get_buckets(owner)).index("100.00") == expected_index


async def test_payment_settles_the_oldest_debt_first(owner, customer_id):
    for age_in_days in (100, 40, 5):
        await create_debt(owner, customer_id, "100.00", occurredOn=get_past_date(age_in_days))

    await create_payment(owner, customer_id, "130.00")

    assert await get_buckets(owner) == ["100.00", "70.00", "0.00", "0.00"]


async def test_bounced_cheque_keeps_old_debt_old(owner, customer_id):
    await create_debt(owner, customer_id, "500.00", occurredOn=get_past_date(100))
    cheque_id = await create_cheque(owner, customer_id, "500.00")

    await create_bounce(owner, cheque_id)

    assert await get_buckets(owner) == ["0.00", "0.00", "0.00", "500.00"]


async def test_already_deducted_cheque_keeps_old_debt_old(owner, customer_id):
    await create_debt(owner, customer_id, "500.00", occurredOn=get_past_date(100))

    await create_cheque(owner, customer_id, "300.00", alreadyDeducted=True)

    assert await get_buckets(owner) == ["0.00", "0.00", "0.00", "500.00"]


async def test_bounced_deducted_cheque_ages_from_its_receipt(owner, customer_id):
    cheque_id = await create_cheque(
        owner, customer_id, "300.00", alreadyDeducted=True, occurredOn=get_past_date(40)
    )

    await create_bounce(owner, cheque_id)

    assert await get_buckets(owner) == ["0.00", "300.00", "0.00", "0.00"]


async def test_undone_debt_does_not_make_old_debt_young(owner, customer_id):
    await create_debt(owner, customer_id, "500.00", occurredOn=get_past_date(70))
    entry_id = await create_debt(owner, customer_id, "300.00")

    await post_undo(owner, entry_id)

    assert await get_buckets(owner) == ["0.00", "0.00", "500.00", "0.00"]


async def test_credit_does_not_offset_another_customers_debt(owner, customer_id):
    await create_debt(owner, customer_id, "100.00")

    await create_payment(owner, await create_customer(owner, "Dana"), "35.00")

    assert await get_buckets(owner) == ["100.00", "0.00", "0.00", "0.00"]


async def test_bucket_lists_each_customers_share_largest_first(owner, customer_id):
    other_id = await create_customer(owner, "Dana")
    await create_debt(owner, customer_id, "900.00")
    await create_debt(owner, customer_id, "50.00", occurredOn=get_past_date(40))
    await create_debt(owner, other_id, "80.00", occurredOn=get_past_date(45))

    bucket = await get_json(owner, "/insights/ageing/1")

    assert bucket["items"] == [
        {"customerId": other_id, "amount": "80.00"},
        {"customerId": customer_id, "amount": "50.00"},
    ]


async def test_bucket_omits_a_customer_in_credit(owner, customer_id):
    await create_payment(owner, customer_id, "35.00")

    assert await get_json(owner, "/insights/ageing/3") == {"items": []}


async def test_unknown_bucket_is_refused(owner):
    assert (await owner.get("/insights/ageing/4")).status_code == 422
