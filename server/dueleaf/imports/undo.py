"""Lists the recent imports, and undoes a whole one."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.core.errors import AlreadyUndoneError, NotFoundError
from dueleaf.core.fields import Counter
from dueleaf.core.models import build_join_condition
from dueleaf.core.pagination import Cursor, fetch_page
from dueleaf.imports.models import ImportBatch, ImportedLine
from dueleaf.imports.schemas import ImportPage, ImportRead
from dueleaf.ledger.activities import build_customer_activity, build_entry_activity
from dueleaf.ledger.cheque_undo import cancel_cheques
from dueleaf.ledger.entries import reverse_entries
from dueleaf.ledger.models import Cheque, Customer, Entry
from dueleaf.ledger.undo import UNDO_ACTION_BY_TYPE
from dueleaf.writes.service import BusinessTransaction

UNDO_PERIOD = timedelta(days=30)


class ImportCursor(Cursor):
    revision: Counter


async def list_undoable_imports(
    session: AsyncSession, business_id: UUID, now: datetime, cursor: str | None
) -> ImportPage:
    query = (
        select(ImportBatch)
        .options(defer(ImportBatch.created_customer_ids))
        .where(
            ImportBatch.business_id == business_id,
            ImportBatch.created_at >= now - UNDO_PERIOD,
            ImportBatch.undone_at.is_(None),
        )
    )
    rows, has_more = await fetch_page(
        session, query, [ImportBatch.revision], ImportCursor.decode(cursor)
    )
    batches = [batch for (batch,) in rows]
    return ImportPage(
        items=[ImportRead.from_entity(batch) for batch in batches],
        next_cursor=ImportCursor(revision=batches[-1].revision).encode() if has_more else None,
    )


async def undo_import(transaction: BusinessTransaction, draft_id: UUID) -> None:
    batch = await transaction.get_record(ImportBatch, draft_id)
    if batch.undone_at is not None:
        raise AlreadyUndoneError(f"the import of draft_id={draft_id} is already undone")
    if transaction.now - batch.created_at > UNDO_PERIOD:
        raise NotFoundError(f"no import of the last {UNDO_PERIOD.days} days has id={draft_id}")
    batch.undone_at = transaction.now

    entries = await _list_remaining_entries(transaction.session, batch)
    await _undo_plain_entries(transaction, [entry for entry in entries if not entry.cheque_id])
    cheque_ids = [entry.cheque_id for entry in entries if entry.cheque_id]
    cheques = await transaction.session.scalars(
        select(Cheque).where(Cheque.business_id == batch.business_id, Cheque.id.in_(cheque_ids))
    )
    await cancel_cheques(transaction, cheques.all())
    await _archive_unused_customers(transaction, batch.created_customer_ids)


async def _list_remaining_entries(session: AsyncSession, batch: ImportBatch) -> list[Entry]:
    """Return the import's entries that are not undone. A correction stands for its original."""
    query = select(Entry).where(Entry.business_id == batch.business_id).order_by(Entry.sequence)
    generation = await session.scalars(
        query.join(ImportedLine, build_join_condition(Entry, ImportedLine.id)).where(
            ImportedLine.batch_id == batch.id
        )
    )
    remaining = []
    while entries := generation.all():
        remaining += [entry for entry in entries if entry.undone_at is None]
        undone_ids = [entry.id for entry in entries if entry.undone_at]
        generation = await session.scalars(query.where(Entry.corrects_entry_id.in_(undone_ids)))
    return remaining


async def _undo_plain_entries(transaction: BusinessTransaction, entries: Sequence[Entry]) -> None:
    customers = await reverse_entries(transaction, entries)
    activities = [
        build_entry_activity(UNDO_ACTION_BY_TYPE[entry.type], entry, customers[entry.customer_id])
        for entry in entries
    ]
    await log_activity(transaction, *activities)


async def _archive_unused_customers(
    transaction: BusinessTransaction, customer_ids: list[UUID]
) -> None:
    """Otherwise the names of a wrong file would stay in the ledger."""
    has_entry = exists().where(
        build_join_condition(Customer, Entry.customer_id), Entry.undone_at.is_(None)
    )
    query = select(Customer).where(
        Customer.business_id == transaction.business.id,
        Customer.id.in_(customer_ids),
        ~Customer.archived,
        ~has_entry,
    )
    activities = []
    for customer in await transaction.session.scalars(query):
        customer.archived = True
        customer.revision = transaction.revision
        activities.append(
            build_customer_activity(ActivityAction.CUSTOMER_ARCHIVED, customer.id, customer.name)
        )
    await log_activity(transaction, *activities)
