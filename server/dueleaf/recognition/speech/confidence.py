"""Tests what was heard, because a grammar makes a command out of any speech."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from itertools import pairwise

from dueleaf.recognition.speech.decoder import (
    FINAL_STATE,
    START_STATE,
    Segment,
    Transition,
    get_cost_per_frame,
)
from dueleaf.recognition.speech.grammar import UNKNOWN
from dueleaf.recognition.speech.language_data import Costs, LanguageData
from dueleaf.recognition.speech.pronunciation import pronounce_phrase

_PHONES = (
    "AA AE AH AO AW AY B CH D DH EH ER EY F G HH IH IY JH K L M N NG OW OY P R S SH T TH UH UW V W "
    "Y Z ZH"
)
_COMMON_NAME_PRONUNCIATION_COUNT = 8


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


def mask_unclear_names(segments: Sequence[Segment], costs: Costs) -> list[Segment]:
    return [
        replace(segment, phrase=UNKNOWN)
        if segment.is_name and get_cost_per_frame([segment]) > costs.max_name_frame
        else segment
        for segment in segments
    ]


def build_command_check(
    grammar: Sequence[Transition], segments: Sequence[Segment], costs: Costs
) -> list[Transition]:
    """Return `grammar` with only the names of `segments`, and a penalty on its other phrases."""
    phrases = {segment.phrase for segment in segments} - {"", UNKNOWN}
    return [
        replace(transition, cost=transition.cost + costs.confirmation)
        if transition.phrase in phrases and not transition.is_name
        else transition
        for transition in grammar
        if transition.phrase in phrases or not transition.is_name
    ]


def build_name_check(
    segments: Sequence[Segment], name_parts: Mapping[str, Sequence[str]], language: LanguageData
) -> list[Transition]:
    """Return a grammar of the sentence in `segments`, with alternatives to each part of its name.

    `name_parts` maps each part of the customers' names to its pronunciations.
    """
    spoken_segments = [segment for segment in segments if segment.phrase]
    states = [START_STATE, *range(FINAL_STATE + 1, FINAL_STATE + len(spoken_segments)), FINAL_STATE]
    grammar = []
    for segment, (source, target) in zip(spoken_segments, pairwise(states), strict=True):
        if segment.is_name:
            grammar += [
                Transition(source, target, *alternative, is_name=True)
                for alternative in _list_name_alternatives(segment, name_parts, language)
            ]
        else:
            grammar.append(Transition(source, target, segment.phrase, [segment.pronunciation]))
    return grammar


def _list_name_alternatives(
    name: Segment, name_parts: Mapping[str, Sequence[str]], language: LanguageData
) -> list[tuple[str, Sequence[str], float]]:
    """Return the phrase, the pronunciations and the cost of `name` and of each alternative."""
    costs = language.costs
    common_pronunciations = [
        phones
        for common_name in language.common_names
        for phones in pronounce_phrase(common_name, language)[:_COMMON_NAME_PRONUNCIATION_COUNT]
    ]
    return [
        *(
            (part, pronunciations, costs.name_confirmation if part == name.phrase else 0)
            for part, pronunciations in name_parts.items()
        ),
        (UNKNOWN, common_pronunciations, costs.name_confirmation + costs.common_name),
        (UNKNOWN, _list_edits(name.pronunciation), costs.name_confirmation + costs.edited_name),
    ]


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
