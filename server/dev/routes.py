from fastapi import APIRouter, status
from pydantic import AwareDatetime

from dev.controls import ControlsDep
from dev.fakes.messages import SentMessage
from dueleaf.core.dependencies import ContainerDep
from dueleaf.core.jobs import run_job
from dueleaf.core.schemas import RequestSchema, ResponseSchema

router = APIRouter()


class MessageList(ResponseSchema):
    items: list[SentMessage]


class ClockUpdate(RequestSchema):
    now: AwareDatetime


@router.get("/messages")
async def list_messages(controls: ControlsDep, recipient: str | None = None) -> MessageList:
    items = [item for item in controls.messages.items if recipient in (None, item.recipient)]
    return MessageList(items=items)


@router.put("/clock", status_code=status.HTTP_204_NO_CONTENT)
async def freeze_clock(body: ClockUpdate, controls: ControlsDep) -> None:
    controls.scheduler.pause()
    controls.clock.freeze(body.now)


@router.delete("/clock", status_code=status.HTTP_204_NO_CONTENT)
async def unfreeze_clock(controls: ControlsDep) -> None:
    controls.clock.unfreeze()
    controls.scheduler.resume()


@router.post("/jobs/run", status_code=status.HTTP_204_NO_CONTENT)
async def run_jobs(container: ContainerDep, controls: ControlsDep) -> None:
    for job in controls.jobs:
        await run_job(container, job)
