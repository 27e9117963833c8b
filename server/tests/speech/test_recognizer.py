import pickle
from datetime import date
from decimal import Decimal
from uuid import uuid4

import numpy as np
import pytest

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.parsing.transaction import ParsedTransaction
from dueleaf.recognition.speech.audio import SAMPLE_RATE, decode_audio
from dueleaf.recognition.speech.language_data import load_language_data
from dueleaf.recognition.speech.recognizer import Hypothesis, read_hypotheses, recognize_voice_note
from evaluation.outcomes import get_filled_fields

SAM = KnownCustomer(uuid4(), "Sam")
MARIA = KnownCustomer(uuid4(), "Maria Lopez")
SAM_TOOK_250 = ParsedTransaction("Sam", SAM.id, "debt", Decimal(250))


def recognize_content(content, customers=(SAM, MARIA), language="en"):
    return recognize_voice_note(content, language, customers, "ILS", date(2027, 2, 10))


def read_only_hypothesis(text, language="en", network_cost=15):
    hypothesis = Hypothesis(tuple(text.split()), network_cost, decoder_cost=0, phone_count=12)
    language_data = load_language_data(language)
    return read_hypotheses([hypothesis], language_data, [SAM], "ILS", date(2027, 2, 10))


@pytest.fixture
def sam_took_250(read_voice_note):
    return read_voice_note("sam-took-250.ogg")


@pytest.mark.parametrize("extension", ["ogg", "m4a", "webm", "wav"])
def test_command_is_recognised_in_each_format(read_voice_note, extension):
    result = recognize_content(read_voice_note(f"sam-took-250.{extension}"))

    assert result.transaction == SAM_TOOK_250


@pytest.mark.parametrize(
    ("file_name", "language", "name"),
    [("sami-took-250.ogg", "ar", "سامي"), ("ronit-paid-250.ogg", "he", "רונית")],
)
def test_amount_is_heard_through_the_pronunciation_table(
    read_voice_note, file_name, language, name
):
    result = recognize_content(read_voice_note(file_name), [KnownCustomer(uuid4(), name)], language)

    assert result.transaction.amount == 250


@pytest.mark.parametrize("amount", [15, 50])
def test_teen_and_ty_are_distinguished(read_voice_note, amount):
    assert recognize_content(read_voice_note(f"sam-took-{amount}.ogg")).transaction.amount == amount


def test_unrelated_sentence_about_a_customer_fills_no_field(read_voice_note):
    result = recognize_content(read_voice_note("sam-is-coming-at-two.ogg"))

    assert get_filled_fields(result.transaction) == {}


def test_confident_result_has_a_transcript(sam_took_250):
    assert recognize_content(sam_took_250).transcript == "Sam took two hundred fifty"


def test_result_can_be_sent_between_processes(sam_took_250):
    result = recognize_content(sam_took_250)

    assert pickle.loads(pickle.dumps(result)) == result


def test_business_without_customers_gets_type_and_amount(sam_took_250):
    result = recognize_content(sam_took_250, customers=[])

    assert result.transaction == ParsedTransaction(type="debt", amount=Decimal(250))


def test_name_that_only_rhymes_is_not_preselected(sam_took_250):
    result = recognize_content(sam_took_250, [KnownCustomer(uuid4(), "Pam")])

    assert result.transaction.customer_id is None


def test_unknown_name_gives_no_transcript(sam_took_250):
    assert recognize_content(sam_took_250, [MARIA]).transcript is None


def test_denial_has_no_type(read_voice_note):
    assert recognize_content(read_voice_note("sam-never-took-50.ogg")).transaction.type is None


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "Sam didn't pay fifty"),
        ("en", "has Sam paid fifty"),
        ("ar", "ما أخذ Sam خمسين"),
        ("ar", "هل دفع Sam خمسين"),
        ("he", "Sam לא שילם חמישים"),
        ("he", "האם Sam שילם חמישים"),
    ],
)
def test_denial_or_question_fills_no_field(language, text):
    result = read_only_hypothesis(text, language)

    assert get_filled_fields(result.transaction) == {}


def test_empty_card_has_no_transcript():
    assert read_only_hypothesis("did we received fifty").transcript is None


def test_amount_without_a_verb_is_filled():
    assert read_only_hypothesis("Sam fifty").transaction.amount == 50


def test_only_hypothesis_fills_no_field_if_it_fits_the_audio_poorly():
    result = read_only_hypothesis("Sam took fifty", network_cost=35)

    assert get_filled_fields(result.transaction) == {}


def test_unknown_speech_after_the_currency_empties_the_amount(read_voice_note):
    result = recognize_content(read_voice_note("sam-took-20-shekels-times-3.ogg"))

    assert result.transaction.amount is None


def test_last_name_selects_among_customers_with_one_first_name(read_voice_note):
    jones = KnownCustomer(uuid4(), "Sam Jones")
    customers = [SAM, KnownCustomer(uuid4(), "Sam Cohen"), jones]

    result = recognize_content(read_voice_note("sam-jones-paid-40.ogg"), customers)

    assert result.transaction.customer_id == jones.id


@pytest.mark.parametrize("name", ["Sam", "Sam James", "Sam Cohen"])
def test_known_first_name_with_another_last_name_is_not_preselected(read_voice_note, name):
    customers = [KnownCustomer(uuid4(), name)]

    result = recognize_content(read_voice_note("sam-jones-paid-40.ogg"), customers)

    assert result.transaction.customer_id is None


@pytest.mark.parametrize("names", [("Sam Haddad", "Sam Cohen"), ("Sam", "سام")])
def test_customers_who_sound_alike_are_only_suggested(sam_took_250, names):
    customers = [KnownCustomer(uuid4(), name) for name in names]

    transaction = recognize_content(sam_took_250, customers).transaction

    assert set(transaction.suggested_customer_ids) == {customer.id for customer in customers}


def test_name_stored_in_another_script_is_heard(sam_took_250):
    customer = KnownCustomer(uuid4(), "سام")

    assert recognize_content(sam_took_250, [customer, MARIA]).transaction.customer_id == customer.id


def test_unpronounceable_names_do_not_disturb_the_others(sam_took_250):
    names = ["王伟", "🙂", "<b>|(x)*;", "<unknown>", "\x1f", "0", "7" * 120, "a " * 60]
    customers = [SAM, *(KnownCustomer(uuid4(), name) for name in names)]

    assert recognize_content(sam_took_250, customers).transaction == SAM_TOOK_250


def test_long_silence_around_the_command_is_ignored(sam_took_250, encode_wav):
    content = encode_wav(np.pad(decode_audio(sam_took_250), 30 * SAMPLE_RATE))

    assert recognize_content(content).transaction == SAM_TOOK_250


@pytest.mark.parametrize(
    ("level", "sample_count"),
    [(0, SAMPLE_RATE), (2000, 10), (2000, SAMPLE_RATE), (2000, 60 * SAMPLE_RATE)],
)
def test_silence_or_noise_gives_an_empty_card(encode_wav, level, sample_count):
    content = encode_wav(np.random.default_rng(0).normal(0, level, sample_count))

    assert recognize_content(content).transaction == ParsedTransaction()


def test_name_one_sound_from_a_customers_is_only_suggested(read_voice_note):
    hannah = KnownCustomer(uuid4(), "Hannah")

    transaction = recognize_content(read_voice_note("anna-paid-50.ogg"), [hannah]).transaction

    assert transaction.suggested_customer_ids == (hannah.id,)
