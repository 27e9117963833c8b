"""Lists the days that the date tags of a clause may stand for."""

import calendar
from collections.abc import Sequence
from datetime import date, timedelta

from dueleaf.parsing.messages.readings import Reading
from dueleaf.parsing.messages.tags import Tag, has_tag, select_tags
from dueleaf.parsing.transaction import MAX_CHOICE_COUNT

_WEEK = timedelta(days=7)
# The week starts on either day, by country.
_FIRST_WEEKDAYS = (calendar.SUNDAY, calendar.MONDAY)


def list_entry_dates(
    reading: Reading, line: Sequence[Reading], shared_dates: list[date], today: date
) -> list[date]:
    """Return one day if it has evidence, several to choose from, or none if `line` names none."""
    days = _list_past_dates(reading.tags, today)
    if len(days) > 1 or (days and "date" in reading.evidence):
        return days[-MAX_CHOICE_COUNT:]
    if not days and has_tag(reading.tags, "entry_date"):
        return [today - timedelta(days=offset) for offset in reversed(range(MAX_CHOICE_COUNT))]
    if not days and shared_dates:
        return shared_dates
    days = [day for other in line for day in _list_past_dates(other.tags, today) if day < today]
    return sorted({*days, today})[-MAX_CHOICE_COUNT:] if days else []


def _list_past_dates(tags: Sequence[Tag], today: date) -> list[date]:
    matches = [tag.date for tag in select_tags(tags, "entry_date") if tag.date]
    days = {match.past_date for match in matches}
    # On a Wednesday, "Wednesday" may be today or a week ago.
    if any(match.form == "weekday" and match.past_date == today for match in matches):
        days.add(today - _WEEK)
    return _apply_week(tags, days, today)


def list_due_dates(tags: Sequence[Tag], today: date) -> list[date]:
    matches = [tag.date for tag in select_tags(tags, "due_date") if tag.date]
    days = {match.due_date for match in matches}
    # On a Wednesday, "next Friday" may be in this week or in the next.
    if has_tag(tags, "next_weekday"):
        days |= {day + _WEEK for day in days if day and day.weekday() > today.weekday()}
    return _apply_week(tags, days, today)


def _apply_week(tags: Sequence[Tag], days: set[date | None], today: date) -> list[date]:
    """Move the weekday of "Tuesday last week" into that week."""
    valid_days = sorted(day for day in days if day)
    if not has_tag(tags, "week_of_date"):
        return valid_days
    anchor = today + _WEEK if has_tag(tags, "next_week") else today - _WEEK
    first_days = [anchor - timedelta((anchor.weekday() - first) % 7) for first in _FIRST_WEEKDAYS]
    return sorted({first + (day - first) % _WEEK for first in first_days for day in valid_days})
