from typing import Annotated

from fastapi import Depends

from dueleaf.auth.dependencies import CallerDep
from dueleaf.core.errors import MembershipRequiredError
from dueleaf.team.models import Member


async def get_member(caller: CallerDep) -> Member:
    if caller.member is None:
        raise MembershipRequiredError(f"user_id={caller.user_id} is not an active member")
    return caller.member


MemberDep = Annotated[Member, Depends(get_member)]


async def get_owner(member: MemberDep) -> Member:
    member.require_owner()
    return member


OwnerDep = Annotated[Member, Depends(get_owner)]
