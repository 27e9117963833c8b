"""Lists the dates that a cheque may state, with separators or with one digit in each box."""

import re
from dataclasses import replace
from datetime import date

from dueleaf.parsing.dates import parse_due_date
from dueleaf.parsing.text import normalize_digits
from dueleaf.recognition.cheques.candidates import Candidate
from dueleaf.recognition.cheques.numbers import MAX_BOX_GAP, Number, group_numbers
from dueleaf.recognition.text.alphabet import CURRENCY_SIGNS, PUNCTUATION
from dueleaf.recognition.text.scan import Row, TextRun
from dueleaf.recognition.text.words import merge_into_number, read_values

_SEPARATED_DATE = re.compile(r"\d{1,4}([-./])\d\d?\1\d{1,4}")
_BOXED_DATE = re.compile(r"(\d\d)(\d\d)(20[0-4]\d)")
# A branch number can pass for a date with a short year, and a label or a box's edge for a digit.
_POSSIBLE_BOXED_DATES = (
    re.compile(r"(\d\d)(\d\d)([1-4]\d)"),
    re.compile(r"\d{0,3}(\d\d)(\d\d)(20[0-4]\d)1?"),
)
# In text heights. Ordinary digits stand closer together than boxed ones.
_MIN_BOXED_DATE_WIDTH = 6.5
_MONTH_COUNT = 12


def list_date_candidates(rows: list[Row], currency: str) -> list[Candidate[date]]:
    candidates = [candidate for row in rows for run in row for candidate in _read_separated(run)]
    candidates += [
        candidate
        for row in rows
        for number in group_numbers(row, MAX_BOX_GAP)
        if number.box.width >= _MIN_BOXED_DATE_WIDTH * number.box.height
        for candidate in _read_boxed(number)
    ]
    if currency == "USD":
        candidates += _list_month_first_candidates(candidates)
    return candidates


def _list_month_first_candidates(candidates: list[Candidate[date]]) -> list[Candidate[date]]:
    """Dollar cheques put the month first in the United States, and the day first elsewhere."""
    return [
        replace(candidate, value=date(value.year, value.day, value.month))
        for candidate in candidates
        if (value := candidate.value).day <= _MONTH_COUNT
    ]


def _read_separated(run: TextRun) -> list[Candidate[date]]:
    words = [word for word in run.words if not word.has_letters]
    if not any(word.has_digits for word in words):
        return []
    probabilities = read_values(merge_into_number(words), _parse_separated_date)
    return [Candidate(value, probability, run.box) for value, probability in probabilities.items()]


def _parse_separated_date(text: str) -> date | None:
    text = text.replace(",", ".").strip(":")
    # The date states its year, so the result does not depend on `today`.
    return parse_due_date(text, today=date.min) if _SEPARATED_DATE.fullmatch(text) else None


def _read_boxed(number: Number) -> list[Candidate[date]]:
    """The readers take the boxes' edges for punctuation."""
    word = merge_into_number(number.words, PUNCTUATION + CURRENCY_SIGNS)
    return [
        Candidate(value, probability, number.box, not _BOXED_DATE.fullmatch(digits))
        for digits, probability in read_values(word, normalize_digits).items()
        if (value := _parse_boxed_date(digits))
    ]


def _parse_boxed_date(digits: str) -> date | None:
    for pattern in _POSSIBLE_BOXED_DATES:
        if match := pattern.fullmatch(digits):
            return _parse_separated_date("/".join(match.groups()))
    return None
