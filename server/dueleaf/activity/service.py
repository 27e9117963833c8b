from dataclasses import dataclass, field
from uuid import UUID, uuid4

from dueleaf.activity.actions import ActivityAction, ActivityParameters, TargetType
from dueleaf.activity.models import ActivityLog
from dueleaf.core.database import insert_rows
from dueleaf.writes.service import BusinessTransaction


@dataclass(frozen=True)
class NewActivity:
    action: ActivityAction
    target_type: TargetType
    target_id: UUID
    parameters: ActivityParameters = field(default_factory=ActivityParameters)


async def log_activity(transaction: BusinessTransaction, *activities: NewActivity) -> None:
    rows = [
        {
            "business_id": transaction.business.id,
            "id": uuid4(),
            "member_id": transaction.member.id,
            "action": activity.action,
            "target_type": activity.target_type,
            "target_id": activity.target_id,
            "parameters": activity.parameters.model_dump(mode="json", exclude_defaults=True),
            "client_id": transaction.client_id,
            "revision": transaction.revision,
            "at": transaction.now,
        }
        for activity in activities
    ]
    await insert_rows(transaction.session, ActivityLog, rows)
