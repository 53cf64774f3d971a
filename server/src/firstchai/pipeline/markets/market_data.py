"""Builds an edition's unsaved market rows from closing prices."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date

from firstchai.editions.enums import MarketIndex
from firstchai.editions.models import UNKNOWN_MOVER_REASON, MarketClose, Mover
from firstchai.pipeline.markets.closing_prices import ClosingPrices
from firstchai.pipeline.markets.exchange_file import IndexClose, StockMove
from firstchai.pipeline.markets.trading_hours import get_closing_time


@dataclass
class MarketData:
    closes: list[MarketClose]
    movers: list[Mover]
    failures: list[str] = field(default_factory=list)
    """One line for each source that gave no usable close."""


def build_market_data(all_prices: Iterable[ClosingPrices], *, edition_date: date) -> MarketData:
    """When two files give the same index, the first one supplies it."""
    closes: dict[MarketIndex, MarketClose] = {}
    movers: list[Mover] = []
    for prices in all_prices:
        for close in prices.exchange_file.closes:
            closes.setdefault(close.index, _build_close(close, prices, edition_date))
        movers += [_build_mover(move, prices, edition_date) for move in prices.exchange_file.movers]
    return MarketData(list(closes.values()), movers)


def _build_close(close: IndexClose, prices: ClosingPrices, edition_date: date) -> MarketClose:
    return MarketClose(
        edition_id=edition_date,
        index=close.index,
        close=close.close,
        change_pct=close.change_pct,
        as_of=get_closing_time(prices.source.market, prices.trading_date),
        trading_date=prices.trading_date,
        source_name=prices.source.exchange_name,
        source_url=prices.source.get_url(prices.trading_date),
    )


def _build_mover(move: StockMove, prices: ClosingPrices, edition_date: date) -> Mover:
    return Mover(
        edition_id=edition_date,
        market=prices.source.market,
        ticker=move.ticker,
        company_name=move.company_name,
        change_pct=move.change_pct,
        trading_date=prices.trading_date,
        price_source_name=prices.source.exchange_name,
        price_source_url=prices.source.get_url(prices.trading_date),
        is_withheld=move.is_withheld,
        reason=UNKNOWN_MOVER_REASON,
    )


def is_same_move(first: Mover, second: Mover) -> bool:
    """Return whether one reason explains both rows of a ticker: same day and same direction."""
    return first.trading_date == second.trading_date and first.change_pct * second.change_pct > 0


def copy_reason(source: Mover, target: Mover) -> None:
    target.reason = source.reason
    target.source_name = source.source_name
    target.source_url = source.source_url
    target.source_text = source.source_text
