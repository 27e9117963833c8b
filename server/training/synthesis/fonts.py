"""Loads the fonts that fonts.toml lists, scaled to a common text height."""

import tomllib
from functools import cache
from pathlib import Path
from random import Random
from typing import Literal

from PIL import ImageFont
from PIL.ImageFont import FreeTypeFont

Split = Literal["training", "held_out"]
Style = Literal["print", "handwriting"]

LANGUAGES = ("en", "ar", "he")
CATALOG = tomllib.loads(Path(__file__).with_name("fonts.toml").read_text(encoding="utf-8"))
FONT_SUFFIXES = {".ttf", ".otf", ".pfa", ".woff"}
# A text, and the height in pixels to which it is scaled.
SIZE_REFERENCES = {"en": ("Hanked", 29), "ar": ("الحرير", 39), "he": ("אבהםמש", 24)}


@cache
def load_font(path: Path, reference_text: str, height: int) -> FreeTypeFont:
    _, top, _, bottom = ImageFont.truetype(path, 100).getmask(reference_text).getbbox()
    return ImageFont.truetype(path, round(100 * height / (bottom - top)))


@cache
def has_glyph(font: FreeTypeFont, character: str) -> bool:
    if "٠" <= character <= "٩" and get_stem(font) in CATALOG["persian_digits"]:
        return False
    glyph = bytes(font.getmask(character))
    return any(glyph) and glyph != bytes(font.getmask("\U000f0123"))


def get_stem(font: FreeTypeFont) -> str:
    return Path(str(font.path)).stem


class FontLibrary:
    def __init__(self, data_directory: Path, split: Split) -> None:
        paths = sorted(path for path in data_directory.rglob("*") if path.suffix in FONT_SUFFIXES)
        self.paths = {path.stem: path for path in reversed(paths) if path.is_file()}
        self.is_training = split == "training"
        self.groups: dict[str, dict[str, list[str]]] = CATALOG[split]

    def choose_font(self, random: Random, language: str, style: Style) -> FreeTypeFont:
        stems = self.groups[language][style]
        if style == "handwriting" and random.random() < (0.65 if language == "he" else 0.3):
            stems = self.groups[language].get("cursive", stems)
        return load_font(self.paths[random.choice(stems)], *SIZE_REFERENCES[language])

    def get_fallback_font(self) -> FreeTypeFont:
        return load_font(self.paths["DejaVuSans"], *SIZE_REFERENCES["en"])
