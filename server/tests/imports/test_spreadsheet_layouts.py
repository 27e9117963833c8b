from decimal import Decimal

import pytest

from tests.support.spreadsheets import build_workbook, read_balances, read_file, read_lines

BALANCES = {"Sam": Decimal(90), "Dana": Decimal(-20)}

CERTAIN_LAYOUTS = {
    "debit_and_credit": "Name,Debit,Credit\nSam,90,\nDana,,20\nTotal,90,20",
    "negative_credit_column": "Name,Debit,Credit\nSam,100,-10\nDana,0,-20",
    "receivable_and_payable": "Name,Receivable Balance,Payable Balance\nSam,90,0\nDana,0,20",
    "side_letter": "Name,Balance,D/C\nSam,90,D\nDana,20,C",
    "side_in_arabic": "الاسم,الرصيد,الحالة\nSam,90,لنا\nDana,20,علينا",
    "side_without_a_header": "שם,יתרה,\nSam,90,ח\nDana,20,ז",
    "opening_and_closing": "Name,Opening,Sales,Receipts,Closing\nSam,40,80,30,90\nDana,0,0,20,-20",
    "unknown_parts": "Name,Job,Cash,Balance\nSam,100,10,90\nDana,50,70,-20",
    "age_bands": ",Current,1 - 30,31 - 60,Total\nSam,50,40,,90\nDana,,,-20,-20",
    "age_bands_and_tax": "Contact,Current,Older,Total,GST\nSam,50,40,90,12\nDana,0,-20,-20,-3",
    "two_row_header": "Account,Closing Balance,\n,Debit,Credit\nSam,90,\nDana,,20",
    "trial_balance": (
        "Account,Opening,,Movement,,Closing,\n,Debit,Credit,Debit,Credit,Debit,Credit\n"
        "Sam,40,,80,30,90,\nDana,,5,10,25,,20"
    ),
    "row_numbers_and_limits": "#,Name,Balance,Credit limit\n1,Sam,90,500\n2,Dana,-20,100",
    "transaction_type": (
        "Date,Name,Type,Amount\n1/2/27,Sam,Sale,100\n2/2/27,Sam,Payment,10\n3/2/27,Dana,Payment,-20"
    ),
    "side_in_details": "Name,Details,Debit,Credit\nSam,Tyres,90,\nDana,Payment,,20",
    "void_invoices": "Invoice No,Name,Status,Amount\n1,Sam,Open,90\n2,Sam,Void,7\n3,Dana,Open,-20",
    "price_and_quantity": "Name,Item,Qty,Price,Total\nSam,Oil,3,30,90\nDana,Oil,-1,20,-20",
    "running_balance": "Name,Took,Gave,Balance\nSam,100,,100\nDana,,20,-20\nSam,,10,90",
    "newest_row_first": "Name,Debit,Credit,Balance\nSam,,10,90\nDana,,20,-20\nSam,100,,100",
    "running_balance_of_everybody": "Name,Debit,Credit,Balance\nSam,90,,90\nDana,,20,70",
    "title_of_debts": "Olive Garage\nCustomer balance summary\nName,Amount\nSam,90\nDana,-20",
    "delimiter_line": "sep=;\nName;Balance\nSam;90\nDana;-20",
    "local_currency": "Name,Balance (ILS),Crcy\nSam,90,ILS\nDana,-20,ILS",
    "figure_below_the_total": "Name,Balance\nSam,90\nDana,-20\nTotal,70\nCash in the drawer,400",
    "second_page": "Name,Balance\nSam,90\n\nPage 2\nName,Balance\nDana,-20",
    "suppliers_below": "Customer,Balance\nSam,90\nDana,-20\n\nSupplier,Balance\nDelta,400",
}

