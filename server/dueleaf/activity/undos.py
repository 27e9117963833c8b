"""The entries undone after a revision, for `GET /ledger?since=`."""

from sqlalchemy import Text, cast, func, select

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.checkpoints import IS_AFTER_SINCE
from dueleaf.activity.models import ActivityLog

# A cancelled cheque's id is also that of its payment entry.
UNDO_ACTIONS = [
    ActivityAction.DEBT_UNDONE,
    ActivityAction.PAYMENT_UNDONE,
    ActivityAction.CHEQUE_BOUNCE_UNDONE,
    ActivityAction.CHEQUE_CANCELLED,
]

# A JSON array as text, or NULL if it would be empty. It binds `business_id` and `since`.
UNDONE_ENTRY_IDS_JSON = (
    select(cast(func.json_agg(ActivityLog.target_id), Text))
    .where(
        IS_AFTER_SINCE,
        ActivityLog.action.in_(UNDO_ACTIONS),
    )
    .scalar_subquery()
)
