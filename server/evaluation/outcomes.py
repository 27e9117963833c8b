"""Compares a card with its labels."""

from collections.abc import Mapping
from typing import Literal, get_args
from uuid import UUID

from dueleaf.parsing.transaction import ParsedTransaction

# Without the fields that are empty.
Fields = dict[str, str]
Outcome = Literal["right", "one_tap", "incomplete", "wrong"]
# From best to worst.
OUTCOMES: tuple[Outcome, ...] = get_args(Outcome)

_PLAIN_FIELDS = ("payment_method", "amount", "occurred_on", "bank", "number", "due_date")
# A card without a type always offers these.
_DEFAULT_CHOICES = {("type", "debt"), ("type", "payment")}


def get_filled_fields(transaction: ParsedTransaction) -> Fields:
    """A return or a discount has its category as its type, so that a plain payment is wrong."""
    fields: dict[str, object] = {
        "customer" if transaction.customer_id else "unknown_name": transaction.customer_name,
        "type": transaction.category or transaction.type,
        **{field: getattr(transaction, field) for field in _PLAIN_FIELDS},
    }
    return {field: str(value) for field, value in fields.items() if value is not None}


def score_card(
    transaction: ParsedTransaction, expected: Fields, names_by_id: Mapping[UUID, str]
) -> Outcome:
    """Return "one_tap" if one field is empty and the card offers its expected value."""
    actual = get_filled_fields(transaction)
    if actual == expected:
        return "right"
    if any(value != expected.get(field) for field, value in _omit_name(actual).items()):
        return "wrong"
    choices = {
        *_DEFAULT_CHOICES,
        *((choice.field, str(choice.value)) for choice in transaction.choices),
        *(("customer", names_by_id[item]) for item in transaction.suggested_customer_ids),
    }
    missing_values = expected.items() - actual.items()
    return "one_tap" if len(missing_values) == 1 and missing_values <= choices else "incomplete"


def _omit_name(fields: Fields) -> Fields:
    """An unknown name is no value: the owner has to choose to create that customer."""
    return {field: value for field, value in fields.items() if field != "unknown_name"}
