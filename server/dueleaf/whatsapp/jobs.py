import json
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import Select, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.chat import ChatChannel
from dueleaf.core.container import Container
from dueleaf.core.jobs import process_due_rows
from dueleaf.core.logs import logger
from dueleaf.core.protocols import PermanentDeliveryError
from dueleaf.whatsapp.messages import RecognitionPendingError, handle_message
from dueleaf.whatsapp.models import WhatsAppMessage
from dueleaf.whatsapp.sender_changes import apply_sender_change
from dueleaf.whatsapp.webhooks import IncomingMessage

# The delay doubles, so the last attempt follows the first by 11 hours: replies are allowed for 24.
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_FAILURE_COUNT = 13
# In one run of the job.
MAX_MESSAGE_COUNT_PER_SENDER = 5
# WhatsApp repeats an event for up to 7 days.
MESSAGE_ID_RETENTION = timedelta(days=14)


async def process_whatsapp_messages(container: Container) -> None:
    if container.chat_channel is None:
        return
    due_query = _select_due_messages(container.clock.now())
    await process_due_rows(container, due_query, partial(_process_message, container.chat_channel))


async def purge_whatsapp_messages(container: Container) -> None:
    cutoff = container.clock.now() - MESSAGE_ID_RETENTION
    async with container.database.begin() as session:
        await session.execute(delete(WhatsAppMessage).where(WhatsAppMessage.received_at <= cutoff))


def _select_due_messages(now: datetime) -> Select[WhatsAppMessage]:
    """Select the oldest few messages of each sender, so that senders take turns."""
    is_due = WhatsAppMessage.next_attempt_at <= now
    rank = func.row_number().over(
        partition_by=WhatsAppMessage.sender_key, order_by=WhatsAppMessage.sequence
    )
    ranks = select(WhatsAppMessage.id_hash, rank.label("rank")).where(is_due).subquery()
    return (
        select(WhatsAppMessage)
        .join(ranks, ranks.c.id_hash == WhatsAppMessage.id_hash)
        .where(is_due, ranks.c.rank <= MAX_MESSAGE_COUNT_PER_SENDER)
        .order_by(ranks.c.rank, WhatsAppMessage.sequence)
    )


async def _process_message(
    channel: ChatChannel, container: Container, _session: AsyncSession, row: WhatsAppMessage
) -> None:
    try:
        message = IncomingMessage.model_validate(json.loads(row.payload))
        await apply_sender_change(container, message)
        replies = await handle_message(container, channel, message)
        for reply in replies[row.sent_reply_count :]:
            await channel.send_reply(message.sender, reply)
            row.sent_reply_count += 1
    except RecognitionPendingError:
        return
    except PermanentDeliveryError as error:
        logger.error("whatsapp_reply_refused", sequence=row.sequence, reason=str(error))
    except Exception:
        # A message id encodes the sender's number, so the log has the sequence number.
        logger.exception("whatsapp_message_failed", sequence=row.sequence)
        row.next_attempt_at = container.clock.now() + FIRST_RETRY_DELAY * 2**row.failure_count
        row.failure_count += 1
        if row.failure_count < MAX_FAILURE_COUNT:
            return
    row.mark_processed()
