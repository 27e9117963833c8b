"""The entry point of photo recognition. It is synchronous and CPU-bound: run it in a process."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO

import cv2
import numpy as np
from PIL import Image, ImageOps

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.recognition.cheques.reader import is_cheque, read_cheque
from dueleaf.recognition.pages.reader import read_page_lines
from dueleaf.recognition.results import (
    BoundingBox,
    ChequeReading,
    DocumentType,
    NotebookPage,
    PhotoRefusal,
)
from dueleaf.recognition.text.ink import Array, extract_ink, scale_image
from dueleaf.recognition.text.scan import Row, list_words, scan_rows

_MAX_PIXEL_COUNT = 50_000_000
_WORKING_SIDE = 2400
_IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
# Fractions of the characters that stand in confidently read words.
_UPRIGHT_LEGIBILITY = 0.6
_MIN_LEGIBILITY = 0.15
# Prose and signs have a few numbers too, but not on most lines.
_MIN_COMPLETE_LINE_FRACTION = 0.4

cv2.setNumThreads(1)


@dataclass(frozen=True)
class _Scan:
    """The text of an image after `quarter_turns` counterclockwise, which gave it `shape`."""

    rows: list[Row]
    quarter_turns: int
    shape: tuple[int, ...]
    character_count: int
    legible_character_count: float

    @property
    def legibility(self) -> float:
        return self.legible_character_count / max(self.character_count, 1)

    def locate_row(self, row: Row) -> BoundingBox:
        corners = (np.vstack([run.box.get_corners() for run in row]) / self.shape[::-1]).clip(0, 1)
        for _ in range(self.quarter_turns):
            corners = np.column_stack([1 - corners[:, 1], corners[:, 0]])
        return BoundingBox(*corners.min(axis=0).tolist(), *np.ptp(corners, axis=0).tolist())


def recognize_photo(
    image_bytes: bytes,
    customers: Sequence[KnownCustomer],
    currency: str,
    document_type: DocumentType | None = None,
) -> NotebookPage | ChequeReading | PhotoRefusal:
    """Read a notebook page or a cheque. Without `document_type`, the photo's text decides which."""
    gray = _decode_image(image_bytes)
    if isinstance(gray, PhotoRefusal):
        return gray
    scan = _scan_upright(extract_ink(gray))
    if document_type == "cheque":
        return read_cheque(scan.rows, currency)
    if is_cheque(scan.rows) and document_type is None:
        return read_cheque(scan.rows, currency)
    lines = read_page_lines(scan.rows, customers, currency, scan.locate_row)
    complete_count = sum(bool(line.name and line.amount) for line in lines)
    min_count = 1 if document_type else max(1, _MIN_COMPLETE_LINE_FRACTION * len(lines))
    if complete_count < min_count or scan.legibility < _MIN_LEGIBILITY:
        return PhotoRefusal("document_not_recognized")
    return NotebookPage(tuple(lines))


def _decode_image(image_bytes: bytes) -> Array | PhotoRefusal:
    try:
        with Image.open(BytesIO(image_bytes), formats=_IMAGE_FORMATS) as image:
            if image.width * image.height > _MAX_PIXEL_COUNT:
                return PhotoRefusal("image_too_large")
            image.draft("L", (_WORKING_SIDE // 2, _WORKING_SIDE // 2))
            upright = ImageOps.exif_transpose(image).convert("LA")
    except Image.DecompressionBombError:
        return PhotoRefusal("image_too_large")
    except (OSError, SyntaxError, ValueError):
        return PhotoRefusal("image_unreadable")
    gray = Image.new("L", upright.size, "white")
    gray.paste(upright, mask=upright)
    return scale_image(np.asarray(gray), min(1, _WORKING_SIDE / max(gray.size)))


def _scan_upright(ink: Array) -> _Scan:
    """A phone held flat over a page records a wrong orientation, so try others if text is poor."""
    scans = []
    for quarter_turns in (0, 1, 3, 2):
        scans.append(_scan_rotated(ink, quarter_turns))
        if scans[-1].legibility >= _UPRIGHT_LEGIBILITY:
            break
    return max(scans, key=lambda scan: scan.legible_character_count)


def _scan_rotated(ink: Array, quarter_turns: int) -> _Scan:
    rotated = np.ascontiguousarray(np.rot90(ink, quarter_turns))
    rows = scan_rows(rotated)
    words = [word for row in rows for word in list_words(row)]
    # Any stroke passes for a word of one or two characters.
    legible_count = sum(
        len(word.text) * word.compute_probability() for word in words if len(word.text) > 2
    )
    return _Scan(
        rows, quarter_turns, rotated.shape, sum(len(word.text) for word in words), legible_count
    )
