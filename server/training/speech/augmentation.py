"""Varies a stored spectrogram as another speaker, room and microphone would."""

from random import Random

import cv2
import numpy as np

from dueleaf.recognition.speech.phone_network import BAND_COUNT, Matrix

# 300 ms.
_REVERBERATION_FRAME_COUNT = 30


def augment_spectrogram(
    random: Random, spectrogram: Matrix, other_spectrogram: Matrix, frame_count: int
) -> Matrix:
    """Return `frame_count` frames. `other_spectrogram` is speech for the background."""
    levels = _warp_spectrogram(random, spectrogram, frame_count)
    if random.random() < 0.2:
        # As a codec with a low bit rate does.
        levels = cv2.GaussianBlur(
            levels, (7, 7), random.uniform(0.3, 1.3), sigmaY=random.uniform(0.3, 1.5)
        )
    power = np.exp(levels)
    power /= power.mean()
    if random.random() < 0.3:
        power = _add_reverberation(random, power)
    if random.random() < 0.55:
        power += _create_noise(random, frame_count) * _convert_to_power_ratio(
            -random.uniform(6, 45)
        )
    if random.random() < 0.15:
        speech = np.exp(np.resize(other_spectrogram[::-1], power.shape), dtype=np.float32)
        speech = _add_reverberation(random, speech)
        power += speech / speech.mean() * _convert_to_power_ratio(-random.uniform(14, 35))
    return np.log(power, dtype=np.float32) + _create_frequency_response(random)


def _convert_to_power_ratio(decibels: float) -> float:
    return float(10 ** (decibels / 10))


def _create_curve(random: Random, point_count: int, length: int) -> Matrix:
    """Return a line through normally distributed points."""
    points = [random.gauss() for _ in range(point_count)]
    curve = np.interp(np.linspace(0, point_count - 1, length), range(point_count), points)
    return curve.astype(np.float32)


def _warp_spectrogram(random: Random, spectrogram: Matrix, frame_count: int) -> Matrix:
    """Change the tempo, and the frequencies as a longer or shorter vocal tract does."""
    bands = np.arange(BAND_COUNT, dtype=float)
    bands += random.uniform(-3.2, 3.2) * -np.expm1(-bands / 22)
    bands += 0.4 * _create_curve(random, 5, BAND_COUNT)
    times = np.exp(0.18 * _create_curve(random, 2 + frame_count // 20, frame_count)).cumsum()
    times *= (len(spectrogram) - 1) / times[-1]
    band_map, time_map = np.meshgrid(bands.astype(np.float32), times)
    return cv2.remap(
        spectrogram.astype(np.float32),
        band_map,
        time_map,
        cv2.INTER_LINEAR,
        borderMode=cv2.BORDER_REPLICATE,
    )


def _add_reverberation(random: Random, power: Matrix) -> Matrix:
    kernel = random.uniform(0.45, 0.82) ** np.arange(_REVERBERATION_FRAME_COUNT)[::-1]
    kernel *= random.uniform(0.02, 0.8) / kernel.sum()
    kernel[-1] = 1
    anchor = (0, _REVERBERATION_FRAME_COUNT - 1)
    return cv2.sepFilter2D(
        power, -1, np.ones(1), kernel, anchor=anchor, borderType=cv2.BORDER_REPLICATE
    )


def _create_noise(random: Random, frame_count: int) -> Matrix:
    generator = np.random.default_rng(random.getrandbits(32))
    # The power of noise varies more in the narrow low bands.
    deviations = np.linspace(0.9, 0.4, BAND_COUNT, dtype=np.float32)
    noise = generator.standard_normal((frame_count, BAND_COUNT), np.float32) * deviations
    noise += np.linspace(0, random.uniform(-7, 3), BAND_COUNT, dtype=np.float32)
    noise += 0.7 * _create_curve(random, 8, BAND_COUNT)
    noise += (
        random.random() ** 2 * _create_curve(random, 2 + frame_count // 12, frame_count)[:, None]
    )
    power: Matrix = np.exp(noise)
    power /= power.mean()
    return power


def _create_frequency_response(random: Random) -> Matrix:
    """Return the logarithm of each band's gain. Some microphones lack the high or low bands."""
    response = 0.9 * _create_curve(random, 6, BAND_COUNT)
    bands = np.arange(BAND_COUNT, dtype=np.float32)
    if random.random() < 0.2:
        response -= np.clip((bands - random.uniform(43, 62)) * 3, 0, random.uniform(6, 20))
    if random.random() < 0.2:
        response -= np.maximum(random.uniform(2, 9) - bands, 0) * 0.7
    return response
