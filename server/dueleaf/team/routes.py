from fastapi import APIRouter, status

from dueleaf.auth.dependencies import CallerDep, MemberDep, OwnerDep
from dueleaf.core.dependencies import ContainerDep, PathId, SnapshotDep
from dueleaf.team import invitations, members, queries
from dueleaf.team.schemas import (
    InvitationAcceptance,
    InvitationCreate,
    MemberPage,
    MemberRead,
    MemberUpdate,
)
from dueleaf.writes.service import begin_transaction

router = APIRouter(tags=["team"])


@router.get("/members")
async def list_members(
    owner: OwnerDep, session: SnapshotDep, cursor: str | None = None
) -> MemberPage:
    """List the active members and the open invitations."""
    return await queries.list_members(session, owner.business_id, cursor)


@router.post("/members")
async def invite_member(
    body: InvitationCreate, owner: OwnerDep, container: ContainerDep
) -> MemberRead:
    return MemberRead.from_entity(await invitations.invite_member(container, owner, body))


@router.delete("/members/{id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_member(member_id: PathId, owner: OwnerDep, container: ContainerDep) -> None:
    """Remove a recorder or cancel an invitation."""
    async with begin_transaction(container, owner, allow_expired=True) as transaction:
        await members.remove_member(transaction, member_id)


@router.patch("/members/{id}")
async def rename_member(
    member_id: PathId, body: MemberUpdate, owner: OwnerDep, container: ContainerDep
) -> MemberRead:
    async with begin_transaction(container, owner, allow_expired=True) as transaction:
        member = await members.rename_member(transaction, member_id, body.display_name)
    return MemberRead.from_entity(member)


@router.patch("/me")
async def rename_owner(body: MemberUpdate, owner: OwnerDep, container: ContainerDep) -> MemberRead:
    return await rename_member(owner.id, body, owner, container)


@router.post("/me/leave", status_code=status.HTTP_204_NO_CONTENT)
async def leave_business(member: MemberDep, container: ContainerDep) -> None:
    """End a recorder's own membership. The owner is refused."""
    async with begin_transaction(container, member, allow_expired=True) as transaction:
        await members.remove_member(transaction, member.id)


@router.post("/invitations/{id}/accept", status_code=status.HTTP_204_NO_CONTENT)
async def accept_invitation(
    invitation_id: PathId,
    caller: CallerDep,
    container: ContainerDep,
    body: InvitationAcceptance | None = None,
) -> None:
    acceptance = body or InvitationAcceptance()
    await invitations.accept_invitation(container, caller, invitation_id, acceptance)
