import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bound_contextvars

from dueleaf.core.error_handlers import build_body_size_error, build_error_response
from dueleaf.core.errors import InternalError, PayloadTooLargeError
from dueleaf.core.logs import logger


class RequestLogMiddleware:
    """Logs each request under a new request id, and answers an unhandled exception with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        with bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("request_failed")
                if status_code is not None:
                    raise
                response = build_error_response(InternalError(f"request_id={request_id} failed"))
                await response(scope, receive, send_with_request_id)
            logger.info(
                "request",
                method=scope["method"],
                # The route's template, since the path and the query can hold a token or a name.
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


class NoStoreMiddleware:
    """Keeps responses out of a phone's HTTP cache, where they would outlast a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_header)


class BodyLimitMiddleware:
    """Starlette's body limit, with the API's error body in place of its plain-text 413.

    A route overrides the limit with `max_body_size` in its decorator.
    """

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        error: PayloadTooLargeError | None = None

        async def send_unless_replaced(message: Message) -> None:
            nonlocal error
            if (
                message.get("status") == PayloadTooLargeError.status_code
                and MutableHeaders(scope=message)["Content-Type"] != "application/json"
            ):
                error = build_body_size_error(scope)
            if error is None:
                await send(message)

        await self.app(scope, receive, send_unless_replaced)
        if error is not None:
            await build_error_response(error)(scope, receive, send)
