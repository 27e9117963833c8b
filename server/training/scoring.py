"""Compares the lines that recognition returns with the expected ones."""

import time
from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from rapidfuzz.distance import Levenshtein

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.parsing.names import normalize_name
from dueleaf.recognition.photo import recognize_photo
from dueleaf.recognition.results import NotebookPage, PageLine
from training.synthesis.notebook import ExpectedLine

CURRENCY = "ILS"
# Of the name's similarity plus the amount's, each 0 to 1.
MIN_PAIR_SIMILARITY = 0.6


@dataclass(frozen=True)
class PageCase:
    """`group` names the row of the report that the page counts towards."""

    group: str
    image_bytes: bytes
    lines: list[ExpectedLine]
    customer_names: list[str]


def read_lines(image_bytes: bytes, customer_names: list[str]) -> tuple[PageLine, ...]:
    """A customer's id is their index in `customer_names`."""
    customers = [KnownCustomer(UUID(int=index), name) for index, name in enumerate(customer_names)]
    result = recognize_photo(image_bytes, customers, CURRENCY)
    return result.lines if isinstance(result, NotebookPage) else ()


def pair_lines(
    expected_lines: list[ExpectedLine], lines: tuple[PageLine, ...]
) -> list[tuple[ExpectedLine, PageLine]]:
    """Pair each line at most once, the most similar first."""
    similarities = {
        (expected_index, index): Levenshtein.normalized_similarity(
            expected.name, line.name, processor=normalize_name
        )
        + Levenshtein.normalized_similarity(
            str(expected.amount).removesuffix(".00"), str(line.amount).removesuffix(".00")
        )
        for expected_index, expected in enumerate(expected_lines)
        for index, line in enumerate(lines)
    }
    pairs: dict[int, int] = {}
    for (expected_index, index), similarity in sorted(
        similarities.items(), key=lambda item: -item[1]
    ):
        if (
            similarity >= MIN_PAIR_SIMILARITY
            and expected_index not in pairs
            and index not in pairs.values()
        ):
            pairs[expected_index] = index
    return [
        (expected_lines[expected_index], lines[index]) for expected_index, index in pairs.items()
    ]


def score_reading(case: PageCase) -> Counter[str]:
    """Read the page with no customers, as a first import does."""
    lines = read_lines(case.image_bytes, [])
    pairs = pair_lines(case.lines, lines)
    counts = Counter(
        pages=1, expected=len(case.lines), found=len(pairs), extra=len(lines) - len(pairs)
    )
    counts["characters"] = sum(len(expected.name) for expected in case.lines)
    for expected, line in pairs:
        distance = Levenshtein.distance(expected.name, line.name, processor=str.casefold)
        counts["correct_characters"] += max(0, len(expected.name) - distance)
        counts["flagged"] += line.needs_review
        counts["exact_amounts"] += line.amount == expected.amount
        counts["wrong_amounts"] += line.amount != expected.amount
        counts["flagged_wrong_amounts"] += line.amount != expected.amount and line.needs_review
    return counts


def score_matching(case: PageCase) -> Counter[str]:
    """Read the page with customers, from whom every second name on the page is missing."""
    absent_keys = {normalize_name(line.name) for line in case.lines[1::2]}
    all_names = [*case.customer_names, *(line.name for line in case.lines)]
    names_by_key = {normalize_name(name): name for name in all_names}
    names = [name for key, name in names_by_key.items() if key not in absent_keys]
    start_time = time.process_time()
    lines = read_lines(case.image_bytes, names)
    counts = Counter(milliseconds=round(1000 * (time.process_time() - start_time)))
    counts["known"] = sum(normalize_name(line.name) not in absent_keys for line in case.lines)
    for expected, line in pair_lines(case.lines, lines):
        if line.customer_id is not None:
            is_right = normalize_name(names[line.customer_id.int]) == normalize_name(expected.name)
            counts["right_customers" if is_right else "wrong_customers"] += 1
    return counts
