from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Text, column, delete, select, values
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.backups.emails import build_backup_email
from dueleaf.backups.models import BackupFailure, BackupState
from dueleaf.backups.periods import get_period_start, is_backup_due
from dueleaf.core.container import Container
from dueleaf.core.jobs import process_due_rows
from dueleaf.core.logs import logger
from dueleaf.core.protocols import DeliveryError
from dueleaf.tenancy.models import BackupFrequency, Business

# The last delay repeats until an attempt succeeds.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0, 5, 15, 60)]

HAS_BACKUP_SCHEDULE = Business.backup_frequency != BackupFrequency.OFF


async def send_due_backups(container: Container) -> None:
    now = container.clock.now()
    async with container.database.begin() as session:
        await _delete_outdated_states(session)
        await _insert_missing_states(session)
        business_ids = await _list_due_business_ids(session, now)
    for business_id in business_ids:
        query = select(BackupState).filter_by(business_id=business_id).where(_can_attempt(now))
        await process_due_rows(container, query, _send_backup)


async def _delete_outdated_states(session: AsyncSession) -> None:
    """A new address gets a backup at once, whatever the previous one got."""
    business_ids = (
        select(BackupState.business_id)
        .join(Business)
        .where(BackupState.recipient.is_distinct_from(Business.backup_email))
        .with_for_update(of=BackupState, skip_locked=True)
    )
    await session.execute(delete(BackupState).where(BackupState.business_id.in_(business_ids)))


async def _insert_missing_states(session: AsyncSession) -> None:
    business_ids = (
        select(Business.id, Business.backup_email)
        .outerjoin(BackupState)
        .where(HAS_BACKUP_SCHEDULE, BackupState.business_id.is_(None))
    )
    await session.execute(
        insert(BackupState)
        .from_select(["business_id", "recipient"], business_ids)
        .on_conflict_do_nothing()
    )


async def _list_due_business_ids(session: AsyncSession, now: datetime) -> list[UUID]:
    """Businesses with one frequency and time zone share their period, so none is loaded."""
    schedules = await session.execute(
        select(Business.backup_frequency, Business.timezone).where(HAS_BACKUP_SCHEDULE).distinct()
    )
    rows = [
        (frequency.value, timezone, get_period_start(frequency, timezone, now))
        for frequency, timezone in schedules
    ]
    if not rows:
        return []
    periods = values(
        column("frequency", Text),
        column("timezone", Text),
        column("start", DateTime(timezone=True)),
        name="periods",
    ).data(rows)
    business_ids = await session.scalars(
        select(Business.id)
        .join(BackupState)
        .where(
            Business.backup_frequency == periods.c.frequency,
            Business.timezone == periods.c.timezone,
            BackupState.emailed_at.is_(None) | (BackupState.emailed_at < periods.c.start),
            _can_attempt(now),
        )
    )
    return list(business_ids)


def _can_attempt(now: datetime) -> ColumnElement[bool]:
    return BackupState.retry_at.is_(None) | (BackupState.retry_at <= now)


async def _send_backup(container: Container, session: AsyncSession, state: BackupState) -> None:
    now = container.clock.now()
    business = await session.get_one(Business, state.business_id)
    # Since the listing, another worker may have sent it or the owner may have changed the schedule.
    if business.backup_email != state.recipient or not is_backup_due(
        business, state.emailed_at, now
    ):
        return

    try:
        email = await build_backup_email(container, business, state.recipient)
        await container.email_sender.send_email(email)
    except Exception as error:
        logger.exception("backup_failed", business_id=str(business.id))
        _schedule_retry(state, error, now)
    else:
        _record_email(state, now, has_workbook=bool(email.attachments))


def _schedule_retry(state: BackupState, error: Exception, now: datetime) -> None:
    is_refused = isinstance(error, DeliveryError)
    state.failure = BackupFailure.DELIVERY_FAILED if is_refused else BackupFailure.EXPORT_FAILED
    state.failed_at = now
    state.retry_at = now + RETRY_DELAYS[min(state.retry_count, len(RETRY_DELAYS) - 1)]
    state.retry_count += 1


def _record_email(state: BackupState, now: datetime, *, has_workbook: bool) -> None:
    state.emailed_at = now
    state.retry_at = None
    state.retry_count = 0
    if has_workbook:
        state.succeeded_at = now
        state.failure = None
        state.failed_at = None
    else:
        state.failure = BackupFailure.TOO_LARGE
        state.failed_at = now
