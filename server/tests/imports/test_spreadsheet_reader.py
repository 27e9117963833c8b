import csv
from datetime import date
from decimal import Decimal
from io import StringIO
from uuid import uuid4

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from dueleaf.parsing.customers import KnownCustomer
from tests.support.spreadsheets import TODAY, build_workbook, read_lines

EQUIVALENT_FILES = {
    "clean": "Name,Balance\nSam,1200\nDana,1340.50",
    "arabic_header": "اسم الزبون,الرصيد (₪)\nSam,١٢٠٠\nDana,١٣٤٠٫٥٠",
    "hebrew_header": 'יתרת חוב,שם הלקוח\n1200,Sam\n1340.5,Dana\n2540.5,סה"כ',
    "title_and_empty_rows": "Debts, March\n\nName,Balance\n\nSam,1200\n,\nDana,1340.50\n",
    "decimal_commas": "Name;Balance\nSam;1200,00\nDana;1340,5",
    "thousands_points": "Name;Balance\nSam;1.200\nDana;1.340,50",
    "byte_order_mark_and_tabs": "\ufeffName\tBalance\r\nSam\t₪1,200\r\nDana\t1,340.50",
    "invisible_characters": "Name,Balance\n\u200fSam\x1a,1200\n Dana ,1340.50",
    "padded_decimals": "Name,Balance\nSam,1200.000\nDana,1340.500",
    "padded_decimal_commas": "Name;Balance\nSam;1.200,000\nDana;1.340,500",
    "computed_tail": "Name,Balance\nSam,1199.9999999\nDana,1340.5033",
    "filled_down_formula": "Name,Balance\nSam,1200\nDana,1340.50\n,0\n,0",
    "unlabelled_total": "Name,Balance\nSam,1200\nDana,1340.50\n,2540.50",
    "repeated_header": "Name,Balance\nSam,1200\nName,Balance\nDana,1340.50",
    "other_numbers": "No,Name,Debit,Paid,Balance\n1,Sam,1300,100,1200\n2,Dana,1340.5,0,1340.5",
    "no_header": "Debts\nSam;1200\nDana;1340,50",
    "workbook": build_workbook(
        Notes=[["Call the bank"]],
        Debts=[[], ["", "Client", "Owes"], ["", "Sam", 1200], ["", "Dana", 1340.5000000001]],
    ),
}


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_file_gives_the_lines_of_a_clean_one(content):
    lines = read_lines(content)

    assert [(line.name, line.amount, line.checked) for line in lines] == [
        ("Sam", Decimal(1200), True),
        ("Dana", Decimal("1340.50"), True),
    ]


@seed(8)
@settings(max_examples=150, deadline=None, database=None)
@given(
    records=st.lists(
        st.tuples(
            st.sampled_from(["Sam", "Brooks, Henry", "A; B", 'כהן בע"מ', "سامي خليل", "José"]),
            st.decimals("-999999999999.99", "999999999999.99", places=2),
            st.dates(date(2000, 1, 1), TODAY),
        ),
        min_size=1,
        max_size=6,
    ),
    header=st.sampled_from(["Name Balance Date", "الاسم المبلغ التاريخ", "לקוח יתרה תאריך"]),
    column_order=st.permutations(range(3)),
    delimiter=st.sampled_from(",;\t|"),
    separators=st.sampled_from([",.", ".,", " ,", "٬٫"]),
    date_format=st.sampled_from(["%Y-%m-%d", "%d/%m/%Y", "%d.%m.%y"]),
    title_rows=st.sampled_from([[], [["Debts; March, 2027"], []]]),
)
def test_any_dialect_gives_the_written_values(
    records, header, column_order, delimiter, separators, date_format, title_rows
):
    translation = str.maketrans(",.", separators)
    rows = [header.split()] + [
        [name, f"{balance:,.2f}".translate(translation), day.strftime(date_format)]
        for name, balance, day in records
    ]
    output = StringIO()
    csv.writer(output, delimiter=delimiter).writerows(
        title_rows + [[row[index] for index in column_order] for row in rows]
    )

    lines = read_lines(output.getvalue(), row_kind="balance")

    assert [(line.name, line.amount, line.occurred_on) for line in lines] == records


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0", 0),
        ("-", 0),
        ("₪ -", 0),
        ("-60", -60),
        ("(60)", -60),
        ("60 Cr", -60),
        ("60CR", -60),
        ("Cr 60", -60),
        ("60 ז", -60),
        ("60 علينا", -60),
        ("-60 Cr", -60),
    ],
)
def test_balance_may_be_zero_or_negative(text, expected):
    [line] = read_lines(f"Name,Balance\nSam,{text}")

    assert (line.amount, line.checked) == (expected, True)


