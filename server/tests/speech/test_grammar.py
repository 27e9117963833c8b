from uuid import uuid4

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.recognition.speech.grammar import START_STATE, Grammar, group_names
from dueleaf.recognition.speech.language_data import load_language_data


def group_customer_names(*names):
    return group_names([KnownCustomer(uuid4(), name) for name in names], load_language_data("en"))


def test_names_are_grouped_by_their_first_word():
    names = group_customer_names("Sam", "Sam Cohen", "Sam Haddad", "Maria")

    assert names == {"Sam": ["Cohen", "Haddad"], "Maria": []}


def test_long_name_may_end_after_its_second_word():
    assert group_customer_names("Sam Cohen Tiles") == {"Sam": ["Cohen", "Cohen Tiles"]}


def test_name_with_an_unpronounceable_first_word_is_not_split():
    assert group_customer_names("🙂 Sam") == {"🙂 Sam": []}


def test_homophone_of_a_customer_is_no_common_name():
    grammar = Grammar(load_language_data("en"), [KnownCustomer(uuid4(), "Sara")])

    phrases = {transition.phrase for transition in grammar.list_transitions(START_STATE)}

    assert phrases & {"Sara", "Sarah", "Tara"} == {"Sara", "Tara"}
