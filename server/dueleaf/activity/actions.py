"""What an activity row stores. The app renders it in the reader's language."""

from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic.alias_generators import to_camel

from dueleaf.core.money import Money
from dueleaf.core.schemas import ResponseSchema


class ActivityAction(StrEnum):
    DEBT_RECORDED = auto()
    DEBT_UNDONE = auto()
    PAYMENT_RECORDED = auto()
    PAYMENT_UNDONE = auto()
    CHEQUE_RECORDED = auto()
    CHEQUE_CANCELLED = auto()
    CHEQUE_CLEARED = auto()
    CHEQUE_BOUNCED = auto()
    CHEQUE_BOUNCE_UNDONE = auto()
    PHOTO_ATTACHED = auto()
    CUSTOMER_CREATED = auto()
    CUSTOMER_UPDATED = auto()
    CUSTOMER_ARCHIVED = auto()
    CUSTOMER_RESTORED = auto()
    REMINDER_SENT = auto()
    STATEMENT_LINK_REPLACED = auto()
    DRAFT_REJECTED = auto()
    MEMBER_INVITED = auto()
    MEMBER_JOINED = auto()
    MEMBER_RENAMED = auto()
    MEMBER_REMOVED = auto()
    INVITATION_CANCELLED = auto()
    BUSINESS_UPDATED = auto()
    SUBSCRIPTION_PAID = auto()


class TargetType(StrEnum):
    ENTRY = auto()
    CHEQUE = auto()
    CUSTOMER = auto()
    DRAFT = auto()
    MEMBER = auto()
    BUSINESS = auto()


class ActivityParameters(ResponseSchema):
    """The values that an action's text names, as they were at the time."""

    customer_id: UUID | None = None
    customer_name: str | None = None
    amount: Money | None = None
    name: str | None = None
    """The name of the member or business that is the target."""
    changed_fields: list[Annotated[str, AfterValidator(to_camel)]] = Field(default_factory=list)
    """The JSON names of the fields that an update changed."""
