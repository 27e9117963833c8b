from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal

import aiosmtplib
from pydantic import FilePath, SecretStr
from pydantic_settings import SettingsConfigDict

from dueleaf.core.protocols import DeliveryError, Email
from dueleaf.core.settings import EnvironmentSettings

TIMEOUT_SECONDS = 30


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", title="SMTP_* settings")

    host: str
    port: int = 587
    sender: str
    username: str | None = None
    password: SecretStr | None = None
    security: Literal["starttls", "tls"] = "starttls"
    ca_file: FilePath | None = None


class SmtpEmailSender:
    """Sends over TLS only, and verifies the server's certificate."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_email(self, email: Email) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                _build_message(email, settings.sender),
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                # The default, None, sends in plain text when the server offers no STARTTLS.
                start_tls=settings.security == "starttls",
                cert_bundle=str(settings.ca_file) if settings.ca_file else None,
                timeout=TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise DeliveryError("the SMTP server did not accept the email") from error


def _build_message(email: Email, sender: str) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(email.text)
    for attachment in email.attachments:
        maintype, subtype = attachment.media_type.split("/")
        message.add_attachment(
            attachment.content, maintype=maintype, subtype=subtype, filename=attachment.filename
        )
    return message
