"""Acts on an incoming message. It is safe to repeat, as the job does until it has replied."""

from uuid import UUID

from dueleaf.core.chat import ChatChannel, ChatReply
from dueleaf.core.container import Container
from dueleaf.core.errors import ApiError, PayloadTooLargeError
from dueleaf.core.i18n import isolate_text
from dueleaf.draft_store.models import Draft, DraftChannel, DraftStatus
from dueleaf.drafts.context import parse_text
from dueleaf.drafts.schemas import MAX_MESSAGE_LENGTH
from dueleaf.drafts.service import (
    MessageOrigin,
    create_media_draft,
    create_text_drafts,
    list_message_drafts,
)
from dueleaf.media.service import MAX_UPLOAD_BYTES, import_media
from dueleaf.tenancy.models import Business, Member
from dueleaf.tenancy.subscription import require_subscription
from dueleaf.whatsapp import texts
from dueleaf.whatsapp.buttons import apply_button
from dueleaf.whatsapp.cards import build_draft_reply
from dueleaf.whatsapp.links import find_link_code, find_linked_owner, redeem_link_code
from dueleaf.whatsapp.webhooks import IncomingMessage
from dueleaf.writes.service import begin_transaction

IGNORED_MESSAGE_TYPES = {"reaction", "system"}


class RecognitionPendingError(Exception):
    """The reply has to wait for the recognition job."""


async def handle_message(
    container: Container, channel: ChatChannel, message: IncomingMessage
) -> list[ChatReply]:
    """Return the replies to send. An unlinked sender gets none."""
    link_code = find_link_code(message.text.body) if message.text else None
    async with container.database.begin() as session:
        if link_code:
            await redeem_link_code(session, link_code, message.sender, container.clock.now())
        owner = await find_linked_owner(session, message.sender)
        if owner is None or message.type in IGNORED_MESSAGE_TYPES:
            return []
        business = await session.get_one(Business, owner.business_id)

    if link_code:
        return [_build_welcome_reply(business)]
    try:
        if button := message.interactive.button_reply:
            async with begin_transaction(container, owner) as transaction:
                return await apply_button(transaction, button.id)
        if not await _list_drafts(container, business.id, message):
            require_subscription(container, business)
            await _create_drafts(container, channel, owner, message)
    except ApiError as error:
        if error.code not in texts.REFUSALS:
            raise
        return [ChatReply(texts.REFUSALS[error.code].render(business.language))]
    return await _build_draft_replies(container, business, message)


async def _create_drafts(
    container: Container, channel: ChatChannel, owner: Member, message: IncomingMessage
) -> None:
    sent_at = min(message.timestamp, container.clock.now())
    origin = MessageOrigin(DraftChannel.WHATSAPP, message.id, sent_at)
    if message.file:
        caption = _clean_text(message.file.caption) or None
        content = await channel.download_media(message.file.id, MAX_UPLOAD_BYTES)
        media = await import_media(container, owner.business_id, content)
        async with begin_transaction(container, owner) as transaction:
            await create_media_draft(transaction, origin, media.id, caption=caption)
    elif message.text:
        text = _clean_text(message.text.body)
        parsed_transactions = await parse_text(container, owner.business_id, text, sent_at)
        # A greeting gets the help text, not an empty card.
        if not all(parsed.is_empty for parsed in parsed_transactions):
            async with begin_transaction(container, owner) as transaction:
                await create_text_drafts(transaction, origin, text, parsed_transactions)


def _clean_text(text: str) -> str:
    if len(text) > MAX_MESSAGE_LENGTH:
        raise PayloadTooLargeError(f"length={len(text)} exceeds {MAX_MESSAGE_LENGTH}")
    # PostgreSQL stores neither NUL nor a lone surrogate.
    return text.replace("\x00", " ").encode(errors="replace").decode()


async def _list_drafts(
    container: Container, business_id: UUID, message: IncomingMessage
) -> list[Draft]:
    async with container.database.begin() as session:
        return await list_message_drafts(session, business_id, message.id)


async def _build_draft_replies(
    container: Container, business: Business, message: IncomingMessage
) -> list[ChatReply]:
    drafts = await _list_drafts(container, business.id, message)
    if not drafts:
        return [ChatReply(texts.HELP.render(business.language))]
    if any(draft.is_processing for draft in drafts):
        raise RecognitionPendingError
    if all(draft.status is not DraftStatus.PENDING for draft in drafts):
        return []
    async with container.database.begin() as session:
        return [await build_draft_reply(session, business, draft) for draft in drafts]


def _build_welcome_reply(business: Business) -> ChatReply:
    language = business.language
    confirmation = texts.LINKED.render(language, business=isolate_text(business.name, language))
    return ChatReply(f"{confirmation}\n{texts.HELP.render(language)}")
