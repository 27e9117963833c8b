from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.pagination import fetch_page
from dueleaf.ledger.categories import IS_OFFSET_ENTRY
from dueleaf.ledger.models import IS_OPEN_CHEQUE, Cheque, Customer, Entry
from dueleaf.ledger.terms import get_amount_due
from dueleaf.statements.cursor import StatementCursor
from dueleaf.statements.lines import (
    SORT_COLUMNS,
    StatementLine,
    build_lines,
    get_balance_before,
    select_line_rows,
)
from dueleaf.statements.schemas import DateRange
from dueleaf.tenancy.models import Business

STATEMENT_PAGE_SIZE = 100


@dataclass(frozen=True)
class Statement:
    """All of a period's statement but its lines."""

    business: Business
    customer: Customer
    today: date
    date_range: DateRange
    closing_balance: Decimal
    # As of `today`, whatever the period.
    amount_due: Decimal
    open_cheques: Sequence[Cheque]


@dataclass(frozen=True)
class StatementPage:
    # Newest first.
    lines: list[StatementLine]
    opening_balance: Decimal
    closing_balance: Decimal
    next_cursor: str | None


async def get_statement(
    session: AsyncSession,
    business: Business,
    customer: Customer,
    date_range: DateRange,
    now: datetime,
) -> Statement:
    today = business.to_local_date(now)
    _, end_date = date_range.get_bounds()
    open_cheques = await session.scalars(
        select(Cheque)
        .where(Cheque.business_id == customer.business_id, Cheque.customer_id == customer.id)
        # A cheque that was received later is not deducted from the closing balance.
        .where(IS_OPEN_CHEQUE, Cheque.occurred_on <= end_date)
        .order_by(Cheque.due_date, Cheque.number)
    )
    return Statement(
        business=business,
        customer=customer,
        today=today,
        date_range=date_range,
        closing_balance=await get_balance_before(session, customer, Entry.occurred_on > end_date),
        amount_due=await get_amount_due(session, customer, today),
        open_cheques=open_cheques.all(),
    )


async def get_statement_page(
    session: AsyncSession,
    statement: Statement,
    cursor: StatementCursor | None,
    page_size: int | None = None,
) -> StatementPage:
    """The statement's date range must include the date of `cursor`."""
    customer, date_range = statement.customer, statement.date_range
    if cursor is not None:
        date_range = date_range.model_copy(update={"end_date": cursor.occurred_on})
    query = select_line_rows(customer, date_range)
    rows, has_more = await fetch_page(
        session, query, SORT_COLUMNS, cursor, page_size or STATEMENT_PAGE_SIZE
    )
    closing_balance = await _get_page_balance(session, statement, cursor)
    lines = build_lines(rows, closing_balance, customer.language)
    opening_balance = closing_balance - sum(line.balance_change for line in lines)

    if not has_more:
        return StatementPage(lines, opening_balance, closing_balance, next_cursor=None)
    next_cursor = StatementCursor(
        occurred_on=rows[-1].occurred_on, sequence=rows[-1].sequence, balance=opening_balance
    ).add_signature(statement.business, customer)
    return StatementPage(lines, opening_balance, closing_balance, next_cursor.encode())


async def _get_page_balance(
    session: AsyncSession, statement: Statement, cursor: StatementCursor | None
) -> Decimal:
    """Return the balance after the page's newest entry."""
    if cursor is None:
        return statement.closing_balance
    if cursor.has_valid_signature(statement.business, statement.customer):
        return cursor.balance
    is_after_page = tuple_(*SORT_COLUMNS) >= (cursor.occurred_on, cursor.sequence)
    # A page can end between the two entries of an already deducted cheque.
    return await get_balance_before(session, statement.customer, is_after_page & ~IS_OFFSET_ENTRY)
