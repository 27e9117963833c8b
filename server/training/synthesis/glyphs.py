"""Glyphs that come from no font: MNIST's real handwriting, and randomly perturbed pen paths."""

import json
import tomllib
from pathlib import Path
from random import Random

import cv2
import numpy as np

from dueleaf.recognition.text.ink import Array, scale_image

# Every glyph and word is drawn on a strip of this height, so that strips join side by side.
STRIP_HEIGHT = 88
BASELINE = 56
DIGIT_HEIGHT = 29
# The rest of each class is reserved for evaluation.
MNIST_TRAINING_FRACTION = 0.79

STROKES: dict[str, list[str]] = tomllib.loads(
    Path(__file__).with_name("strokes.toml").read_text(encoding="utf-8")
)


def load_mnist_digits(data_directory: Path) -> dict[str, Array]:
    digits = {}
    for path in sorted(data_directory.glob("mnist*/package/src/digits/?.json")):
        pixels = np.array(json.loads(path.read_bytes())["data"]).reshape(-1, 28, 28)
        training_count = int(len(pixels) * MNIST_TRAINING_FRACTION)
        digits[path.stem] = (pixels[:training_count] * 255).astype(np.uint8)
    return digits


def trim_strip(strip: Array) -> Array:
    left, _, width, _ = cv2.boundingRect(cv2.inRange(strip, np.array(40), np.array(255)))
    return strip[:, left : left + max(width, 1)]


def draw_scanned_digit(random: Random, images: Array) -> Array:
    # MNIST centres a digit of 20 pixels in a square of 28.
    digit = scale_image(images[random.randrange(len(images))], DIGIT_HEIGHT / 20)
    top = BASELINE - (DIGIT_HEIGHT + len(digit)) // 2
    return trim_strip(np.pad(digit, ((top, STRIP_HEIGHT - top - len(digit)), (0, 0))))


def draw_stroked_glyph(random: Random, character: str, pen_width: int) -> Array:
    strip = np.zeros((STRIP_HEIGHT, 56), np.uint8)
    curves = [curve.split() for curve in random.choice(STROKES[character]).split("|")]
    deviation = 0.12 if character in ".٠" else 0.36
    # A point that two curves share moves once, which keeps them joined.
    positions = {
        point: [random.gauss(float(value), deviation) for value in point.split(",")]
        for curve in curves
        for point in curve
    }
    scale = np.array([random.uniform(0.75, 1.45), 1]) * DIGIT_HEIGHT / 10
    for curve in curves:
        points = np.array([positions[point] for point in curve]) * scale
        points += (10, BASELINE - DIGIT_HEIGHT)
        path = cv2.resize(points, (2, 6 * len(points)), interpolation=cv2.INTER_CUBIC)
        cv2.polylines(strip, [(path * 16).astype(np.int32)], False, 255, pen_width, cv2.LINE_AA, 4)
    return trim_strip(strip)
