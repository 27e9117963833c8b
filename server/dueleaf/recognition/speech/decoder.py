"""Runs pocketsphinx on a finite-state grammar."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from pocketsphinx import Decoder

from dueleaf.recognition.speech.audio import Samples
from dueleaf.recognition.speech.silence import has_loud_background

START_STATE, FINAL_STATE = 0, 1

_CONFIGURATION = {
    "lm": None,
    "dict": None,
    "loglevel": "FATAL",
    "bestpath": False,
    # Makes each score relative to the best of all sounds, so that two decodings can be compared.
    "compallsen": True,
    # The default makes a pause cost more than a short word, which is then heard in its place.
    "silprob": 0.3,
    # The default beams would prune a path for its costs before its audio is heard.
    **dict.fromkeys(("beam", "pbeam", "wbeam"), 1e-70),
}
# pocketsphinx divides its log-likelihoods by this.
_SCORE_SCALE = 1024
# A shorter segment, such as the word "a", has too few frames for a meaningful average.
_MIN_FRAME_COUNT = 10


@dataclass(frozen=True)
class Transition:
    """`cost` is a negative log-probability. A transition without a phrase consumes no audio."""

    source: int
    target: int
    phrase: str = ""
    pronunciations: Sequence[str] = ()
    cost: float = 0
    is_name: bool = False


@dataclass(frozen=True)
class Segment:
    """`cost` is the negative log-likelihood of the audio. A pause has no phrase."""

    phrase: str
    pronunciation: str
    is_name: bool
    cost: float
    frame_count: int


def decode_segments(samples: Samples, transitions: Sequence[Transition]) -> list[Segment]:
    """Return the likeliest path from START_STATE to FINAL_STATE; empty if none fits."""
    decoder = Decoder(**_CONFIGURATION)
    # Noise removal also removes weak consonants, such as the "t" of "took". It is set here because
    # the model's feat.params overrides the constructor's arguments.
    decoder.config["remove_noise"] = has_loud_background(samples)
    decoder.reinit_feat()
    entries = _activate_grammar(decoder, transitions)
    decoder.start_utt()
    decoder.process_raw(samples.tobytes(), full_utt=True)
    decoder.end_utt()
    return [
        Segment(
            *entries.get(segment.word, ("", "", False)),
            cost=-math.log(segment.ascore) * _SCORE_SCALE,
            frame_count=segment.end_frame - segment.start_frame + 1,
        )
        for segment in decoder.seg() or []
        if segment.word != "(NULL)"
    ]


def get_cost_per_frame(segments: Sequence[Segment]) -> float:
    frame_count = sum(segment.frame_count for segment in segments)
    return sum(segment.cost for segment in segments) / max(frame_count, _MIN_FRAME_COUNT)


def _activate_grammar(
    decoder: Decoder, transitions: Sequence[Transition]
) -> dict[str, tuple[str, str, bool]]:
    """Return the phrase, pronunciation and `is_name` of each word of the decoder's dictionary."""
    # The words are numbers, so that no customer's name reaches the decoder.
    words: dict[tuple[str, str, bool], str] = {}
    arcs: list[tuple[object, ...]] = []
    # Renumbered without gaps, because the decoder visits every state number in every frame.
    states = {START_STATE: START_STATE, FINAL_STATE: FINAL_STATE}
    for transition in transitions:
        source = states.setdefault(transition.source, len(states))
        target = states.setdefault(transition.target, len(states))
        arc = (source, target, math.exp(-transition.cost))
        if not transition.phrase:
            arcs.append(arc)
        for phones in transition.pronunciations:
            entry = (transition.phrase, phones, transition.is_name)
            arcs.append((*arc, words.setdefault(entry, str(len(words)))))
    for (_, phones, _), word in words.items():
        decoder.add_word(word, phones, update=False)
    decoder.add_fsg("grammar", decoder.create_fsg("grammar", START_STATE, FINAL_STATE, arcs))
    decoder.activate_search("grammar")
    return {word: entry for entry, word in words.items()}
