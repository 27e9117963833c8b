"""Expands a language's rules and a business's names into a finite-state grammar."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain, count, pairwise

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.recognition.speech.language_data import LanguageData
from dueleaf.recognition.speech.phone_network import PHONES
from dueleaf.recognition.speech.pronunciation import get_first_choice_phones, pronounce_phrase

START_STATE, FINAL_STATE = 0, 1

# The phrase of speech outside the grammar, which is matched as any sequence of phones.
UNKNOWN_SPEECH = "…"
_ANY_PHONE = ["|".join(PHONES[1:])]

# Maps the first word of names to their endings: {"Sam": ["Cohen", "Haddad"]}.
Names = Mapping[str, Sequence[str]]
# Maps phrases to their pronunciations.
Lexicon = Mapping[str, Sequence[str]]


@dataclass(frozen=True)
class Transition:
    """`cost` is a negative log-probability. An empty `phrase` continues the previous one.

    `is_unknown` marks speech that is neither a word of the rules nor in a customer's name.
    """

    target: int
    phrase: str
    pronunciations: Sequence[str]
    cost: float
    is_unknown: bool = False


def group_names(customers: Sequence[KnownCustomer], language: LanguageData) -> Names:
    """Let a customer be called by the first word, the first two words or the whole name."""
    names: dict[str, list[str]] = defaultdict(list)
    for name in filter(str.strip, (customer.name for customer in customers)):
        first_word, *other_words = name.split()
        if pronounce_phrase(first_word, language, is_name=True):
            names[first_word] += [*other_words[:1], " ".join(other_words)]
        else:
            names[name] = []
    return {start: list(dict.fromkeys(filter(None, endings))) for start, endings in names.items()}


def _pronounce_names(names: Iterable[str], language: LanguageData) -> Lexicon:
    return {name: pronounce_phrase(name, language, is_name=True) for name in dict.fromkeys(names)}


def _remove_homophones(names: Lexicon, other_names: Lexicon) -> Lexicon:
    """A customer "Sara" could never be told from the common name "Sarah"."""
    other_phones = set(map(get_first_choice_phones, chain(*other_names.values())))
    return {
        name: pronunciations
        for name, pronunciations in names.items()
        if other_phones.isdisjoint(map(get_first_choice_phones, pronunciations))
    }


class Grammar:
    def __init__(self, language: LanguageData, customers: Sequence[KnownCustomer]) -> None:
        self._language = language
        self._transitions: dict[int, list[Transition]] = defaultdict(list)
        # The states that each state leads to without any speech.
        self._null_targets: dict[int, set[int]] = defaultdict(set)
        self._states = count(FINAL_STATE + 1)
        self._names = group_names(customers, language)
        self._name_parts = _pronounce_names(chain(self._names, *self._names.values()), language)
        self._common_names = _remove_homophones(
            _pronounce_names(language.common_names, language), self._name_parts
        )
        self._add_item("<sentence>", START_STATE, FINAL_STATE)

    def list_transitions(self, state: int) -> list[Transition]:
        sources = sorted(self._find_reachable_states(state))
        return [transition for source in sources for transition in self._transitions[source]]

    def is_final(self, state: int) -> bool:
        return FINAL_STATE in self._find_reachable_states(state)

    def _find_reachable_states(self, state: int) -> set[int]:
        return {state}.union(*map(self._find_reachable_states, self._null_targets[state]))

    def _add_item(self, item: str, source: int, target: int) -> None:
        if item.endswith("?"):
            self._null_targets[source].add(target)
            self._add_item(item.removesuffix("?"), source, target)
        elif item == "<name>":
            self._add_customer_names(source, target)
            self._add_other_names(source, target)
        elif item == "<unknown>":
            self._add_unknown_speech(source, target, self._language.costs.unknown_speech)
        elif item.startswith("<"):
            for items in self._language.rules[item.strip("<>")]:
                states = [source, *(next(self._states) for _ in items[1:]), target]
                for child_item, state_pair in zip(items, pairwise(states), strict=True):
                    self._add_item(child_item, *state_pair)
        else:
            pronunciations = pronounce_phrase(item, self._language)
            cost = self._language.get_cost(item)
            self._transitions[source].append(Transition(target, item, pronunciations, cost))

    def _add_customer_names(self, source: int, target: int) -> None:
        cost = self._language.costs.name_part
        for first_word, endings in self._names.items():
            middle = next(self._states)
            self._null_targets[middle].add(target)
            self._transitions[source].append(
                Transition(middle, first_word, self._name_parts[first_word], cost)
            )
            self._transitions[middle] = [
                Transition(target, ending, self._name_parts[ending], cost) for ending in endings
            ]

    def _add_other_names(self, source: int, target: int) -> None:
        """Without these, a person who is no customer would be heard as the nearest customer."""
        costs = self._language.costs
        middle = next(self._states)
        self._null_targets[middle].add(target)
        self._add_any_name_part(source, middle, costs.name_part + costs.other_name)
        self._add_any_name_part(middle, target, costs.name_part + costs.other_ending)

    def _add_any_name_part(self, source: int, target: int, cost: float) -> None:
        costs = self._language.costs
        self._transitions[source] += [
            Transition(target, part, pronunciations, cost)
            for part, pronunciations in self._name_parts.items()
            # Outside "Garage 24", the chat parser would read "24" as the amount.
            if not part.isdigit()
        ]
        self._transitions[source] += [
            Transition(target, name, pronunciations, cost + costs.common_name, is_unknown=True)
            for name, pronunciations in self._common_names.items()
        ]
        self._add_unknown_speech(source, target, cost + costs.rare_name)

    def _add_unknown_speech(self, source: int, target: int, cost: float) -> None:
        loop = next(self._states)
        phone_cost = self._language.costs.unknown_phone
        self._transitions[source].append(
            Transition(loop, UNKNOWN_SPEECH, _ANY_PHONE, cost, is_unknown=True)
        )
        self._transitions[loop].append(
            Transition(loop, "", _ANY_PHONE, phone_cost, is_unknown=True)
        )
        self._null_targets[loop].add(target)
