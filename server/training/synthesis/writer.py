"""Renders text as one person, or one printer, would write it across a page."""

from functools import lru_cache
from random import Random

import cv2
import numpy as np
from PIL import Image, ImageDraw
from PIL.ImageFont import FreeTypeFont
from skimage.morphology import skeletonize

from dueleaf.recognition.text import alphabet
from dueleaf.recognition.text.ink import Array
from training.synthesis.fonts import CATALOG, LANGUAGES, FontLibrary, Style, get_stem, has_glyph
from training.synthesis.glyphs import (
    BASELINE,
    STRIP_HEIGHT,
    STROKES,
    draw_scanned_digit,
    draw_stroked_glyph,
    trim_strip,
)

# Handwriting does not tell the Arabic separators from a comma, so they share its class.
SEPARATOR_LABELS = str.maketrans("٫٬", ",,")
MAX_DOT_SIZE = 8


@lru_cache(maxsize=40_000)
def draw_string(font: FreeTypeFont, text: str) -> Array:
    image = Image.new("L", (60 * len(text) + 60, STRIP_HEIGHT))
    direction = "rtl" if alphabet.is_right_to_left(text) else "ltr"
    ImageDraw.Draw(image).text((20, BASELINE), text, 255, font, "ls", direction=direction)
    return trim_strip(np.asarray(image)).copy()


def join_strips(strips: list[Array], gaps: list[int]) -> Array:
    """Join strips left to right. A negative gap makes neighbours overlap."""
    width = sum(strip.shape[1] + abs(gap) for strip, gap in zip(strips, gaps, strict=True))
    joined = np.zeros((STRIP_HEIGHT, width), np.uint8)
    left = 0
    for strip, gap in zip(strips, gaps, strict=True):
        region = joined[:, left : left + strip.shape[1]]
        np.maximum(region, strip, out=region)
        left += max(1, strip.shape[1] + gap)
    return trim_strip(joined)


def find_dots(strip: Array) -> list[list[int]]:
    _, _, statistics, centers = cv2.connectedComponentsWithStats((strip > 40).astype(np.uint8))
    is_dot = statistics[:, [cv2.CC_STAT_WIDTH, cv2.CC_STAT_HEIGHT]].max(axis=1) <= MAX_DOT_SIZE
    return [[round(x), round(y)] for x, y in centers[is_dot]]


def detect_language(word: str) -> str:
    if any("\u0600" <= character <= "\u06ff" for character in word):
        return "ar"
    return "he" if alphabet.is_right_to_left(word) else "en"


