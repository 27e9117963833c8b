"""Finds the customer that a name refers to. A similar name is suggested, never preselected."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import accumulate, chain, islice
from uuid import UUID

import numpy as np
from rapidfuzz import fuzz, process

from dueleaf.parsing.names import split_name
from dueleaf.parsing.transliteration import get_script, is_transliteration

MAX_SUGGESTION_COUNT = 5
# RapidFuzz's ratio, 0 to 100. Three-letter names that differ in one letter score 67.
_MIN_SIMILARITY = 66
# Bounds the similarity matrix: 1,000 names by 5,000 customers is 5 MB.
_BATCH_SIZE = 1000


@dataclass(frozen=True)
class KnownCustomer:
    id: UUID
    name: str
    is_archived: bool = False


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
        self._keys_by_key_without_articles: dict[str, set[str]] = defaultdict(set)
        self._names_by_script: dict[str, list[tuple[UUID, list[str]]]] = defaultdict(list)
        self._archived_ids: set[UUID] = set()
        for customer in customers:
            if words := split_name(customer.name):
                self._index_customer(customer.id, words)
            if customer.is_archived:
                self._archived_ids.add(customer.id)

    def _index_customer(self, customer_id: UUID, words: list[str]) -> None:
        self._ids_by_full_name["".join(words)].append(customer_id)
        self._names_by_script[get_script(words[0])].append((customer_id, words))
        for key in accumulate(words):
            self._ids_by_leading_words[key].append(customer_id)
        if (short_words := _remove_articles(words)) != words:
            for key, short_key in zip(accumulate(words), accumulate(short_words), strict=True):
                self._keys_by_key_without_articles[short_key].add(key)
        keys = (key for index in range(len(words)) for key in accumulate(words[index:]))
        for key in dict.fromkeys(keys):
            self._ids_by_consecutive_words[key].append(customer_id)

    def has_full_name(self, words: Sequence[str]) -> bool:
        """Whether the normalised `words` are a customer's whole name."""
        return "".join(words) in self._ids_by_full_name

    def has_leading_words(self, words: Sequence[str]) -> bool:
        """Whether a customer's name starts with the normalised `words`."""
        ids = self._ids_by_leading_words.get(self._find_key(words), [])
        if ids and len(words) > 1 and len(words[-1]) == 1:
            # "Shop A" is a name, but "Sam I" is not a spelling of "Sami".
            return ids[0] in self._ids_by_leading_words.get("".join(words[:-1]), [])
        return bool(ids)

    def match_full_names(self, names: Sequence[str]) -> list[CustomerMatch]:
        """Match the rows of a list. Only a whole name that one customer has is preselected."""
        keys = [self._find_key(split_name(name)) for name in names]
        similar_ids = _find_similar_ids(keys, self._ids_by_full_name)
        return [
            self._build_match(key, self._ids_by_full_name.get(key, []), ids)
            for key, ids in zip(keys, similar_ids, strict=True)
        ]

    def match_mention(self, name: str) -> CustomerMatch:
        """Match a name in a message, where a first name that no one else bears is enough."""
        key = self._find_key(split_name(name))
        candidate_ids = self._ids_by_full_name.get(key, [])
        # The whole name of an archived customer does not outrank a part of another's name.
        has_active_candidate = not self._archived_ids.issuperset(candidate_ids)
        if not has_active_candidate and key in self._ids_by_leading_words:
            candidate_ids = self._ids_by_consecutive_words[key]
        [similar_ids] = _find_similar_ids([key], self._ids_by_consecutive_words)
        for word in split_name(name):
            similar_ids += self._ids_by_leading_words.get(word, [])[:MAX_SUGGESTION_COUNT]
        if not candidate_ids:
            similar_ids = self._find_transliterated_ids(split_name(name)) + similar_ids
        return self._build_match(key, candidate_ids, similar_ids)

    def _find_transliterated_ids(self, words: Sequence[str]) -> list[UUID]:
        """Return the customers whose name starts like `words` in another script."""
        return [
            customer_id
            for script, names in self._names_by_script.items()
            if words and script != get_script(words[0])
            for customer_id, customer_words in names
            if all(map(is_transliteration, words, customer_words))
        ]

    def _find_key(self, words: Sequence[str]) -> str:
        """Join normalised `words`, in the form that a customer's name has if there is one."""
        key = "".join(words)
        if key in self._ids_by_leading_words:
            return key
        # Standard Arabic declines أبو علي as أبي علي and أبا علي.
        if len(words) > 1 and words[0] in ("ابي", "ابا"):
            return "".join(["ابو", *words[1:]])
        short_key = "".join(_remove_articles(words))
        keys = self._keys_by_key_without_articles.get(short_key, set())
        if short_key in self._ids_by_leading_words:
            keys = keys | {short_key}
        return next(iter(keys)) if len(keys) == 1 else key

    def _build_match(
        self, key: str, candidate_ids: list[UUID], similar_ids: list[UUID]
    ) -> CustomerMatch:
        customer_id = candidate_ids[0] if len(candidate_ids) == 1 else None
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
        best_ids = list(suggested_ids)[:MAX_SUGGESTION_COUNT]
        best_ids.sort(key=lambda suggested_id: suggested_id in self._archived_ids)
        return CustomerMatch(customer_id, tuple(best_ids))


def _remove_articles(words: Sequence[str]) -> list[str]:
    """فادي الزعبي is فادي زعبي. The first word keeps its article, since الأمل is not أمل."""
    return [*words[:1], *(word.removeprefix("ال") for word in words[1:])]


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
