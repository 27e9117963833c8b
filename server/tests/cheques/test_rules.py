from datetime import datetime
from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.support.cheques import get_cheque
from tests.support.http import read_error, read_json
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_customer,
    create_debt,
    get_balance,
    get_customer,
    list_history,
    post_bounce,
    post_cheque,
    post_clear,
    post_undo,
)


async def test_cheque_is_a_payment_from_the_day_it_is_recorded(owner, customer_id, cheque_id):
    customer = await get_customer(owner, customer_id)

    assert (customer["balance"], customer["lastPaymentOn"]) == ("300.00", "2027-03-10")


async def test_payment_entry_shares_the_id_of_its_cheque(owner, cheque_id):
    cheque = await get_cheque(owner, cheque_id)

    assert cheque["paymentEntryId"] == cheque_id


async def test_number_keeps_its_leading_zeros(owner, customer_id):
    cheque_id = await create_cheque(owner, customer_id, number="000998")

    assert (await get_cheque(owner, cheque_id))["number"] == "000998"


async def test_due_date_is_the_same_in_every_time_zone(owner, customer_id):
    cheque_id = await create_cheque(owner, customer_id, dueDate="2027-03-05")

    read_json(await owner.patch("/business", json={"timezone": "America/Chicago"}))

    assert (await get_cheque(owner, cheque_id))["dueDate"] == "2027-03-05"


@pytest.mark.parametrize(
    "fields", [{"bank": " "}, {"number": 417}, {"number": "1" * 41}, {"dueDate": "9999-12-31"}]
)
async def test_invalid_cheque_is_refused(owner, customer_id, fields):
    assert read_error(await post_cheque(owner, customer_id, **fields)) == (422, "validation_failed")


async def test_clearing_moves_no_money(recorder, customer_id, cheque_id):
    await post_clear(recorder, cheque_id)

    assert (await get_cheque(recorder, cheque_id))["status"] == "cleared"
    assert await get_balance(recorder, customer_id) == "300.00"


async def test_bounce_adds_the_amount_back_and_is_counted(recorder, customer_id, cheque_id):
    await post_bounce(recorder, cheque_id)

    customer = await get_customer(recorder, customer_id)
    assert (customer["balance"], customer["bouncedChequeCount"]) == ("800.00", 1)


async def test_bounce_entry_takes_the_client_id(owner, cheque_id):
    client_id = str(uuid4())

    await post_bounce(owner, cheque_id, clientId=client_id)

    cheque = await get_cheque(owner, cheque_id)
    assert cheque["bounceEntryId"] == client_id


@pytest.mark.parametrize("post_settlement", [post_clear, post_bounce])
@pytest.mark.parametrize(("day", "expected"), [(None, "2027-03-16"), ("2027-03-12", "2027-03-12")])
async def test_settlement_date_defaults_to_today_in_business_time(
    owner, cheque_id, clock, post_settlement, day, expected
):
    clock.freeze(datetime.fromisoformat("2027-03-15T22:30Z"))

    await post_settlement(owner, cheque_id, occurredOn=day)

    assert (await get_cheque(owner, cheque_id))["settledOn"] == expected


@pytest.mark.parametrize("post_settlement", [post_clear, post_bounce])
async def test_settlement_after_tomorrow_is_refused(owner, cheque_id, post_settlement):
    response = await post_settlement(owner, cheque_id, occurredOn="2027-03-17")

    assert read_error(response) == (422, "validation_failed")


async def test_undoing_a_bounce_restores_the_pending_cheque(owner, cheque_id):
    cheque = await get_cheque(owner, cheque_id)
    bounce_id = await create_bounce(owner, cheque_id)

    await post_undo(owner, bounce_id)

    assert await get_cheque(owner, cheque_id) == cheque | {"revision": ANY, "events": ANY}


@pytest.mark.parametrize("post_settlement", [post_clear, post_bounce])
async def test_undoing_the_payment_cancels_a_settled_cheque(
    owner, customer_id, cheque_id, post_settlement
):
    await post_settlement(owner, cheque_id)

    await post_undo(owner, cheque_id)

    customer = await get_customer(owner, customer_id)
    assert (customer["balance"], customer["bouncedChequeCount"]) == ("800.00", 0)
    assert (await get_cheque(owner, cheque_id))["isCancelled"] is True


async def test_already_deducted_cheque_keeps_the_balance_even_at_a_hard_limit(owner):
    customer_id = await create_customer(owner, limitAmount="100", limitMode="block")
    await create_debt(owner, customer_id, "100")

    await create_cheque(owner, customer_id, "500", alreadyDeducted=True)

    assert await get_balance(owner, customer_id) == "100.00"


async def test_already_deducted_cheque_is_owed_again_when_it_bounces(owner, customer_id):
    cheque_id = await create_cheque(owner, customer_id, "500", alreadyDeducted=True)

    await post_bounce(owner, cheque_id)

    assert await get_balance(owner, customer_id) == "500.00"


@pytest.mark.parametrize("entry_type", ["debt", "payment"])
async def test_matching_debt_and_cheque_are_undone_together(owner, customer_id, entry_type):
    await create_cheque(owner, customer_id, alreadyDeducted=True)
    ids_by_type = {entry["type"]: entry["id"] for entry in await list_history(owner, customer_id)}

    await post_undo(owner, ids_by_type[entry_type])

    history = await list_history(owner, customer_id)
    assert [bool(item["undoneAt"] and item["cheque"]["isCancelled"]) for item in history] == [
        True
    ] * 2
