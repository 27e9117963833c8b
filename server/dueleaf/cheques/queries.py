from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.cheques.duplicates import build_number_key, is_same_bank
from dueleaf.cheques.schemas import ChequeFilter, ChequePage
from dueleaf.core.pagination import fetch_page
from dueleaf.ledger.change_pages import ChequeCursor
from dueleaf.ledger.models import Cheque


async def list_cheques(
    session: AsyncSession, business_id: UUID, filters: ChequeFilter
) -> ChequePage:
    query = select(Cheque).where(
        Cheque.business_id == business_id,
        ~Cheque.is_cancelled,
        # Always true. It lets PostgreSQL order by the column's partial index.
        Cheque.revision > 0,
    )
    if filters.status:
        query = query.where(Cheque.status == filters.status)
    rows, has_more = await fetch_page(
        session, query, [Cheque.revision, Cheque.id], ChequeCursor.decode(filters.cursor)
    )
    cheques = [row.Cheque for row in rows]
    if not has_more:
        return ChequePage(items=cheques, next_cursor=None)
    next_cursor = ChequeCursor(revision=cheques[-1].revision, id=cheques[-1].id)
    return ChequePage(items=cheques, next_cursor=next_cursor.encode())


async def is_cheque_recorded(
    session: AsyncSession, business_id: UUID, bank: str, number: str
) -> bool:
    banks = await session.scalars(
        select(Cheque.bank).where(
            Cheque.business_id == business_id,
            Cheque.number_key == build_number_key(number),
            ~Cheque.is_cancelled,
        )
    )
    return any(is_same_bank(bank, recorded_bank) for recorded_bank in banks)
