"""`post_*` returns the response. `create_*` must succeed, and returns the new record's id."""

from dueleaf.ledger.entries import create_entries
from dueleaf.ledger.models import EntrySource
from dueleaf.ledger.schemas import EntryCreate
from dueleaf.writes.service import begin_transaction
from tests.support.http import build_payload, get_json, list_items, read_json

TODAY = "2027-03-15"


def build_entry_payload(customer_id, amount="100.00", **fields):
    defaults = {"customerId": customer_id, "type": "debt", "amount": amount, "occurredOn": TODAY}
    return build_payload(**defaults | fields)


def build_cheque_payload(customer_id, amount="200.00", **fields):
    defaults = {
        "customerId": customer_id,
        "amount": amount,
        "bank": "Leumi",
        "number": "000417",
        "dueDate": "2027-04-15",
        "occurredOn": TODAY,
    }
    return build_payload(**defaults | fields)


async def post_customer(client, name="Sam", **fields):
    return await client.post("/customers", json=build_payload(name=name, **fields))


async def patch_customer(client, customer_id, **fields):
    return await client.patch(f"/customers/{customer_id}", json=build_payload(**fields))


async def post_entry(client, customer_id, amount="100.00", **fields):
    return await client.post("/entries", json=build_entry_payload(customer_id, amount, **fields))


async def post_undo(client, entry_id, **fields):
    return await client.post(f"/entries/{entry_id}/undo", json=build_payload(**fields))


async def post_correction(client, entry_id, customer_id, amount="100.00", **fields):
    payload = build_entry_payload(customer_id, amount, **fields)
    return await client.post(f"/entries/{entry_id}/correct", json=payload)


async def post_merge(client, duplicate_id, kept_id):
    return await client.post(
        f"/customers/{duplicate_id}/merge", json=build_payload(targetId=kept_id)
    )


async def post_cheque(client, customer_id, amount="200.00", **fields):
    return await client.post("/cheques", json=build_cheque_payload(customer_id, amount, **fields))


async def post_clear(client, cheque_id, **fields):
    return await client.post(f"/cheques/{cheque_id}/clear", json=build_payload(**fields))


async def post_bounce(client, cheque_id, **fields):
    return await client.post(f"/cheques/{cheque_id}/bounce", json=build_payload(**fields))


async def create_customer(client, name="Sam", **fields):
    return read_json(await post_customer(client, name, **fields))["id"]


async def create_debt(client, customer_id, amount="100.00", **fields):
    return read_json(await post_entry(client, customer_id, amount, **fields))["id"]


async def create_payment(client, customer_id, amount="40.00", **fields):
    return read_json(await post_entry(client, customer_id, amount, type="payment", **fields))["id"]


async def create_correction(client, entry_id, customer_id, amount="100.00", **fields):
    return read_json(await post_correction(client, entry_id, customer_id, amount, **fields))["id"]


async def create_cheque(client, customer_id, amount="200.00", **fields):
    return read_json(await post_cheque(client, customer_id, amount, **fields))["id"]


async def create_bounce(client, cheque_id, **fields):
    return read_json(await post_bounce(client, cheque_id, **fields))["id"]


async def insert_debts(container, client, customer_id, count):
    """Record `count` debts in one write."""
    bodies = [EntryCreate(**build_entry_payload(customer_id)) for _ in range(count)]
    async with begin_transaction(container, client.member) as transaction:
        await create_entries(transaction, bodies, EntrySource.MANUAL)


async def get_entry(client, entry_id):
    return {entry["id"]: entry for entry in await list_items(client, "/entries")}[entry_id]


async def get_customer(client, customer_id):
    ledger = await get_json(client, "/ledger")
    return {customer["id"]: customer for customer in ledger["customers"]}[customer_id]


async def get_balance(client, customer_id):
    return (await get_customer(client, customer_id))["balance"]


async def get_revision(client):
    return (await get_json(client, "/ledger"))["revision"]


async def list_history(client, customer_id):
    return await list_items(client, f"/customers/{customer_id}/history")
