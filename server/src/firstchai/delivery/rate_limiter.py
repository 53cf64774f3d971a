import asyncio
import time


class RateLimiter:
    """Spaces the requests of one event loop evenly."""

    def __init__(self, *, requests_per_second: float) -> None:
        self._interval_seconds = 1 / requests_per_second
        self._next_slot_time = time.monotonic()

    async def wait_for_slot(self) -> None:
        now = time.monotonic()
        slot_time = max(now, self._next_slot_time)
        self._next_slot_time = slot_time + self._interval_seconds
        await asyncio.sleep(slot_time - now)
