"""Finds which way up a photo is: a phone held flat over a page often records it wrongly."""

from dataclasses import dataclass

import numpy as np

from dueleaf.core.geometry import BoundingBox
from dueleaf.recognition.text.detection import detect_text
from dueleaf.recognition.text.ink import Array, TextBox
from dueleaf.recognition.text.scan import Row, list_words, scan_rows

_SAMPLE_RUN_COUNT = 10
_UPRIGHT_LEGIBILITY = 0.65


@dataclass(frozen=True, eq=False)
class Scan:
    """The text of an image after `quarter_turns` counterclockwise, which made it `ink`."""

    rows: list[Row]
    quarter_turns: int
    ink: Array

    @property
    def legibility(self) -> float:
        return _compute_legibility(self.rows)

    def locate_boxes(self, boxes: list[TextBox]) -> BoundingBox:
        corners = (np.vstack([box.get_corners() for box in boxes]) / self.ink.shape[::-1]).clip(
            0, 1
        )
        for _ in range(self.quarter_turns):
            corners = np.column_stack([1 - corners[:, 1], corners[:, 0]])
        return BoundingBox(*corners.min(axis=0).tolist(), *np.ptp(corners, axis=0).tolist())


def scan_upright(ink: Array) -> Scan:
    """Read a sample of the text in each orientation, and all of it in the most legible one."""
    candidates = []
    for quarter_turns in (0, 1, 3, 2):
        rotated = np.ascontiguousarray(np.rot90(ink, quarter_turns))
        detections = detect_text(rotated)
        sample = scan_rows(rotated, detections[:_SAMPLE_RUN_COUNT])
        candidates.append((_count_legible_characters(sample), quarter_turns, rotated, detections))
        if _compute_legibility(sample) >= _UPRIGHT_LEGIBILITY:
            break
    _, quarter_turns, rotated, detections = max(candidates, key=lambda candidate: candidate[0])
    return Scan(scan_rows(rotated, detections), quarter_turns, rotated)


def _compute_legibility(rows: list[Row]) -> float:
    character_count = sum(len(word.text) for row in rows for word in list_words(row))
    return _count_legible_characters(rows) / max(character_count, 1)


def _count_legible_characters(rows: list[Row]) -> float:
    """Weigh each character by its squared probability. Any stroke passes for a very short word."""
    words = [word for row in rows for word in list_words(row) if len(word.text) > 2]
    return float(
        sum(len(word.text) * word.compute_probability() ** (2 / len(word.text)) for word in words)
    )
