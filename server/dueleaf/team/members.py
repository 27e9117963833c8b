from uuid import UUID

from dueleaf.activity.actions import ActivityAction, ActivityParameters, TargetType
from dueleaf.activity.service import NewActivity, log_activity
from dueleaf.core.errors import ValidationFailedError
from dueleaf.notifications.devices import unregister_devices
from dueleaf.tenancy.models import Member, MemberStatus, Role
from dueleaf.writes.service import BusinessTransaction


async def rename_member(transaction: BusinessTransaction, display_name: str) -> None:
    if transaction.member.display_name != display_name:
        transaction.member.display_name = display_name
        await log_member_activity(transaction, ActivityAction.MEMBER_RENAMED, transaction.member)


async def remove_member(transaction: BusinessTransaction, member_id: UUID) -> None:
    """Remove a recorder or cancel an invitation. Repeating either changes nothing."""
    member = await transaction.get_record(Member, member_id)
    if member.role is Role.OWNER:
        raise ValidationFailedError(f"member_id={member_id} is the owner, and cannot be removed")
    if member.status is MemberStatus.REMOVED:
        return

    is_invitation = member.status is MemberStatus.INVITED
    member.status = MemberStatus.REMOVED
    # Entries and activity need only the name.
    member.invited_contact = None
    await unregister_devices(transaction.session, member)
    action = ActivityAction.INVITATION_CANCELLED if is_invitation else ActivityAction.MEMBER_REMOVED
    await log_member_activity(transaction, action, member)


async def log_member_activity(
    transaction: BusinessTransaction, action: ActivityAction, member: Member
) -> None:
    parameters = ActivityParameters(name=member.display_name)
    await log_activity(transaction, NewActivity(action, TargetType.MEMBER, member.id, parameters))
