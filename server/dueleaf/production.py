from dueleaf.adapters.apple import AppleIdentityClient, AppleSettings
from dueleaf.adapters.google import GoogleIdentityClient, GoogleSettings
from dueleaf.adapters.smtp import SmtpEmailSender, SmtpSettings
from dueleaf.adapters.whatsapp import WhatsAppClient, WhatsAppCodeSender, WhatsAppSettings
from dueleaf.core.clock import SystemClock
from dueleaf.core.container import Container
from dueleaf.core.database import Database
from dueleaf.core.process_pool import ProcessPool
from dueleaf.core.settings import Settings


def create_production_container() -> Container:
    """Build the real adapters from the environment. A missing required setting raises."""
    settings = Settings()
    apple_settings = AppleSettings.load_if_configured()
    google_settings = GoogleSettings.load_if_configured()
    whatsapp_settings = WhatsAppSettings.load_if_configured()
    return Container(
        settings=settings,
        clock=SystemClock(),
        database=Database(settings),
        process_pool=ProcessPool(settings.process_pool_size),
        email_sender=SmtpEmailSender(SmtpSettings()),
        code_sender=_create_code_sender(whatsapp_settings),
        apple_identity=AppleIdentityClient(apple_settings) if apple_settings else None,
        google_identity=GoogleIdentityClient(google_settings) if google_settings else None,
    )


def _create_code_sender(settings: WhatsAppSettings | None) -> WhatsAppCodeSender | None:
    if settings is None or settings.code_template is None:
        return None
    return WhatsAppCodeSender(WhatsAppClient(settings), settings.code_template)
