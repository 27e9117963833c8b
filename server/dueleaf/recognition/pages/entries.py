"""Tells apart the name, the amount, and the other columns of a page's rows."""

import re
from dataclasses import dataclass, replace
from itertools import pairwise

from dueleaf.parsing.text import normalize_digits
from dueleaf.recognition.text.alphabet import is_right_to_left
from dueleaf.recognition.text.amounts import list_named_currencies
from dueleaf.recognition.text.scan import Row, TextRun
from dueleaf.recognition.text.words import Word, join_words, merge_words

_MAX_NAME_LENGTH = 120
_DATE_OR_PHONE = re.compile(r".*\d[/-]\d.*|\d\d?[.,]\d\d?[.,]\d\d(\d\d)?|[0+]\d{6,}")
_DAY_AND_MONTH = re.compile(r"(0?[1-9]|[12]\d|3[01])[.,](0?[1-9]|1[0-2])")
_ROW_NUMBER = re.compile(r"[-.,()]?(\d{1,3})[-.,()]?")
_SPACED_THOUSANDS = re.compile(r"\D?\d+ \d{3}([.,]\d\d?)?\D?")


@dataclass(frozen=True)
class Entry:
    """A row that may state a debt. `numbers` could each be its amount. Lists run left to right."""

    runs: Row
    name_words: list[Word]
    numbers: list[Word]
    has_uncertain_layout: bool = False

    @property
    def name(self) -> str:
        name = join_words(self.name_words).strip(" -:=,*#+/")
        return name[:_MAX_NAME_LENGTH]

    @property
    def amount_word(self) -> Word | None:
        """Of several amounts, the last written is the likeliest to be the balance."""
        if not self.numbers:
            return None
        return self.numbers[0 if is_right_to_left(self.name) else -1]


def extract_entries(rows: list[Row]) -> list[Entry]:
    entries = [_parse_row(row) for row in rows]
    for index in (0, -1):
        entries = _remove_auxiliary_column(entries, index)
    return [
        part
        for entry in entries
        for part in _split_side_by_side_lists(entry)
        if part.name or part.numbers
    ]


def _parse_row(row: Row) -> Entry:
    numbers = [number for run in row for number in _list_numbers(run)]
    name_words = [word for run in row for word in _list_name_words(run)]
    return Entry(row, name_words, numbers)


def _list_numbers(run: TextRun) -> list[Word]:
    words: list[Word] = []
    for word in run.words:
        if words and _SPACED_THOUSANDS.fullmatch(f"{words[-1].text} {word.text}"):
            words[-1] = merge_words([words[-1], word])
        else:
            words.append(word)
    numbers = [word for word in words if word.has_digits]
    return [word for word in numbers if not _DATE_OR_PHONE.fullmatch(normalize_digits(word.text))]


def _list_name_words(run: TextRun) -> list[Word]:
    """A currency's name beside a number, or alone, is not part of a customer's name."""
    words = []
    for index, word in enumerate(run.words):
        neighbors = run.words[max(index - 1, 0) : index + 2]
        may_be_unit = len(neighbors) == 1 or any(neighbor.has_digits for neighbor in neighbors)
        if (word.has_letters or word.text == "&") and not (
            may_be_unit and list_named_currencies(word.text)
        ):
            words.append(word)
    return words


def _remove_auxiliary_column(entries: list[Entry], index: int) -> list[Entry]:
    """Drop `numbers[index]` where, down the page, it is a row number or a date such as 12.3."""
    column = [entry.numbers[index] for entry in entries if len(entry.numbers) > 1]
    texts = [normalize_digits(word.text) for word in column]
    row_numbers = [int(match[1]) for text in texts if (match := _ROW_NUMBER.fullmatch(text))]
    increment_count = sum(second == first + 1 for first, second in pairwise(row_numbers))
    date_count = sum(bool(_DAY_AND_MONTH.fullmatch(text)) for text in texts)
    if len(column) < 2 or (increment_count < len(column) / 2 and date_count < 0.75 * len(column)):
        return entries
    return [
        replace(entry, numbers=[word for word in entry.numbers if word not in column])
        for entry in entries
    ]


def _split_side_by_side_lists(entry: Entry) -> list[Entry]:
    """Split "name, amount, name, amount". It could also be one debt with a quantity and an item."""
    runs = [run for run in entry.runs if _list_name_words(run) or _list_numbers(run)]
    kinds = "".join("N" if _list_name_words(run) else "A" for run in runs)
    if kinds not in ("NANA", "ANAN") or len(entry.numbers) != 2:
        return [entry]
    halves = [runs[2:], runs[:2]] if is_right_to_left(entry.name) else [runs[:2], runs[2:]]
    return [replace(_parse_row(half), has_uncertain_layout=True) for half in halves]
