from datetime import date, datetime, timedelta

from dueleaf.tenancy.models import BackupFrequency, Business


def get_next_backup_date(
    business: Business, emailed_at: datetime | None, now: datetime
) -> date | None:
    """Return the first day from today whose period has had no email. A week starts on Monday."""
    if business.backup_frequency is BackupFrequency.OFF:
        return None
    today = business.to_local_date(now)
    if emailed_at is None:
        return today

    emailed_on = business.to_local_date(emailed_at)
    match business.backup_frequency:
        case BackupFrequency.DAILY:
            next_period_start = emailed_on + timedelta(days=1)
        case BackupFrequency.WEEKLY:
            next_period_start = emailed_on + timedelta(days=7 - emailed_on.weekday())
        case BackupFrequency.MONTHLY:
            next_period_start = (emailed_on.replace(day=1) + timedelta(days=31)).replace(day=1)
    return max(today, next_period_start)


def is_backup_due(business: Business, emailed_at: datetime | None, now: datetime) -> bool:
    return get_next_backup_date(business, emailed_at, now) == business.to_local_date(now)
