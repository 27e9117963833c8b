"""Finds a cheque's code line, in E-13B or CMC-7, and reads it by correlation with glyphs."""

from dataclasses import dataclass, replace
from functools import cache
from typing import get_args

import cv2
import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from dueleaf.recognition.cheques.glyphs import GLYPH_HEIGHT, GLYPH_PITCH, FontName, load_glyphs
from dueleaf.recognition.text.ink import Array, TextBox, crop_box, merge_boxes, scale_image
from dueleaf.recognition.text.scan import Row

UNREADABLE = "?"

_MAX_CANDIDATE_ROW_COUNT = 4
_MIN_DIGIT_COUNT = 14
_MIN_SYMBOL_COUNT = 2
# In text heights.
_MIN_ROW_WIDTH = 14
_SAMPLE_WIDTH = 8
_STRIP_MARGIN = 10
_STRIP_HEIGHT = 2
_GLYPH_HEIGHTS = np.geomspace(0.62, 1.15, 11)
# In pixels, at the scale of the glyphs.
_TEMPLATE_MARGIN = 2
_TEMPLATE_SHAPE = (GLYPH_HEIGHT + 2 * _TEMPLATE_MARGIN, GLYPH_PITCH)
_BLUR_DEVIATION = 0.8
_BASELINE_WINDOW = 5 * GLYPH_PITCH
_MAX_BASELINE_DISTANCE = 1
_MIN_GLYPH_DISTANCE = 15
_MIN_SPACE_DISTANCE = 1.5 * GLYPH_PITCH
# Relative to the strip's darker glyphs. It keeps the paper's faint pattern from matching.
_MIN_CONTRAST = 0.4
# Correlations. Between the first two, or without a lead over every other character, there is a
# glyph, but it is UNREADABLE.
_MIN_GLYPH_SCORE = 0.45
_CONFIDENT_SCORE = 0.65
_MIN_SCORE_LEAD = 0.03
# Ordinary print scores less.
_MIN_SAMPLE_SCORE = 0.8


@dataclass(frozen=True)
class _Reading:
    """`score` sums each glyph's correlation above _CONFIDENT_SCORE."""

    text: str
    score: float


def find_code_line(ink: Array, rows: list[Row]) -> tuple[str, list[Row]]:
    """Return the code line's text, or "" if there is none, and the other rows."""
    candidate_rows = [
        row for row in rows if sum(run.box.width / run.box.height for run in row) >= _MIN_ROW_WIDTH
    ]
    for row in reversed(candidate_rows[-_MAX_CANDIDATE_ROW_COUNT:]):
        text = _read_boxes(ink, [run.box for run in row])
        digit_count = sum(character.isdigit() for character in text)
        symbol_count = sum(character.isalpha() for character in text)
        if (
            digit_count - text.count(UNREADABLE) >= _MIN_DIGIT_COUNT
            and symbol_count >= _MIN_SYMBOL_COUNT
        ):
            return text, [other for other in rows if other is not row]
    return "", rows


def _read_boxes(ink: Array, boxes: list[TextBox]) -> str:
    """The detector misjudges the glyphs' height, so measure it on a sample of the row."""
    main_box = max(boxes, key=lambda box: box.width)
    text_height = main_box.height
    sample = _crop_strip(ink, main_box, _SAMPLE_WIDTH * text_height, text_height)
    scores = {height: _read_strip(sample, height).score for height in _GLYPH_HEIGHTS * text_height}
    glyph_height = max(scores, key=scores.__getitem__)
    if scores[glyph_height] < _MIN_SAMPLE_SCORE:
        return ""
    row_box = merge_boxes(boxes)
    strip = _crop_strip(ink, row_box, row_box.width + 2 * _STRIP_MARGIN * text_height, text_height)
    return _read_strip(strip, glyph_height).text


def _crop_strip(ink: Array, box: TextBox, width: float, text_height: float) -> Array:
    strip_box = replace(box, width=width, height=_STRIP_HEIGHT * text_height)
    return crop_box(ink, strip_box).astype(np.float32)


def _read_strip(strip: Array, glyph_height: float) -> _Reading:
    """Return the reading in the font that fits best."""
    windows = _extract_windows(_blur_image(scale_image(strip, GLYPH_HEIGHT / glyph_height)))
    norms = _compute_norms(windows)[..., np.newaxis]
    readings = [
        _decode_scores(_select_baseline(windows @ templates / norms), characters)
        for characters, templates in map(_load_templates, get_args(FontName))
    ]
    return max(readings, key=lambda reading: reading.score)


def _blur_image(image: Array) -> Array:
    return cv2.GaussianBlur(image, (0, 0), _BLUR_DEVIATION)


def _extract_windows(strip: Array) -> Array:
    """Return every patch of a template's size, shaped (y, x, pixel)."""
    view = sliding_window_view(strip, _TEMPLATE_SHAPE)
    return view.reshape(*view.shape[:2], -1)


def _compute_norms(windows: Array) -> Array:
    """Return the norm of each patch about its mean."""
    sums = windows @ np.ones(windows.shape[2], np.float32)
    norms = np.sqrt(abs(np.vecdot(windows, windows) - sums**2 / windows.shape[2]))
    return np.asarray(norms.clip(min=max(1, _MIN_CONTRAST * float(np.percentile(norms, 90)))))


@cache
def _load_templates(font_name: FontName) -> tuple[list[str], Array]:
    """Return the characters, and their normalised templates shaped (pixel, character)."""
    characters, templates = [], []
    for character, glyph in load_glyphs(font_name):
        template = _blur_image(np.pad(glyph, ((_TEMPLATE_MARGIN, _TEMPLATE_MARGIN), (0, 0))))
        template = template.ravel() - template.mean()
        characters.append(character)
        templates.append(template / np.linalg.norm(template))
    return characters, np.column_stack(templates)


def _select_baseline(scores: Array) -> Array:
    """Reduce (y, x, character) to (x, character), near the y at which the neighbours match."""
    glyph_scores = cv2.dilate(scores.max(axis=2), np.ones((1, GLYPH_PITCH), np.uint8))
    baseline_ys = cv2.blur(glyph_scores**2, (_BASELINE_WINDOW, 1)).argmax(axis=0)
    distances = abs(np.subtract.outer(np.arange(len(scores)), baseline_ys))
    return np.asarray((scores * (distances <= _MAX_BASELINE_DISTANCE)[..., np.newaxis]).max(axis=0))


def _decode_scores(scores: Array, characters: list[str]) -> _Reading:
    """`scores` holds correlations, shaped (x, character)."""
    text, total_score, previous_x = "", 0.0, 0
    for x in _find_peaks(scores.max(axis=1)):
        runner_up_score, score = np.sort(scores[x])[-2:]
        is_confident = score >= max(_CONFIDENT_SCORE, runner_up_score + _MIN_SCORE_LEAD)
        text += " " if x - previous_x >= _MIN_SPACE_DISTANCE else ""
        text += characters[scores[x].argmax()] if is_confident else UNREADABLE
        total_score += max(0, score - _CONFIDENT_SCORE)
        previous_x = x
    return _Reading(text.strip(), total_score)


def _find_peaks(scores: Array) -> list[int]:
    """Return the x of each glyph. Of two that overlap, the better match stays."""
    remaining = scores.copy()
    peaks = []
    while remaining[x := int(remaining.argmax())] >= _MIN_GLYPH_SCORE:
        peaks.append(x)
        remaining[max(0, x - _MIN_GLYPH_DISTANCE + 1) : x + _MIN_GLYPH_DISTANCE] = 0
    return sorted(peaks)
