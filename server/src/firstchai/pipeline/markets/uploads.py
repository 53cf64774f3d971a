"""Turns a file that an editor uploaded into market rows, under the same rules as a download."""

from datetime import date

from firstchai.pipeline.markets.closing_prices import ClosingPrices, validate_closing_prices
from firstchai.pipeline.markets.exchange_file import ExchangeFile, ExchangeFileError
from firstchai.pipeline.markets.formats import FileFormat, parse_exchange_file
from firstchai.pipeline.markets.market_data import MarketData, build_market_data
from firstchai.pipeline.markets.sources import list_sources
from firstchai.runtime import Runtime


def convert_upload(
    runtime: Runtime,
    *,
    file_format: FileFormat,
    content: bytes,
    edition_date: date,
    trading_date: date | None = None,
) -> MarketData:
    """Return unsaved rows, or raise ExchangeFileError with a message for the editor.

    trading_date is required for a file that holds no date.
    """
    exchange_file = parse_exchange_file(file_format, content)
    indices = [close.index for close in exchange_file.closes]
    source = next(
        source
        for source in list_sources(runtime.settings)
        if source.file_format == file_format and source.indices == indices
    )
    trading_date = _resolve_trading_date(exchange_file, trading_date)
    prices = ClosingPrices(source, exchange_file, trading_date)
    validate_closing_prices(prices, edition_date=edition_date, now=runtime.clock.get_now())
    return build_market_data([prices], edition_date=edition_date)


def _resolve_trading_date(exchange_file: ExchangeFile, entered_date: date | None) -> date:
    if exchange_file.as_of is None:
        if entered_date is None:
            raise ExchangeFileError("the file holds no date; enter its trading date")
        return entered_date
    content_date = exchange_file.as_of.date()
    if entered_date not in (None, content_date):
        raise ExchangeFileError(f"the file is dated {content_date}, not {entered_date}")
    return content_date
