from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from dueleaf.core.errors import RateLimitedError
from dueleaf.core.locks import KeyedLock

QUEUE_TIMEOUT_MS = 120_000


class ConcurrencyLimiter:
    """Runs a business's expensive operations of one name one at a time, within this process.

    The business then has one request in the queue of a shared pool, so businesses take turns.
    """

    def __init__(self) -> None:
        self._locks = KeyedLock()
        self._request_counts: Counter[tuple[str, UUID]] = Counter()

    @asynccontextmanager
    async def acquire(
        self, operation_name: str, business_id: UUID, max_request_count: int = 8
    ) -> AsyncIterator[None]:
        """Raise `RateLimitedError` if `max_request_count` requests are running or waiting."""
        key = (operation_name, business_id)
        if self._request_counts[key] >= max_request_count:
            raise RateLimitedError(
                f"concurrent {operation_name} requests exceed max_request_count={max_request_count}"
            )
        self._request_counts[key] += 1
        try:
            async with self._locks.acquire(key, QUEUE_TIMEOUT_MS):
                yield
        finally:
            self._request_counts[key] -= 1
            if self._request_counts[key] == 0:
                del self._request_counts[key]
