from dataclasses import replace
from datetime import date
from decimal import Decimal
from uuid import uuid4

from dueleaf.parsing.transaction import Choice, ParsedTransaction
from dueleaf.recognition.speech.confidence import Reading, combine_readings, compute_fit_probability
from dueleaf.recognition.speech.language_data import load_language_data

TODAY, YESTERDAY = date(2027, 2, 10), date(2027, 2, 9)
SAM_TOOK_50 = ParsedTransaction("Sam", uuid4(), "debt", Decimal(50))
SAM_TOOK_15 = replace(SAM_TOOK_50, amount=Decimal(15))
PAM_TOOK_50 = replace(SAM_TOOK_50, customer_name="Pam", customer_id=uuid4())


def combine_equally_likely(*transactions, fit_probability=1):
    readings = [Reading(transaction, cost=0) for transaction in transactions]
    return combine_readings(readings, fit_probability, load_language_data("en").scoring, TODAY)


def test_only_the_field_that_differs_becomes_choices():
    choices = (Choice("amount", Decimal(50)), Choice("amount", Decimal(15)))

    transaction = combine_equally_likely(SAM_TOOK_50, SAM_TOOK_15)

    assert transaction == replace(SAM_TOOK_50, amount=None, choices=choices)


def test_doubtful_yesterday_is_offered_beside_today():
    transaction = combine_equally_likely(SAM_TOOK_50, replace(SAM_TOOK_50, occurred_on=YESTERDAY))

    assert [choice.value for choice in transaction.choices] == [YESTERDAY, TODAY]


def test_yesterday_of_a_sentence_without_a_type_is_offered():
    transaction = combine_equally_likely(replace(SAM_TOOK_50, type=None, occurred_on=YESTERDAY))

    assert [choice.value for choice in transaction.choices] == [YESTERDAY, TODAY]


def test_equally_likely_customers_are_only_suggested():
    transaction = combine_equally_likely(SAM_TOOK_50, PAM_TOOK_50)

    assert transaction == ParsedTransaction(
        type="debt",
        amount=Decimal(50),
        suggested_customer_ids=(SAM_TOOK_50.customer_id, PAM_TOOK_50.customer_id),
    )


def test_customer_of_a_sentence_without_an_amount_is_not_preselected():
    assert combine_equally_likely(replace(SAM_TOOK_50, amount=None)).customer_id is None


def test_sentence_that_fits_poorly_is_offered_as_choices():
    assert combine_equally_likely(SAM_TOOK_50, fit_probability=0) == ParsedTransaction(
        suggested_customer_ids=(SAM_TOOK_50.customer_id,), choices=(Choice("amount", Decimal(50)),)
    )


def test_yesterday_that_fits_poorly_is_offered_beside_today():
    sentence = replace(SAM_TOOK_50, occurred_on=YESTERDAY)

    choices = combine_equally_likely(sentence, fit_probability=0).choices

    assert [item.value for item in choices if item.field == "occurred_on"] == [YESTERDAY, TODAY]


def test_longer_sentence_fits_better_at_the_same_cost():
    assert compute_fit_probability(40, phone_count=20) > compute_fit_probability(40, phone_count=10)


def test_cost_of_a_long_noisy_note_does_not_overflow():
    assert compute_fit_probability(2000, phone_count=100) == 0
