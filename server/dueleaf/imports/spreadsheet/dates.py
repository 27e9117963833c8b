"""Reads the date column with the one date parser."""

import re
from datetime import date, timedelta

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.spreadsheet.layout import Layout
from dueleaf.parsing.dates import parse_past_date

MONTH_FIRST_COUNTRIES = frozenset({"CA", "PH", "US"})

_NUMERIC_DATE = re.compile(r"(\d\d?)([-./])(\d\d?)((?:\2\d{2,4})?)")
_TIME_SUFFIX = re.compile(r",?[ T]\d\d?:\d\d.*")
# Excel's "05-Jan-27".
_HYPHENATED_DATE = re.compile(r"(\d\d?)-([^\W\d]+)-(?:20)?(\d\d)")
# A date that lost its format is a day count. This range spans 1982 to 2064.
_SERIAL_NUMBER = re.compile(r"([345]\d{4})(?:\.\d+)?")
_SERIAL_EPOCH = date(1899, 12, 30)


def read_dates(layout: Layout, today: date, country: str | None) -> list[date | None]:
    """Return a date per row, or None for an empty or unreadable cell and for a future date."""
    texts_by_row_number = {
        row.number: _TIME_SUFFIX.sub("", row.get_cell(layout.date_index)) for row in layout.rows
    }
    texts = list(texts_by_row_number.values())
    if _is_month_first(texts_by_row_number, country):
        texts = [_swap_day_and_month(text) for text in texts]
    dates = [_parse_date(text, today) if text else None for text in texts]
    return [value if value and value <= today else None for value in dates]


def _is_month_first(texts_by_row_number: dict[int, str], country: str | None) -> bool:
    """A number above 12 decides the order for the whole column."""
    pairs = {
        row_number: (int(match[1]), int(match[3]))
        for row_number, text in texts_by_row_number.items()
        if (match := _NUMERIC_DATE.fullmatch(text))
    }
    has_day_first = any(second <= 12 < first for first, second in pairs.values())
    has_month_first = any(first <= 12 < second for first, second in pairs.values())
    if has_day_first != has_month_first:
        return has_month_first
    if has_month_first or country in MONTH_FIRST_COUNTRIES:
        for row_number, (first, second) in pairs.items():
            if first <= 12 and first != second:
                text = texts_by_row_number[row_number]
                raise RecognitionError(DraftErrorCode.DATE_AMBIGUOUS, row_number, text)
    return False


def _swap_day_and_month(text: str) -> str:
    match = _NUMERIC_DATE.fullmatch(text)
    return match.expand(r"\3\2\1\4") if match else text


def _parse_date(text: str, today: date) -> date | None:
    if match := _SERIAL_NUMBER.fullmatch(text):
        return _SERIAL_EPOCH + timedelta(days=int(match[1]))
    if match := _HYPHENATED_DATE.fullmatch(text):
        text = match.expand(r"\1 \2 20\3")
    return parse_past_date(text, today)
