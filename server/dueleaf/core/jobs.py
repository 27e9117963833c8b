"""Interval jobs. A job looks for work that is due and not done, so a missed run loses nothing."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import TypeVar

import anyio
from apscheduler.events import EVENT_JOB_EXECUTED, EVENT_JOB_SUBMITTED
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import Select, inspect, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from structlog.contextvars import bound_contextvars

from dueleaf.core.container import Container
from dueleaf.core.logs import logger
from dueleaf.core.models import Base
from dueleaf.core.settings import SHUTDOWN_TIMEOUT_SECONDS

ModelT = TypeVar("ModelT", bound=Base)


@dataclass(frozen=True)
class Job:
    function: Callable[[Container], Awaitable[None]]
    interval: timedelta


async def run_job(container: Container, job: Job) -> None:
    """Run `job` once. A failure is logged, and the next run finds the same work."""
    with bound_contextvars(job=job.function.__name__):
        try:
            await job.function(container)
        except Exception:
            logger.exception("job_failed")


def create_scheduler(container: Container, jobs: Sequence[Job]) -> AsyncIOScheduler:
    """Schedule each job for now and then at its interval. Runs of one job never overlap."""
    # APScheduler warns of each skipped run, which is normal for a job that outlasts its interval.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    scheduler = AsyncIOScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=(container, job),
            name=job.function.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    return scheduler


@asynccontextmanager
async def run_scheduler(container: Container, jobs: Sequence[Job]) -> AsyncIterator[None]:
    """Run `jobs` until exit, which gives the runs in progress `SHUTDOWN_TIMEOUT_SECONDS` to end."""
    scheduler = create_scheduler(container, jobs)
    idle_events: defaultdict[str, asyncio.Event] = defaultdict(asyncio.Event)
    scheduler.add_listener(lambda event: idle_events[event.job_id].clear(), EVENT_JOB_SUBMITTED)
    scheduler.add_listener(lambda event: idle_events[event.job_id].set(), EVENT_JOB_EXECUTED)
    scheduler.start()
    try:
        yield
    finally:
        # `shutdown` alone would cancel running jobs, and a cancelled recognition fails its draft.
        scheduler.pause()
        container.stop_requested.set()
        with anyio.move_on_after(SHUTDOWN_TIMEOUT_SECONDS):
            for idle_event in idle_events.values():
                await idle_event.wait()
        scheduler.shutdown()


async def process_due_rows(
    container: Container,
    due_query: Select[ModelT],
    process_row: Callable[[Container, AsyncSession, ModelT], Awaitable[None]],
) -> None:
    """Claim each row of `due_query` in its own transaction, and pass it to `process_row`.

    `process_row` must update or delete the row so that `due_query` no longer matches it. A row
    that another worker holds is skipped. A row that fails is rolled back and left for the next run.
    """
    model = due_query.column_descriptions[0]["entity"]
    key_columns = inspect(model).primary_key
    async with container.database.begin() as session:
        keys = (await session.execute(due_query.with_only_columns(*key_columns))).all()

    claim_query = due_query.with_for_update(of=model, skip_locked=True)
    for key in keys:
        if container.stop_requested.is_set():
            return
        try:
            async with container.database.begin() as session:
                row = await session.scalar(claim_query.where(tuple_(*key_columns) == tuple(key)))
                if row is not None:
                    await process_row(container, session, row)
        except Exception:
            logger.exception("job_row_failed", table=model.__tablename__)
