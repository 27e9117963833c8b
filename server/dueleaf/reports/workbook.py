"""Writes a report as an Excel file. It runs in a child process."""

from decimal import Decimal
from pathlib import Path
from uuid import UUID

from dueleaf.ledger.totals import ZERO, AdjustmentCategory
from dueleaf.reports.schemas import PeriodReport, ReportPeriod, ReportTotals
from dueleaf.tenancy.models import Business
from dueleaf.workbooks import labels
from dueleaf.workbooks.database import open_snapshot
from dueleaf.workbooks.writer import open_workbook


def write_report(
    database_url: str,
    business_id: UUID,
    period: ReportPeriod,
    report: PeriodReport,
    output_path: Path,
) -> None:
    with open_snapshot(database_url) as session:
        business = session.get_one(Business, business_id)
    categories = sorted(report.totals.adjustments_by_category)
    amounts = _get_amounts(report.totals, categories)
    with open_workbook(output_path, business) as writer:
        writer.write_summary(
            [
                (labels.BUSINESS, business.name),
                (labels.CURRENCY, business.currency),
                (labels.START_DATE, period.start_date),
                (labels.END_DATE, period.end_date),
                *amounts.items(),
            ]
        )
        writer.write_table(
            labels.CUSTOMERS,
            [labels.CUSTOMER, labels.PHONE, *amounts],
            (
                [item.customer_name, item.phone_e164, *_get_amounts(item, categories).values()]
                for item in report.items
            ),
        )


def _get_amounts(
    totals: ReportTotals, categories: list[AdjustmentCategory]
) -> dict[labels.Column, Decimal]:
    adjustments = {
        labels.Column(**vars(labels.VALUE_LABELS[category])): totals.adjustments_by_category.get(
            category, ZERO
        )
        for category in categories
    }
    return {
        labels.OPENING_BALANCE: totals.opening_balance,
        labels.SALES: totals.sales,
        labels.COLLECTED: totals.collected,
        **adjustments,
        labels.ADJUSTMENTS: totals.adjustments,
        labels.CLOSING_BALANCE: totals.closing_balance,
    }
