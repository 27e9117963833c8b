from datetime import date
from random import Random
from uuid import uuid4

import pytest

from dueleaf.core.i18n import Language
from dueleaf.parsing.customers import CustomerMatcher, KnownCustomer
from dueleaf.parsing.messages import parse_message
from dueleaf.parsing.messages.tagging import Tagger
from dueleaf.parsing.messages.tags import TagKind
from dueleaf.recognition.speech.language_data import load_data_file, load_language_data
from dueleaf.recognition.speech.pronunciation import pronounce_phrase

ENGLISH = load_language_data("en")


def generate_words(item, rules, random):
    if item.endswith("?"):
        return generate_words(item[:-1], rules, random) if random.random() < 0.5 else []
    if not item.startswith("<"):
        return [item]
    items = random.choice(rules[item.strip("<>")])
    return [word for child_item in items for word in generate_words(child_item, rules, random)]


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
    assert expected in pronounce_phrase(name, ENGLISH, is_name=True)


@pytest.mark.parametrize(("name", "expected"), [("Khan", "K AE N"), ("Zara", "Z EH R AH")])
def test_name_with_a_back_a_has_a_fronted_variant(name, expected):
    assert expected in pronounce_phrase(name, ENGLISH, is_name=True)


@pytest.mark.parametrize(
    ("name", "expected"),
    [("מתן", "M AA T AA N"), ("שמש", "SH EH M EH SH"), ("بلال", "B IH L AA L")],
)
def test_unwritten_vowel_may_be_a_e_or_i(name, expected):
    assert expected in pronounce_phrase(name, ENGLISH, is_name=True)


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


@pytest.mark.parametrize("language", Language)
def test_chat_vocabulary_hides_no_common_name(language):
    names = load_language_data(language).common_names
    customers = [KnownCustomer(uuid4(), f"{name} Haddad") for name in names]
    text = "\n".join(f"{name} paid 50" for name in names)

    transactions = parse_message(text, customers, "ILS", date(2027, 2, 10))

    assert [item.customer_name for item in transactions] == [item.name for item in customers]


@pytest.mark.parametrize("language", Language)
def test_chat_parser_knows_the_words_of_the_grammar(language):
    rules = {
        "name": [["Sam"]],
        "pause": [[]],
        "unknown": [[]],
        **load_language_data(language).rules,
    }
    random = Random(0)
    text = "\n".join(" ".join(generate_words("<sentence>", rules, random)) for _ in range(2000))
    matcher = CustomerMatcher([KnownCustomer(uuid4(), "Sam")])

    tags = Tagger(text, matcher, "ILS", date(2027, 2, 10)).tag_message()

    assert {tag.text for tag in tags if tag.kind is TagKind.WORD} == set()
