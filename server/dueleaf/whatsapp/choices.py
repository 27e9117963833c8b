"""Lists the one-tap answers to what a card lacks."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from dueleaf.ledger.models import Customer
from dueleaf.parsing.transaction import MAX_CHOICE_COUNT, TYPES_BY_MEANING
from dueleaf.tenancy.models import Business
from dueleaf.whatsapp import texts
from dueleaf.whatsapp.card_view import CardView, isolate_calculation
from dueleaf.whatsapp.formatting import format_balance, format_value

_DEFAULT_TYPES = ("debt", "payment")
_PHONE_SUFFIX_LENGTH = 4


@dataclass(frozen=True)
class ChatChoice:
    field: str
    value: str
    title: str
    # The fields of `StoredCard` that choosing it sets.
    edits: dict[str, object]
    # What the message says about it beyond `title`.
    detail: str | None = None


def list_chat_choices(view: CardView, business: Business) -> list[ChatChoice]:
    """Return those of filled fields too, so that an earlier message can correct a wrong tap."""
    return [
        *_list_customer_choices(view, business),
        *_list_type_choices(view, business),
        *_list_value_choices(view, business),
    ]


def _list_customer_choices(view: CardView, business: Business) -> Iterator[ChatChoice]:
    for customer in view.similar_customers[:MAX_CHOICE_COUNT]:
        title, detail = format_value(customer, business), _describe_customer(customer, business)
        yield ChatChoice(
            "customer_id", str(customer.id), title, {"customer_id": customer.id}, detail
        )
    if view.can_create_customer():
        yield ChatChoice(
            "customer_id",
            "new",
            format_value(texts.NEW_CUSTOMER, business),
            {"customer_id": None, "creates_customer": True},
            format_value(view.card.customer_name, business),
        )


def _describe_customer(customer: Customer, business: Business) -> str:
    """Tell two customers of one name apart."""
    balance, phone = format_balance(customer.balance, business), customer.phone_e164
    return f"{balance} · ☎ {phone[-_PHONE_SUFFIX_LENGTH:]}" if phone else balance


def _list_type_choices(view: CardView, business: Business) -> Iterator[ChatChoice]:
    values = [choice.value for choice in view.card.choices if choice.field == "type"]
    for value in dict.fromkeys([*values, *_DEFAULT_TYPES]):
        card_type, category = TYPES_BY_MEANING[value]
        name = texts.CATEGORY_NAMES.get(category) or texts.TYPE_NAMES[card_type]
        edits: dict[str, object] = {"type": card_type, "category": category}
        yield ChatChoice("type", value, format_value(name, business), edits)


def _list_value_choices(view: CardView, business: Business) -> Iterator[ChatChoice]:
    for cheque in view.open_cheques:
        title = format_value(cheque, business)
        yield ChatChoice("cheque_id", str(cheque.id), title, {"cheque_id": cheque.id})
    for choice in view.card.choices:
        if choice.field in ("amount", "occurred_on", "due_date"):
            is_amount = choice.field == "amount"
            value = Decimal(choice.value) if is_amount else date.fromisoformat(choice.value)
            detail = choice.calculation and isolate_calculation(choice.calculation)
            title = format_value(value, business)
            yield ChatChoice(choice.field, choice.value, title, {choice.field: value}, detail)
