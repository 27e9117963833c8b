"""Tests what was heard, because a grammar makes a command out of any speech."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from dueleaf.recognition.speech.audio import Samples
from dueleaf.recognition.speech.decoder import (
    FINAL_STATE,
    START_STATE,
    Segment,
    Transition,
    decode_segments,
    get_cost_per_frame,
)
from dueleaf.recognition.speech.grammar import UNKNOWN
from dueleaf.recognition.speech.language_data import Costs, LanguageData
from dueleaf.recognition.speech.pronunciation import pronounce_phrase

_PHONES = (
    "AA AE AH AO AW AY B CH D DH EH ER EY F G HH IH IY JH K L M N NG OW OY P R S SH T TH UH UW V W "
    "Y Z ZH"
)
# Spreads the gain of one changed phone over a syllable, which makes it a cost per frame.
_SYLLABLE_FRAME_COUNT = 25
_STRANGER_PRONUNCIATION_COUNT = 8


def list_clear_phrases(segments: Sequence[Segment], costs: Costs) -> list[str]:
    """Return the phrases, with UNKNOWN for each that fits its audio badly."""
    # A pause that fits badly hides speech. One that fits well would only dilute the average.
    speech = [
        segment
        for segment in segments
        if segment.phrase or get_cost_per_frame([segment]) > costs.max_sentence_frame
    ]
    if not speech or get_cost_per_frame(speech) > costs.max_sentence_frame:
        return [UNKNOWN]
    phrases = (
        segment.phrase if get_cost_per_frame([segment]) <= costs.max_word_frame else UNKNOWN
        for segment in segments
    )
    return list(filter(None, phrases))


def penalize_phrases(
    grammar: Sequence[Transition], phrases: Sequence[str], costs: Costs
) -> list[Transition]:
    """Return a grammar in which each of `phrases` loses if it only barely beat another."""
    return [
        replace(transition, cost=transition.cost + costs.confirmation)
        if transition.phrase in phrases and transition.phrase != UNKNOWN
        else transition
        for transition in grammar
    ]


def add_strangers(
    grammar: Sequence[Transition], name: str, language: LanguageData
) -> list[Transition]:
    """Return a grammar in which a common name may replace the first or last word of `name`."""
    words = name.split()
    strangers = dict.fromkeys(
        " ".join(stranger_words)
        for common_name in language.common_names
        for stranger_words in ([common_name, *words[1:]], [*words[:-1], common_name])
    )
    pronunciations = [
        phones
        for stranger in strangers
        for phones in pronounce_phrase(stranger, language)[:_STRANGER_PRONUNCIATION_COUNT]
    ]
    return [*grammar] + [
        Transition(
            item.source,
            item.target,
            UNKNOWN,
            pronunciations,
            item.cost + language.costs.common_name,
        )
        for item in grammar
        if item.phrase == name
    ]


def measure_name_cost(samples: Samples, segments: Sequence[Segment], name: Segment) -> float:
    """Return the name's cost per frame, plus what changing its worst phone would gain.

    "Pam" fits "Sam" well on average, but fits far better once the "S" is replaced.
    """
    spoken_segments = [segment for segment in segments if segment.phrase]
    states = [START_STATE, *range(FINAL_STATE + 1, FINAL_STATE + len(spoken_segments)), FINAL_STATE]
    grammar = [
        Transition(
            source,
            target,
            segment.phrase,
            _list_edits(segment.pronunciation) if segment is name else [segment.pronunciation],
        )
        for segment, (source, target) in zip(spoken_segments, pairwise(states), strict=True)
    ]
    edited_segments = decode_segments(samples, grammar)
    gain = sum(segment.cost for segment in segments) - sum(
        segment.cost for segment in edited_segments
    )
    return get_cost_per_frame([name]) + gain / _SYLLABLE_FRAME_COUNT


def _list_edits(pronunciation: str) -> list[str]:
    """Return every pronunciation with at most one phone inserted, replaced or removed."""
    phones = pronunciation.split()
    edits = {
        " ".join([*phones[:index], *new_phone.split(), *phones[index + removed_count :]])
        for index in range(len(phones) + 1)
        for removed_count in (0, 1)
        for new_phone in ["", *_PHONES.split()]
    }
    return sorted(edits - {""})
