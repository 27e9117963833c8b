from dueleaf.adapters.apple import AppleIdentityClient, AppleSettings
from dueleaf.adapters.google import GoogleIdentityClient, GoogleSettings
from dueleaf.adapters.gorush import GorushPushSender, GorushSettings
from dueleaf.adapters.media_storage import FsspecMediaStorage
from dueleaf.adapters.smtp import SmtpEmailSender, SmtpSettings
from dueleaf.adapters.whatsapp import WhatsAppClient, WhatsAppCodeSender, WhatsAppSettings
from dueleaf.adapters.whatsapp_chat import WhatsAppChatChannel, WhatsAppChatSettings
from dueleaf.core.clock import SystemClock
from dueleaf.core.container import Container
from dueleaf.core.database import Database
from dueleaf.core.process_pool import ProcessPool
from dueleaf.core.settings import Settings


def create_production_container() -> Container:
    """Build the real adapters from the environment. A missing setting ends the process."""
    settings = Settings.load_or_exit()
    clock = SystemClock()
    apple_settings = AppleSettings.load_if_configured()
    google_settings = GoogleSettings.load_if_configured()
    gorush_settings = GorushSettings.load_if_configured()
    whatsapp_settings = WhatsAppSettings.load_if_configured()
    return Container(
        settings=settings,
        clock=clock,
        database=Database(settings),
        process_pool=ProcessPool(settings.process_pool_size),
        media_storage=FsspecMediaStorage(settings.media_storage_url),
        email_sender=SmtpEmailSender(SmtpSettings.load_or_exit()),
        code_sender=_create_code_sender(whatsapp_settings),
        chat_channel=_create_chat_channel(WhatsAppChatSettings.load_if_configured()),
        push_sender=GorushPushSender(gorush_settings, clock) if gorush_settings else None,
        apple_identity=AppleIdentityClient(apple_settings) if apple_settings else None,
        google_identity=GoogleIdentityClient(google_settings) if google_settings else None,
    )


def _create_code_sender(settings: WhatsAppSettings | None) -> WhatsAppCodeSender | None:
    if settings is None or settings.code_template is None:
        return None
    return WhatsAppCodeSender(WhatsAppClient(settings), settings.code_template)


def _create_chat_channel(settings: WhatsAppChatSettings | None) -> WhatsAppChatChannel | None:
    if settings is None:
        return None
    return WhatsAppChatChannel(WhatsAppClient(WhatsAppSettings.load_or_exit()), settings)
