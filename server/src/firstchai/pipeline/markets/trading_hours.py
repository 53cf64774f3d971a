"""When each market's regular session ends."""

from calendar import FRIDAY
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from firstchai.clock import combine_ist
from firstchai.editions.enums import Market

NEW_YORK = ZoneInfo("America/New_York")


def get_closing_time(market: Market, trading_date: date) -> datetime:
    """Return the end of the session, in the exchange's time zone."""
    if market is Market.IN:
        return combine_ist(trading_date, time(15, 30))
    closing_hour = 13 if _is_us_early_close(trading_date) else 16
    return datetime.combine(trading_date, time(closing_hour), tzinfo=NEW_YORK)


def _is_us_early_close(trading_date: date) -> bool:
    month, day = trading_date.month, trading_date.day
    follows_thanksgiving = month == 11 and 23 <= day <= 29 and trading_date.weekday() == FRIDAY
    return follows_thanksgiving or (month, day) in {(7, 3), (12, 24)}
