from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, DateTime, cast, func
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.insights.schemas import MonthTotals
from dueleaf.ledger.models import Entry
from dueleaf.ledger.totals import sum_entries

MONTH_COUNT = 6
ENTRY_MONTH = cast(func.date_trunc("month", cast(Entry.occurred_on, DateTime)), Date)


async def sum_by_month(session: AsyncSession, business_id: UUID, day: date) -> list[MonthTotals]:
    """Total the months that end with that of `day`, oldest first."""
    months = [day.replace(day=1)]
    while len(months) < MONTH_COUNT:
        months.insert(0, (months[0] - timedelta(days=1)).replace(day=1))
    next_month = (months[-1] + timedelta(days=31)).replace(day=1)

    is_in_months = (Entry.occurred_on >= months[0]) & (Entry.occurred_on < next_month)
    totals = await sum_entries(
        session, ENTRY_MONTH, (Entry.business_id == business_id) & is_in_months
    )
    return [
        MonthTotals(
            month=month,
            debts=totals[month].sales,
            payments=totals[month].collected,
            adjustments=totals[month].adjustments,
        )
        for month in months
    ]
