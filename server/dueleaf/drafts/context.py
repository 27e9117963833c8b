from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from dueleaf.core.container import Container
from dueleaf.core.errors import PayloadTooLargeError
from dueleaf.core.i18n import Language
from dueleaf.ledger.models import Customer
from dueleaf.parsing.customers import KnownCustomer
from dueleaf.parsing.messages import MAX_TRANSACTION_COUNT, parse_message
from dueleaf.parsing.transaction import ParsedTransaction
from dueleaf.tenancy.models import Business


@dataclass(frozen=True)
class RecognitionContext:
    """What reading a message needs to know about the business."""

    # Archived ones too, since a new entry restores its customer.
    customers: list[KnownCustomer]
    currency: str
    language: Language
    timezone: str
    message_date: date


async def load_context(
    container: Container, business_id: UUID, sent_at: datetime
) -> RecognitionContext:
    async with container.database.begin() as session:
        business = await session.get_one(Business, business_id)
        rows = await session.execute(
            select(Customer.id, Customer.name, Customer.archived).where(
                Customer.business_id == business_id, Customer.merged_into_id.is_(None)
            )
        )
    return RecognitionContext(
        customers=[KnownCustomer(row.id, row.name, row.archived) for row in rows],
        currency=business.currency,
        language=business.language,
        timezone=business.timezone,
        message_date=business.to_local_date(sent_at),
    )


async def parse_text(
    container: Container, business_id: UUID, text: str, sent_at: datetime
) -> list[ParsedTransaction]:
    """Its cost grows with the customer count, so call it outside the business lock."""
    async with container.concurrency_limiter.acquire("chat", business_id):
        context = await load_context(container, business_id, sent_at)
        transactions = await container.parser_pool.run(
            parse_message,
            text,
            context.customers,
            context.currency,
            context.message_date,
            timeout_seconds=container.settings.recognition_timeout_seconds,
        )
    if len(transactions) > MAX_TRANSACTION_COUNT:
        raise PayloadTooLargeError(f"text has more than {MAX_TRANSACTION_COUNT} transactions")
    return transactions
