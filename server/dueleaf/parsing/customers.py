"""Finds the customer that a name refers to. A similar name is suggested, never preselected."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import accumulate, chain, islice
from uuid import UUID

import numpy as np
from rapidfuzz import fuzz, process

from dueleaf.parsing.names import normalize_name, split_name

MAX_SUGGESTION_COUNT = 5
# RapidFuzz's ratio, 0 to 100. Three-letter names that differ in one letter score 67.
_MIN_SIMILARITY = 66
# Bounds the similarity matrix: 1,000 names by 5,000 customers is 5 MB.
_BATCH_SIZE = 1000


@dataclass(frozen=True)
class KnownCustomer:
    id: UUID
    name: str


@dataclass(frozen=True)
class CustomerMatch:
    """`suggested_customer_ids` is ordered best first and excludes `customer_id`."""

    customer_id: UUID | None = None
    suggested_customer_ids: tuple[UUID, ...] = ()


class CustomerMatcher:
    def __init__(self, customers: Iterable[KnownCustomer]) -> None:
        self._ids_by_full_name: dict[str, list[UUID]] = defaultdict(list)
        self._ids_by_leading_words: dict[str, list[UUID]] = defaultdict(list)
        self._ids_by_consecutive_words: dict[str, list[UUID]] = defaultdict(list)
        for customer in customers:
            if words := split_name(customer.name):
                self._index_customer(customer.id, words)

    def _index_customer(self, customer_id: UUID, words: list[str]) -> None:
        self._ids_by_full_name["".join(words)].append(customer_id)
        for key in accumulate(words):
            self._ids_by_leading_words[key].append(customer_id)
        keys = (key for index in range(len(words)) for key in accumulate(words[index:]))
        for key in dict.fromkeys(keys):
            self._ids_by_consecutive_words[key].append(customer_id)

    def has_full_name(self, words: Sequence[str]) -> bool:
        """Whether the normalised `words` are a customer's whole name."""
        return "".join(words) in self._ids_by_full_name

    def has_leading_words(self, words: Sequence[str]) -> bool:
        """Whether a customer's name starts with the normalised `words`."""
        ids = self._ids_by_leading_words.get(self._build_mention_key(words), [])
        if ids and len(words) > 1 and len(words[-1]) == 1:
            # "Shop A" is a name, but "Sam I" is not a spelling of "Sami".
            return ids[0] in self._ids_by_leading_words.get("".join(words[:-1]), [])
        return bool(ids)

    def match_full_names(self, names: Sequence[str]) -> list[CustomerMatch]:
        """Match the rows of a list. Only a whole name that one customer has is preselected."""
        keys = [normalize_name(name) for name in names]
        similar_ids = _find_similar_ids(keys, self._ids_by_full_name)
        return [
            self._build_match(key, self._ids_by_full_name.get(key, []), ids)
            for key, ids in zip(keys, similar_ids, strict=True)
        ]

    def match_mention(self, name: str) -> CustomerMatch:
        """Match a name in a message, where a first name that no one else bears is enough."""
        key = self._build_mention_key(split_name(name))
        plausible_ids = self._ids_by_full_name.get(key, [])
        if not plausible_ids and key in self._ids_by_leading_words:
            plausible_ids = self._ids_by_consecutive_words[key]
        [similar_ids] = _find_similar_ids([key], self._ids_by_consecutive_words)
        for word in split_name(name):
            similar_ids += self._ids_by_leading_words.get(word, [])[:MAX_SUGGESTION_COUNT]
        return self._build_match(key, plausible_ids, similar_ids)

    def _build_mention_key(self, words: Sequence[str]) -> str:
        """Join normalised `words`. Standard Arabic declines أبو علي as أبي علي and أبا علي."""
        key = "".join(words)
        if len(words) > 1 and words[0] in ("ابي", "ابا") and key not in self._ids_by_leading_words:
            return "".join(["ابو", *words[1:]])
        return key

    def _build_match(
        self, key: str, plausible_ids: list[UUID], similar_ids: list[UUID]
    ) -> CustomerMatch:
        customer_id = plausible_ids[0] if len(plausible_ids) == 1 else None
        ranked_groups = (
            self._ids_by_full_name.get(key, []),
            self._ids_by_leading_words.get(key, []),
            self._ids_by_consecutive_words.get(key, []),
            similar_ids,
        )
        suggested_ids = dict.fromkeys(
            candidate_id
            for group in ranked_groups
            for candidate_id in group[: MAX_SUGGESTION_COUNT + 1]
            if candidate_id != customer_id
        )
        return CustomerMatch(customer_id, tuple(suggested_ids)[:MAX_SUGGESTION_COUNT])


def _find_similar_ids(keys: list[str], ids_by_key: dict[str, list[UUID]]) -> list[list[UUID]]:
    """Return, for each of `keys`, the ids under the most similar keys of `ids_by_key`."""
    choices = list(ids_by_key)
    similar_ids = []
    for start in range(0, len(keys), _BATCH_SIZE):
        for scores in process.cdist(
            keys[start : start + _BATCH_SIZE],
            choices,
            scorer=fuzz.ratio,
            score_cutoff=_MIN_SIMILARITY,
            dtype=np.int8,
        ):
            indexes = np.flatnonzero(scores)
            ranked_indexes = indexes[np.argsort(-scores[indexes], kind="stable")]
            ranked_ids = chain.from_iterable(ids_by_key[choices[index]] for index in ranked_indexes)
            similar_ids.append(list(islice(ranked_ids, MAX_SUGGESTION_COUNT + 1)))
    return similar_ids
