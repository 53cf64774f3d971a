"""The sample closes and invented movers in markets/. They advance on weekdays only."""

from calendar import SATURDAY
from datetime import date, datetime, timedelta
from decimal import Decimal

from firstchai.clock import get_ist_date
from firstchai.editions.enums import Market, MarketIndex
from firstchai.pipeline.markets.trading_hours import get_closing_time
from firstchai_dev.samples.rotation import ROTATION_LENGTH, Sample, load_rotation
from firstchai_dev.stand_ins.exchange_files import Quote, StockQuote
from firstchai_dev.stand_ins.exchange_loaders import TradingDay

TRADING_DAYS_PER_WEEK = 5
# Editions show only a stock's percentage change, so every stock can start from one price.
STOCK_PREVIOUS_CLOSE = Decimal(100)


class MoverReport(Sample):
    """An article about the move, and the reason prepared from it."""

    title: str
    text: str
    reason: str


class SampleMover(Sample):
    market: Market
    ticker: str
    company_name: str
    change_pct: Decimal
    report: MoverReport | None = None


class MarketDay(Sample):
    closes: dict[MarketIndex, Decimal]
    movers: list[SampleMover]


MARKET_DAYS = load_rotation("markets", MarketDay)


def get_trading_day(market: Market, trading_date: date) -> TradingDay | None:
    if _is_weekend(trading_date):
        return None
    day_index = _get_day_index(trading_date)
    previous_closes = MARKET_DAYS[day_index - 1].closes
    return TradingDay(
        indices={
            index: Quote(previous_close=previous_closes[index], close=close)
            for index, close in MARKET_DAYS[day_index].closes.items()
        },
        stocks=[
            StockQuote(
                ticker=mover.ticker,
                company_name=mover.company_name,
                previous_close=STOCK_PREVIOUS_CLOSE,
                close=STOCK_PREVIOUS_CLOSE + mover.change_pct,
            )
            for mover in list_movers(market, trading_date)
        ],
    )


def list_movers(market: Market, trading_date: date) -> list[SampleMover]:
    movers = MARKET_DAYS[_get_day_index(trading_date)].movers
    return [mover for mover in movers if mover.market is market]


def get_last_trading_date(market: Market, now: datetime) -> date:
    """Return the date of the latest session that has closed."""
    trading_date = get_ist_date(now)
    while _is_weekend(trading_date) or get_closing_time(market, trading_date) > now:
        trading_date -= timedelta(days=1)
    return trading_date


def _is_weekend(day: date) -> bool:
    return day.weekday() >= SATURDAY


def _get_day_index(trading_date: date) -> int:
    # date.min is a Monday.
    week_count, weekday = divmod((trading_date - date.min).days, 7)
    return (week_count * TRADING_DAYS_PER_WEEK + weekday) % ROTATION_LENGTH
