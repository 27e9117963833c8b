from uuid import uuid4

import numpy as np

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.recognition.speech.grammar import Grammar
from dueleaf.recognition.speech.language_data import load_language_data
from dueleaf.recognition.speech.phone_network import BLANK, PHONES
from dueleaf.recognition.speech.search import BeamSearch

PAID_FIVE = "P EY D F AY V"


def find_best_sentence(phones, name, language="en"):
    """Search the output of a network that is sure of `phones`. Unknown speech is "?"."""
    frames = [item for phone in phones.split() for item in (phone, BLANK)]
    costs = np.array([[0 if phone == frame else 15 for phone in PHONES] for frame in frames])
    grammar = Grammar(load_language_data(language), [KnownCustomer(uuid4(), name)])
    words = BeamSearch(grammar).find_sentences(costs)[0].words
    return " ".join("?" if item.is_unknown else item.phrase for item, _ in words if item.phrase)


def test_phones_are_split_into_words():
    assert find_best_sentence(f"S AE M {PAID_FIVE}", "Sam") == "Sam paid five"


def test_common_name_is_not_taken_for_a_similar_customer():
    assert find_best_sentence(f"P AE M {PAID_FIVE}", "Sam") == "? paid five"


def test_unlisted_name_is_unknown_speech():
    assert find_best_sentence(f"ZH OY G {PAID_FIVE}", "Sam") == "? paid five"


def test_speech_after_the_verb_is_not_forced_into_an_amount():
    assert find_best_sentence("S AE M T UH K DH AH K IY Z", "Sam") == "Sam took ?"


def test_one_phone_may_end_a_word_and_start_the_next():
    assert find_best_sentence(f"S AE M IH L ER {PAID_FIVE}", "Sam Miller") == "Sam Miller paid five"


def test_optional_sound_may_be_left_out():
    assert (
        find_best_sentence("S M AA D AA R SH IY L M AA M EH AA", "סמדר", "he") == "סמדר שילמה מאה"
    )


def test_hebrew_2000_with_two_separate_vowels_is_not_taken_for_40():
    sentence = find_best_sentence("D AA N IY SH IY L EH M AA L P AA IY M", "דני", "he")

    assert sentence == "דני שילם אלפיים"
