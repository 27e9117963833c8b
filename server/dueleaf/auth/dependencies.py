from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dueleaf.auth.sessions import Caller, authenticate_token
from dueleaf.core.dependencies import ContainerDep


async def get_caller(
    container: ContainerDep,
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> Caller:
    token = authorization.credentials
    return await authenticate_token(container.database, token, container.clock.now())


CallerDep = Annotated[Caller, Depends(get_caller)]