class Writer:
    def __init__(
        self, random: Random, library: FontLibrary, style: Style, scanned_digits: dict[str, Array]
    ) -> None:
        self.random = random
        self.library = library
        self.style: Style = style
        self.fonts = {code: library.choose_font(random, code, style) for code in LANGUAGES}
        # Arabic and Hebrew fonts have Western digits of their own.
        self.digit_language = (
            random.choices(LANGUAGES, [70, 8, 22])[0] if library.is_training else "en"
        )
        self.fallback_font = library.get_fallback_font()
        self.scanned_digits = scanned_digits
        self.is_handwriting = style == "handwriting"
        self.irregularity = random.uniform(0.1, 1) if self.is_handwriting else 0
        self.slant = random.gauss(0.03, 0.17) if self.is_handwriting else 0
        self.stretch = random.uniform(0.8, 1.25)
        self.pen_width = random.choice([1, 2, 2, 3, 4]) if self.is_handwriting else 3
        self.uses_round_pen = self.is_handwriting and random.random() < 0.45
        self.separates_letters = self.is_handwriting and random.random() < 0.4
        self.letter_gap = random.triangular(-1, 11, 2) if self.is_handwriting else 3
        self.word_gap = self.letter_gap + random.uniform(8, 26 if self.is_handwriting else 14)
        self.capital_scale = random.uniform(1, 1.4) if self.is_handwriting else 1
        sources = ["font", "font", "scan", "stroke"]
        self.glyph_source = (
            random.choice(sources) if self.is_handwriting and library.is_training else "font"
        )

    def write_text(self, text: str) -> tuple[Array, str]:
        """Return the tightly cropped ink mask of text, and its label in left-to-right order."""
        if get_stem(self.fonts["en"]) in CATALOG["capitals_only"]:
            text = "".join(c for c in text.upper() if c in f"{alphabet.ALPHABET}٫٬") or "A"
        words = text.split()[::-1] if alphabet.is_right_to_left(text) else text.split()
        gaps = [round(self.word_gap * self.random.uniform(0.8, 1.25)) for _ in words]
        mask = self.distort_strip(join_strips([self.draw_word(word) for word in words], gaps))
        left, top, width, height = cv2.boundingRect((mask > 40).astype(np.uint8))
        label = " ".join(alphabet.reverse_if_right_to_left(word) for word in words)
        mask = mask[top : top + max(height, 1), left : left + max(width, 1)]
        return mask, label.translate(SEPARATOR_LABELS)

    def draw_word(self, word: str) -> Array:
        language = detect_language(word)
        is_number = not any(character.isalpha() for character in word)
        font = self.fonts[self.digit_language if is_number and language == "en" else language]
        is_covered = all(has_glyph(font, character) for character in word)
        if language == "ar" and not is_number:
            return draw_string(font if is_covered else self.find_arabic_font(word), word)
        if is_covered and not self.separates_letters and not any(map(self.is_stroked, word)):
            return draw_string(font, word)
        characters = alphabet.reverse_if_right_to_left(word)
        glyphs = [
            self.perturb_glyph(self.draw_glyph(font, character), character)
            for character in characters
        ]
        gaps = [round(self.random.gauss(self.letter_gap, 1.6 * self.irregularity)) for _ in word]
        # A dot that touches its neighbour would leave the label unreadable.
        if is_number and any(character in ".,٠٫٬" for character in word):
            gaps = [max(gap, 3) for gap in gaps]
        return join_strips(glyphs, gaps)

    def find_arabic_font(self, word: str) -> FreeTypeFont:
        """Arabic letters join, so one font must have every letter of the word."""
        fonts = (self.library.choose_font(self.random, "ar", self.style) for _ in range(20))
        matches = (font for font in fonts if all(has_glyph(font, letter) for letter in word))
        return next(matches, self.fallback_font)

    def is_stroked(self, character: str) -> bool:
        sources = ("stroke",) if character.isalpha() else ("stroke", "scan")
        return self.glyph_source in sources and character in STROKES

    def draw_glyph(self, font: FreeTypeFont, character: str) -> Array:
        if self.glyph_source == "scan" and character in self.scanned_digits:
            return draw_scanned_digit(self.random, self.scanned_digits[character])
        if self.is_stroked(character):
            return draw_stroked_glyph(self.random, character, self.pen_width)
        return draw_string(font if has_glyph(font, character) else self.fallback_font, character)

    def perturb_glyph(self, glyph: Array, character: str) -> Array:
        angle, log_scale, shift = (self.random.gauss(0, self.irregularity) for _ in range(3))
        center = (glyph.shape[1] / 2, BASELINE - 12)
        scale = np.exp(0.1 * log_scale) * (self.capital_scale if character.isupper() else 1)
        transform = cv2.getRotationMatrix2D(center, 5 * angle, scale)
        transform[:, 2] += np.array([12, 1.4 * shift])
        return trim_strip(cv2.warpAffine(glyph, transform, (glyph.shape[1] + 24, STRIP_HEIGHT)))

    def distort_strip(self, strip: Array) -> Array:
        if not self.is_handwriting:
            return strip
        strip = cv2.copyMakeBorder(strip, 0, 0, 16, 16, cv2.BORDER_CONSTANT)
        # Thin fonts and thinning would otherwise leave a decimal point invisible.
        dot_centers = find_dots(strip)
        if self.uses_round_pen:
            # A ballpoint draws a line of constant width, unlike most fonts.
            skeleton = skeletonize(strip > 70).astype(np.uint8) * 255
            blurred = cv2.GaussianBlur(skeleton, (0, 0), 0.2 + 0.25 * self.pen_width)
            strip = cv2.convertScaleAbs(blurred, alpha=max(self.pen_width, 1.3))
        for center in dot_centers:
            cv2.circle(strip, center, 2, 255, -1)
        rows, columns = np.mgrid[:STRIP_HEIGHT, : strip.shape[1]].astype(np.float32)
        columns += self.slant * (rows - BASELINE) + self.create_displacement(strip.shape[1])
        rows += self.create_displacement(strip.shape[1])
        return cv2.remap(strip, columns, rows, cv2.INTER_LINEAR)

    def create_displacement(self, width: int) -> Array:
        generator = np.random.default_rng(self.random.getrandbits(32))
        grid = generator.normal(0, 1.7 * self.irregularity, (6, width // 15 + 2)).astype(np.float32)
        return cv2.resize(grid, (width, STRIP_HEIGHT), interpolation=cv2.INTER_CUBIC)
