"""NSE's daily index closes, ind_close_all_DDMMYYYY.csv."""

from firstchai.editions.enums import Market, MarketIndex
from firstchai.pipeline.markets.exchange_file import ExchangeFile, build_index_close
from firstchai.pipeline.markets.parsers.csv_table import get_only_row, read_rows
from firstchai.pipeline.markets.trading_hours import get_closing_time

COLUMNS = ("Index Name", "Index Date", "Closing Index Value", "Points Change")


def parse_nse_indices(content: bytes) -> ExchangeFile:
    row = get_only_row(read_rows(content, COLUMNS), "Index Name", "Nifty 50")
    close = row.read_number("Closing Index Value")
    previous_close = close - row.read_number("Points Change")
    trading_date = row.read_date("Index Date", exchange_format="%d-%m-%Y")
    return ExchangeFile(
        as_of=get_closing_time(Market.IN, trading_date),
        closes=[build_index_close(MarketIndex.NIFTY50, close=close, previous_close=previous_close)],
    )
