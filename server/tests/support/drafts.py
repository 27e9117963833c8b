"""`post_*` returns the response. The other functions must succeed."""

import wave
from dataclasses import replace
from io import BytesIO
from unittest.mock import AsyncMock

from PIL import Image

from dueleaf.drafts.recognition_jobs import recognize_drafts
from tests.support.http import build_payload, get_json, list_items, read_json


def build_image(size=(60, 40), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def build_silent_wav(duration_seconds):
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, 8000, 0, "NONE", ""))
        writer.writeframes(bytes(16_000 * duration_seconds))
    return output.getvalue()


def mock_recognition(container, side_effect):
    """Return a container whose process pool runs `side_effect` in place of any function."""
    return replace(container, process_pool=AsyncMock(**{"run.side_effect": side_effect}))


async def post_media(client, content, filename="page.jpg"):
    return await client.post("/media", files={"file": (filename, content)})


async def upload_media(client, content=None):
    return read_json(await post_media(client, content or build_image()))["mediaKey"]


async def post_draft(client, **fields):
    return await client.post("/drafts", json=build_payload(**fields))


async def post_approval(client, draft, **fields):
    return await client.post(f"/drafts/{draft['id']}/approve", json=build_payload(**fields))


async def post_rejection(client, draft):
    return await client.post(f"/drafts/{draft['id']}/reject", json=build_payload())


async def post_mapping(client, draft, mapping, **fields):
    payload = build_payload(mapping=mapping, **fields)
    return await client.post(f"/drafts/{draft['id']}/mapping", json=payload)


async def post_import_undo(client, draft, **fields):
    return await client.post(f"/drafts/{draft['id']}/undo", json=build_payload(**fields))


async def create_text_draft(client, text="Sam took 250"):
    [draft] = read_json(await post_draft(client, text=text))["items"]
    return draft


async def create_file_draft(client, content=None, **fields):
    media_key = await upload_media(client, content)
    [draft] = read_json(await post_draft(client, mediaKey=media_key, **fields))["items"]
    return draft


async def get_draft(client, draft):
    return await get_json(client, f"/drafts/{draft['id']}")


async def list_pending_drafts(client):
    return await list_items(client, "/drafts", status="pending")


async def recognize_content(client, container, content, **fields):
    """Upload `content`, run the recognition job, and return the draft."""
    draft = await create_file_draft(client, content, **fields)
    await recognize_drafts(container)
    return await get_draft(client, draft)
