"""Measures voice recognition: python -m evaluation.speech [--samples-directory DIRECTORY]"""

import argparse
import json
import time
from collections import Counter, defaultdict
from decimal import Decimal
from functools import partial
from multiprocessing import Pool
from pathlib import Path
from statistics import mean

from dueleaf.core.i18n import Language
from dueleaf.parsing.transaction import ParsedTransaction
from dueleaf.recognition.speech.confidence import HEARD_FIELDS
from dueleaf.recognition.speech.recognizer import recognize_voice_note
from evaluation.businesses import Utterance, build_utterances, load_utterance_data
from evaluation.synthesis import degrade_audio, synthesize_speech
from evaluation.text import MESSAGE_DATE

_CURRENCY = "USD"


def list_outcomes(actual: ParsedTransaction, expected: ParsedTransaction) -> list[str]:
    """Return the outcome of the card, and of each field that it fills."""
    pairs = {field: (getattr(actual, field), getattr(expected, field)) for field in HEARD_FIELDS}
    filled = {field: pair[0] == pair[1] for field, pair in pairs.items() if pair[0] is not None}
    if all(actual_value == expected_value for actual_value, expected_value in pairs.values()):
        outcome = "right"
    else:
        outcome = "incomplete" if all(filled.values()) else "wrong"
    field_outcomes = [
        f"{field}_{'right' if is_right else 'wrong'}" for field, is_right in filled.items()
    ]
    ranked_ids = [actual.customer_id] if actual.customer_id else actual.suggested_customer_ids
    if expected.customer_id in ranked_ids[:1]:
        field_outcomes.append("customer_listed_first")
    if actual.type and actual.amount:
        field_outcomes.append("type_and_amount_filled")
    return ["card_count", f"card_{outcome}", *field_outcomes]


def recognize_utterance(
    language: Language, signal_to_noise_decibels: float | None, utterance: Utterance
) -> tuple[ParsedTransaction, float]:
    """Return the card, and the CPU seconds that its recognition took."""
    content = synthesize_speech(utterance.text, utterance.voice)
    if signal_to_noise_decibels is not None:
        content = degrade_audio(content, signal_to_noise_decibels)
    start_time = time.process_time()
    result = recognize_voice_note(content, language, utterance.customers, _CURRENCY, MESSAGE_DATE)
    return result.transaction, time.process_time() - start_time


def evaluate_synthetic_speech(language: Language, arguments: argparse.Namespace) -> None:
    data = load_utterance_data(language)
    voice_group = arguments.voices or next(iter(data["voices"]))
    utterances = [
        utterance
        for seed, business in enumerate(data["businesses"][arguments.set], arguments.seed)
        for utterance in build_utterances(data, business, data["voices"][voice_group], seed)
    ]
    with Pool() as pool:
        recognize = partial(recognize_utterance, language, arguments.signal_to_noise)
        results = pool.map(recognize, utterances, chunksize=1)
    counts: dict[str, Counter[str]] = defaultdict(Counter)
    for utterance, (transaction, _) in zip(utterances, results, strict=True):
        outcomes = list_outcomes(transaction, utterance.expected)
        counts[utterance.kind].update(outcomes)
        if arguments.show_failures and "card_right" not in outcomes:
            print(f"{utterance.kind}, {utterance.voice}: {utterance.text}:", *outcomes[1:])
    for kind, kind_counts in counts.items():
        _print_counts(f"{language}, {voice_group}, {kind}", kind_counts)
    print(f"{language}: {mean(seconds for _, seconds in results):.1f} CPU seconds per voice note")


def evaluate_recorded_digits(language: Language, directory: Path) -> None:
    counts: Counter[str] = Counter()
    for sample in json.loads((directory / "expected.json").read_bytes()):
        # Zero is not an amount, so the grammar has no word for it.
        if sample["text"] == "0":
            continue
        content = (directory / sample["file"]).read_bytes()
        result = recognize_voice_note(content, language, [], _CURRENCY, MESSAGE_DATE)
        expected = ParsedTransaction(amount=Decimal(sample["text"]))
        counts.update(list_outcomes(result.transaction, expected))
    _print_counts(f"{language}, recorded digits", counts)


def _print_counts(title: str, counts: Counter[str]) -> None:
    print(f"{title}:", *(f"{name}={count}" for name, count in sorted(counts.items())), flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--languages", nargs="+", type=Language, default=list(Language))
    parser.add_argument("--voices", help="a group of [voices]; the default is the first")
    parser.add_argument(
        "--signal-to-noise", type=float, metavar="DECIBELS", help="add white noise, encode as Opus"
    )
    parser.add_argument("--set", choices=["held-out", "tuning"], default="held-out")
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--show-failures", action="store_true")
    parser.add_argument(
        "--samples-directory",
        type=Path,
        help="measure the recordings of its spoken-digits-LANGUAGE/expected.json instead",
    )
    arguments = parser.parse_args()

    for language in arguments.languages:
        if arguments.samples_directory:
            for directory in arguments.samples_directory.glob(f"spoken-digits-{language}"):
                evaluate_recorded_digits(language, directory)
        else:
            evaluate_synthetic_speech(language, arguments)


if __name__ == "__main__":
    main()
