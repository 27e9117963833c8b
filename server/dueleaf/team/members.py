from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from dueleaf.activity.actions import ActivityAction, ActivityParameters, FieldChange, TargetType
from dueleaf.activity.service import NewActivity, log_activity
from dueleaf.core.errors import NameInUseError, ValidationFailedError
from dueleaf.notifications.devices import unregister_devices
from dueleaf.parsing.names import normalize_name
from dueleaf.tenancy.models import Member, MemberStatus, Role
from dueleaf.writes.service import BusinessTransaction


async def rename_member(
    transaction: BusinessTransaction, member_id: UUID, display_name: str
) -> Member:
    member = await transaction.get_record(Member, member_id)
    if member.display_name != display_name:
        await check_name_is_free(transaction, display_name, member.id)
        change = FieldChange(field="name", old_value=member.display_name, new_value=display_name)
        member.display_name = display_name
        await log_member_activity(transaction, ActivityAction.MEMBER_RENAMED, member, [change])
    return member


async def check_name_is_free(
    transaction: BusinessTransaction, display_name: str, member_id: UUID | None
) -> None:
    """Refuse a name that reads as another current member's, since entries show only the name."""
    other_names = await transaction.session.scalars(
        select(Member.display_name).where(
            Member.business_id == transaction.business.id,
            Member.status != MemberStatus.REMOVED,
            Member.id != member_id,
        )
    )
    if normalize_name(display_name) in map(normalize_name, other_names):
        raise NameInUseError("displayName is another member's")


async def remove_member(transaction: BusinessTransaction, member_id: UUID) -> None:
    """Remove a recorder or cancel an invitation. Repeating either changes nothing."""
    member = await transaction.get_record(Member, member_id)
    if member.role is Role.OWNER:
        raise ValidationFailedError(f"member_id={member_id} is the owner, and cannot be removed")
    if member.status is MemberStatus.REMOVED:
        return

    action = _get_removal_action(transaction, member)
    member.status = MemberStatus.REMOVED
    # Entries and activity need only the name.
    member.invited_contact = None
    await unregister_devices(transaction.session, member)
    await log_member_activity(transaction, action, member)


def _get_removal_action(transaction: BusinessTransaction, member: Member) -> ActivityAction:
    if member.status is MemberStatus.INVITED:
        return ActivityAction.INVITATION_CANCELLED
    if member.id == transaction.member.id:
        return ActivityAction.MEMBER_LEFT
    return ActivityAction.MEMBER_REMOVED


async def log_member_activity(
    transaction: BusinessTransaction,
    action: ActivityAction,
    member: Member,
    changes: Sequence[FieldChange] = (),
) -> None:
    parameters = ActivityParameters(name=member.display_name, changes=list(changes))
    await log_activity(transaction, NewActivity(action, TargetType.MEMBER, member.id, parameters))
