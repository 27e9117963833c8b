"""Measure the committed weights on fonts and names that training never saw, and on samples."""

import argparse
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator
from pathlib import Path

from dueleaf.recognition.photo import recognize_photo
from dueleaf.recognition.results import ChequeReading
from training import cases
from training.scoring import CURRENCY, PageCase, score_matching, score_reading
from training.synthesis.corpus import Corpus

CHEQUE_FIELDS = ("amount", "bank", "number", "due_date")
# A column's numerator and denominator.
PERCENT_COLUMNS = {
    "Lines found": ("found", "expected"),
    "Extra lines": ("extra", "expected"),
    "Exact amount": ("exact_amounts", "expected"),
    "Name characters": ("correct_characters", "characters"),
    "Right customer": ("right_customers", "known"),
    "Wrong customer": ("wrong_customers", "expected"),
    "Lines flagged": ("flagged", "found"),
}


def print_row(*cells: object) -> None:
    print("|", " | ".join(map(str, cells)), "|", flush=True)


def report_pages(page_cases: Iterable[PageCase]) -> None:
    totals: dict[str, Counter[str]] = defaultdict(Counter)
    for case in page_cases:
        counts = score_reading(case) + score_matching(case)
        for group in {case.group, case.group.split("/")[0]}:
            totals[group] += counts
    print_row("Pages", "Lines", *PERCENT_COLUMNS, "Wrong amounts flagged", "CPU seconds")
    for group, counts in sorted(totals.items()):
        print_row(
            group,
            counts["expected"],
            *(
                f"{counts[part] / max(counts[whole], 1):.1%}"
                for part, whole in PERCENT_COLUMNS.values()
            ),
            f"{counts['flagged_wrong_amounts']} of {counts['wrong_amounts']}",
            f"{counts['milliseconds'] / counts['pages'] / 1000:.2f}",
        )


def report_cheques(cheque_cases: Iterable[tuple[bytes, ChequeReading]]) -> None:
    counts: Counter[tuple[str, str]] = Counter()
    for image_bytes, expected in cheque_cases:
        result = recognize_photo(image_bytes, [], CURRENCY)
        for field in CHEQUE_FIELDS:
            expected_value = getattr(expected, field)
            if not isinstance(result, ChequeReading):
                counts[field, "Not seen as a cheque"] += 1
            elif (value := getattr(result, field)) is None:
                is_offered = any(choice.value == expected_value for choice in result.choices)
                counts[field, "One tap" if is_offered else "Left empty"] += 1
            else:
                # A bank is returned without its legal form.
                is_right = str(value) == str(expected_value).removesuffix(' בע"מ')
                counts[field, "Right" if is_right else "Wrong"] += 1
    outcomes = ("Right", "One tap", "Left empty", "Wrong", "Not seen as a cheque")
    print_row("Cheque field", *outcomes)
    for name in CHEQUE_FIELDS:
        print_row(name, *(counts[name, outcome] for outcome in outcomes))


def iterate_page_cases(
    corpus: Corpus, seeds: range, arguments: argparse.Namespace
) -> Iterator[PageCase]:
    yield from cases.generate_pages(corpus, seeds)
    if directory := arguments.samples_directory:
        yield from cases.load_sample_pages(directory / "notebook-pages")
        amounts = cases.load_sample_amounts(directory / "handwritten-amounts")
        yield from cases.compose_amount_pages("handwritten-amounts", corpus, amounts)
    if directory := arguments.madbase_directory:
        yield from cases.compose_amount_pages(
            "madbase", corpus, cases.compose_madbase_amounts(directory)
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    parser.add_argument("--samples-directory", type=Path)
    parser.add_argument("--madbase-directory", type=Path)
    parser.add_argument("--first-seed", type=int, default=1000)
    parser.add_argument("--page-count", type=int, default=15, help="for each language and style")
    arguments = parser.parse_args()
    corpus = Corpus(arguments.data_directory, "held_out")
    seeds = range(arguments.first_seed, arguments.first_seed + arguments.page_count)
    report_pages(iterate_page_cases(corpus, seeds, arguments))
    report_cheques(cases.generate_cheques(corpus, seeds))


if __name__ == "__main__":
    main()
