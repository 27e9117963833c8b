"""Builds the activity rows that concern a customer or an entry."""

from collections.abc import Sequence
from decimal import Decimal
from typing import get_args
from uuid import UUID

from dueleaf.activity.actions import ActivityAction, ActivityParameters, FieldChange, TargetType
from dueleaf.activity.service import NewActivity
from dueleaf.ledger.models import Customer, Entry
from dueleaf.ledger.new_entry import NewEntry
from dueleaf.ledger.schemas import ChequeAction

# A bounce is absent, since its target is the bounce entry: the one that an undo reverses.
CHEQUE_ACTIONS = set(get_args(ChequeAction)) - {
    ActivityAction.CHEQUE_BOUNCED,
    ActivityAction.CHEQUE_BOUNCE_UNDONE,
}


def build_customer_activity(
    action: ActivityAction, customer_id: UUID, name: str, changes: Sequence[FieldChange] = ()
) -> NewActivity:
    parameters = ActivityParameters(
        customer_id=customer_id,
        customer_name=name,
        changed_fields=[change.field for change in changes],
        changes=list(changes),
    )
    return NewActivity(action, TargetType.CUSTOMER, customer_id, parameters)


def build_money_activity(
    action: ActivityAction, target_id: UUID, customer: Customer, amount: Decimal, **details: object
) -> NewActivity:
    """`details` are further fields of `ActivityParameters`."""
    target_type = TargetType.CHEQUE if action in CHEQUE_ACTIONS else TargetType.ENTRY
    parameters = ActivityParameters(
        customer_id=customer.id, customer_name=customer.name, amount=amount, **details
    )
    return NewActivity(action, target_type, target_id, parameters)


def build_entry_activity(
    action: ActivityAction,
    entry: Entry | NewEntry,
    customer: Customer,
    changes: Sequence[FieldChange] = (),
) -> NewActivity:
    return build_money_activity(
        action,
        entry.id,
        customer,
        entry.amount,
        occurred_on=entry.occurred_on,
        note=entry.note or None,
        category=entry.category,
        payment_method=entry.payment_method,
        changes=list(changes),
    )
