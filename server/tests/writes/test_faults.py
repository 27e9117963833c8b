"""Injects faults into a server process while several phones replay their queues.

The server listens on a private Unix socket and uses this test run's own database.
FAULT_WRITE_COUNT sets the length of each phone's queue, for a longer run.
"""

import asyncio
import os
from random import Random
from tempfile import TemporaryDirectory

import httpx
import pytest

from tests.support.concurrency import drop_connections
from tests.support.ledger import build_entry_payload, create_customer, get_balance, list_history
from tests.support.server_process import ServerProcess

PHONE_COUNT = 4
WRITE_COUNT = int(os.environ.get("FAULT_WRITE_COUNT", "15"))


class Phone:
    """Sends its queue in order, and repeats each write until it is acknowledged."""

    def __init__(self, client, customer_id):
        self._client = client
        self.customer_id = customer_id
        self.queue = [build_entry_payload(customer_id, "1.00") for _ in range(WRITE_COUNT)]
        self.retry_count = 0

    async def send_queue(self, acknowledgements):
        for payload in self.queue:
            while not await self._send_write(payload):
                self.retry_count += 1
                await asyncio.sleep(0.05)
            acknowledgements.put_nowait(payload["clientId"])

    async def _send_write(self, payload):
        try:
            response = await self._client.post("/entries", json=payload)
        except httpx.TransportError:
            return False
        assert response.status_code in (200, 503), response.text
        return response.is_success


@pytest.fixture
async def server(container):
    # pytest's `tmp_path` can exceed the length limit of a socket path.
    with TemporaryDirectory() as directory:
        server = ServerProcess(container, f"{directory}/api.sock")
        await server.start()
        yield server
        await server.kill()


@pytest.fixture
async def phones(server, owner):
    transport = httpx.AsyncHTTPTransport(uds=server.socket_path)
    async with httpx.AsyncClient(
        transport=transport, base_url="http://test", headers=owner.headers
    ) as client:
        yield [Phone(client, await create_customer(owner)) for _ in range(PHONE_COUNT)]


async def kill_server(server, _database):
    await server.kill()
    await server.start()


async def drop_database_connections(_server, database):
    await drop_connections(database)


@pytest.mark.parametrize(
    ("inject_fault", "writes_per_fault"), [(kill_server, 22), (drop_database_connections, 7)]
)
async def test_no_write_is_lost_or_doubled(
    server, database, owner, phones, inject_fault, writes_per_fault
):
    acknowledgements = asyncio.Queue()
    random = Random(1)

    async with asyncio.timeout(120 + WRITE_COUNT), asyncio.TaskGroup() as tasks:
        for phone in phones:
            tasks.create_task(phone.send_queue(acknowledgements))
        for count in range(1, PHONE_COUNT * WRITE_COUNT):
            await acknowledgements.get()
            if count % writes_per_fault == 0:
                # The delay moves the fault to another step of the write in progress.
                await asyncio.sleep(random.uniform(0, 0.02))
                await inject_fault(server, database)

    assert any(phone.retry_count for phone in phones), "no fault interrupted a write"
    for phone in phones:
        history = await list_history(owner, phone.customer_id)
        assert [entry["id"] for entry in reversed(history)] == [
            payload["clientId"] for payload in phone.queue
        ]
        assert await get_balance(owner, phone.customer_id) == f"{WRITE_COUNT}.00"
