import subprocess

import pytest

from dev.database import create_empty_database
from tests.support.http import get_json
from tests.support.ledger import build_entry_payload, create_customer, create_debt
from tests.support.migrations import serve_database


@pytest.fixture
def restore_backup(app, settings, customer_id):
    """Dump the database with its one customer. The result serves a restored copy while open."""
    dump = subprocess.check_output(["pg_dump", "--format=custom", str(settings.database_url)])
    with create_empty_database() as database_url:
        command = ["pg_restore", "--no-owner", "--single-transaction", f"--dbname={database_url}"]
        subprocess.run(command, input=dump, check=True)
        yield lambda: serve_database(app, database_url)


async def get_delta(client, ledger, **params):
    return await get_json(
        client, "/ledger", since=ledger["revision"], checkpoint=ledger["checkpoint"], **params
    )


async def test_copy_that_is_ahead_of_the_backup_gets_the_whole_ledger(
    owner, customer_id, restore_backup
):
    await create_customer(owner, "Lina")
    ledger = await get_json(owner, "/ledger")

    async with restore_backup():
        delta = await get_delta(owner, ledger)

    assert delta["isRestored"]
    assert [customer["id"] for customer in delta["customers"]] == [customer_id]


async def test_restore_is_detected_after_the_revision_has_grown_again(
    owner, customer_id, restore_backup
):
    await create_customer(owner, "Lina")
    ledger = await get_json(owner, "/ledger")

    async with restore_backup():
        await create_debt(owner, customer_id)
        await create_debt(owner, customer_id)
        delta = await get_delta(owner, ledger)

    assert delta["isRestored"]


async def test_restore_is_detected_when_the_newest_write_regains_its_revision(
    owner, customer_id, restore_backup
):
    payload = build_entry_payload(customer_id)
    await create_customer(owner, "Lina")
    await owner.post("/entries", json=payload)
    ledger = await get_json(owner, "/ledger")

    async with restore_backup():
        await create_customer(owner, "Omar")
        await owner.post("/entries", json=payload)
        delta = await get_delta(owner, ledger)

    assert (delta["revision"], delta["isRestored"]) == (ledger["revision"], True)


async def test_copy_that_the_backup_contains_gets_a_delta(owner, customer_id, restore_backup):
    ledger = await get_json(owner, "/ledger")

    async with restore_backup():
        entry_id = await create_debt(owner, customer_id)
        delta = await get_delta(owner, ledger)

    assert not delta["isRestored"]
    assert [entry["id"] for entry in delta["entries"]] == [entry_id]


async def test_restore_is_detected_by_a_write_that_was_never_pulled(
    owner, customer_id, restore_backup
):
    ledger = await get_json(owner, "/ledger")
    entry_id = await create_debt(owner, customer_id)

    async with restore_backup():
        delta = await get_delta(owner, ledger, writeIds=[customer_id, entry_id])

    assert (delta["isRestored"], len(delta["customers"])) == (True, 1)


async def test_lost_write_is_detected_without_a_copy(owner, customer_id, restore_backup):
    entry_id = await create_debt(owner, customer_id)

    async with restore_backup():
        ledger = await get_json(owner, "/ledger", writeIds=[entry_id])

    assert ledger["isRestored"]


async def test_applied_writes_are_no_sign_of_a_restore(owner, customer_id):
    ledger = await get_json(owner, "/ledger")
    entry_id = await create_debt(owner, customer_id)

    delta = await get_delta(owner, ledger, writeIds=[customer_id, entry_id])

    assert not delta["isRestored"]
