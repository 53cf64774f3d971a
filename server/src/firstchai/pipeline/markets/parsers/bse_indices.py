"""BSE's daily index closes, INDEXSummary_DDMMYYYY.csv. The content holds no date."""

from firstchai.editions.enums import MarketIndex
from firstchai.pipeline.markets.exchange_file import ExchangeFile, build_index_close
from firstchai.pipeline.markets.parsers.csv_table import get_only_row, read_rows

COLUMNS = ("IndexID", "PreviousClose", "ClosePrice")


def parse_bse_indices(content: bytes) -> ExchangeFile:
    row = get_only_row(read_rows(content, COLUMNS), "IndexID", "SENSEX")
    sensex = build_index_close(
        MarketIndex.SENSEX,
        close=row.read_number("ClosePrice"),
        previous_close=row.read_number("PreviousClose"),
    )
    return ExchangeFile(as_of=None, closes=[sensex])
