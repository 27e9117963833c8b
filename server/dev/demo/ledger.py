"""Replays six months of business, day by day, through the real services."""

from collections import defaultdict
from datetime import timedelta
from decimal import Decimal
from random import Random
from typing import Literal
from uuid import UUID, uuid4

from dev.demo.adjustments import seed_adjustments
from dev.demo.cheques import advance_cheques
from dev.demo.customers import (
    CUSTOMERS,
    DEBT_NOTES,
    DemoCustomer,
)
from dev.demo.shop import HISTORY_DAYS, DemoShop
from dueleaf.ledger.customers import create_customers, update_customer
from dueleaf.ledger.entries import create_entries
from dueleaf.ledger.models import Customer, EntrySource, PaymentMethod, Tone
from dueleaf.ledger.schemas import CustomerCreate, CustomerUpdate, EntryCreate
from dueleaf.writes.service import BusinessTransaction


async def seed_ledger(shop: DemoShop) -> None:
    random = Random(1)
    await _create_customers(shop, random)
    customers_by_age = _schedule_entries(random)
    for age_days in range(HISTORY_DAYS, -1, -1):
        await advance_cheques(shop, age_days)
        for index, customer in enumerate(customers_by_age[age_days]):
            member = random.choice([shop.owner, shop.recorder])
            age = timedelta(days=age_days, minutes=200 / (index + 1))
            async with shop.begin_transaction(member, age) as transaction:
                customer_id = shop.customer_id_by_name[customer.name]
                is_last = age_days == customer.idle_days
                await _record_entries(transaction, customer_id, customer, random, is_last=is_last)
            if is_last and customer.limit_percent:
                async with shop.begin_transaction(shop.owner, age) as transaction:
                    await _set_limit(transaction, customer_id, customer)
        await seed_adjustments(shop, age_days)


async def _create_customers(shop: DemoShop, random: Random) -> None:
    bodies = [
        CustomerCreate(
            client_id=uuid4(),
            name=customer.name,
            language=customer.language,
            phone_e164=None if index % 8 == 7 else f"+9725055501{index:02d}",
            tone=random.choice(list(Tone)),
            auto_remind=index % 4 == 0,
        )
        for index, customer in enumerate(CUSTOMERS)
    ]
    async with shop.begin_transaction(shop.owner, timedelta(days=HISTORY_DAYS + 1)) as transaction:
        await create_customers(transaction, bodies)
    shop.customer_id_by_name.update({body.name: body.client_id for body in bodies})


def _schedule_entries(random: Random) -> dict[int, list[DemoCustomer]]:
    """Return the customers who have entries on each day, by the day's age."""
    customers_by_age = defaultdict(list)
    for customer in CUSTOMERS:
        age_days = customer.idle_days
        while age_days <= HISTORY_DAYS:
            customers_by_age[age_days].append(customer)
            age_days += random.randint(15, 55)
    return customers_by_age


async def _record_entries(
    transaction: BusinessTransaction,
    customer_id: UUID,
    customer: DemoCustomer,
    random: Random,
    *,
    is_last: bool,
) -> None:
    """Record a purchase, and a payment towards the earlier balance."""
    balance = (await transaction.get_record(Customer, customer_id)).balance
    debt = Decimal(customer.typical_debt * random.randint(80, 320) // 100) / 2
    payment = round(balance * random.randint(25, 70) / 100, -2)
    if is_last and customer.final_balance is not None:
        payment = balance + debt - customer.final_balance

    debt_note = random.choice(DEBT_NOTES[customer.language])
    entries = [_build_entry(transaction, customer_id, "debt", debt, debt_note)]
    if payment > 0:
        body = _build_entry(transaction, customer_id, "payment", payment)
        body.payment_method = random.choice(list(PaymentMethod))
        entries.append(body)
    await create_entries(transaction, entries, EntrySource.MANUAL)


def _build_entry(
    transaction: BusinessTransaction,
    customer_id: UUID,
    entry_type: Literal["debt", "payment"],
    amount: Decimal,
    note: str = "",
) -> EntryCreate:
    return EntryCreate(
        client_id=uuid4(),
        customer_id=customer_id,
        type=entry_type,
        amount=amount,
        occurred_on=transaction.today,
        note=note,
    )


async def _set_limit(
    transaction: BusinessTransaction, customer_id: UUID, customer: DemoCustomer
) -> None:
    balance = (await transaction.get_record(Customer, customer_id)).balance
    body = CustomerUpdate(
        client_id=uuid4(),
        limit_amount=round(balance * customer.limit_percent / 100, -2),
        limit_mode=customer.limit_mode,
    )
    await update_customer(transaction, customer_id, body)
