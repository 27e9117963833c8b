from datetime import date
from decimal import Decimal

import pytest

from dueleaf.recognition.cheques.reader import is_cheque, read_cheque
from tests.recognition.photos.support import build_rows

CODE_LINE = '"000417" :12345: 1234567890"'


def read_fields(*texts):
    return read_cheque(build_rows(*texts), "ILS")


@pytest.mark.parametrize(
    "texts",
    [["Pay to the order of", CODE_LINE], ["البنك العربي", "ادفعوا لأمر"], ["שלמו לפקודת", "חתימה"]],
)
def test_printed_form_identifies_a_cheque(texts):
    assert is_cheque(build_rows(*texts))


def test_page_that_mentions_a_bank_is_not_a_cheque():
    assert not is_cheque(build_rows("Arab Bank cafeteria | 250", "Sam cheque | 80"))


@pytest.mark.parametrize("text", ["#1500#", "₪ 1500", "1,500.00", "1500/-", "١٥٠٠ شيكل"])
def test_number_marked_as_money_is_the_amount(text):
    assert read_fields("Branch 612", text).amount == Decimal(1500)


@pytest.mark.parametrize("texts", [["1500"], ["#?500#"], ["1,500.00", "700.00"], ["12 50.00"]])
def test_doubtful_amount_is_left_empty(texts):
    assert read_fields(*texts).amount is None


@pytest.mark.parametrize("text", [CODE_LINE, "Cheque No. 000417", "رقم الشيك ٠٠٠٤١٧"])
def test_number_keeps_its_leading_zeros(text):
    assert read_fields(text).number == "000417"


def test_number_is_left_empty_when_the_code_line_disagrees():
    assert read_fields("Cheque No. 000418", CODE_LINE).number is None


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
        ("Corner shop", None),
    ],
)
def test_bank_is_named_without_its_legal_form(text, expected):
    assert read_fields(text).bank == expected
