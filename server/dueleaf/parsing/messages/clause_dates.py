"""Lists the days that the date tags of a clause may stand for."""

import calendar
from collections.abc import Sequence
from datetime import date, timedelta

from dueleaf.parsing.messages.tags import Tag, has_tag, select_tags

_WEEK = timedelta(days=7)
# The week starts on either day, by country.
_FIRST_WEEKDAYS = (calendar.SUNDAY, calendar.MONDAY)


def list_entry_dates(tags: Sequence[Tag], today: date) -> list[date]:
    matches = [tag.date for tag in select_tags(tags, "entry_date") if tag.date]
    return _apply_week(tags, {match.past_date for match in matches}, today)


def list_due_dates(tags: Sequence[Tag], today: date) -> list[date]:
    matches = [tag.date for tag in select_tags(tags, "due_date") if tag.date]
    return _apply_week(tags, {match.due_date for match in matches}, today)


def _apply_week(tags: Sequence[Tag], days: set[date | None], today: date) -> list[date]:
    """Move the weekday of "Tuesday last week" into that week."""
    valid_days = sorted(day for day in days if day)
    if not has_tag(tags, "week_of_date"):
        return valid_days
    anchor = today + _WEEK if has_tag(tags, "next_week") else today - _WEEK
    first_days = [anchor - timedelta((anchor.weekday() - first) % 7) for first in _FIRST_WEEKDAYS]
    return sorted({first + (day - first) % _WEEK for first in first_days for day in valid_days})
