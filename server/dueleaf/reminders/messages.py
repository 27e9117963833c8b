"""Renders reminders, always with the customer's current balance."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.errors import NothingOwedError
from dueleaf.core.i18n import LocalizedText, isolate_left_to_right
from dueleaf.ledger.models import Tone
from dueleaf.reminders import texts
from dueleaf.reminders.bounces import list_unpaid_cheques
from dueleaf.reminders.recipient import Recipient, load_recipient
from dueleaf.reminders.schemas import ReminderMessage
from dueleaf.reminders.service import find_recent_reminder
from dueleaf.tenancy.models import Member


async def render_reminder(
    container: Container,
    session: AsyncSession,
    sender: Member,
    customer_id: UUID,
    tone: Tone | None,
) -> ReminderMessage:
    recipient = await load_recipient(container, session, sender, customer_id)
    customer = recipient.customer
    if customer.balance <= 0:
        raise NothingOwedError(f"customer_id={customer_id} has balance={customer.balance:.2f}")
    parts = texts.REMINDERS[tone or customer.tone]
    cheques = await list_unpaid_cheques(session, customer.business_id, customer.id)
    lines = [
        recipient.render_text(parts.greeting),
        *(recipient.render_cheque_text(parts.bounced_cheque, cheque) for cheque in cheques),
        recipient.render_text(_select_request(parts, recipient)),
        "",
        recipient.render_text(parts.statement),
        "",
        *_render_payment_lines(parts, recipient),
        recipient.render_text(parts.closing),
    ]
    return ReminderMessage.from_entity(
        recipient.build_message(lines),
        recent_reminder=await find_recent_reminder(session, customer, container.clock.now()),
    )


def _select_request(parts: texts.ReminderParts, recipient: Recipient) -> LocalizedText:
    if recipient.amount_due == 0:
        return parts.nothing_due
    return parts.part_due if recipient.amount_due < recipient.customer.balance else parts.all_due


def _render_payment_lines(parts: texts.ReminderParts, recipient: Recipient) -> list[str]:
    business = recipient.business
    lines = []
    if business.payment_instructions:
        # As typed: a direction mark would become part of a link or of a copied account number.
        lines += [recipient.render_text(parts.how_to_pay), business.payment_instructions, ""]
    if business.phone_e164:
        phone = isolate_left_to_right(business.phone_e164, recipient.customer.language)
        lines.append(recipient.render_text(parts.phone, phone=phone))
    return lines
