from uuid import UUID

from dueleaf.activity.actions import ActivityAction, ActivityParameters, TargetType
from dueleaf.activity.service import NewActivity, log_activity
from dueleaf.core.errors import ValidationFailedError
from dueleaf.notifications.devices import unregister_devices
from dueleaf.team.models import Member, MemberStatus, Role
from dueleaf.writes.service import Write


async def rename_member(write: Write, display_name: str) -> None:
    if write.member.display_name != display_name:
        write.member.display_name = display_name
        await log_member_activity(write, ActivityAction.MEMBER_RENAMED, write.member)


async def remove_member(write: Write, member_id: UUID) -> None:
    """Remove a recorder or cancel an invitation. Repeating either changes nothing."""
    member = await write.get_record(Member, member_id)
    if member.role is Role.OWNER:
        raise ValidationFailedError(f"member_id={member_id} is the owner, and cannot be removed")
    if member.status is MemberStatus.REMOVED:
        return

    is_invitation = member.status is MemberStatus.INVITED
    member.status = MemberStatus.REMOVED
    # Entries and activity need only the name.
    member.invited_contact = None
    await unregister_devices(write.session, member)
    action = ActivityAction.INVITATION_CANCELLED if is_invitation else ActivityAction.MEMBER_REMOVED
    await log_member_activity(write, action, member)


async def log_member_activity(write: Write, action: ActivityAction, member: Member) -> None:
    parameters = ActivityParameters(name=member.display_name)
    await log_activity(write, NewActivity(action, TargetType.MEMBER, member.id, parameters))
