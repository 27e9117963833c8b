"""Builds synthetic voice notes. It needs the programs flite and espeak-ng."""

import io
import subprocess
import tomllib
from dataclasses import dataclass
from decimal import Decimal
from itertools import product
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory
from typing import Literal
from uuid import UUID

import av
import numpy as np

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.parsing.transaction import ParsedTransaction
from dueleaf.recognition.speech.audio import SAMPLE_RATE, Samples, decode_audio

UtteranceKind = Literal["command", "unknown name", "unrelated"]

_CUSTOMER_COUNT = 200
# This many customers are stored, and spoken of, by their first name alone.
_FIRST_NAME_CUSTOMER_COUNT = 10
_COMMAND_COUNT = 100
_SIGNAL_TO_NOISE_DECIBELS = 30
_OPUS_BIT_RATE = 24_000


@dataclass(frozen=True)
class Utterance:
    kind: UtteranceKind
    text: str
    voice: str
    expected: ParsedTransaction


def build_utterances(language: str, seed: int) -> tuple[list[KnownCustomer], list[Utterance]]:
    """Return a business's customers, and what its owner says."""
    path = Path(__file__).parent / f"utterances/{language}.toml"
    data = tomllib.loads(path.read_text("utf-8"))
    random = Random(seed)
    first_names, last_names = list(data["first_names"].items()), list(data["last_names"].items())
    full_names = [
        (f"{spoken_first} {spoken_last}", f"{first} {last}")
        for (spoken_first, first), (spoken_last, last) in product(first_names, last_names)
    ]
    short_names = random.sample(first_names, _FIRST_NAME_CUSTOMER_COUNT)
    long_names = random.sample(full_names, _CUSTOMER_COUNT - _FIRST_NAME_CUSTOMER_COUNT)
    customers = {
        spoken_name: KnownCustomer(UUID(int=index), name)
        for index, (spoken_name, name) in enumerate(short_names + long_names)
    }

    def build_command(spoken_name: str) -> tuple[UtteranceKind, str, ParsedTransaction]:
        verb, transaction_type = random.choice(list(data["verbs"].items()))
        number, amount = random.choice(list(data["amounts"].items()))
        customer_id = customers[spoken_name].id if spoken_name in customers else None
        expected = ParsedTransaction(None, customer_id, transaction_type, Decimal(amount))
        return (
            "command" if customer_id else "unknown name",
            f"{spoken_name} {verb} {number}",
            expected,
        )

    names = [
        random.choice(random.choice([short_names, long_names]))[0] for _ in range(_COMMAND_COUNT)
    ]
    for name in data["unknown_names"]:
        names += [
            name,
            f"{name} {random.choice(last_names)[0]}",
            f"{random.choice(first_names)[0]} {name}",
        ]
    sentences = [build_command(name) for name in names]
    sentences += [
        ("unrelated", text, ParsedTransaction())
        for text in data["unrelated_sentences"]
        for _ in range(2)
    ]
    return list(customers.values()), [
        Utterance(
            kind,
            data.get("text_format", "{}").format(text),
            data["voices"][index % len(data["voices"])],
            expected,
        )
        for index, (kind, text, expected) in enumerate(sentences)
    ]


def synthesize_speech(text: str, voice: str) -> bytes:
    """Return `text` as clean WAV. `voice` is "flite:NAME" or "espeak-ng:NAME"."""
    program, voice_name = voice.split(":")
    with TemporaryDirectory() as directory:
        path = Path(directory, "speech.wav")
        arguments = {
            "flite": ["-voice", voice_name, "-o", str(path), "-t", text],
            "espeak-ng": ["-v", voice_name, "-s", "150", "-w", str(path), text],
        }
        subprocess.run([program, *arguments[program]], check=True)
        return path.read_bytes()


def degrade_audio(content: bytes) -> bytes:
    """Return `content` with white noise, as Ogg Opus."""
    samples = np.pad(decode_audio(content), SAMPLE_RATE // 2)
    noise_level = samples.std() / 10 ** (_SIGNAL_TO_NOISE_DECIBELS / 20)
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
