import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, and_, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.models import build_join_condition
from dueleaf.core.pagination import fetch_page
from dueleaf.ledger.models import (
    IS_OPEN_CHEQUE,
    SIGNED_ENTRY_AMOUNT,
    Cheque,
    Customer,
    Entry,
    EntryType,
)
from dueleaf.statements.cursor import StatementCursor
from dueleaf.statements.schemas import DateRange
from dueleaf.tenancy.models import Business

STATEMENT_PAGE_SIZE = 100
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")
SORT_COLUMNS = (Entry.occurred_on, Entry.sequence)


@dataclass(frozen=True)
class StatementLine:
    occurred_on: date
    type: EntryType
    note: str
    cheque_number: str | None
    balance_change: Decimal
    balance_after: Decimal


@dataclass(frozen=True)
class StatementPage:
    # Newest first.
    lines: list[StatementLine]
    opening_balance: Decimal
    closing_balance: Decimal
    next_cursor: str | None


async def find_statement_account(
    session: AsyncSession, token: str
) -> tuple[Business, Customer] | None:
    # PostgreSQL would refuse a token that contains NUL.
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    query = (
        select(Business, Customer)
        .join(Customer, Customer.business_id == Business.id)
        .where(Customer.statement_token == token)
    )
    row = (await session.execute(query)).one_or_none()
    return None if row is None else (row.Business, row.Customer)


async def list_open_cheques(session: AsyncSession, customer: Customer) -> Sequence[Cheque]:
    cheques = await session.scalars(
        select(Cheque)
        .where(Cheque.business_id == customer.business_id, Cheque.customer_id == customer.id)
        .where(IS_OPEN_CHEQUE)
        .order_by(Cheque.due_date, Cheque.number)
    )
    return cheques.all()


async def get_statement_page(
    session: AsyncSession,
    business: Business,
    customer: Customer,
    date_range: DateRange,
    cursor: StatementCursor | None,
) -> StatementPage:
    """Return a page of the entries in `date_range`, which must include the date of `cursor`."""
    end_date = cursor.occurred_on if cursor else date_range.end_date
    cheque_number = select(Cheque.number).where(build_join_condition(Cheque, Entry.cheque_id))
    query = select(
        *SORT_COLUMNS, Entry.type, Entry.amount, Entry.note, cheque_number.scalar_subquery()
    ).where(
        _match_counted_entries(customer),
        Entry.occurred_on.between(date_range.start_date or date.min, end_date or date.max),
    )
    rows, has_more = await fetch_page(session, query, SORT_COLUMNS, cursor, STATEMENT_PAGE_SIZE)

    closing_balance = await _get_closing_balance(session, business, customer, date_range, cursor)
    balance = closing_balance
    lines = []
    for occurred_on, _, entry_type, amount, note, number in rows:
        change = entry_type.sign * amount
        lines.append(StatementLine(occurred_on, entry_type, note, number, change, balance))
        balance -= change

    if not has_more:
        return StatementPage(lines, balance, closing_balance, next_cursor=None)
    next_cursor = StatementCursor(
        occurred_on=rows[-1].occurred_on, sequence=rows[-1].sequence, balance=balance
    ).add_signature(business, customer)
    return StatementPage(lines, balance, closing_balance, next_cursor.encode())


async def _get_closing_balance(
    session: AsyncSession,
    business: Business,
    customer: Customer,
    date_range: DateRange,
    cursor: StatementCursor | None,
) -> Decimal:
    """Return the balance after the page's newest entry."""
    if cursor is not None:
        if cursor.has_valid_signature(business, customer):
            return cursor.balance
        is_after_page = tuple_(*SORT_COLUMNS) >= (cursor.occurred_on, cursor.sequence)
    elif date_range.end_date is not None:
        is_after_page = Entry.occurred_on > date_range.end_date
    else:
        return customer.balance

    later_change: Decimal | None = await session.scalar(
        select(func.sum(SIGNED_ENTRY_AMOUNT)).where(_match_counted_entries(customer), is_after_page)
    )
    return customer.balance - (later_change or 0)


def _match_counted_entries(customer: Customer) -> ColumnElement[bool]:
    return and_(
        Entry.business_id == customer.business_id,
        Entry.customer_id == customer.id,
        Entry.undone_at.is_(None),
    )
