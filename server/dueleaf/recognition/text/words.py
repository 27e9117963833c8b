"""Splits the readers' output into words, each in one script."""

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

DIGIT_SCRIPTS = (alphabet.WESTERN_DIGITS, alphabet.ARABIC_INDIC_DIGITS)
_LETTER_SCRIPTS = (alphabet.LATIN_LETTERS, alphabet.ARABIC_LETTERS, alphabet.HEBREW_LETTERS)
_SYMBOLS = alphabet.PUNCTUATION + alphabet.CURRENCY_SIGNS
# A word starts after a space, and where a name meets a number without one, as in "Ali:50".
_WORD_START = re.compile(r"(?<= )|(?<=[^\W\d]{3})(?=[-:=]?\d\d)|(?<=\d\d)(?=[-:=]?[^\W\d]{3})")
# Mixed capitals, a final letter form inside a word, or a Hebrew word that lacks its final form.
_MISSPELLING = re.compile(r"[A-Z]{2}[a-z]|[a-z][A-Z]|[ךםןףץةى]\w|[כמנצ]$")
_MISSPELLING_PRIOR = 0.01


@dataclass(frozen=True, eq=False)
class Word:
    """`text` is in logical order, and `left` and `right` are pixels.

    `outputs` is shaped (reading, frame, class), with frames from left to right. The first reading
    is the general reader's; the others are the number reader's.
    """

    text: str
    script: str
    outputs: Array
    left: float
    right: float

    @property
    def frames(self) -> Array:
        return np.asarray(self.outputs[1 if self.script in DIGIT_SCRIPTS else 0])

    @property
    def has_digits(self) -> bool:
        return any(character.isdigit() for character in self.text)

    @property
    def has_letters(self) -> bool:
        return any(character.isalpha() for character in self.text)

    def compute_probability(self) -> float:
        labels = alphabet.encode_text(alphabet.reverse_if_right_to_left(self.text))
        return math.exp(ctc.compute_log_likelihood(self.frames, labels))


def split_words(outputs: Array, frame_edges: Array) -> list[Word]:
    """`frame_edges` holds the x of each frame's left edge, then that of the last one's right."""
    text, indexes, _ = ctc.decode_best_path(outputs[0], alphabet.ALPHABET[1:])
    # Cutting midway between two characters suits both readers, whose peaks differ by a frame.
    cuts = [
        (indexes[match.start() - 1] + indexes[match.start()] + 1) // 2
        for match in _WORD_START.finditer(text.rstrip())
    ]
    outputs = _merge_into_blank(outputs, " ")
    words = [
        _decode_word(outputs[:, start:end], float(frame_edges[start]), float(frame_edges[end]))
        for start, end in pairwise([0, *cuts, outputs.shape[1]])
    ]
    return [word for word in words if word.text]


def _merge_into_blank(outputs: Array, characters: str) -> Array:
    classes = alphabet.encode_text(characters)
    merged = outputs.copy()
    merged[..., 0] += merged[..., classes].sum(axis=-1)
    merged[..., classes] = 0
    return merged


def _choose_script(frames: Array, scripts: Sequence[str]) -> str:
    return max(scripts, key=lambda script: ctc.decode_best_path(frames, script + _SYMBOLS)[2])


def _decode_word(outputs: Array, left: float, right: float) -> Word:
    script = _choose_script(outputs[0], DIGIT_SCRIPTS + _LETTER_SCRIPTS)
    text, _, _ = ctc.decode_best_path(outputs[0], script + _SYMBOLS)
    if any(character.isdigit() for character in text):
        return _decode_number(outputs, left, right)
    text = alphabet.reverse_if_right_to_left(text)
    if _MISSPELLING.search(text):
        text = _search_best_spelling(outputs[0], script) or text
    return Word(text, script, outputs, left, right)


def _search_best_spelling(frames: Array, script: str) -> str:
    scores = {}
    for reading, probability in ctc.search_readings(frames, script + _SYMBOLS).items():
        text = alphabet.reverse_if_right_to_left(reading)
        scores[text] = probability * _MISSPELLING_PRIOR ** len(_MISSPELLING.findall(text))
    return max(scores, key=scores.__getitem__, default="")


def _decode_number(outputs: Array, left: float, right: float) -> Word:
    script = _choose_script(np.concatenate(outputs), DIGIT_SCRIPTS)
    text, _, _ = ctc.decode_best_path(outputs[1], script + _SYMBOLS)
    return Word(text, script, outputs, left, right)


def merge_into_number(words: Sequence[Word], ignored_characters: str = "") -> Word:
    """Read neighbouring words, given left to right, as one number."""
    outputs = np.concatenate([word.outputs for word in words], axis=1)
    return _decode_number(
        _merge_into_blank(outputs, ignored_characters), words[0].left, words[-1].right
    )


def join_words(words: Sequence[Word]) -> str:
    """Return the text of words, given left to right, in logical order."""
    if not any(alphabet.is_right_to_left(word.text) for word in words):
        return " ".join(word.text for word in words)
    texts: list[str] = []
    for is_latin, group in groupby(words, lambda word: word.script == alphabet.LATIN_LETTERS):
        group_texts = [word.text for word in group]
        texts = (group_texts if is_latin else group_texts[::-1]) + texts
    return " ".join(texts)


def read_values(word: Word, parse: Callable[[str], Value | None]) -> dict[Value, float]:
    """Return the mean probability of each value that `parse` finds in a number's readings."""
    probabilities: dict[Value, float] = defaultdict(float)
    for frames in word.outputs:
        for text, probability in ctc.search_readings(frames, word.script + _SYMBOLS).items():
            if (value := parse(text)) is not None:
                probabilities[value] += probability / len(word.outputs)
    return probabilities
