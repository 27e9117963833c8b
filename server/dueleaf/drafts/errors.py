from enum import StrEnum, auto


class DraftErrorCode(StrEnum):
    """Why a file gave neither a card nor lines. The app translates it."""

    DOCUMENT_NOT_RECOGNIZED = auto()
    RECOGNITION_TIMEOUT = auto()
    RECOGNITION_FAILED = auto()


class RecognitionError(Exception):
    """Ends the recognition of a draft, with `code` as its `error_code`. It can be pickled."""

    def __init__(self, code: DraftErrorCode) -> None:
        super().__init__(code)
        self.code = code
