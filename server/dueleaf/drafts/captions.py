"""Combines what a cheque's photo shows with what its caption says."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from decimal import Decimal
from typing import TypeVar

from dueleaf.cheques.duplicates import build_number_key, is_same_bank
from dueleaf.parsing.transaction import (
    MAX_CHOICE_COUNT,
    Choice,
    ChoiceField,
    ParsedTransaction,
    TransactionType,
)
from dueleaf.recognition.results import ChequeReading

ValueT = TypeVar("ValueT", Decimal, date)

_CHEQUE_TYPES = ("cheque_bounce", "cheque_clear", "cheque")


def build_cheque_transaction(
    reading: ChequeReading, caption: ParsedTransaction
) -> ParsedTransaction:
    """Either source fills a field that the other lacks. Where they differ, the card asks."""
    choices = [*reading.choices, *caption.choices]
    amount, amount_choices = _combine_values("amount", reading.amount, caption.amount, choices)
    if caption.has_foreign_amount:
        amount, amount_choices = None, []
    due_date, date_choices = _combine_values(
        "due_date", reading.due_date, caption.due_date, choices
    )
    bank, number = reading.bank or caption.bank, reading.number or caption.number
    if bank and caption.bank and not is_same_bank(bank, caption.bank):
        bank = None
    if number and caption.number and build_number_key(number) != build_number_key(caption.number):
        number = None
    cheque_type, type_choices = _find_type(caption)
    other_choices = [choice for choice in choices if choice.field in ("customer_id", "occurred_on")]
    return replace(
        caption,
        type=cheque_type,
        category=None,
        payment_method=None,
        amount=amount,
        calculation=None,
        bank=bank,
        number=number,
        due_date=due_date,
        choices=(*amount_choices, *date_choices, *type_choices, *other_choices),
    )


def _find_type(caption: ParsedTransaction) -> tuple[TransactionType | None, list[Choice]]:
    """A new cheque credits the customer, so it is the default only without a caption."""
    if caption == ParsedTransaction():
        return "cheque", []
    if caption.type in _CHEQUE_TYPES:
        return caption.type, []
    return None, [Choice("type", cheque_type) for cheque_type in _CHEQUE_TYPES]


def _combine_values(
    field: ChoiceField,
    photo_value: ValueT | None,
    caption_value: ValueT | None,
    choices: Sequence[Choice],
) -> tuple[ValueT | None, list[Choice]]:
    """Return the value that no source contradicts, or else the choices for `field`."""
    values = [value for value in (photo_value, caption_value) if value is not None]
    candidates = {choice.value: choice for choice in choices if choice.field == field}
    if len(set(values)) == 1 and (not candidates or values[0] in candidates):
        return values[0], []
    merged = {value: Choice(field, value) for value in values} | candidates
    return None, list(merged.values())[:MAX_CHOICE_COUNT]
