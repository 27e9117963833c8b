"""Image preprocessing, shared by recognition and training so that both see the same input."""

import math
from dataclasses import dataclass
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# OpenCV's stubs do not preserve dtypes, so a narrower alias would need a cast at every call.
Array = NDArray[Any]

# Both networks produce one output for every NETWORK_STRIDE pixels.
NETWORK_STRIDE = 4
CROP_HEIGHT = 32
MAX_CROP_WIDTH = 1280
# Margins are in text heights. The stretch gives narrow letters enough CTC frames.
VERTICAL_MARGIN = 0.16
HORIZONTAL_MARGIN = 0.4
HORIZONTAL_STRETCH = 1.15
MIN_INK_CONTRAST = 24


@dataclass(frozen=True)
class TextBox:
    """A rotated rectangle around a run of text, in pixels. `angle` is in radians, clockwise."""

    center_x: float
    center_y: float
    width: float
    height: float
    angle: float

    def get_axes(self) -> Array:
        """Return the unit vectors along and across the text, as rows."""
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        return np.array([[cosine, sine], [-sine, cosine]])

    def extend_right(self, distance: float) -> "TextBox":
        center_x, center_y = self.get_axes()[0] * distance / 2 + [self.center_x, self.center_y]
        return TextBox(center_x, center_y, self.width + distance, self.height, self.angle)

    def add_margins(self, horizontal: float, vertical: float) -> "TextBox":
        """The margins are in units of the box's height."""
        width, height = self.width + 2 * horizontal * self.height, self.height * (1 + 2 * vertical)
        return TextBox(self.center_x, self.center_y, width, height, self.angle)

    def get_corners(self) -> Array:
        """Return the corners clockwise from the top-left one."""
        signs = np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]])
        offsets = (signs * [self.width / 2, self.height / 2]) @ self.get_axes()
        return np.asarray(offsets + np.array([self.center_x, self.center_y]))


def fit_box(corners: Array) -> TextBox:
    """Approximate a quadrilateral, given clockwise from its top-left corner."""
    along_x, along_y = (corners[1] + corners[2] - corners[0] - corners[3]) / 2
    across_x, across_y = (corners[2] + corners[3] - corners[0] - corners[1]) / 2
    center_x, center_y = corners.mean(axis=0)
    width, height = math.hypot(along_x, along_y), math.hypot(across_x, across_y)
    return TextBox(float(center_x), float(center_y), width, height, math.atan2(along_y, along_x))


def merge_boxes(boxes: list[TextBox]) -> TextBox:
    """Return the box around `boxes`, at the angle of the widest."""
    main_box = max(boxes, key=lambda box: box.width)
    axes = main_box.get_axes()
    corners = np.vstack([box.get_corners() for box in boxes]) @ axes.T
    center_x, center_y = (corners.min(axis=0) + corners.max(axis=0)) / 2 @ axes
    width, height = np.ptp(corners, axis=0)
    return TextBox(center_x, center_y, width, height, main_box.angle)


def scale_image(image: Array, factor: float) -> Array:
    size = (max(1, round(image.shape[1] * factor)), max(1, round(image.shape[0] * factor)))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA if factor < 1 else cv2.INTER_CUBIC)


def extract_ink(gray: Array) -> Array:
    """Return each pixel's darkness relative to the paper around it: 0 for paper in any light."""
    paper = cv2.morphologyEx(scale_image(gray, 0.25), cv2.MORPH_CLOSE, np.ones((9, 9), np.uint8))
    # The floor keeps the division from amplifying the noise of a dark desk.
    floor = max(1, int(0.35 * np.percentile(paper, 90)))
    paper = cv2.resize(paper, (gray.shape[1], gray.shape[0]))
    return cv2.divide(cv2.subtract(paper, gray), np.maximum(paper, floor), scale=255)


def crop_box(ink: Array, box: TextBox) -> Array:
    """Return the content of `box`, level."""
    width, height = max(2, round(box.width)), max(2, round(box.height))
    rotation = box.get_axes().T
    origin = np.array([box.center_x, box.center_y]) - rotation @ [width / 2, height / 2]
    flags = cv2.INTER_CUBIC | cv2.WARP_INVERSE_MAP
    return cv2.warpAffine(ink, np.column_stack([rotation, origin]), (width, height), flags=flags)


def crop_text(ink: Array, box: TextBox) -> Array:
    """Return the box level, CROP_HEIGHT pixels high and stretched to full contrast."""
    crop = crop_box(ink, box.add_margins(HORIZONTAL_MARGIN, VERTICAL_MARGIN))
    height, width = crop.shape
    scaled_width = round(width * HORIZONTAL_STRETCH * CROP_HEIGHT / height)
    size = (min(max(scaled_width, 16), MAX_CROP_WIDTH), CROP_HEIGHT)
    interpolation = cv2.INTER_AREA if height > CROP_HEIGHT * 1.3 else cv2.INTER_LINEAR
    crop = cv2.resize(crop, size, interpolation=interpolation)
    return cv2.convertScaleAbs(crop, alpha=255 / max(int(crop.max()), MIN_INK_CONTRAST))
