"""NSE's daily bundle, PRDDMMYY.zip: the Nifty 50 close and the moves of its constituents."""

import re
from collections.abc import Sequence

from firstchai.editions.enums import Market, MarketIndex
from firstchai.pipeline.markets.company_names import format_nse_company_name
from firstchai.pipeline.markets.exchange_file import (
    ExchangeFile,
    ExchangeFileError,
    StockMove,
    build_index_close,
    compute_change_pct,
)
from firstchai.pipeline.markets.movers import select_movers
from firstchai.pipeline.markets.parsers.csv_table import Row, get_only_row, read_rows
from firstchai.pipeline.markets.parsers.nse_archive import BundleMembers, extract_members
from firstchai.pipeline.markets.trading_hours import get_closing_time

CONSTITUENT_COUNT = 50
PRICE_COLUMNS = ("SERIES", "SYMBOL", "SECURITY", "PREV_CL_PR", "CLOSE_PRICE", "IND_SEC")
ACTION_COLUMNS = ("SYMBOL", "EX_DT", "PURPOSE")
# NSE does not adjust the previous close for these actions, so the change on the ex-date is false.
CAPITAL_ACTION_PATTERN = re.compile(
    r"\bBON(US|\b|\d)|SPLI?T|SUB.?DIV|CONSOLIDAT|RI?GHT|DE.?MERGE|ARRANGEMENT", re.IGNORECASE
)


def parse_nse_bundle(content: bytes) -> ExchangeFile:
    members = extract_members(content)
    price_rows = read_rows(members.prices, PRICE_COLUMNS)
    index_row = get_only_row(price_rows, "SECURITY", "Nifty 50")
    nifty = build_index_close(
        MarketIndex.NIFTY50,
        close=index_row.read_number("CLOSE_PRICE"),
        previous_close=index_row.read_number("PREV_CL_PR"),
    )
    moves = [_read_move(row) for row in _list_constituents(price_rows)]
    excluded_tickers = _find_capital_action_tickers(members, {move.ticker for move in moves})
    return ExchangeFile(
        as_of=get_closing_time(Market.IN, members.trading_date),
        closes=[nifty],
        movers=select_movers([move for move in moves if move.ticker not in excluded_tickers]),
    )


def _list_constituents(price_rows: Sequence[Row]) -> list[Row]:
    rows = [
        row for row in price_rows if row.has_value("IND_SEC", "Y") and row.has_value("SERIES", "EQ")
    ]
    # In a complete file, other securities follow the constituents.
    if not rows or (len(rows) < CONSTITUENT_COUNT and rows[-1] is price_rows[-1]):
        raise ExchangeFileError(
            f"member pd is truncated after {len(rows)} of {CONSTITUENT_COUNT} constituents"
        )
    return rows


def _read_move(row: Row) -> StockMove:
    ticker = row.get_text("SYMBOL").upper()
    change_pct = compute_change_pct(
        name=f"line {row.line_number}",
        close=row.read_number("CLOSE_PRICE"),
        previous_close=row.read_number("PREV_CL_PR"),
    )
    return StockMove(ticker, format_nse_company_name(row.get_text("SECURITY")), change_pct)


def _find_capital_action_tickers(members: BundleMembers, tickers: set[str]) -> set[str]:
    """Return those of tickers for which the trading date is a capital action's ex-date."""
    return {
        ticker
        for row in read_rows(members.corporate_actions, ACTION_COLUMNS)
        if (ticker := row.get_text("SYMBOL").upper()) in tickers
        and CAPITAL_ACTION_PATTERN.search(row.get_text("PURPOSE"))
        and row.get_text("EX_DT")
        and row.read_date("EX_DT", exchange_format="%d/%m/%Y") == members.trading_date
    }
