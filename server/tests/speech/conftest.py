import io
import wave
from pathlib import Path

import numpy as np
import pytest

from dueleaf.recognition.speech.audio import SAMPLE_RATE

VOICE_DIRECTORY = Path(__file__).parents[3] / "fixtures/voice"


@pytest.fixture
def read_voice_note():
    return lambda file_name: (VOICE_DIRECTORY / file_name).read_bytes()


@pytest.fixture
def encode_wav():
    def encode(samples):
        output = io.BytesIO()
        with wave.open(output, "wb") as writer:
            writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
            writer.writeframes(samples.astype(np.int16).tobytes())
        return output.getvalue()

    return encode
