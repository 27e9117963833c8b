"""XlsxWriter writes the workbook. openpyxl and calamine read it back."""

from datetime import date, datetime, timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook
from sqlalchemy import Enum

from dueleaf.backups.workbook.export import export_workbook
from dueleaf.ledger.models import Cheque, Customer, Entry
from dueleaf.workbooks.labels import VALUE_LABELS
from tests.support.http import read_error
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_correction,
    create_customer,
    create_debt,
    create_payment,
    post_merge,
    post_undo,
)
from tests.support.workbooks import download_workbook, read_rows


@pytest.fixture
async def workbook(owner, customer_id):
    """Sam owes 650.50 after a pending cheque of 150.00, and Maya has 35.00 of credit."""
    await create_debt(owner, customer_id, "800.50")
    await create_cheque(owner, customer_id, "150.00")
    await create_bounce(owner, await create_cheque(owner, customer_id, "200.00"))
    await post_undo(owner, await create_cheque(owner, customer_id, "999.00"))
    await create_payment(owner, await create_customer(owner, "Maya", limitAmount="9"), "35.00")
    return await download_workbook(owner)


def test_summary_has_the_ledgers_totals(workbook):
    summary = {row["Item"]: row["Value"] for row in read_rows(workbook, "Summary")}

    assert summary["Owed to you"] == 650.50
    assert summary["Customers’ credit"] == 35
    assert summary["Pending cheques"] == 150


def test_entries_add_up_to_the_customers_balances(workbook):
    changes = [row["Balance change"] for row in read_rows(workbook, "Entries")]
    balances = [row["Balance"] for row in read_rows(workbook, "Customers")]

    assert sum(changes) == sum(balances) == 615.50


def test_cancelled_cheque_is_undone_and_has_no_status(workbook):
    states = {
        (row["Amount"], row["Status"], row["Undone"]) for row in read_rows(workbook, "Cheques")
    }

    assert states == {(150, "Pending", "No"), (200, "Bounced", "No"), (999, "", "Yes")}


def test_every_header_is_frozen_and_filterable(workbook):
    sheets = load_workbook(BytesIO(workbook)).worksheets

    assert [sheet.freeze_panes for sheet in sheets] == ["A2"] * 5
    assert [sheet.auto_filter.ref for sheet in sheets] == [sheet.dimensions for sheet in sheets]


async def test_entry_has_its_author_source_and_undo_in_business_time(owner, recorder, customer_id):
    await post_undo(owner, await create_debt(recorder, customer_id, "100.00", note="Cement"))
    local_time = datetime.fromisoformat("2027-03-15T10:00")

    assert read_rows(await download_workbook(owner), "Entries") == [
        {
            "Date": date(2027, 3, 15),
            "Customer no.": 1,
            "Customer": "Sam",
            "Type": "Debt",
            "Amount": 100,
            "Balance change": 0,
            "Note": "Cement",
            "Cheque number": "",
            "Recorded by": "Rami",
            "Recorded at": local_time,
            "Source": "Manual",
            "Undone": "Yes",
            "Undone by": "Nadia",
            "Undone at": local_time,
            "Category": "Sale",
            "Payment method": "",
            "Reported as": "Sales",
            "Entry no.": 1,
            "Corrects entry no.": "",
        }
    ]


async def test_replacement_names_the_entry_that_it_corrects(owner, customer_id):
    entry_id = await create_debt(owner, customer_id)
    await create_correction(owner, entry_id, customer_id, type="payment", paymentMethod="card")

    rows = read_rows(await download_workbook(owner), "Entries")

    assert [
        (row["Entry no."], row["Corrects entry no."], row["Payment method"]) for row in rows
    ] == [(1, "", ""), (2, 1, "Card")]


async def test_merged_duplicate_names_the_kept_customer(owner, customer_id):
    await post_merge(owner, await create_customer(owner, "Sami"), customer_id)

    rows = {row["Customer"]: row for row in read_rows(await download_workbook(owner), "Customers")}

    assert rows["Sami"]["Merged into no."] == rows["Sam"]["Customer no."]


