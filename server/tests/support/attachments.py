from tests.support.drafts import upload_media
from tests.support.http import build_payload, get_json, read_json


async def post_photo(client, entry_id, media_key, **fields):
    payload = build_payload(mediaKey=media_key, **fields)
    return await client.post(f"/entries/{entry_id}/photo", json=payload)


async def attach_photo(client, entry_id, **fields):
    """Upload and attach an image, and return its media key."""
    media_key = await upload_media(client)
    read_json(await post_photo(client, entry_id, media_key, **fields))
    return media_key


async def get_attachment(client, entry_id):
    return (await get_json(client, f"/entries/{entry_id}/photo"))["attachment"]
