"""Makes the silences of a recording like those that the acoustic models were trained on."""

import numpy as np

from dueleaf.recognition.speech.audio import SAMPLE_RATE, Samples

_FRAME_LENGTH = SAMPLE_RATE // 50
# 0.3 s of silence stays on each side of speech.
_MARGIN_FRAME_COUNT = 15
# A frame is speech if its level exceeds this share of the loudest frame's.
_MIN_RELATIVE_LEVEL = 0.05
# A recording is steady noise if its loudest frame is within this ratio of its quietest tenth.
_MAX_NOISE_LEVEL_RATIO = 1.5
# 60 dB below the recording's level.
_RELATIVE_NOISE_LEVEL = 0.001


def shorten_silences(samples: Samples) -> Samples:
    """Long silences cost decoding time and skew the decoder's level normalisation.

    Steady noise counts as silence, since the models would hear a short number in it.
    """
    frames = np.pad(samples, (0, -len(samples) % _FRAME_LENGTH)).reshape(-1, _FRAME_LENGTH)
    levels = frames.std(axis=1)
    if levels.max() <= _MAX_NOISE_LEVEL_RATIO * np.quantile(levels, 0.1):
        return samples[:0]
    is_speech = levels > _MIN_RELATIVE_LEVEL * levels.max()
    window = np.ones(2 * _MARGIN_FRAME_COUNT + 1)
    is_near_speech = np.convolve(is_speech, window)[_MARGIN_FRAME_COUNT:-_MARGIN_FRAME_COUNT] > 0
    return frames[is_near_speech].ravel()


def add_noise_floor(samples: Samples) -> Samples:
    """A noise gate leaves exact zeros between sounds, which match no phone."""
    noise = np.random.default_rng(0).normal(0, _RELATIVE_NOISE_LEVEL * samples.std(), len(samples))
    limits = np.iinfo(np.int16)
    return np.clip(samples + noise, limits.min, limits.max).astype(np.int16)
