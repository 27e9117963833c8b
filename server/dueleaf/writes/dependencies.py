import hashlib
import json
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.exceptions import RequestValidationError
from pydantic import AwareDatetime, ValidationError

from dueleaf.auth.dependencies import MemberDep
from dueleaf.core.dependencies import ContainerDep
from dueleaf.core.errors import ValidationFailedError
from dueleaf.writes.schemas import WriteRequest
from dueleaf.writes.service import Writer

DeviceTimeHeader = Annotated[
    AwareDatetime | None,
    Header(description="The sender's clock at this attempt. Defaults to the server's."),
]


async def get_writer(
    request: Request,
    container: ContainerDep,
    member: MemberDep,
    device_time: DeviceTimeHeader = None,
) -> Writer:
    try:
        body = await request.json()
    except (ValueError, RecursionError) as error:
        raise ValidationFailedError("body: expected JSON") from error
    # The JSON as sent is hashed, not the parsed model: a replay must still match after a release
    # adds a field with a default.
    canonical_request = json.dumps([request.method, request.url.path, body], sort_keys=True)
    request_hash = hashlib.sha256(canonical_request.encode()).digest()
    queue_duration = _get_queue_duration(body, sent_at=device_time or container.clock.now())
    return Writer(container, member, request_hash, queue_duration)


def _get_queue_duration(body: object, sent_at: datetime) -> timedelta:
    """Subtract two readings of the sender's clock, which cancels that clock's error."""
    try:
        write = WriteRequest.model_validate(body, extra="ignore")
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    return sent_at - (write.recorded_at or sent_at)


WriterDep = Annotated[Writer, Depends(get_writer)]
