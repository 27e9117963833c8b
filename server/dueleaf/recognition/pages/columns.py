"""Corrects each row by what the same column holds in the other rows."""

import re
from dataclasses import replace
from itertools import pairwise

from dueleaf.parsing.text import normalize_digits
from dueleaf.recognition.pages.entries import (
    Entry,
    is_date_or_phone,
    list_name_words,
    list_numbers,
    parse_row,
)
from dueleaf.recognition.text.alphabet import is_right_to_left
from dueleaf.recognition.text.amounts import list_named_currencies
from dueleaf.recognition.text.scan import Row, TextRun, list_words
from dueleaf.recognition.text.words import merge_into_number

_DAY_AND_MONTH = re.compile(r"(0?[1-9]|[12]\d|3[01])[.,](0?[1-9]|1[0-2])")
_ROW_NUMBER = re.compile(r"[-.,()]?(\d{1,3})[-.,()]?")
_CONFIDENT_DETECTION_LOGIT = 2.5
# Allows for one unread row between two numbered ones.
_MAX_ROW_NUMBER_STEP = 2
# A pattern holds for the page when this many rows show it, and these fractions of them.
_MIN_ROW_COUNT = 2
_MIN_CONFIDENT_RUN_FRACTION = 0.5
_MIN_ROW_NUMBER_FRACTION = 0.4
_MIN_DATE_FRACTION = 0.7
_MIN_AMOUNT_COLUMN_FRACTION = 0.4
_MIN_DASH_FRACTION = 0.5
# A run is in the amount column when it lines up with this fraction of the column's runs, and with
# this fraction of the count of its row's best-aligned run.
_MIN_COLUMN_OVERLAP = 1 / 3
_MIN_RELATIVE_OVERLAP = 0.6
# Shorter or less probable text in the amount column is a misread number.
_MIN_WORD_LENGTH = 3
_MIN_WORD_PROBABILITY = 0.5


def extract_entries(rows: list[Row]) -> list[Entry]:
    rows = [[run for run in row if not _is_noise_dot(run)] for row in rows]
    entries = [parse_row(row) for row in _remove_outlier_runs(rows) if row]
    for index in (0, -1):
        entries = _remove_auxiliary_column(entries, index)
    entries = _remove_separating_dashes(_apply_amount_column(entries))
    entries = [part for entry in entries for part in _split_side_by_side_lists(entry)]
    return [entry for entry in entries if entry.name or entry.numbers]


def share_column(run: TextRun, other: TextRun) -> bool:
    offset = (other.box.center_x - run.box.center_x, other.box.center_y - run.box.center_y)
    return bool(abs(other.box.get_axes()[0] @ offset) < (run.box.width + other.box.width) / 2)


def _remove_outlier_runs(rows: list[Row]) -> list[Row]:
    """Drop faint detections that stand in no column, such as a desk's grain or a binding."""
    confident_runs = [
        run for row in rows for run in row if run.detection_logit >= _CONFIDENT_DETECTION_LOGIT
    ]
    if len(confident_runs) < _MIN_CONFIDENT_RUN_FRACTION * len(rows):
        return rows
    return [
        [run for run in row if any(share_column(run, other) for other in confident_runs)]
        for row in rows
    ]


def _is_noise_dot(run: TextRun) -> bool:
    return (
        all(set(word.text) <= set("٠.,'") for word in run.words)
        and run.detection_logit < _CONFIDENT_DETECTION_LOGIT
    )


def _remove_auxiliary_column(entries: list[Entry], index: int) -> list[Entry]:
    """Drop `numbers[index]` where, down the page, it is a row number or a date such as 12.3."""
    column = [entry.numbers[index] for entry in entries if len(entry.numbers) > 1]
    texts = [normalize_digits(word.text) for word in column]
    row_numbers = [int(match[1]) for text in texts if (match := _ROW_NUMBER.fullmatch(text))]
    increment_count = sum(
        0 < second - first <= _MAX_ROW_NUMBER_STEP for first, second in pairwise(row_numbers)
    )
    date_count = sum(bool(_DAY_AND_MONTH.fullmatch(text)) for text in texts)
    has_row_numbers = increment_count >= _MIN_ROW_NUMBER_FRACTION * len(column)
    has_dates = date_count >= _MIN_DATE_FRACTION * len(column)
    if len(column) < _MIN_ROW_COUNT or not (has_row_numbers or has_dates):
        return entries
    return [
        replace(entry, numbers=[word for word in entry.numbers if word not in column])
        for entry in entries
    ]


