"""Builds the activity rows that concern a customer or an entry."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from dueleaf.activity.actions import ActivityAction, ActivityParameters, TargetType
from dueleaf.activity.service import NewActivity
from dueleaf.ledger.models import Customer

# A bounce is absent, since its target is the bounce entry: the one that an undo reverses.
CHEQUE_ACTIONS = {
    ActivityAction.CHEQUE_RECORDED,
    ActivityAction.CHEQUE_CLEARED,
    ActivityAction.CHEQUE_CANCELLED,
}


def build_customer_activity(
    action: ActivityAction, customer_id: UUID, name: str, changed_fields: Sequence[str] = ()
) -> NewActivity:
    parameters = ActivityParameters(
        customer_id=customer_id, customer_name=name, changed_fields=list(changed_fields)
    )
    return NewActivity(action, TargetType.CUSTOMER, customer_id, parameters)


def build_money_activity(
    action: ActivityAction, target_id: UUID, customer: Customer, amount: Decimal
) -> NewActivity:
    target_type = TargetType.CHEQUE if action in CHEQUE_ACTIONS else TargetType.ENTRY
    parameters = ActivityParameters(
        customer_id=customer.id, customer_name=customer.name, amount=amount
    )
    return NewActivity(action, target_type, target_id, parameters)
