"""Fills a field if the likely sentences fit the audio and agree on it, or else offers choices."""

import math
from collections import defaultdict
from collections.abc import Callable, Mapping, Sequence
from datetime import date
from typing import NamedTuple, TypeVar
from uuid import UUID

from dueleaf.parsing.customers import MAX_SUGGESTION_COUNT
from dueleaf.parsing.transaction import MAX_CHOICE_COUNT, Choice, ParsedTransaction
from dueleaf.recognition.speech.language_data import Scoring

_MIN_CHOICE_PROBABILITY = 0.001
# Noise resembles some numbers slightly. They are offered only if a verb or a number is this likely.
_MIN_SPEECH_PROBABILITY = 0.5
# A card with no date is recorded today, so a less likely "yesterday" is not asked about.
_MIN_DATE_CHOICE_PROBABILITY = 0.2
# The phone network's cost at which a sentence is as likely misheard as not: a constant, and an
# increment for each phone.
_MISFIT_BASE_COST, _MISFIT_PHONE_COST = 5, 2.1

Value = TypeVar("Value")


class Reading(NamedTuple):
    """`cost` is a negative log-probability, less a constant."""

    transaction: ParsedTransaction
    cost: float


def compute_fit_probability(network_cost: float, phone_count: int) -> float:
    """Return how likely a sentence is by its own cost, regardless of the other sentences.

    If noise hides the words, the search misses the right sentence, and wrong ones may all agree.
    """
    excess_cost = network_cost - _MISFIT_BASE_COST - _MISFIT_PHONE_COST * phone_count
    # The logistic function, in a form that cannot overflow.
    return (1 - math.tanh(excess_cost / 2)) / 2


def combine_readings(
    readings: Sequence[Reading], fit_probability: float, scoring: Scoring, today: date
) -> ParsedTransaction:
    """A low `fit_probability`, that of the likeliest sentence, turns the fields into choices."""

    def find_field_value(totals: Mapping[Value, float], min_probability: float) -> Value | None:
        scaled_totals = {value: total * fit_probability for value, total in totals.items()}
        return _find_likely_value(scaled_totals, min_probability)

    probabilities = _compute_probabilities(readings, scoring)
    # "Sam took the van" names a customer but is no entry, so the customer is only suggested.
    commands = {item: value for item, value in probabilities.items() if item.type and item.amount}
    types = _sum_by_value(probabilities, lambda item: item.type)
    amounts = _sum_by_value(probabilities, lambda item: item.amount)
    customer_ids = _sum_by_value(commands, lambda item: item.customer_id)
    methods = _sum_by_value(commands, lambda item: item.payment_method)
    days = _sum_by_value(commands, lambda item: item.occurred_on)

    transaction_type = find_field_value(types, scoring.min_type_probability)
    amount = find_field_value(amounts, scoring.min_amount_probability)
    customer_id = find_field_value(customer_ids, scoring.min_customer_probability)
    occurred_on = find_field_value(days, scoring.min_amount_probability)

    choices = []
    if amount is None and sum(types.values()) + sum(amounts.values()) >= _MIN_SPEECH_PROBABILITY:
        choices = [Choice("amount", value) for value in amounts][:MAX_CHOICE_COUNT]
    # A sentence with no type also becomes an entry, once the owner chooses one.
    spoken_days = _sum_by_value(probabilities, lambda item: item.occurred_on)
    possible_day = _find_likely_value(spoken_days, _MIN_DATE_CHOICE_PROBABILITY)
    if occurred_on is None and possible_day and possible_day != today:
        choices += [Choice("occurred_on", possible_day), Choice("occurred_on", today)]
    names = {item.customer_id: item.customer_name for item in commands}
    suggested_ids = [] if customer_id else _list_customer_ids(probabilities)
    return ParsedTransaction(
        customer_name=names[customer_id] if customer_id else None,
        customer_id=customer_id,
        type=transaction_type,
        amount=amount,
        payment_method=find_field_value(methods, scoring.min_type_probability),
        occurred_on=occurred_on,
        suggested_customer_ids=tuple(suggested_ids[:MAX_SUGGESTION_COUNT]),
        choices=tuple(choices),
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


def _sum_by_value(
    probabilities: Mapping[ParsedTransaction, float],
    get_value: Callable[[ParsedTransaction], Value | None],
) -> dict[Value, float]:
    """Return the probability of each value that is worth offering, likeliest first."""
    totals: dict[Value, float] = defaultdict(float)
    for transaction, probability in probabilities.items():
        if (value := get_value(transaction)) is not None:
            totals[value] += probability
    values = sorted(totals, key=totals.__getitem__, reverse=True)
    return {value: totals[value] for value in values if totals[value] >= _MIN_CHOICE_PROBABILITY}


def _find_likely_value(totals: Mapping[Value, float], min_probability: float) -> Value | None:
    return next((value for value, total in totals.items() if total >= min_probability), None)


def _list_customer_ids(probabilities: Mapping[ParsedTransaction, float]) -> list[UUID]:
    """A name that several customers have stands for each of them."""
    groups = (
        [item.customer_id] if item.customer_id else item.suggested_customer_ids
        for item, probability in probabilities.items()
        if probability >= _MIN_CHOICE_PROBABILITY
    )
    return list(dict.fromkeys(customer_id for group in groups for customer_id in group))
