"""Reads the detected text of an ink image, row by row."""

from dataclasses import dataclass

import cv2
import numpy as np

from dueleaf.recognition.networks import run_network
from dueleaf.recognition.text.detection import Detection
from dueleaf.recognition.text.ink import HORIZONTAL_MARGIN, Array, TextBox, crop_text
from dueleaf.recognition.text.rows import group_rows
from dueleaf.recognition.text.words import Word, split_words


@dataclass(frozen=True, eq=False)
class TextRun:
    """Words written close together, left to right. `strike_logit` is positive if crossed out."""

    box: TextBox
    words: list[Word]
    detection_logit: float
    strike_logit: float


Row = list[TextRun]


def scan_rows(ink: Array, detections: list[Detection]) -> list[Row]:
    rows = [
        [run for detection in row if (run := read_run(ink, detection)).words]
        for row in group_rows(detections)
    ]
    return [row for row in rows if row]


def list_words(row: Row) -> list[Word]:
    return [word for run in row for word in run.words]


def read_run(ink: Array, detection: Detection) -> TextRun:
    # The detector tends to miss a final Arabic-Indic zero, which is only a dot.
    box = detection.box.extend_right(0.25 * detection.box.height)
    crop = crop_text(ink, box)
    general_output, strike_logits = run_network("reader", crop / 255)
    number_outputs = [
        run_network("number_reader", image / 255)[0] for image in _list_crop_variants(crop)
    ]
    outputs = np.exp(np.array([general_output, *number_outputs], np.float64))
    half_width = box.width / 2 + HORIZONTAL_MARGIN * box.height
    frame_edges = box.center_x + np.linspace(-half_width, half_width, len(general_output) + 1)
    # The reader sees the stroke in detail, and the detector sees whether it is a printed rule.
    strike_logit = (float(strike_logits.mean()) + detection.strike_logit) / 2
    return TextRun(box, split_words(outputs, frame_edges), detection.text_logit, strike_logit)


def _list_crop_variants(crop: Array) -> list[Array]:
    """Return `crop` and distorted copies of it, in which a doubtful digit rarely reads the same."""
    height, width = crop.shape
    shifted = np.roll(crop, (1, 2), (0, 1))
    shear = np.array([[1, -0.2, 0.2 * height / 2], [0, 1, 0]])
    slanted = cv2.warpAffine(crop, shear, (width, height), flags=cv2.INTER_CUBIC)
    stretched = cv2.resize(crop[2:-2], (width, height), interpolation=cv2.INTER_CUBIC)
    return [crop, shifted, slanted, stretched]
