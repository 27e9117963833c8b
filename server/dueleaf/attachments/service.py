from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.attachments.schemas import AttachmentRead
from dueleaf.core.database import get_record
from dueleaf.core.errors import OwnerRequiredError, PhotoConflictError, UnsupportedMediaError
from dueleaf.ledger.activities import build_money_activity
from dueleaf.ledger.models import Attachment, Customer, Entry
from dueleaf.ledger.undo import RECORDER_UNDO_PERIOD
from dueleaf.media.content import MediaKind
from dueleaf.media.models import Media
from dueleaf.media.service import release_media
from dueleaf.tenancy.models import Member, Role
from dueleaf.writes.service import BusinessTransaction


def can_replace(member: Member, attachment: Attachment, now: datetime) -> bool:
    """A photo is evidence, so a recorder can replace one on the same terms as undoing an entry."""
    if member.role is Role.OWNER:
        return True
    is_recent = now - attachment.attached_at <= RECORDER_UNDO_PERIOD
    return attachment.attached_by == member.id and is_recent


async def get_attachment(
    session: AsyncSession, member: Member, entry_id: UUID, now: datetime
) -> AttachmentRead | None:
    entry = await _get_latest_entry(session, member.business_id, entry_id)
    attachment = await session.get(Attachment, (entry.business_id, entry.id))
    if attachment is None:
        return None
    author = await session.get_one(Member, (entry.business_id, attachment.attached_by))
    return AttachmentRead.from_entity(
        attachment,
        author_name=author.display_name,
        can_replace=can_replace(member, attachment, now),
    )


async def attach_photo(
    transaction: BusinessTransaction,
    entry_id: UUID,
    media_key: UUID,
    replaced_media_key: UUID | None = None,
) -> None:
    entry = await _get_latest_entry(transaction.session, transaction.business.id, entry_id)
    media = await transaction.get_record(Media, media_key)
    if media.kind is not MediaKind.IMAGE:
        raise UnsupportedMediaError(f"media_key={media_key} has kind={media.kind}, expected image")

    attachment = await transaction.session.get(Attachment, (entry.business_id, entry.id))
    if attachment is None:
        attachment = Attachment(business_id=entry.business_id, entry_id=entry.id)
        transaction.session.add(attachment)
    else:
        await _release_photo(transaction, attachment, replaced_media_key)
    attachment.media_key = media_key
    attachment.attached_by = transaction.member.id
    attachment.attached_at = transaction.now

    customer = await transaction.get_record(Customer, entry.customer_id)
    await log_activity(
        transaction,
        build_money_activity(ActivityAction.PHOTO_ATTACHED, entry.id, customer, entry.amount),
    )


async def _get_latest_entry(session: AsyncSession, business_id: UUID, entry_id: UUID) -> Entry:
    """Follow the entry's corrections, since a photo's upload can finish after one of them."""
    query = select(Entry.id).where(Entry.business_id == business_id)
    while replacement_id := await session.scalar(query.where(Entry.corrects_entry_id == entry_id)):
        entry_id = replacement_id
    return await get_record(session, Entry, business_id, entry_id)


async def _release_photo(
    transaction: BusinessTransaction, attachment: Attachment, replaced_media_key: UUID | None
) -> None:
    media_key = attachment.media_key
    if replaced_media_key != media_key:
        raise PhotoConflictError(
            f"replaced_media_key={replaced_media_key} is not the entry's media_key={media_key}"
        )
    if not can_replace(transaction.member, attachment, transaction.now):
        raise OwnerRequiredError(f"media_key={media_key} is another member's or over 24 hours old")
    await release_media(transaction.session, attachment.business_id, media_key, transaction.now)
