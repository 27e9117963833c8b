"""Tells apart the name and the numbers of one row."""

import re
from dataclasses import dataclass, field

from dueleaf.parsing.text import normalize_digits
from dueleaf.recognition.text.alphabet import is_right_to_left
from dueleaf.recognition.text.amounts import list_named_currencies
from dueleaf.recognition.text.scan import Row, TextRun, list_words
from dueleaf.recognition.text.words import Word, join_words, merge_into_number

_MAX_TEXT_LENGTH = 120
_SEPARATORS = " -:=,*#+/"
_DATE_OR_PHONE = re.compile(r".*\d[/-]\d.*|\d\d?[.,]\d\d?[.,]\d\d(\d\d)?|[0+]\d{6,}")
_SPACED_THOUSANDS = re.compile(r"\D?\d+ \d{3}([.,]\d\d?)?\D?")


@dataclass(frozen=True)
class Entry:
    """A row that may state a debt. `numbers` could each be its amount. Lists run left to right."""

    runs: Row
    name_words: list[Word]
    numbers: list[Word]
    has_uncertain_layout: bool = False
    note_words: list[Word] = field(default_factory=list)
    is_payment: bool = False

    @property
    def name(self) -> str:
        return join_words(self.name_words).strip(_SEPARATORS)[:_MAX_TEXT_LENGTH]

    @property
    def note(self) -> str:
        text = " ".join(word.text for word in self.sort_words(self.note_words))
        return text.strip(f"{_SEPARATORS}()")[:_MAX_TEXT_LENGTH]

    @property
    def amount_word(self) -> Word | None:
        """Of several amounts, the last written is the likeliest to be the balance."""
        if not self.numbers:
            return None
        return self.numbers[0 if is_right_to_left(self.name) else -1]

    def sort_words(self, words: list[Word]) -> list[Word]:
        """Return `words` in the reading order of most of the row's letters."""
        letters = "".join(word.text for word in list_words(self.runs) if word.has_letters)
        is_reversed = sum(map(is_right_to_left, letters)) > len(letters) / 2
        return sorted(words, key=lambda word: word.left, reverse=is_reversed)


def parse_row(row: Row) -> Entry:
    name_words = [word for run in row for word in list_name_words(run)]
    return Entry(row, name_words, [number for run in row for number in list_numbers(run)])


def list_numbers(run: TextRun) -> list[Word]:
    words: list[Word] = []
    for word in run.words:
        if words and _SPACED_THOUSANDS.fullmatch(f"{words[-1].text} {word.text}"):
            words[-1] = merge_into_number([words[-1], word])
        else:
            words.append(word)
    return [word for word in words if word.has_digits and not is_date_or_phone(word)]


def is_date_or_phone(word: Word) -> bool:
    return _DATE_OR_PHONE.fullmatch(normalize_digits(word.text)) is not None


def list_name_words(run: TextRun) -> list[Word]:
    """A currency's name beside a number, or alone, is not part of a customer's name."""
    words = []
    for index, word in enumerate(run.words):
        neighbors = run.words[max(index - 1, 0) : index + 2]
        may_be_unit = len(neighbors) == 1 or any(neighbor.has_digits for neighbor in neighbors)
        is_unit = may_be_unit and list_named_currencies(word.text)
        if (word.has_letters or word.text == "&") and not is_unit:
            words.append(word)
    return words
