"""Turns a voice note into a transaction.

The phone network narrows the grammar to a few sentences, among which pocketsphinx decodes. The two
make different errors, so both scores count. The chat parser reads each sentence, and a field is
filled if the likely ones fit the audio and agree on it.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from itertools import chain, pairwise
from typing import NamedTuple

import numpy as np

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.parsing.messages import parse_message
from dueleaf.parsing.messages.tags import TagKind
from dueleaf.parsing.names import split_name
from dueleaf.parsing.tokens import tokenize
from dueleaf.parsing.transaction import ParsedTransaction
from dueleaf.parsing.vocabulary import find_meaning, match_phrase
from dueleaf.recognition.speech.audio import SAMPLE_RATE, decode_audio
from dueleaf.recognition.speech.confidence import Reading, combine_readings, compute_fit_probability
from dueleaf.recognition.speech.decoder import compute_decoder_costs
from dueleaf.recognition.speech.grammar import Grammar
from dueleaf.recognition.speech.language_data import LanguageData, Scoring, load_language_data
from dueleaf.recognition.speech.phone_network import compute_phone_costs
from dueleaf.recognition.speech.search import BeamSearch, Sentence
from dueleaf.recognition.speech.silence import add_noise_floor, shorten_silences

# One transaction takes a few seconds to say. More speech than this is not decoded.
_MAX_SPEECH_SECONDS = 20
_MAX_SENTENCE_COUNT = 40
# What the chat parser reads for unknown speech. A real word could be a customer's name.
_UNKNOWN_WORD = "qxqxqx"
_RECOGNIZED_FIELDS = ("customer_id", "type", "amount", "occurred_on")
# The grammar has a promise or a bounce only so that neither is heard as one of these.
_RECOGNIZED_TYPES = ("debt", "payment", "cheque")

Phrases = tuple[str, ...]


@dataclass(frozen=True)
class VoiceNoteResult:
    """`transcript` is the likeliest sentence, if its words are known and agree with the card."""

    transaction: ParsedTransaction
    transcript: str | None


class Hypothesis(NamedTuple):
    """A sentence that may have been said, with the negative log-likelihood by each model."""

    phrases: Phrases
    network_cost: float
    decoder_cost: float
    phone_count: int


def recognize_voice_note(
    content: bytes, language: str, customers: Sequence[KnownCustomer], currency: str, today: date
) -> VoiceNoteResult:
    """Raises UnreadableAudioError and AudioTooLongError. It is CPU-bound and holds the GIL."""
    language_data = load_language_data(language)
    hypotheses = decode_hypotheses(content, language_data, customers)
    return read_hypotheses(hypotheses, language_data, customers, currency, today)


def decode_hypotheses(
    content: bytes, language: LanguageData, customers: Sequence[KnownCustomer]
) -> list[Hypothesis]:
    speech = shorten_silences(decode_audio(content))
    if not 0 < len(speech) <= _MAX_SPEECH_SECONDS * SAMPLE_RATE:
        return []
    speech = add_noise_floor(speech)
    search = BeamSearch(Grammar(language, customers))
    sentences = search.find_sentences(compute_phone_costs(speech))[:_MAX_SENTENCE_COUNT]
    decoder_costs = compute_decoder_costs(speech, sentences) if sentences else []
    return [
        Hypothesis(_list_phrases(sentence), sentence.cost, decoder_cost, sentence.phone_count)
        for sentence, decoder_cost in zip(sentences, decoder_costs, strict=True)
        if decoder_cost < math.inf
    ]


def read_hypotheses(
    hypotheses: Sequence[Hypothesis],
    language: LanguageData,
    customers: Sequence[KnownCustomer],
    currency: str,
    today: date,
) -> VoiceNoteResult:
    if not hypotheses:
        return VoiceNoteResult(ParsedTransaction(), None)
    costs = _combine_costs(hypotheses, language.scoring)
    sentences = sorted(costs, key=costs.__getitem__)
    named_customers = _list_named_customers(sentences, customers)
    readings = [
        Reading(_parse_phrases(phrases, named_customers, currency, today), costs[phrases])
        for phrases in sentences
    ]
    likeliest = min(hypotheses, key=lambda item: _compute_cost(item, language.scoring))
    fit_probability = compute_fit_probability(likeliest.network_cost, likeliest.phone_count)
    transaction = combine_readings(readings, fit_probability, language.scoring, today)
    if set(sentences[0]).intersection(language.scoring.unreliable_verbs):
        transaction = replace(transaction, type=None, payment_method=None)
    if not any(getattr(transaction, field) for field in _RECOGNIZED_FIELDS):
        return VoiceNoteResult(transaction, None)
    is_certain = _UNKNOWN_WORD not in sentences[0] and all(
        getattr(transaction, field) == getattr(readings[0].transaction, field)
        for field in _RECOGNIZED_FIELDS
    )
    transcript = _format_transcript(sentences[0], language) if is_certain else None
    return VoiceNoteResult(transaction, transcript)


def _compute_cost(hypothesis: Hypothesis, scoring: Scoring) -> float:
    """Return the negative log-probability by both models, less a constant."""
    return (
        hypothesis.network_cost
        + scoring.decoder_weight * hypothesis.decoder_cost
        - scoring.phone_bonus * hypothesis.phone_count
    ) / scoring.temperature


def _combine_costs(hypotheses: Sequence[Hypothesis], scoring: Scoring) -> dict[Phrases, float]:
    """Add up the probabilities of hypotheses that differ only in their unknown words."""
    costs: dict[Phrases, float] = {}
    for hypothesis in hypotheses:
        phrases, cost = hypothesis.phrases, _compute_cost(hypothesis, scoring)
        costs[phrases] = -np.logaddexp(-cost, -costs.get(phrases, math.inf))
    return costs


def _list_phrases(sentence: Sentence) -> Phrases:
    return tuple(
        _UNKNOWN_WORD if transition.is_unknown else transition.phrase
        for transition, _ in sentence.words
        if transition.phrase
    )


def _list_named_customers(
    sentences: Sequence[Phrases], customers: Sequence[KnownCustomer]
) -> list[KnownCustomer]:
    """The chat parser would take long to index every customer again for each sentence."""
    words = set(split_name(" ".join(chain(*sentences))))
    return [customer for customer in customers if words.intersection(split_name(customer.name))]


def _parse_phrases(
    phrases: Phrases, customers: Sequence[KnownCustomer], currency: str, today: date
) -> ParsedTransaction:
    transaction = parse_message(" ".join(phrases), customers, currency, today)[0]
    if transaction.type not in _RECOGNIZED_TYPES or transaction.category:
        transaction = replace(transaction, type=None)
    if transaction.type is None and _is_denial_or_question(phrases):
        return replace(transaction, amount=None)
    # Unknown speech next to an amount may be the rest of it, or may correct it.
    is_amount_unclear = any(
        match_phrase(section, tokenize(phrase), 0)
        for pair in pairwise(phrases)
        if _UNKNOWN_WORD in pair
        for phrase in pair
        for section in ("numbers", "currencies")
    )
    return replace(transaction, amount=None) if is_amount_unclear else transaction


def _is_denial_or_question(phrases: Phrases) -> bool:
    meanings = {find_meaning("keywords", phrase) for phrase in phrases}
    meanings.add(find_meaning("opening_keywords", phrases[0]))
    return TagKind.NEGATION in meanings or TagKind.QUESTION in meanings


def _format_transcript(phrases: Phrases, language: LanguageData) -> str:
    parts = (phrase if phrase in language.prefixes else f"{phrase} " for phrase in phrases)
    return "".join(parts).strip()
