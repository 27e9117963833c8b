import asyncio
import math
from collections.abc import AsyncIterator, Awaitable, Hashable
from contextlib import asynccontextmanager

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.errors import ServiceUnavailableError


async def _wait_within(acquisition: Awaitable[object], timeout_ms: int, description: str) -> None:
    try:
        async with asyncio.timeout(timeout_ms / 1000):
            await acquisition
    except TimeoutError as error:
        message = f"{description} was not acquired within timeout_ms={timeout_ms}"
        raise ServiceUnavailableError(message) from error


@asynccontextmanager
async def acquire_within(
    semaphore: asyncio.Semaphore, timeout_ms: int, description: str
) -> AsyncIterator[None]:
    await _wait_within(semaphore.acquire(), timeout_ms, description)
    try:
        yield
    finally:
        semaphore.release()


class KeyedLock:
    """One lock per key, within this process. At most `max_key_count` keys are held at once.

    All keys share one first-in, first-out queue. A task keeps its position while its key is held.
    """

    def __init__(self, max_key_count: float = math.inf) -> None:
        self._max_key_count = max_key_count
        self._held_keys: set[Hashable] = set()
        # The key of each waiting task, by the event that grants it, in order of arrival.
        self._queue: dict[asyncio.Event, Hashable] = {}

    @asynccontextmanager
    async def acquire(self, key: Hashable, timeout_ms: int) -> AsyncIterator[None]:
        granted = asyncio.Event()
        self._queue[granted] = key
        self._grant_free_keys()
        try:
            if not granted.is_set():
                await _wait_within(granted.wait(), timeout_ms, f"the lock of key={key}")
            yield
        finally:
            if granted.is_set():
                self._held_keys.remove(key)
                self._grant_free_keys()
            else:
                del self._queue[granted]

    def _grant_free_keys(self) -> None:
        for granted, key in list(self._queue.items()):
            if len(self._held_keys) < self._max_key_count and key not in self._held_keys:
                del self._queue[granted]
                self._held_keys.add(key)
                granted.set()


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Lock `key` across processes until the transaction ends, where there is no row to lock."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
