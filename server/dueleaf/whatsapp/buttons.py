import re
from uuid import UUID, uuid4

from dueleaf.core.chat import ChatReply
from dueleaf.core.errors import NotFoundError
from dueleaf.core.i18n import isolate_text
from dueleaf.draft_store.models import Draft, DraftStatus
from dueleaf.drafts.approval import record_card
from dueleaf.drafts.schemas import CardApproval
from dueleaf.drafts.service import reject_draft, settle_draft
from dueleaf.ledger.models import Customer
from dueleaf.whatsapp import texts
from dueleaf.whatsapp.cards import REJECT_ACTION, build_draft_reply, format_balance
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

    # The id holds a digest of the values shown, so it is valid only if the current card has it.
    current_reply = await build_draft_reply(transaction.session, transaction.business, draft)
    if not any(button.id == button_id for button in current_reply.buttons):
        return [ChatReply(texts.CARD_CHANGED.render(language)), current_reply]
    return [await _approve_card(transaction, draft_id)]


async def _approve_card(transaction: BusinessTransaction, draft_id: UUID) -> ChatReply:
    draft = await settle_draft(transaction, draft_id, DraftStatus.APPROVED)
    approval = CardApproval(client_id=uuid4(), create_customer=True)
    customer = await transaction.get_record(
        Customer, await record_card(transaction, draft, approval)
    )
    language = transaction.business.language
    return ChatReply(
        texts.APPROVED.render(
            language,
            customer=isolate_text(customer.name, language),
            balance=format_balance(customer.balance, transaction.business),
        )
    )
