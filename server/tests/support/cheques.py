from tests.support.http import build_payload, list_items, read_json
from tests.support.ledger import build_cheque_payload


async def patch_cheque(client, cheque_id, **fields):
    return await client.patch(f"/cheques/{cheque_id}", json=build_payload(**fields))


async def post_cheque_correction(client, cheque_id, customer_id, amount="200.00", **fields):
    payload = build_cheque_payload(customer_id, amount, **fields)
    return await client.post(f"/cheques/{cheque_id}/correct", json=payload)


async def correct_cheque(client, cheque_id, customer_id, amount="200.00", **fields):
    response = await post_cheque_correction(client, cheque_id, customer_id, amount, **fields)
    return read_json(response)["id"]


async def get_cheque(client, cheque_id):
    cheques = await list_items(client, "/cheques", since=0)
    return {cheque["id"]: cheque for cheque in cheques}[cheque_id]


def get_cheque_state(cheque):
    if cheque["isCancelled"]:
        return "cancelled"
    return "replaced" if cheque["replacementCount"] else cheque["status"]
