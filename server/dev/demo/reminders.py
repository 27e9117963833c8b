from datetime import timedelta

from sqlalchemy import update

from dev.demo.shop import DemoShop
from dueleaf.ledger.models import Customer
from dueleaf.reminders.jobs import get_month_start
from dueleaf.reminders.service import IS_REMINDABLE_CUSTOMER, queue_reminders


async def seed_reminders(shop: DemoShop) -> None:
    """Queue this month's reminders, for customers who were last reminded in the previous one."""
    async with shop.begin_transaction(shop.owner, age=timedelta(0)) as transaction:
        month_start = get_month_start(transaction.now, shop.business.timezone)
        await transaction.session.execute(
            update(Customer)
            .where(Customer.business_id == shop.business.id, IS_REMINDABLE_CUSTOMER)
            .values(
                last_reminded_at=month_start - timedelta(days=27.5), revision=transaction.revision
            )
        )
        await queue_reminders(transaction.session, shop.business.id, month_start)
