"""Reads digits in printed boxes again, without the boxes' lines, which pass for "1" and "/"."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

import cv2
import numpy as np

from dueleaf.recognition.cheques.numbers import MAX_BOX_GAP, group_numbers
from dueleaf.recognition.text.detection import Detection
from dueleaf.recognition.text.ink import Array, TextBox, crop_box, scale_image
from dueleaf.recognition.text.scan import Row, TextRun, read_run
from dueleaf.recognition.text.words import Word, merge_into_number

_BOX_COUNTS = (8, 6)
_MIN_DIGIT_COUNT = 4
# In text heights. The detector may miss the first and last boxes.
_SEARCH_MARGIN = 5
_VERTICAL_MARGIN = 0.6
# In pixels, with the text scaled to _TEXT_HEIGHT.
_TEXT_HEIGHT = 32
_BOX_WIDTHS = np.arange(22, 72, 0.25)
_LINE_RADIUS = 3
_DIGIT_MARGIN = 2
# Smaller text is fine print. In pixels of the photo.
_MIN_TEXT_HEIGHT = 10
# A line has at least this darkness, of 255, over all but this percentage of its length.
_MIN_LINE_DARKNESS = 10
_LINE_GAP_PERCENTAGE = 25
# Relative to the darkest pixel or line. Anything fainter is the paper's pattern.
_MIN_STROKE_DARKNESS = 0.4


def reread_boxed_digits(ink: Array, rows: list[Row]) -> list[Row]:
    """Return `rows`, with one run for the digits of each row of boxes."""
    return [_reread_row(ink, row) for row in rows]


def _reread_row(ink: Array, row: Row) -> Row:
    for number in group_numbers(row, MAX_BOX_GAP):
        may_be_boxed = (
            number.digit_count >= _MIN_DIGIT_COUNT and number.box.height >= _MIN_TEXT_HEIGHT
        )
        if may_be_boxed and (boxed_run := _read_boxes(ink, number.box)):
            other_runs = [run for run in row if set(run.words).isdisjoint(number.words)]
            return sorted([*other_runs, boxed_run], key=lambda run: run.box.center_x)
    return row


def _read_boxes(ink: Array, text_box: TextBox) -> TextRun | None:
    for box_count in _BOX_COUNTS:
        grid = _find_grid(ink, text_box, box_count)
        if grid and (words := _read_cells(_cut_cells(ink, grid, box_count))):
            left = grid.center_x - grid.width / 2
            word = replace(merge_into_number(words), left=left, right=left + grid.width)
            return TextRun(grid, [word], detection_logit=0, strike_logit=0)
    return None


def _find_grid(ink: Array, box: TextBox, box_count: int) -> TextBox | None:
    """Return `box` stretched between the first and the last of evenly spaced vertical lines."""
    scale = _TEXT_HEIGHT / box.height
    strip = scale_image(crop_box(ink, box.add_margins(_SEARCH_MARGIN, 0)), scale)
    kernel = np.ones((1, 2 * _LINE_RADIUS + 1), np.uint8)
    thin_strokes = cv2.morphologyEx(strip, cv2.MORPH_TOPHAT, kernel)
    darkness = np.percentile(thin_strokes, _LINE_GAP_PERCENTAGE, axis=0)
    xs = _fit_lines(darkness, box_count + 1)
    # One line may be faint.
    if np.sum(darkness[xs] >= _MIN_LINE_DARKNESS) < box_count:
        return None
    offset_x, offset_y = (xs.mean() - len(darkness) / 2) / scale * box.get_axes()[0]
    width = np.ptp(xs) / scale
    return TextBox(box.center_x + offset_x, box.center_y + offset_y, width, box.height, box.angle)


def _fit_lines(darkness: Array, line_count: int) -> Array:
    """Return the evenly spaced indexes at which `darkness` is most consistently high."""
    offsets = np.outer(_BOX_WIDTHS, np.arange(line_count)).round().astype(int)
    grids = np.add.outer(np.arange(len(darkness) // 2), offsets).reshape(-1, line_count)
    grids = grids[grids[:, -1] < len(darkness)]
    return np.asarray(grids[np.log1p(darkness)[grids].sum(axis=1).argmax()])


def _cut_cells(ink: Array, grid: TextBox, box_count: int) -> list[Array]:
    """Return the inside of each box, or nothing unless lines run above and below `grid`."""
    crop = crop_box(ink, grid.add_margins(0, _VERTICAL_MARGIN))
    strip = scale_image(crop, _TEXT_HEIGHT / grid.height)
    # Thickening makes a slightly tilted line fill a whole row of pixels.
    thickened = cv2.dilate(strip, np.ones((2 * _LINE_RADIUS - 1, 1), np.uint8))
    darkness = np.percentile(thickened, _LINE_GAP_PERCENTAGE, axis=1)
    min_darkness = max(_MIN_LINE_DARKNESS, _MIN_STROKE_DARKNESS * np.ptp(darkness))
    line_ys = np.flatnonzero(darkness >= np.median(darkness) + min_darkness)
    ys_above, ys_below = line_ys[line_ys < len(strip) / 2], line_ys[line_ys >= len(strip) / 2]
    if not (ys_above.size and ys_below.size):
        return []
    xs = np.linspace(0, strip.shape[1], box_count + 1).round().astype(int)
    # The ends of a tilted line reach into the outer boxes.
    strokes = cv2.morphologyEx(strip, cv2.MORPH_TOPHAT, np.ones((1, xs[1]), np.uint8))
    return [
        strokes[ys_above[-1] : ys_below[0], left + _LINE_RADIUS : right - _LINE_RADIUS]
        for left, right in pairwise(xs)
    ]


def _read_cells(cells: list[Array]) -> list[Word]:
    """Move the digits together, as the readers know them."""
    if not cells:
        return []
    digits = []
    for cell in cells:
        left, _, width, _ = _locate_strokes(cell)
        digits.append(np.pad(cell[:, left : left + width], ((0, 0), (_DIGIT_MARGIN,) * 2)))
    image = np.hstack(digits)
    left, top, width, height = _locate_strokes(image)
    box = TextBox(left + width / 2, top + height / 2, width, height, angle=0)
    return read_run(image, Detection(box, text_logit=0, strike_logit=0)).words


def _locate_strokes(image: Array) -> Sequence[int]:
    return cv2.boundingRect((image >= _MIN_STROKE_DARKNESS * image.max()).astype(np.uint8))
