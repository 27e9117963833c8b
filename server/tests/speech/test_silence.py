import numpy as np
import pytest

from dueleaf.recognition.speech.audio import decode_audio
from dueleaf.recognition.speech.silence import has_loud_background


@pytest.mark.parametrize(("signal_to_noise_decibels", "expected"), [(30, False), (10, True)])
def test_background_is_loud_only_at_a_low_signal_to_noise_ratio(
    read_voice_note, signal_to_noise_decibels, expected
):
    speech = decode_audio(read_voice_note("sam-took-250.wav")) / 2
    noise_level = speech.std() / 10 ** (signal_to_noise_decibels / 20)
    noise = np.random.default_rng(0).normal(0, noise_level, len(speech))

    assert has_loud_background((speech + noise).astype(np.int16)) is expected
