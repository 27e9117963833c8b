"""A real SMTP server on the loopback interface, with a certificate of its own authority."""

import asyncio
import ssl
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

import trustme
from aiosmtpd.smtp import SMTP

from dueleaf.adapters.smtp import SmtpSettings

HOST = "127.0.0.1"


class Mailbox:
    """The received `emails`, and the `settings` with which to send more."""

    def __init__(self):
        self.emails = []
        self.settings = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.emails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@asynccontextmanager
async def run_smtp_server(security="starttls", **smtp_options):
    """Yield the server's `Mailbox`. With `security=None`, the server offers no encryption."""
    authority = trustme.CA()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(HOST).configure_cert(context)
    if security == "starttls":
        smtp_options |= {"tls_context": context, "require_starttls": True}

    mailbox = Mailbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", **smtp_options),
        HOST,
        ssl=context if security == "tls" else None,
    )
    async with server:
        with authority.cert_pem.tempfile() as ca_file:
            mailbox.settings = SmtpSettings(
                host=HOST,
                port=server.sockets[0].getsockname()[1],
                sender="Dueleaf <no-reply@dueleaf.example>",
                security=security or "starttls",
                ca_file=ca_file,
            )
            yield mailbox
