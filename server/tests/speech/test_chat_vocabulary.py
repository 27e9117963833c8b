from datetime import date
from random import Random
from uuid import uuid4

import pytest

from dueleaf.core.i18n import Language
from dueleaf.parsing.customers import CustomerMatcher, KnownCustomer
from dueleaf.parsing.messages import parse_message
from dueleaf.parsing.messages.tagging import Tagger
from dueleaf.parsing.messages.tags import TagKind
from dueleaf.recognition.speech.language_data import load_language_data

# Alone, these name nobody.
PARTICLES = {"Abdul", "أبو", "أم", "عبد"}


def is_found_by_first_name(name):
    customer = KnownCustomer(uuid4(), f"{name} Haddad")
    [transaction] = parse_message(f"{name} paid 50", [customer], "ILS", date(2027, 2, 10))
    return transaction.customer_id == customer.id


def generate_words(item, rules, random):
    if item.endswith("?"):
        return generate_words(item[:-1], rules, random) if random.random() < 0.5 else []
    if not item.startswith("<"):
        return [item]
    items = random.choice(rules[item.strip("<>")])
    return [word for child_item in items for word in generate_words(child_item, rules, random)]


@pytest.mark.parametrize("language", Language)
def test_chat_vocabulary_hides_no_common_name(language):
    names = set(load_language_data(language).common_names) - PARTICLES

    assert {name for name in names if not is_found_by_first_name(name)} == set()


@pytest.mark.parametrize("language", Language)
def test_chat_parser_knows_the_words_of_the_grammar(language):
    rules = {
        "name": [["Sam"]],
        "unknown": [[]],
        **load_language_data(language).rules,
    }
    random = Random(0)
    texts = [" ".join(generate_words("<sentence>", rules, random)) for _ in range(2000)]
    matcher = CustomerMatcher([KnownCustomer(uuid4(), "Sam")])

    taggers = [Tagger(text, matcher, "ILS", date(2027, 2, 10)) for text in texts]
    tags = [tag for tagger in taggers for tag in tagger.tag_message()]

    assert {tag.text for tag in tags if tag.kind is TagKind.WORD} == set()
