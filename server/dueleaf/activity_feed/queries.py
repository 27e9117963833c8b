from datetime import datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from pydantic import AwareDatetime
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dueleaf.activity.actions import ActivityAction, ActivityParameters
from dueleaf.activity.models import ActivityLog
from dueleaf.activity_feed.schemas import ActivityFilter, ActivityItem, ActivityPage
from dueleaf.core.fields import Counter
from dueleaf.core.models import build_join_condition
from dueleaf.core.pagination import Cursor, fetch_page
from dueleaf.ledger.models import Cheque, Entry
from dueleaf.ledger.undo import can_undo
from dueleaf.tenancy.models import Business, Member, Role

UNDOABLE_ACTIONS = {
    ActivityAction.DEBT_RECORDED,
    ActivityAction.PAYMENT_RECORDED,
    ActivityAction.ENTRY_CORRECTED,
    ActivityAction.CHEQUE_RECORDED,
    ActivityAction.CHEQUE_CORRECTED,
    ActivityAction.CHEQUE_BOUNCED,
}


class ActivityCursor(Cursor):
    at: AwareDatetime
    sequence: Counter


async def list_activity(
    session: AsyncSession, member: Member, filters: ActivityFilter, now: datetime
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
    sort_columns: list[InstrumentedAttribute[Any]] = [ActivityLog.sequence]
    if filters.member_id:
        query = query.where(ActivityLog.member_id == filters.member_id)
    if filters.start_date or filters.end_date:
        business = await session.get_one(Business, member.business_id)
        query = query.where(*_build_date_conditions(filters, ZoneInfo(business.timezone)))
        # In this order, an index finds an early day without reading the later ones.
        sort_columns = [ActivityLog.at, ActivityLog.sequence]
    rows, has_more = await fetch_page(
        session, query, sort_columns, ActivityCursor.decode(filters.cursor)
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
    if member.role is not Role.OWNER:
        for item in items:
            _remove_backup_email(item.parameters)
    if not has_more:
        return ActivityPage(items=items, next_cursor=None)
    last_activity = rows[-1].ActivityLog
    next_cursor = ActivityCursor(at=last_activity.at, sequence=last_activity.sequence)
    return ActivityPage(items=items, next_cursor=next_cursor.encode())


def _remove_backup_email(parameters: ActivityParameters) -> None:
    """`changed_fields` still names the field."""
    parameters.changes = [change for change in parameters.changes if change.field != "backupEmail"]


def _build_date_conditions(
    filters: ActivityFilter, timezone: ZoneInfo
) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.start_date:
        conditions.append(ActivityLog.at >= datetime.combine(filters.start_date, time(), timezone))
    if filters.end_date:
        next_day = filters.end_date + timedelta(days=1)
        conditions.append(ActivityLog.at < datetime.combine(next_day, time(), timezone))
    return conditions
