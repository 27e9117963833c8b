"""Each limit of docs/limits.md, against the production API under a memory cap.

The files are far past their limits, so a refusal that followed decoding would exceed the cap.
"""

import resource
import struct
import sys
import zlib
from io import BytesIO

import av
import numpy as np
import pytest

from tests.support.drafts import (
    build_image,
    create_text_draft,
    post_approval,
    post_draft,
    post_media,
)
from tests.support.http import JSON_HEADERS, MEGABYTE, stream_megabytes
from tests.support.ledger import create_customer, create_debt, post_customer, post_entry
from tests.support.production import run_api, sign_up_owner

MEMORY_CAP_BYTES = 512 * MEGABYTE
PAST_DATE = "2026-01-15"


def cap_memory():
    resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))


@pytest.fixture(scope="module")
async def client(environment, mailbox):
    # OpenBLAS reserves memory for each core, which would count towards the cap.
    environment = environment | {"OPENBLAS_NUM_THREADS": "1"}
    command = [sys.executable, "-m", "dueleaf.main"]
    async with run_api(command, environment, preexec_fn=cap_memory) as (client, _):
        await sign_up_owner(client, mailbox)
        yield client


def assert_refusal(response, expected_status, expected_text):
    assert response.status_code == expected_status, response.text
    assert expected_text in response.json()["message"]


def build_png(side):
    """Return a black square of one bit per pixel, without holding its pixels in memory."""
    compressor = zlib.compressobj(level=1)
    rows = b"".join(compressor.compress(bytes(1 + side // 8)) for _ in range(side))
    header = struct.pack(">IIBBBBB", side, side, 1, 0, 0, 0, 0)
    chunks = [b"IHDR" + header, b"IDAT" + rows + compressor.flush(), b"IEND"]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk))
        for chunk in chunks
    )


def build_silent_voice_note(duration_seconds):
    output = BytesIO()
    with av.open(output, "w", "ogg") as container:
        stream = container.add_stream("libopus", rate=8000, layout="mono")
        samples = np.zeros((1, 8000 * duration_seconds), np.int16)
        frame = av.AudioFrame.from_ndarray(samples, layout="mono")
        frame.sample_rate = 8000
        container.mux(stream.encode(frame) + stream.encode(None))
    return output.getvalue()


async def test_long_name_is_refused(client):
    assert_refusal(await post_customer(client, "x" * 7 * MEGABYTE), 422, "at most 120 characters")


async def test_long_note_is_refused(client):
    response = await post_entry(client, await create_customer(client), note="x" * 7 * MEGABYTE)

    assert_refusal(response, 422, "at most 500 characters")


async def test_long_chat_text_is_refused(client):
    response = await post_draft(client, text="Sam took 250. " * 500_000)

    assert_refusal(response, 422, "at most 2000 characters")


async def test_nul_is_refused(client):
    assert_refusal(await post_customer(client, "Sam\x00"), 422, "NUL")


async def test_lone_surrogate_is_refused(client):
    response = await client.patch("/business", content=rb'{"name":"\ud800"}', headers=JSON_HEADERS)

    assert_refusal(response, 422, "unicode")


async def test_date_after_tomorrow_is_refused(client):
    response = await post_entry(client, await create_customer(client), occurredOn="2199-01-01")

    assert_refusal(response, 422, "is after max_date=")


async def test_balance_past_12_digits_is_refused(client):
    customer_id = await create_customer(client)
    await create_debt(client, customer_id, "999999999999.99", occurredOn=PAST_DATE)

    response = await post_entry(client, customer_id, "0.01", occurredOn=PAST_DATE)

    assert_refusal(response, 422, "12 integer digits")


async def test_json_body_over_8_mb_is_refused(client):
    response = await client.post("/entries", content=stream_megabytes(64), headers=JSON_HEADERS)

    assert_refusal(response, 413, "max_body_size=8388608")


async def test_json_body_of_many_unknown_fields_is_refused(client):
    fields = dict.fromkeys(map(str, range(600_000)), 0)

    assert_refusal(await client.post("/auth/code", json=fields), 422, "field_count=600000")


async def test_upload_over_16_mb_is_refused(client):
    assert_refusal(await post_media(client, bytes(64 * MEGABYTE)), 413, "max_body_size")


@pytest.mark.parametrize("side", [12_000, 40_000])
async def test_image_over_50_megapixels_is_refused(client, side):
    assert_refusal(await post_media(client, build_png(side)), 413, "50000000")


@pytest.mark.parametrize(
    ("image_format", "side", "options"),
    [("PNG", 7000, {"compress_level": 1}), ("WEBP", 4100, {"method": 0})],
)
async def test_largest_permitted_image_fits_the_memory_cap(client, image_format, side, options):
    content = build_image((side, side), image_format, "RGBA", **options)

    assert (await post_media(client, content)).status_code == 200


async def test_audio_over_120_seconds_is_refused(client):
    assert_refusal(await post_media(client, build_silent_voice_note(600)), 413, "120")


async def test_import_over_10000_rows_is_refused(client):
    lines = [{"name": "Sam", "amount": "1", "checked": True}] * 150_000

    response = await post_approval(client, await create_text_draft(client), lines=lines)

    assert_refusal(response, 422, "at most 10000 items")


async def test_import_of_many_invalid_values_is_refused(client):
    lines = [{"suggestedCustomerIds": [0] * 300}] * 10_000

    response = await post_approval(client, await create_text_draft(client), lines=lines)

    assert_refusal(response, 422, "body.lines.0.")


async def test_sixth_code_in_an_hour_is_refused(client):
    body = {"contact": "limits@dueleaf.example"}
    for _ in range(5):
        await client.post("/auth/code", json=body)

    assert_refusal(await client.post("/auth/code", json=body), 429, "limit=5")
