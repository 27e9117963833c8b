from datetime import timedelta
from unittest.mock import ANY

import pytest

from tests.support.http import read_error
from tests.support.ledger import create_debt, create_payment, get_customer, list_history, post_undo


@pytest.mark.parametrize(
    ("create_entry", "day"), [(create_debt, "2027-01-01"), (create_payment, "2027-03-01")]
)
async def test_undo_restores_the_balance_and_dates(owner, customer_id, create_entry, day):
    await create_entry(owner, customer_id, occurredOn="2027-02-01")
    customer = await get_customer(owner, customer_id)
    entry_id = await create_entry(owner, customer_id, occurredOn=day)

    await post_undo(owner, entry_id)

    assert await get_customer(owner, customer_id) == customer | {"revision": ANY}


async def test_undone_entry_stays_and_names_both_members(owner, recorder, customer_id):
    entry_id = await create_debt(recorder, customer_id)

    await post_undo(owner, entry_id)

    [entry] = await list_history(owner, customer_id)
    assert (entry["authorName"], entry["undoneByName"]) == ("Rami", "Nadia")
    assert (entry["undoneAt"], entry["canUndo"]) == ("2027-03-15T08:00:00Z", False)


async def test_entry_cannot_be_undone_twice(owner, customer_id):
    entry_id = await create_debt(owner, customer_id)
    await post_undo(owner, entry_id)

    assert read_error(await post_undo(owner, entry_id)) == (409, "already_undone")


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(hours=24), 200), (timedelta(hours=24, seconds=1), 403)]
)
async def test_recorder_undoes_own_entry_for_24_hours(
    recorder, customer_id, clock, age, expected_status
):
    entry_id = await create_debt(recorder, customer_id)
    clock.advance(age)

    assert (await post_undo(recorder, entry_id)).status_code == expected_status


async def test_recorder_cannot_undo_the_entry_of_another_member(owner, recorder, customer_id):
    entry_id = await create_debt(owner, customer_id)

    assert read_error(await post_undo(recorder, entry_id)) == (403, "owner_required")


async def test_owner_undoes_any_entry_at_any_age(owner, recorder, customer_id, clock):
    entry_id = await create_debt(recorder, customer_id)
    clock.advance(timedelta(days=10))

    assert (await post_undo(owner, entry_id)).status_code == 200
