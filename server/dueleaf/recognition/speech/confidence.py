"""Fills a field only if the likely sentences agree on it."""

import math
from collections import defaultdict
from collections.abc import Callable, Mapping, Sequence
from typing import NamedTuple, TypeVar
from uuid import UUID

from dueleaf.parsing.customers import MAX_SUGGESTION_COUNT
from dueleaf.parsing.transaction import ParsedTransaction
from dueleaf.recognition.speech.language_data import Scoring

HEARD_FIELDS = ("customer_id", "type", "amount", "occurred_on")
_MIN_SUGGESTION_PROBABILITY = 0.001

Value = TypeVar("Value")


class Reading(NamedTuple):
    """`cost` is a negative log-probability, less a constant."""

    transaction: ParsedTransaction
    cost: float


def keep_confident_fields(readings: Sequence[Reading], scoring: Scoring) -> ParsedTransaction:
    probabilities = _compute_probabilities(readings, scoring)
    min_probability = scoring.min_probability
    transaction_type = _find_likely_value(probabilities, lambda item: item.type, min_probability)
    # "Sam took the van" names a customer but is no entry, so the customer is only suggested.
    commands = {
        item: probability
        for item, probability in probabilities.items()
        if transaction_type and item.type and item.amount
    }
    customer_id = _find_likely_value(
        commands, lambda item: item.customer_id, scoring.min_customer_probability
    )
    names = {item.customer_id: item.customer_name for item in commands}
    suggested_ids = [] if customer_id else _list_customer_ids(probabilities)
    return ParsedTransaction(
        customer_name=names[customer_id] if customer_id else None,
        customer_id=customer_id,
        type=transaction_type,
        amount=_find_likely_value(probabilities, lambda item: item.amount, min_probability),
        occurred_on=_find_likely_value(commands, lambda item: item.occurred_on, min_probability),
        suggested_customer_ids=tuple(suggested_ids[:MAX_SUGGESTION_COUNT]),
    )


def _compute_probabilities(
    readings: Sequence[Reading], scoring: Scoring
) -> dict[ParsedTransaction, float]:
    """Return the probability of each distinct transaction, likeliest first."""
    min_cost = min(reading.cost for reading in readings)
    weights: dict[ParsedTransaction, float] = defaultdict(float)
    for transaction, cost in readings:
        prior = 1 if transaction.type else scoring.no_type_prior
        weights[transaction] += prior * math.exp(min_cost - cost)
    transactions = sorted(weights, key=weights.__getitem__, reverse=True)
    return {item: weights[item] / sum(weights.values()) for item in transactions}


def _find_likely_value(
    probabilities: Mapping[ParsedTransaction, float],
    get_value: Callable[[ParsedTransaction], Value | None],
    min_probability: float,
) -> Value | None:
    totals: dict[Value | None, float] = defaultdict(float)
    for transaction, probability in probabilities.items():
        totals[get_value(transaction)] += probability
    return next((value for value, total in totals.items() if total >= min_probability), None)


def _list_customer_ids(probabilities: Mapping[ParsedTransaction, float]) -> list[UUID]:
    """A name that several customers have stands for each of them."""
    groups = (
        [item.customer_id] if item.customer_id else item.suggested_customer_ids
        for item, probability in probabilities.items()
        if probability >= _MIN_SUGGESTION_PROBABILITY
    )
    return list(dict.fromkeys(customer_id for group in groups for customer_id in group))
