import re
from collections.abc import Mapping
from uuid import UUID, uuid4

from dueleaf.core.chat import ChatReply
from dueleaf.core.errors import NotFoundError
from dueleaf.core.i18n import isolate_text
from dueleaf.draft_store.models import Draft, DraftStatus
from dueleaf.drafts.approval import record_card
from dueleaf.drafts.cards import get_card, set_card
from dueleaf.drafts.schemas import CardApproval
from dueleaf.drafts.service import reject_draft, settle_draft
from dueleaf.ledger.resolution import resolve_customer
from dueleaf.whatsapp import texts
from dueleaf.whatsapp.card_view import load_card_view
from dueleaf.whatsapp.cards import (
    REJECT_ACTION,
    build_approve_id,
    build_choice_id,
    build_draft_replies,
)
from dueleaf.whatsapp.choices import list_chat_choices
from dueleaf.whatsapp.formatting import format_balance
from dueleaf.writes.service import BusinessTransaction

BUTTON_ID_PATTERN = re.compile(r"(\w+):([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")


async def apply_button(transaction: BusinessTransaction, button_id: str) -> list[ChatReply]:
    match = BUTTON_ID_PATTERN.match(button_id)
    if match is None:
        raise NotFoundError("button_id names no draft")
    action, draft_id = match[1], UUID(match[2])
    language = transaction.business.language
    draft = await transaction.get_record(Draft, draft_id)
    # The retry of an undelivered confirmation also ends here, so the reply states the outcome.
    if draft.status is DraftStatus.APPROVED:
        return [ChatReply(texts.ALREADY_APPROVED.render(language))]
    if draft.status is DraftStatus.REJECTED:
        return [ChatReply(texts.ALREADY_REJECTED.render(language))]
    if action == REJECT_ACTION:
        await reject_draft(transaction, draft_id)
        return [ChatReply(texts.REJECTED.render(language))]

    session, business = transaction.session, transaction.business
    view = await load_card_view(session, business, draft)
    # The id holds a digest of the values shown, so it is valid only if the current card has them.
    if button_id == build_approve_id(draft_id, view, business):
        _save_shown_card(draft, {})
        return [await _approve_card(transaction, draft_id)]
    for choice in list_chat_choices(view, business):
        if button_id == build_choice_id(draft_id, choice):
            _save_shown_card(draft, choice.edits)
            return await build_draft_replies(session, business, draft)
    current_replies = await build_draft_replies(session, business, draft)
    return [ChatReply(texts.CARD_CHANGED.render(language)), *current_replies]


def _save_shown_card(draft: Draft, edits: Mapping[str, object]) -> None:
    """Make the app's edits, which the chat has shown, and then `edits` part of the card."""
    card = get_card(draft)
    set_card(draft, card.apply_edits(card.app_edits | {"app_edits": {}}).apply_edits(edits))


async def _approve_card(transaction: BusinessTransaction, draft_id: UUID) -> ChatReply:
    draft = await settle_draft(transaction, draft_id, DraftStatus.APPROVED)
    approval = CardApproval(client_id=uuid4(), create_customer=True)
    customer_id = await record_card(transaction, draft, approval)
    customer = await resolve_customer(transaction.session, transaction.business.id, customer_id)
    language = transaction.business.language
    return ChatReply(
        texts.APPROVED.render(
            language,
            customer=isolate_text(customer.name, language),
            balance=format_balance(customer.balance, transaction.business),
        )
    )
