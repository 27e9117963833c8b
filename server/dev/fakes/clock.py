from datetime import UTC, datetime, timedelta


class FakeClock:
    """Follows the system clock unless it is frozen."""

    def __init__(self, frozen_at: datetime | None = None) -> None:
        self._frozen_at = frozen_at

    def now(self) -> datetime:
        return self._frozen_at or datetime.now(UTC)

    def freeze(self, instant: datetime) -> None:
        self._frozen_at = instant.astimezone(UTC)

    def advance(self, duration: timedelta) -> None:
        self.freeze(self.now() + duration)

    def unfreeze(self) -> None:
        self._frozen_at = None
