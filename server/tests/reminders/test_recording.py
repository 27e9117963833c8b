from datetime import UTC, datetime, timedelta

import pytest

from tests.support.http import build_payload, get_json, list_items
from tests.support.ledger import get_customer, get_revision
from tests.support.reminders import create_debtor, get_reminder, post_reminder


@pytest.fixture
async def customer_id(owner):
    return await create_debtor(owner)


async def test_reminder_time_reaches_other_phones(owner, customer_id):
    revision = await get_revision(owner)

    await post_reminder(owner, customer_id)

    [customer] = (await get_json(owner, "/ledger", since=revision))["customers"]
    assert datetime.fromisoformat(customer["lastRemindedAt"]) == datetime(
        2027, 3, 15, 8, tzinfo=UTC
    )


async def test_replayed_reminder_is_logged_once(owner, customer_id):
    payload = build_payload()
    await post_reminder(owner, customer_id, payload)

    await post_reminder(owner, customer_id, payload)

    actions = [item["action"] for item in await list_items(owner, "/activity")]
    assert actions.count("reminder_sent") == 1


async def test_queued_reminder_has_the_time_at_which_it_was_sent(owner, customer_id, clock):
    sent_at = clock.now()
    clock.advance(timedelta(days=2))

    await post_reminder(owner, customer_id, build_payload(recordedAt=sent_at.isoformat()))

    customer = await get_customer(owner, customer_id)
    assert datetime.fromisoformat(customer["lastRemindedAt"]) == sent_at


async def test_second_phone_is_told_who_already_reminded(owner, recorder, customer_id, clock):
    await post_reminder(recorder, customer_id)
    clock.advance(timedelta(seconds=6))

    reminder = await get_reminder(owner, customer_id)

    assert reminder["recentReminder"]["memberName"] == "Rami"


async def test_late_write_does_not_replace_a_newer_reminder(owner, recorder, customer_id, clock):
    late_payload = build_payload(recordedAt=clock.now().isoformat())
    clock.advance(timedelta(days=2))
    await post_reminder(recorder, customer_id)

    await post_reminder(owner, customer_id, late_payload)

    assert (await get_reminder(owner, customer_id))["recentReminder"]["memberName"] == "Rami"


async def test_reminder_of_yesterday_is_not_recent(owner, customer_id, clock):
    await post_reminder(owner, customer_id)
    clock.advance(timedelta(hours=20))

    assert (await get_reminder(owner, customer_id))["recentReminder"] is None
