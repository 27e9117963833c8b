import io
import wave

import numpy as np
import pytest

from dev.fixtures import read_fixture
from dueleaf.recognition.speech.audio import SAMPLE_RATE


@pytest.fixture
def read_voice_note():
    return lambda file_name: read_fixture(f"voice/{file_name}")


@pytest.fixture
def encode_wav():
    def encode(samples):
        output = io.BytesIO()
        with wave.open(output, "wb") as writer:
            writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
            writer.writeframes(samples.astype(np.int16).tobytes())
        return output.getvalue()

    return encode
