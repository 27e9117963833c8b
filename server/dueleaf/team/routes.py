from fastapi import APIRouter, status

from dueleaf.auth.dependencies import CallerDep, MemberDep, OwnerDep
from dueleaf.core.dependencies import ContainerDep, PathId, SnapshotDep
from dueleaf.team import invitations, members, queries
from dueleaf.team.schemas import InvitationCreate, MemberPage, MemberRead, MemberUpdate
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


@router.patch("/me")
async def rename_member(
    body: MemberUpdate, member: MemberDep, container: ContainerDep
) -> MemberRead:
    """Change the caller's own name."""
    async with begin_transaction(container, member, allow_expired=True) as transaction:
        await members.rename_member(transaction, body.display_name)
    return MemberRead.from_entity(transaction.member)


@router.post("/invitations/{id}/accept", status_code=status.HTTP_204_NO_CONTENT)
async def accept_invitation(
    invitation_id: PathId, caller: CallerDep, container: ContainerDep
) -> None:
    await invitations.accept_invitation(container, caller, invitation_id)
