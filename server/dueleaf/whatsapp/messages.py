"""Acts on an incoming message. It is safe to repeat, as the job does until it has replied."""

from uuid import UUID

from dueleaf.core.chat import ChatChannel, ChatReply
from dueleaf.core.container import Container
from dueleaf.core.errors import ApiError, PayloadTooLargeError
from dueleaf.core.i18n import Language, isolate_text
from dueleaf.draft_store.models import Draft, DraftChannel, DraftStatus
from dueleaf.drafts.answers import answer_questions
from dueleaf.drafts.context import parse_text
from dueleaf.drafts.schemas import MAX_MESSAGE_LENGTH, BalanceAnswer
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
from dueleaf.whatsapp.cards import build_draft_replies
from dueleaf.whatsapp.formatting import format_answer
from dueleaf.whatsapp.links import find_link_code, find_linked_owner, redeem_link_code
from dueleaf.whatsapp.webhooks import IncomingMessage
from dueleaf.writes.service import begin_transaction

IGNORED_MESSAGE_TYPES = {"reaction", "system"}


class RecognitionPendingError(Exception):
    """The reply has to wait for the recognition job."""


async def handle_message(
    container: Container, channel: ChatChannel, message: IncomingMessage
) -> list[ChatReply]:
    """Return the replies to send. An unlinked sender gets one only to a link code."""
    if message.text and (link_code := find_link_code(message.text.body)):
        return [await _link_sender(container, message, link_code)]
    async with container.database.begin() as session:
        owner = await find_linked_owner(session, message.sender)
        if owner is None or message.type in IGNORED_MESSAGE_TYPES:
            return []
        business = await session.get_one(Business, owner.business_id)

    try:
        if button := message.interactive.button_reply:
            async with begin_transaction(container, owner) as transaction:
                return await apply_button(transaction, button.id)
        require_subscription(container, business)
        answers = await _read_content(container, channel, owner, message)
    except ApiError as error:
        if error.code not in texts.REFUSALS:
            raise
        return [ChatReply(texts.REFUSALS[error.code].render(business.language))]

    drafts = await _list_drafts(container, business.id, message)
    if not drafts and not answers:
        return [ChatReply(texts.HELP.render(business.language))]
    answer_replies = [ChatReply(format_answer(answer, business)) for answer in answers]
    return answer_replies + await _build_card_replies(container, business, drafts)


async def _link_sender(container: Container, message: IncomingMessage, code: str) -> ChatReply:
    async with container.database.begin() as session:
        is_valid = await redeem_link_code(session, code, message.sender, container.clock.now())
        owner = await find_linked_owner(session, message.sender)
        if owner is None:
            # The sender's language is unknown.
            return ChatReply("\n\n".join(map(texts.INVALID_CODE.render, Language)))
        business = await session.get_one(Business, owner.business_id)
    # The retry of an undelivered welcome finds its code used, so both replies state the link.
    language = business.language
    link = texts.LINKED.render(language, business=isolate_text(business.name, language))
    ending = texts.HELP if is_valid else texts.CODE_IGNORED
    return ChatReply(f"{link}\n{ending.render(language)}")


async def _read_content(
    container: Container, channel: ChatChannel, owner: Member, message: IncomingMessage
) -> list[BalanceAnswer]:
    """Create the message's drafts unless an earlier attempt has, and answer its questions."""
    sent_at = min(message.timestamp, container.clock.now())
    origin = MessageOrigin(DraftChannel.WHATSAPP, message.id, sent_at)
    has_drafts = bool(await _list_drafts(container, owner.business_id, message))
    if message.file and not has_drafts:
        caption = _clean_text(message.file.caption) or None
        content = await channel.download_media(message.file.id, MAX_UPLOAD_BYTES)
        media = await import_media(container, owner.business_id, content)
        async with begin_transaction(container, owner) as transaction:
            await create_media_draft(transaction, origin, media.id, caption=caption)
    if message.text is None:
        return []

    text = _clean_text(message.text.body)
    parsed_transactions = await parse_text(container, owner.business_id, text, sent_at)
    # A greeting gets the help text, not an empty card.
    if not has_drafts and not all(parsed.is_empty for parsed in parsed_transactions):
        async with begin_transaction(container, owner) as transaction:
            await create_text_drafts(transaction, origin, text, parsed_transactions)
    async with container.database.begin() as session:
        return await answer_questions(session, owner.business_id, parsed_transactions)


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


async def _build_card_replies(
    container: Container, business: Business, drafts: list[Draft]
) -> list[ChatReply]:
    if any(draft.is_processing for draft in drafts):
        raise RecognitionPendingError
    if all(draft.status is not DraftStatus.PENDING for draft in drafts):
        return []
    async with container.database.begin() as session:
        return [
            reply
            for draft in drafts
            for reply in await build_draft_replies(session, business, draft)
        ]
