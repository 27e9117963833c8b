import asyncio

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.auth.models import User
from dueleaf.auth.providers import revoke_apple_tokens
from dueleaf.core.container import Container
from dueleaf.core.export_directories import delete_orphaned_export_directories
from dueleaf.core.jobs import process_due_rows
from dueleaf.deletion.models import DeletedUser
from dueleaf.media.service import delete_business_files
from dueleaf.tenancy.models import Business


async def purge_deleted_accounts(container: Container) -> None:
    # A killed export may have left a deleted business's workbook on this host.
    await asyncio.to_thread(delete_orphaned_export_directories)
    businesses = select(Business).where(Business.deleted_at.is_not(None))
    await process_due_rows(
        container, businesses.execution_options(include_deleted=True), _purge_business
    )
    await process_due_rows(container, select(User).join(DeletedUser), _purge_user)


async def _purge_business(container: Container, session: AsyncSession, business: Business) -> None:
    # The cascade to every table is one statement, whose duration grows with the ledger.
    await session.execute(text("SET LOCAL statement_timeout = 0"))
    await session.delete(business)
    await session.flush()
    # Before the commit, so that a storage failure leaves the business for the next run.
    await delete_business_files(container, business.id)


async def _purge_user(container: Container, session: AsyncSession, user: User) -> None:
    await revoke_apple_tokens(container, user.id)
    await session.delete(user)