def test_first_and_last_name_are_joined():
    [line] = read_lines("Last name,First name,Balance\nHaddad,Sam,5")

    assert line.name == "Sam Haddad"


@pytest.mark.parametrize(
    "value", [date(2027, 3, 5), "5/3/27", "2027-03-05 14:30", "05-Mar-27", "5 March 2027", 46451]
)
def test_date_is_read(value):
    [line] = read_lines(build_workbook(Debts=[["Name", "Balance", "Date"], ["Sam", 5, value]]))

    assert line.occurred_on == date(2027, 3, 5)


def test_one_month_first_date_decides_the_column():
    first_line, _ = read_lines("Name,Balance,Date\nSam,5,2/1/2027\nDana,5,1/31/2027")

    assert first_line.occurred_on == date(2027, 2, 1)


def test_due_date_does_not_date_the_debt():
    [line] = read_lines("Name,Balance,Due date\nSam,5,2027-01-31")

    assert line.occurred_on is None


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("052-345-6789", "+972523456789"),
        (523456789, "+972523456789"),
        (962791234567, "+962791234567"),
        ("00970 59 912 3456", "+970599123456"),
        ("523456789.0", "+972523456789"),
        ("04-8123456 / 052-3456789 (son)", "+972523456789"),
        ("-", None),
        ("9.72523E+11", None),
    ],
)
def test_phone_is_normalized(value, expected):
    [line] = read_lines(build_workbook(Debts=[["Name", "Balance", "Phone"], ["Sam", 5, value]]))

    assert (line.phone_e164, line.checked) == (expected, True)


@pytest.mark.parametrize(
    ("row", "expected_reason", "expected_text"),
    [
        ("Sam,,,,", "amount_missing", None),
        ("Sam,#REF!,,,", "amount_unreadable", "#REF!"),
        ("Sam,-90 Dr,,,", "amount_unreadable", "-90 Dr"),
        ("Sam,18.375,,,", "amount_ambiguous", "18.375"),
        ("Sam,$90,,,", "other_currency", "$90"),
        ("Sam,90,,,JOD", "other_currency", "90 JOD"),
        (",70,,,", "name_unreadable", None),
        ("???? ???,70,,,", "name_unreadable", None),
        (f"{'a' * 121},70,,,", "name_unreadable", None),
        ("Sam,70,,31/2/2027,", "date_unreadable", "31/2/2027"),
        ("Sam,70,,2028-01-01,", "date_unreadable", "2028-01-01"),
        ("Sam,70,,,Paid", "marked_paid", "Paid"),
        ("Sam,70,,,Paid in full", "marked_paid", "Paid in full"),
        ("Sam,70,,,Credit note", "marked_paid", "Credit note"),
        ("Sam,70,,,تم الدفع", "marked_paid", "تم الدفع"),
        ("Sam,70,,,שולם במזומן", "marked_paid", "שולם במזומן"),
        ("Total,70,,,", "possible_total", None),
        ("dana,70,0523456780,,", "shared_name", None),
    ],
)
def test_row_with_a_problem_is_flagged(row, expected_reason, expected_text):
    line, _ = read_lines(
        f"Name,Balance,Phone,Date,Status\n{row}\nDana,5,0523456789,,",
        column_roles=["name", "amount", "phone", "date"],
    )

    assert (line.checked, line.review_reason, line.review_text) == (
        False,
        expected_reason,
        expected_text,
    )


