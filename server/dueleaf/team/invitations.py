"""An invitation is a member row with no user. Accepting it sets the user and activates it."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.actions import ActivityAction
from dueleaf.auth.models import UserIdentity
from dueleaf.auth.sessions import Caller
from dueleaf.auth.users import get_contact_provider
from dueleaf.core.contacts import is_email_address
from dueleaf.core.container import Container
from dueleaf.core.errors import (
    AlreadyMemberError,
    BusinessNotEmptyError,
    NotFoundError,
    ValidationFailedError,
)
from dueleaf.ledger.models import Customer
from dueleaf.team.members import check_name_is_free, log_member_activity
from dueleaf.team.queries import select_invitations
from dueleaf.team.schemas import InvitationAcceptance, InvitationCreate
from dueleaf.tenancy.memberships import flush_membership, mark_business_deleted
from dueleaf.tenancy.models import Business, Member, MemberStatus, Role
from dueleaf.writes.service import BusinessTransaction, begin_transaction, lock_business


async def invite_member(container: Container, owner: Member, body: InvitationCreate) -> Member:
    """Invite a recorder. Inviting a contact again updates its open invitation."""
    if container.code_sender is None and not is_email_address(body.contact):
        raise ValidationFailedError("contact is a phone number, and phone sign-in is off")

    async with begin_transaction(container, owner) as transaction:
        await _refuse_current_member(transaction, body.contact)
        invitation = await _find_open_invitation(transaction, body.contact)
        await check_name_is_free(
            transaction, body.display_name, invitation.id if invitation else None
        )
        if invitation is None:
            invitation = Member(
                business_id=transaction.business.id,
                id=uuid4(),
                role=Role.RECORDER,
                invited_contact=body.contact,
                status=MemberStatus.INVITED,
                created_at=transaction.now,
            )
            transaction.session.add(invitation)
        # A retry after a lost response changes nothing, so it is not logged.
        if invitation.display_name != body.display_name:
            invitation.display_name = body.display_name
            await log_member_activity(transaction, ActivityAction.MEMBER_INVITED, invitation)
    return invitation


async def accept_invitation(
    container: Container, caller: Caller, invitation_id: UUID, body: InvitationAcceptance
) -> None:
    """Make the caller an active member. Repeating it changes nothing."""
    if caller.member is not None and caller.member.id == invitation_id:
        return
    async with container.database.begin() as session:
        invitation = await _get_own_invitation(session, caller.user_id, invitation_id)

    async with lock_business(container, invitation.business_id) as (session, business):
        # The owner may have cancelled the invitation while this request waited for the lock.
        member = await _get_own_invitation(session, caller.user_id, invitation_id)
        if body.delete_empty_business and caller.member is not None:
            await _delete_empty_business(session, caller.member, container.clock.now())
        member.user_id = caller.user_id
        member.status = MemberStatus.ACTIVE
        await flush_membership(session, caller.user_id)
        transaction = BusinessTransaction(
            session, business, member, container.clock.now(), client_id=None
        )
        await log_member_activity(transaction, ActivityAction.MEMBER_JOINED, member)


async def _delete_empty_business(session: AsyncSession, owner: Member, now: datetime) -> None:
    owner.require_owner()
    # The row lock keeps a write from adding a customer between the check and the deletion.
    business = await session.get_one(Business, owner.business_id, with_for_update=True)
    customers = select(Customer).filter_by(business_id=business.id)
    recorders = select(Member).filter_by(
        business_id=business.id, role=Role.RECORDER, status=MemberStatus.ACTIVE
    )
    if business.paid_until or await session.scalar(select(customers.exists() | recorders.exists())):
        raise BusinessNotEmptyError(
            f"business_id={business.id} has a customer, a recorder or a subscription"
        )
    await mark_business_deleted(session, business.id, now)


async def _refuse_current_member(transaction: BusinessTransaction, contact: str) -> None:
    """Checks this business only: an owner must not learn who belongs to another."""
    member_id = await transaction.session.scalar(
        select(Member.id)
        .join(UserIdentity, UserIdentity.user_id == Member.user_id)
        .where(
            UserIdentity.provider == get_contact_provider(contact),
            UserIdentity.subject == contact,
            Member.business_id == transaction.business.id,
            Member.status == MemberStatus.ACTIVE,
        )
    )
    if member_id is not None:
        raise AlreadyMemberError(f"contact belongs to member_id={member_id}")


async def _find_open_invitation(transaction: BusinessTransaction, contact: str) -> Member | None:
    return await transaction.session.scalar(
        select(Member).where(
            Member.business_id == transaction.business.id,
            Member.invited_contact == contact,
            Member.status == MemberStatus.INVITED,
        )
    )


async def _get_own_invitation(session: AsyncSession, user_id: UUID, invitation_id: UUID) -> Member:
    invitation = await session.scalar(select_invitations(user_id).where(Member.id == invitation_id))
    if invitation is None:
        raise NotFoundError(f"user_id={user_id} has no open invitation with id={invitation_id}")
    return invitation
