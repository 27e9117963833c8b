"""The job mechanism, with sessions as the due rows and deletion as the work."""

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from dueleaf.auth.models import UserSession
from dueleaf.core.jobs import Job, create_scheduler, process_due_rows, run_job
from tests.support.accounts import create_user
from tests.support.database import list_rows

DUE_QUERY = select(UserSession)


@pytest.fixture
async def user_ids(app):
    return [(await create_user(app)).user_id for _ in range(6)]


async def test_two_workers_process_each_row_once(container, user_ids):
    processed_ids = []

    async def process_row(_container, session, row):
        processed_ids.append(row.user_id)
        await session.delete(row)

    await asyncio.gather(*(process_due_rows(container, DUE_QUERY, process_row) for _ in range(2)))

    assert sorted(processed_ids) == sorted(user_ids)


async def test_failing_row_is_rolled_back_and_blocks_no_other(container, user_ids):
    async def process_row(_container, session, row):
        await session.delete(row)
        await session.flush()
        if row.user_id == user_ids[0]:
            raise RuntimeError("injected fault")

    await process_due_rows(container, DUE_QUERY, process_row)

    assert [row.user_id for row in await list_rows(container.database, UserSession)] == user_ids[:1]


async def test_scheduler_runs_a_job_at_start(container):
    containers = asyncio.Queue()
    scheduler = create_scheduler(container, [Job(containers.put, timedelta(days=1))])

    scheduler.start()

    assert await asyncio.wait_for(containers.get(), 20) is container
    scheduler.shutdown()


async def test_failure_of_a_job_is_logged_and_not_raised(container):
    async def raise_error(_container):
        raise RuntimeError("injected fault")

    with capture_logs() as logs:
        await run_job(container, Job(raise_error, timedelta(days=1)))

    assert [log["event"] for log in logs] == ["job_failed"]


async def test_stopping_worker_claims_no_further_row(container, user_ids):
    async def process_row(_container, session, row):
        container.stop_requested.set()
        await session.delete(row)

    await process_due_rows(container, DUE_QUERY, process_row)

    assert len(await list_rows(container.database, UserSession)) == len(user_ids) - 1
