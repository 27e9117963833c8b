from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.backups.models import BackupState
from dueleaf.backups.periods import get_next_backup_date
from dueleaf.backups.schemas import BackupStatus
from dueleaf.backups.workbook.export import export_workbook
from dueleaf.core.container import Container
from dueleaf.core.export_directories import create_export_directory
from dueleaf.tenancy.models import Business

EXPORT_TIMEOUT_SECONDS = 900


@asynccontextmanager
async def create_workbook(container: Container, business: Business) -> AsyncIterator[Path]:
    """Write the business's workbook in another process, and delete the file on exit."""
    now = container.clock.now()
    async with create_export_directory() as output_directory:
        path = output_directory / f"Dueleaf-{business.to_local_date(now)}.xlsx"
        async with container.concurrency_limiter.acquire("export", business.id):
            await container.process_pool.run(
                export_workbook,
                str(container.settings.database_url),
                business.id,
                now,
                path,
                timeout_seconds=EXPORT_TIMEOUT_SECONDS,
            )
        yield path


async def get_backup_status(
    session: AsyncSession, business_id: UUID, now: datetime
) -> BackupStatus:
    business = await session.get_one(Business, business_id)
    state = await session.get(BackupState, business_id)
    if state is None or state.recipient != business.backup_email:
        state = BackupState()
    next_backup_on = get_next_backup_date(business, state.emailed_at, now)
    return BackupStatus.from_entity(state, next_backup_on=next_backup_on)
