from dataclasses import replace
from io import BytesIO

from openpyxl import load_workbook

from dueleaf.adapters.smtp import SmtpEmailSender
from dueleaf.backups.jobs import send_due_backups
from tests.support.accounts import create_owner
from tests.support.smtp import run_smtp_server


async def test_smtp_server_receives_a_workbook_that_opens(app, container):
    owner = await create_owner(app, "books@dueleaf.example")
    schedule = {"backupFrequency": "weekly", "backupEmail": "books@dueleaf.example"}
    await owner.patch("/business", json={"name": "A/B Tyres", "language": "ar", **schedule})

    async with run_smtp_server() as mailbox:
        await send_due_backups(replace(container, email_sender=SmtpEmailSender(mailbox.settings)))

    [attachment] = mailbox.emails[0].iter_attachments()
    assert load_workbook(BytesIO(attachment.get_content())).active["B2"].value == "A/B Tyres"
