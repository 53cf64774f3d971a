"""The injectable clock, and calendar arithmetic in Indian Standard Time."""

from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import Protocol

IST = timezone(timedelta(hours=5, minutes=30), "IST")


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current time as a timezone-aware datetime."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_ist_date(instant: datetime) -> date:
    return instant.astimezone(IST).date()


def combine_ist(day: date, time_of_day: time) -> datetime:
    return datetime.combine(day, time_of_day, tzinfo=IST)


def get_week_start(day: date) -> date:
    """Return the Monday of the week that contains day."""
    return day - timedelta(days=day.weekday())
