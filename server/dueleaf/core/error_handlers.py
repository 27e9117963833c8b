"""Turns every error, the framework's own too, into a `{code, message}` response."""

from collections.abc import Mapping
from uuid import UUID

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import MISSING
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from dueleaf.core.errors import (
    AccountDeletedError,
    ApiError,
    ErrorCode,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    ServiceUnavailableError,
    UnauthenticatedError,
    ValidationFailedError,
)
from dueleaf.core.logs import logger
from dueleaf.core.schemas import Schema

MAX_REPORTED_FIELD_ERRORS = 5

ERROR_CLASS_BY_FRAMEWORK_STATUS: dict[int, type[ApiError]] = {
    401: UnauthenticatedError,
    404: NotFoundError,
    405: MethodNotAllowedError,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    record_id: UUID | MISSING = MISSING
    """The record that was refused, where one write can hold several."""
    is_account_deleted: bool | MISSING = MISSING
    """Comes with `unauthenticated`, and tells a phone to erase its unsent writes too."""
    retry_after_seconds: int | MISSING = MISSING
    """Comes with `rate_limited`, where the wait is known."""


def build_error_response(error: ApiError, headers: Mapping[str, str] | None = None) -> Response:
    body = ErrorResponse(code=error.code, message=str(error), record_id=error.record_id or MISSING)
    if isinstance(error, AccountDeletedError):
        body.is_account_deleted = True
    if isinstance(error, RateLimitedError):
        body.retry_after_seconds = error.retry_after_seconds or MISSING
    return Response(
        body.model_dump_json(by_alias=True), error.status_code, headers, "application/json"
    )


def build_body_size_error(scope: Scope) -> PayloadTooLargeError:
    return PayloadTooLargeError(
        f"body exceeds max_body_size={scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes"
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        if isinstance(error, ServiceUnavailableError):
            logger.warning("service_unavailable", exc_info=error)
        return build_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        if error.status_code == PayloadTooLargeError.status_code:
            return build_error_response(build_body_size_error(request.scope))
        # FastAPI reports a full temporary directory as a malformed body.
        if isinstance(error.__cause__, OSError):
            logger.error("request_body_not_buffered", exc_info=error.__cause__)
            return build_error_response(ServiceUnavailableError("the body could not be buffered"))
        error_class = ERROR_CLASS_BY_FRAMEWORK_STATUS.get(error.status_code, ValidationFailedError)
        return build_error_response(error_class(error.detail), error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        message = "; ".join(
            f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
            for field_error in error.errors()[:MAX_REPORTED_FIELD_ERRORS]
        )
        return build_error_response(ValidationFailedError(message))

    # A lost connection, a timeout or an exhausted pool: a retry can succeed. psycopg classes
    # `idle_in_transaction_session_timeout` as an internal error.
    @app.exception_handler(exc.InternalError)
    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> Response:
        logger.warning("database_unavailable", exc_info=error)
        return build_error_response(ServiceUnavailableError("the database did not answer"))
