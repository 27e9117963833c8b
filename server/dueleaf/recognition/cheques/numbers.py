"""Groups the digits on a cheque into numbers, which the reader splits at every wide space."""

import math
from dataclasses import dataclass, replace

from dueleaf.recognition.text.ink import TextBox, merge_boxes
from dueleaf.recognition.text.scan import Row, TextRun
from dueleaf.recognition.text.words import Word

# In text heights, between the digits in two neighbouring boxes.
MAX_BOX_GAP = 2


@dataclass(frozen=True)
class Number:
    """`words` run left to right."""

    words: list[Word]
    box: TextBox

    @property
    def digit_count(self) -> int:
        return sum(character.isdigit() for word in self.words for character in word.text)


def group_numbers(row: Row, max_gap: float) -> list[Number]:
    """Join the words with digits that lie within `max_gap` text heights of each other."""
    numbers: list[Number] = []
    boxes = {word: _locate_word(run, word) for run in row for word in run.words if word.has_digits}
    for word, box in boxes.items():
        if numbers and word.left - numbers[-1].words[-1].right <= max_gap * box.height:
            numbers[-1] = Number([*numbers[-1].words, word], merge_boxes([numbers[-1].box, box]))
        else:
            numbers.append(Number([word], box))
    return numbers


def _locate_word(run: TextRun, word: Word) -> TextBox:
    center_x = (word.left + word.right) / 2
    center_y = run.box.center_y + (center_x - run.box.center_x) * math.tan(run.box.angle)
    return replace(run.box, center_x=center_x, center_y=center_y, width=word.right - word.left)
