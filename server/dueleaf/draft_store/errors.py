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
    ROW_MISALIGNED = auto()


class DraftErrorDetail(ResponseSchema):
    row_number: int | None = None
    """From 1, as a spreadsheet program shows it."""


class RecognitionError(Exception):
    """Ends the recognition of a draft, with `code` as its `error_code`. It can be pickled."""

    def __init__(self, code: DraftErrorCode, row_number: int | None = None) -> None:
        super().__init__(code, row_number)
        self.code = code
        self.detail = DraftErrorDetail(row_number=row_number)
