"""Renders reminders and receipts, always with the customer's current balance."""

from urllib.parse import quote
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.database import get_record
from dueleaf.core.errors import AlreadyUndoneError, NothingOwedError
from dueleaf.core.i18n import Language, LocalizedText, format_date, format_money, isolate_text
from dueleaf.core.settings import Settings
from dueleaf.ledger.models import Cheque, ChequeStatus, Customer, Entry, EntryType, Tone
from dueleaf.reminders import texts
from dueleaf.reminders.schemas import CustomerMessage
from dueleaf.statements.links import build_statement_url
from dueleaf.tenancy.models import Business


async def render_reminder(
    session: AsyncSession,
    settings: Settings,
    business_id: UUID,
    customer_id: UUID,
    tone: Tone | None,
) -> CustomerMessage:
    customer = await get_record(session, Customer, business_id, customer_id)
    if customer.balance <= 0:
        raise NothingOwedError(f"customer_id={customer_id} has balance={customer.balance:.2f}")
    business = await session.get_one(Business, business_id)
    balance = format_money(customer.balance, business.currency, customer.language)
    template = texts.REMINDERS[tone or customer.tone]
    return _render_message(template, settings, business, customer, balance=balance)


async def render_receipt(
    session: AsyncSession, settings: Settings, business_id: UUID, entry_id: UUID
) -> CustomerMessage:
    entry = await get_record(session, Entry, business_id, entry_id)
    if entry.undone_at is not None:
        raise AlreadyUndoneError(f"entry_id={entry_id} is undone")
    business = await session.get_one(Business, business_id)
    customer = await get_record(session, Customer, business_id, entry.customer_id)
    cheque = None
    if entry.cheque_id is not None:
        cheque = await get_record(session, Cheque, business_id, entry.cheque_id)
    return _render_message(
        texts.RECEIPT,
        settings,
        business,
        customer,
        entry=_render_entry_line(entry, cheque, business.currency, customer.language),
        balance=_render_balance_line(customer, business.currency),
    )


def _render_message(
    template: LocalizedText,
    settings: Settings,
    business: Business,
    customer: Customer,
    **parameters: str,
) -> CustomerMessage:
    text = template.render(
        customer.language,
        customer=isolate_text(customer.name, customer.language),
        business=isolate_text(business.name, customer.language),
        url=build_statement_url(settings, customer),
        **parameters,
    )
    if customer.phone_e164 is None:
        return CustomerMessage(text=text, whatsapp_url=None)
    phone_digits = customer.phone_e164.removeprefix("+")
    whatsapp_url = f"https://wa.me/{phone_digits}?text={quote(text, safe='')}"
    return CustomerMessage(text=text, whatsapp_url=whatsapp_url)


def _render_entry_line(
    entry: Entry, cheque: Cheque | None, currency: str, language: Language
) -> str:
    amount = format_money(entry.amount, currency, language)
    if cheque is None:
        template = texts.PAYMENT_LINE if entry.type is EntryType.PAYMENT else texts.DEBT_LINE
        date = format_date(entry.occurred_on, language)
        return template.render(language, amount=amount, date=date)

    is_bounced = cheque.status is ChequeStatus.BOUNCED
    template = texts.BOUNCED_CHEQUE_LINE if is_bounced else texts.CHEQUE_LINE
    return template.render(
        language,
        amount=amount,
        date=format_date(cheque.due_date, language),
        number=isolate_text(cheque.number, language),
    )


def _render_balance_line(customer: Customer, currency: str) -> str:
    if customer.balance > 0:
        template = texts.BALANCE_DUE_LINE
    elif customer.balance < 0:
        template = texts.CREDIT_LINE
    else:
        template = texts.SETTLED_LINE
    amount = format_money(abs(customer.balance), currency, customer.language)
    return template.render(customer.language, amount=amount)
