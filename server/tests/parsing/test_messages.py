from dataclasses import replace
from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.parsing.messages import parse_message
from dueleaf.parsing.transaction import ParsedTransaction
from evaluation.text import load_messages, score_message

TODAY = date(2027, 2, 10)
NAMES = ["Sam", "Sami", "Maria", "سام", "سامي", "حسن", "علي حسن", "דני", "ירון", "אור", "מאור"]
IDS = {name: uuid4() for name in NAMES}


def parse_transactions(text, currency="ILS"):
    return parse_message(text, [KnownCustomer(IDS[name], name) for name in NAMES], currency, TODAY)


def parse_transaction(text, currency="ILS"):
    [transaction] = parse_transactions(text, currency)
    return transaction


@pytest.mark.parametrize("message", load_messages("tuning"), ids=lambda message: message.text)
def test_labelled_message_is_read_entirely_right(message):
    assert score_message(message) == "right"


@pytest.mark.parametrize(
    "message", load_messages("free-form-tuning"), ids=lambda message: message.text
)
def test_free_form_message_gets_no_wrong_value(message):
    assert score_message(message) != "wrong"


def test_plain_message_fills_customer_type_and_amount():
    expected = ParsedTransaction("Sam", IDS["Sam"], "debt", Decimal("250.00"))

    assert replace(parse_transaction("sam took 250"), suggested_customer_ids=()) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Sam 250",
        "Sam did not take 250",
        "has Sam paid 250",
        "Sam paid 250 tomorrow",
        "Sam will bring a cheque for 250",
        "Sam payment 250 not received",
        "Sam paid 250, cancel that",
        "Sam's cheque for 250 returned",
    ],
)
def test_type_is_empty_unless_the_message_says_that_money_moved(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize(
    "text",
    [
        "paid Sam 200",
        "Sam lent me 200",
        "Sam is owed 200",
        "I gave Sam a cheque for 200",
        "سامي دفعت له 200",
        "دفعت لفادي 200",
        "سامي له دين 200",
    ],
)
def test_type_is_empty_when_the_owner_pays_or_owes(text):
    assert parse_transaction(text).type is None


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
    ],
)
def test_unclear_amount_is_empty(amount_text):
    assert parse_transaction(f"Sam paid {amount_text}").amount is None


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
    ],
)
def test_amount_is_read_among_words_and_other_numbers(amount_text, expected):
    assert str(parse_transaction(f"Sam took {amount_text}").amount) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Sam Brown took 50",
        "Sam Wood took 50",
        "Kevin took 50 for Sam",
        "Sam and Kevin took 50",
        "Maria paid 300 for Sam",
        "سامي دفع 300 عن حسن",
        "דני שילם 300 על ירון",
        "وسام اخذ 50",
        "علي سامي اخذ 50",
        "على حسن 50",
        "לירון לקח 50",
        "קיבלתי מאור 50",
    ],
)
def test_name_that_may_be_someone_else_is_not_preselected(text):
    assert parse_transaction(text).customer_id is None


def test_pronoun_is_not_joined_to_the_name_before_it():
    assert parse_transaction("Sam I gave him 50").customer_id == IDS["Sam"]


def test_name_with_a_preposition_may_open_the_owners_sentence():
    assert parse_transaction("מדני קיבלתי 200").customer_id == IDS["דני"]


def test_both_readings_of_a_prefixed_name_are_suggested():
    suggested_ids = parse_transaction("קיבלתי מאור 50").suggested_customer_ids

    assert suggested_ids[:2] == (IDS["מאור"], IDS["אור"])


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Sam took 250 Kevin paid 100", "Kevin"),
        ("Sam took 250, Bill paid 100", "Bill"),
        ("سامي اخذ 250 وفادي دفع 100", "فادي"),
    ],
)
def test_unknown_name_starts_its_own_transaction(text, expected_name):
    assert parse_transactions(text)[1].customer_name == expected_name


@pytest.mark.parametrize(
    "text",
    ["Sam took 250, Maria sorted 100", "Sam took 250\nMaria 100", "I gave Sam 500 and took 100"],
)
def test_type_is_not_carried_into_an_unclear_clause(text):
    assert parse_transactions(text)[1].type is None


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
