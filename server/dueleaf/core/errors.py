"""One class per refusal. The app translates `code`; the message is for programmers."""

from enum import StrEnum, auto
from typing import ClassVar
from uuid import UUID


class ErrorCode(StrEnum):
    UNAUTHENTICATED = auto()
    CODE_INVALID = auto()
    CODE_REQUIRED = auto()
    SUBSCRIPTION_EXPIRED = auto()
    OWNER_REQUIRED = auto()
    MEMBERSHIP_REQUIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    LIMIT_REACHED = auto()
    ALREADY_UNDONE = auto()
    ALREADY_MEMBER = auto()
    BUSINESS_NOT_EMPTY = auto()
    CONTACT_IN_USE = auto()
    LAST_CONTACT = auto()
    NAME_IN_USE = auto()
    ALREADY_IMPORTED = auto()
    CHEQUE_NOT_PENDING = auto()
    CHEQUE_NOT_BOUNCED = auto()
    CHEQUE_REPLACED = auto()
    DRAFT_NOT_PENDING = auto()
    NOTHING_OWED = auto()
    PHOTO_CONFLICT = auto()
    CLIENT_ID_REUSED = auto()
    CHECKPOINT_MISMATCH = auto()
    PAYLOAD_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, record_id: UUID | None = None) -> None:
        """`record_id` names the refused record, where one write can hold several."""
        super().__init__(message)
        self.record_id = record_id


class UnauthenticatedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHENTICATED


class AccountDeletedError(UnauthenticatedError):
    """Its response has `isAccountDeleted`."""


class CodeInvalidError(ApiError):
    status_code = 401
    code = ErrorCode.CODE_INVALID


class CodeRequiredError(ApiError):
    status_code = 422
    code = ErrorCode.CODE_REQUIRED


class SubscriptionExpiredError(ApiError):
    status_code = 402
    code = ErrorCode.SUBSCRIPTION_EXPIRED


class OwnerRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.OWNER_REQUIRED


class MembershipRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.MEMBERSHIP_REQUIRED


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = ErrorCode.METHOD_NOT_ALLOWED


class LimitReachedError(ApiError):
    status_code = 409
    code = ErrorCode.LIMIT_REACHED


class AlreadyUndoneError(ApiError):
    status_code = 409
    code = ErrorCode.ALREADY_UNDONE


class AlreadyMemberError(ApiError):
    status_code = 409
    code = ErrorCode.ALREADY_MEMBER


class BusinessNotEmptyError(ApiError):
    status_code = 409
    code = ErrorCode.BUSINESS_NOT_EMPTY


class ContactInUseError(ApiError):
    status_code = 409
    code = ErrorCode.CONTACT_IN_USE


class LastContactError(ApiError):
    status_code = 409
    code = ErrorCode.LAST_CONTACT


class NameInUseError(ApiError):
    status_code = 409
    code = ErrorCode.NAME_IN_USE


class AlreadyImportedError(ApiError):
    status_code = 409
    code = ErrorCode.ALREADY_IMPORTED


class ChequeNotPendingError(ApiError):
    status_code = 409
    code = ErrorCode.CHEQUE_NOT_PENDING


class ChequeNotBouncedError(ApiError):
    status_code = 409
    code = ErrorCode.CHEQUE_NOT_BOUNCED


class ChequeReplacedError(ApiError):
    status_code = 409
    code = ErrorCode.CHEQUE_REPLACED


class DraftNotPendingError(ApiError):
    status_code = 409
    code = ErrorCode.DRAFT_NOT_PENDING


class NothingOwedError(ApiError):
    status_code = 409
    code = ErrorCode.NOTHING_OWED


class PhotoConflictError(ApiError):
    status_code = 409
    code = ErrorCode.PHOTO_CONFLICT


class ClientIdReusedError(ApiError):
    status_code = 409
    code = ErrorCode.CLIENT_ID_REUSED


class CheckpointMismatchError(ApiError):
    status_code = 409
    code = ErrorCode.CHECKPOINT_MISMATCH


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE


class UnsupportedMediaError(ApiError):
    status_code = 415
    code = ErrorCode.UNSUPPORTED_MEDIA


class ValidationFailedError(ApiError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED

    def __init__(self, message: str, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class InternalError(ApiError):
    status_code = 500
    code = ErrorCode.INTERNAL_ERROR


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
