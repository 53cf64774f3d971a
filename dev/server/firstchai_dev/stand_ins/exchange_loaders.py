"""Where the exchange stand-in gets its files: invented prices, or a directory of captures."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from pathlib import Path

from firstchai.clock import IST, Clock, get_ist_date
from firstchai.editions.enums import Market, MarketIndex
from firstchai.pipeline.markets.trading_hours import get_closing_time
from firstchai_dev.stand_ins.exchange_files import (
    Quote,
    StockQuote,
    render_bse_indices,
    render_cboe_quote,
    render_nasdaq_100,
    render_nse_bundle,
    render_nse_indices,
)

NSE_INDICES_PATTERN = "ind_close_all_%d%m%Y.csv"
NSE_BUNDLE_PATTERN = "PR%d%m%y.zip"
BSE_INDICES_PATTERN = "INDEXSummary_%d%m%Y.csv"
CBOE_INDICES = {"SPX": MarketIndex.SPX, "NDX": MarketIndex.NDX, "DJX": MarketIndex.DJI}
MAX_LOOKBACK_DAYS = 30


@dataclass(frozen=True)
class TradingDay:
    indices: Mapping[MarketIndex, Quote]
    """Every index of the market."""
    stocks: Sequence[StockQuote]


@dataclass(frozen=True)
class GeneratedFiles:
    get_trading_day: Callable[[Market, date], TradingDay | None]
    """Returns None for a weekend or holiday."""
    clock: Clock
    """A session's files exist once this clock has passed its closing time."""

    def load_file(self, file_name: str) -> bytes | None:
        for pattern in (NSE_INDICES_PATTERN, NSE_BUNDLE_PATTERN, BSE_INDICES_PATTERN):
            try:
                trading_date = datetime.strptime(file_name, pattern).replace(tzinfo=IST).date()
            except ValueError:
                continue
            return self._render_indian_file(pattern, trading_date)
        return self._render_latest_us_file(file_name)

    def _render_indian_file(self, pattern: str, trading_date: date) -> bytes | None:
        day = self._find_completed_day(Market.IN, trading_date)
        if day is None:
            return None
        if pattern == BSE_INDICES_PATTERN:
            return render_bse_indices(day.indices[MarketIndex.SENSEX])
        if pattern == NSE_INDICES_PATTERN:
            return render_nse_indices(trading_date, day.indices[MarketIndex.NIFTY50])
        return render_nse_bundle(trading_date, day.indices[MarketIndex.NIFTY50], day.stocks)

    def _render_latest_us_file(self, file_name: str) -> bytes | None:
        today = get_ist_date(self.clock.get_now())
        for day_count in range(MAX_LOOKBACK_DAYS):
            trading_date = today - timedelta(days=day_count)
            if day := self._find_completed_day(Market.US, trading_date):
                return _render_us_file(file_name, trading_date, day)
        return None

    def _find_completed_day(self, market: Market, trading_date: date) -> TradingDay | None:
        if get_closing_time(market, trading_date) > self.clock.get_now():
            return None
        return self.get_trading_day(market, trading_date)


@dataclass(frozen=True)
class DirectoryFiles:
    directory: Path

    def load_file(self, file_name: str) -> bytes | None:
        """Return the first file, in name order, whose name starts with file_name."""
        paths = sorted(path for path in self.directory.glob("*") if path.name.startswith(file_name))
        return paths[0].read_bytes() if paths else None


def _render_us_file(file_name: str, trading_date: date, day: TradingDay) -> bytes | None:
    if file_name == "nasdaq100":
        return render_nasdaq_100(trading_date, day.stocks)
    symbol = file_name.removeprefix("cboe_quote_")
    if symbol not in CBOE_INDICES:
        return None
    return render_cboe_quote(trading_date, symbol, day.indices[CBOE_INDICES[symbol]])
