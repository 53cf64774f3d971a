"""Cboe's delayed quote for one index, such as _SPX.json."""

from dataclasses import replace
from decimal import Decimal

from pydantic import BaseModel, Field, NaiveDatetime

from firstchai.editions.enums import Market, MarketIndex
from firstchai.pipeline.markets.exchange_file import (
    ExchangeFile,
    ExchangeFileError,
    IndexClose,
    build_index_close,
)
from firstchai.pipeline.markets.parsers.content import parse_json
from firstchai.pipeline.markets.trading_hours import NEW_YORK, get_closing_time

INDICES_BY_SYMBOL = {"SPX": MarketIndex.SPX, "NDX": MarketIndex.NDX, "DJX": MarketIndex.DJI}
DOW_POINTS_PER_DJX_POINT = 100
MAX_INDEX_POINTS = 10**9


class _Quote(BaseModel):
    close: Decimal = Field(gt=0, lt=MAX_INDEX_POINTS)
    price_change: Decimal = Field(gt=-MAX_INDEX_POINTS, lt=MAX_INDEX_POINTS)
    last_trade_time: NaiveDatetime


class _Document(BaseModel):
    symbol: str
    data: _Quote


def parse_cboe_quote(content: bytes) -> ExchangeFile:
    document = parse_json(content, _Document)
    last_trade_time = document.data.last_trade_time.replace(tzinfo=NEW_YORK)
    closing_time = get_closing_time(Market.US, last_trade_time.date())
    return ExchangeFile(
        as_of=min(last_trade_time, closing_time),
        is_intraday=last_trade_time < closing_time,
        closes=[_build_close(document.symbol, document.data)],
    )


def _build_close(symbol: str, quote: _Quote) -> IndexClose:
    index = INDICES_BY_SYMBOL.get(symbol.strip(" _^").upper())
    if index is None:
        raise ExchangeFileError(
            f"symbol {symbol!r:.40} is not one of {', '.join(INDICES_BY_SYMBOL)}"
        )
    # In the evening Cboe overwrites prev_day_close, which also falsifies price_change_percent.
    previous_close = quote.close - quote.price_change
    index_close = build_index_close(index, close=quote.close, previous_close=previous_close)
    if index is MarketIndex.DJI:
        dow_points = index_close.close * DOW_POINTS_PER_DJX_POINT
        return replace(index_close, close=dow_points.to_integral_value())
    return index_close
