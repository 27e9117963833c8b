import pytest

from tests.support.messages import IDS, parse_transaction


@pytest.mark.parametrize(
    "text",
    [
        "Sam Brown took 50",
        "Sam Wood took 50",
        "Kevin took 50 for Sam",
        "Sam and Kevin took 50",
        "Maria paid 300 for Sam",
        "سامي دفع 300 عن حسن",
        "דני שילם 300 על ירון",
        "وسام اخذ 50",
        "علي سامي اخذ 50",
        "على حسن 50",
        "לירון לקח 50",
        "קיבלתי מאור 50",
        "got 50 from Sam Wood",
        "دفع وسام 50",
        "היום לירון לקח 50",
        "קיבלתי מלירון 50",
    ],
)
def test_name_that_may_be_someone_else_is_not_preselected(text):
    assert parse_transaction(text).customer_id is None


def test_pronoun_is_not_joined_to_the_name_before_it():
    assert parse_transaction("Sam I gave him 50").customer_id == IDS["Sam"]


def test_name_with_a_preposition_may_open_the_owners_sentence():
    assert parse_transaction("מדני קיבלתי 200").customer_id == IDS["דני"]


def test_both_readings_of_a_prefixed_name_are_suggested():
    suggested_ids = parse_transaction("קיבלתי מאור 50").suggested_customer_ids

    assert suggested_ids[:2] == (IDS["מאור"], IDS["אור"])


def test_ali_before_a_customer_is_the_preposition():
    assert parse_transaction("سجل علي سامي 50").customer_id == IDS["سامي"]


@pytest.mark.parametrize("text", ["תרשום שדני לקח 50", "לדני יש חוב 50", "מדני 50 מזומן"])
def test_prefix_is_split_from_a_customers_name(text):
    assert parse_transaction(text).customer_id == IDS["דני"]


@pytest.mark.parametrize("goods", ["خبزاً", "كيسين", "البضاعة"])
def test_inflected_word_for_goods_ends_the_name(goods):
    assert parse_transaction(f"اشترى سامي {goods} ب 50").customer_id == IDS["سامي"]


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Pizza Roma owes 50", "Pizza Roma"),
        ("Joe's Pizza owes 50", "Joe's Pizza"),
        ("got 50 from Lee Plumbing", "Lee Plumbing"),
        ("got 50 from Chase", "Chase"),
        ("נתן שילם 50", "נתן"),
        ("سجل على ام رامي 50", "ام رامي"),
    ],
)
def test_unknown_name_may_hold_a_listed_word(text, expected_name):
    assert parse_transaction(text).customer_name == expected_name


@pytest.mark.parametrize("name", ["مايا", "يانا", "موزة", "عبد الباقي", "ضيف الله", "שימי"])
def test_new_name_that_resembles_a_listed_word_is_kept(name):
    assert parse_transaction(f"{name} 50").customer_name == name


@pytest.mark.parametrize(("text", "name"), [("קיבלתי מארז 50", "ארז"), ("قبضت من جمعة 50", "جمعة")])
def test_preposition_and_name_are_not_read_as_one_listed_phrase(text, name):
    assert parse_transaction(text).customer_name == name


def test_ali_spelt_as_the_preposition_starts_a_full_name():
    assert parse_transaction("على سامي دفع 50").customer_name == "على سامي"
