"""Expands a language's rules and a business's names into the transitions of a grammar."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from itertools import chain, count, pairwise

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.recognition.speech.decoder import FINAL_STATE, START_STATE, Transition
from dueleaf.recognition.speech.language_data import LanguageData
from dueleaf.recognition.speech.pronunciation import pronounce_phrase

# Stands for speech outside the grammar, which is matched as any sequence of _UNKNOWN_PHONES.
UNKNOWN = "<unknown>"
_UNKNOWN_PHONES = ("AA", "EH", "IY", "OW", "ER", "L", "N", "D", "K", "F", "S", "SH", "+SPN+")

# Shared among the names, which bounds the search for a business with many customers.
_MAX_NAME_PRONUNCIATION_COUNT = 4000

# Maps the first word of names to their endings: {"Sam": ["Cohen", "Haddad"]}. The two parts are
# separate words of the grammar, so any pronunciation of one combines with any of the other.
Names = Mapping[str, Sequence[str]]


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


def pronounce_name_parts(names: Names, language: LanguageData) -> dict[str, list[str]]:
    parts = [*names, *chain.from_iterable(names.values())]
    limit = 1 + _MAX_NAME_PRONUNCIATION_COUNT // (len(parts) + 1)
    return {part: pronounce_phrase(part, language, is_name=True)[:limit] for part in parts}


def build_grammar(language: LanguageData, names: Names) -> list[Transition]:
    builder = _GrammarBuilder(language, names)
    builder.add_item("<sentence>", START_STATE, FINAL_STATE)
    return builder.list_transitions()


class _GrammarBuilder:
    def __init__(self, language: LanguageData, names: Names) -> None:
        self._language = language
        self._transitions: list[Transition] = []
        self._null_targets: dict[int, set[int]] = defaultdict(set)
        self._states = count(FINAL_STATE + 1)
        self._names = names
        self._name_pronunciations = pronounce_name_parts(names, language)

    def add_item(self, item: str, source: int, target: int) -> None:
        if item.endswith("?"):
            self._null_targets[source].add(target)
            self.add_item(item.removesuffix("?"), source, target)
        elif item == "<name>":
            self._add_names(source, target)
            self._add_phone_loop(source, target)
        elif item == "<pause>":
            # Dearer than a word, so that a mumbled verb is not heard as a pause.
            cost = self._language.costs.unknown_phone
            self._transitions.append(Transition(source, target, "–", ["SIL"], cost))
        elif item == UNKNOWN:
            self._add_phone_loop(source, target)
        elif item.startswith("<"):
            for items in self._language.rules[item.strip("<>")]:
                states = [source, *(next(self._states) for _ in items[1:]), target]
                for child_item, state_pair in zip(items, pairwise(states), strict=True):
                    self.add_item(child_item, *state_pair)
        else:
            self._add_phrase(item, source, target)

    def list_transitions(self) -> list[Transition]:
        # The decoder follows one null transition at a time, so it needs their transitive closure.
        return self._transitions + [
            Transition(source, target)
            for source in self._null_targets
            for target in self._find_reachable_states(source)
        ]

    def _add_names(self, source: int, target: int) -> None:
        for first_word, endings in self._names.items():
            self._add_phrase(first_word, source, target, is_name=True)
            if endings:
                middle = next(self._states)
                self._add_phrase(first_word, source, middle, is_name=True)
                for ending in endings:
                    self._add_phrase(ending, middle, target, is_name=True)

    def _add_phrase(self, phrase: str, source: int, target: int, is_name: bool = False) -> None:
        pronunciations = (
            self._name_pronunciations[phrase]
            if is_name
            else pronounce_phrase(phrase, self._language)
        )
        cost = self._language.get_cost(phrase)
        self._transitions.append(Transition(source, target, phrase, pronunciations, cost, is_name))

    def _add_phone_loop(self, source: int, target: int) -> None:
        start, end = next(self._states), next(self._states)
        self._null_targets[source].add(start)
        self._null_targets[end] |= {start, target}
        self._transitions.append(
            Transition(start, end, UNKNOWN, _UNKNOWN_PHONES, self._language.costs.unknown_phone)
        )

    def _find_reachable_states(self, source: int) -> set[int]:
        targets = self._null_targets.get(source, set())
        return targets.union(*map(self._find_reachable_states, targets))
