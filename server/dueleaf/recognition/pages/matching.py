"""Matches a written name to a customer, by how well each similar name explains the ink."""

from collections.abc import Sequence

import numpy as np

from dueleaf.parsing.customers import (
    MAX_SUGGESTION_COUNT,
    CustomerMatch,
    CustomerMatcher,
    KnownCustomer,
)
from dueleaf.parsing.names import normalize_name
from dueleaf.recognition.pages.entries import Entry
from dueleaf.recognition.text.alphabet import (
    ALPHABET,
    CLASS_INDEXES,
    encode_text,
    reverse_if_right_to_left,
)
from dueleaf.recognition.text.ctc import compute_log_likelihood

# Differences of log-likelihood: from the unaided reading, and from the next best customer.
_MAX_READING_DEFICIT = 2.0
_MIN_RUNNER_UP_DEFICIT = 4.0

# Adds each class's probability to that of its normalised letter, and punctuation's to the blank.
_NORMALIZATION_MATRIX = np.eye(len(ALPHABET))[
    [CLASS_INDEXES.get(normalize_name(character), 0) for character in ALPHABET]
]


def score_name(entry: Entry, name: str) -> float:
    """Return the log-likelihood that the entry's name is some spelling of `name`."""
    key = reverse_if_right_to_left(normalize_name(name))
    if not entry.name_words or not set(key) <= CLASS_INDEXES.keys():
        return -np.inf
    frames = np.vstack([word.frames for word in entry.name_words])
    return compute_log_likelihood(frames @ _NORMALIZATION_MATRIX, encode_text(key))


def match_customers(
    entries: list[Entry], customers: Sequence[KnownCustomer]
) -> list[CustomerMatch]:
    customers_by_id = {customer.id: customer for customer in customers}
    text_matches = CustomerMatcher(customers).match_full_names([entry.name for entry in entries])
    matches = []
    for entry, match in zip(entries, text_matches, strict=True):
        candidate_ids = filter(None, [match.customer_id, *match.suggested_customer_ids])
        candidates = [customers_by_id[candidate_id] for candidate_id in candidate_ids]
        matches.append(_rank_candidates(entry, candidates) if candidates else match)
    return matches


def _rank_candidates(entry: Entry, candidates: list[KnownCustomer]) -> CustomerMatch:
    scores = {candidate: score_name(entry, candidate.name) for candidate in candidates}
    best, *others = sorted(candidates, key=lambda candidate: -scores[candidate])
    # One letter separates many first names, so a single word must have been read exactly.
    is_close = normalize_name(best.name) == normalize_name(entry.name) or (
        len(entry.name_words) > 1
        and scores[best] > score_name(entry, entry.name) - _MAX_READING_DEFICIT
    )
    other_ids = tuple(other.id for other in others)
    if is_close and all(scores[other] < scores[best] - _MIN_RUNNER_UP_DEFICIT for other in others):
        return CustomerMatch(best.id, other_ids)
    return CustomerMatch(None, (best.id, *other_ids)[:MAX_SUGGESTION_COUNT])
