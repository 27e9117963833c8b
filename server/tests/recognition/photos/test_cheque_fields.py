from datetime import date
from decimal import Decimal

import pytest

from dueleaf.core.geometry import BoundingBox
from dueleaf.recognition.cheques.reader import is_cheque, read_cheque
from tests.recognition.photos.support import build_rows

CODE_LINE = "U000417U T12345T 1234567890U"


def read_fields(*texts, code_line="", currency="ILS"):
    return read_cheque(
        build_rows(*texts), code_line, currency, lambda boxes: BoundingBox(0, 0, 1, 1)
    )


def list_choices(reading):
    return {(choice.field, choice.value) for choice in reading.choices}


@pytest.mark.parametrize(
    "texts",
    [
        ["Pay to the order of", "000417 12345 1234567890"],
        ["البنك العربي", "ادفعوا لأمر"],
        ["שלמו לפקודת", "חתימה"],
    ],
)
def test_printed_form_identifies_a_cheque(texts):
    assert is_cheque(build_rows(*texts), "")


def test_code_line_identifies_a_cheque():
    assert is_cheque([], CODE_LINE)


def test_page_that_mentions_a_bank_is_not_a_cheque():
    assert not is_cheque(build_rows("Arab Bank cafeteria | 250", "Sam cheque | 80"), "")


@pytest.mark.parametrize("text", ["#1500#", "₪ 1500", "1,500.00", "1500/-", "١٥٠٠ شيكل"])
def test_number_marked_as_money_is_the_amount(text):
    assert read_fields("Branch 612", text).amount == Decimal(1500)


@pytest.mark.parametrize("texts", [["1500"], ["#?500#"], ["1,500.00", "700.00"], ["12 50.00"]])
def test_doubtful_amount_is_left_empty(texts):
    assert read_fields(*texts).amount is None


@pytest.mark.parametrize("text", ["Cheque No. 000417", "رقم الشيك ٠٠٠٤١٧"])
def test_number_keeps_its_leading_zeros(text):
    assert read_fields(text).number == "000417"


def test_number_is_left_empty_when_the_code_line_disagrees():
    assert read_fields("Cheque No. 000418", code_line=CODE_LINE).number is None


def test_account_number_is_not_the_cheque_number():
    assert read_fields("Account No. 556677").number is None


@pytest.mark.parametrize("text", ["Date 05/03/2027", "5.3.27", "5 / 3 / 2027", "٢٠٢٧/٣/٥"])
def test_due_date_is_read_day_first(text):
    assert read_fields(text).due_date == date(2027, 3, 5)


@pytest.mark.parametrize("text", ["5/3", "31/02/2027", "1?/03/2027"])
def test_doubtful_due_date_is_left_empty(text):
    assert read_fields(text).due_date is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("RIVERSIDE BANK LTD", "Riverside Bank"),
        ('בנק לאומי לישראל בע"מ', "בנק לאומי"),
        ("Cairo Amman Bonk", "Cairo Amman Bank"),
        ("Riverside National Bank", "Riverside National Bank"),
        ("Corner shop", None),
    ],
)
def test_bank_is_named_without_its_legal_form(text, expected):
    assert read_fields(text).bank == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("QmBank of Palestine Ramallah", "Bank of Palestine"),
        ("םבנק הפועלים סניף חיפה", "בנק הפועלים"),
        ("بنك القاهرة عمان فرع نابلس", "بنك القاهرة عمان"),
    ],
)
def test_known_bank_is_found_beside_a_logo_or_a_branch(text, expected):
    assert read_fields(text).bank == expected


@pytest.mark.parametrize(
    ("code_line", "currency", "expected"),
    [
        ("S0010417S12 63400S0000123456S", "ILS", "בנק הפועלים"),
        ("30000417S89S45800S0000123456S", "ILS", "بنك فلسطين"),
        ("U000417U302620122T 1234567890U", "AED", "Emirates NBD"),
        ("U12340000000417UT000301234T1234567890U", "EGP", "البنك الأهلي المصري"),
        ("U000417U302620122T 1234567890U", "ILS", None),
    ],
)
def test_bank_code_is_looked_up_in_the_country_of_the_currency(code_line, currency, expected):
    assert read_fields(code_line=code_line, currency=currency).bank == expected


@pytest.mark.parametrize(
    ("texts", "expected"),
    [(["#?500#"], [1500, 7500]), (["1500"], [1500]), (["1,500.00", "700.00"], [1500, 700])],
)
def test_uncertain_amount_is_offered_as_choices(texts, expected):
    assert list_choices(read_fields(*texts)) == {("amount", amount) for amount in expected}


def test_rupee_sign_that_was_read_as_a_digit_gives_choices():
    reading = read_fields("742,020", currency="INR")

    assert list_choices(reading) == {("amount", 742020), ("amount", 42020)}


@pytest.mark.parametrize("texts", [["JOD 1,500.00"], ["دولار", "#1500#"]])
def test_amount_in_a_foreign_currency_is_only_offered(texts):
    reading = read_fields(*texts, currency="ILS")

    assert (reading.amount, list_choices(reading)) == (None, {("amount", 1500)})


def test_certain_fields_have_no_choices():
    assert read_fields("Branch 612", "#1500#", "5/3/2027").choices == ()


@pytest.mark.parametrize(
    ("text", "currency", "expected"),
    [
        ("1?/03/2027", "ILS", [date(2027, 3, 11), date(2027, 3, 17)]),
        ("05/03/2027", "USD", [date(2027, 3, 5), date(2027, 5, 3)]),
        ("0  5  0  3  2  7", "ILS", [date(2027, 3, 5)]),
    ],
)
def test_uncertain_due_date_is_offered_as_choices(text, currency, expected):
    reading = read_fields(text, currency=currency)

    assert list_choices(reading) == {("due_date", value) for value in expected}


@pytest.mark.parametrize("text", ["0 5 0 3 2 0 2 7", "0/5/0/3/2/0/2/7", "٠ ٥ ٠ ٣ ٢ ٠ ٢ ٧"])
def test_eight_spaced_digits_are_the_due_date(text):
    assert read_fields(text).due_date == date(2027, 3, 5)


def test_account_number_is_not_the_due_date():
    assert read_fields("Account 05032027").due_date is None
