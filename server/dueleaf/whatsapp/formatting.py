"""Writes the values of a card in the business's language."""

from datetime import date
from decimal import Decimal

from dueleaf.core.i18n import LocalizedText, format_date, format_money, isolate_text
from dueleaf.drafts.schemas import BalanceAnswer
from dueleaf.ledger.models import Cheque, Customer
from dueleaf.tenancy.models import Business
from dueleaf.whatsapp import texts
from dueleaf.whatsapp.card_view import FieldValue

MISSING_VALUE = "❓"


def format_balance(balance: Decimal, business: Business) -> str:
    amount = format_money(abs(balance), business.currency, business.language)
    return texts.CREDIT.render(business.language, amount=amount) if balance < 0 else amount


def format_value(value: FieldValue, business: Business) -> str:
    language = business.language
    match value:
        case None:
            return MISSING_VALUE
        case Decimal():
            return format_money(value, business.currency, language)
        case date():
            return format_date(value, language)
        case LocalizedText():
            return value.render(language)
        case Customer():
            name = isolate_text(value.name, language)
            return texts.ARCHIVED.render(language, customer=name) if value.archived else name
        case Cheque():
            parts = (value.amount, f"{value.bank} {value.number}", value.due_date)
            return " · ".join(format_value(part, business) for part in parts)
        case str():
            return isolate_text(value, language)


def format_answer(answer: BalanceAnswer, business: Business) -> str:
    lines = [
        texts.BALANCE.render(
            business.language,
            customer=format_value(customer.name, business),
            balance=format_balance(customer.balance, business),
        )
        for customer in answer.customers
    ]
    return "\n".join(lines) or texts.NO_SUCH_CUSTOMER.render(
        business.language, customer=format_value(answer.customer_name, business)
    )
