from uuid import uuid4

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


def build_payload(**fields):
    """Return the body of a queued write, with a new `clientId`."""
    return {"clientId": str(uuid4()), **fields}


async def stream_megabytes(count):
    for _ in range(count):
        yield b" " * MEGABYTE


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json().get("code")


async def get_json(client, path, **params):
    return read_json(await client.get(path, params=params))


async def list_items(client, path, **params):
    """Return the items of every page."""
    page = await get_json(client, path, **params)
    items = page["items"]
    while page["nextCursor"]:
        page = await get_json(client, path, **params, cursor=page["nextCursor"])
        items += page["items"]
    return items
