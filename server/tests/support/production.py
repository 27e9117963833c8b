"""The production entry points, each in a process that has only the given environment."""

import asyncio
import re
import socket
from contextlib import asynccontextmanager, suppress
from uuid import uuid4

import httpx

from tests.support.accounts import build_business_payload
from tests.support.http import read_json

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def find_free_port():
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


def build_environment(database_url, mailbox, media_directory):
    """Return the required settings, with the address of a local SMTP server."""
    port = find_free_port()
    return {
        "DATABASE_URL": str(database_url),
        "PORT": str(port),
        "PUBLIC_BASE_URL": f"http://{HOST}:{port}",
        "MEDIA_STORAGE_URL": media_directory.as_uri(),
        "OPERATOR_NAME": "Example Operator Ltd",
        "OPERATOR_EMAIL": "support@dueleaf.example",
        "SMTP_HOST": mailbox.settings.host,
        "SMTP_PORT": str(mailbox.settings.port),
        "SMTP_SENDER": mailbox.settings.sender,
        "SMTP_CA_FILE": str(mailbox.settings.ca_file),
    }


@asynccontextmanager
async def run_process(command, environment, **options):
    process = await asyncio.create_subprocess_exec(*command, env=environment, **options)
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()


@asynccontextmanager
async def run_api(command, environment, **options):
    """Yield a client and the process, once the API listens."""
    base_url = environment["PUBLIC_BASE_URL"]
    async with (
        run_process(command, environment, **options) as process,
        httpx.AsyncClient(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not await is_listening(client):
                assert process.returncode is None, "the API exited before it listened"
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
        yield client, process


async def is_listening(client):
    try:
        await client.get("/capabilities")
    except httpx.TransportError:
        return False
    return True


async def sign_up_owner(client, mailbox):
    """Sign `client` in with an emailed code, and create its business."""
    contact = f"{uuid4().hex}@dueleaf.example"
    (await client.post("/auth/code", json={"contact": contact})).raise_for_status()
    code = re.search(r"[0-9]{6}", mailbox.emails[-1].get_body().get_content())[0]
    session = read_json(await client.post("/auth/verify", json={"contact": contact, "code": code}))
    client.headers["Authorization"] = f"Bearer {session['token']}"
    read_json(await client.post("/business", json=build_business_payload()))
