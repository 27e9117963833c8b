import re
from dataclasses import replace

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from dueleaf.adapters.smtp import SmtpEmailSender
from dueleaf.core.protocols import Attachment, DeliveryError, Email
from tests.support.smtp import run_smtp_server

EMAIL = Email(recipient="sam@dueleaf.example", subject="رمز الدخول", text="הקוד: 048213")


def check_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"dueleaf", b"secret"), handled=False)


def create_sender(mailbox, **settings):
    return SmtpEmailSender(mailbox.settings.model_copy(update=settings))


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_email_arrives_over_tls(security):
    async with run_smtp_server(security) as mailbox:
        await create_sender(mailbox).send_email(EMAIL)

    [received] = mailbox.emails
    assert (received["To"], received["Subject"]) == (EMAIL.recipient, EMAIL.subject)
    assert received.get_content().strip() == EMAIL.text


async def test_attachment_keeps_its_name_and_bytes():
    attachment = Attachment(filename="גיבוי.zip", media_type="application/zip", content=b"\x00\xff")

    async with run_smtp_server() as mailbox:
        await create_sender(mailbox).send_email(replace(EMAIL, attachments=[attachment]))

    [part] = mailbox.emails[0].iter_attachments()
    assert (part.get_filename(), part.get_content()) == (attachment.filename, attachment.content)


async def test_sender_logs_in():
    async with run_smtp_server(authenticator=check_login, auth_required=True) as mailbox:
        sender = create_sender(mailbox, username="dueleaf", password=SecretStr("secret"))
        await sender.send_email(EMAIL)

    assert len(mailbox.emails) == 1


async def test_refused_login_is_a_delivery_error():
    async with run_smtp_server(authenticator=check_login, auth_required=True) as mailbox:
        sender = create_sender(mailbox, username="dueleaf", password=SecretStr("wrong"))

        with pytest.raises(DeliveryError):
            await sender.send_email(EMAIL)


async def test_nothing_is_sent_to_a_server_without_tls():
    async with run_smtp_server(security=None) as mailbox:
        with pytest.raises(DeliveryError):
            await create_sender(mailbox).send_email(EMAIL)

    assert mailbox.emails == []


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_nothing_is_sent_to_a_server_with_an_untrusted_certificate(security):
    async with run_smtp_server(security) as mailbox:
        with pytest.raises(DeliveryError):
            await create_sender(mailbox, ca_file=None).send_email(EMAIL)

    assert mailbox.emails == []


async def test_emailed_code_signs_in(anonymous, override_container):
    async with run_smtp_server() as mailbox:
        override_container(email_sender=create_sender(mailbox))
        await anonymous.post("/auth/code", json={"contact": EMAIL.recipient})
    code = re.search(r"[0-9]{6}", mailbox.emails[0].get_content())[0]

    response = await anonymous.post("/auth/verify", json={"contact": EMAIL.recipient, "code": code})

    assert response.status_code == 200
