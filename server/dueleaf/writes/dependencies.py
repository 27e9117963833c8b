import hashlib
import json
from typing import Annotated

from fastapi import Depends, Request

from dueleaf.auth.dependencies import MemberDep
from dueleaf.core.dependencies import ContainerDep
from dueleaf.core.errors import ValidationFailedError
from dueleaf.writes.service import Writer


async def get_writer(request: Request, container: ContainerDep, member: MemberDep) -> Writer:
    try:
        body = await request.json()
    except (ValueError, RecursionError) as error:
        raise ValidationFailedError("body: expected JSON") from error
    # The JSON as sent is hashed, not the parsed model: a replay must still match after a release
    # adds a field with a default.
    canonical_request = json.dumps([request.method, request.url.path, body], sort_keys=True)
    return Writer(container, member, hashlib.sha256(canonical_request.encode()).digest())


WriterDep = Annotated[Writer, Depends(get_writer)]
