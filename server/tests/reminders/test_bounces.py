import pytest

from tests.support.http import get_json
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_debt,
    create_payment,
    post_undo,
)
from tests.support.reminders import create_debtor


@pytest.fixture
async def customer_id(owner):
    return await create_debtor(owner, "5000.00")


@pytest.fixture(autouse=True)
async def cheque_id(owner, customer_id):
    """Cheque 1, for 500.00, has bounced."""
    return await create_bounced_cheque(owner, customer_id, "1")


async def create_bounced_cheque(client, customer_id, number):
    cheque_id = await create_cheque(client, customer_id, "500.00", number=number)
    await create_bounce(client, cheque_id)
    return cheque_id


async def list_unpaid_numbers(client):
    return [cheque["number"] for cheque in (await get_json(client, "/reminders"))["unpaidCheques"]]


@pytest.mark.parametrize(("amount", "expected"), [("499.99", ["1"]), ("500.00", [])])
async def test_cheque_is_listed_until_it_is_paid_in_full(owner, customer_id, amount, expected):
    await create_payment(owner, customer_id, amount)

    assert await list_unpaid_numbers(owner) == expected


async def test_payment_dated_before_the_bounce_does_not_pay_it(owner, customer_id):
    await create_payment(owner, customer_id, "500.00", occurredOn="2027-03-01")

    assert await list_unpaid_numbers(owner) == ["1"]


async def test_undone_payment_does_not_pay_it(owner, customer_id):
    await post_undo(owner, await create_payment(owner, customer_id, "500.00"))

    assert await list_unpaid_numbers(owner) == ["1"]


async def test_already_deducted_cheque_does_not_pay_it(owner, customer_id):
    await create_cheque(owner, customer_id, "500.00", alreadyDeducted=True)

    assert await list_unpaid_numbers(owner) == ["1"]


async def test_cheque_that_bounces_too_does_not_pay_it(owner, customer_id):
    await create_bounced_cheque(owner, customer_id, "2")

    assert await list_unpaid_numbers(owner) == ["2", "1"]


async def test_one_payment_pays_only_the_older_of_two_cheques(owner, customer_id):
    await create_bounced_cheque(owner, customer_id, "2")

    await create_payment(owner, customer_id, "500.00")

    assert await list_unpaid_numbers(owner) == ["2"]


async def test_replacement_removes_only_its_own_cheque(owner, customer_id, cheque_id):
    await create_bounced_cheque(owner, customer_id, "2")

    await create_cheque(owner, customer_id, "500.00", replacesChequeId=cheque_id)

    assert await list_unpaid_numbers(owner) == ["2"]


async def test_paid_cheque_does_not_return_with_a_new_debt(owner, customer_id):
    await create_payment(owner, customer_id, "5000.00", category="write_off")

    await create_debt(owner, customer_id, "900.00")

    assert await list_unpaid_numbers(owner) == []


async def test_cheque_paid_before_its_bounce_does_not_return_with_a_new_debt(owner, customer_id):
    await create_payment(owner, customer_id, "5000.00", occurredOn="2027-03-01")

    await create_debt(owner, customer_id, "900.00")

    assert await list_unpaid_numbers(owner) == []


async def test_unpaid_cheque_stays_listed_after_a_larger_sale(owner, customer_id):
    await create_debt(owner, customer_id, "9000.00")

    assert await list_unpaid_numbers(owner) == ["1"]


async def test_cancelled_cheque_is_not_listed(owner, cheque_id):
    await post_undo(owner, cheque_id)

    assert await list_unpaid_numbers(owner) == []


async def test_cheque_of_another_business_is_not_listed(other_owner):
    assert await list_unpaid_numbers(other_owner) == []
