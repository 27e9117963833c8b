"""Turns a voice note into a transaction.

The audio is decoded twice, the second time with a bias against the first result. The chat parser
reads both results, and a field is filled only if they agree on it.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from itertools import pairwise
from typing import TypeVar

from dueleaf.parsing.customers import MAX_SUGGESTION_COUNT, KnownCustomer
from dueleaf.parsing.messages import parse_message
from dueleaf.parsing.tokens import tokenize
from dueleaf.parsing.transaction import ParsedTransaction
from dueleaf.parsing.vocabulary import match_phrase
from dueleaf.recognition.speech.audio import SAMPLE_RATE, Samples, decode_audio
from dueleaf.recognition.speech.confidence import (
    add_strangers,
    list_clear_phrases,
    measure_name_cost,
    penalize_phrases,
)
from dueleaf.recognition.speech.decoder import decode_segments
from dueleaf.recognition.speech.grammar import UNKNOWN, build_grammar, list_spoken_names
from dueleaf.recognition.speech.language_data import LanguageData, load_language_data
from dueleaf.recognition.speech.silence import add_noise_floor, shorten_silences

# One transaction takes a few seconds to say. More speech than this is not decoded.
_MAX_SPEECH_SECONDS = 20
# What the chat parser reads for unknown speech. A real word could be a customer's name.
_UNKNOWN_WORD = "qxqxqx"

Value = TypeVar("Value")


@dataclass(frozen=True)
class VoiceNoteResult:
    """`transcript` is None unless every word was heard confidently."""

    transaction: ParsedTransaction
    transcript: str | None
    duration_seconds: float


def recognize_voice_note(
    content: bytes, language: str, customers: Sequence[KnownCustomer], currency: str, today: date
) -> VoiceNoteResult:
    """Raises UnreadableAudioError and AudioTooLongError. It is CPU-bound and holds the GIL."""
    samples = decode_audio(content)
    duration_seconds = len(samples) / SAMPLE_RATE
    speech = shorten_silences(samples)
    if not 0 < len(speech) <= _MAX_SPEECH_SECONDS * SAMPLE_RATE:
        return VoiceNoteResult(ParsedTransaction(), None, duration_seconds)

    language_data = load_language_data(language)
    first_phrases, second_phrases = _decode_twice(
        add_noise_floor(speech), language_data, list_spoken_names(customers)
    )
    transaction = _keep_agreed_fields(
        _parse_phrases(first_phrases, customers, currency, today),
        _parse_phrases(second_phrases, customers, currency, today),
    )
    is_certain = first_phrases == second_phrases and UNKNOWN not in first_phrases
    transcript = _format_transcript(first_phrases, language_data) if is_certain else None
    return VoiceNoteResult(transaction, transcript, duration_seconds)


def _decode_twice(
    speech: Samples, language: LanguageData, names: list[str]
) -> tuple[list[str], list[str]]:
    """Return the likeliest phrases, and the phrases that are heard when those are doubted."""
    costs = language.costs
    grammar = build_grammar(language, names)
    segments = decode_segments(speech, grammar)
    first_phrases = list_clear_phrases(segments, costs)
    if first_phrases == [UNKNOWN]:
        return first_phrases, first_phrases
    name = next((segment for segment in segments if segment.phrase in names), None)

    grammar = penalize_phrases(grammar, first_phrases, costs)
    if name:
        grammar = add_strangers(grammar, name.phrase, language)
    second_phrases = list_clear_phrases(decode_segments(speech, grammar), costs)
    if name and measure_name_cost(speech, segments, name) > costs.max_name_frame:
        second_phrases = [UNKNOWN if phrase == name.phrase else phrase for phrase in second_phrases]
    return first_phrases, second_phrases


def _parse_phrases(
    phrases: list[str], customers: Sequence[KnownCustomer], currency: str, today: date
) -> ParsedTransaction:
    text = " ".join(_UNKNOWN_WORD if phrase == UNKNOWN else phrase for phrase in phrases)
    transaction = parse_message(text, customers, currency, today)[0]
    # Unknown speech next to a number word may be the rest of the number.
    is_amount_unclear = any(
        match_phrase("numbers", tokenize(phrase), 0)
        for pair in pairwise(phrases)
        if UNKNOWN in pair
        for phrase in pair
    )
    return replace(transaction, amount=None) if is_amount_unclear else transaction


def _keep_agreed_fields(first: ParsedTransaction, second: ParsedTransaction) -> ParsedTransaction:
    transaction_type = _get_agreed_value(first.type, second.type)
    amount = _get_agreed_value(first.amount, second.amount)
    # "Sam took the van" names a customer but is no entry, so the customer is only suggested.
    is_command = transaction_type is not None and amount is not None
    customer_id = _get_agreed_value(first.customer_id, second.customer_id) if is_command else None
    candidate_ids = dict.fromkeys(
        [first.customer_id, second.customer_id, *first.suggested_customer_ids]
    )
    suggested_ids = [
        candidate_id
        for candidate_id in candidate_ids
        if candidate_id and candidate_id != customer_id
    ]
    return ParsedTransaction(
        customer_name=first.customer_name if customer_id else None,
        customer_id=customer_id,
        type=transaction_type,
        amount=amount,
        occurred_on=_get_agreed_value(first.occurred_on, second.occurred_on),
        suggested_customer_ids=tuple(suggested_ids[:MAX_SUGGESTION_COUNT]),
    )


def _get_agreed_value(first: Value | None, second: Value | None) -> Value | None:
    return first if first == second else None


def _format_transcript(phrases: list[str], language: LanguageData) -> str:
    parts = (phrase if phrase in language.prefixes else f"{phrase} " for phrase in phrases)
    return "".join(parts).strip()
