import asyncio
import sys
from datetime import timedelta

from sqlalchemy import text

from dueleaf.core.jobs import Job, run_scheduler
from tests.support import production
from tests.support.concurrency import wait_until_blocked
from tests.support.ledger import post_customer


async def wait_until_closed(client):
    async with asyncio.timeout(production.TIMEOUT_SECONDS):
        while await production.is_listening(client):
            pass


async def run_job_during_shutdown(container, duration_seconds):
    """Return whether the job reached its end."""
    has_started, has_ended = asyncio.Event(), asyncio.Event()

    async def run_slowly(_container):
        has_started.set()
        await asyncio.sleep(duration_seconds)
        has_ended.set()

    async with run_scheduler(container, [Job(run_slowly, timedelta(hours=1))]):
        await has_started.wait()
    return has_ended.is_set()


async def test_api_completes_a_write_in_progress_after_sigterm(database, environment, mailbox):
    command = [sys.executable, "-m", "dueleaf.main"]
    async with production.run_api(command, environment) as (client, process):
        await production.sign_up_owner(client, mailbox)
        async with database.begin() as session:
            await session.execute(text("SELECT FROM businesses FOR UPDATE"))
            write = asyncio.create_task(post_customer(client))
            await wait_until_blocked(database)

            process.terminate()
            await wait_until_closed(client)

        assert (await write).status_code == 200


async def test_worker_completes_a_job_in_progress(container):
    assert await run_job_during_shutdown(container, duration_seconds=0.05)


async def test_worker_abandons_a_job_after_the_shutdown_timeout(container, monkeypatch):
    monkeypatch.setattr("dueleaf.core.jobs.SHUTDOWN_TIMEOUT_SECONDS", 0.01)

    assert not await run_job_during_shutdown(container, duration_seconds=3600)
