"""Synthesises voice notes. It needs the programs flite and espeak-ng, and MBROLA for its voices."""

import io
import re
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import av
import numpy as np

from dueleaf.recognition.speech.audio import SAMPLE_RATE, Samples, decode_audio

_OPUS_BIT_RATE = 24_000
# Where Debian's packages put the voices.
_MBROLA_DIRECTORY = "/usr/share/mbrola"
# MBROLA replaces a symbol that a voice lacks with silence. hb2 also needs a glottal stop, "?",
# before a vowel that follows no consonant.
_MBROLA_CORRECTIONS = {
    "ar1": [("^R", "r")],
    "ar2": [("^R", "r"), ("^Q", "?")],
    "hb1": [("/", ""), ("^X", "x")],
    "hb2": [("/", ""), ("^r", "R"), (r"(\A|^[aeiou_]\t.*\n)(?=[aeiou]\t)", r"\1?\t20\n")],
}


def synthesize_speech(text: str, voice: str) -> bytes:
    """Return `text` as clean WAV. `voice` is "flite:NAME", "espeak-ng:NAME" or "mbrola:NAME"."""
    program, name = voice.split(":")
    with TemporaryDirectory() as directory:
        path = Path(directory, "speech.wav")
        arguments = {
            "flite": ["-voice", name, "-o", str(path), "-t", text],
            "espeak-ng": ["-v", name, "-s", "150", "-w", str(path), text],
            "mbrola": ["-e", "-v", "0.7", f"{_MBROLA_DIRECTORY}/{name}/{name}", "-", str(path)],
        }
        phones = _build_mbrola_input(text, name) if program == "mbrola" else ""
        subprocess.run(
            [program, *arguments[program]], input=phones.encode(), check=True, capture_output=True
        )
        return path.read_bytes()


def _build_mbrola_input(text: str, name: str) -> str:
    """Return the phones of espeak-ng, one a line, corrected for an Arabic or Hebrew voice."""
    phones = subprocess.check_output(
        ["espeak-ng", "-q", "--pho", "-v", f"mb-{name}", text], text=True, stderr=subprocess.DEVNULL
    )
    for pattern, replacement in _MBROLA_CORRECTIONS[name]:
        phones = re.sub(pattern, replacement, phones, flags=re.MULTILINE)
    # espeak-ng gives these voices vowels of about 35 ms, half as long as a person's.
    return re.sub(
        r"^([aeiou])\t(\d+)",
        lambda vowel: f"{vowel[1]}\t{int(vowel[2]) + 30}",
        phones,
        flags=re.MULTILINE,
    )


def degrade_audio(content: bytes, signal_to_noise_decibels: float) -> bytes:
    """Return `content` with white noise, as Ogg Opus."""
    samples = np.pad(decode_audio(content), SAMPLE_RATE // 2)
    noise_level = samples.std() / 10 ** (signal_to_noise_decibels / 20)
    noisy_samples = samples + np.random.default_rng(0).normal(0, noise_level, len(samples))
    # Halved, so that the noise cannot overflow 16 bits.
    return _encode_opus((noisy_samples / 2).astype(np.int16))


def _encode_opus(samples: Samples) -> bytes:
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="s16", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    output = io.BytesIO()
    with av.open(output, "w", format="ogg") as container:
        stream = container.add_stream(
            "libopus", SAMPLE_RATE, layout="mono", bit_rate=_OPUS_BIT_RATE
        )
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()
