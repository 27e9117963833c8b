"""The figures of a period, as Insights, the period report and the statement all define them.

They go by the entries' dates, and leave out undone entries.
"""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Literal, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.ledger.categories import ENTRY_GROUP, IS_OFFSET_ENTRY, ReportGroup
from dueleaf.ledger.models import SIGNED_ENTRY_AMOUNT, Customer, Entry, EntryCategory

ZERO = Decimal("0.00")

KeyT = TypeVar("KeyT")
# The bounce of an already deducted cheque is the one adjustment without a category.
AdjustmentCategory = EntryCategory | Literal["cheque_bounce"]


@dataclass(kw_only=True)
class EntryTotals:
    sales: Decimal = ZERO
    collected: Decimal = ZERO
    # An adjustment that lowers the balance is negative.
    adjustments_by_category: dict[AdjustmentCategory, Decimal] = field(default_factory=dict)

    @property
    def adjustments(self) -> Decimal:
        return sum(self.adjustments_by_category.values(), ZERO)

    def add_change(
        self, group: ReportGroup, category: AdjustmentCategory, balance_change: Decimal
    ) -> None:
        match group:
            case ReportGroup.SALES:
                self.sales += balance_change
            case ReportGroup.COLLECTED:
                self.collected -= balance_change
            case ReportGroup.ADJUSTMENTS:
                self.adjustments_by_category.setdefault(category, ZERO)
                self.adjustments_by_category[category] += balance_change


@dataclass(kw_only=True)
class PeriodTotals(EntryTotals):
    closing_balance: Decimal

    @property
    def opening_balance(self) -> Decimal:
        return self.closing_balance - self.sales + self.collected - self.adjustments


async def sum_entries(
    session: AsyncSession, key: SQLColumnExpression[KeyT], condition: ColumnElement[bool]
) -> defaultdict[KeyT, EntryTotals]:
    """Total the entries that match `condition`, for each value of `key`."""
    rows = await session.execute(
        select(key, ENTRY_GROUP, Entry.category, func.sum(SIGNED_ENTRY_AMOUNT))
        .where(condition, Entry.undone_at.is_(None), ~IS_OFFSET_ENTRY)
        .group_by(key, Entry.type, Entry.category, Entry.already_deducted)
    )
    totals: defaultdict[KeyT, EntryTotals] = defaultdict(EntryTotals)
    for key_value, group, category, balance_change in rows:
        totals[key_value].add_change(
            ReportGroup(group), category or "cheque_bounce", balance_change
        )
    return totals


async def get_period_totals(
    session: AsyncSession, customer: Customer, start_date: date | None, end_date: date | None
) -> PeriodTotals:
    """Both dates are inclusive, and None leaves that end open."""
    condition = (Entry.business_id == customer.business_id) & (Entry.customer_id == customer.id)
    balances = {customer.id: customer.balance}
    totals = await sum_period(
        session, balances, condition, start_date or date.min, end_date or date.max
    )
    return totals[customer.id]


async def sum_period(
    session: AsyncSession,
    balances: dict[UUID, Decimal],
    condition: ColumnElement[bool],
    start_date: date,
    end_date: date,
) -> dict[UUID, PeriodTotals]:
    """Return the totals of each customer id in `balances`, whose entries `condition` must match.

    It works back from the current `balances`, so no entry before `start_date` is read.
    """
    is_in_period = Entry.occurred_on.between(start_date, end_date)
    totals = await sum_entries(session, Entry.customer_id, condition & is_in_period)
    later_rows = await session.execute(
        select(Entry.customer_id, func.sum(SIGNED_ENTRY_AMOUNT))
        .where(condition, Entry.undone_at.is_(None), Entry.occurred_on > end_date)
        .group_by(Entry.customer_id)
    )
    later_changes = dict(later_rows.all())
    return {
        customer_id: PeriodTotals(
            **vars(totals[customer_id]), closing_balance=balance - later_changes.get(customer_id, 0)
        )
        for customer_id, balance in balances.items()
    }
