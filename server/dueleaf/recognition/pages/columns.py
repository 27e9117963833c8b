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
    if len(confident_runs) < len(rows) / 2:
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
    increment_count = sum(0 < second - first <= 2 for first, second in pairwise(row_numbers))
    date_count = sum(bool(_DAY_AND_MONTH.fullmatch(text)) for text in texts)
    if len(column) < 2 or (increment_count < 0.4 * len(column) and date_count < 0.7 * len(column)):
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
    if len(column) < max(2, 0.4 * len(entries)):
        return entries
    first_index = next(index for index, entry in enumerate(entries) if entry.numbers)
    return entries[:first_index] + [
        _reread_amount(entry, column) for entry in entries[first_index:]
    ]


def _reread_amount(entry: Entry, column: list[TextRun]) -> Entry:
    overlap_counts = {run: sum(share_column(run, other) for other in column) for run in entry.runs}
    min_count = max(len(column) / 3, 0.6 * max(overlap_counts.values()))
    runs = [run for run, count in overlap_counts.items() if count >= min_count]
    words = [word for word in list_words(runs) if not list_named_currencies(word.text)]
    name_words = [word for word in entry.name_words if word not in words]
    # "paid" or "Amount" is a word, wherever it stands.
    is_text = any(
        word.has_letters and len(word.text) > 2 and word.compute_probability() > 0.5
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
    if dash_count < max(2, len(entries) / 2):
        return entries
    return [
        replace(entry, numbers=[merge_into_number([word], "-") for word in entry.numbers])
        for entry in entries
    ]


def _split_side_by_side_lists(entry: Entry) -> list[Entry]:
    """Split "name, amount, name, amount". It could also be one debt with a quantity and an item."""
    runs = [run for run in entry.runs if list_name_words(run) or list_numbers(run)]
    kinds = "".join("N" if list_name_words(run) else "A" for run in runs)
    if kinds not in ("NANA", "ANAN") or len(entry.numbers) != 2:
        return [entry]
    halves = [runs[2:], runs[:2]] if is_right_to_left(entry.name) else [runs[:2], runs[2:]]
    return [replace(parse_row(half), has_uncertain_layout=True) for half in halves]
