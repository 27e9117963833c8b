"""A schedule sends one email per day, week or month. A week starts on Monday."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dueleaf.tenancy.models import BackupFrequency, Business

MAX_PERIOD_LENGTHS = {
    BackupFrequency.DAILY: timedelta(days=1),
    BackupFrequency.WEEKLY: timedelta(days=7),
    BackupFrequency.MONTHLY: timedelta(days=31),
}


def get_period_start(frequency: BackupFrequency, timezone: str, now: datetime) -> datetime:
    """Return the instant at which the period of `now` began."""
    zone = ZoneInfo(timezone)
    return datetime.combine(_get_first_date(frequency, now.astimezone(zone).date()), time(), zone)


def get_next_backup_date(
    business: Business, emailed_at: datetime | None, now: datetime
) -> date | None:
    """Return the first day from today whose period has had no email."""
    frequency = business.backup_frequency
    if frequency is BackupFrequency.OFF:
        return None
    today = business.to_local_date(now)
    if emailed_at is None:
        return today
    first_date = _get_first_date(frequency, business.to_local_date(emailed_at))
    return max(today, _get_first_date(frequency, first_date + MAX_PERIOD_LENGTHS[frequency]))


def is_backup_due(business: Business, emailed_at: datetime | None, now: datetime) -> bool:
    return get_next_backup_date(business, emailed_at, now) == business.to_local_date(now)


def _get_first_date(frequency: BackupFrequency, day: date) -> date:
    """Return the first date of the period that contains `day`."""
    match frequency:
        case BackupFrequency.WEEKLY:
            return day - timedelta(days=day.weekday())
        case BackupFrequency.MONTHLY:
            return day.replace(day=1)
        case _:
            return day