UNCERTAIN_LAYOUTS = {
    "unknown_header": ("Name,Tab\nSam,90\nDana,-20", "column_role"),
    "total_of_something_else": ("Name,Total sales\nSam,90\nDana,-20", "column_role"),
    "amount_beside_paid": ("Name,Amount,Paid\nSam,100,10\nDana,0,20", "column_role"),
    "lists_side_by_side": ("Name,Balance,,Name,Balance\nSam,90,,Dana,-20", "column_role"),
    "unexplained_amounts": ("Name,Balance,Extra\nSam,90,15\nDana,-20,40", "unused_amounts"),
    "total_of_unknown_parts": (
        "Name,Cash,Rest,Total\nSam,40,50,90\nDana,0,-20,-20",
        "unused_amounts",
    ),
    "amount_before_tax": ("Name,Amount,VAT\nSam,90,16.2\nDana,-20,-3.6", "unused_amounts"),
    "unknown_values": ("Name,Balance,Mark\nSam,90,S\nDana,-20,H", "column_values"),
    "paid_status": ("Name,Amount,Status\nSam,90,Open\nAli,7,Paid\nDana,-20,Open", "column_values"),
    "repeated_names": ("Name,Amount\nSam,50\nSam,40\nDana,-5\nDana,-15", "row_kind"),
    "dated_balances": (
        "Date,Name,Balance\n1/2/27,Sam,50\n1/2/27,Dana,5\n1/3/27,Sam,90\n1/3/27,Dana,-20",
        "row_kind",
    ),
    "names_as_headings": (
        "Name,Item,Amount\nSam,,\n,Oil,50\n,Tyres,40\nTotal for Sam,,90\nDana,,\n,Oil,-20",
        "row_kind",
    ),
    "unknown_unit": ("Name,Balance (tokens)\nSam,90\nDana,-20", "column_role"),
    "thousands": ("Name,Balance '000\nSam,90\nDana,-20", "column_role"),
    "unknown_title": ("What I owe\nName,Balance\nSam,90\nDana,-20", "unread_text"),
    "currency_in_the_title": (
        "Customer balances\nIn USD\nName,Balance\nSam,90\nDana,-20",
        "unread_text",
    ),
    "footnote": ("Name,Balance\nSam,90\nDana,-20\n,Half of it is for my brother", "unread_text"),
    "other_block": (
        "Owe me\nName,Amount\nSam,90\nDana,-20\nI owe\nName,Amount\nDelta,400",
        "unread_text",
    ),
    "other_block_after_a_gap": ("Name,Amount\nSam,90\nDana,-20\n\nI owe\nDelta,400", "unread_text"),
    "other_list_below_the_total": (
        "Name,Balance\nSam,90\nDana,-20\nTotal,70\nWe owe\nDelta,400",
        "unread_text",
    ),
    "notes": ("Name,Balance,Notes\nSam,90,Partly paid\nDana,-20,", "unread_column"),
    "one_unknown_value": ("Name,Amount,Method\nSam,90,Cash\nDana,-20,Cash", "unread_column"),
    "quantity_without_a_price": ("Name,Qty,Amount\nSam,3,90\nDana,2,-20", "unread_column"),
    "suppliers_title": ("Accounts payable\nName,Balance\nSam,90\nDana,-20", "suppliers"),
    "different_total": ("Name,Balance\nSam,90\nDana,-20\nTotal,110", "total_differs"),
}


def list_question_codes(reading):
    return {question.code for question in reading.preview.questions}


@pytest.mark.parametrize("content", CERTAIN_LAYOUTS.values(), ids=CERTAIN_LAYOUTS)
def test_layout_that_is_accounted_for_needs_no_question(content):
    assert read_balances(content) == BALANCES


@pytest.mark.parametrize(("content", "code"), UNCERTAIN_LAYOUTS.values(), ids=UNCERTAIN_LAYOUTS)
def test_unexplained_layout_is_asked_about_with_nothing_checked(content, code):
    assert list_question_codes(read_file(content)) == {code}
    assert read_balances(content) == {}


@pytest.mark.parametrize("layout", UNCERTAIN_LAYOUTS)
def test_confirming_the_proposal_checks_its_lines(layout):
    content, _ = UNCERTAIN_LAYOUTS[layout]

    assert read_balances(content, **read_file(content).mapping.model_dump()) == BALANCES


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("Name,Details,Amount\nSam,Tyres,90\nSam,Brought cash,20", id="description"),
        pytest.param("Invoice No,Name,Amount\nINV-1,Sam,90\nCN-2,Sam,20", id="number_prefix"),
        pytest.param("Receipt No,Name,Amount\n101,Sam,90\n102,Dana,20", id="receipt_number"),
    ],
)
def test_column_that_may_identify_payments_is_asked_about(content):
    assert list_question_codes(read_file(content)) == {"unread_column"}


