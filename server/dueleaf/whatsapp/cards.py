"""Shows a draft as a WhatsApp message with buttons."""

import hashlib
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.cheques.queries import is_cheque_recorded
from dueleaf.core.chat import ChatReply, ReplyButton
from dueleaf.core.database import get_record
from dueleaf.core.i18n import LocalizedText, format_date, format_money, isolate_text
from dueleaf.draft_store.models import Draft, get_message_date
from dueleaf.drafts.approval import is_name_taken
from dueleaf.drafts.schemas import Card
from dueleaf.ledger.models import Customer
from dueleaf.tenancy.models import Business
from dueleaf.whatsapp import texts

APPROVE_ACTION = "approve"
REJECT_ACTION = "reject"
MISSING_VALUE = "❓"
# WhatsApp refuses a longer text in a message with buttons.
MAX_BUTTON_TEXT_LENGTH = 1024

FieldValue = str | Decimal | date | LocalizedText | None


@dataclass(frozen=True)
class CardView:
    """A card, with what the ledger says about its customer and its cheque now."""

    card: Card
    customer: Customer | None
    # True only if the name resembles no customer's: choosing between them takes the app.
    is_new_customer: bool
    is_duplicate_cheque: bool

    def list_fields(self) -> list[tuple[LocalizedText, FieldValue]]:
        """Return the labels and values. A value is None only if it is required and missing."""
        card = self.card
        fields: list[tuple[LocalizedText, FieldValue]] = [
            (texts.NEW_CUSTOMER, card.customer_name)
            if self.is_new_customer
            else (texts.CUSTOMER, self.customer.name if self.customer else None),
            (texts.TYPE, texts.TYPE_NAMES[card.type] if card.type else None),
            (texts.AMOUNT, card.amount),
            (texts.DATE, card.occurred_on),
        ]
        if card.type == "cheque":
            fields += [
                (texts.BANK, card.bank),
                (texts.NUMBER, card.number),
                (texts.DUE_DATE, card.due_date),
            ]
        if card.note:
            fields.append((texts.NOTE, card.note))
        return fields

    def get_new_balance(self) -> Decimal | None:
        if not (self.customer and self.card.type and self.card.amount):
            return None
        sign = 1 if self.card.type == "debt" else -1
        return self.customer.balance + sign * self.card.amount

    def get_exceeded_limit(self) -> Decimal | None:
        limit_amount = self.customer.limit_amount if self.customer else None
        new_balance = self.get_new_balance()
        if self.card.type != "debt" or limit_amount is None or new_balance is None:
            return None
        return limit_amount if new_balance > limit_amount else None


async def build_draft_reply(session: AsyncSession, business: Business, draft: Draft) -> ChatReply:
    language = business.language
    reject_button = ReplyButton(f"{REJECT_ACTION}:{draft.id}", texts.REJECT.render(language))
    if draft.error_code:
        return ChatReply(texts.UNREADABLE.render(language), [reject_button])
    if draft.line_count:
        text = texts.REVIEW_IN_APP.render(language, count=draft.line_count)
        return ChatReply(text, [reject_button])

    view = await _load_card_view(session, business, draft)
    text = _render_card(view, business)
    is_complete = all(value is not None for _, value in view.list_fields())
    if is_complete and len(text) <= MAX_BUTTON_TEXT_LENGTH:
        approve_id = f"{APPROVE_ACTION}:{draft.id}:{_compute_digest(view, business)}"
        approve_button = ReplyButton(approve_id, texts.APPROVE.render(language))
        return ChatReply(text, [approve_button, reject_button])
    text = f"{text}\n\n{texts.COMPLETE_IN_APP.render(language)}"
    return ChatReply(text, [reject_button] if len(text) <= MAX_BUTTON_TEXT_LENGTH else [])


def format_balance(balance: Decimal, business: Business) -> str:
    amount = format_money(abs(balance), business.currency, business.language)
    return texts.CREDIT.render(business.language, amount=amount) if balance < 0 else amount


async def _load_card_view(session: AsyncSession, business: Business, draft: Draft) -> CardView:
    card = Card.model_validate(draft.parsed)
    card.occurred_on = card.occurred_on or get_message_date(business, draft)
    customer, is_new_customer, is_duplicate_cheque = None, False, False
    if card.customer_id:
        customer = await get_record(session, Customer, business.id, card.customer_id)
    elif card.customer_name and not draft.suggested_customer_ids:
        is_new_customer = not await is_name_taken(session, business.id, card.customer_name)
    if card.bank and card.number:
        is_duplicate_cheque = await is_cheque_recorded(session, business.id, card.bank, card.number)
    return CardView(card, customer, is_new_customer, is_duplicate_cheque)


def _compute_digest(view: CardView, business: Business) -> str:
    """Identify what the owner agrees to. The balance is left out, as any entry changes it."""
    warnings = f"{view.get_exceeded_limit()} {view.is_duplicate_cheque}"
    values = f"{view.card.model_dump_json()} {business.currency} {warnings}"
    return hashlib.sha256(values.encode()).hexdigest()


def _render_card(view: CardView, business: Business) -> str:
    language = business.language
    lines = [
        f"{label.render(language)}: {_format_value(value, business)}"
        for label, value in view.list_fields()
    ]
    new_balance = view.get_new_balance()
    if view.customer and new_balance is not None:
        before = format_balance(view.customer.balance, business)
        after = format_balance(new_balance, business)
        lines += ["", texts.BALANCE_CHANGE.render(language, before=before, after=after)]
    if (limit_amount := view.get_exceeded_limit()) is not None:
        lines.append(texts.OVER_LIMIT.render(language, limit=_format_value(limit_amount, business)))
    if view.is_duplicate_cheque:
        lines.append(texts.DUPLICATE_CHEQUE.render(language))
    return "\n".join(lines)


def _format_value(value: FieldValue, business: Business) -> str:
    match value:
        case None:
            return MISSING_VALUE
        case Decimal():
            return format_money(value, business.currency, business.language)
        case date():
            return format_date(value, business.language)
        case LocalizedText():
            return value.render(business.language)
        case str():
            return isolate_text(value, business.language)
