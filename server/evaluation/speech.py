"""Measures voice recognition: python -m evaluation.speech [--samples-directory DIRECTORY]"""

import argparse
import json
import time
from collections import Counter, defaultdict
from decimal import Decimal
from pathlib import Path
from random import Random

from dueleaf.core.i18n import Language
from dueleaf.parsing.transaction import ParsedTransaction
from dueleaf.recognition.speech.audio import decode_audio
from dueleaf.recognition.speech.decoder import FINAL_STATE, START_STATE, Transition, decode_segments
from dueleaf.recognition.speech.language_data import load_language_data
from dueleaf.recognition.speech.pronunciation import pronounce_phrase
from dueleaf.recognition.speech.recognizer import recognize_voice_note
from evaluation.synthesis import build_utterances, degrade_audio, synthesize_speech
from evaluation.text import MESSAGE_DATE

_CURRENCY = "USD"
_FIELDS = ("customer_id", "type", "amount", "occurred_on")


def list_outcomes(actual: ParsedTransaction, expected: ParsedTransaction) -> list[str]:
    """Return the outcome of the card, and of each field that it fills."""
    pairs = {field: (getattr(actual, field), getattr(expected, field)) for field in _FIELDS}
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
    return ["card_count", f"card_{outcome}", *field_outcomes]


def evaluate_synthetic_speech(
    language: Language, condition: str, seed: int, fraction: float
) -> None:
    customers, all_utterances = build_utterances(language, seed)
    utterances = Random(seed).sample(all_utterances, round(len(all_utterances) * fraction))
    counts: dict[str, Counter[str]] = defaultdict(Counter)
    cpu_seconds = 0.0
    for utterance in utterances:
        content = synthesize_speech(utterance.text, utterance.voice)
        if condition == "noisy":
            content = degrade_audio(content)
        start_time = time.process_time()
        result = recognize_voice_note(content, language, customers, _CURRENCY, MESSAGE_DATE)
        cpu_seconds += time.process_time() - start_time
        counts[utterance.kind].update(list_outcomes(result.transaction, utterance.expected))
    for kind, kind_counts in counts.items():
        _print_counts(f"{language}, synthetic, {condition}, {kind}", kind_counts)
    print(f"{language}: {cpu_seconds / len(utterances):.1f} CPU seconds per voice note")


def evaluate_recorded_digits(language: Language, directory: Path) -> None:
    """Count the cards, and how often the right digit wins a choice among one to nine."""
    data = load_language_data(language)
    digit_grammar = [
        Transition(START_STATE, FINAL_STATE, digit, pronounce_phrase(digit, data))
        for digit in "123456789"
    ]
    counts: Counter[str] = Counter()
    for sample in json.loads((directory / "expected.json").read_bytes()):
        # Zero is not an amount, so the grammar has no word for it.
        if sample["text"] == "0":
            continue
        content = (directory / sample["file"]).read_bytes()
        result = recognize_voice_note(content, language, [], _CURRENCY, MESSAGE_DATE)
        counts.update(
            list_outcomes(result.transaction, ParsedTransaction(amount=Decimal(sample["text"])))
        )
        segments = decode_segments(decode_audio(content), digit_grammar)
        counts["forced_choice_right"] += any(
            segment.phrase == sample["text"] for segment in segments
        )
    _print_counts(f"{language}, recorded digits", counts)


def _print_counts(title: str, counts: Counter[str]) -> None:
    print(f"{title}:", *(f"{name}={count}" for name, count in sorted(counts.items())), flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--languages", nargs="+", type=Language, default=list(Language))
    parser.add_argument(
        "--condition",
        choices=["noisy", "clean"],
        default="noisy",
        help="noisy: white noise and Opus; clean: the synthesiser's WAV",
    )
    parser.add_argument("--seed", type=int, default=0, help="tune on a seed other than the default")
    parser.add_argument("--fraction", type=float, default=1, help="share of the synthetic notes")
    parser.add_argument(
        "--samples-directory", type=Path, help="holds spoken-digits-LANGUAGE/expected.json"
    )
    arguments = parser.parse_args()

    for language in arguments.languages:
        evaluate_synthetic_speech(language, arguments.condition, arguments.seed, arguments.fraction)
        if arguments.samples_directory:
            for directory in arguments.samples_directory.glob(f"spoken-digits-{language}"):
                evaluate_recorded_digits(language, directory)


if __name__ == "__main__":
    main()
