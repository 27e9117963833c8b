"""Shows a draft as WhatsApp messages with buttons."""

import hashlib
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.chat import ChatReply, ReplyButton
from dueleaf.draft_store.models import Draft
from dueleaf.tenancy.models import Business
from dueleaf.whatsapp import texts
from dueleaf.whatsapp.card_view import CardView, load_card_view
from dueleaf.whatsapp.choices import ChatChoice, list_chat_choices
from dueleaf.whatsapp.formatting import format_balance, format_value

APPROVE_ACTION = "approve"
CHOOSE_ACTION = "choose"
REJECT_ACTION = "reject"
# WhatsApp refuses a message with buttons that exceeds any of these.
MAX_BUTTON_TEXT_LENGTH = 1024
MAX_BUTTON_TITLE_LENGTH = 20
MAX_BUTTON_COUNT = 3


async def build_draft_replies(
    session: AsyncSession, business: Business, draft: Draft
) -> list[ChatReply]:
    """A complete card has Approve. Any other asks for its first missing field, if it can."""
    language = business.language
    reject_button = _build_reject_button(draft.id, business)
    if draft.error_code:
        return [ChatReply(texts.UNREADABLE.render(language), [reject_button])]
    if draft.line_count:
        text = texts.REVIEW_IN_APP.render(language, count=draft.line_count)
        return [ChatReply(text, [reject_button])]

    view = await load_card_view(session, business, draft)
    text = _render_card(view, business)
    missing_fields = [field.name for field in view.list_fields() if field.value is None]
    choices = list_chat_choices(view, business)
    replies = []
    if not missing_fields:
        approve_id = build_approve_id(draft.id, view, business)
        approve_button = ReplyButton(approve_id, texts.APPROVE.render(language))
        replies = [ChatReply(text, [approve_button, reject_button])]
    elif {choice.field for choice in choices}.issuperset(missing_fields):
        first_choices = [choice for choice in choices if choice.field == missing_fields[0]]
        replies = _build_question(text, draft.id, first_choices, business)
    if replies and len(replies[0].text) <= MAX_BUTTON_TEXT_LENGTH:
        return replies
    text = f"{text}\n\n{texts.COMPLETE_IN_APP.render(language)}"
    return [ChatReply(text, [reject_button] if len(text) <= MAX_BUTTON_TEXT_LENGTH else [])]


def build_approve_id(draft_id: UUID, view: CardView, business: Business) -> str:
    """Identify what the owner agrees to. The balance is left out, as any entry changes it."""
    shown_values = [format_value(field.value, business) for field in view.list_fields()]
    ids = f"{view.card.customer_id} {view.card.cheque_id}"
    warnings = f"{view.get_exceeded_limit()} {view.is_duplicate_cheque}"
    digest = hashlib.sha256(f"{shown_values} {ids} {business.currency} {warnings}".encode())
    return f"{APPROVE_ACTION}:{draft_id}:{digest.hexdigest()}"


def build_choice_id(draft_id: UUID, choice: ChatChoice) -> str:
    return f"{CHOOSE_ACTION}:{draft_id}:{choice.field}:{choice.value}"


def _build_reject_button(draft_id: UUID, business: Business) -> ReplyButton:
    return ReplyButton(f"{REJECT_ACTION}:{draft_id}", texts.REJECT.render(business.language))


def _build_question(
    card_text: str, draft_id: UUID, choices: list[ChatChoice], business: Business
) -> list[ChatReply]:
    """Choices past the third follow in a second message. Reject takes a place that is left."""
    titles = [choice.title for choice in choices]
    needs_numbers = (
        len(set(titles)) < len(titles) or max(map(len, titles)) > MAX_BUTTON_TITLE_LENGTH
    )
    if needs_numbers:
        titles = [f"{number}. {title}" for number, title in enumerate(titles, 1)]

    lines = [card_text, "", texts.QUESTIONS[choices[0].field].render(business.language)]
    buttons = []
    for choice, title in zip(choices, titles, strict=True):
        buttons.append(ReplyButton(build_choice_id(draft_id, choice), _truncate_title(title)))
        if needs_numbers or any(other.detail for other in choices):
            lines.append(f"{title}: {choice.detail}" if choice.detail else title)
    buttons.append(_build_reject_button(draft_id, business))
    return [
        ChatReply(
            texts.MORE_CHOICES.render(business.language) if start else "\n".join(lines),
            buttons[start : start + MAX_BUTTON_COUNT],
        )
        for start in range(0, len(choices), MAX_BUTTON_COUNT)
    ]


def _truncate_title(title: str) -> str:
    is_too_long = len(title) > MAX_BUTTON_TITLE_LENGTH
    return f"{title[: MAX_BUTTON_TITLE_LENGTH - 1]}…" if is_too_long else title


def _render_card(view: CardView, business: Business) -> str:
    language = business.language
    lines = [
        f"{field.label.render(language)}: {format_value(field.value, business)}"
        for field in view.list_fields()
    ]
    new_balance = view.get_new_balance()
    if view.customer and new_balance is not None:
        before = format_balance(view.customer.balance, business)
        after = format_balance(new_balance, business)
        lines += ["", texts.BALANCE_CHANGE.render(language, before=before, after=after)]
    if (limit_amount := view.get_exceeded_limit()) is not None:
        lines.append(texts.OVER_LIMIT.render(language, limit=format_value(limit_amount, business)))
    if view.is_duplicate_cheque:
        lines.append(texts.DUPLICATE_CHEQUE.render(language))
    return "\n".join(lines)
