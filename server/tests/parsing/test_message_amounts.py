from decimal import Decimal

import pytest

from tests.support.messages import parse_transaction


@pytest.mark.parametrize(
    "amount_text",
    [
        "-60",
        "0",
        "1e3",
        "half",
        "200-300",
        "100 200",
        "3 x 50",
        "50% of 300",
        "250 no 200",
        "250, not 200",
        "3 cheques of 500",
        "100 dollars",
        "1000000000000",
        "مية ونص",
        "a few hundred",
        "200 something",
        "אלפים",
        "2 cheques",
        "شيكين كل واحد 500",
        "لحمة ب 8 وخبز ب 7",
        "3 كيلو لحمة ب 9 الكيلو",
        "100 بالدولار",
        "تلت المبلغ",
        "750 فلس",
    ],
)
def test_unclear_amount_is_empty(amount_text):
    assert parse_transaction(f"Sam paid {amount_text}").amount is None


@pytest.mark.parametrize(
    "phone_number",
    ["555 014 7782", "(555) 014-7782", "050 1234567", "+972 50 123 4567", "٠٥٩٩ ١٢٣ ٤٥٦"],
)
def test_spaced_phone_number_is_not_part_of_the_amount(phone_number):
    assert parse_transaction(f"Sam took 200, phone {phone_number}").amount == 200


def test_three_decimals_are_unclear_in_a_three_decimal_currency():
    assert parse_transaction("Sam paid 2,400", currency="JOD").amount is None


@pytest.mark.parametrize(
    ("amount_text", "expected"),
    [
        ("one thousand two hundred and five", "1205.00"),
        ("two and a half thousand", "2500.00"),
        ("twenty-five", "25.00"),
        ("twelve point seven five", "12.75"),
        ("12 shekels and 50 אגורות", "12.50"),
        ("3 آلاف و500", "3500.00"),
        ("مية وخمسة وعشرين", "125.00"),
        ("שנים עשר אלף ומאה", "12100.00"),
        ("200 out of 500", "200.00"),
        ("3 bags at 50 total 150", "150.00"),
        ("iPhone 13 for 2500", "2500.00"),
        ("200 0501234567", "200.00"),
        ("200 at 10:30", "200.00"),
        ("200 a week ago", "200.00"),
        ("3 pounds of beef 45", "45.00"),
        ("WD40 8.50", "8.50"),
        ("a phone 900", "900.00"),
        ("12 شيكل ونص", "12.50"),
        ("كيلو ونص لحمة 100", "100.00"),
        ("ب 15 خبز", "15.00"),
    ],
)
def test_amount_is_read_among_words_and_other_numbers(amount_text, expected):
    assert str(parse_transaction(f"Sam took {amount_text}").amount) == expected


@pytest.mark.parametrize("text", ["Sam paid 300 of the 500", "سامي دفع 300 من 500"])
def test_whole_debt_is_not_the_amount_of_a_part_payment(text):
    assert parse_transaction(text).amount == 300


def test_amount_before_a_dash_is_not_a_line_number():
    assert parse_transaction("50 - Sam paid").amount == 50


def test_number_word_that_is_a_name_counts_before_a_currency():
    assert parse_transaction("דני לקח חמישים ושני שקלים").amount == 52


@pytest.mark.parametrize(
    ("amount_text", "expected"),
    [("بدينارين خبز", "2.00"), ("دينارين ونص", "2.50"), ("دينار وربع", "1.25")],
)
def test_currency_word_may_hold_the_count(amount_text, expected):
    assert str(parse_transaction(f"سامي اخذ {amount_text}", currency="JOD").amount) == expected


def test_dual_of_a_foreign_currency_is_not_an_amount():
    assert parse_transaction("سامي دفع دولارين").amount is None


@pytest.mark.parametrize(
    "text", ["Sam took 20 and gum 3", "Sam took Camel 20 and Heineken 30", "سامي اخذ 20 وفادي 30"]
)
def test_amount_is_empty_when_an_unlisted_word_may_be_goods_or_a_name(text):
    assert parse_transaction(text).amount is None


@pytest.mark.parametrize(
    ("text", "calculation"),
    [("milk 12 bread 8.5", "12 + 8.50"), ("200 less 10% discount", "200 − 10%"), ("250", None)],
)
def test_computed_amount_has_its_arithmetic(text, calculation):
    assert parse_transaction(f"Sam took {text}").calculation == calculation


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("30 eggs", [30]),
        ("3 bags at 50", [150, 50]),
        ("widgets 30 gadgets 45", [75, 45, 30]),
        ("cement 10 32", [42, 32, 10, 320]),
        ("tyres 4 680", [4680, 680]),
        ("1.500", [1500, 1.5]),
        ("50, total 350", [50, 350, 400]),
        ("200 with 10% discount", [180, 200, 20]),
        ("99.99 less 10%", [Decimal("89.99"), Decimal("99.99"), 10]),
    ],
)
def test_unclear_amount_is_offered_as_choices(text, expected):
    transaction = parse_transaction(f"Sam took {text}")

    amounts = [choice.value for choice in transaction.choices if choice.field == "amount"]
    assert (transaction.amount, amounts) == (None, expected)
