from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dueleaf.auth.sessions import Caller, authenticate_token
from dueleaf.core.dependencies import ContainerDep


async def get_caller(
    container: ContainerDep,
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> Caller:
    # A transaction of its own, so that a write waits for its business without a connection.
    async with container.database.begin() as session:
        return await authenticate_token(session, authorization.credentials, container.clock.now())


CallerDep = Annotated[Caller, Depends(get_caller)]