def test_question_quotes_an_unexplained_sheet_name():
    reading = read_file(build_workbook(Collected=[["Name", "Amount"], ["Sam", 5]]))

    assert [question.text for question in reading.preview.questions] == ["Collected"]


def test_balance_with_a_number_in_its_note_is_flagged():
    [line] = read_lines("Name,Balance,Notes\nSam,450,gave 200 on Sunday")

    assert (line.review_reason, line.review_text) == ("marked_paid", "gave 200 on Sunday")


@pytest.mark.parametrize("ditto", ['""""', "Ditto", "نفسه", "כנ״ל"])
def test_ditto_continues_the_customer_above(ditto):
    content = f"Name,Amount\nSam,50\n{ditto},40"

    assert read_balances(content, row_kind="transaction") == {"Sam": 90}


def test_owner_says_which_values_mean_credit_and_void():
    content = "Konto,Saldo,SH\nSam,90,S\nDana,20,h\nAli,7,X"
    roles = ["name", "amount", "side"]

    balances = read_balances(content, column_roles=roles, credit_values=["H"], void_values=["X"])

    assert balances == BALANCES


def test_list_of_mostly_credits_is_asked_about():
    assert list_question_codes(read_file("Name,Balance\nSam,-90\nAli,-7")) == {"mostly_credits"}


def test_credit_role_reverses_debts_that_have_a_minus_sign():
    assert read_balances("Name,Balance\nSam,-90", column_roles=["name", "credit"]) == {"Sam": 90}


def test_file_without_amounts_asks_for_the_columns():
    assert list_question_codes(read_file("Name,Credit limit\nSam,500")) == {"missing_columns"}


def test_running_balance_that_starts_above_zero_gets_an_opening_line():
    lines = read_lines("Name,Debit,Credit,Balance\nSam,100,,130\nSam,,40,90\nSam,5,,95")

    assert [(line.kind, line.amount) for line in lines] == [
        ("balance", 30),
        ("transaction", 100),
        ("transaction", -40),
        ("transaction", 5),
    ]


def test_running_balance_that_does_not_add_up_is_flagged():
    content = "Name,Debit,Balance\nSam,100,100\nSam,5,95"
    roles = ["name", "debit", "amount"]

    [line] = read_lines(content, row_kind="running_balance", column_roles=roles)

    assert (line.amount, line.review_reason) == (95, "balance_mismatch")


def test_date_order_is_asked_in_a_month_first_country():
    reading = read_file("Name,Balance,Date\nSam,5,1/2/2027", country="US")

    assert list_question_codes(reading) == {"date_order"}


def test_second_sheet_of_balances_is_asked_about():
    table = [["Name", "Balance"], ["Sam", 5]]

    assert list_question_codes(read_file(build_workbook(May=table, June=table))) == {"sheet"}


@pytest.mark.parametrize(
    "header", ["Name,Cheque No,Bank,Due date,Amount", "שם,מס' שיק,בנק,ת. פרעון,סכום"]
)
def test_list_of_cheques_is_recognized(header):
    reading = read_file(f"{header}\nSam,000417,Leumi,1/5/2027,500")

    assert reading.mapping.column_roles == ["name", "cheque_number", "bank", "due_date", "amount"]
    assert list_question_codes(reading) == {"already_deducted"}


def test_remark_after_a_name_is_flagged():
    [line] = read_lines("Name,Balance\nSam (paid 2/3),85")

    assert line.review_reason == "marked_paid"


def test_heading_above_an_html_table_is_its_title():
    content = "<html><h2>Suppliers</h2><table><tr><th>Name<th>Balance<tr><td>Delta<td>90</table>"

    assert list_question_codes(read_file(content)) == {"suppliers"}


def test_arabic_town_is_not_read_as_a_credit_marker():
    assert read_balances("Name,City,Balance\nSam,رام الله,90") == {"Sam": 90}
