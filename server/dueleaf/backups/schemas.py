from datetime import date, datetime

from dueleaf.backups.models import BackupFailure
from dueleaf.core.schemas import ResponseSchema


class BackupStatus(ResponseSchema):
    succeeded_at: datetime | None
    """When a workbook was last emailed."""
    failure: BackupFailure | None
    """Null unless the last attempt failed."""
    failed_at: datetime | None
    next_backup_on: date | None
    """In the business's time zone: today if a backup is due, and null if backups are off."""
