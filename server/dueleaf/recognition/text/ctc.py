"""Decodes CTC output. `frames` holds one row of class probabilities per frame; class 0 is blank."""

import math
from collections import defaultdict
from collections.abc import Sequence
from heapq import nlargest

import numpy as np

from dueleaf.recognition.text.alphabet import BLANK, encode_text
from dueleaf.recognition.text.ink import Array

_BEAM_WIDTH = 16
_MIN_CLASS_PROBABILITY = 0.001


def decode_best_path(frames: Array, characters: str) -> tuple[str, list[int], float]:
    """Return the likeliest path's text, each character's frame index, and its log-probability."""
    classes = BLANK + characters
    probabilities = frames[:, encode_text(classes)]
    path = probabilities.argmax(axis=1)
    indexes = np.flatnonzero((path != 0) & (np.diff(path, prepend=0) != 0)).tolist()
    log_probability = float(np.log(probabilities.max(axis=1)).sum())
    return "".join(classes[path[index]] for index in indexes), indexes, log_probability


def search_readings(frames: Array, characters: str) -> dict[str, float]:
    """Return the likeliest texts over `characters` with their probabilities, by beam search."""
    classes = BLANK + characters
    # A state is a text and the class of its last frame.
    beam = {("", BLANK): 1.0}
    for frame in frames[:, encode_text(classes)]:
        extended: dict[tuple[str, str], float] = defaultdict(float)
        for index in np.flatnonzero(frame >= _MIN_CLASS_PROBABILITY):
            character = classes[index]
            for (text, last_character), probability in beam.items():
                suffix = "" if character in (BLANK, last_character) else character
                extended[text + suffix, character] += probability * float(frame[index])
        beam = dict(nlargest(_BEAM_WIDTH, extended.items(), key=lambda item: item[1]))
    readings: dict[str, float] = defaultdict(float)
    for (text, _), probability in beam.items():
        readings[text] += probability
    return readings


def compute_log_likelihood(frames: Array, labels: Sequence[int]) -> float:
    """Return log P(labels | frames), summed over every alignment."""
    states = np.zeros(2 * len(labels) + 1, int)
    states[1::2] = labels
    can_skip_blank = states[2:] != states[:-2]
    forward = np.zeros(len(states))
    forward[0] = 1
    for emissions in frames[:, states]:
        previous = forward.copy()
        forward[1:] += previous[:-1]
        forward[2:] += previous[:-2] * can_skip_blank
        forward *= emissions
    likelihood = forward[-2:].sum()
    return math.log(likelihood) if likelihood else -math.inf
