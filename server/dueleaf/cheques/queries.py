from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.models import ActivityLog
from dueleaf.cheques.duplicates import build_number_key, is_same_bank
from dueleaf.cheques.schemas import ChequeDetail, ChequeEvent, ChequeFilter, ChequeItem, ChequePage
from dueleaf.core.database import get_record
from dueleaf.core.models import build_join_condition
from dueleaf.core.pagination import fetch_page
from dueleaf.ledger.change_pages import ChequeCursor
from dueleaf.ledger.history import get_entry_detail
from dueleaf.ledger.models import Cheque, Customer, Entry
from dueleaf.parsing.names import normalize_name
from dueleaf.tenancy.models import Member

# Bounds the cost of the bank suggestions, however many cheques a business has.
BANK_SAMPLE_SIZE = 1000

# Every revision is positive. The condition lets PostgreSQL order by the column's partial index.
IS_LISTED = ~Cheque.is_cancelled & (Cheque.revision > 0)


async def list_cheques(
    session: AsyncSession, business_id: UUID, filters: ChequeFilter
) -> ChequePage:
    query = (
        select(Cheque, Customer.name)
        .join(Customer, build_join_condition(Customer, Cheque.customer_id))
        .where(Cheque.business_id == business_id, IS_LISTED, *_build_conditions(filters))
    )
    rows, has_more = await fetch_page(
        session, query, [Cheque.revision, Cheque.id], ChequeCursor.decode(filters.cursor)
    )
    items = [ChequeItem.from_entity(cheque, customer_name=name) for cheque, name in rows]
    if not has_more:
        return ChequePage(items=items, next_cursor=None)
    last_cheque = rows[-1].Cheque
    next_cursor = ChequeCursor(revision=last_cheque.revision, id=last_cheque.id)
    return ChequePage(items=items, next_cursor=next_cursor.encode())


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


async def list_banks(session: AsyncSession, business_id: UUID) -> list[str]:
    recent = (
        select(Cheque.bank, Cheque.bank_key)
        .where(Cheque.business_id == business_id, IS_LISTED)
        .order_by(Cheque.revision.desc())
        .limit(BANK_SAMPLE_SIZE)
        .subquery()
    )
    most_used_spelling = func.mode().within_group(recent.c.bank)
    banks = await session.scalars(
        select(most_used_spelling)
        .group_by(recent.c.bank_key)
        .order_by(func.count().desc(), recent.c.bank_key)
    )
    return list(banks)


async def get_cheque_detail(
    session: AsyncSession, member: Member, cheque_id: UUID, now: datetime
) -> ChequeDetail:
    cheque = await get_record(session, Cheque, member.business_id, cheque_id)
    customer = await get_record(session, Customer, member.business_id, cheque.customer_id)
    payment_entry = await get_entry_detail(session, member, cheque.payment_entry_id, now)
    bounce_entry = None
    if cheque.bounce_entry_id is not None:
        bounce_entry = await get_entry_detail(session, member, cheque.bounce_entry_id, now)
    return ChequeDetail.from_entity(
        cheque,
        customer_name=customer.name,
        can_undo=payment_entry.can_undo,
        payment_entry=payment_entry,
        bounce_entry=bounce_entry,
        events=await _list_events(session, cheque),
    )


def _build_conditions(filters: ChequeFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.status:
        conditions.append(Cheque.status == filters.status)
    if filters.customer_id:
        conditions.append(Cheque.customer_id == filters.customer_id)
    if filters.bank:
        conditions.append(Cheque.bank_key == normalize_name(filters.bank))
    if filters.number:
        conditions.append(Cheque.number_key == build_number_key(filters.number))
    if filters.search:
        conditions += _build_search_conditions(filters.search)
    return conditions


def _build_search_conditions(search: str) -> list[ColumnElement[bool]]:
    """Require each word of `search` in some column, as the app does for pending cheques."""
    # Punctuation alone has an empty key, which every cheque would match.
    keys = [key for key in map(normalize_name, search.split()) if key] or [search]
    columns = [Customer.name_key, Cheque.bank_key, Cheque.number, Cheque.number_key]
    return [or_(*(column.contains(key, autoescape=True) for column in columns)) for key in keys]


async def _list_events(session: AsyncSession, cheque: Cheque) -> list[ChequeEvent]:
    rows = await session.execute(
        select(ActivityLog, Member.display_name)
        .join(Member, build_join_condition(Member, ActivityLog.member_id))
        .join(Entry, build_join_condition(Entry, ActivityLog.target_id))
        .where(Entry.business_id == cheque.business_id, Entry.cheque_id == cheque.id)
        .order_by(ActivityLog.sequence)
    )
    return [ChequeEvent.from_entity(activity, member_name=name) for activity, name in rows]
