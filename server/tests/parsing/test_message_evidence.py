"""A word that no list holds, such as "blorp", must cost a tap and never give a wrong value."""

from datetime import date

import pytest

from dueleaf.parsing.transaction import Choice
from tests.support.messages import IDS, parse_transaction, parse_transactions


@pytest.mark.parametrize(
    "text",
    ["Sam took blorp 250", "Sam paid 50 for the blorp", "سامي اخذ بلورب ب 50", "דני לקח גלורפ 50"],
)
def test_unknown_goods_leave_nothing_to_choose(text):
    transaction = parse_transaction(text)

    assert (transaction.customer_id, transaction.choices) == (IDS[text.split()[0]], ())


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("blorp, Sam paid 50", "payment"),
        ("Sam paid 50 but the note was blorp", "payment"),
        ("Sam took the drill 120, blorp", "debt"),
        ("Sam took milk 12 cash", "debt"),
        ("Sam haircut 40, paid by card", "payment"),
        ("gave the blorp 20", "debt"),
        ("Sam cheque 500, blorp", "cheque"),
        ("سامي اخذ كيك 40 على حساب المحل", "debt"),
        ("דני קיבל הצעה על 300", "debt"),
    ],
)
def test_type_is_only_offered_if_a_word_is_outside_every_known_position(text, expected):
    transaction = parse_transaction(text)

    assert (transaction.type, transaction.choices) == (None, (Choice("type", expected),))


@pytest.mark.parametrize(
    "text",
    [
        "Sam paid 3 blorps",
        "Sam took 2 tyres 90 a tyre",
        "Sam took 100 plus delivery",
        "Sam and Maria blorped 90",
        "سامي اخذ 4 قمصان القميص ب 22",
        "דני לקח 2 צמיגים כל צמיג 90",
    ],
)
def test_number_beside_an_unexplained_word_is_not_the_amount(text):
    assert parse_transaction(text).amount is None


@pytest.mark.parametrize(
    "text", ["Sam paid 50 for Kevin", "Sam paid 50, I mean Maria", "سامي دفع 50 عن اخوه"]
)
def test_customer_is_only_suggested_beside_a_second_person(text):
    transaction = parse_transaction(text)

    assert transaction.suggested_customer_ids[0] == IDS[text.split()[0]]


@pytest.mark.parametrize(
    "text",
    [
        "Sam took a cake for Monday 60",
        "Sam never paid the 25 from Monday",
        "Sam took 20 on Monday and paid 10",
        "Sam paid 50 at the start of the week",
    ],
)
def test_date_without_evidence_is_only_offered(text):
    assert Choice("occurred_on", date(2027, 2, 8)) in parse_transactions(text)[-1].choices


def test_method_among_goods_is_not_the_payment_method():
    assert parse_transaction("Sam paid 20 for a blorp card").payment_method is None


def test_object_of_a_second_english_verb_is_goods():
    _, debt = parse_transactions("Sam paid 40 and took blorps for 11")

    assert (debt.customer_id, debt.type, debt.note) == (IDS["Sam"], "debt", "blorps")


def test_customer_is_only_suggested_if_a_second_arabic_verb_may_have_its_own_subject():
    _, debt = parse_transactions("سامي دفع 60 واخذ البلورب ب 25")

    assert (debt.customer_id, debt.suggested_customer_ids[0]) == (None, IDS["سامي"])


def test_meaning_of_an_earlier_clause_is_no_evidence():
    assert parse_transactions("Sam took 40 and returned blorps for 11")[-1].type is None


@pytest.mark.parametrize("text", ["Kevin 3 bags at 50", "Kevin's cheque bounced, blorp"])
def test_transaction_with_only_choices_is_not_empty(text):
    assert not parse_transaction(text).is_empty