async def test_customer_has_the_terms_promise_and_private_note(owner):
    await create_customer(
        owner,
        termDays=30,
        termStart="month_end",
        promisedPaymentDate="2027-04-10",
        privateNote="=1",
    )

    [row] = read_rows(await download_workbook(owner), "Customers")

    assert (row["Days to pay"], row["Counted from"]) == (30, "End of month")
    assert (row["Promised to pay"], row["Private note"]) == (date(2027, 4, 10), "=1")


@pytest.mark.parametrize("model", [Customer, Entry, Cheque])
def test_every_value_of_an_enum_column_has_a_label(model):
    enum_types = [
        column.type for column in model.__table__.columns if isinstance(column.type, Enum)
    ]

    assert {value for enum_type in enum_types for value in enum_type.enums} <= VALUE_LABELS.keys()


@pytest.mark.parametrize(
    "note", ["=2+3 bags", "{=A1}", "two\vlines", "<r>a & b</r>", "_x0041_", "1e3", "mailto:a"]
)
async def test_note_stays_text(owner, customer_id, note):
    await create_debt(owner, customer_id, note=note)

    assert read_rows(await download_workbook(owner), "Entries")[0]["Note"] == note


async def test_cheque_number_keeps_its_leading_zeros(owner, customer_id):
    await create_cheque(owner, customer_id, number="000417")

    assert read_rows(await download_workbook(owner), "Cheques")[0]["Cheque number"] == "000417"


async def test_largest_amount_keeps_its_decimals(owner, customer_id):
    await create_debt(owner, customer_id, "999999999999.99")

    [entry] = read_rows(await download_workbook(owner), "Entries")

    assert f"{entry['Amount']:.2f}" == "999999999999.99"


async def test_business_name_can_contain_a_slash(owner):
    await owner.patch("/business", json={"name": "A/B Tyres"})

    assert read_rows(await download_workbook(owner), "Summary")[0]["Value"] == "A/B Tyres"


@pytest.mark.parametrize(
    ("language", "title", "is_right_to_left"),
    [("en", "Summary", False), ("ar", "الملخص", True), ("he", "סיכום", True)],
)
async def test_workbook_follows_the_business_language(owner, language, title, is_right_to_left):
    await owner.patch("/business", json={"language": language})

    sheet = load_workbook(BytesIO(await download_workbook(owner))).active

    assert (sheet.title, bool(sheet.sheet_view.rightToLeft)) == (title, is_right_to_left)


@pytest.mark.parametrize("sheet_name", ["Customers", "Entries", "Cheques"])
async def test_sheet_has_no_row_of_another_business(owner, other_owner, customer_id, sheet_name):
    await create_cheque(owner, customer_id)

    assert read_rows(await download_workbook(other_owner), sheet_name) == []


async def test_rows_past_the_sheet_limit_continue_on_another_sheet(
    owner, customer_id, settings, clock, tmp_path, monkeypatch
):
    monkeypatch.setattr("dueleaf.workbooks.writer.MAX_ROWS_PER_SHEET", 2)
    for amount in ["1.00", "2.00", "3.00"]:
        await create_debt(owner, customer_id, amount)
    path = tmp_path / "backup.xlsx"

    export_workbook(str(settings.database_url), owner.member.business_id, clock.now(), path)

    assert [row["Amount"] for row in read_rows(path.read_bytes(), "Entries 2")] == [3]


async def test_download_leaves_no_file_behind(owner, tmp_path, monkeypatch):
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path))

    await download_workbook(owner)

    assert list(tmp_path.iterdir()) == []


async def test_export_works_after_the_subscription_expires(owner, clock):
    clock.advance(timedelta(days=15))

    assert (await owner.get("/backup")).status_code == 200


@pytest.mark.parametrize("path", ["/backup", "/backup/status"])
async def test_recorder_cannot_reach_backups(recorder, path):
    assert read_error(await recorder.get(path)) == (403, "owner_required")
