import anyio

from dueleaf.backups import texts
from dueleaf.backups.service import create_workbook
from dueleaf.core.container import Container
from dueleaf.core.i18n import format_date, isolate_text
from dueleaf.core.protocols import Attachment, Email
from dueleaf.media.content import XLSX_MEDIA_TYPE
from dueleaf.tenancy.models import Business


async def build_backup_email(container: Container, business: Business, recipient: str) -> Email:
    """Return an email with the workbook or, if that is too large, one that says so."""
    attachment = await _create_attachment(container, business)
    subject = texts.BACKUP_SUBJECT if attachment else texts.TOO_LARGE_SUBJECT
    text = texts.BACKUP_TEXT if attachment else texts.TOO_LARGE_TEXT
    language = business.language
    date = format_date(business.to_local_date(container.clock.now()), language)
    return Email(
        recipient=recipient,
        subject=subject.render(language, date=date),
        text=text.render(language, business=isolate_text(business.name, language), date=date),
        attachments=[attachment] if attachment else [],
    )


async def _create_attachment(container: Container, business: Business) -> Attachment | None:
    async with create_workbook(container, business) as path:
        file = anyio.Path(path)
        if (await file.stat()).st_size > container.settings.max_attachment_bytes:
            return None
        content = await file.read_bytes()
    return Attachment(filename=path.name, media_type=XLSX_MEDIA_TYPE, content=content)
