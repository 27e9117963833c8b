"""Turns a voice note into a transaction.

The first decoding finds the likeliest sentence. Two more are biased against it: one checks the
command and one the name. The chat parser reads each result, and a field is filled only if its
check agrees with the first decoding.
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
    build_command_check,
    build_name_check,
    list_clear_phrases,
    mask_unclear_names,
)
from dueleaf.recognition.speech.decoder import decode_segments
from dueleaf.recognition.speech.grammar import (
    UNKNOWN,
    build_grammar,
    group_names,
    pronounce_name_parts,
)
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
    hypotheses = _decode_hypotheses(add_noise_floor(speech), language_data, customers)
    transaction = _keep_confirmed_fields(
        *(_parse_phrases(phrases, customers, currency, today) for phrases in hypotheses)
    )
    is_certain = all(phrases == hypotheses[0] and UNKNOWN not in phrases for phrases in hypotheses)
    transcript = _format_transcript(hypotheses[0], language_data) if is_certain else None
    return VoiceNoteResult(transaction, transcript, duration_seconds)


def _decode_hypotheses(
    speech: Samples, language: LanguageData, customers: Sequence[KnownCustomer]
) -> tuple[list[str], list[str], list[str]]:
    """Return the likeliest phrases, those of the command check and those of the name check."""
    costs = language.costs
    names = group_names(customers, language)
    grammar = build_grammar(language, names)
    segments = decode_segments(speech, grammar)
    phrases = list_clear_phrases(segments, costs)
    if set(phrases) <= {UNKNOWN}:
        return phrases, phrases, phrases

    command_segments = decode_segments(speech, build_command_check(grammar, segments, costs))
    name_check = build_name_check(segments, pronounce_name_parts(names, language), language)
    name_segments = mask_unclear_names(decode_segments(speech, name_check), costs)
    return (
        phrases,
        list_clear_phrases(command_segments, costs),
        list_clear_phrases(name_segments, costs),
    )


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


def _keep_confirmed_fields(
    first: ParsedTransaction, command_check: ParsedTransaction, name_check: ParsedTransaction
) -> ParsedTransaction:
    transaction_type = _get_agreed_value(first.type, command_check.type)
    amount = _get_agreed_value(first.amount, command_check.amount)
    # "Sam took the van" names a customer but is no entry, so the customer is only suggested.
    is_command = transaction_type is not None and amount is not None
    customer_id = (
        _get_agreed_value(first.customer_id, name_check.customer_id) if is_command else None
    )
    candidate_ids = dict.fromkeys(
        [first.customer_id, name_check.customer_id, *first.suggested_customer_ids]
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
        occurred_on=_get_agreed_value(first.occurred_on, command_check.occurred_on),
        suggested_customer_ids=tuple(suggested_ids[:MAX_SUGGESTION_COUNT]),
    )


def _get_agreed_value(first: Value | None, second: Value | None) -> Value | None:
    return first if first == second else None


def _format_transcript(phrases: list[str], language: LanguageData) -> str:
    parts = (phrase if phrase in language.prefixes else f"{phrase} " for phrase in phrases)
    return "".join(parts).strip()
