"""The samples that the `generate` modules write and `training.train` reads."""

import pickle
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from dueleaf.recognition.text.ink import Array
from training.synthesis.sheet import Field

PATCH_SIZE = 192


@dataclass(frozen=True)
class Crop:
    """One run of text, for the reader."""

    image: Array
    label: str
    is_struck: bool


@dataclass(frozen=True)
class Patch:
    """A square of a page with the fields that it shows, for the detector."""

    image: Array
    fields: list[Field]


@dataclass(frozen=True)
class Clip:
    """A recording and its phones, for the phone network."""

    spectrogram: Array
    phones: list[str]


def write_shard(path: Path, samples: Sequence[Crop | Patch | Clip]) -> None:
    # The rename keeps a running trainer from reading half a shard.
    partial_path = path.with_suffix(".partial")
    partial_path.write_bytes(pickle.dumps(samples))
    partial_path.rename(path)
