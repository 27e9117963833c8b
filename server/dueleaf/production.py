from dueleaf.adapters.smtp import SmtpEmailSender, SmtpSettings
from dueleaf.core.clock import SystemClock
from dueleaf.core.container import Container
from dueleaf.core.database import Database
from dueleaf.core.process_pool import ProcessPool
from dueleaf.core.settings import Settings


def create_production_container() -> Container:
    """Build the real adapters from the environment. A missing required setting raises."""
    settings = Settings()
    return Container(
        settings=settings,
        clock=SystemClock(),
        database=Database(settings),
        process_pool=ProcessPool(settings.process_pool_size),
        email_sender=SmtpEmailSender(SmtpSettings()),
    )
