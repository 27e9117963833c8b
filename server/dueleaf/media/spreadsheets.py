"""Identifies a spreadsheet by its content: programs also save HTML and CSV as ".xls"."""

import codecs
import re
from enum import StrEnum
from io import BytesIO
from zipfile import BadZipFile, ZipFile


class SpreadsheetFormat(StrEnum):
    """The values are the media types under which the files are stored."""

    XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
    XLS = "application/vnd.ms-excel"
    ODS = "application/vnd.oasis.opendocument.spreadsheet"
    # Not text/html, so that no browser runs the scripts of a downloaded file.
    HTML = "text/plain"
    CSV = "text/csv"


_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_BINARY_PATTERN = re.compile(rb"[\x00-\x08]|\A\s*%PDF")
_MARKUP_PATTERN = re.compile(rb"\s*<(?:[?!]|html|head|meta|style|body|div|table|svg)", re.I)
_TABLE_ROW_PATTERN = re.compile(rb"<tr[\s>]", re.I)
_CSV_DELIMITER_PATTERN = re.compile(rb"[,;|\t]")


def detect_spreadsheet_format(content: bytes) -> SpreadsheetFormat | None:
    if content.startswith(_COMPOUND_FILE_SIGNATURE):
        return SpreadsheetFormat.XLS
    return _detect_archive_format(content) or _detect_text_format(content)


def _detect_archive_format(content: bytes) -> SpreadsheetFormat | None:
    try:
        with ZipFile(BytesIO(content)) as archive:
            paths = archive.namelist()
    except (BadZipFile, NotImplementedError, ValueError):
        return None
    if "xl/workbook.xml" in paths:
        return SpreadsheetFormat.XLSX
    return SpreadsheetFormat.ODS if "content.xml" in paths else None


def _detect_text_format(content: bytes) -> SpreadsheetFormat | None:
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        content = content.decode("utf-16", errors="replace").encode()
    if _BINARY_PATTERN.search(content):
        return None
    if _MARKUP_PATTERN.match(content.removeprefix(codecs.BOM_UTF8)):
        return SpreadsheetFormat.HTML if _TABLE_ROW_PATTERN.search(content) else None
    return SpreadsheetFormat.CSV if _CSV_DELIMITER_PATTERN.search(content) else None
