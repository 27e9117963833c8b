import json
from datetime import date
from decimal import Decimal
from uuid import UUID

import pytest

from dev.fixtures import read_fixture
from dueleaf.core.database import get_record
from dueleaf.ledger.models import Customer
from dueleaf.ledger.terms import get_amount_due
from tests.support.ledger import (
    TODAY,
    create_bounce,
    create_cheque,
    create_customer,
    create_debt,
    post_undo,
)


@pytest.fixture
def read_amount_due(owner, database):
    async def read_on_date(customer_id, today=TODAY):
        async with database.begin_snapshot() as session:
            business_id = owner.member.business_id
            customer = await get_record(session, Customer, business_id, UUID(customer_id))
            return await get_amount_due(session, customer, date.fromisoformat(today))

    return read_on_date


@pytest.fixture
async def customer_id(owner):
    """A customer with 30 days to pay, and 500.00 that is due."""
    customer_id = await create_customer(owner, termDays=30)
    await create_debt(owner, customer_id, "500.00", occurredOn="2027-01-10")
    return customer_id


@pytest.mark.parametrize(
    "example",
    json.loads(read_fixture("amount-due-examples.json")),
    ids=lambda example: example["name"],
)
async def test_shared_example(owner, read_amount_due, example):
    terms = {"termDays": example["termDays"], "termStart": example["termStart"]}
    customer_id = await create_customer(owner, **terms)
    for entry in example["entries"]:
        await create_debt(owner, customer_id, **entry)

    assert await read_amount_due(customer_id, example["today"]) == Decimal(example["amountDue"])


async def test_undone_sale_does_not_lower_the_amount_due(owner, customer_id, read_amount_due):
    await post_undo(owner, await create_debt(owner, customer_id))

    assert await read_amount_due(customer_id) == 500


async def test_already_deducted_cheque_is_not_a_sale(owner, customer_id, read_amount_due):
    await create_cheque(owner, customer_id, alreadyDeducted=True)

    assert await read_amount_due(customer_id) == 500


async def test_bounce_is_due_at_once(owner, customer_id, read_amount_due):
    await create_bounce(owner, await create_cheque(owner, customer_id, "200.00"))

    assert await read_amount_due(customer_id) == 500
