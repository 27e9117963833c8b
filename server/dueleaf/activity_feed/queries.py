from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.models import ActivityLog
from dueleaf.activity_feed.schemas import ActivityItem, ActivityPage
from dueleaf.core.fields import Counter
from dueleaf.core.models import build_join_condition
from dueleaf.core.pagination import Cursor, fetch_page
from dueleaf.ledger.models import Cheque, Entry
from dueleaf.ledger.undo import can_undo
from dueleaf.tenancy.models import Member

UNDOABLE_ACTIONS = {
    ActivityAction.DEBT_RECORDED,
    ActivityAction.PAYMENT_RECORDED,
    ActivityAction.CHEQUE_RECORDED,
    ActivityAction.CHEQUE_BOUNCED,
}


class ActivityCursor(Cursor):
    sequence: Counter


async def list_activity(
    session: AsyncSession, member: Member, cursor: str | None, now: datetime
) -> ActivityPage:
    query = (
        select(ActivityLog, Member.display_name, Entry, Cheque)
        .select_from(ActivityLog)
        .join(Member, build_join_condition(Member, ActivityLog.member_id))
        # A cheque shares its id with its payment entry, so this join serves both target types.
        .outerjoin(Entry, build_join_condition(Entry, ActivityLog.target_id))
        .outerjoin(Cheque, build_join_condition(Cheque, Entry.cheque_id))
        .where(ActivityLog.business_id == member.business_id)
    )
    rows, has_more = await fetch_page(
        session, query, [ActivityLog.sequence], ActivityCursor.decode(cursor)
    )
    items = [
        ActivityItem.from_entity(
            activity,
            member_name=member_name,
            can_undo=activity.action in UNDOABLE_ACTIONS and can_undo(member, entry, now),
            entry=entry,
            cheque=cheque,
        )
        for activity, member_name, entry, cheque in rows
    ]
    if not has_more:
        return ActivityPage(items=items, next_cursor=None)
    next_cursor = ActivityCursor(sequence=rows[-1].ActivityLog.sequence)
    return ActivityPage(items=items, next_cursor=next_cursor.encode())
