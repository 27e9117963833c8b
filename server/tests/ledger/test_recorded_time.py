from datetime import datetime, timedelta

import pytest

from tests.support.http import read_error, read_json
from tests.support.ledger import build_entry_payload, create_debt, get_entry, post_entry, post_undo

TWO_DAYS = timedelta(days=2)


@pytest.fixture
def now(clock, owner):
    """Five days after the owner became a member."""
    clock.advance(timedelta(days=5))
    return clock.now()


async def get_time(client, entry_id, field_name="recordedAt"):
    return datetime.fromisoformat((await get_entry(client, entry_id))[field_name])


async def test_recorded_time_defaults_to_the_time_of_the_server(owner, customer_id, now):
    entry_id = await create_debt(owner, customer_id)

    assert await get_time(owner, entry_id) == now


async def test_entry_keeps_the_time_at_which_it_was_saved_offline(owner, customer_id, now):
    entry_id = await create_debt(owner, customer_id, recordedAt=(now - TWO_DAYS).isoformat())

    assert await get_time(owner, entry_id) == now - TWO_DAYS


async def test_undo_keeps_the_time_at_which_it_was_saved_offline(owner, customer_id, now):
    entry_id = await create_debt(owner, customer_id)

    await post_undo(owner, entry_id, recordedAt=(now - TWO_DAYS).isoformat())

    assert await get_time(owner, entry_id, "undoRecordedAt") == now - TWO_DAYS


@pytest.mark.parametrize("clock_error", [timedelta(days=-400), timedelta(hours=3)])
async def test_device_time_cancels_the_error_of_its_clock(owner, customer_id, now, clock_error):
    device_time = now + clock_error
    owner.headers["Device-Time"] = device_time.isoformat()

    entry_id = await create_debt(
        owner, customer_id, recordedAt=(device_time - TWO_DAYS).isoformat()
    )

    assert await get_time(owner, entry_id) == now - TWO_DAYS


@pytest.mark.parametrize("recorded_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
async def test_impossible_time_becomes_the_time_of_the_server(owner, customer_id, now, recorded_at):
    entry_id = await create_debt(owner, customer_id, recordedAt=recorded_at)

    assert await get_time(owner, entry_id) == now


async def test_replay_may_have_another_device_time(owner, customer_id, now):
    payload = build_entry_payload(customer_id, recordedAt=now.isoformat())
    first_response = await owner.post("/entries", json=payload)
    owner.headers["Device-Time"] = (now + TWO_DAYS).isoformat()

    response = await owner.post("/entries", json=payload)

    assert read_json(response) == read_json(first_response)


async def test_recorded_time_does_not_extend_the_undo_period(recorder, customer_id, clock):
    entry_id = await create_debt(recorder, customer_id)
    recorded_at = clock.now().isoformat()
    clock.advance(TWO_DAYS)

    response = await post_undo(recorder, entry_id, recordedAt=recorded_at)

    assert read_error(response) == (403, "owner_required")


async def test_recorded_time_without_an_offset_is_refused(owner, customer_id):
    response = await post_entry(owner, customer_id, recordedAt="2027-03-15T08:00:00")

    assert read_error(response) == (422, "validation_failed")
