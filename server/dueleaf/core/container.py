from dataclasses import dataclass, field

from dueleaf.core.chat import ChatChannel
from dueleaf.core.clock import Clock
from dueleaf.core.database import Database
from dueleaf.core.locks import KeyedLock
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
from dueleaf.core.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Container:
    """All that an entry point hands to the routes and jobs. None means not configured."""

    settings: Settings
    clock: Clock
    database: Database
    process_pool: ProcessPool
    business_locks: KeyedLock = field(default_factory=KeyedLock)
    media_storage: MediaStorage
    email_sender: EmailSender
    code_sender: CodeSender | None = None
    chat_channel: ChatChannel | None = None
    push_sender: PushSender | None = None
    apple_identity: AppleIdentity | None = None
    google_identity: GoogleIdentity | None = None
    receipt_verifier: ReceiptVerifier | None = None
