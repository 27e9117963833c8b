"""Measures voice recognition: python -m evaluation.speech [--samples-directory DIRECTORY]"""

import argparse
import hashlib
import json
from collections import Counter, defaultdict
from dataclasses import replace
from decimal import Decimal
from functools import partial
from multiprocessing import Pool
from pathlib import Path

from dueleaf.core.i18n import Language
from dueleaf.recognition.speech.language_data import load_language_data
from dueleaf.recognition.speech.recognizer import (
    Hypothesis,
    decode_hypotheses,
    read_hypotheses,
    recognize_voice_note,
)
from evaluation.businesses import Utterance, build_utterances, load_utterance_data
from evaluation.outcomes import OUTCOMES, Outcome, score_card
from evaluation.synthesis import degrade_audio, synthesize_speech
from evaluation.text import MESSAGE_DATE

_CURRENCY = "USD"


def load_hypotheses(
    language: Language, arguments: argparse.Namespace, utterance: Utterance
) -> list[Hypothesis]:
    """Synthesise and decode `utterance`, unless the cache has its result."""
    names = [customer.name for customer in utterance.customers]
    key = json.dumps([language, arguments.signal_to_noise, utterance.voice, utterance.text, names])
    file_name = f"{hashlib.sha256(key.encode()).hexdigest()}.json"
    path = arguments.cache_directory / file_name if arguments.cache_directory else None
    if path and path.exists():
        rows = json.loads(path.read_bytes())
        return [Hypothesis(tuple(phrases), *scores) for phrases, *scores in rows]

    content = synthesize_speech(utterance.text, utterance.voice)
    if arguments.signal_to_noise is not None:
        content = degrade_audio(content, arguments.signal_to_noise)
    hypotheses = decode_hypotheses(content, load_language_data(language), utterance.customers)
    if path:
        path.write_text(json.dumps(hypotheses))
    return hypotheses


def score_utterance(
    language: Language, arguments: argparse.Namespace, utterance: Utterance
) -> Outcome:
    hypotheses = load_hypotheses(language, arguments, utterance)
    customers = utterance.customers
    result = read_hypotheses(
        hypotheses, load_language_data(language), customers, _CURRENCY, MESSAGE_DATE
    )
    names_by_id = {customer.id: customer.name for customer in customers}
    # The verbs' labels have no payment method.
    transaction = replace(result.transaction, payment_method=None)
    return score_card(transaction, utterance.expected, names_by_id)


def evaluate_synthetic_speech(language: Language, arguments: argparse.Namespace) -> None:
    data = load_utterance_data(language)
    voice_group = arguments.voices or next(iter(data["voices"]))
    businesses = data["businesses"][arguments.set][: arguments.business_count]
    utterances = [
        utterance
        for seed, business in enumerate(businesses, arguments.seed)
        for utterance in build_utterances(data, business, data["voices"][voice_group], seed)
    ]
    with Pool(arguments.process_count) as pool:
        outcomes = pool.map(partial(score_utterance, language, arguments), utterances, chunksize=1)
    counts: dict[str, Counter[Outcome]] = defaultdict(Counter)
    for utterance, outcome in zip(utterances, outcomes, strict=True):
        counts[utterance.kind][outcome] += 1
        if arguments.show_failures and outcome != "right":
            print(f"{outcome}: {utterance.kind}, {utterance.voice}: {utterance.text}")
    for kind, kind_counts in counts.items():
        _print_counts(f"{language}, {voice_group}, {kind}", kind_counts)


def evaluate_recorded_digits(language: Language, directory: Path) -> None:
    counts: Counter[Outcome] = Counter()
    for sample in json.loads((directory / "expected.json").read_bytes()):
        # Zero is not an amount, so the grammar has no word for it.
        if sample["text"] == "0":
            continue
        content = (directory / sample["file"]).read_bytes()
        result = recognize_voice_note(content, language, [], _CURRENCY, MESSAGE_DATE)
        expected = {"amount": f"{Decimal(sample['text']):.2f}"}
        counts[score_card(result.transaction, expected, {})] += 1
    _print_counts(f"{language}, recorded numbers", counts)


def _print_counts(title: str, counts: Counter[Outcome]) -> None:
    print(f"{title}:", *(f"{outcome}={counts[outcome]}" for outcome in OUTCOMES), flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--languages", nargs="+", type=Language, default=list(Language))
    parser.add_argument("--voices", help="a group of [voices]; the default is the first")
    parser.add_argument(
        "--signal-to-noise", type=float, metavar="DECIBELS", help="add white noise, encode as Opus"
    )
    parser.add_argument("--set", choices=["held-out", "tuning"], default="held-out")
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--business-count", type=int, default=1, help="the most to use of --set")
    parser.add_argument("--process-count", type=int)
    parser.add_argument(
        "--cache-directory",
        type=Path,
        help="keep decoded notes here; they stay valid while only [scoring] or the parser changes",
    )
    parser.add_argument("--show-failures", action="store_true")
    parser.add_argument(
        "--samples-directory",
        type=Path,
        help="measure the recordings of its spoken-*-LANGUAGE/expected.json instead",
    )
    arguments = parser.parse_args()

    for language in arguments.languages:
        if arguments.samples_directory:
            for directory in arguments.samples_directory.glob(f"spoken-*-{language}"):
                evaluate_recorded_digits(language, directory)
        else:
            evaluate_synthetic_speech(language, arguments)


if __name__ == "__main__":
    main()
