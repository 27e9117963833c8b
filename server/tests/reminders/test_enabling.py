import pytest

from tests.support.http import build_payload, get_json, list_items
from tests.support.ledger import (
    create_customer,
    create_payment,
    get_customer,
    get_revision,
    patch_customer,
    post_merge,
)
from tests.support.reminders import create_debtor, list_queue, post_reminder


@pytest.fixture
async def customer_id(owner):
    return await create_debtor(owner, autoRemind=False)


async def enable_all(client, payload=None):
    return await client.post("/reminders/enable-all", json=payload or build_payload())


async def test_enabling_all_fills_this_months_queue(owner, customer_id):
    await enable_all(owner)

    assert await list_queue(owner) == [customer_id]


async def test_enabling_all_queues_a_new_debtor_whose_switch_was_on(owner):
    customer_id = await create_debtor(owner, autoRemind=True)

    await enable_all(owner)

    assert await list_queue(owner) == [customer_id]


async def test_enabled_switches_reach_other_phones(owner, customer_id):
    await create_debtor(owner, autoRemind=True)
    revision = await get_revision(owner)

    await enable_all(owner)

    [customer] = (await get_json(owner, "/ledger", since=revision))["customers"]
    assert (customer["id"], customer["autoRemind"]) == (customer_id, True)


async def test_enabling_all_leaves_a_customer_who_owes_nothing(owner):
    customer_id = await create_customer(owner)

    await enable_all(owner)

    assert not (await get_customer(owner, customer_id))["autoRemind"]


async def test_enabling_all_leaves_another_business(owner, other_owner, customer_id):
    await enable_all(other_owner)

    assert not (await get_customer(owner, customer_id))["autoRemind"]


@pytest.mark.parametrize("contact_customer", [post_reminder, create_payment])
async def test_customer_who_was_reminded_or_paid_this_month_is_skipped(
    owner, customer_id, contact_customer
):
    await contact_customer(owner, customer_id)

    await enable_all(owner)

    assert await list_queue(owner) == []


async def test_debtor_joins_the_queue_once_a_phone_number_is_added(owner, recorder):
    customer_id = await create_debtor(owner, autoRemind=False, phoneE164=None)
    await enable_all(owner)

    await patch_customer(recorder, customer_id, phoneE164="+972523456789")

    assert await list_queue(owner) == [customer_id]


async def test_queued_debt_stays_queued_after_a_merge(owner, customer_id):
    kept_id = await create_customer(owner, "Samir", autoRemind=True)
    await enable_all(owner)

    await post_merge(owner, customer_id, kept_id)

    assert await list_queue(owner) == [kept_id]


async def test_replay_is_logged_once(owner):
    payload = build_payload()
    await enable_all(owner, payload)

    await enable_all(owner, payload)

    assert [row["action"] for row in await list_items(owner, "/activity")] == ["reminders_enabled"]


async def test_one_switch_fills_this_months_queue(owner, customer_id):
    await patch_customer(owner, customer_id, autoRemind=True)

    assert await list_queue(owner) == [customer_id]


async def test_switching_off_leaves_the_queue(owner, customer_id):
    await enable_all(owner)

    await patch_customer(owner, customer_id, autoRemind=False)

    assert await list_queue(owner) == []
