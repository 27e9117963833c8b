import math

from charset_normalizer import CharsetMatch, from_bytes

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.spreadsheet.formats.csv_file import open_csv
from dueleaf.imports.spreadsheet.formats.html_file import open_html
from dueleaf.imports.spreadsheet.formats.ods_file import open_ods
from dueleaf.imports.spreadsheet.formats.xls_file import open_xls
from dueleaf.imports.spreadsheet.formats.xlsx_file import open_xlsx
from dueleaf.imports.spreadsheet.table import Workbook
from dueleaf.media.spreadsheets import SpreadsheetFormat, detect_spreadsheet_format

ENCODINGS = ["utf_8", "utf_16", "cp1252", "cp1255", "cp1256"]
_SAMPLE_LENGTH = 100_000


def open_workbook(content: bytes) -> Workbook:
    match detect_spreadsheet_format(content):
        case SpreadsheetFormat.XLSX:
            return open_xlsx(content)
        case SpreadsheetFormat.XLS:
            return open_xls(content)
        case SpreadsheetFormat.ODS:
            return open_ods(content)
        case SpreadsheetFormat.HTML:
            return open_html(_decode_text(content))
        case SpreadsheetFormat.CSV:
            return open_csv(_decode_text(content))
        case None:
            raise RecognitionError(DraftErrorCode.WORKBOOK_UNREADABLE)


def _decode_text(content: bytes) -> str:
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    match = max(matches, key=_rank_match, default=None)
    if match is None:
        raise RecognitionError(DraftErrorCode.ENCODING_UNSUPPORTED)
    return str(match)


def _rank_match(match: CharsetMatch) -> tuple[bool, int]:
    """`best()` suits prose. With any thresholds, it garbles some lists of names, even in UTF-8."""
    is_unicode = match.bom or "utf_8" in match.could_be_from_charset
    return is_unicode, -sum(not character.isalpha() for character in str(match)[:_SAMPLE_LENGTH])
