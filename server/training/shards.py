"""The samples that `training.generate` writes and `training.train` reads."""

from dataclasses import dataclass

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
