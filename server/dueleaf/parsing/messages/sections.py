"""Reads the layout of a message: numbered lines, and headings such as "Payments yesterday:"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile, zip_longest

from dueleaf.parsing.messages.tags import Tag, TagKind, has_tag

# "1.", "2)" or "3-" at the start of a line, but not in "1-Feb" or "1.50".
_LIST_MARKER = re.compile(r"^ *\(?(\d\d?) ?(?:[.)]|-(?![A-Za-z]))(?!\d)", re.MULTILINE)


@dataclass(frozen=True)
class Section:
    """With `has_heading`, the lines before the first entry apply to the lines below them."""

    tags: list[Tag]
    has_heading: bool


def remove_list_markers(text: str) -> str:
    """Return `text` without the numbers that start its lines, if they count up from 1."""
    numbers = [int(number) for number in _LIST_MARKER.findall(text)]
    return _LIST_MARKER.sub("", text) if numbers == list(range(1, len(numbers) + 1)) else text


def split_sections(tags: Sequence[Tag]) -> list[Section]:
    """Return at least one section."""
    first_line, *lines = _split_lines(tags)
    opening_lines = takewhile(lambda line: not _has_entry(line), [first_line, *lines])
    has_heading = any(has_tag(line, "direction", "date") for line in opening_lines)
    sections = [Section(first_line, has_heading)]
    for line, next_line in zip_longest(lines, lines[1:]):
        if next_line and _has_entry(next_line) and _starts_section(line, sections[-1]):
            sections.append(Section([], has_heading=True))
        sections[-1].tags.extend(line)
    return sections


def _split_lines(tags: Sequence[Tag]) -> list[list[Tag]]:
    """Return the lines, each starting with the line breaks before it."""
    lines: list[list[Tag]] = [[]]
    for tag in tags:
        if tag.kind is TagKind.NEWLINE and not has_tag(lines[-1][-1:], "newline"):
            lines.append([])
        lines[-1].append(tag)
    return lines


def _has_entry(tags: Sequence[Tag]) -> bool:
    return has_tag(tags, "numeric", "customer")


def _starts_section(line: Sequence[Tag], section: Section) -> bool:
    if _has_entry(line) or not has_tag(section.tags, "numeric"):
        return False
    if line[-1].message.startswith(":", line[-1].end):
        return has_tag(line, "direction", "date", "word")
    return section.has_heading and has_tag(line, "direction")
