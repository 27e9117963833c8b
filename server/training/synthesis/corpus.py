"""The fonts, names and scanned digits of one split."""

from pathlib import Path
from random import Random

from training.synthesis.fonts import LANGUAGES, FontLibrary, Split, Style
from training.synthesis.glyphs import load_mnist_digits
from training.synthesis.vocabulary import NameSource
from training.synthesis.writer import Writer


class Corpus:
    def __init__(self, data_directory: Path, split: Split) -> None:
        self.fonts = FontLibrary(data_directory, split)
        self.names = {language: NameSource(language, split) for language in LANGUAGES}
        self.scanned_digits = load_mnist_digits(data_directory) if split == "training" else {}

    def create_writer(self, random: Random, style: Style) -> Writer:
        return Writer(random, self.fonts, style, self.scanned_digits)
