from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.insights.entries import select_net_entries
from dueleaf.insights.schemas import MemberTotals, MonthTotals
from dueleaf.ledger.models import EntryType
from dueleaf.tenancy.models import Member

MONTH_COUNT = 6


async def sum_by_month(session: AsyncSession, business_id: UUID, today: date) -> list[MonthTotals]:
    totals_by_month = {
        month: MonthTotals(month=month, debts=Decimal(0), payments=Decimal(0))
        for month in _list_recent_months(today)
    }
    entries = select_net_entries(business_id, min(totals_by_month))
    query = select(
        entries.c.occurred_on,
        _sum_amounts(entries, entries.c.type == EntryType.DEBT),
        _sum_amounts(entries, entries.c.type == EntryType.PAYMENT),
    ).group_by(entries.c.occurred_on)
    for day, debts, payments in await session.execute(query):
        # An entry dated tomorrow can fall in next month.
        if totals := totals_by_month.get(day.replace(day=1)):
            totals.debts += debts
            totals.payments += payments
    return list(totals_by_month.values())


async def sum_by_member(session: AsyncSession, business_id: UUID, day: date) -> list[MemberTotals]:
    entries = select_net_entries(business_id, day)
    is_payment = entries.c.type == EntryType.PAYMENT
    has_cheque = entries.c.cheque_id.is_not(None)
    query = (
        select(
            Member.id.label("member_id"),
            Member.display_name.label("member_name"),
            _sum_amounts(entries, ~is_payment).label("debts"),
            _sum_amounts(entries, is_payment & ~has_cheque).label("payments"),
            _sum_amounts(entries, is_payment & has_cheque).label("cheques"),
        )
        .join_from(Member, entries, entries.c.created_by == Member.id)
        .where(Member.business_id == business_id, entries.c.occurred_on == day)
        .group_by(Member.business_id, Member.id)
        .order_by(Member.display_name)
    )
    return [MemberTotals.model_validate(row) for row in await session.execute(query)]


def _sum_amounts(entries: Subquery, condition: ColumnElement[bool]) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(entries.c.amount).filter(condition), Decimal(0))


def _list_recent_months(today: date) -> list[date]:
    """Return the first day of each month up to that of `today`, oldest first."""
    months = [today.replace(day=1)]
    while len(months) < MONTH_COUNT:
        months.insert(0, (months[0] - timedelta(days=1)).replace(day=1))
    return months
