"""JSON logs. Log ids and counts only: never ledger text, a contact, a code or a token."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor

logger: structlog.stdlib.BoundLogger = structlog.get_logger("dueleaf")


def format_exception(exc_info: ExcInfo) -> str:
    """Format the types and the stack, and omit the messages, which can quote users' data."""
    _, error, stack = exc_info
    type_names = [
        f"{type(cause).__module__}.{type(cause).__qualname__}"
        for cause in (error, error.__cause__)
        if cause is not None
    ]
    return "".join(traceback.format_tb(stack)) + " caused by ".join(type_names)


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.processors.JSONRenderer()],
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
    )

    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors, processor=structlog.processors.JSONRenderer()
        )
    )
    # Libraries log whole URLs at INFO, and a URL can hold a token.
    logging.basicConfig(handlers=[library_handler], level=logging.WARNING, force=True)
    logging.getLogger("uvicorn.access").disabled = True
