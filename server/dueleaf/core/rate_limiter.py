from collections import Counter, deque
from collections.abc import Hashable
from datetime import datetime, timedelta

from dueleaf.core.errors import RateLimitedError

WINDOW = timedelta(minutes=5)


class RateLimiter:
    """Counts each key's requests in a sliding `WINDOW`, within this process."""

    def __init__(self) -> None:
        self._requests: deque[tuple[datetime, Hashable]] = deque()
        self._request_counts: Counter[Hashable] = Counter()

    def count_request(self, key: Hashable, now: datetime, max_request_count: int) -> None:
        """Raise `RateLimitedError`, without counting the request, at `max_request_count`."""
        self._drop_requests(until=now - WINDOW)
        if self._request_counts[key] >= max_request_count:
            raise RateLimitedError(
                f"reached max_request_count={max_request_count} in window={WINDOW}"
            )
        self._requests.append((now, key))
        self._request_counts[key] += 1

    def _drop_requests(self, until: datetime) -> None:
        while self._requests and self._requests[0][0] <= until:
            _, key = self._requests.popleft()
            self._request_counts[key] -= 1
            if self._request_counts[key] == 0:
                del self._request_counts[key]
