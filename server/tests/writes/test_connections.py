import asyncio
import inspect
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import replace
from itertools import chain
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from dueleaf.app import ROUTERS
from dueleaf.core.database import Database
from dueleaf.writes.service import lock_business
from tests.support.accounts import build_business_payload, create_user
from tests.support.concurrency import count_statuses, wait_until_blocked
from tests.support.http import read_error
from tests.support.ledger import post_customer, post_entry


@asynccontextmanager
async def fail_commits(database, table_name):
    """Make each transaction that inserts into the table fail at its COMMIT."""
    async with database.begin() as session:
        await session.execute(
            text(f"""
                CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
                    AS $$ BEGIN RAISE 'injected fault'; END $$;
                CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON {table_name}
                    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()
            """)
        )
    try:
        yield
    finally:
        async with database.begin() as session:
            await session.execute(text("DROP FUNCTION fail_commit CASCADE"))


@asynccontextmanager
async def open_database(settings, **overrides):
    database = Database(settings.model_copy(update=overrides))
    try:
        yield database
    finally:
        await database.close()


@asynccontextmanager
async def lock_from_another_process(container, client):
    async with (
        open_database(container.settings) as database,
        lock_business(replace(container, database=database), client.member.business_id),
    ):
        yield


def list_callables(dependant):
    return [dependant.call, *chain(*map(list_callables, dependant.dependencies))]


async def test_failed_commit_of_a_queued_write_is_reported(database, owner, customer_id):
    async with fail_commits(database, "entries"):
        response = await post_entry(owner, customer_id)

    assert read_error(response) == (500, "internal_error")


async def test_failed_commit_of_a_request_transaction_is_reported(app, database):
    user = await create_user(app)

    async with fail_commits(database, "businesses"):
        response = await user.post("/business", json=build_business_payload())

    assert read_error(response) == (500, "internal_error")


async def test_waiting_writes_leave_connections_for_another_business(
    container, owner, other_owner, customer_id
):
    write_count = 4 * container.settings.database_pool_size

    async with lock_from_another_process(container, owner):
        writes = asyncio.gather(*(post_entry(owner, customer_id) for _ in range(write_count)))
        await wait_until_blocked(container.database)
        read = await other_owner.get("/ledger")

    # With the pool exhausted, the read would proceed only after some writes had timed out.
    assert count_statuses([read, *await writes]) == {200: write_count + 1}


async def test_queued_write_of_a_business_precedes_later_writes_of_others(settings):
    busy_business_id = uuid4()
    arrival_order = [busy_business_id, busy_business_id, uuid4(), uuid4()]
    start_order = []

    async def run_write(database, business_id):
        async with database.begin_write(business_id) as session:
            start_order.append(business_id)
            await session.execute(text("SELECT 1"))

    async with open_database(settings, database_pool_size=1) as database:
        await asyncio.gather(*(run_write(database, business_id) for business_id in arrival_order))

    assert start_order == arrival_order


async def test_write_does_not_wait_for_the_connections_of_reads(container, owner):
    async with AsyncExitStack() as connections:
        for _ in range(container.settings.database_pool_size):
            await connections.enter_async_context(container.database.begin_snapshot())

        async with lock_business(container, owner.member.business_id) as (_, business):
            assert business.revision == 1


async def test_frozen_process_loses_the_business_lock(container, owner):
    settings = container.settings.model_copy(update={"idle_lock_timeout_ms": 200})
    responses = []

    with pytest.raises(DBAPIError):
        async with lock_from_another_process(replace(container, settings=settings), owner):
            responses.append(await post_customer(owner))

    assert count_statuses(responses) == {200: 1}


async def test_idle_timeout_ends_with_the_business_lock(container, owner):
    await post_customer(owner)

    async with container.database.begin_write(owner.member.business_id) as session:
        assert await session.scalar(text("SHOW idle_in_transaction_session_timeout")) == "0"


async def test_hundred_concurrent_requests_share_a_small_pool(owner):
    responses = await asyncio.gather(*(owner.get("/ledger") for _ in range(100)))

    assert count_statuses(responses) == {200: 100}


def test_no_endpoint_or_dependency_runs_in_the_thread_pool():
    """Threads that wait for connections would starve the threads that hold them."""
    callables = chain(*(list_callables(route.dependant) for r in ROUTERS for route in r.routes))

    blocking_functions = {
        function
        for function in filter(inspect.isfunction, callables)
        if not inspect.iscoroutinefunction(function) and not inspect.isasyncgenfunction(function)
    }

    assert blocking_functions == set()


@pytest.fixture
async def short_timeout_container(settings, override_container):
    async with open_database(settings, lock_timeout_ms=50) as database:
        yield override_container(database=database)


async def test_database_lock_timeout_asks_for_a_retry(owner, short_timeout_container):
    async with lock_from_another_process(short_timeout_container, owner):
        response = await post_customer(owner)

    assert read_error(response) == (503, "service_unavailable")


async def test_process_lock_timeout_asks_for_a_retry(owner, short_timeout_container):
    async with lock_business(short_timeout_container, owner.member.business_id):
        response = await post_customer(owner)

    assert read_error(response) == (503, "service_unavailable")


async def test_connections_have_a_statement_timeout(database):
    async with database.begin() as session:
        assert await session.scalar(text("SHOW statement_timeout")) == "30s"
