"""Finds the runs of text in an ink image.

For each cell, the detector gives five values: a logit that the cell lies on the centre band of a
run, a logit that the run is struck out, log(height / 16), 10 * angle, and the distance in cells
down to the run's centre line.
"""

import math
from dataclasses import dataclass, replace

import cv2
import numpy as np

from dueleaf.recognition.networks import run_network
from dueleaf.recognition.text.ink import NETWORK_STRIDE, Array, TextBox, fit_box, scale_image

# All in pixels. The detector is most accurate near _PREFERRED_TEXT_HEIGHT.
_FIRST_PASS_SIDE = 1000
_MAX_SIDE = 2200
_PREFERRED_TEXT_HEIGHT = 18
_INPUT_SIZE_MULTIPLE = 16

_MIN_CELL_COUNT = 2
_MIN_PEAK_LOGIT = 1.0
# Bounds the time spent on a photo of dense print or of a texture.
_MAX_DETECTION_COUNT = 400
# A run below both limits is show-through. The contrast is relative to the page's darker runs.
_MAX_SHOW_THROUGH_CONTRAST = 0.22
_MAX_SHOW_THROUGH_LOGIT = 2.0


@dataclass(frozen=True)
class Detection:
    box: TextBox
    text_logit: float
    strike_logit: float


def detect_text(ink: Array) -> list[Detection]:
    """Return the runs, widest first. A first pass measures size and skew for the second."""
    first_pass = _detect_transformed(ink, min(_FIRST_PASS_SIDE / max(ink.shape), 1.5), 0)
    if not first_pass:
        return []
    boxes = [detection.box for detection in first_pass]
    height, angle = np.quantile(
        [(box.height, box.angle) for box in boxes],
        0.5,
        axis=0,
        weights=[box.width for box in boxes],
        method="inverted_cdf",
    )
    scale = min(_PREFERRED_TEXT_HEIGHT / height, _MAX_SIDE / max(ink.shape))
    detections = _remove_show_through(ink, _detect_transformed(ink, scale, angle))
    return sorted(detections, key=lambda detection: -detection.box.width)[:_MAX_DETECTION_COUNT]


def _remove_show_through(ink: Array, detections: list[Detection]) -> list[Detection]:
    """Drop the reverse side's writing, which `crop_text` would stretch to full contrast."""
    if not detections:
        return []
    contrasts = [_measure_contrast(ink, detection.box) for detection in detections]
    min_contrast = _MAX_SHOW_THROUGH_CONTRAST * np.percentile(contrasts, 75)
    return [
        detection
        for detection, contrast in zip(detections, contrasts, strict=True)
        if contrast >= min_contrast or detection.text_logit >= _MAX_SHOW_THROUGH_LOGIT
    ]


def _measure_contrast(ink: Array, box: TextBox) -> float:
    size = (math.ceil(box.width), math.ceil(box.height))
    return float(np.percentile(cv2.getRectSubPix(ink, size, (box.center_x, box.center_y)), 95))


def _detect_transformed(ink: Array, scale: float, angle: float) -> list[Detection]:
    """Detect in a scaled and levelled copy of `ink`; return boxes in the pixels of `ink`."""
    scaled = scale_image(ink, scale)
    height, width = scaled.shape
    transform = cv2.getRotationMatrix2D((0, 0), math.degrees(angle), 1)
    rotation = transform[:, :2]
    corners = np.array([[0, 0], [width, 0], [width, height], [0, height]]) @ rotation.T
    transform[:, 2] = -corners.min(axis=0)
    size = np.ceil(np.ptp(corners, axis=0) / _INPUT_SIZE_MULTIPLE) * _INPUT_SIZE_MULTIPLE
    levelled = cv2.warpAffine(scaled, transform, size.astype(int).tolist(), flags=cv2.INTER_CUBIC)
    [maps] = run_network("detector", levelled / 255)
    return [
        replace(found, box=fit_box((found.box.get_corners() - transform[:, 2]) @ rotation / scale))
        for found in _extract_detections(maps)
    ]


def _extract_detections(maps: Array) -> list[Detection]:
    is_text = (maps[0] > 0).astype(np.uint8)
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(is_text, connectivity=4)
    detections = []
    for label, (left, top, width, height, cell_count) in enumerate(statistics[1:], start=1):
        rows, columns = np.nonzero(labels[top : top + height, left : left + width] == label)
        rows, columns = rows + top, columns + left
        if cell_count >= _MIN_CELL_COUNT and maps[0, rows, columns].max() >= _MIN_PEAK_LOGIT:
            detections.append(_fit_detection(maps[:, rows, columns], rows, columns))
    return detections


def _fit_detection(values: Array, rows: Array, columns: Array) -> Detection:
    text_logit, strike_logit, log_height, scaled_angle, offset = values.mean(axis=1).tolist()
    angle = scaled_angle / 10
    center_column = (columns.min() + columns.max()) / 2
    center_row = rows.mean() + offset + (center_column - columns.mean()) * math.tan(angle)
    box = TextBox(
        center_x=center_column * NETWORK_STRIDE,
        center_y=center_row * NETWORK_STRIDE,
        width=(np.ptp(columns) + 0.5) * NETWORK_STRIDE / math.cos(angle),
        height=16 * math.exp(log_height),
        angle=angle,
    )
    return Detection(box, text_logit, strike_logit)
