"""What a parser reads from an exchange file."""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal

from firstchai.editions.enums import MarketIndex

HUNDREDTH = Decimal("0.01")
WITHHELD_CHANGE_PCT = 20
# Circuit breakers end the session at 20% in both markets, so a larger change is a misread.
MAX_INDEX_CHANGE_PCT = 25


class ExchangeFileError(Exception):
    """The file is unavailable, unreadable or not a usable close. The message is one line."""


@dataclass(frozen=True)
class IndexClose:
    index: MarketIndex
    close: Decimal
    change_pct: Decimal


@dataclass(frozen=True)
class StockMove:
    ticker: str
    company_name: str
    change_pct: Decimal

    @property
    def is_withheld(self) -> bool:
        """A move this large may be an unlisted corporate action, so an editor confirms it."""
        return abs(self.change_pct) > WITHHELD_CHANGE_PCT


@dataclass(frozen=True, kw_only=True)
class ExchangeFile:
    as_of: datetime | None
    """The time of the prices in the exchange's time zone; None when the file holds no date."""
    is_intraday: bool = False
    closes: list[IndexClose] = field(default_factory=list)
    movers: list[StockMove] = field(default_factory=list)
    after_hours_moves: list[StockMove] = field(default_factory=list)
    """Every constituent, when the prices are from trading after the close."""


def compute_change_pct(*, name: str, close: Decimal, previous_close: Decimal) -> Decimal:
    if min(close, previous_close) < HUNDREDTH:
        raise ExchangeFileError(
            f"{name} has close={close:.2f} and previous_close={previous_close:.2f}; "
            "both must be positive"
        )
    return round_to_hundredths((close - previous_close) / previous_close * 100)


def round_to_hundredths(value: Decimal) -> Decimal:
    # Adding zero turns -0.00 into 0.00.
    return value.quantize(HUNDREDTH, ROUND_HALF_UP) + 0


def build_index_close(index: MarketIndex, *, close: Decimal, previous_close: Decimal) -> IndexClose:
    change_pct = compute_change_pct(name=index, close=close, previous_close=previous_close)
    if abs(change_pct) > MAX_INDEX_CHANGE_PCT:
        raise ExchangeFileError(
            f"{index} has close={close:.2f} and previous_close={previous_close:.2f}, "
            f"an implausible change of more than {MAX_INDEX_CHANGE_PCT}%"
        )
    return IndexClose(index, round_to_hundredths(close), change_pct)
