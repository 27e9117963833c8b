from datetime import timedelta

from sqlalchemy import update

from dev.demo.shop import DemoShop
from dueleaf.ledger.models import Customer, TermStart
from dueleaf.reminders.queue import get_month_start, queue_reminders
from dueleaf.writes.service import BusinessTransaction

PAYMENT_INSTRUCTIONS = "Bank Leumi, branch 000, account 123456\nhttps://pay.dueleaf.example/haddad"
BUSINESS_PHONE = "+12025550199"


async def seed_reminders(shop: DemoShop) -> None:
    """Queue this month's reminders, for customers who were last reminded in the previous one."""
    async with shop.begin_transaction(shop.owner, age=timedelta(0)) as transaction:
        transaction.business.payment_instructions = PAYMENT_INSTRUCTIONS
        transaction.business.phone_e164 = BUSINESS_PHONE
        await _set_terms_and_promises(shop, transaction)
        month_start = get_month_start(transaction.now, shop.business.timezone)
        await transaction.session.execute(
            update(Customer)
            .where(Customer.business_id == shop.business.id, Customer.auto_remind)
            .values(
                last_reminded_at=month_start - timedelta(days=27.5), revision=transaction.revision
            )
        )
        await queue_reminders(transaction.session, shop.business.id, month_start.date())


async def _set_terms_and_promises(shop: DemoShop, transaction: BusinessTransaction) -> None:
    values_by_name: dict[str, dict[str, object]] = {
        "Mansour Contracting": {
            "term_days": 30,
            "term_start": TermStart.MONTH_END,
            "promised_payment_date": transaction.today,
            "private_note": "Ask for Samira in accounts. Mornings only.",
        },
        "Northside Roofing": {"promised_payment_date": transaction.today - timedelta(days=4)},
        "Maya Interiors": {"promised_payment_date": transaction.today + timedelta(days=3)},
        "כהן שיפוצים": {"term_days": 14},
    }
    for name, values in values_by_name.items():
        customer = await transaction.get_record(Customer, shop.customer_id_by_name[name])
        customer.apply_changes(values | {"revision": transaction.revision})
