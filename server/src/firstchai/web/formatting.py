"""Template filters for dates, figures and links."""

import re
from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal

from firstchai.clock import IST, get_ist_date
from firstchai.editions.enums import Market

INDIAN_GROUP_BOUNDARY = re.compile(r"(?<=\d)(?=(\d\d)*\d{3}$)")
SPARKLINE_WIDTH = 100
SPARKLINE_HEIGHT = 24


def format_day(day: date) -> str:
    return f"{day:%A}, {day.day} {day:%B}"


def format_short_day(day: date) -> str:
    return f"{day:%a} {day.day} {day:%b}"


def format_time(instant: datetime, page_date: date | None = None) -> str:
    """Return the time in IST, with its date unless that is page_date."""
    local = instant.astimezone(IST)
    time_text = f"{local.hour % 12 or 12}:{local:%M} {'am' if local.hour < 12 else 'pm'} IST"
    if get_ist_date(instant) == page_date:
        return time_text
    return f"{local.day} {local:%b}, {time_text}"


def format_duration(seconds: float) -> str:
    if seconds < 10:
        return f"{seconds:.1f} s"
    minutes, remaining_seconds = divmod(round(seconds), 60)
    return f"{minutes} min {remaining_seconds} s" if minutes else f"{remaining_seconds} s"


def format_number(value: Decimal | int, market: Market = Market.IN) -> str:
    """Group the digits as market does, and keep the value's own decimal places."""
    if market is Market.US:
        return f"{Decimal(value):,f}"
    whole, point, fraction = f"{Decimal(value):f}".partition(".")
    return INDIAN_GROUP_BOUNDARY.sub(",", whole) + point + fraction


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    return f"{format_number(count)} {singular if count == 1 else plural or f'{singular}s'}"


def format_sparkline_points(values: Sequence[Decimal]) -> str:
    """Return the points of an SVG polyline through two or more values."""
    highest = max(values)
    value_range = highest - min(values) or 1
    x_step = SPARKLINE_WIDTH / (len(values) - 1)
    return " ".join(
        f"{index * x_step:.1f},{(highest - value) / value_range * SPARKLINE_HEIGHT:.1f}"
        for index, value in enumerate(values)
    )


def is_http_url(url: str | None) -> bool:
    return url is not None and url.lower().startswith(("http://", "https://"))
