import asyncio
from dataclasses import dataclass, field

from dueleaf.core.chat import ChatChannel
from dueleaf.core.clock import Clock
from dueleaf.core.concurrency_limiter import ConcurrencyLimiter
from dueleaf.core.database import Database
from dueleaf.core.process_pool import ProcessPool
from dueleaf.core.protocols import (
    AppleIdentity,
    CodeSender,
    EmailSender,
    GoogleIdentity,
    MediaStorage,
    ReceiptVerifier,
)
from dueleaf.core.push import PushSender
from dueleaf.core.rate_limiter import RateLimiter
from dueleaf.core.settings import Settings

PARSER_POOL_SIZE = 2


@dataclass(frozen=True, kw_only=True)
class Container:
    """All that an entry point hands to the routes and jobs. None means not configured."""

    settings: Settings
    clock: Clock
    database: Database
    process_pool: ProcessPool
    # A chat message takes milliseconds, and must not wait for a workbook in `process_pool`.
    parser_pool: ProcessPool = field(default_factory=lambda: ProcessPool(PARSER_POOL_SIZE))
    concurrency_limiter: ConcurrencyLimiter = field(default_factory=ConcurrencyLimiter)
    rate_limiter: RateLimiter = field(default_factory=RateLimiter)
    # Once it is set, jobs finish the work that they hold and claim no more.
    stop_requested: asyncio.Event = field(default_factory=asyncio.Event)
    media_storage: MediaStorage
    email_sender: EmailSender
    code_sender: CodeSender | None = None
    chat_channel: ChatChannel | None = None
    push_sender: PushSender | None = None
    apple_identity: AppleIdentity | None = None
    google_identity: GoogleIdentity | None = None
    receipt_verifier: ReceiptVerifier | None = None
