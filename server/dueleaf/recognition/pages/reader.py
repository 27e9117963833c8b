"""Turns the rows of a notebook page into lines for the owner to check."""

import math
from collections.abc import Callable, Sequence
from dataclasses import replace
from decimal import Decimal
from statistics import median

import numpy as np

from dueleaf.core.geometry import BoundingBox
from dueleaf.parsing.customers import CustomerMatch, KnownCustomer
from dueleaf.recognition.pages.columns import extract_entries
from dueleaf.recognition.pages.entries import Entry
from dueleaf.recognition.pages.headings import (
    has_total_label,
    may_have_total_label,
    remove_headings,
)
from dueleaf.recognition.pages.matching import WrittenNameMatcher, score_name
from dueleaf.recognition.pages.notes import separate_notes
from dueleaf.recognition.results import PageLine
from dueleaf.recognition.text.amounts import list_named_currencies, read_amounts
from dueleaf.recognition.text.ink import TextBox
from dueleaf.recognition.text.scan import Row, list_words

# Below the first probability an amount is left empty; below the second it is flagged.
_MIN_AMOUNT_PROBABILITY = 0.08
_CONFIDENT_AMOUNT_PROBABILITY = 0.8
_CONFIDENT_NAME_PROBABILITY = 0.5
# Between these logits a line may be struck out: it is kept, and flagged.
_POSSIBLE_STRIKE_LOGIT = -1.5
_CERTAIN_STRIKE_LOGIT = 2.0
_MAX_NOISE_LENGTH = 2
# Allows for a misread digit among the amounts that a total adds up.
_TOTAL_TOLERANCE = 0.1


def read_page_lines(
    rows: list[Row],
    customers: Sequence[KnownCustomer],
    currency: str,
    locate_boxes: Callable[[list[TextBox]], BoundingBox],
) -> list[PageLine]:
    entries = [entry for entry in extract_entries(rows) if not _is_noise(entry)]
    entries = [
        entry
        for entry in remove_headings(entries)
        if _compute_strike_logit(entry) < _CERTAIN_STRIKE_LOGIT
    ]
    matcher = WrittenNameMatcher(customers)
    entries = _remove_totals(separate_notes(entries, matcher), currency)
    return [
        _build_line(
            entry,
            matcher.match_entry(entry),
            currency,
            locate_boxes([run.box for run in entry.runs]),
        )
        for entry in entries
    ]


def _is_noise(entry: Entry) -> bool:
    length = sum(len(word.text) for word in [*entry.name_words, *entry.numbers])
    return not (entry.name and entry.numbers) and length <= _MAX_NOISE_LENGTH


def _compute_strike_logit(entry: Entry) -> float:
    logits = [run.strike_logit for run in entry.runs]
    return float(np.average(logits, weights=[run.box.width for run in entry.runs]))


def _read_entry_amount(entry: Entry, currency: str) -> tuple[Decimal | None, float]:
    probabilities = read_amounts(entry.amount_word, currency) if entry.amount_word else {}
    if not probabilities:
        return None, 0
    amount, probability = max(probabilities.items(), key=lambda item: item[1])
    return amount if probability >= _MIN_AMOUNT_PROBABILITY else None, probability


def _remove_totals(entries: list[Entry], currency: str) -> list[Entry]:
    """A total needs a fitting label and a fitting amount, since "Sam" may be misread as "Sum"."""
    debts: list[Entry] = []
    amounts: list[Decimal] = []
    for entry in entries:
        amount, _ = _read_entry_amount(entry, currency)
        is_large = amount is None or not amounts or amount >= median(amounts)
        is_sum = len(amounts) > 1 and math.isclose(
            amount or 0, sum(amounts), rel_tol=_TOTAL_TOLERANCE
        )
        if (is_large and has_total_label(entry)) or (is_sum and may_have_total_label(entry)):
            continue
        is_exact_sum = is_sum and amount == sum(amounts)
        may_be_total = entry is entries[-1] and (
            is_exact_sum or (is_large and may_have_total_label(entry))
        )
        needs_review = may_be_total or has_total_label(entry)
        debts.append(replace(entry, has_uncertain_layout=True) if needs_review else entry)
        amounts.append(amount or Decimal(0))
    return debts


def _has_other_currency(entry: Entry, currency: str) -> bool:
    return any(
        (codes := list_named_currencies(word.text)) and currency not in codes
        for word in list_words(entry.runs)
        if word.has_letters and word not in entry.name_words
    )


def _build_line(entry: Entry, match: CustomerMatch, currency: str, box: BoundingBox) -> PageLine:
    amount, amount_probability = _read_entry_amount(entry, currency)
    # A payment is expected to come from an existing customer.
    is_name_certain = match.customer_id is not None or (
        not (match.suggested_customer_ids or entry.is_payment)
        and math.exp(score_name(entry, entry.name)) >= _CONFIDENT_NAME_PROBABILITY
    )
    is_amount_certain = (
        amount_probability >= _CONFIDENT_AMOUNT_PROBABILITY
        and len(entry.numbers) == 1
        and not _has_other_currency(entry, currency)
    )
    # An illegible note may be a payment word.
    is_type_certain = entry.is_payment or all(
        word.compute_probability() >= _CONFIDENT_NAME_PROBABILITY for word in entry.note_words
    )
    may_be_struck = any(run.strike_logit > _POSSIBLE_STRIKE_LOGIT for run in entry.runs)
    needs_review = (
        not (is_name_certain and is_amount_certain and is_type_certain)
        or may_be_struck
        or entry.has_uncertain_layout
    )
    return PageLine(
        entry.name,
        amount,
        box,
        match.customer_id,
        match.suggested_customer_ids,
        needs_review,
        note=entry.note or None,
        is_payment=entry.is_payment,
    )
