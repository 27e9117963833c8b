"""What an activity row stores. The app renders it in the reader's language."""

from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from dueleaf.core.categories import EntryCategory, PaymentMethod
from dueleaf.core.money import Money
from dueleaf.core.schemas import ResponseSchema


class ActivityAction(StrEnum):
    DEBT_RECORDED = auto()
    DEBT_UNDONE = auto()
    PAYMENT_RECORDED = auto()
    PAYMENT_UNDONE = auto()
    ENTRY_CORRECTED = auto()
    CHEQUE_RECORDED = auto()
    CHEQUE_CANCELLED = auto()
    CHEQUE_DEPOSITED = auto()
    CHEQUE_ENDORSED = auto()
    CHEQUE_RETRIEVED = auto()
    CHEQUE_RESCHEDULED = auto()
    CHEQUE_UPDATED = auto()
    CHEQUE_CORRECTED = auto()
    CHEQUE_CLEARED = auto()
    CHEQUE_BOUNCED = auto()
    CHEQUE_BOUNCE_UNDONE = auto()
    CHEQUE_REPLACED = auto()
    PHOTO_ATTACHED = auto()
    CUSTOMER_CREATED = auto()
    CUSTOMER_UPDATED = auto()
    CUSTOMER_ARCHIVED = auto()
    CUSTOMER_RESTORED = auto()
    CUSTOMER_MERGED = auto()
    REMINDER_SENT = auto()
    REMINDERS_ENABLED = auto()
    STATEMENT_LINK_REPLACED = auto()
    DRAFT_REJECTED = auto()
    MEMBER_INVITED = auto()
    MEMBER_JOINED = auto()
    MEMBER_RENAMED = auto()
    MEMBER_REMOVED = auto()
    MEMBER_LEFT = auto()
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


FieldName = Annotated[str, AfterValidator(to_camel)]


def _serialize_value(value: object) -> object:
    return f"{value:.2f}" if isinstance(value, Decimal) else to_jsonable_python(value)


FieldValue = Annotated[str | bool | int | None, BeforeValidator(_serialize_value)]


class FieldChange(ResponseSchema):
    """A field's name and values, as they are in the JSON of its record."""

    field: FieldName
    old_value: FieldValue
    new_value: FieldValue


def list_changes(
    old_values: Mapping[str, object], new_values: Mapping[str, object]
) -> list[FieldChange]:
    return [
        FieldChange(field=name, old_value=old_values[name], new_value=value)
        for name, value in new_values.items()
        if value != old_values[name]
    ]


class ActivityParameters(ResponseSchema):
    """The values that an action's text names, as they were at the time."""

    customer_id: UUID | None = None
    customer_name: str | None = None
    amount: Money | None = None
    occurred_on: date | None = None
    note: str | None = None
    category: EntryCategory | None = None
    payment_method: PaymentMethod | None = None
    cheque_number: str | None = None
    endorsee_name: str | None = None
    reason: str | None = None
    """Why a cheque bounced."""
    fee_amount: Money | None = None
    name: str | None = None
    """The name of the member or business that is the target, or of a merged duplicate."""
    changed_fields: list[FieldName] = Field(default_factory=list)
    """The JSON names of the fields that an update changed."""
    changes: list[FieldChange] = Field(default_factory=list)
    """The old and new values of an edit or a correction. A row may have only `changedFields`."""