@pytest.mark.parametrize("status", ["Not paid", "On credit", "غير مدفوع", "טרם שולם"])
def test_row_with_an_unpaid_status_is_checked(status):
    [line] = read_lines(f"Name,Balance,Status\nSam,70,{status}")

    assert line.checked


def test_unreadable_phone_is_only_a_notice():
    [line] = read_lines("Name,Balance,Phone\nSam,70,12345")

    assert (line.checked, line.needs_review, line.review_reason) == (
        True,
        False,
        "phone_unreadable",
    )


def test_remark_about_a_customer_does_not_become_a_note():
    [line] = read_lines("Name,Balance,Notes\nSam,70,always late", row_kind="balance")

    assert (line.checked, line.note) == (True, None)


def test_mobile_is_preferred_to_a_landline():
    [line] = read_lines("Name,Phone,Mobile,Balance\nSam,04-8123456,0523456789,5")

    assert line.phone_e164 == "+972523456789"


@pytest.mark.parametrize(
    ("content", "currency"),
    [("Name;Balance\nSam;2,400", "JOD"), ("Name;Balance\nSam;2,400\nDana;1.340,50", "ILS")],
)
def test_comma_that_may_be_decimal_is_ambiguous(content, currency):
    line, *_ = read_lines(content, currency=currency)

    assert (line.amount, line.review_reason) == (None, "amount_ambiguous")


def test_header_in_another_currency_flags_its_amounts():
    [line] = read_lines("Name,Balance (USD)\nSam,5")

    assert (line.amount, line.review_reason) == (None, "other_currency")


@pytest.mark.parametrize("second_amount", [100, 50])
def test_name_that_repeats_among_balances_is_flagged(second_amount):
    lines = read_lines(f"Name,Balance\nAli,100\nDana,5\nAli,{second_amount}")

    assert [line.review_reason for line in lines] == ["repeated_balance", None, "repeated_balance"]


def test_transaction_that_was_pasted_twice_is_flagged():
    lines = read_lines("Name,Item,Amount\nSam,Oil,40\nSam,Tyres,40\nSam,Oil,40")

    assert [line.review_reason for line in lines] == [None, None, "repeated_row"]


def test_invoice_total_on_each_of_its_items_counts_once():
    content = "Invoice No,Name,Item,Total\n7,Sam,Oil,90\n7,Sam,Tyres,90"

    lines = read_lines(content, row_kind="transaction")

    assert [line.checked for line in lines] == [True, False]


def test_footer_of_a_report_without_a_header_is_not_a_misaligned_row():
    content = 'Balance Summary\n,Total\nSam,5\nDana,7\nTOTAL,12\n\n"Friday, Jan 8"'

    lines = read_lines(content, row_kind="balance")

    assert [line.name for line in lines if line.checked] == ["Sam", "Dana"]


@pytest.mark.parametrize(
    ("stored_name", "name"), [("أُسامة", "اسامه"), ("عبد الله", "عبدالله"), ("ג׳ורג׳", "ג'ורג'")]
)
def test_other_spelling_matches_the_customer(stored_name, name):
    customer = KnownCustomer(uuid4(), stored_name)

    [line] = read_lines(f"Name,Balance\n{name},5", [customer])

    assert (line.matched_customer_id, line.checked) == (customer.id, True)


@pytest.mark.parametrize(("stored_names", "name"), [(["حسين"], "حسن"), (["Sam", "Sam"], "Sam")])
def test_uncertain_match_is_only_suggested(stored_names, name):
    customers = [KnownCustomer(uuid4(), stored_name) for stored_name in stored_names]

    [line] = read_lines(f"Name,Balance\n{name},5", customers)

    assert (line.matched_customer_id, line.checked) == (None, False)
    assert line.suggested_customer_ids == [customer.id for customer in customers]
