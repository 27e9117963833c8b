from tests.support.http import get_json


async def post_receipt(client, receipt):
    return await client.post("/subscription/receipts", json={"receipt": receipt})


async def get_paid_until(client):
    return (await get_json(client, "/me"))["business"]["paidUntil"]
