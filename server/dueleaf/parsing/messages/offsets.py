"""Reads a date given as a distance from today: "3 days ago", "بعد شهر"."""

import calendar
from collections.abc import Sequence
from datetime import date, timedelta

from dueleaf.parsing.dates import DateMatch
from dueleaf.parsing.numbers import match_number
from dueleaf.parsing.tokens import Token
from dueleaf.parsing.vocabulary import match_phrase

_SIGNS = {"ago": -1, "after": 1}
_MAX_PERIOD_COUNT = 365
# A larger count without a word before it may be the amount: "paid 100 weeks ago".
_MAX_LEADING_PERIOD_COUNT = 30


def match_date_offset(tokens: Sequence[Token], currency: str, today: date) -> DateMatch | None:
    """Return the date that `tokens` start with."""
    prefix = match_phrase("date_words", tokens, 0)
    index = prefix.end_index if prefix else 0
    number = match_number(tokens, index, currency)
    period = match_phrase("periods", tokens, number.end_index if number else index)
    period_count = number.value if number else 1
    if period is None or not period_count or period_count % 1 or period_count > _MAX_PERIOD_COUNT:
        return None
    tense = prefix or match_phrase("date_suffixes", tokens, period.end_index)
    if tense is None or tense.meaning not in _SIGNS:
        return None
    # "Fifty two days ago" may also be an amount of fifty, two days ago.
    if number and not prefix and (number.end_index > 1 or period_count > _MAX_LEADING_PERIOD_COUNT):
        return DateMatch(None, None, tense.end_index, is_relative=True)

    length, unit = period.meaning.split()
    offset = _SIGNS[tense.meaning] * int(period_count) * int(length)
    day = _add_months(today, offset) if unit == "month" else today + timedelta(days=offset)
    return DateMatch(day, day, max(tense.end_index, period.end_index), is_relative=True)


def _add_months(day: date, month_count: int) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, min(day.day, calendar.monthrange(year, month_index + 1)[1]))
