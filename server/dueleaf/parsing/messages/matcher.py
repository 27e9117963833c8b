"""Runs the rules of rules.toml, which explains their syntax.

Tags are encoded as text, "<,customer,latin,><,take,verb,>", and a pattern is translated into a
regular expression over that text.
"""

import re
import tomllib
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from functools import cache
from importlib.resources import files

from dueleaf.parsing.messages.tags import Tag, TagKind, merge_tags

# No pattern looks further back than this, and a longer clause is not read.
MAX_CLAUSE_TAG_COUNT = 80
_TAG_TEST = re.compile(r"\.|(?<!\?)!?[a-z_][a-z_|&!]*")
_TARGET = re.compile(r"(?P<before>.*)\[(?P<target>.*)\](?P<after>.*)", re.DOTALL)


@dataclass(frozen=True)
class Rule:
    name: str
    pattern: str
    example: str
    result: str = ""
    requires: Sequence[str] = ()
    unless: str | None = None


@cache
def load_rules() -> dict[str, list[Rule]]:
    """Return the rules of each stage, in order."""
    stages = tomllib.loads(files(__package__).joinpath("rules.toml").read_text("utf-8"))
    return {
        stage: [Rule(name, **fields) for name, fields in rules.items()]
        for stage, rules in stages.items()
    }


def apply_rules(stage: str, tags: Sequence[Tag]) -> list[Tag]:
    """Return `tags` after each rule of `stage` has given its result to all of its targets."""
    tags, text = list(tags), _encode_tags(tags)
    for rule in load_rules()[stage]:
        if spans := list(_find_spans(rule, text)):
            for span in reversed(spans):
                tags[span] = _apply_result(rule.result, tags[span])
            text = _encode_tags(tags)
    return tags


def find_matches(stage: str, tags: Sequence[Tag]) -> Iterator[tuple[str, slice]]:
    """Yield the result and the first target of each rule of `stage` that matches."""
    text = _encode_tags(tags)
    for rule in load_rules()[stage]:
        if span := next(_find_spans(rule, text), None):
            yield rule.result, span


def find_result(stage: str, tags: Sequence[Tag]) -> str | None:
    """Return the result of the first rule of `stage` that matches."""
    return next((result for result, _ in find_matches(stage, tags)), None)


def _apply_result(result: str, tags: Sequence[Tag]) -> list[Tag]:
    first_label, *other_labels = result.split()
    if first_label.startswith("-"):
        return [replace(tag, labels=tag.labels - {first_label[1:]}) for tag in tags]
    if first_label in list(TagKind):
        return [merge_tags(tags, TagKind(first_label)).add_labels(*other_labels)]
    return [tag.add_labels(first_label, *other_labels) for tag in tags]


def _encode_tags(tags: Sequence[Tag]) -> str:
    return "".join(tag.encoded_labels for tag in tags)


def _find_spans(rule: Rule, text: str) -> Iterator[slice]:
    """Yield the index ranges of the targets of `rule`. They may share their context."""
    if not _compile_pattern(rule.pattern).search(text) or not _meets_conditions(rule, text):
        return
    parts = _TARGET.fullmatch(rule.pattern)
    before, target, after = parts.groups() if parts else ("", rule.pattern, "")
    target_pattern = _compile_pattern(f"({target}) (?= {after})")
    before_pattern = _compile_pattern(f"({before}) $")
    offsets = [match.start() for match in re.finditer("<|$", text)]
    offset = 0
    while offset < len(text) and (match := target_pattern.search(text, offset)):
        start = offsets.index(match.start())
        context_offset = offsets[max(start - MAX_CLAUSE_TAG_COUNT, 0)]
        offset = match.start() + 1
        if before_pattern.search(text, context_offset, match.start()):
            yield slice(start, start + match[0].count("<"))
            offset = match.end()


def _meets_conditions(rule: Rule, text: str) -> bool:
    if rule.unless and _compile_pattern(rule.unless).search(text):
        return False
    return all(_compile_pattern(pattern).search(text) for pattern in rule.requires)


@cache
def _compile_pattern(pattern: str) -> re.Pattern[str]:
    grouped_pattern = pattern.replace("[", "(").replace("]", ")")
    return re.compile(_TAG_TEST.sub(_translate_tag_test, grouped_pattern), re.VERBOSE)


def _translate_tag_test(test: re.Match[str]) -> str:
    lookaheads = ""
    for negation, labels in re.findall(r"(!?)([a-z_|]+)", test[0]):
        lookaheads += f"(?{negation or '='}[^>]*,(?:{labels}),)"
    return f"(?:<{lookaheads}[^>]*+>)"
