import pytest

from dueleaf.parsing.messages.parser import MAX_TRANSACTION_COUNT
from tests.support.messages import TODAY, parse_transaction, parse_transactions


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Sam took 250 Kevin paid 100", "Kevin"),
        ("Sam took 250, Bill paid 100", "Bill"),
        ("سامي اخذ 250 وفادي دفع 100", "فادي"),
        ("سامي اخذ 250، وليد دفع 100", "وليد"),
        ("سامي اخذ 250 ومنى دفعت 100", "منى"),
    ],
)
def test_unknown_name_starts_its_own_transaction(text, expected_name):
    assert parse_transactions(text)[1].customer_name == expected_name


@pytest.mark.parametrize("text", ["Sam took 250, Maria sorted 100", "Sam took 250\nMaria 100"])
def test_type_is_not_carried_into_an_unclear_clause(text):
    assert parse_transactions(text)[1].type is None


@pytest.mark.parametrize(
    "text",
    [
        "Sam took 40 yesterday and 25 today",
        "Sam paid 40 cash and 25 by card",
        "got 40 from Kevin and 25 from Raj",
    ],
)
def test_parallel_phrases_are_separate_transactions(text):
    assert [item.amount for item in parse_transactions(text)] == [40, 25]


def test_amount_of_another_customer_is_not_given_to_the_first():
    assert parse_transactions("Sam took 3 sodas, Maria 35")[0].amount is None


@pytest.mark.parametrize(
    "text", ["1. Sam took 40\n2. 25 on Maria", "١- سامي اخذ ٤٠\n٢- حسن دفع ٢٥"]
)
def test_line_numbers_are_not_amounts(text):
    assert [item.amount for item in parse_transactions(text)] == [40, 25]


def test_each_heading_applies_to_the_lines_below_it():
    transactions = parse_transactions("Debts\nSam 30\nSami 20\n\nPayments\nMaria 40")

    assert [item.type for item in transactions] == ["debt", "debt", "payment"]


def test_date_before_the_first_name_applies_to_every_transaction():
    assert parse_transactions("ok today Sam took 30 and Maria paid 40")[1].occurred_on == TODAY


def test_date_of_one_line_is_not_carried_to_the_next():
    assert parse_transactions("Payments:\nSam 30 yesterday\nMaria 40")[1].occurred_on is None


@pytest.mark.parametrize("name", ["ושני", "שני"])
def test_name_that_is_a_number_word_is_not_added_to_the_amount(name):
    transactions = parse_transactions(f"דני לקח חמישים {name} לקחה שלושים")

    assert [(item.customer_name, item.amount) for item in transactions] == [
        ("דני", 50),
        ("שני", 30),
    ]


def test_new_name_with_an_amount_repeats_the_type():
    transaction = parse_transactions("Sam took 20 and Kevin 30")[1]

    assert (transaction.customer_name, transaction.type, transaction.amount) == (
        "Kevin",
        "debt",
        30,
    )


@pytest.mark.parametrize(
    "text", ["Sam owes 200, paid 50", "سامي كان عليه 200 ودفع 50", "דני היה חייב 200 ושילם 50"]
)
def test_earlier_balance_is_not_a_new_debt(text):
    assert [item.type for item in parse_transactions(text)] == [None]


@pytest.mark.parametrize(
    "text",
    [
        "I gave Sam 500 and took 100",
        "Sam took paint 100, gave it to him for 80",
        "Sam bought 35, gave me 50, I gave 15 change",
    ],
)
def test_clause_that_is_not_understood_joins_the_clauses_before_it(text):
    assert [item.amount for item in parse_transactions(text)] == [None]


def test_parsing_stops_at_the_first_transaction_past_the_limit():
    assert len(parse_transactions("Sam took 1, " * 150)) == MAX_TRANSACTION_COUNT + 1


def test_clause_that_is_too_long_to_read_gives_an_empty_result():
    assert parse_transaction("1 " * 1000).is_empty
