from dataclasses import replace
from datetime import date
from decimal import Decimal

import pytest

from dueleaf.parsing.transaction import ParsedTransaction
from tests.support.messages import IDS, parse_transaction


def test_plain_message_fills_customer_type_and_amount():
    expected = ParsedTransaction("Sam", IDS["Sam"], "debt", Decimal("250.00"))

    assert replace(parse_transaction("sam took 250"), suggested_customer_ids=()) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Sam cheque 500 #123456",
        "Sam cheque 500 Leumi ١٢٣٤٥٦",
        "cheque 123456 for 500 from Sam",
        "Sam paid 500, cheque 123456",
    ],
)
def test_cheque_number_is_not_the_amount(text):
    transaction = parse_transaction(text)

    assert (transaction.amount, transaction.number) == (500, "123456")


def test_unlisted_bank_is_kept_as_typed():
    assert parse_transaction("Sam cheque 500, Alpha Bank").bank == "Alpha Bank"


@pytest.mark.parametrize("bank", ["QNB الأهلي", "بنك الخليج الدولي"])
def test_listed_bank_keeps_the_rest_of_its_name(bank):
    assert parse_transaction(f"Sam cheque 500 {bank}").bank == bank


@pytest.mark.parametrize(
    ("text", "expected"),
    [("bank Leumi", "Leumi"), ("Chase bank", "Chase"), ("بنك الراجحي", "الراجحي")],
)
def test_word_bank_is_no_part_of_a_name_that_stands_alone(text, expected):
    assert parse_transaction(f"Sam cheque 500 {text}").bank == expected


def test_due_date_of_a_debt_is_a_note():
    transaction = parse_transaction("Sam took 250 due Friday")

    assert (transaction.occurred_on, transaction.note) == (None, "due Friday")


def test_fraction_is_not_a_date():
    assert parse_transaction("Sam took 250 pipe 1/2").occurred_on is None


def test_direction_marks_and_vowel_marks_change_nothing():
    assert parse_transaction("\u200fأَخَذَ سامِي \u202a٢٥٠\u202c") == parse_transaction("اخذ سامي 250")


@pytest.mark.parametrize("text", ["", "  \n", "👍", "good morning"])
def test_message_without_a_transaction_gives_one_empty_result(text):
    assert parse_transaction(text).is_empty


def test_number_before_a_remainder_word_starts_the_note():
    assert parse_transaction("Sam paid 100, 50 left").note == "50 left"


def test_month_between_two_day_numbers_gives_no_date():
    assert parse_transaction("Sam paid 20 Feb 3").occurred_on is None


@pytest.mark.parametrize("text", ["guess what, Sam paid 50", "Sam wandered over and paid 50"])
def test_preamble_is_not_a_note(text):
    assert parse_transaction(text).note is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Sam paid 45 (his wife brought it)", "his wife brought it"),
        ("Sam took a new battery 140", "new battery"),
        ("سامي دفع 210 عن الفاتورة 318", "الفاتورة 318"),
    ],
)
def test_note_keeps_the_fillers_that_belong_to_it(text, expected):
    assert parse_transaction(text).note == expected


@pytest.mark.parametrize("text", ["Sam took fifty two days ago", "Sam paid 100 weeks ago"])
def test_period_count_that_may_be_the_amount_gives_no_date(text):
    assert parse_transaction(text).occurred_on is None


@pytest.mark.parametrize(
    "text", ["Sam paid yesterday's 40", "سامي دفع 40 حق امبارح", "דני שילם 40 של אתמול"]
)
def test_date_of_the_paid_debt_is_not_the_date_of_the_payment(text):
    assert parse_transaction(text).occurred_on is None


@pytest.mark.parametrize(
    "text",
    [
        "Sam paid 50 on Tuesday last week",
        "last week Tuesday Sam paid 50",
        "سامي دفع 50 الثلاثاء الاسبوع الماضي",
        "דני שילם 50 ביום שלישי בשבוע שעבר",
    ],
)
def test_weekday_of_last_week_is_not_the_latest_such_day(text):
    assert parse_transaction(text).occurred_on == date(2027, 2, 2)


def test_sunday_of_last_week_is_offered_for_both_starts_of_the_week():
    choices = parse_transaction("Sam paid 50 on Sunday last week").choices

    assert [choice.value for choice in choices] == [date(2027, 1, 31), date(2027, 2, 7)]


def test_promise_for_a_weekday_of_next_week_skips_this_week():
    assert parse_transaction("Sam will pay Thursday next week").due_date == date(2027, 2, 18)


def test_name_of_todays_weekday_is_offered_for_both_weeks():
    choices = parse_transaction("Sam paid 50 on Wednesday").choices

    assert [choice.value for choice in choices] == [date(2027, 2, 3), date(2027, 2, 10)]


def test_next_weekday_within_this_week_is_offered_for_both_weeks():
    choices = parse_transaction("Sam will pay next Friday").choices

    assert [choice.value for choice in choices] == [date(2027, 2, 12), date(2027, 2, 19)]
