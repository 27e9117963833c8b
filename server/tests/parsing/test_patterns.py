from dueleaf.parsing.vocabulary.patterns import expand_pattern


def test_parentheses_are_a_choice():
    assert expand_pattern("gave (me|us)") == ["gave me", "gave us"]


def test_brackets_are_an_optional_choice():
    assert expand_pattern("week[s]") == ["week", "weeks"]


def test_groups_are_combined():
    assert expand_pattern("(a|b)[c]") == ["a", "ac", "b", "bc"]
