"""Pages of the entries and cheques in a range of revisions, from which a phone fills its copy."""

import json
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.checkpoints import require_current_checkpoint
from dueleaf.core.fields import Counter
from dueleaf.core.pagination import Cursor, fetch_page
from dueleaf.ledger.json_rows import select_json_rows
from dueleaf.ledger.models import Cheque, Entry
from dueleaf.ledger.schemas import ChangeFilter, ChequeRead, EntryRead

CHANGE_PAGE_SIZE = 2000


class EntryCursor(Cursor):
    revision: Counter
    sequence: Counter


class ChequeCursor(Cursor):
    revision: Counter
    id: UUID


async def get_entry_page_json(
    session: AsyncSession, business_id: UUID, filters: ChangeFilter
) -> str:
    return await _get_page_json(session, business_id, filters, Entry, EntryRead, EntryCursor)


async def get_cheque_page_json(
    session: AsyncSession, business_id: UUID, filters: ChangeFilter
) -> str:
    return await _get_page_json(session, business_id, filters, Cheque, ChequeRead, ChequeCursor)


async def _get_page_json(
    session: AsyncSession,
    business_id: UUID,
    filters: ChangeFilter,
    model: type[Entry | Cheque],
    schema: type[BaseModel],
    cursor_class: type[Cursor],
) -> str:
    if filters.checkpoint is not None:
        await require_current_checkpoint(session, business_id, filters.checkpoint)

    sort_columns = [getattr(model, name) for name in cursor_class.model_fields]
    query = (
        select_json_rows(model, schema)
        .add_columns(*sort_columns)
        .where(model.revision > (filters.since or 0))
        .params(business_id=business_id)
    )
    cursor = cursor_class.decode(filters.cursor)
    # A cursor is the tighter bound. Given both, PostgreSQL may start each page's scan at `until`.
    if cursor is None and filters.until is not None:
        query = query.where(model.revision <= filters.until)
    rows, has_more = await fetch_page(session, query, sort_columns, cursor, CHANGE_PAGE_SIZE)

    items = ",".join(row.json for row in rows)
    next_cursor = cursor_class(**rows[-1]._asdict()).encode() if has_more else None
    return f'{{"items":[{items}],"nextCursor":{json.dumps(next_cursor)}}}'
