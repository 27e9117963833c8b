from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.ledger.categories import ReportGroup
from dueleaf.ledger.models import Customer, Entry
from dueleaf.ledger.totals import ZERO, PeriodTotals, sum_period
from dueleaf.reports.schemas import PeriodReport, ReportItem, ReportPeriod, ReportTotals
from dueleaf.reports.workbook import write_report

EXPORT_TIMEOUT_SECONDS = 120
EMPTY_TOTALS = PeriodTotals(closing_balance=ZERO)


async def get_report(container: Container, business_id: UUID, period: ReportPeriod) -> PeriodReport:
    async with (
        container.concurrency_limiter.acquire("report", business_id),
        container.database.begin_snapshot() as session,
    ):
        return await _build_report(session, business_id, period)


async def export_report(
    container: Container, business_id: UUID, period: ReportPeriod, output_path: Path
) -> None:
    async with container.concurrency_limiter.acquire("export", business_id):
        report = await get_report(container, business_id, period)
        await container.process_pool.run(
            write_report,
            str(container.settings.database_url),
            business_id,
            period,
            report,
            output_path,
            timeout_seconds=EXPORT_TIMEOUT_SECONDS,
        )


async def _build_report(
    session: AsyncSession, business_id: UUID, period: ReportPeriod
) -> PeriodReport:
    query = select(Customer.id, Customer.name, Customer.phone_e164, Customer.balance).where(
        Customer.business_id == business_id
    )
    customers = (await session.execute(query)).all()
    balances = {customer.id: customer.balance for customer in customers}
    totals_by_id = await sum_period(
        session, balances, Entry.business_id == business_id, period.start_date, period.end_date
    )
    items = [
        ReportItem.from_entity(
            totals_by_id[customer.id],
            customer_id=customer.id,
            customer_name=customer.name,
            phone_e164=customer.phone_e164,
        )
        for customer in customers
        if totals_by_id[customer.id] != EMPTY_TOTALS
    ]
    items.sort(key=lambda item: (-item.closing_balance, item.customer_name))
    return PeriodReport(totals=_sum_customers(totals_by_id.values()), items=items)


def _sum_customers(customer_totals: Iterable[PeriodTotals]) -> ReportTotals:
    result = PeriodTotals(closing_balance=ZERO)
    for totals in customer_totals:
        result.sales += totals.sales
        result.collected += totals.collected
        result.closing_balance += totals.closing_balance
        for category, amount in totals.adjustments_by_category.items():
            result.add_change(ReportGroup.ADJUSTMENTS, category, amount)
    return ReportTotals.from_entity(result)
