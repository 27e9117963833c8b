import chardet

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.spreadsheet.formats.csv_file import open_csv
from dueleaf.imports.spreadsheet.formats.html_file import open_html
from dueleaf.imports.spreadsheet.formats.ods_file import open_ods
from dueleaf.imports.spreadsheet.formats.xls_file import open_xls
from dueleaf.imports.spreadsheet.formats.xlsx_file import open_xlsx
from dueleaf.imports.spreadsheet.table import Workbook
from dueleaf.media.spreadsheets import SpreadsheetFormat, detect_spreadsheet_format

ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "cp1252", "cp1255", "cp1256"]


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
    result = chardet.detect(content, include_encodings=ENCODINGS, max_bytes=len(content))
    try:
        return content.decode(str(result["encoding"]))
    except (LookupError, UnicodeDecodeError) as error:
        raise RecognitionError(DraftErrorCode.ENCODING_UNSUPPORTED) from error
