"""Splits the tags of a message into one clause per transaction."""

from collections.abc import Iterator, Sequence

from dueleaf.parsing.messages.matcher import MAX_CLAUSE_TAG_COUNT, find_matches, find_result
from dueleaf.parsing.messages.tags import Tag


def split_clauses(tags: Sequence[Tag]) -> Iterator[list[Tag]]:
    """Yield at least one clause. One that is too long to read is empty, and is the last."""
    clause: list[Tag] = []
    for phrase in _split_phrases(tags):
        next_tags = [tag.add_labels("next") for tag in phrase[:MAX_CLAUSE_TAG_COUNT]]
        if clause and find_result("clauses", clause + next_tags) == "split":
            yield clause
            clause = []
        clause = clause + phrase
        if len(clause) > MAX_CLAUSE_TAG_COUNT:
            clause = []
            break
    yield clause


def _split_phrases(tags: Sequence[Tag]) -> Iterator[list[Tag]]:
    """Split before punctuation and conjunctions, and where the rules find that one is omitted."""
    segments: list[list[Tag]] = [[]]
    for tag in tags:
        if tag.has_label("boundary"):
            segments.append([])
        segments[-1].append(tag)
    for segment in segments:
        while matches := list(find_matches("phrases", segment[:MAX_CLAUSE_TAG_COUNT])):
            start = min(span.start for _, span in matches)
            yield segment[:start]
            del segment[:start]
        yield segment
