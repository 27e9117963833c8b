from datetime import date
from decimal import Decimal

import pytest

from tests.support.drafts import recognize_content
from tests.support.spreadsheets import build_ods, build_xls, build_xlsx, read_balances, read_lines

ODS_HEADER = "<row><cell><p>Name</p></cell><cell><p>Balance</p></cell></row>"


def build_xlsx_balance(value, number_format="General", formula=None):
    def write_cells(workbook, sheet):
        sheet.write_row(0, 0, ["Name", "Balance"])
        sheet.write(1, 0, "Sam")
        style = workbook.add_format({"num_format": number_format})
        if formula:
            sheet.write_formula(1, 1, formula, style, value)
        else:
            sheet.write(1, 1, value, style)

    return build_xlsx(write_cells)


def build_xls_balance(value, number_format="General"):
    return build_xls([["Name", "Balance"], ["Sam", value]], number_format)


def build_ods_balance(value, shown_text):
    cells = f'<cell><p>Sam</p></cell><cell office:value="{value}"><p>{shown_text}</p></cell>'
    return build_ods(f"{ODS_HEADER}<row>{cells}</row>")


def write_merged_name(_, sheet):
    sheet.write_row(0, 0, ["Name", "Item", "Amount"])
    sheet.merge_range(1, 0, 2, 0, "Sam")
    sheet.write_column(1, 1, ["Oil", "Tyres"])
    sheet.write_column(1, 2, [40, 50])


def write_merged_amount(_, sheet):
    sheet.write_row(0, 0, ["Name", "Item", "Amount"])
    sheet.merge_range(1, 0, 2, 0, "Sam")
    sheet.write_column(1, 1, ["Oil", "Tyres"])
    sheet.merge_range(1, 2, 2, 2, 90)


FILES = {
    "xlsx": build_xlsx_balance(90),
    "xls": build_xls_balance(90),
    "ods": build_ods_balance(90, "90"),
    "html": b"<html><table><tr><th>Name<th>Balance<tr><td><b>Sam</b>&nbsp;<td>90</table>Page 1",
}

FILES_WITH_MERGED_CELLS = {
    "xlsx_name": build_xlsx(write_merged_name),
    "xlsx_amount": build_xlsx(write_merged_amount),
    "xls": build_xls(
        [["Name", "Item", "Amount"], ["Sam", "Oil", 40], ["", "Tyres", 50]],
        merged_ranges=[(1, 2, 0, 0)],
    ),
    "ods": build_ods(
        "<row><cell><p>Name</p></cell><cell><p>Item</p></cell><cell><p>Amount</p></cell></row>"
        '<row><cell table:number-rows-spanned="2"><p>Sam</p></cell>'
        '<cell><p>Oil</p></cell><cell office:value="40"/></row>'
        '<row><table:covered-table-cell/><cell><p>Tyres</p></cell><cell office:value="50"/></row>'
    ),
    "html": (
        b"<table><tr><td>Name<td>Item<td>Amount"
        b"<tr><td rowspan=2>Sam<td>Oil<td>40<tr><td>Tyres<td>50</table>"
    ),
}


@pytest.mark.parametrize("content", FILES.values(), ids=FILES)
async def test_format_is_uploaded_and_read(owner, container, content):
    [line] = (await recognize_content(owner, container, content))["lines"]

    assert (line["name"], line["amount"], line["checked"]) == ("Sam", "90.00", True)


@pytest.mark.parametrize(
    ("encoding", "header", "names"),
    [
        ("cp1252", "Name,Balance", ["Zoë Müller", "José Peña"]),
        ("cp1255", "שם,יתרה", ["דנה לוי", "מוסך הצפון"]),
        ("cp1255", "Name,Balance", ["דנה לוי", "מוסך הצפון"]),
        ("cp1256", "الاسم,الرصيد", ["سامي خليل", "مخبز الأمل"]),
        ("cp1256", "Name,Balance", ["سامي خليل", "مخبز الأمل"]),
        ("utf-16", "שם,יתרה", ["דנה לוי", "سامي خليل"]),
    ],
)
def test_text_is_decoded(encoding, header, names):
    content = f"{header}\n{names[0]},90\n{names[1]},20".encode(encoding)

    assert [line.name for line in read_lines(content)] == names


@pytest.mark.parametrize("content", FILES_WITH_MERGED_CELLS.values(), ids=FILES_WITH_MERGED_CELLS)
def test_merged_cell_names_each_row_and_counts_once(content):
    assert read_balances(content, row_kind="transaction") == {"Sam": 90}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_xlsx_balance(20, '""0.00" Cr"'), id="xlsx"),
        pytest.param(build_xlsx_balance(20, r"0.00\ \C\r"), id="escaped"),
        pytest.param(build_xlsx_balance(-20, '0.00" Dr";0.00" Cr"'), id="by_sign"),
        pytest.param(build_xlsx_balance(20, '0.00" Cr";0.00" Dr"'), id="by_reversed_sign"),
        pytest.param(build_xls_balance(20, '0.00" Cr"'), id="xls"),
        pytest.param(build_ods_balance(20, "20.00 Cr"), id="ods"),
    ],
)
def test_side_in_a_number_format_is_read(content):
    assert read_balances(content) == {"Sam": -20}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_xlsx_balance(145.671, formula="=123.45*1.18"), id="formula"),
        pytest.param(build_xlsx_balance(145.671, "#,##0.00"), id="built_in_format"),
        pytest.param(build_xlsx_balance(145.665, "[$₪-40D] #,##0.00"), id="half_up"),
        pytest.param(build_xls_balance(145.671, "0.00"), id="xls"),
        pytest.param(build_ods_balance(145.671, "145,67 ₪"), id="ods"),
    ],
)
def test_computed_cell_is_the_amount_that_it_shows(content):
    assert read_balances(content) == {"Sam": Decimal("145.67")}


@pytest.mark.parametrize("number_format", ["General", "0.000"])
def test_typed_third_decimal_is_never_rounded(number_format):
    [line] = read_lines(build_xlsx_balance(18.375, number_format))

    assert (line.amount, line.review_reason) == (None, "amount_ambiguous")


def test_other_currency_in_a_number_format_is_flagged():
    [line] = read_lines(build_xlsx_balance(20, "[$€-407] 0.00"))

    assert line.review_reason == "other_currency"


def test_date_of_an_xls_file_is_read():
    [line] = read_lines(build_xls([["Name", "Balance", "Date"], ["Sam", 5, date(2027, 3, 5)]]))

    assert line.occurred_on == date(2027, 3, 5)
