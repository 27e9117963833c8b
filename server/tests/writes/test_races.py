"""Concurrent requests on real connections, serialized by PostgreSQL's row lock alone."""

import asyncio
from itertools import chain
from uuid import UUID

import pytest

from dueleaf.core.database import get_record
from dueleaf.ledger.models import Cheque
from dueleaf.tenancy.models import Member, MemberStatus
from dueleaf.writes.service import begin_transaction, lock_business
from tests.support.cheques import get_cheque
from tests.support.concurrency import count_statuses, wait_until_blocked
from tests.support.http import get_json, read_error, read_json
from tests.support.ledger import (
    build_entry_payload,
    create_cheque,
    create_customer,
    create_debt,
    get_balance,
    post_bounce,
    post_clear,
    post_entry,
    post_undo,
)

ROUND_COUNT = 10

pytestmark = pytest.mark.usefixtures("disable_write_queue")


async def test_fifty_concurrent_debts_stop_at_the_hard_limit(owner):
    customer_id = await create_customer(owner, limitAmount="1000", limitMode="block")

    responses = await asyncio.gather(*(post_entry(owner, customer_id, "100") for _ in range(50)))

    assert count_statuses(responses) == {200: 10, 409: 40}
    assert await get_balance(owner, customer_id) == "1000.00"


async def test_one_client_id_sent_fifty_times_records_once(owner, customer_id):
    payload = build_entry_payload(customer_id, "100")

    responses = await asyncio.gather(*(owner.post("/entries", json=payload) for _ in range(50)))

    assert [read_json(response) for response in responses] == [responses[0].json()] * 50
    assert await get_balance(owner, customer_id) == "100.00"


async def test_double_undo_reverses_once(owner, customer_id):
    for _ in range(ROUND_COUNT):
        entry_id = await create_debt(owner, customer_id)

        responses = await asyncio.gather(post_undo(owner, entry_id), post_undo(owner, entry_id))

        assert count_statuses(responses) == {200: 1, 409: 1}
        assert await get_balance(owner, customer_id) == "0.00"


async def test_clear_racing_bounce_has_one_winner(owner, recorder):
    for _ in range(ROUND_COUNT):
        customer_id = await create_customer(owner)
        cheque_id = await create_cheque(owner, customer_id, "200")

        clear, bounce = await asyncio.gather(
            post_clear(owner, cheque_id), post_bounce(recorder, cheque_id)
        )

        outcome = (clear.status_code, bounce.status_code, await get_balance(owner, customer_id))
        assert outcome in [(200, 409, "-200.00"), (409, 200, "0.00")]


async def test_two_members_bouncing_one_cheque_write_one_entry(owner, recorder, customer_id):
    for _ in range(ROUND_COUNT):
        cheque_id = await create_cheque(owner, customer_id)

        responses = await asyncio.gather(
            post_bounce(owner, cheque_id), post_bounce(recorder, cheque_id)
        )

        assert count_statuses(responses) == {200: 1, 409: 1}
        assert await get_balance(owner, customer_id) == "0.00"


async def test_delta_reader_misses_no_concurrent_write(owner, recorder):
    # Each write changes another row, so that no later write can repair a missed one.
    writes = asyncio.gather(*(create_customers_in_turn(recorder, 30) for _ in range(3)))
    received_ids, revision, is_last_read = [], 0, False

    while not is_last_read:
        is_last_read = writes.done()
        delta = await get_json(owner, "/ledger", since=revision)
        received_ids += [customer["id"] for customer in delta["customers"]]
        revision = delta["revision"]

    assert sorted(received_ids) == sorted(chain(*writes.result()))


async def create_customers_in_turn(client, customer_count):
    return [await create_customer(client) for _ in range(customer_count)]


async def test_job_that_holds_the_business_lock_can_change_a_contended_cheque(
    container, owner, customer_id
):
    cheque_id = await create_cheque(owner, customer_id)

    async with lock_business(container, owner.member.business_id) as (session, business):
        bounce = asyncio.create_task(post_bounce(owner, cheque_id))
        await wait_until_blocked(container.database)
        cheque = await get_record(session, Cheque, business.id, UUID(cheque_id))
        cheque.notified_at = container.clock.now()
    await bounce

    detail = await get_cheque(owner, cheque_id)
    assert (detail["status"], detail["notifiedAt"]) == ("bounced", "2027-03-15T08:00:00+00:00")


async def test_member_removed_while_waiting_for_the_lock_cannot_write(
    container, owner, recorder, customer_id
):
    async with begin_transaction(container, owner.member) as transaction:
        request = asyncio.create_task(post_entry(recorder, customer_id))
        await wait_until_blocked(container.database)
        member = await transaction.get_record(Member, recorder.member.id)
        member.status = MemberStatus.REMOVED

    assert read_error(await request) == (403, "membership_required")
