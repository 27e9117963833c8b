import re

from tests.support.http import read_json


def get_last_code(messages):
    return re.search(r"[0-9]{6}", messages.items[-1].text)[0]


async def request_code(client, messages, contact, **fields):
    (await client.post("/auth/code", json={"contact": contact, **fields})).raise_for_status()
    return get_last_code(messages)


async def post_contact(client, messages, contact):
    code = await request_code(client, messages, contact)
    return await client.post("/me/contacts", json={"contact": contact, "code": code})


async def add_contact(client, messages, contact):
    return read_json(await post_contact(client, messages, contact))["id"]
