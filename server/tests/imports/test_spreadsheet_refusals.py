import pytest

from dueleaf.imports.schemas import MAX_LINE_COUNT
from dueleaf.imports.spreadsheet import workbook
from tests.support.drafts import recognize_content
from tests.support.spreadsheets import build_workbook, read_lines, read_refusal

TABLE = [["Name", "Balance"], ["Sam", 5]]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("Name,Balance\n", ("no_rows", None, None)),
        ("Name,Credit limit\nSam,500", ("columns_not_found", None, None)),
        ("Sam,1,500\nDana,2,70", ("columns_not_found", None, None)),
        ("Name,Client,Balance\nA,B,5", ("columns_ambiguous", 1, "Name, Client")),
        ("Name,Debt,Paid\nSam,90,40", ("balance_column_ambiguous", 1, "Debt, Paid")),
        ("Name,Balance\n\nSam,18.375", ("amount_ambiguous", 3, "18.375")),
        ("Name;Balance\nSam;1.340,50\nDana;2,400", ("amount_ambiguous", 3, "2,400")),
        ("Name,Balance\nSam,$5\nDana,$7", ("amounts_unreadable", 2, "$5")),
        ("Name,Balance (USD)\nSam,5", ("amounts_unreadable", 1, "Balance (USD)")),
        ("Name,Balance\nSam,1,340.50", ("row_misaligned", 2, None)),
        ("Name,Balance,Note\nDana,5,\nSam,47,5,", ("row_misaligned", 3, None)),
        ('Name,Balance\n"Sam,5\nDana,7', ("row_misaligned", 2, None)),
        ("Name,Balance,Date\nA,5,31/1/27\nB,5,1/31/27", ("date_ambiguous", 3, "1/31/27")),
        ("שם,יתרה\nדנה,5".encode("cp1255"), ("encoding_unsupported", None, None)),
    ],
)
def test_refusal_names_its_cause(content, expected):
    assert read_refusal(content) == expected


def test_thousands_comma_is_ambiguous_in_a_three_decimal_currency():
    refusal = read_refusal("Name;Balance\nSam;2,400", currency="JOD")

    assert refusal == ("amount_ambiguous", 2, "2,400")


def test_date_order_is_not_guessed_in_a_month_first_country():
    refusal = read_refusal("Name,Balance,Date\nSam,5,1/2/2027", timezone="America/Chicago")

    assert refusal == ("date_ambiguous", 2, "1/2/2027")


def test_numeric_cell_is_never_rounded():
    content = build_workbook(Debts=[[], *TABLE, ["Dana", 18.375], ["Nour", "1.340,50"]])

    assert read_refusal(content) == ("amount_ambiguous", 4, "18.3750")


def test_two_sheets_of_balances_are_ambiguous():
    content = build_workbook(May=TABLE, June=TABLE)

    assert read_refusal(content) == ("sheet_ambiguous", None, "May, June")


def test_truncated_workbook_is_unreadable():
    assert read_refusal(build_workbook(Debts=TABLE)[:-200])[0] == "workbook_unreadable"


def test_row_past_the_limit_is_refused():
    content = "Name,Balance\n" + "Sam,5\n" * (MAX_LINE_COUNT + 1)

    assert read_refusal(content)[0] == "too_many_rows"


def test_distant_cell_is_refused_before_the_sheet_is_loaded():
    content = build_workbook(Debts=[*TABLE, *[[]] * 5000, [*[None] * 1000, "x"]])

    assert read_refusal(content)[0] == "workbook_too_large"


@pytest.mark.parametrize("rows", [[["a" * 30_000, 5]], [[1, 2]] * 1000], ids=["strings", "sheet"])
def test_workbook_that_inflates_too_far_is_refused(monkeypatch, rows):
    monkeypatch.setattr(workbook, "MAX_XML_BYTES", 25_000)

    assert read_refusal(build_workbook(Debts=TABLE + rows))[0] == "workbook_too_large"


def test_size_of_a_backups_other_sheets_does_not_count(monkeypatch):
    monkeypatch.setattr(workbook, "MAX_XML_BYTES", 25_000)

    [line] = read_lines(build_workbook(Customers=TABLE, Entries=[[1, 2]] * 1000))

    assert line.name == "Sam"


async def test_draft_has_the_row_and_value_of_its_error(owner, container):
    draft = await recognize_content(owner, container, b"Name,Balance\nSam,18.375")

    assert draft["errorCode"] == "amount_ambiguous"
    assert draft["errorDetail"] == {"rowNumber": 2, "value": "18.375"}
