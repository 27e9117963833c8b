"""Expands a language's rules and a business's names into the transitions of a grammar."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from itertools import count, pairwise

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.recognition.speech.decoder import FINAL_STATE, START_STATE, Transition
from dueleaf.recognition.speech.language_data import LanguageData
from dueleaf.recognition.speech.pronunciation import pronounce_phrase

# Stands for speech outside the grammar, which is matched as any sequence of _UNKNOWN_PHONES.
UNKNOWN = "<unknown>"
_UNKNOWN_PHONES = ("AA", "EH", "IY", "OW", "ER", "L", "N", "D", "K", "F", "S", "SH", "+SPN+")

# Shared among the names, which bounds the search for a business with many customers.
_MAX_NAME_PRONUNCIATION_COUNT = 4000


def list_spoken_names(customers: Sequence[KnownCustomer]) -> list[str]:
    """Return each customer's whole name, first word and first two words."""
    names = (
        " ".join(customer.name.split()[:word_count])
        for customer in customers
        for word_count in (None, 1, 2)
    )
    return list(dict.fromkeys(filter(None, names)))


def build_grammar(language: LanguageData, names: Collection[str]) -> list[Transition]:
    builder = _GrammarBuilder(language, names)
    builder.add_item("<sentence>", START_STATE, FINAL_STATE)
    return builder.list_transitions()


class _GrammarBuilder:
    def __init__(self, language: LanguageData, names: Collection[str]) -> None:
        self._language = language
        self._transitions: list[Transition] = []
        self._null_targets: dict[int, set[int]] = defaultdict(set)
        self._states = count(FINAL_STATE + 1)
        limit = 1 + _MAX_NAME_PRONUNCIATION_COUNT // (len(names) + 1)
        self._names = {
            name: pronounce_phrase(name, language, is_name=True)[:limit] for name in names
        }

    def add_item(self, item: str, source: int, target: int) -> None:
        if item.endswith("?"):
            self._null_targets[source].add(target)
            self.add_item(item.removesuffix("?"), source, target)
        elif item == "<name>":
            for name, pronunciations in self._names.items():
                self._add_phrase(name, pronunciations, source, target)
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
            self._add_phrase(item, pronounce_phrase(item, self._language), source, target)

    def list_transitions(self) -> list[Transition]:
        # The decoder follows one null transition at a time, so it needs their transitive closure.
        return self._transitions + [
            Transition(source, target)
            for source in self._null_targets
            for target in self._find_reachable_states(source)
        ]

    def _add_phrase(self, phrase: str, pronunciations: list[str], source: int, target: int) -> None:
        cost = self._language.get_cost(phrase)
        self._transitions.append(Transition(source, target, phrase, pronunciations, cost))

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
