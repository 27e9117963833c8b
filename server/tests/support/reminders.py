from tests.support.http import build_payload, get_json
from tests.support.ledger import create_customer, create_debt


async def create_debtor(client, amount="100.00", **fields):
    defaults = {"phoneE164": "+972523456789", "autoRemind": True}
    customer_id = await create_customer(client, **defaults | fields)
    await create_debt(client, customer_id, amount)
    return customer_id


async def list_queue(client):
    return [item["customerId"] for item in (await get_json(client, "/reminders"))["items"]]


async def get_reminder(client, customer_id, **params):
    return await get_json(client, f"/customers/{customer_id}/reminder", **params)


async def post_reminder(client, customer_id, payload=None):
    return await client.post(f"/customers/{customer_id}/reminders", json=payload or build_payload())
