"""Interprets each clause of a section, and finds which of its fields have evidence."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from dueleaf.parsing.messages.clauses import split_clauses
from dueleaf.parsing.messages.matcher import (
    MAX_CLAUSE_TAG_COUNT,
    apply_rules,
    find_matches,
    find_result,
)
from dueleaf.parsing.messages.meaning import find_meaning
from dueleaf.parsing.messages.sections import Section
from dueleaf.parsing.messages.tags import Tag, TagKind, has_tag, select_tags


@dataclass(frozen=True)
class _Defaults:
    """What a clause may leave out because an earlier one said it."""

    name_tags: Sequence[Tag] = ()
    role: str = "subject"
    meaning: str = "unclear"


@dataclass(frozen=True)
class Reading:
    clause: list[Tag]
    defaults: _Defaults
    # The tags of `clause` after all rules, and any inherited name.
    tags: list[Tag]
    meaning: str
    # The results of the "evidence" rules that match.
    evidence: set[str]
    next_defaults: _Defaults


def read_lines(section: Section) -> Iterator[list[Reading]]:
    """Yield the readings of each line."""
    line: list[Reading] = []
    defaults = _Defaults()
    for clause in split_clauses(section.tags):
        if line and has_tag(clause[:1], "newline"):
            yield line
            line, defaults = [], _carry_to_next_line(defaults, clause, section.has_heading)
        reading = _read_clause(clause, defaults)
        while line and not _are_separate(line[-1], reading):
            previous = line.pop()
            reading = _read_clause(previous.clause + reading.clause, previous.defaults)
        line.append(reading)
        defaults = reading.next_defaults
    yield line


def _are_separate(first: Reading, second: Reading) -> bool:
    """A clause that is not understood may qualify its neighbour, so both become one card."""
    if len(first.clause + second.clause) > MAX_CLAUSE_TAG_COUNT:
        return True
    required_evidence = {"entry"} if "subject" in second.evidence else {"entry", "type"}
    return required_evidence <= first.evidence & second.evidence


def _carry_to_next_line(defaults: _Defaults, clause: list[Tag], has_heading: bool) -> _Defaults:
    """Keep the customer for a line like "paid 200", and the type under a heading."""
    if not has_tag(clause[1:2], "conjunction", "direction"):
        defaults = replace(defaults, name_tags=(), role="subject")
    return defaults if has_heading else _Defaults(defaults.name_tags, defaults.role)


def _read_clause(clause: list[Tag], defaults: _Defaults) -> Reading:
    tags, remark = _label_fields(clause, defaults)
    name_tags = select_tags(tags, "name", "other_name")
    role = find_result("roles", tags) or "subject"
    has_same_role = role in ("subject", defaults.role) or has_tag(tags, "inherited")
    meaning = find_meaning(tags, role, defaults.meaning if has_same_role else "unclear")
    labels = (role, f"means_{meaning}", f"after_{defaults.meaning}")
    tags = apply_rules("coverage", [tag.add_labels(*labels) for tag in tags + remark])
    evidence = {result for result, _ in find_matches("evidence", tags)}
    next_defaults = _Defaults(name_tags, role, meaning if "type" in evidence else "unclear")
    return Reading(clause, defaults, tags, meaning, evidence, next_defaults)


def _label_fields(clause: list[Tag], defaults: _Defaults) -> tuple[list[Tag], list[Tag]]:
    """Return the labelled tags of the transaction, and the tags of the remark after it."""
    clause = apply_rules("remarks", clause)
    tags = [tag for tag in clause if not tag.has_label("remark")]
    if tags and defaults.meaning == "cheque" and not has_tag(tags, "direction"):
        tags.append(Tag(TagKind.CHEQUE, tags[-1].message, tags[-1].end, tags[-1].end))
    tags = apply_rules("fields", tags)
    if name_match := next(find_matches("names", tags), None):
        result, span = name_match
        name = tags[span.start].add_labels("name")
        if result == "name_or_goods" and defaults.name_tags:
            name = replace(name.add_labels(result), alternative_name=defaults.name_tags[0].text)
        tags[span] = [name]
    else:
        tags = [*(tag.add_labels("inherited") for tag in defaults.name_tags), *tags]
    return apply_rules("amounts", apply_rules("parties", tags)), select_tags(clause, "remark")
