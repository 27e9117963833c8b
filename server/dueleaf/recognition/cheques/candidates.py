"""The values that a field of a cheque may have, and the decision to fill it or to ask."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from dueleaf.recognition.text.ink import TextBox

Value = TypeVar("Value")

_CERTAIN_PROBABILITY = 0.85
# Another value contradicts the likeliest one from this probability.
_MIN_CONFLICT_PROBABILITY = 0.15
# A choice needs this probability, and this fraction of the likeliest one's.
_MIN_CHOICE_PROBABILITY = 0.003
_MIN_CHOICE_FRACTION = 0.04
_MAX_CHOICE_COUNT = 4


@dataclass(frozen=True)
class Candidate(Generic[Value]):
    """With `needs_confirmation`, even clear ink may be another field or a part of this one."""

    value: Value
    probability: float
    box: TextBox
    needs_confirmation: bool = False


def select_certain_value(candidates: Sequence[Candidate[Value]]) -> Value | None:
    """Return the value of a confident candidate that no other one contradicts."""
    values = {
        candidate.value
        for candidate in candidates
        if candidate.probability >= _MIN_CONFLICT_PROBABILITY
    }
    is_confident = any(
        candidate.probability >= _CERTAIN_PROBABILITY and not candidate.needs_confirmation
        for candidate in candidates
    )
    return values.pop() if is_confident and len(values) == 1 else None


def select_choices(candidates: Sequence[Candidate[Value]]) -> list[Candidate[Value]]:
    """Return the likeliest distinct values, or none if one is certain."""
    if select_certain_value(candidates) is not None:
        return []
    candidates_by_value: dict[Value, Candidate[Value]] = {}
    max_probability = max((candidate.probability for candidate in candidates), default=0)
    min_probability = max(_MIN_CHOICE_PROBABILITY, _MIN_CHOICE_FRACTION * max_probability)
    for candidate in sorted(candidates, key=lambda candidate: -candidate.probability):
        if candidate.probability >= min_probability:
            candidates_by_value.setdefault(candidate.value, candidate)
    return list(candidates_by_value.values())[:_MAX_CHOICE_COUNT]
