"""Loads what the chat shows of a card."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.cheques.queries import is_cheque_recorded
from dueleaf.core.i18n import LocalizedText
from dueleaf.draft_store.models import Draft, get_message_date
from dueleaf.drafts.approval import list_namesakes
from dueleaf.drafts.cards import StoredCard
from dueleaf.drafts.current_cards import load_current_cards
from dueleaf.drafts.open_cheques import SETTLEMENT_TYPES, list_earliest_cheques
from dueleaf.ledger.models import Cheque, Customer
from dueleaf.ledger.resolution import resolve_customers
from dueleaf.tenancy.models import Business
from dueleaf.whatsapp import texts

FieldValue = str | Decimal | date | LocalizedText | Customer | Cheque | None


class CardField(NamedTuple):
    """`value` is None only if it is required and missing."""

    name: str
    label: LocalizedText
    value: FieldValue


@dataclass
class CardView:
    """A card with the app's edits, and what the ledger says about its customer and cheque now."""

    card: StoredCard
    customer: Customer | None
    similar_customers: list[Customer]
    open_cheques: list[Cheque]
    cheque: Cheque | None = None
    is_duplicate_cheque: bool = False

    def list_fields(self) -> list[CardField]:
        card = self.card
        type_name = texts.CATEGORY_NAMES.get(card.category) or texts.TYPE_NAMES.get(card.type)
        fields = [self._get_customer_field(), CardField("type", texts.TYPE, type_name)]
        date_field = CardField("occurred_on", texts.DATE, card.occurred_on)
        if card.type == "promise":
            return [*fields, CardField("due_date", texts.PROMISED_DATE, card.due_date)]
        if card.type in SETTLEMENT_TYPES:
            return [*fields, CardField("cheque_id", texts.CHEQUE, self.cheque), date_field]

        if card.payment_method:
            method = texts.METHOD_NAMES[card.payment_method]
            fields.append(CardField("payment_method", texts.METHOD, method))
        fields.append(CardField("amount", texts.AMOUNT, card.amount))
        if card.calculation:
            calculation = isolate_calculation(card.calculation)
            fields.append(CardField("calculation", texts.CALCULATION, calculation))
        fields.append(date_field)
        if card.type == "cheque":
            fields += [
                CardField("bank", texts.BANK, card.bank),
                CardField("number", texts.NUMBER, card.number),
                CardField("due_date", texts.DUE_DATE, card.due_date),
            ]
        if card.note:
            fields.append(CardField("note", texts.NOTE, card.note))
        return fields

    def _get_customer_field(self) -> CardField:
        is_unambiguous = self.card.creates_customer or not self.similar_customers
        if self.card.customer_id is None and self.can_create_customer() and is_unambiguous:
            return CardField("customer_id", texts.NEW_CUSTOMER, self.card.customer_name)
        return CardField("customer_id", texts.CUSTOMER, self.customer)

    def can_create_customer(self) -> bool:
        """A new customer has neither a cheque to settle nor a debt to promise."""
        return bool(self.card.customer_name) and self.card.type not in (
            *SETTLEMENT_TYPES,
            "promise",
        )

    def get_new_balance(self) -> Decimal | None:
        card = self.card
        if self.customer and self.cheque and card.type == "cheque_bounce":
            return self.customer.balance + self.cheque.amount
        if self.customer and card.amount and card.type in ("debt", "payment", "cheque"):
            return self.customer.balance + (card.amount if card.type == "debt" else -card.amount)
        return None

    def get_exceeded_limit(self) -> Decimal | None:
        limit_amount = self.customer.limit_amount if self.customer else None
        new_balance = self.get_new_balance()
        if self.card.type != "debt" or limit_amount is None or new_balance is None:
            return None
        return limit_amount if new_balance > limit_amount else None


def isolate_calculation(calculation: str) -> str:
    """Keep "200 − 20" from reading as "20 − 200" in a right-to-left message."""
    return f"\N{LEFT-TO-RIGHT ISOLATE}{calculation}\N{POP DIRECTIONAL ISOLATE}"


async def load_card_view(session: AsyncSession, business: Business, draft: Draft) -> CardView:
    [card] = await load_current_cards(session, business.id, [draft])
    card = card.apply_edits(card.app_edits)
    if not any(choice.field == "occurred_on" for choice in card.choices):
        card.occurred_on = card.occurred_on or get_message_date(business, draft)

    suggested_ids = card.list_suggested_ids()
    # The app may have chosen a customer that its phone has not sent yet.
    customers = await resolve_customers(
        session, business.id, filter(None, [card.customer_id, *suggested_ids])
    )
    similar_customers = [customers[customer_id] for customer_id in suggested_ids]
    if card.customer_name:
        similar_customers += await list_namesakes(session, business.id, card.customer_name)
    customer = customers.get(card.customer_id) if card.customer_id else None
    view = CardView(card, customer, list(dict.fromkeys(similar_customers)), open_cheques=[])

    if customer and card.type in SETTLEMENT_TYPES:
        view.open_cheques = await list_earliest_cheques(session, business.id, customer.id)
    if card.cheque_id:
        view.cheque = await session.get(Cheque, (business.id, card.cheque_id))
    if card.type == "cheque" and card.bank and card.number:
        view.is_duplicate_cheque = await is_cheque_recorded(
            session, business.id, card.bank, card.number
        )
    return view
