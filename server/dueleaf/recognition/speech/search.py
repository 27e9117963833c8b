"""Finds the sentences of a grammar that best fit the phone network's output, by beam search."""

import math
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property
from itertools import takewhile
from operator import attrgetter
from typing import NamedTuple

from dueleaf.recognition.speech.grammar import START_STATE, Grammar, Transition
from dueleaf.recognition.speech.phone_network import BLANK, PHONES, Matrix

# In one frame, and in all frames together. The second limit bounds the time of a long recording.
_MAX_PATH_COUNT = 300
_MAX_TOTAL_PATH_COUNT = 45_000
# A path that costs this much more than the best one is dropped.
_BEAM_WIDTH = 18
# The grammar's costs are set against two acoustic models, of which the search has only one.
_GRAMMAR_WEIGHT = 0.5


class Word(NamedTuple):
    transition: Transition
    phones: tuple[str, ...]


class Sentence(NamedTuple):
    """`cost` is the negative log-probability by the phone network and the grammar."""

    cost: float
    words: tuple[Word, ...]

    @property
    def phone_count(self) -> int:
        return sum(len(word.phones) for word in self.words)


@dataclass(eq=False)
class _Prefix:
    """The `phones` heard since `state`, and the sounds that each transition still lacks."""

    state: int
    phones: tuple[str, ...]
    remainders: list[tuple[Transition, str]]

    @cached_property
    def children(self) -> dict[str, "_Prefix"]:
        groups = defaultdict(list)
        for transition, sounds in self.remainders:
            for phone, remaining_sounds in _list_next_phones(sounds):
                groups[phone].append((transition, remaining_sounds))
        return {
            phone: _Prefix(self.state, (*self.phones, phone), remainders)
            for phone, remainders in groups.items()
        }

    @cached_property
    def complete_transitions(self) -> list[Transition]:
        return [
            transition
            for transition, sounds in self.remainders
            if all(BLANK in sound.split("|") for sound in sounds.split())
        ]

    @cached_property
    def can_continue(self) -> bool:
        return any(sounds for _, sounds in self.remainders)

    @cached_property
    def min_cost(self) -> float:
        """A lookahead, so that unlikely words do not fill the beam."""
        if not self.phones:
            return 0
        return _GRAMMAR_WEIGHT * min(transition.cost for transition, _ in self.remainders)


class _Path(NamedTuple):
    cost: float
    words: tuple[Word, ...]
    phrases: tuple[str, ...]
    prefix: _Prefix
    last_phone: str


class BeamSearch:
    def __init__(self, grammar: Grammar) -> None:
        self._grammar = grammar
        self._roots: dict[int, _Prefix] = {}

    def find_sentences(self, frame_costs: Matrix) -> list[Sentence]:
        """Return sentences that differ in their words, best fit first."""
        path_count = min(_MAX_PATH_COUNT, _MAX_TOTAL_PATH_COUNT // len(frame_costs))
        paths = [_Path(0, (), (), self._get_root(START_STATE), BLANK)]
        for phone_costs in frame_costs.tolist():
            paths = _merge_paths(self._extend_paths(paths, phone_costs), path_count)
        sentences: dict[tuple[str, ...], Sentence] = {}
        for path in paths:
            if not path.prefix.phones and self._grammar.is_final(path.prefix.state):
                grammar_cost = sum(word.transition.cost for word in path.words)
                cost = path.cost + (1 - _GRAMMAR_WEIGHT) * grammar_cost
                sentences.setdefault(path.phrases, Sentence(cost, path.words))
        return list(sentences.values())

    def _extend_paths(self, paths: list[_Path], phone_costs: list[float]) -> Iterator[_Path]:
        """In CTC output, a frame is a blank, a repeat of the last phone or the next phone."""
        ranked_phones = sorted(zip(phone_costs, PHONES, strict=True))
        # A blank always extends the best path, so that the beam is never empty.
        max_cost = paths[0].cost + max(_BEAM_WIDTH, phone_costs[PHONES.index(BLANK)])
        for path in paths:
            for phone_cost, phone in ranked_phones:
                cost = path.cost + phone_cost
                if cost > max_cost:
                    break
                if phone in (BLANK, path.last_phone):
                    yield _Path(cost, path.words, path.phrases, path.prefix, phone)
                elif phone in path.prefix.children:
                    yield from self._append_phone(path, phone, cost - path.prefix.min_cost)

    def _append_phone(self, path: _Path, phone: str, cost: float) -> Iterator[_Path]:
        """Yield the path that goes on within the word, and one for each word that `phone` ends."""
        prefix = path.prefix.children[phone]
        if prefix.can_continue:
            yield _Path(cost + prefix.min_cost, path.words, path.phrases, prefix, phone)
        for transition in prefix.complete_transitions:
            words = (*path.words, Word(transition, prefix.phones))
            phrases = (*path.phrases, transition.phrase) if transition.phrase else path.phrases
            root = self._get_root(transition.target)
            word_cost = cost + _GRAMMAR_WEIGHT * transition.cost
            yield _Path(word_cost, words, phrases, root, phone)
            # The same phone may also start the next word, as in "Sam Miller".
            if (start := root.children.get(phone)) and start.can_continue:
                yield _Path(word_cost + start.min_cost, words, phrases, start, phone)

    def _get_root(self, state: int) -> _Prefix:
        if state not in self._roots:
            remainders = [
                (transition, pronunciation)
                for transition in self._grammar.list_transitions(state)
                for pronunciation in transition.pronunciations
            ]
            self._roots[state] = _Prefix(state, (), remainders)
        return self._roots[state]


def _list_next_phones(sounds: str) -> list[tuple[str, str]]:
    """Return each phone that `sounds` may start with, and the sounds after it."""
    first_sound, _, other_sounds = sounds.partition(" ")
    phones = first_sound.split("|") if first_sound else []
    items = [(phone, other_sounds) for phone in phones if phone != BLANK]
    return items + _list_next_phones(other_sounds) if BLANK in phones else items


def _merge_paths(paths: Iterator[_Path], path_count: int) -> list[_Path]:
    """Add up the probabilities of paths that differ only in their timing. Return the best first."""
    ranked_paths = sorted(paths, key=attrgetter("cost"))
    min_cost = ranked_paths[0].cost
    best_paths: dict[object, _Path] = {}
    probabilities: dict[object, float] = defaultdict(float)
    for path in takewhile(lambda path: path.cost < min_cost + _BEAM_WIDTH, ranked_paths):
        key = (path.phrases, path.prefix, path.last_phone)
        best_paths.setdefault(key, path)
        probabilities[key] += math.exp(min_cost - path.cost)
    keys = sorted(probabilities, key=probabilities.__getitem__, reverse=True)[:path_count]
    return [best_paths[key]._replace(cost=min_cost - math.log(probabilities[key])) for key in keys]
