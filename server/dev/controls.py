import asyncio
from dataclasses import replace
from functools import wraps
from typing import Annotated

from fastapi import Depends, Request

from dev.fakes.clock import FakeClock
from dev.fakes.messages import MessageLog
from dueleaf.core.container import Container
from dueleaf.core.jobs import Job, create_scheduler
from dueleaf.schedule import JOBS


class DevControls:
    """What the /dev routes read and control."""

    def __init__(self, container: Container, clock: FakeClock, messages: MessageLog) -> None:
        self.clock = clock
        self.messages = messages
        self.jobs = [_serialize_runs(job) for job in JOBS]
        self.scheduler = create_scheduler(container, self.jobs)


def _serialize_runs(job: Job) -> Job:
    """Make a requested run wait for a scheduled one, whose claimed rows it would otherwise skip."""
    lock = asyncio.Lock()

    @wraps(job.function)
    async def run_locked(container: Container) -> None:
        async with lock:
            await job.function(container)

    return replace(job, function=run_locked)


async def get_controls(request: Request) -> DevControls:
    controls: DevControls = request.app.state.controls
    return controls


ControlsDep = Annotated[DevControls, Depends(get_controls)]
