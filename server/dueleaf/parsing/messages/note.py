"""Builds a clause's note from the words that no other field holds."""

from collections.abc import Collection, Sequence
from itertools import groupby

from dueleaf.parsing.messages.clauses import Clause
from dueleaf.parsing.messages.tags import (
    BOUNDARIES,
    VERBS,
    Tag,
    TagKind,
    find_indexes,
    get_kind,
    get_typed_text,
    has_kind,
)

# A note starts and ends with one of these, so "for the cement," gives "cement".
_NOTE_KINDS = (
    TagKind.WORD,
    TagKind.DETAIL,
    TagKind.METHOD,
    TagKind.NUMBER,
    TagKind.UNIT,
    TagKind.EACH,
    TagKind.VAGUE,
    TagKind.FOREIGN_CURRENCY,
    TagKind.REFERENCE,
    TagKind.CUSTOMER,
    TagKind.RELATIVE,
    TagKind.DATE,
    TagKind.BANK_NAME,
)


def build_note(message: str, clause: Clause, used_tags: Collection[Tag]) -> str | None:
    """Return, as typed, the parts of the clause outside `used_tags`."""
    first_verbs = [tag for tag in clause.tags if tag.kind in VERBS][:1]
    parts: list[Sequence[Tag]] = []
    for is_used, group in groupby(clause.tags, lambda tag: tag in used_tags or tag in first_verbs):
        tags = list(group)
        precedes_verb = any(tags[0].start < verb.start for verb in first_verbs)
        if not is_used and not (precedes_verb and _is_preamble(tags)):
            parts.append(_trim_part(message, tags))
    # In "paid the 60 he owed", the last word adds nothing.
    if [tag.kind for tag in clause.remark] != [TagKind.OWE]:
        parts.append(clause.remark)
    return ", ".join(get_typed_text(message, part) for part in parts if part) or None


def _is_preamble(tags: Sequence[Tag]) -> bool:
    """Match the unlisted words of "guess what, Sam paid" and "Sam drove over and paid"."""
    end = max(find_indexes(tags, *BOUNDARIES), default=0)
    kinds = {tag.kind for tag in tags if tag.kind in _NOTE_KINDS}
    return kinds == {TagKind.WORD} and not has_kind(tags[end:], TagKind.WORD)


def _trim_part(message: str, tags: Sequence[Tag]) -> Sequence[Tag]:
    indexes = find_indexes(tags, *_NOTE_KINDS)
    if not indexes:
        return []
    if message[: tags[0].start].endswith("(") and message[tags[-1].end :].startswith(")"):
        return tags
    start, end = indexes[0], indexes[-1] + 1
    # The Arabic or Hebrew article is a tag of its own, but part of the typed word.
    if get_kind(tags, start - 1) is TagKind.FILLER and tags[start - 1].end == tags[start].start:
        start -= 1
    if get_kind(tags, start - 1) in (TagKind.DUE, TagKind.FROM, TagKind.TO, TagKind.MODIFIER):
        start -= 1
    if get_kind(tags, end) is TagKind.MODIFIER:
        end += 1
    return tags[start:end]
