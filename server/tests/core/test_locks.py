import asyncio

import pytest

from dueleaf.core.errors import ServiceUnavailableError
from dueleaf.core.locks import KeyedLock

SHORT_TIMEOUT_MS = 10
LONG_TIMEOUT_MS = 10_000


async def can_acquire(lock, key, timeout_ms=SHORT_TIMEOUT_MS):
    try:
        async with lock.acquire(key, timeout_ms):
            return True
    except ServiceUnavailableError:
        return False


async def start_waiter(lock, key):
    task = asyncio.create_task(can_acquire(lock, key, LONG_TIMEOUT_MS))
    await asyncio.sleep(0)
    return task


async def test_held_key_cannot_be_acquired():
    lock = KeyedLock()

    async with lock.acquire("first", LONG_TIMEOUT_MS):
        assert not await can_acquire(lock, "first")


async def test_free_key_cannot_be_acquired_past_max_key_count():
    lock = KeyedLock(max_key_count=1)

    async with lock.acquire("first", LONG_TIMEOUT_MS):
        assert not await can_acquire(lock, "second")


async def test_waiter_for_a_held_key_does_not_block_a_free_key():
    lock = KeyedLock(max_key_count=2)

    async with lock.acquire("first", LONG_TIMEOUT_MS):
        waiter = await start_waiter(lock, "first")
        assert await can_acquire(lock, "second")
    await waiter


async def test_exception_releases_the_key():
    lock = KeyedLock()

    with pytest.raises(RuntimeError):
        async with lock.acquire("first", LONG_TIMEOUT_MS):
            raise RuntimeError

    assert await can_acquire(lock, "first")


async def test_timed_out_waiter_leaves_the_queue():
    lock = KeyedLock()

    async with lock.acquire("first", LONG_TIMEOUT_MS):
        await can_acquire(lock, "first")

    assert await can_acquire(lock, "first")


async def test_waiter_that_is_cancelled_as_it_is_granted_releases_the_key():
    lock = KeyedLock()

    async with lock.acquire("first", LONG_TIMEOUT_MS):
        waiter = await start_waiter(lock, "first")
        waiter.cancel()
    await asyncio.wait([waiter])

    assert await can_acquire(lock, "first")
