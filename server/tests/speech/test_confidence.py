from dataclasses import replace
from decimal import Decimal
from uuid import uuid4

from dueleaf.parsing.transaction import ParsedTransaction
from dueleaf.recognition.speech.confidence import Reading, keep_confident_fields
from dueleaf.recognition.speech.language_data import load_language_data

SAM_TOOK_50 = ParsedTransaction("Sam", uuid4(), "debt", Decimal(50))
SAM_TOOK_15 = replace(SAM_TOOK_50, amount=Decimal(15))
PAM_TOOK_50 = replace(SAM_TOOK_50, customer_name="Pam", customer_id=uuid4())


def combine_equally_likely(*transactions):
    readings = [Reading(transaction, cost=0) for transaction in transactions]
    return keep_confident_fields(readings, load_language_data("en").scoring)


def test_only_the_field_that_differs_stays_empty():
    assert combine_equally_likely(SAM_TOOK_50, SAM_TOOK_15) == replace(SAM_TOOK_50, amount=None)


def test_equally_likely_customers_are_only_suggested():
    transaction = combine_equally_likely(SAM_TOOK_50, PAM_TOOK_50)

    assert transaction == ParsedTransaction(
        type="debt",
        amount=Decimal(50),
        suggested_customer_ids=(SAM_TOOK_50.customer_id, PAM_TOOK_50.customer_id),
    )


def test_customer_of_a_sentence_without_an_amount_is_not_preselected():
    assert combine_equally_likely(replace(SAM_TOOK_50, amount=None)).customer_id is None
