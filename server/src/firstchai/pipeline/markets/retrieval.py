"""Downloads one source's last close before an edition."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import date, timedelta
from http import HTTPStatus
from urllib.parse import quote

import httpx2
from tenacity import retry, retry_if_exception_type, stop_after_attempt

from firstchai.pipeline.download import DownloadError, download_url
from firstchai.pipeline.markets.closing_prices import MAX_CLOSE_AGE_DAYS, ClosingPrices
from firstchai.pipeline.markets.exchange_file import ExchangeFile, ExchangeFileError, StockMove
from firstchai.pipeline.markets.formats import parse_exchange_file
from firstchai.pipeline.markets.movers import select_movers
from firstchai.pipeline.markets.parsers.content import MAX_FILE_BYTES, is_html
from firstchai.pipeline.markets.parsers.nasdaq_100 import parse_closing_change
from firstchai.pipeline.markets.sources import ExchangeSource
from firstchai.pipeline.markets.trading_hours import get_closing_time

MAX_ATTEMPT_COUNT = 2
MAX_CONCURRENT_QUOTE_REQUESTS = 8
NASDAQ_QUOTE_PATH = "/api/quote/{ticker}/info?assetclass=stocks"


def fetch_closing_prices(
    client: httpx2.Client, source: ExchangeSource, *, edition_date: date
) -> ClosingPrices:
    """Raise DownloadError or ExchangeFileError when the exchange fails.

    A failure never falls back to an earlier day, whose close would be reported as the last one.
    """
    if source.has_dated_url:
        return _find_last_close(client, source, edition_date)
    exchange_file = _fetch_file(client, source, edition_date)
    if exchange_file is None:
        raise ExchangeFileError("the exchange has no such file (HTTP 404)")
    if exchange_file.as_of is None:
        raise ExchangeFileError("the file holds no date")
    trading_date = exchange_file.as_of.date()
    if exchange_file.after_hours_moves:
        exchange_file = _fetch_closing_moves(
            client, source, exchange_file.after_hours_moves, trading_date
        )
    return ClosingPrices(source, exchange_file, trading_date)


def _fetch_closing_moves(
    client: httpx2.Client, source: ExchangeSource, moves: list[StockMove], trading_date: date
) -> ExchangeFile:
    """Take each close from the stock's own quote.

    In US winter time, after-hours trading lasts until 06:30 IST, an hour after the build starts.
    """
    closing_time = get_closing_time(source.market, trading_date)

    def fetch_closing_move(move: StockMove) -> StockMove:
        path = NASDAQ_QUOTE_PATH.format(ticker=quote(move.ticker, safe=""))
        content = _download_file(client, source, source.base_url + path)
        if content is None:
            raise ExchangeFileError(f"the exchange has no quote of {move.ticker} (HTTP 404)")
        change_pct = parse_closing_change(content, ticker=move.ticker, closing_time=closing_time)
        return replace(move, change_pct=change_pct)

    with ThreadPoolExecutor(MAX_CONCURRENT_QUOTE_REQUESTS) as executor:
        closing_moves = list(executor.map(fetch_closing_move, moves))
    return ExchangeFile(as_of=closing_time, movers=select_movers(closing_moves))


def _find_last_close(
    client: httpx2.Client, source: ExchangeSource, edition_date: date
) -> ClosingPrices:
    daily_prices = _iterate_daily_prices(client, source, edition_date)
    prices = next(daily_prices, None)
    if prices is None:
        raise ExchangeFileError(f"no file for the {MAX_CLOSE_AGE_DAYS} days before {edition_date}")
    if prices.exchange_file.as_of is None:
        # Without a date inside, a holiday's copy shows only by repeating the preceding file.
        for earlier_prices in daily_prices:
            if earlier_prices.exchange_file != prices.exchange_file:
                break
            prices = earlier_prices
    return prices


def _iterate_daily_prices(
    client: httpx2.Client, source: ExchangeSource, edition_date: date
) -> Iterator[ClosingPrices]:
    """Yield newest first. Weekends are requested too, because special sessions fall on them."""
    for day_count in range(1, MAX_CLOSE_AGE_DAYS + 1):
        url_date = edition_date - timedelta(days=day_count)
        exchange_file = _fetch_file(client, source, url_date)
        if exchange_file is None:
            continue
        content_date = exchange_file.as_of.date() if exchange_file.as_of else url_date
        if content_date > url_date:
            raise ExchangeFileError(f"the file for {url_date} is dated {content_date}")
        if content_date == url_date:
            yield ClosingPrices(source, exchange_file, url_date)


def _fetch_file(
    client: httpx2.Client, source: ExchangeSource, url_date: date
) -> ExchangeFile | None:
    content = _download_file(client, source, source.get_url(url_date))
    return None if content is None else parse_exchange_file(source.file_format, content)


@retry(
    retry=retry_if_exception_type(DownloadError),
    stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
    reraise=True,
)
def _download_file(client: httpx2.Client, source: ExchangeSource, url: str) -> bytes | None:
    """Return None when the exchange answers that the file does not exist."""
    download = download_url(client, url, headers=source.headers, max_bytes=MAX_FILE_BYTES)
    if download.status_code == HTTPStatus.NOT_FOUND:
        return None
    if download.status_code != HTTPStatus.OK:
        raise DownloadError(f"HTTP {download.status_code} from {url}")
    if source.sends_html_when_missing and is_html(download.content):
        return None
    return download.content
