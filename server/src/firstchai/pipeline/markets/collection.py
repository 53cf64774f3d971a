"""Fetches every exchange source at once, for an edition or for `firstchai sources check`."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import date, datetime
from functools import partial

import httpx2
import structlog

from firstchai.clock import get_ist_date
from firstchai.editions.enums import Market
from firstchai.pipeline.download import DownloadError, create_source_client
from firstchai.pipeline.markets.closing_prices import ClosingPrices, validate_closing_prices
from firstchai.pipeline.markets.exchange_file import ExchangeFileError
from firstchai.pipeline.markets.market_data import MarketData, build_market_data
from firstchai.pipeline.markets.retrieval import fetch_closing_prices
from firstchai.pipeline.markets.sources import ExchangeSource, list_sources
from firstchai.runtime import Runtime

logger = structlog.get_logger()


@dataclass(frozen=True)
class ExchangeResult:
    """Holds either prices or error."""

    name: str
    prices: ClosingPrices | None = None
    error: str | None = None


def collect_market_data(runtime: Runtime, *, edition_date: date) -> MarketData:
    """Return the last closes and movers before the morning of edition_date."""
    results = _fetch_results(runtime, edition_date)
    market_data = build_market_data(
        (result.prices for result in results if result.prices), edition_date=edition_date
    )
    for result in results:
        if result.error:
            logger.warning("exchange_source_failed", source=result.name, error=result.error)
            market_data.failures.append(f"{result.name}: {result.error}")
    return market_data


def check_exchanges(runtime: Runtime) -> list[ExchangeResult]:
    """Report what each source would give today's edition if it were built now."""
    return _fetch_results(runtime, get_ist_date(runtime.clock.get_now()))


def _fetch_results(runtime: Runtime, edition_date: date) -> list[ExchangeResult]:
    sources = list_sources(runtime.settings)
    with (
        create_source_client(runtime.settings) as client,
        ThreadPoolExecutor(max_workers=len(sources)) as executor,
    ):
        fetch_result = partial(
            _fetch_result, client, edition_date=edition_date, now=runtime.clock.get_now()
        )
        results = list(executor.map(fetch_result, sources))
    last_dates = _find_last_trading_dates(results)
    return [_reject_if_superseded(result, last_dates) for result in results]


def _fetch_result(
    client: httpx2.Client, source: ExchangeSource, *, edition_date: date, now: datetime
) -> ExchangeResult:
    try:
        prices = fetch_closing_prices(client, source, edition_date=edition_date)
        validate_closing_prices(prices, edition_date=edition_date, now=now)
    except (DownloadError, ExchangeFileError) as error:
        return ExchangeResult(source.name, error=str(error))
    return ExchangeResult(source.name, prices=prices)


def _find_last_trading_dates(results: list[ExchangeResult]) -> dict[Market, date]:
    """Only a date inside a file proves that a session took place."""
    last_dates = dict.fromkeys(Market, date.min)
    for result in results:
        if result.prices and result.prices.exchange_file.as_of:
            market = result.prices.source.market
            last_dates[market] = max(last_dates[market], result.prices.trading_date)
    return last_dates


def _reject_if_superseded(result: ExchangeResult, last_dates: dict[Market, date]) -> ExchangeResult:
    """A market's exchanges share a calendar, so a source behind the others has missed a session."""
    if result.prices is None:
        return result
    trading_date, last_date = result.prices.trading_date, last_dates[result.prices.source.market]
    if trading_date >= last_date:
        return result
    error = f"the newest file is for {trading_date}, but the market traded on {last_date}"
    return ExchangeResult(result.name, error=error)
