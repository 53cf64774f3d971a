"""The clocks of the dev server."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

from firstchai.clock import IST

SUPPORTED_YEARS = range(2000, 2069)
"""NSE file names have two-digit years."""


def parse_instant(text: str) -> datetime:
    """Parse an ISO 8601 time, which is IST if it states no zone."""
    instant = datetime.fromisoformat(text)
    if instant.year not in SUPPORTED_YEARS:
        raise ValueError(
            f"year {instant.year} is outside {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}"
        )
    return instant.replace(tzinfo=instant.tzinfo or IST).astimezone(UTC)


@dataclass(frozen=True)
class FixedClock:
    now: datetime

    def get_now(self) -> datetime:
        return self.now


@dataclass(frozen=True)
class SharedClock:
    """The system time plus offset, unless the file at path freezes it for every process."""

    path: Path
    offset: timedelta

    def get_now(self) -> datetime:
        try:
            return datetime.fromisoformat(self.path.read_text())
        except FileNotFoundError:
            return datetime.now(UTC) + self.offset

    def freeze_time(self, now: datetime) -> None:
        partial_path = self.path.with_suffix(".partial")
        partial_path.write_text(now.isoformat())
        partial_path.replace(self.path)

    def release_time(self) -> None:
        self.path.unlink(missing_ok=True)
