"""The entry point of photo recognition. It is synchronous and CPU-bound: run it in a process."""

from collections.abc import Sequence
from io import BytesIO

import cv2
import numpy as np
from PIL import Image, ImageOps

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.recognition.cheques.code_line import find_code_line
from dueleaf.recognition.cheques.digit_boxes import reread_boxed_digits
from dueleaf.recognition.cheques.reader import is_cheque, read_cheque
from dueleaf.recognition.pages.reader import read_page_lines
from dueleaf.recognition.results import (
    ChequeReading,
    DocumentType,
    NotebookPage,
    PhotoRefusal,
)
from dueleaf.recognition.text.ink import Array, extract_ink, scale_image
from dueleaf.recognition.text.orientation import Scan, scan_upright
from dueleaf.recognition.text.scan import Row

_MAX_PIXEL_COUNT = 50_000_000
_WORKING_SIDE = 2400
_IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
# Of 0 to 1. Below it, the detected runs are texture rather than text.
_MIN_LEGIBILITY = 0.2
# Prose and signs have a few numbers too, but not on most lines.
_MIN_COMPLETE_LINE_FRACTION = 0.3
# A cheque has a few texts beside numbers, as "Cheque No. 417". A page about cheques has more.
_MAX_CHEQUE_LINE_COUNT = 8

cv2.setNumThreads(1)


def recognize_photo(
    image_bytes: bytes,
    customers: Sequence[KnownCustomer],
    currency: str,
    document_type: DocumentType | None = None,
) -> NotebookPage | ChequeReading | PhotoRefusal:
    """Read a notebook page or a cheque. A cheque is recognised even if it was sent as a page."""
    gray = _decode_image(image_bytes)
    if isinstance(gray, PhotoRefusal):
        return gray
    scan = scan_upright(extract_ink(gray))
    code_line, form_rows = find_code_line(scan.ink, scan.rows)
    has_cheque_form = is_cheque(form_rows, code_line)
    if document_type == "cheque" or (document_type is None and has_cheque_form):
        return _read_cheque_form(scan, form_rows, code_line, currency)
    lines = read_page_lines(scan.rows, customers, currency, scan.locate_boxes)
    complete_count = sum(bool(line.name and line.amount) for line in lines)
    if has_cheque_form and complete_count <= _MAX_CHEQUE_LINE_COUNT:
        return _read_cheque_form(scan, form_rows, code_line, currency)
    min_count = 1 if document_type else max(1, _MIN_COMPLETE_LINE_FRACTION * len(lines))
    if complete_count < min_count or scan.legibility < _MIN_LEGIBILITY:
        return PhotoRefusal("document_not_recognized")
    return NotebookPage(tuple(lines))


def _read_cheque_form(scan: Scan, rows: list[Row], code_line: str, currency: str) -> ChequeReading:
    return read_cheque(reread_boxed_digits(scan.ink, rows), code_line, currency, scan.locate_boxes)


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
