from dev.fakes.apple import FakeAppleIdentityClient
from dev.fakes.clock import FakeClock
from dev.fakes.google import FakeGoogleIdentityClient
from dev.fakes.messages import MessageLog
from dev.fakes.push import FakePushSender
from dev.fakes.receipts import FakeReceiptVerifier
from dev.fakes.senders import FakeCodeSender, FakeEmailSender
from dev.fakes.whatsapp import FakeChatChannel
from dueleaf.adapters.media_storage import FsspecMediaStorage
from dueleaf.core.container import Container
from dueleaf.core.database import Database
from dueleaf.core.process_pool import ProcessPool
from dueleaf.core.settings import Settings


def create_dev_container(settings: Settings, clock: FakeClock, messages: MessageLog) -> Container:
    """Build the container of the dev server and the tests: a real database, and fakes."""
    return Container(
        settings=settings,
        clock=clock,
        database=Database(settings),
        process_pool=ProcessPool(settings.process_pool_size),
        media_storage=FsspecMediaStorage(settings.media_storage_url),
        email_sender=FakeEmailSender(messages),
        code_sender=FakeCodeSender(messages),
        chat_channel=FakeChatChannel(messages),
        push_sender=FakePushSender(messages),
        apple_identity=FakeAppleIdentityClient(),
        google_identity=FakeGoogleIdentityClient(),
        receipt_verifier=FakeReceiptVerifier(),
    )
