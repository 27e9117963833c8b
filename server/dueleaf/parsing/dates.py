"""Reads day-first, ISO and relative dates in English, Arabic and Hebrew."""

import calendar
import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Literal

from dueleaf.parsing.tokens import Token, get_token_text, tokenize
from dueleaf.parsing.vocabulary import match_phrase

_DAY_FIRST_DATE = re.compile(
    r"(?P<day>\d\d?)([-./\\])(?P<month>\d\d?)(?:\2(?P<year>(?:19|20)?\d\d))?"
)
_YEAR_FIRST_DATE = re.compile(r"(?P<year>(?:19|20)\d\d)([-./\\])(?P<month>\d\d?)\2(?P<day>\d\d?)")
_DAY = re.compile(r"[0-2]?\d|3[01]")
# A due date without a year that passed this recently is overdue, not almost a year away.
_MAX_OVERDUE_PERIOD = timedelta(days=30)
# After a month name, a number further than this from the current year is not a year.
_MAX_YEAR_DISTANCE = 10


@dataclass(frozen=True)
class DateMatch:
    """The two readings of a date such as "Friday" or "5/3". Both are None for "31/2"."""

    past_date: date | None
    due_date: date | None
    end_index: int
    is_relative: bool = False
    form: Literal["calendar_day", "weekday", "next_weekday", "day_of_month"] = "calendar_day"


def parse_past_date(text: str, today: date) -> date | None:
    """Return the date in `text`. Without a year, it is the latest that is not after `today`."""
    match = _match_whole_text(text, today)
    return match.past_date if match else None


def parse_due_date(text: str, today: date) -> date | None:
    """Return the date in `text`. Without a year, it is the coming one."""
    match = _match_whole_text(text, today)
    return match.due_date if match else None


def match_date(tokens: Sequence[Token], index: int, today: date) -> DateMatch | None:
    """Return the date that starts at `tokens[index]`."""
    match = (
        _match_numeric_date(tokens, index, today)
        or _match_named_month(tokens, index, today)
        or _match_named_day(tokens, index, today)
        or _match_end_of_month(tokens, index, today)
        or _match_weekday(tokens, index, today)
        or _match_day_of_month(tokens, index, today)
    )
    suffix = match_phrase("date_suffixes", tokens, match.end_index) if match else None
    if match and suffix and suffix.meaning == "time_of_day":
        return replace(match, end_index=suffix.end_index)
    return match


def _match_whole_text(text: str, today: date) -> DateMatch | None:
    tokens = tokenize(text.strip())
    match = match_date(tokens, 0, today)
    return match if match and match.end_index == len(tokens) else None


def _match_numeric_date(tokens: Sequence[Token], index: int, today: date) -> DateMatch | None:
    text = get_token_text(tokens, index)
    parts = _DAY_FIRST_DATE.fullmatch(text) or _YEAR_FIRST_DATE.fullmatch(text)
    if parts is None:
        return None
    year = int(f"20{parts['year']}"[-4:]) if parts["year"] else None
    return _resolve_year(int(parts["day"]), int(parts["month"]), year, today, index + 1)


def _match_named_month(tokens: Sequence[Token], index: int, today: date) -> DateMatch | None:
    """Match "5th of March 2027" and "March 5, 2027"."""
    month = match_phrase("months", tokens, index)
    day_index = month.end_index if month else index
    if not _DAY.fullmatch(get_token_text(tokens, day_index)):
        return None
    end_index = _skip_date_word("ordinal_suffix", tokens, day_index + 1)
    if month is None:
        month = match_phrase("months", tokens, _skip_date_word("month_link", tokens, end_index))
        if month is None:
            return None
        if month.end_index == day_index + 2 and _DAY.fullmatch(
            get_token_text(tokens, day_index + 2)
        ):
            # In "paid 20 Feb 3", either number may be the day.
            return DateMatch(None, None, day_index + 3)
        end_index = month.end_index

    year = None
    year_index = end_index + (get_token_text(tokens, end_index) in {",", "-", "/"})
    year_text = get_token_text(tokens, year_index)
    if re.fullmatch(r"\d{4}", year_text) and abs(int(year_text) - today.year) <= _MAX_YEAR_DISTANCE:
        year, end_index = int(year_text), year_index + 1
    return _resolve_year(int(tokens[day_index].text), int(month.meaning), year, today, end_index)


