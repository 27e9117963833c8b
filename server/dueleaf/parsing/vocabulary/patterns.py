"""Expands the shorthand in which the word lists give the inflections of a phrase."""

import re
from itertools import product

_GROUP = re.compile(r"(\(.*?\)|\[.*?\])")


def expand_pattern(pattern: str) -> list[str]:
    """Return every phrase of `pattern`, where (a|b) is a choice and [a|b] an optional choice."""
    parts = _GROUP.split(" ".join(pattern.split()))
    return ["".join(choices) for choices in product(*map(_list_choices, parts))]


def _list_choices(part: str) -> list[str]:
    if part.startswith("("):
        return part[1:-1].split("|")
    if part.startswith("["):
        return ["", *part[1:-1].split("|")]
    return [part]
