"""Groups runs of text into rows, across the gap between a name and its amount."""

from dataclasses import replace

import numpy as np

from dueleaf.recognition.text.detection import Detection
from dueleaf.recognition.text.ink import Array, merge_boxes

# In text heights.
_MAX_ROW_OFFSET = 0.8
_ALIGNMENT_TOLERANCE = 0.3
_MAX_WORD_GAP = 0.7
# How far the rows' slope may differ from that of the runs, in radians.
_SLOPE_CORRECTIONS = np.linspace(-0.03, 0.03, 13)
_SLOPE_CORRECTION_DEVIATION = 0.05


def group_rows(detections: list[Detection]) -> list[list[Detection]]:
    """Return the rows from top to bottom, each from left to right."""
    if not detections:
        return []
    boxes = [detection.box for detection in detections]
    xs, ys, widths, heights, angles = np.array(
        [(box.center_x, box.center_y, box.width, box.height, box.angle) for box in boxes]
    ).T
    text_height = float(np.median(heights))
    gaps = abs(xs[:, np.newaxis] - xs) - (widths[:, np.newaxis] + widths) / 2
    is_side_by_side = gaps > -text_height / 2
    slopes = _smooth_slopes(ys, np.tan(angles), widths)
    levels = _align_levels((xs - xs.mean()) / text_height, ys / text_height, slopes)
    rows = _cluster_levels(levels, is_side_by_side)
    return [
        _merge_neighbors([detections[index] for index in sorted(row, key=lambda index: xs[index])])
        for row in sorted(rows, key=lambda row: levels[row].mean())
    ]


def _smooth_slopes(ys: Array, slopes: Array, weights: Array) -> Array:
    """Perspective changes the slope linearly down the page. Shrinkage steadies a short page."""
    offsets = (ys - np.average(ys, weights=weights)) / weights.mean()
    mean_slope = np.average(slopes, weights=weights)
    covariance = np.average(offsets * (slopes - mean_slope), weights=weights)
    return np.asarray(
        mean_slope + offsets * covariance / (np.average(offsets**2, weights=weights) + 0.3)
    )


def _align_levels(xs: Array, ys: Array, slopes: Array) -> Array:
    """Return each run's y at x=0, under the slope correction that best lines runs up."""
    depths = (ys - ys.min()) / max(np.ptp(ys), 1)

    def compute_levels(corrections: tuple[float, float]) -> Array:
        return np.asarray(ys - xs * (slopes + np.interp(depths, [0, 1], corrections)))

    def score_corrections(corrections: tuple[float, float]) -> float:
        distances = np.diff(np.sort(compute_levels(corrections))) / _ALIGNMENT_TOLERANCE
        penalty = np.square(corrections).mean() / _SLOPE_CORRECTION_DEVIATION**2
        return float((1 + np.exp(-(distances**2) / 2).sum()) * np.exp(-penalty / 2))

    candidates = [(top, bottom) for top in _SLOPE_CORRECTIONS for bottom in _SLOPE_CORRECTIONS]
    return compute_levels(max(candidates, key=score_corrections))


def _cluster_levels(levels: Array, is_side_by_side: Array) -> list[list[int]]:
    """Join the closest runs first. Runs above one another never share a row."""
    distances = abs(levels[:, np.newaxis] - levels)
    pairs = np.argwhere(np.triu(is_side_by_side & (distances < _MAX_ROW_OFFSET), 1)).tolist()
    rows_by_run = [[index] for index in range(len(levels))]
    for first, second in sorted(pairs, key=lambda pair: distances[pair[0], pair[1]]):
        row, other_row = rows_by_run[first], rows_by_run[second]
        if row is not other_row and is_side_by_side[np.ix_(row, other_row)].all():
            row.extend(other_row)
            for index in other_row:
                rows_by_run[index] = row
    return [row for index, row in enumerate(rows_by_run) if row[0] == index]


def _merge_neighbors(row: list[Detection]) -> list[Detection]:
    """Join runs that nearly touch, so that a loosely written amount is read whole."""
    merged = [row[0]]
    for detection in row[1:]:
        left, right = merged[-1].box, detection.box
        gap = right.center_x - left.center_x - (left.width + right.width) / 2
        if gap < _MAX_WORD_GAP * max(left.height, right.height):
            merged[-1] = _merge_detections(merged[-1], detection)
        else:
            merged.append(detection)
    return merged


def _merge_detections(first: Detection, second: Detection) -> Detection:
    main_detection = max(first, second, key=lambda detection: detection.box.width)
    return replace(main_detection, box=merge_boxes([first.box, second.box]))
