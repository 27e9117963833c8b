"""Runs the network that classifies the phones of speech. training/speech/ has its data."""

from functools import cache
from typing import Any

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from dueleaf.recognition.networks import run_network
from dueleaf.recognition.speech.audio import SAMPLE_RATE, Samples

# The network's output between two phones.
BLANK = "_"
_ENGLISH_PHONES = (
    "AA AE AH AO AW AY B CH D DH EH ER EY F G HH IH IY JH K L M N NG OW OY P R S SH T TH UH UW V W "
    "Y Z ZH"
)
# KH is the sound of خ and ח.
PHONES = [BLANK, *_ENGLISH_PHONES.split(), "KH"]
BAND_COUNT = 64

# 25 ms windows, 10 ms apart.
_WINDOW_LENGTH, _HOP_LENGTH, _FFT_LENGTH = 400, 160, 512
# In hertz.
_MIN_FREQUENCY, _MAX_FREQUENCY = 60, 7600
# The network makes fewer errors when averaged over a lower, the same and a higher voice.
_FREQUENCY_SCALES = (0.94, 1, 1.07)

Matrix = NDArray[Any]


def compute_phone_costs(samples: Samples) -> Matrix:
    """Return the negative log-probability of each of PHONES, with one row for each 30 ms."""
    spectrograms = (compute_spectrogram(samples, scale) for scale in _FREQUENCY_SCALES)
    outputs = [run_network("phone_network", spectrogram)[0] for spectrogram in spectrograms]
    return np.asarray(-np.mean(outputs, axis=0))


def compute_spectrogram(samples: Samples, frequency_scale: float = 1) -> Matrix:
    """Return the logarithm of the power in each mel band, with one row for each 10 ms."""
    windows = sliding_window_view(np.pad(samples, _WINDOW_LENGTH), _WINDOW_LENGTH)[::_HOP_LENGTH]
    power = np.abs(np.fft.rfft(windows * np.hanning(_WINDOW_LENGTH), _FFT_LENGTH)) ** 2
    return np.asarray(np.log1p(power @ _build_mel_filters(frequency_scale).T))


@cache
def _build_mel_filters(frequency_scale: float) -> Matrix:
    # The mel scale is logarithmic in the frequency plus 700 Hz.
    edges = np.geomspace(_MIN_FREQUENCY + 700, _MAX_FREQUENCY + 700, BAND_COUNT + 2) - 700
    frequencies = np.fft.rfftfreq(_FFT_LENGTH, 1 / SAMPLE_RATE) * frequency_scale
    triangles = sliding_window_view(edges, 3)
    return np.array([np.interp(frequencies, triangle, [0, 1, 0]) for triangle in triangles])
