from datetime import timedelta

from sqlalchemy import update

from dev.demo.shop import DemoShop
from dueleaf.ledger.models import Customer
from dueleaf.reminders.queue import get_month_start, queue_reminders

PAYMENT_INSTRUCTIONS = "Bank Leumi, branch 000, account 123456\nhttps://pay.dueleaf.example/haddad"
BUSINESS_PHONE = "+12025550199"


async def seed_reminders(shop: DemoShop) -> None:
    """Queue this month's reminders, for customers who were last reminded in the previous one."""
    async with shop.begin_transaction(shop.owner, age=timedelta(0)) as transaction:
        transaction.business.payment_instructions = PAYMENT_INSTRUCTIONS
        transaction.business.phone_e164 = BUSINESS_PHONE
        month_start = get_month_start(transaction.now, shop.business.timezone)
        await transaction.session.execute(
            update(Customer)
            .where(Customer.business_id == shop.business.id, Customer.auto_remind)
            .values(
                last_reminded_at=month_start - timedelta(days=27.5), revision=transaction.revision
            )
        )
        await queue_reminders(transaction.session, shop.business.id, month_start.date())
