from itertools import product

import pytest

from dueleaf.recognition.speech.language_data import load_data_file, load_language_data
from dueleaf.recognition.speech.phone_network import BLANK, PHONES
from dueleaf.recognition.speech.pronunciation import pronounce_phrase

ENGLISH = load_language_data("en")


def list_phone_sequences(name):
    return [
        " ".join(phone for phone in phones if phone != BLANK)
        for pronunciation in pronounce_phrase(name, ENGLISH, is_name=True)
        for phones in product(*(sound.split("|") for sound in pronunciation.split()))
    ]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Sam", "S AE M"),
        ("Shmulik", "SH M UW L IY K"),
        ("José", "HH OW Z EY"),
        ("منصور", "M AH N S UW R"),
        ("حسن", "HH AH S AH N"),
        ("أُسامة", "UW S AA M AA"),
        ("יוסי", "Y OW S IY"),
        ("משה", "M AO SH EH"),
        ("Борис", "B AO R IY S"),
    ],
)
def test_name_is_written_in_english_phones(name, expected):
    assert expected in list_phone_sequences(name)


@pytest.mark.parametrize(("name", "expected"), [("Khan", "KH AE N"), ("David", "D AA V IY D")])
def test_name_of_the_english_dictionary_may_be_said_as_it_is_spelled(name, expected):
    assert expected in list_phone_sequences(name)


@pytest.mark.parametrize(
    ("name", "expected"),
    [("מתן", "M AA T AA N"), ("שמש", "SH EH M EH SH"), ("بلال", "B IH L AA L")],
)
def test_unwritten_vowel_may_be_a_e_or_i(name, expected):
    assert expected in list_phone_sequences(name)


def test_unwritten_vowel_may_be_absent():
    assert "S M AA D AA R" in list_phone_sequences("סמדר")


def test_spelling_table_uses_only_phones_of_the_network():
    text = " ".join(load_data_file("spelling")["phones"].values())

    assert set(text.replace("|", " ").split()) <= set(PHONES)


def test_name_in_a_script_without_a_table_has_no_pronunciation():
    assert pronounce_phrase("王伟", ENGLISH, is_name=True) == []


@pytest.mark.parametrize(
    ("language", "expected"),
    [("en", "twenty four"), ("ar", "أربعة و عشرين"), ("he", "עשרים ו ארבע")],
)
def test_number_in_a_name_is_said_in_the_speakers_language(language, expected):
    assert load_language_data(language).spell_number("24") == expected


@pytest.mark.parametrize("language", ["ar", "he"])
def test_every_grammar_word_has_a_listed_pronunciation(language):
    rules = load_language_data(language).rules.values()
    items = {item.removesuffix("?") for rule in rules for items in rule for item in items}

    assert {item for item in items if item[0] != "<"} <= set(load_data_file("pronunciations"))


def test_zero_in_a_name_is_said():
    assert ENGLISH.spell_number("101") == "one oh one"
