"""Stores and finds the lines of approved imports."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dueleaf.core.database import insert_rows
from dueleaf.core.models import build_join_condition
from dueleaf.imports.keys import get_name_key, get_value_key
from dueleaf.imports.models import DraftReading, ImportBatch, ImportedLine
from dueleaf.imports.schemas import Line
from dueleaf.ledger.models import Customer, Entry
from dueleaf.writes.service import BusinessTransaction


@dataclass(frozen=True)
class EarlierLine:
    name_key: str
    value_key: str
    customer_id: UUID
    customer_name_key: str
    customer_balance: Decimal
    digest: bytes
    imported_at: datetime


async def save_batch(
    transaction: BusinessTransaction,
    reading: DraftReading,
    lines: Sequence[Line],
    created_customer_ids: list[UUID],
    read_lines_by_entry_id: Mapping[UUID, Line],
) -> None:
    batch = {
        "business_id": reading.business_id,
        "id": reading.id,
        "digest": reading.digest,
        "line_count": len(lines),
        "first_name": lines[0].name,
        "created_customer_ids": created_customer_ids,
        "revision": transaction.revision,
        "created_at": transaction.now,
    }
    await insert_rows(transaction.session, ImportBatch, [batch])
    rows = [
        {
            "business_id": reading.business_id,
            "id": entry_id,
            "batch_id": reading.id,
            "name_key": get_name_key(line.name),
            "value_key": get_value_key(line),
        }
        for entry_id, line in read_lines_by_entry_id.items()
    ]
    await insert_rows(transaction.session, ImportedLine, rows)


async def list_earlier_lines(
    session: AsyncSession, business_id: UUID, condition: ColumnElement[bool]
) -> list[EarlierLine]:
    """Return the imported lines that meet `condition` and still count, oldest first."""
    correction = aliased(Entry)
    is_corrected = exists().where(
        correction.business_id == business_id, correction.corrects_entry_id == Entry.id
    )
    query = (
        select(
            ImportedLine.name_key,
            ImportedLine.value_key,
            Customer.id,
            Customer.name_key,
            Customer.balance,
            ImportBatch.digest,
            ImportBatch.created_at,
        )
        .join(ImportBatch, build_join_condition(ImportBatch, ImportedLine.batch_id))
        .join(Entry, build_join_condition(Entry, ImportedLine.id))
        .join(Customer, build_join_condition(Customer, Entry.customer_id))
        .where(
            ImportedLine.business_id == business_id,
            ImportBatch.undone_at.is_(None),
            Entry.undone_at.is_(None) | is_corrected,
            condition,
        )
        .order_by(ImportBatch.revision)
    )
    return [EarlierLine(*row) for row in await session.execute(query)]
