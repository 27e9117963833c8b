import re
from pathlib import Path

import pytest

from dueleaf.parsing import messages
from dueleaf.parsing.messages.matcher import load_rules
from dueleaf.parsing.messages.tags import TagKind
from dueleaf.parsing.transaction import TYPES_BY_MEANING
from dueleaf.parsing.vocabulary import list_phrases
from tests.support.messages import parse_transactions

RULES = [(stage, rule) for stage, rules in load_rules().items() for rule in rules]


@pytest.mark.parametrize(("stage", "rule"), RULES, ids=[rule.name for _, rule in RULES])
def test_example_is_read_differently_without_its_rule(stage, rule, monkeypatch):
    transactions = parse_transactions(rule.example)

    other_rules = [other for other in load_rules()[stage] if other is not rule]
    monkeypatch.setitem(load_rules(), stage, other_rules)

    assert parse_transactions(rule.example) != transactions


def test_patterns_use_only_labels_that_a_tag_can_have():
    patterns = [
        pattern
        for _, rule in RULES
        for pattern in (rule.pattern, rule.unless or "", *rule.requires)
    ]
    source = "".join(path.read_text() for path in Path(messages.__file__).parent.glob("*.py"))
    meanings = [*TYPES_BY_MEANING, "no_fact", "unclear"]
    labels = {
        *TagKind,
        *re.findall(r'"(\w+)"', source),
        *(feature for _, feature in list_phrases("features")),
        *(label for _, rule in RULES for label in rule.result.split()),
        *(f"{prefix}_{kind}" for prefix in ("starts", "mistyped") for kind in TagKind),
        *(f"{prefix}_{meaning}" for prefix in ("means", "after") for meaning in meanings),
        *("weekday", "day_of_month"),
    }

    assert set(re.findall(r"[a-z_]+", " ".join(patterns))) - labels == set()
