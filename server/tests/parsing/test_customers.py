import json
from uuid import UUID

import pytest

from dev.fixtures import read_fixture
from dueleaf.parsing.customers import CustomerMatch, CustomerMatcher, KnownCustomer

EXAMPLES = json.loads(read_fixture("name-examples.json"))
FIRST_ID, SECOND_ID = UUID(int=0), UUID(int=1)


def build_matcher(*names):
    return CustomerMatcher(KnownCustomer(UUID(int=index), name) for index, name in enumerate(names))


@pytest.mark.parametrize("example", EXAMPLES)
def test_only_a_spelling_of_the_same_name_is_preselected(example):
    [match] = build_matcher(example["name"]).match_full_names([example["query"]])

    assert (match.customer_id == FIRST_ID) == example["isMatch"]


def test_similar_name_is_only_suggested():
    assert build_matcher("حسين").match_mention("حسن") == CustomerMatch(None, (FIRST_ID,))


@pytest.mark.parametrize(
    "names", [("Sam", "Sam"), ("Sam Haddad", "Sam Cohen"), ("Sam Haddad", "Uncle Sam")]
)
def test_name_of_two_customers_only_suggests_both(names):
    assert build_matcher(*names).match_mention("Sam") == CustomerMatch(None, (FIRST_ID, SECOND_ID))


def test_mention_of_a_unique_first_name_is_preselected():
    assert build_matcher("Sam Haddad", "Maria").match_mention("sam").customer_id == FIRST_ID


def test_whole_name_is_preferred_to_a_longer_name():
    match = build_matcher("Sam Haddad", "Sam").match_mention("Sam")

    assert match == CustomerMatch(SECOND_ID, (FIRST_ID,))


def test_last_name_is_only_suggested():
    assert build_matcher("محمد علي").match_mention("علي") == CustomerMatch(None, (FIRST_ID,))


def test_part_of_a_compound_name_is_not_preselected():
    assert build_matcher("أبو علي").match_mention("أبو").customer_id is None


def test_mention_of_a_declined_compound_name_is_preselected():
    assert build_matcher("أبو علي").match_mention("أبي علي").customer_id == FIRST_ID


def test_name_that_starts_like_a_declined_compound_name_is_preselected():
    assert build_matcher("أبي سالم").match_mention("أبي سالم").customer_id == FIRST_ID


def test_first_name_in_a_list_is_only_suggested():
    matches = build_matcher("Sam Haddad").match_full_names(["Sam"])

    assert matches == [CustomerMatch(None, (FIRST_ID,))]


def test_suggestions_are_ordered_by_similarity():
    [match] = build_matcher("Mario Lopes", "Maria Lopez").match_full_names(["Maria Lopz"])

    assert match.suggested_customer_ids == (SECOND_ID, FIRST_ID)


def test_at_most_five_customers_are_suggested():
    matcher = build_matcher(*(f"Sam {index}" for index in range(20)))

    assert len(matcher.match_mention("Sam").suggested_customer_ids) == 5


def test_names_without_letters_do_not_match_each_other():
    assert build_matcher("🙂").match_full_names(["???"]) == [CustomerMatch()]


def test_business_without_customers_gives_no_match():
    assert build_matcher().match_full_names(["Sam"]) == [CustomerMatch()]


def test_long_list_keeps_its_order():
    matches = build_matcher("Sam", "Maria").match_full_names(["Sam"] * 1500 + ["Maria"])

    assert [match.customer_id for match in matches] == [FIRST_ID] * 1500 + [SECOND_ID]


@pytest.mark.parametrize(
    ("name", "query"), [("فادي زعبي", "فادي الزعبي"), ("فادي الزعبي", "فادي زعبي")]
)
def test_arabic_article_of_a_last_name_is_ignored(name, query):
    assert build_matcher(name).match_full_names([query]) == [CustomerMatch(FIRST_ID)]


def test_name_with_the_same_article_is_preferred():
    matcher = build_matcher("فادي زعبي", "فادي الزعبي")

    assert matcher.match_mention("فادي الزعبي").customer_id == SECOND_ID


def test_first_word_without_its_article_is_only_suggested():
    assert build_matcher("الأمل").match_mention("أمل") == CustomerMatch(None, (FIRST_ID,))


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Fadi Khoury", "فادي خوري"),
        ("رامي حداد", "rami"),
        ("Alex Petrov", "אלכס"),
        ("محمد", "Mohammed"),
        ("خالد منصور", "חאלד"),
        ("משה פרץ", "Moshe"),
        ("مصطفى", "mustafa"),
        ("أبو سامر", "abu samer"),
        ("Sarah", "سارة"),
    ],
)
def test_name_in_another_script_is_suggested(name, query):
    assert build_matcher(name).match_mention(query) == CustomerMatch(None, (FIRST_ID,))


@pytest.mark.parametrize(("name", "query"), [("سامي", "Sam"), ("رامي", "Omar"), ("王伟", "Ян")])
def test_different_name_in_another_script_is_not_suggested(name, query):
    assert build_matcher(name).match_mention(query) == CustomerMatch()


def test_archived_customer_is_suggested_after_an_active_one_with_that_first_name():
    matcher = CustomerMatcher(
        [KnownCustomer(FIRST_ID, "Yusuf", is_archived=True), KnownCustomer(SECOND_ID, "Yusuf K")]
    )

    assert matcher.match_mention("Yusuf") == CustomerMatch(None, (SECOND_ID, FIRST_ID))


def test_archived_customer_without_a_namesake_is_preselected():
    matcher = CustomerMatcher([KnownCustomer(FIRST_ID, "Yusuf", is_archived=True)])

    assert matcher.match_mention("Yusuf").customer_id == FIRST_ID
