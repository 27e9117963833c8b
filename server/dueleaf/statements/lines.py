"""Entries as their customer sees them, for the page and the PDF alike."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, and_, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.i18n import Language, isolate_text
from dueleaf.core.models import build_join_condition
from dueleaf.ledger.categories import ENTRY_GROUP, IS_OFFSET_ENTRY, ReportGroup
from dueleaf.ledger.models import (
    SIGNED_ENTRY_AMOUNT,
    Cheque,
    Customer,
    Entry,
    EntryCategory,
    EntryType,
)
from dueleaf.statements import texts
from dueleaf.statements.formats import format_number
from dueleaf.statements.schemas import DateRange

SORT_COLUMNS = (Entry.occurred_on, Entry.sequence)


@dataclass(frozen=True)
class StatementLine:
    occurred_on: date
    title: str
    note: str
    # 0 for an already deducted cheque.
    balance_change: Decimal
    balance_after: Decimal
    is_cheque: bool
    is_adjustment: bool


def select_line_rows(customer: Customer, date_range: DateRange) -> Select[*tuple[Any, ...]]:
    cheque_number = select(Cheque.number).where(build_join_condition(Cheque, Entry.cheque_id))
    # The payment of an already deducted cheque stands for its matching debt too.
    is_matching_debt = IS_OFFSET_ENTRY & (Entry.type == EntryType.DEBT)
    return select(
        *SORT_COLUMNS,
        Entry.type,
        Entry.category,
        Entry.payment_method,
        Entry.amount,
        Entry.note,
        Entry.corrects_entry_id,
        ENTRY_GROUP.label("group"),
        case((IS_OFFSET_ENTRY, 0), else_=SIGNED_ENTRY_AMOUNT).label("balance_change"),
        cheque_number.scalar_subquery().label("cheque_number"),
    ).where(
        _match_counted_entries(customer),
        ~is_matching_debt,
        Entry.occurred_on.between(*date_range.get_bounds()),
    )


def build_lines(
    rows: Sequence[Row[*tuple[Any, ...]]], closing_balance: Decimal, language: Language
) -> list[StatementLine]:
    """`rows` come from `select_line_rows`. They and the result are newest first."""
    lines = []
    balance = closing_balance
    for row in rows:
        line = StatementLine(
            occurred_on=row.occurred_on,
            title=_render_title(row, language),
            note="" if row.category is EntryCategory.WRITE_OFF else row.note,
            balance_change=row.balance_change,
            balance_after=balance,
            is_cheque=row.cheque_number is not None,
            is_adjustment=row.group == ReportGroup.ADJUSTMENTS,
        )
        lines.append(line)
        balance -= line.balance_change
    return lines


async def get_balance_before(
    session: AsyncSession, customer: Customer, is_later_entry: ColumnElement[bool]
) -> Decimal:
    later_change: Decimal | None = await session.scalar(
        select(func.sum(SIGNED_ENTRY_AMOUNT)).where(
            _match_counted_entries(customer), is_later_entry
        )
    )
    return customer.balance - (later_change or 0)


def _render_title(row: Row[*tuple[Any, ...]], language: Language) -> str:
    if row.cheque_number is None:
        parts = [texts.CATEGORIES[row.category].render(language)]
    else:
        template = texts.CHEQUE_ENTRIES[row.type] if row.balance_change else texts.DEDUCTED_CHEQUE
        number = isolate_text(row.cheque_number, language)
        parts = [template.render(language, number=number, amount=format_number(row.amount))]
    if row.payment_method is not None:
        parts.append(texts.PAYMENT_METHODS[row.payment_method].render(language))
    if row.corrects_entry_id is not None:
        parts.append(texts.CORRECTED.render(language))
    return " · ".join(parts)


def _match_counted_entries(customer: Customer) -> ColumnElement[bool]:
    return and_(
        Entry.business_id == customer.business_id,
        Entry.customer_id == customer.id,
        Entry.undone_at.is_(None),
    )
