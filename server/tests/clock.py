import time
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from firstchai.clock import IST

TODAY = date(2027, 1, 8)
YESTERDAY = TODAY - timedelta(days=1)
NOW = datetime(2027, 1, 8, 7, 12, tzinfo=IST)


@dataclass
class FrozenClock:
    now: datetime = NOW

    def get_now(self):
        return self.now


def wait_until(predicate, timeout_seconds=10):
    """Return the first truthy result of predicate, or fail after timeout_seconds."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"predicate was false for {timeout_seconds} s"
        time.sleep(0.01)
    return result
