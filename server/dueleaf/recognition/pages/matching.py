"""Matches a written name to a customer, by how well each similar name explains the ink."""

from collections.abc import Sequence
from uuid import UUID

import numpy as np
from rapidfuzz import fuzz, process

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
from dueleaf.recognition.text.words import Word

# Differences of log-likelihood: from the unaided reading, and from the next best customer.
_MAX_READING_DEFICIT = 2.5
_MAX_SUGGESTION_DEFICIT = 7.0
_MIN_RUNNER_UP_DEFICIT = 4.0
_MIN_INEXACT_NAME_LENGTH = 5
# Bounds the names that are scored against the ink. The similarity is RapidFuzz's ratio, 0 to 100.
_NEAREST_COUNT = 10
_MIN_NEAREST_SIMILARITY = 40

# Adds each class's probability to that of its normalised letter, and punctuation's to the blank.
_NORMALIZATION_MATRIX = np.eye(len(ALPHABET))[
    [CLASS_INDEXES.get(normalize_name(character), 0) for character in ALPHABET]
]


def score_words(words: list[Word], text: str) -> float:
    """Return the log-likelihood that `words`, given left to right, are some spelling of `text`."""
    key = reverse_if_right_to_left(normalize_name(text))
    if not words or not set(key) <= CLASS_INDEXES.keys():
        return -np.inf
    frames = np.vstack([word.frames for word in words])
    return compute_log_likelihood(frames @ _NORMALIZATION_MATRIX, encode_text(key))


def score_name(entry: Entry, name: str) -> float:
    return score_words(entry.name_words, name)


class WrittenNameMatcher:
    def __init__(self, customers: Sequence[KnownCustomer]) -> None:
        self._keys_by_id = {customer.id: normalize_name(customer.name) for customer in customers}
        self._text_matcher = CustomerMatcher(customers)

    def match_entry(self, entry: Entry) -> CustomerMatch:
        deficits = self._compute_deficits(entry) if entry.name else {}
        if not deficits:
            return CustomerMatch()
        best_id, *other_ids = sorted(deficits, key=deficits.__getitem__)
        best_key = self._keys_by_id[best_id]
        # One letter separates many short names, so those must have been read exactly.
        is_close = best_key == normalize_name(entry.name) or (
            len(best_key) >= _MIN_INEXACT_NAME_LENGTH and deficits[best_id] < _MAX_READING_DEFICIT
        )
        min_other_deficit = deficits[best_id] + _MIN_RUNNER_UP_DEFICIT
        if is_close and all(deficits[other_id] > min_other_deficit for other_id in other_ids):
            return CustomerMatch(best_id, tuple(other_ids[:MAX_SUGGESTION_COUNT]))
        return CustomerMatch(None, (best_id, *other_ids)[:MAX_SUGGESTION_COUNT])

    def _compute_deficits(self, entry: Entry) -> dict[UUID, float]:
        """Return the deficit of each customer whose name resembles the reading or fits the ink."""
        [match] = self._text_matcher.match_full_names([entry.name])
        similar_ids = list(filter(None, [match.customer_id, *match.suggested_customer_ids]))
        nearest = process.extract(
            normalize_name(entry.name),
            self._keys_by_id,
            scorer=fuzz.ratio,
            limit=_NEAREST_COUNT,
            score_cutoff=_MIN_NEAREST_SIMILARITY,
        )
        reading_score = sum(score_words([word], word.text) for word in entry.name_words)
        deficits = {
            customer_id: reading_score - score_name(entry, self._keys_by_id[customer_id])
            for customer_id in dict.fromkeys([*similar_ids, *(key for _, _, key in nearest)])
        }
        return {
            customer_id: deficit
            for customer_id, deficit in deficits.items()
            if customer_id in similar_ids or deficit < _MAX_SUGGESTION_DEFICIT
        }
