"""Reads date cells with the one date parser."""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from functools import lru_cache

from dueleaf.imports.mapping import DateOrder
from dueleaf.parsing.dates import parse_due_date, parse_past_date

MONTH_FIRST_COUNTRIES = frozenset({"CA", "PH", "US"})

_NUMERIC_DATE = re.compile(r"(\d\d?)([-./])(\d\d?)((?:\2\d{2,4})?)")
_TIME_SUFFIX = re.compile(r",?[ T]\d\d?:\d\d.*")
# Excel's "05-Jan-27".
_HYPHENATED_DATE = re.compile(r"(\d\d?)-([^\W\d]+)-(?:20)?(\d\d)")
_COMPACT_DATE = re.compile(r"(20\d\d)(\d\d)(\d\d)")
# A date that lost its format is a day count. This range spans 1982 to 2064.
_SERIAL_NUMBER = re.compile(r"([345]\d{4})(?:\.\d+)?")
_SERIAL_EPOCH = date(1899, 12, 30)


def detect_date_order(texts: Iterable[str], country: str | None) -> DateOrder | None:
    """A number above 12 decides for all of `texts`. Return None if the order is unknown."""
    matches = (_NUMERIC_DATE.fullmatch(_TIME_SUFFIX.sub("", text)) for text in texts)
    pairs = {(int(match[1]), int(match[3])) for match in matches if match}
    has_day_first = any(second <= 12 < first for first, second in pairs)
    has_month_first = any(first <= 12 < second for first, second in pairs)
    if has_day_first != has_month_first:
        return DateOrder.MONTH_FIRST if has_month_first else DateOrder.DAY_FIRST
    is_order_relevant = any(first != second for first, second in pairs)
    if is_order_relevant and (has_month_first or country in MONTH_FIRST_COUNTRIES):
        return None
    return DateOrder.DAY_FIRST


def get_usual_date_order(country: str | None) -> DateOrder:
    return DateOrder.MONTH_FIRST if country in MONTH_FIRST_COUNTRIES else DateOrder.DAY_FIRST


@lru_cache(maxsize=4096)
def read_past_date(text: str, order: DateOrder, today: date) -> date | None:
    """Return None for an empty or unreadable cell, and for a future date."""
    value = parse_past_date(_rewrite_date(text, order), today) if text else None
    return value if value and value <= today else None


@lru_cache(maxsize=4096)
def read_due_date(text: str, order: DateOrder, today: date) -> date | None:
    return parse_due_date(_rewrite_date(text, order), today) if text else None


def _rewrite_date(text: str, order: DateOrder) -> str:
    """Return the forms that only spreadsheets use in one that the parser reads."""
    text = _TIME_SUFFIX.sub("", text)
    if match := _SERIAL_NUMBER.fullmatch(text):
        return (_SERIAL_EPOCH + timedelta(days=int(match[1]))).isoformat()
    if match := _HYPHENATED_DATE.fullmatch(text):
        return match.expand(r"\1 \2 20\3")
    if match := _COMPACT_DATE.fullmatch(text):
        return match.expand(r"\1-\2-\3")
    if order is DateOrder.MONTH_FIRST and (match := _NUMERIC_DATE.fullmatch(text)):
        return match.expand(r"\3\2\1\4")
    return text