def _match_named_day(tokens: Sequence[Token], index: int, today: date) -> DateMatch | None:
    offset = match_phrase("day_offsets", tokens, index)
    if offset is None:
        return None
    day = today + timedelta(days=int(offset.meaning))
    return DateMatch(day, day, offset.end_index, is_relative=True)


def _match_end_of_month(tokens: Sequence[Token], index: int, today: date) -> DateMatch | None:
    """Match "end of month", "end of next month" and "end of March"."""
    words = match_phrase("date_words", tokens, index)
    if words is None:
        return None
    month_name = match_phrase("months", tokens, words.end_index)
    if words.meaning == "end_of_month":
        month, end_index = today.month, words.end_index
    elif words.meaning == "end_of_next_month":
        month, end_index = today.month % 12 + 1, words.end_index
    elif words.meaning == "end_of" and month_name:
        month, end_index = int(month_name.meaning), month_name.end_index
    else:
        return None
    year = today.year + (month < today.month)
    due_date = _get_last_day(year, month)
    is_past = words.meaning == "end_of" and month != today.month
    return DateMatch(_get_last_day(year - 1, month) if is_past else due_date, due_date, end_index)


def _get_last_day(year: int, month: int) -> date:
    return date(year, month, calendar.monthrange(year, month)[1])


def _match_weekday(tokens: Sequence[Token], index: int, today: date) -> DateMatch | None:
    """Match "Friday", "last Friday", and the Arabic and Hebrew order "Friday last"."""
    start_index = _skip_date_word("future", tokens, _skip_date_word("past", tokens, index))
    weekday = match_phrase("weekdays", tokens, start_index)
    if weekday is None:
        return None
    days_since = (today.weekday() - int(weekday.meaning)) % 7
    previous_day = today - timedelta(days=days_since or 7)
    next_day = today + timedelta(days=7 - days_since)
    tense = match_phrase("date_words", tokens, index if start_index > index else weekday.end_index)
    # In "Friday next week", the tense belongs to the week.
    has_period = tense is not None and match_phrase("periods", tokens, tense.end_index) is not None
    if tense and tense.meaning in {"past", "future"} and not has_period:
        end_index = max(tense.end_index, weekday.end_index)
        if tense.meaning == "past":
            return DateMatch(previous_day, previous_day, end_index, is_relative=True)
        return DateMatch(next_day, next_day, end_index, is_relative=True, form="next_weekday")
    return DateMatch(
        today - timedelta(days=days_since), next_day, weekday.end_index, form="weekday"
    )


def _match_day_of_month(tokens: Sequence[Token], index: int, today: date) -> DateMatch | None:
    """Match "the 8th" and "8 לחודש"."""
    day_index = _skip_date_word("article", tokens, index)
    if not _DAY.fullmatch(get_token_text(tokens, day_index)):
        return None
    suffix = "ordinal_suffix" if day_index > index else "of_the_month"
    end_index = _skip_date_word(suffix, tokens, day_index + 1)
    if end_index == day_index + 1 or _match_named_month(tokens, day_index, today):
        return None
    nearby_days = (today + timedelta(days=offset) for offset in range(-61, 62))
    days = [day for day in nearby_days if day.day == int(tokens[day_index].text)]
    past_date = max((day for day in days if day <= today), default=None)
    due_date = min((day for day in days if day >= today), default=None)
    return DateMatch(past_date, due_date, end_index, form="day_of_month")


def _skip_date_word(meaning: str, tokens: Sequence[Token], index: int) -> int:
    match = match_phrase("date_words", tokens, index)
    return match.end_index if match and match.meaning == meaning else index


def _resolve_year(day: int, month: int, year: int | None, today: date, end_index: int) -> DateMatch:
    candidates = [
        date(candidate_year, month, day)
        for candidate_year in ([year] if year else range(today.year - 1, today.year + 2))
        if 1 <= month <= 12 and 1 <= day <= calendar.monthrange(candidate_year, month)[1]
    ]
    past_dates = [candidate for candidate in candidates if year or candidate <= today]
    due_dates = [
        candidate for candidate in candidates if year or candidate >= today - _MAX_OVERDUE_PERIOD
    ]
    return DateMatch(max(past_dates, default=None), min(due_dates, default=None), end_index)
