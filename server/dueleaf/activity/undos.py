"""The entries undone after a revision, for `GET /ledger?since=`."""

from sqlalchemy import Text, bindparam, cast, func, select

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.models import ActivityLog

# A cancelled cheque's id is also that of its payment entry.
UNDO_ACTIONS = [
    ActivityAction.DEBT_UNDONE,
    ActivityAction.PAYMENT_UNDONE,
    ActivityAction.CHEQUE_BOUNCE_UNDONE,
    ActivityAction.CHEQUE_CANCELLED,
]

IS_OF_BUSINESS = ActivityLog.business_id == bindparam("business_id")

# `revision` has no index. Reading the primary key backwards visits only the rows after `since`.
SEQUENCE_AT_REVISION = (
    select(ActivityLog.sequence)
    .where(IS_OF_BUSINESS, ActivityLog.revision <= bindparam("since"))
    .order_by(ActivityLog.sequence.desc())
    .limit(1)
    .correlate(None)
    .scalar_subquery()
)

# A JSON array as text, or NULL if it would be empty. It binds `business_id` and `since`.
UNDONE_ENTRY_IDS_JSON = (
    select(cast(func.json_agg(ActivityLog.target_id), Text))
    .where(
        IS_OF_BUSINESS,
        ActivityLog.sequence > func.coalesce(SEQUENCE_AT_REVISION, 0),
        ActivityLog.action.in_(UNDO_ACTIONS),
    )
    .scalar_subquery()
)
