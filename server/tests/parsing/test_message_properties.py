from collections import defaultdict
from datetime import date
from uuid import uuid4

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.parsing.messages import parse_message
from dueleaf.parsing.messages.tags import TagKind
from dueleaf.parsing.vocabulary import list_phrases

TODAY = date(2027, 2, 10)
CUSTOMERS = [KnownCustomer(uuid4(), name) for name in ("Sam", "Garage 24", "عبد الله", "ג׳ורג׳")]
VALUES = ["250", "3", "18.375", "5.3", "31/2", "0042", "9" * 40, ",", "\n", "-", "ـ", "½", "لفادي"]
SECTIONS = ["keywords", "numbers", "currencies", "months", "weekdays", "date_words", "periods"]
VERB_TYPES = {"took": "debt", "أخذ": "debt", "לקחה": "debt", "دفعت": "payment", "שילם": "payment"}


def build_messages(phrases):
    values = st.sampled_from([customer.name for customer in CUSTOMERS] + VALUES)
    words = st.sampled_from([" ".join(texts) for texts, _ in phrases])
    return st.lists(values | words, max_size=12).map(" ".join)


ANY_MESSAGE = st.text() | build_messages(
    [phrase for section in SECTIONS for phrase in list_phrases(section)]
)


@pytest.mark.parametrize("section", SECTIONS)
def test_phrase_has_one_meaning(section):
    meanings = defaultdict(set)
    for texts, meaning in list_phrases(section):
        meanings[texts].add(meaning)

    assert [texts for texts in meanings if len(meanings[texts]) > 1] == []


@seed(3)
@settings(deadline=None, max_examples=300)
@given(ANY_MESSAGE)
def test_any_message_gives_only_storable_amounts(text):
    amounts = [transaction.amount for transaction in parse_message(text, CUSTOMERS, "ILS", TODAY)]

    assert amounts
    assert all(amount is None or 0 < amount == round(amount, 2) < 10**12 for amount in amounts)


@seed(4)
@settings(deadline=None)
@given(
    build_messages(
        phrase
        for phrase in list_phrases("keywords")
        if phrase[1] in (TagKind.UNIT, TagKind.TITLE, TagKind.FROM, TagKind.TO, TagKind.PRICE)
    )
)
def test_message_without_a_direction_word_has_no_type(text):
    assert {item.type for item in parse_message(text, CUSTOMERS, "ILS", TODAY)} == {None}


@seed(5)
@settings(deadline=None)
@given(
    entries=st.lists(
        st.tuples(
            st.sampled_from(CUSTOMERS),
            st.sampled_from(list(VERB_TYPES)),
            st.decimals("0.01", "9999999.99", places=2),
        ),
        min_size=1,
        max_size=5,
    ),
    separator=st.sampled_from(["\n", ", ", "; ", " and ", " "]),
)
def test_every_transaction_of_a_list_is_read_back(entries, separator):
    text = separator.join(
        f"{customer.name} {verb} {amount:,}" for customer, verb, amount in entries
    )

    transactions = parse_message(text, CUSTOMERS, "ILS", TODAY)

    assert [(item.customer_id, item.type, item.amount) for item in transactions] == [
        (customer.id, VERB_TYPES[verb], amount) for customer, verb, amount in entries
    ]
