from datetime import datetime
from uuid import UUID

from pydantic import Field

from dueleaf.activity.actions import ActivityAction, ActivityParameters, TargetType
from dueleaf.core.fields import CalendarDate
from dueleaf.core.pagination import Page
from dueleaf.core.schemas import ResponseSchema, Schema
from dueleaf.ledger.schemas import ChequeRead, EntryRead


class ActivityFilter(Schema):
    member_id: UUID | None = None
    start_date: CalendarDate | None = Field(default=None, alias="from")
    """The first day, in the business's time zone."""
    end_date: CalendarDate | None = Field(default=None, alias="to")
    """The last day."""
    cursor: str | None = None


class ActivityItem(ResponseSchema):
    id: UUID
    action: ActivityAction
    parameters: ActivityParameters
    member_id: UUID
    member_name: str
    target_type: TargetType
    target_id: UUID
    at: datetime
    client_id: UUID | None
    """The queued write that added the row."""
    revision: int
    can_undo: bool
    """Whether the caller may now undo `entry`, whose id is `targetId`."""
    entry: EntryRead | None
    """The current state of the target entry, or of the target cheque's payment entry."""
    cheque: ChequeRead | None
    """The current state of the cheque of `entry`."""


class ActivityPage(Page[ActivityItem]):
    pass
