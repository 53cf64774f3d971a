import asyncio
from unittest.mock import AsyncMock, Mock, call

from firstchai.delivery import rate_limiter


def test_simultaneous_requests_get_evenly_spaced_slots(monkeypatch):
    sleep = AsyncMock()
    monkeypatch.setattr(rate_limiter, "asyncio", Mock(sleep=sleep))
    monkeypatch.setattr(rate_limiter, "time", Mock(monotonic=lambda: 100))
    limiter = rate_limiter.RateLimiter(requests_per_second=4)

    for _ in range(3):
        asyncio.run(limiter.wait_for_slot())

    assert sleep.await_args_list == [call(0), call(0.25), call(0.5)]
