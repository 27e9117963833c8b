"""Several records in one write, as an import creates them."""

from uuid import uuid4

import pytest
from sqlalchemy import text

from dueleaf.core.database import LARGE_BATCH_ROW_COUNT
from dueleaf.core.errors import LimitReachedError
from dueleaf.ledger.customers import create_customers
from dueleaf.ledger.entries import create_entries
from dueleaf.ledger.models import EntrySource
from dueleaf.ledger.schemas import CustomerCreate, EntryCreate
from dueleaf.writes.service import begin_transaction
from tests.support.http import list_items
from tests.support.ledger import build_entry_payload, create_customer, get_balance, list_history


def build_debt(customer_id, amount, **fields):
    return EntryCreate.model_validate(build_entry_payload(customer_id, amount, **fields))


async def test_one_write_creates_customers_and_their_entries(container, owner):
    customers = [CustomerCreate(client_id=uuid4(), name=name) for name in ["Sam", "Lina"]]
    sam_id, lina_id = (customer.client_id for customer in customers)
    debts = [build_debt(sam_id, "1"), build_debt(lina_id, "20"), build_debt(sam_id, "300")]

    async with begin_transaction(container, owner.member) as transaction:
        await create_customers(transaction, customers)
        await create_entries(transaction, debts, EntrySource.IMPORT)

    history = await list_history(owner, sam_id)
    assert [(entry["balanceAfter"], entry["source"]) for entry in history] == [
        ("301.00", "import"),
        ("1.00", "import"),
    ]


async def test_large_batch_keeps_its_order_and_its_values(container, owner, customer_id):
    notes = [f'{index}: أسامة "ג׳" \\u0000 %s 🧾' for index in range(LARGE_BATCH_ROW_COUNT)]
    debts = [build_debt(customer_id, "1234567890.10", note=note) for note in notes]

    async with begin_transaction(container, owner.member) as transaction:
        await create_entries(transaction, debts, EntrySource.IMPORT)

    history = await list_history(owner, customer_id)
    assert [(entry["amount"], entry["note"]) for entry in reversed(history)] == [
        ("1234567890.10", note) for note in notes
    ]


async def test_batch_over_a_limit_names_the_entry_and_records_nothing(container, owner):
    customer_id = await create_customer(owner, limitAmount="100", limitMode="block")
    debts = [build_debt(customer_id, "60") for _ in range(3)]

    with pytest.raises(LimitReachedError) as error_info:
        async with begin_transaction(container, owner.member) as transaction:
            await create_entries(transaction, debts, EntrySource.IMPORT)

    assert error_info.value.record_id == debts[1].client_id
    assert await get_balance(owner, customer_id) == "0.00"


async def test_empty_batches_record_nothing(container, owner):
    async with begin_transaction(container, owner.member) as transaction:
        await create_customers(transaction, [])
        await create_entries(transaction, [], EntrySource.IMPORT)

    assert await list_items(owner, "/activity") == []


async def count_rows_read(session):
    query = text("SELECT sum(seq_tup_read + idx_tup_fetch) FROM pg_stat_xact_user_tables")
    return await session.scalar(query)


async def test_first_batch_of_a_business_reads_a_constant_number_of_rows_per_entry(
    container, owner
):
    customers = [CustomerCreate(client_id=uuid4(), name="Sam") for _ in range(300)]
    debts = [build_debt(customer.client_id, "1") for customer in customers]

    async with begin_transaction(container, owner.member) as transaction:
        initial_count = await count_rows_read(transaction.session)
        await create_customers(transaction, customers)
        await create_entries(transaction, debts, EntrySource.IMPORT)
        read_count = await count_rows_read(transaction.session) - initial_count

    assert read_count < 20 * len(debts)
