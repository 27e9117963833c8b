"""A TCP proxy stands in for the restart, since other tests share the PostgreSQL server."""

import asyncio
from contextlib import closing, suppress

import pytest
from sqlalchemy import make_url

from dueleaf.core.database import Database
from dueleaf.core.settings import DatabaseSettings
from tests.support.concurrency import count_statuses
from tests.support.http import read_error
from tests.support.ledger import build_entry_payload, get_balance
from tests.support.production import HOST, find_free_port

POOL_SIZE = 4


class TcpProxy:
    def __init__(self, upstream_host, upstream_port):
        self.port = find_free_port()
        self._upstream_address = (upstream_host, upstream_port)
        self._writers = []

    async def start(self):
        self._server = await asyncio.start_server(self._forward_connection, HOST, self.port)

    async def stop(self):
        self._server.close()
        for writer in self._writers:
            writer.close()
        await self._server.wait_closed()

    async def _forward_connection(self, reader, writer):
        self._writers.append(writer)
        upstream_reader, upstream_writer = await asyncio.open_connection(*self._upstream_address)
        await asyncio.gather(
            copy_stream(reader, upstream_writer), copy_stream(upstream_reader, writer)
        )


async def copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)


async def read_on_every_connection(client):
    return await asyncio.gather(*(client.get("/ledger") for _ in range(POOL_SIZE)))


@pytest.fixture
async def proxy(settings, override_container, owner):
    url = make_url(str(settings.database_url))
    proxy = TcpProxy(url.host, url.port or 5432)
    proxy_url = url.set(host=HOST, port=proxy.port).render_as_string(hide_password=False)
    database = Database(DatabaseSettings(database_url=proxy_url, database_pool_size=POOL_SIZE))
    override_container(database=database)
    await proxy.start()
    await read_on_every_connection(owner)
    yield proxy
    await database.close()
    await proxy.stop()


async def test_request_during_an_outage_asks_for_a_retry(proxy, owner):
    await proxy.stop()

    assert read_error(await owner.get("/ledger")) == (503, "service_unavailable")


async def test_no_request_fails_after_a_restart(proxy, owner):
    await proxy.stop()
    await proxy.start()

    assert count_statuses(await read_on_every_connection(owner)) == {200: POOL_SIZE}


async def test_write_from_the_outage_is_recorded_once_on_retry(proxy, owner, customer_id):
    payload = build_entry_payload(customer_id, "40.00")
    await proxy.stop()
    await owner.post("/entries", json=payload)
    await proxy.start()

    await owner.post("/entries", json=payload)

    assert await get_balance(owner, customer_id) == "40.00"
