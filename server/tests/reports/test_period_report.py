from datetime import date, timedelta

import pytest

from tests.support.http import get_json, read_error
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_customer,
    create_debt,
    create_payment,
    patch_customer,
    post_merge,
)
from tests.support.workbooks import download_workbook, read_rows

JANUARY = {"from": "2027-01-01", "to": "2027-01-31"}


@pytest.fixture
async def history(owner, customer_id):
    await create_debt(owner, customer_id, "1000.00", occurredOn="2026-12-31")
    await create_debt(owner, customer_id, "50.00", occurredOn="2027-01-01")
    await create_payment(owner, customer_id, "120.00", occurredOn="2027-01-04", category="return")
    await create_debt(owner, customer_id, "35.00", occurredOn="2027-01-05", category="fee")
    await create_payment(owner, customer_id, "300.00", occurredOn="2027-01-31")
    await create_debt(owner, customer_id, "7.00", occurredOn="2027-02-01")


async def get_report(client):
    return await get_json(client, "/reports/period", **JANUARY)


async def read_sheet(client, sheet_name):
    return read_rows(
        await download_workbook(client, "/reports/period/workbook", **JANUARY), sheet_name
    )


async def test_item_covers_both_dates_and_no_other(owner, customer_id, history):
    assert (await get_report(owner))["items"] == [
        {
            "customerId": customer_id,
            "customerName": "Sam",
            "phoneE164": None,
            "openingBalance": "1000.00",
            "sales": "50.00",
            "collected": "300.00",
            "adjustments": "-85.00",
            "adjustmentsByCategory": {"fee": "35.00", "return": "-120.00"},
            "closingBalance": "665.00",
        }
    ]


async def test_totals_sum_all_customers(owner, history):
    other_id = await create_customer(owner, "Lina")
    await create_payment(owner, other_id, "5.00", occurredOn="2027-01-10", category="return")

    totals = (await get_report(owner))["totals"]

    assert (totals["closingBalance"], totals["adjustmentsByCategory"]["return"]) == (
        "660.00",
        "-125.00",
    )


async def test_archived_customer_with_only_a_balance_is_listed(owner, customer_id):
    await create_debt(owner, customer_id, "90.00", occurredOn="2025-01-01")
    await patch_customer(owner, customer_id, archived=True)

    [item] = (await get_report(owner))["items"]

    assert item["openingBalance"] == item["closingBalance"] == "90.00"


async def test_customer_with_only_later_entries_is_not_listed(owner, customer_id):
    await create_debt(owner, customer_id)

    assert (await get_report(owner))["items"] == []


async def test_merge_changes_no_total(owner, customer_id, history):
    totals = (await get_report(owner))["totals"]

    await post_merge(owner, customer_id, await create_customer(owner, "Samir"))

    assert (await get_report(owner))["totals"] == totals


@pytest.mark.parametrize("path", ["/reports/period", "/reports/period/workbook"])
@pytest.mark.parametrize(
    "query", ["from=2027-01-02&to=2027-01-01", "from=2027-01-01", "from=0001-01-01&to=2027-02-30"]
)
async def test_invalid_period_is_refused(owner, path, query):
    assert read_error(await owner.get(f"{path}?{query}")) == (422, "validation_failed")


async def test_workbook_has_a_column_for_each_category(owner, history):
    assert await read_sheet(owner, "Customers") == [
        {
            "Customer": "Sam",
            "Phone": "",
            "Opening balance": 1000,
            "Sales": 50,
            "Collected": 300,
            "Fee": 35,
            "Return": -120,
            "Adjustments": -85,
            "Closing balance": 665,
        }
    ]


async def test_workbook_summary_has_the_period_and_its_totals(owner, history):
    summary = {row["Item"]: row["Value"] for row in await read_sheet(owner, "Summary")}

    assert (summary["To"], summary["Closing balance"]) == (date(2027, 1, 31), 665)


async def test_workbook_names_the_bounce_of_an_already_deducted_cheque(owner, customer_id):
    cheque_id = await create_cheque(
        owner, customer_id, alreadyDeducted=True, occurredOn="2026-12-01"
    )
    await create_bounce(owner, cheque_id, occurredOn="2027-01-10")

    [row] = await read_sheet(owner, "Customers")

    assert row["Bounced cheque"] == row["Adjustments"] == 200


async def test_name_stays_text_in_a_workbook_in_arabic(owner, customer_id, history):
    await patch_customer(owner, customer_id, name="=2+3")
    await owner.patch("/business", json={"language": "ar"})

    [row] = await read_sheet(owner, "الزبائن")

    assert row["الزبون"] == "=2+3"


async def test_report_works_after_the_subscription_expires(owner, clock):
    clock.advance(timedelta(days=15))

    assert await read_sheet(owner, "Customers") == []
