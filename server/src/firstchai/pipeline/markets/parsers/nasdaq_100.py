"""Nasdaq's list of the Nasdaq-100 constituents with their latest prices, and its stock quotes."""

import re
from contextlib import suppress
from datetime import datetime
from decimal import Decimal

from pydantic import AliasPath, BaseModel, Field

from firstchai.editions.enums import Market
from firstchai.pipeline.markets.company_names import format_us_company_name
from firstchai.pipeline.markets.exchange_file import (
    ExchangeFile,
    ExchangeFileError,
    StockMove,
    round_to_hundredths,
)
from firstchai.pipeline.markets.movers import select_movers
from firstchai.pipeline.markets.parsers.content import parse_json
from firstchai.pipeline.markets.trading_hours import NEW_YORK, get_closing_time

PERCENTAGE_PATTERN = re.compile(r"(?P<sign>[+-]?)(?P<magnitude>\d{1,6}(\.\d+)?)%")
NO_CHANGE_VALUES = {"", "--", "N/A", "NA", "UNCH"}
CLOSED_DATE_FORMAT = "%b %d, %Y"
LIVE_DATE_FORMATS = ("%b %d, %Y %I:%M %p", "%b %d, %Y %I:%M:%S %p")


class _Price(BaseModel, str_strip_whitespace=True):
    percentage_change: str | None = Field(alias="percentageChange")
    delta_indicator: str | None = Field(default=None, alias="deltaIndicator")


class _Stock(_Price):
    symbol: str
    company_name: str = Field(alias="companyName")


class _Document(BaseModel, str_strip_whitespace=True):
    date: str | None = Field(default=None, validation_alias=AliasPath("data", "date"))
    stocks: list[_Stock] = Field(
        validation_alias=AliasPath("data", "data", "rows"), min_length=1, fail_fast=True
    )


class _TimedPrice(_Price):
    timestamp: str = Field(alias="lastTradeTimestamp")


class _Quote(BaseModel):
    latest_price: _TimedPrice | None = Field(validation_alias=AliasPath("data", "primaryData"))
    session_price: _TimedPrice | None = Field(validation_alias=AliasPath("data", "secondaryData"))
    """The regular session's close, present only while latest_price is from outside the session."""


def parse_nasdaq_100(content: bytes) -> ExchangeFile:
    document = parse_json(content, _Document)
    as_of = _parse_price_time(document.date) if document.date else None
    moves = [
        StockMove(
            ticker=stock.symbol.upper(),
            company_name=format_us_company_name(stock.company_name),
            change_pct=_parse_change_pct(stock, stock.symbol),
        )
        for stock in document.stocks
    ]
    if as_of is None:
        return ExchangeFile(as_of=None, movers=select_movers(moves))
    closing_time = get_closing_time(Market.US, as_of.date())
    return ExchangeFile(
        as_of=as_of,
        # Stocks keep trading after hours, so a time after the close is not a close either.
        is_intraday=as_of != closing_time,
        movers=select_movers(moves),
        after_hours_moves=moves if as_of > closing_time else [],
    )


def parse_closing_change(content: bytes, *, ticker: str, closing_time: datetime) -> Decimal:
    """Return the percentage change in one stock's quote for the session ending at closing_time."""
    quote = parse_json(content, _Quote)
    price = quote.session_price or quote.latest_price
    if not price or _parse_price_time(price.timestamp.removeprefix("Closed at ")) != closing_time:
        raise ExchangeFileError(f"the quote of {ticker} lacks the close of {closing_time.date()}")
    return _parse_change_pct(price, ticker)


def _parse_price_time(text: str) -> datetime:
    """A date without a time of day stands for that day's close."""
    for date_format in LIVE_DATE_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(text.removesuffix(" ET"), date_format).replace(tzinfo=NEW_YORK)
    try:
        trading_date = datetime.strptime(text, CLOSED_DATE_FORMAT).replace(tzinfo=NEW_YORK).date()
    except ValueError as error:
        raise ExchangeFileError(f"{text!r:.40} is not a date such as 'Jan 7, 2027'") from error
    return get_closing_time(Market.US, trading_date)


def _parse_change_pct(price: _Price, ticker: str) -> Decimal:
    text = price.percentage_change or ""
    if text.upper() in NO_CHANGE_VALUES:
        return Decimal(0)
    match = PERCENTAGE_PATTERN.fullmatch(text)
    if match is None:
        raise ExchangeFileError(
            f"percentageChange {text!r:.40} of {ticker!r:.40} is not a percentage"
        )
    is_negative = match["sign"] == "-" if match["sign"] else price.delta_indicator == "down"
    magnitude = Decimal(match["magnitude"])
    return round_to_hundredths(-magnitude if is_negative else magnitude)
