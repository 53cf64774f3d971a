"""Decides whether a parsed file is a close that an edition may report."""

from dataclasses import dataclass
from datetime import date, datetime

from firstchai.pipeline.markets.exchange_file import ExchangeFile, ExchangeFileError
from firstchai.pipeline.markets.sources import ExchangeSource
from firstchai.pipeline.markets.trading_hours import get_closing_time

MAX_CLOSE_AGE_DAYS = 7


@dataclass(frozen=True)
class ClosingPrices:
    source: ExchangeSource
    exchange_file: ExchangeFile
    trading_date: date


def validate_closing_prices(prices: ClosingPrices, *, edition_date: date, now: datetime) -> None:
    trading_date = prices.trading_date
    if prices.exchange_file.is_intraday:
        raise ExchangeFileError(
            f"the prices of {prices.exchange_file.as_of:%Y-%m-%d %H:%M %Z} are not closing prices"
        )
    if trading_date >= edition_date:
        raise ExchangeFileError(
            f"the close of {trading_date} is not before the edition of {edition_date}"
        )
    if (edition_date - trading_date).days > MAX_CLOSE_AGE_DAYS:
        raise ExchangeFileError(
            f"the close of {trading_date} is more than {MAX_CLOSE_AGE_DAYS} days "
            f"before the edition of {edition_date}"
        )
    if get_closing_time(prices.source.market, trading_date) > now:
        raise ExchangeFileError(f"the session of {trading_date} has not closed yet")
