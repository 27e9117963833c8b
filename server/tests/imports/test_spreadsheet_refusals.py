from io import BytesIO
from zipfile import ZipFile

import pytest
from xlsxwriter import Workbook

from dueleaf.imports.schemas import MAX_LINE_COUNT
from dueleaf.imports.spreadsheet.formats import ods_file, xlsx_file
from tests.support.spreadsheets import (
    build_ods,
    build_workbook,
    build_xls,
    read_balances,
    read_refusal,
)

TABLE = [["Name", "Balance"], ["Sam", 5]]
ODS_TABLE = (
    "<row><cell><p>Name</p></cell><cell><p>Balance</p></cell></row>"
    '<row><cell><p>Sam</p></cell><cell office:value="5"/></row>'
)
WHOLE_SHEET_ROW = (
    '<row table:number-rows-repeated="1048574">'
    '<cell table:number-columns-repeated="{column_count}">{text}</cell></row>'
)


def append_xlsx_row(content, row_xml):
    output = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(output, "w") as target:
        for path in source.namelist():
            end_tag = b"</sheetData>"
            target.writestr(path, source.read(path).replace(end_tag, row_xml + end_tag))
    return output.getvalue()


OVERSIZED_FILES = {
    "xlsx_cells_without_references": append_xlsx_row(
        build_workbook(Debts=TABLE), b'<row r="1000000">' + b"<c><v>1</v></c>" * 30 + b"</row>"
    ),
    "distant_xlsx_cell": build_workbook(Debts=[*TABLE, *[[]] * 20_000, [*[None] * 200, "x"]]),
    "wide_csv": "Name,Balance" + ",x" * 300,
    "wide_html": "<table><tr>" + "<td>x" * 300,
    "wide_ods": build_ods(WHOLE_SHEET_ROW.format(column_count=16_384, text="<p>x</p>")),
    "repeated_ods_cells": build_ods(
        WHOLE_SHEET_ROW.format(column_count=250, text=f"<p>{'x' * 900}</p>")
    ),
}


@pytest.fixture
def small_xml_limit(monkeypatch):
    for module in (ods_file, xlsx_file):
        monkeypatch.setattr(module, "MAX_XML_BYTES", 25_000)


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("Name,Balance\n", ("no_rows", None)),
        ("Name,Balance\nSam,1,340.50", ("row_misaligned", 2)),
        ("Name,Balance,Note\nDana,5,\nSam,47,5,", ("row_misaligned", 3)),
        ('Name,Balance\n"Sam,5\nDana,7', ("row_misaligned", 2)),
    ],
)
def test_refusal_names_its_cause(content, expected):
    assert read_refusal(content) == expected


async def test_draft_has_the_row_of_its_error(upload_text):
    draft = await upload_text("Name,Balance\nSam,1,340.50")

    assert (draft["errorCode"], draft["errorDetail"]) == ("row_misaligned", {"rowNumber": 2})


@pytest.mark.parametrize(
    "content",
    [build_workbook(Debts=TABLE)[:-200], build_xls(TABLE)[:900], build_ods("<row>")],
    ids=["xlsx", "xls", "ods"],
)
def test_damaged_workbook_is_unreadable(content):
    assert read_refusal(content)[0] == "workbook_unreadable"


def test_row_past_the_limit_is_refused():
    content = "Name,Balance\n" + "Sam,5\n" * (MAX_LINE_COUNT + 1)

    assert read_refusal(content)[0] == "too_many_rows"


@pytest.mark.parametrize("content", OVERSIZED_FILES.values(), ids=OVERSIZED_FILES)
def test_sheet_with_too_many_cells_is_refused(content):
    assert read_refusal(content)[0] == "workbook_too_large"


@pytest.mark.usefixtures("small_xml_limit")
@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_workbook(Debts=[*TABLE, ["a" * 30_000, 5]]), id="strings"),
        pytest.param(build_workbook(Debts=TABLE + [[1, 2]] * 1000), id="sheet"),
        pytest.param(build_ods(ODS_TABLE * 200), id="ods"),
    ],
)
def test_workbook_that_inflates_too_far_is_refused(content):
    assert read_refusal(content)[0] == "workbook_too_large"


@pytest.mark.usefixtures("small_xml_limit")
def test_size_of_a_backups_other_sheets_does_not_count():
    assert read_balances(build_workbook(Entries=[[1, 2]] * 1000, Customers=TABLE)) == {"Sam": 5}


@pytest.mark.usefixtures("small_xml_limit")
def test_cells_that_are_only_formatted_do_not_count():
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        sheet = workbook.add_worksheet()
        sheet.write_column(0, 0, ["Name", "Sam"])
        sheet.write_column(0, 1, ["Balance", 5])
        sheet.write_column(1_045_576, 1, [None] * 3000, workbook.add_format({"border": 1}))

    assert read_balances(output.getvalue()) == {"Sam": 5}


def test_ods_that_is_formatted_to_its_last_row_is_read():
    content = build_ods(ODS_TABLE + WHOLE_SHEET_ROW.format(column_count=16_384, text=""))

    assert read_balances(content) == {"Sam": 5}


def test_long_stock_sheet_beside_the_balances_is_ignored():
    stock = [["Item", "Quantity", "Price"]] + [["Bolt", 4, 2.5]] * 12_000

    assert read_balances(build_workbook(Stock=stock, Debts=TABLE)) == {"Sam": 5}
