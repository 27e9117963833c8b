"""Splits the reader's output into words, each in one script."""

import math
import re
from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise
from typing import TypeVar

import numpy as np

from dueleaf.recognition.text import alphabet, ctc
from dueleaf.recognition.text.ink import Array

Value = TypeVar("Value")

_SYMBOLS = alphabet.PUNCTUATION + alphabet.CURRENCY_SIGNS
_SCRIPTS = (
    alphabet.WESTERN_DIGITS,
    alphabet.ARABIC_INDIC_DIGITS,
    alphabet.LATIN_LETTERS,
    alphabet.ARABIC_LETTERS,
    alphabet.HEBREW_LETTERS,
)
# A word starts after a space, and where a name meets a number without one, as in "Ali:50".
_WORD_START = re.compile(r"(?<= )|(?<=[^\W\d]{3})(?=[-:=]?\d\d)|(?<=\d\d)(?=[-:=]?[^\W\d]{3})")


@dataclass(frozen=True, eq=False)
class Word:
    """`text` is in logical order, `frames` run left to right, and `left` and `right` are pixels."""

    text: str
    script: str
    frames: Array
    left: float
    right: float

    @property
    def has_digits(self) -> bool:
        return any(character.isdigit() for character in self.text)

    @property
    def has_letters(self) -> bool:
        return any(character.isalpha() for character in self.text)

    def compute_probability(self) -> float:
        labels = alphabet.encode_text(alphabet.reverse_if_right_to_left(self.text))
        return math.exp(ctc.compute_log_likelihood(self.frames, labels))


def split_words(frames: Array, frame_edges: Array) -> list[Word]:
    """`frame_edges` holds the x of each frame's left edge, then that of the last one's right."""
    text, indexes, _ = ctc.decode_best_path(frames, alphabet.ALPHABET[1:])
    starts = [match.start() for match in _WORD_START.finditer(text.rstrip())]
    frames = _merge_spaces_into_blanks(frames)
    words = [
        _decode_word(frames[start:end], frame_edges[start], frame_edges[end])
        for start, end in pairwise([0, *(indexes[start - 1] + 1 for start in starts), len(frames)])
    ]
    return [word for word in words if word.text]


def _merge_spaces_into_blanks(frames: Array) -> Array:
    merged = frames.copy()
    merged[:, 0] += merged[:, alphabet.CLASS_INDEXES[" "]]
    merged[:, alphabet.CLASS_INDEXES[" "]] = 0
    return merged


def _decode_word(frames: Array, left: float, right: float) -> Word:
    paths = {script: ctc.decode_best_path(frames, script + _SYMBOLS) for script in _SCRIPTS}
    script = max(paths, key=lambda script: paths[script][2])
    return Word(alphabet.reverse_if_right_to_left(paths[script][0]), script, frames, left, right)


def merge_words(words: Sequence[Word]) -> Word:
    """Read neighbouring words, given left to right, as one word."""
    return _decode_word(np.vstack([word.frames for word in words]), words[0].left, words[-1].right)


def join_words(words: Sequence[Word]) -> str:
    """Return the text of words, given left to right, in logical order."""
    if not any(alphabet.is_right_to_left(word.text) for word in words):
        return " ".join(word.text for word in words)
    texts: list[str] = []
    for is_latin, group in groupby(words, lambda word: word.script == alphabet.LATIN_LETTERS):
        group_texts = [word.text for word in group]
        texts = (group_texts if is_latin else group_texts[::-1]) + texts
    return " ".join(texts)


def read_value(word: Word, parse: Callable[[str], Value | None]) -> tuple[Value | None, float]:
    """Return the likeliest value that `parse` finds in a number's readings, and its probability."""
    probabilities: dict[Value, float] = defaultdict(float)
    for text, probability in ctc.search_readings(word.frames, word.script + _SYMBOLS).items():
        if (value := parse(text)) is not None:
            probabilities[value] += probability
    if not probabilities:
        return None, 0
    return max(probabilities.items(), key=lambda item: item[1])