def _apply_amount_column(entries: list[Entry]) -> list[Entry]:
    """Where amounts have a column of their own, read whatever stands in it as one number."""
    column = [
        run
        for entry in entries
        for run in entry.runs
        if entry.name
        and len(entry.numbers) == 1
        and entry.numbers[0] in run.words
        and not list_name_words(run)
    ]
    if len(column) < max(_MIN_ROW_COUNT, _MIN_AMOUNT_COLUMN_FRACTION * len(entries)):
        return entries
    first_index = next(index for index, entry in enumerate(entries) if entry.numbers)
    return entries[:first_index] + [
        _reread_amount(entry, column) for entry in entries[first_index:]
    ]


def _reread_amount(entry: Entry, column: list[TextRun]) -> Entry:
    overlap_counts = {run: sum(share_column(run, other) for other in column) for run in entry.runs}
    min_count = max(
        _MIN_COLUMN_OVERLAP * len(column), _MIN_RELATIVE_OVERLAP * max(overlap_counts.values())
    )
    runs = [run for run, count in overlap_counts.items() if count >= min_count]
    words = [word for word in list_words(runs) if not list_named_currencies(word.text)]
    name_words = [word for word in entry.name_words if word not in words]
    # "paid" or "Amount" is a word, wherever it stands. So are goods beside a clear amount.
    has_clear_number = any(
        len(word.text) > 1 and word.compute_probability() > _MIN_WORD_PROBABILITY
        for word in words
        if word in entry.numbers
    )
    is_text = any(
        word.has_letters
        and len(word.text) >= _MIN_WORD_LENGTH
        and (has_clear_number or word.compute_probability() > _MIN_WORD_PROBABILITY)
        for word in words
    )
    is_date = len(words) > 1 and any(map(is_date_or_phone, words))
    if not words or not name_words or is_text or is_date or words == entry.numbers:
        return entry
    number = merge_into_number(words)
    if [number.text] == [word.text for word in entry.numbers]:
        return replace(entry, name_words=name_words)
    return Entry(entry.runs, name_words, [number], has_uncertain_layout=True)


def _remove_separating_dashes(entries: list[Entry]) -> list[Entry]:
    """In "Ali -50" the dash is a separator, not a minus sign, if most rows have one."""
    dash_count = sum(
        any(
            word.text.strip("-") != word.text
            for run in entry.runs
            if list_name_words(run)
            for word in run.words
        )
        for entry in entries
    )
    if dash_count < max(_MIN_ROW_COUNT, _MIN_DASH_FRACTION * len(entries)):
        return entries
    return [
        replace(entry, numbers=[merge_into_number([word], "-") for word in entry.numbers])
        for entry in entries
    ]


def _split_side_by_side_lists(entry: Entry) -> list[Entry]:
    """Split "name, amount, name, amount". It could also be one debt with a quantity and an item."""
    runs = [run for run in entry.runs if list_name_words(run) or list_numbers(run)]
    name_runs = [run for run in runs if list_name_words(run)]
    amount_runs = [run for run in runs if run not in name_runs]
    has_two_pairs = len(name_runs) == len(amount_runs) == len(entry.numbers) == 2
    is_alternating = runs[::2] in (name_runs, amount_runs)
    if not (has_two_pairs and is_alternating):
        return [entry]
    halves = [runs[2:], runs[:2]] if is_right_to_left(entry.name) else [runs[:2], runs[2:]]
    return [replace(parse_row(half), has_uncertain_layout=True) for half in halves]
