import asyncio
from collections.abc import AsyncIterator, Hashable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from weakref import WeakValueDictionary

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.errors import ServiceUnavailableError


@asynccontextmanager
async def acquire_within(
    lock: asyncio.Lock | asyncio.Semaphore, timeout_ms: int, description: str
) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(timeout_ms / 1000):
            await lock.acquire()
    except TimeoutError as error:
        message = f"{description} was not acquired within timeout_ms={timeout_ms}"
        raise ServiceUnavailableError(message) from error
    try:
        yield
    finally:
        lock.release()


class KeyedLock:
    """One first-in, first-out lock per key, within this process."""

    def __init__(self) -> None:
        # A lock is dropped once no task holds it or waits for it.
        self._locks: WeakValueDictionary[Hashable, asyncio.Lock] = WeakValueDictionary()

    def acquire(self, key: Hashable, timeout_ms: int) -> AbstractAsyncContextManager[None]:
        lock = self._locks.setdefault(key, asyncio.Lock())
        return acquire_within(lock, timeout_ms, f"the lock of key={key}")


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Lock `key` across processes until the transaction ends, where there is no row to lock."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
