"""Renders the receipt of one entry, always with the customer's current balance."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.database import get_record
from dueleaf.core.errors import AlreadyUndoneError, ValidationFailedError
from dueleaf.core.i18n import LocalizedText, format_date
from dueleaf.ledger.models import Cheque, ChequeStatus, Entry, EntryCategory
from dueleaf.reminders import receipt_texts as texts
from dueleaf.reminders.recipient import Recipient, load_recipient
from dueleaf.reminders.schemas import CustomerMessage
from dueleaf.tenancy.models import Member


async def render_receipt(
    container: Container, session: AsyncSession, sender: Member, entry_id: UUID
) -> CustomerMessage:
    entry = await get_record(session, Entry, sender.business_id, entry_id)
    if entry.undone_at is not None:
        raise AlreadyUndoneError(f"entry_id={entry_id} is undone")
    if entry.category is EntryCategory.WRITE_OFF:
        raise ValidationFailedError(f"entry_id={entry_id} is a write-off, which has no receipt")
    recipient = await load_recipient(container, session, sender, entry.customer_id)

    heading = texts.HEADING if entry.corrects_entry_id is None else texts.CORRECTION_HEADING
    lines = [recipient.render_text(heading)]
    if entry.cheque_id is not None:
        cheque = await get_record(session, Cheque, sender.business_id, entry.cheque_id)
        lines.append(recipient.render_cheque_text(_select_cheque_line(cheque), cheque))
    if entry.cheque_id is None or entry.category is EntryCategory.FEE:
        lines.append(_render_entry_line(entry, recipient))
    lines.append(recipient.render_text(await _select_balance_line(session, recipient)))
    lines.append(recipient.render_text(texts.STATEMENT))
    return recipient.build_message(lines)


def _select_cheque_line(cheque: Cheque) -> LocalizedText:
    if cheque.status is ChequeStatus.BOUNCED:
        return texts.BOUNCED_CHEQUE_LINE
    return texts.DEDUCTED_CHEQUE_LINE if cheque.already_deducted else texts.CHEQUE_LINE


def _render_entry_line(entry: Entry, recipient: Recipient) -> str:
    amount = recipient.format_amount(entry.amount)
    if entry.payment_method is not None:
        amount = recipient.render_text(texts.PAID_AMOUNTS[entry.payment_method], amount=amount)
    return recipient.render_text(
        texts.ENTRY_LINES[entry.type, entry.category],
        amount=amount,
        date=format_date(entry.occurred_on, recipient.customer.language),
    )


async def _select_balance_line(session: AsyncSession, recipient: Recipient) -> LocalizedText:
    customer = recipient.customer
    if customer.balance < 0:
        return texts.CREDIT_LINE
    if recipient.amount_due < customer.balance:
        return texts.PART_DUE_LINE
    if customer.balance > 0:
        return texts.BALANCE_DUE_LINE
    has_write_off = exists().where(
        Entry.business_id == customer.business_id,
        Entry.customer_id == customer.id,
        Entry.category == EntryCategory.WRITE_OFF,
        Entry.undone_at.is_(None),
    )
    return texts.BALANCE_LINE if await session.scalar(select(has_write_off)) else texts.SETTLED_LINE
