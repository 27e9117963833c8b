import asyncio
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from dueleaf.reminders.jobs import queue_monthly_reminders
from dueleaf.writes.service import lock_business
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_payment,
    get_revision,
    patch_customer,
    post_undo,
)
from tests.support.migrations import get_stored_id
from tests.support.reminders import create_debtor, list_queue, post_reminder

# Midnight in Asia/Jerusalem.
APRIL_START = datetime(2027, 3, 31, 21, tzinfo=UTC)
MAY_START = datetime(2027, 4, 30, 21, tzinfo=UTC)


@pytest.fixture
def run_job(override_container, clock):
    """Return a function that runs the job at a given time. The setup period does not end."""
    container = override_container(receipt_verifier=None)

    async def run_job_at(now):
        clock.freeze(now)
        await queue_monthly_reminders(container)

    return run_job_at


@pytest.fixture
async def customer_id(owner):
    return await create_debtor(owner)


async def test_customers_are_queued_on_the_first_by_balance(owner, customer_id, run_job):
    larger_debtor_id = await create_debtor(owner, "500.00")

    await run_job(APRIL_START)

    assert await list_queue(owner) == [larger_debtor_id, customer_id]


@pytest.mark.usefixtures("customer_id")
async def test_nobody_is_queued_before_midnight_in_business_time(owner, run_job):
    await run_job(APRIL_START - timedelta(minutes=1))

    assert await list_queue(owner) == []


async def test_run_after_downtime_queues_the_month(owner, customer_id, run_job):
    await run_job(APRIL_START + timedelta(days=4))

    assert await list_queue(owner) == [customer_id]


async def test_clock_set_before_the_business_was_created_queues_it(owner, customer_id, run_job):
    await run_job(datetime(2026, 12, 1, tzinfo=UTC))

    assert await list_queue(owner) == [customer_id]


async def test_month_is_queued_once(owner, customer_id, run_job):
    await run_job(APRIL_START)
    await create_debtor(owner)

    await run_job(APRIL_START + timedelta(hours=1))

    assert await list_queue(owner) == [customer_id]


async def test_two_workers_queue_a_customer_once(owner, customer_id, run_job):
    await asyncio.gather(run_job(APRIL_START), run_job(APRIL_START))

    assert await list_queue(owner) == [customer_id]


async def test_only_the_first_run_of_a_month_advances_the_revision(owner, run_job):
    revision = await get_revision(owner)

    await run_job(APRIL_START)
    await run_job(APRIL_START)

    assert await get_revision(owner) == revision + 1


@pytest.mark.parametrize("fields", [{"autoRemind": False}, {"phoneE164": None}, {"archived": True}])
async def test_ineligible_customer_is_not_queued(owner, customer_id, run_job, fields):
    await patch_customer(owner, customer_id, **fields)

    await run_job(APRIL_START)

    assert await list_queue(owner) == []


async def test_customer_who_owes_nothing_is_not_queued(owner, customer_id, run_job):
    await create_payment(owner, customer_id, "100.00")

    await run_job(APRIL_START)

    assert await list_queue(owner) == []


async def test_customer_reminded_in_the_same_month_is_skipped(owner, customer_id, clock, run_job):
    clock.freeze(APRIL_START)
    await post_reminder(owner, customer_id)

    await run_job(APRIL_START + timedelta(days=1))

    assert await list_queue(owner) == []


async def test_reminded_customer_leaves_the_list(recorder, customer_id, run_job):
    await run_job(APRIL_START)

    await post_reminder(recorder, customer_id)

    assert await list_queue(recorder) == []


async def test_reminded_customer_is_queued_the_next_month(owner, customer_id, run_job):
    await run_job(APRIL_START)
    await post_reminder(owner, customer_id)

    await run_job(MAY_START)

    assert await list_queue(owner) == [customer_id]


@pytest.mark.parametrize("amount", ["100.00", "40.00"])
async def test_customer_who_pays_leaves_the_list(owner, customer_id, run_job, amount):
    await run_job(APRIL_START)

    await create_payment(owner, customer_id, amount, occurredOn="2027-04-01")

    assert await list_queue(owner) == []


@pytest.mark.parametrize(
    ("create_entry", "fields"),
    [
        (create_payment, {"occurredOn": "2027-03-31"}),
        (create_payment, {"occurredOn": "2027-04-01", "category": "return"}),
        (create_cheque, {"occurredOn": "2027-04-01", "alreadyDeducted": True}),
    ],
    ids=["backdated payment", "return", "already deducted cheque"],
)
async def test_entry_that_is_no_payment_of_the_month_keeps_the_customer(
    owner, customer_id, run_job, create_entry, fields
):
    await run_job(APRIL_START)

    await create_entry(owner, customer_id, "10.00", **fields)

    assert await list_queue(owner) == [customer_id]


async def test_customer_who_gives_a_cheque_leaves_the_list(owner, customer_id, run_job):
    await run_job(APRIL_START)

    await create_cheque(owner, customer_id, "10.00", occurredOn="2027-04-01")

    assert await list_queue(owner) == []


async def test_bounce_brings_the_customer_back(owner, customer_id, run_job):
    await run_job(APRIL_START)
    cheque_id = await create_cheque(owner, customer_id, "100.00", occurredOn="2027-04-01")

    await create_bounce(owner, cheque_id)

    assert await list_queue(owner) == [customer_id]


@pytest.mark.parametrize(("day", "is_listed"), [(13, False), (14, True)])
async def test_customer_is_skipped_until_a_sale_is_due(owner, run_job, day, is_listed):
    customer_id = await create_debtor(owner, termDays=30)
    await run_job(APRIL_START)

    await run_job(APRIL_START + timedelta(days=day - 1))

    assert (customer_id in await list_queue(owner)) is is_listed


async def test_queue_of_the_first_release_is_kept(upgraded_owner):
    assert await list_queue(upgraded_owner) == [get_stored_id("sam")]


async def test_customer_who_paid_a_part_before_the_first_is_queued(owner, customer_id, run_job):
    await create_payment(owner, customer_id, "10.00")

    await run_job(APRIL_START)

    assert await list_queue(owner) == [customer_id]


async def test_undoing_the_payment_brings_the_customer_back(owner, customer_id, run_job):
    await run_job(APRIL_START)

    await post_undo(owner, await create_payment(owner, customer_id, occurredOn="2027-04-01"))

    assert await list_queue(owner) == [customer_id]


async def test_archived_customer_leaves_the_list(owner, customer_id, run_job):
    await run_job(APRIL_START)

    await patch_customer(owner, customer_id, archived=True)

    assert await list_queue(owner) == []


@pytest.mark.usefixtures("customer_id")
async def test_list_has_no_customer_of_another_business(other_owner, run_job):
    await run_job(APRIL_START)

    assert await list_queue(other_owner) == []


async def test_failure_does_not_block_another_business(owner, other_owner, container, clock):
    customer_id = await create_debtor(other_owner)
    settings = container.settings.model_copy(update={"lock_timeout_ms": 1})
    clock.freeze(APRIL_START)

    async with lock_business(container, owner.member.business_id):
        await queue_monthly_reminders(replace(container, settings=settings))

    assert await list_queue(other_owner) == [customer_id]
