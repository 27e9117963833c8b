from enum import StrEnum, auto

from dueleaf.core.schemas import ResponseSchema


class DraftErrorCode(StrEnum):
    """Why a file gave neither a card nor lines. The app translates it."""

    DOCUMENT_NOT_RECOGNIZED = auto()
    RECOGNITION_TIMEOUT = auto()
    RECOGNITION_FAILED = auto()
    WORKBOOK_UNREADABLE = auto()
    WORKBOOK_TOO_LARGE = auto()
    ENCODING_UNSUPPORTED = auto()
    TOO_MANY_ROWS = auto()
    NO_ROWS = auto()
    SHEET_AMBIGUOUS = auto()
    COLUMNS_NOT_FOUND = auto()
    COLUMNS_AMBIGUOUS = auto()
    BALANCE_COLUMN_AMBIGUOUS = auto()
    ROW_MISALIGNED = auto()
    AMOUNT_AMBIGUOUS = auto()
    AMOUNTS_UNREADABLE = auto()
    DATE_AMBIGUOUS = auto()


class DraftErrorDetail(ResponseSchema):
    row_number: int | None = None
    """From 1, as a spreadsheet program shows it."""
    value: str | None = None
    """The text of the cell, or the names of the columns or sheets."""


class RecognitionError(Exception):
    """Ends the recognition of a draft, with `code` as its `error_code`. It can be pickled."""

    def __init__(
        self, code: DraftErrorCode, row_number: int | None = None, value: str | None = None
    ) -> None:
        super().__init__(code, row_number, value)
        self.code = code
        self.detail = DraftErrorDetail(row_number=row_number, value=value)
