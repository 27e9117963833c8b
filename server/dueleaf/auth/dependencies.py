from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dueleaf.auth.sessions import Caller, authenticate_token
from dueleaf.core.dependencies import ContainerDep
from dueleaf.core.errors import MembershipRequiredError
from dueleaf.tenancy.models import Member


async def get_caller(
    container: ContainerDep,
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> Caller:
    token = authorization.credentials
    return await authenticate_token(container.database, token, container.clock.now())


CallerDep = Annotated[Caller, Depends(get_caller)]


async def get_member(caller: CallerDep) -> Member:
    if caller.member is None:
        raise MembershipRequiredError(f"user_id={caller.user_id} is not an active member")
    return caller.member


MemberDep = Annotated[Member, Depends(get_member)]


async def get_owner(member: MemberDep) -> Member:
    member.require_owner()
    return member


OwnerDep = Annotated[Member, Depends(get_owner)]
