"""Keeps an owner linked when their WhatsApp account moves to another number, and so user id."""

from sqlalchemy import update

from dueleaf.core.container import Container
from dueleaf.whatsapp.models import WhatsAppLink
from dueleaf.whatsapp.webhooks import IncomingMessage

SENDER_CHANGE_TYPES = {"user_changed_number", "user_changed_user_id"}


async def apply_sender_change(container: Container, message: IncomingMessage) -> None:
    change = message.system
    if change is None or change.type not in SENDER_CHANGE_TYPES:
        return
    if change.previous_user_id:
        is_previous_sender = WhatsAppLink.chat_user_id == change.previous_user_id
    elif message.sender.phone_e164:
        is_previous_sender = WhatsAppLink.phone_e164 == message.sender.phone_e164
    else:
        return
    phone_e164 = f"+{change.wa_id}" if change.wa_id else None
    async with container.database.begin() as session:
        await session.execute(
            update(WhatsAppLink)
            .where(is_previous_sender)
            .values(phone_e164=phone_e164, chat_user_id=change.user_id)
        )
