"""Chooses the day's movers among an index's constituents."""

import re
from collections.abc import Iterable, Sequence

from firstchai.pipeline.markets.exchange_file import ExchangeFileError, StockMove

MOVER_COUNT_PER_DIRECTION = 3
MAX_COMPANY_NAME_LENGTH = 100
TICKER_PATTERN = re.compile(r"[A-Z0-9][A-Z0-9&./_-]{0,19}")


def select_movers(moves: Sequence[StockMove]) -> list[StockMove]:
    """Return the top gainers, the top losers and every withheld move, each largest first."""
    for move in moves:
        _validate_names(move)
    unique_moves = {move.ticker: move for move in moves}.values()
    ranked = sorted(unique_moves, key=lambda move: (-abs(move.change_pct), move.ticker))
    visible = [move for move in ranked if not move.is_withheld]
    return [
        *_take_top_companies(move for move in visible if move.change_pct > 0),
        *_take_top_companies(move for move in visible if move.change_pct < 0),
        *(move for move in ranked if move.is_withheld),
    ]


def _take_top_companies(ranked: Iterable[StockMove]) -> list[StockMove]:
    """A company with two share classes in the index takes one position."""
    moves_by_company: dict[str, StockMove] = {}
    for move in ranked:
        moves_by_company.setdefault(move.company_name, move)
    return list(moves_by_company.values())[:MOVER_COUNT_PER_DIRECTION]


def _validate_names(move: StockMove) -> None:
    if not TICKER_PATTERN.fullmatch(move.ticker):
        raise ExchangeFileError(f"{move.ticker!r:.40} is not a valid ticker")
    name = move.company_name
    if not (0 < len(name) <= MAX_COMPANY_NAME_LENGTH and name.isprintable()):
        raise ExchangeFileError(f"{move.ticker} has an invalid company name: {name!r:.40}")
