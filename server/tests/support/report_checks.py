"""Compares every place that shows a total with `LedgerModel`, and so with each other."""

import re
from decimal import Decimal

from tests.support.http import get_json
from tests.support.ledger import TODAY
from tests.support.statements import get_statement_url, read_entry_rows
from tests.support.workbooks import download_workbook, read_rows

MONTHS = {"2027-01-01": "2027-01-31", "2027-02-01": "2027-02-28", "2027-03-01": "2027-03-31"}
PERIOD = {"from": "2027-01-01", "to": "2027-02-28"}
COLUMN_TITLES = {
    "openingBalance": "Opening balance",
    "sales": "Sales",
    "collected": "Collected",
    "adjustments": "Adjustments",
    "closingBalance": "Closing balance",
}


async def check_period_report(client, model):
    report = await get_json(client, "/reports/period", **PERIOD)
    items = {item["customerId"]: item for item in report["items"]}
    for customer_id in model.customers:
        item = items.get(customer_id, {})
        totals = {name: Decimal(item.get(name, 0)) for name in COLUMN_TITLES}
        assert totals == model.compute_totals([customer_id], *PERIOD.values())


async def check_report_workbook(client, model):
    content = await download_workbook(client, "/reports/period/workbook", **PERIOD)
    rows = read_rows(content, "Customers")
    totals = {name: _sum_cells(rows, title) for name, title in COLUMN_TITLES.items()}
    assert totals == model.compute_totals(model.customers, *PERIOD.values())


async def check_insights(client, model):
    insights = await get_json(client, "/insights")
    assert list(map(Decimal, insights["ageingBuckets"])) == model.compute_ageing(TODAY)
    months = {month["month"]: month for month in insights["months"]}
    for first_day, last_day in MONTHS.items():
        expected = model.compute_totals(model.customers, first_day, last_day)
        totals = [Decimal(months[first_day][name]) for name in ("debts", "payments", "adjustments")]
        assert totals == [expected["sales"], expected["collected"], expected["adjustments"]]


async def check_statements(client, model):
    for customer_id in set(map(model.resolve_id, model.customers)):
        page = await client.get(await get_statement_url(client, customer_id), params=PERIOD)
        closing_row, *_, opening_row = read_entry_rows(page.text)
        expected = model.compute_totals([customer_id], *PERIOD.values())
        assert _read_balance(opening_row) == expected["openingBalance"]
        assert _read_balance(closing_row) == expected["closingBalance"]


async def check_backup(client, model):
    rows = read_rows(await download_workbook(client), "Entries")
    in_period = [row for row in rows if PERIOD["from"] <= row["Date"].isoformat() <= PERIOD["to"]]
    changes = [
        _sum_cells([row for row in in_period if row["Reported as"] == title], "Balance change")
        for title in ("Sales", "Collected", "Adjustments")
    ]
    expected = model.compute_totals(model.customers, *PERIOD.values())
    assert changes == [expected["sales"], -expected["collected"], expected["adjustments"]]


REPORT_CHECKS = [
    check_period_report,
    check_report_workbook,
    check_insights,
    check_statements,
    check_backup,
]


def _sum_cells(rows, title):
    return sum(Decimal(f"{row[title]:.2f}") for row in rows)


def _read_balance(text):
    amount = Decimal(re.search(r"[\d,]+\.\d\d", text)[0].replace(",", ""))
    return -amount if "credit" in text.lower() else amount
