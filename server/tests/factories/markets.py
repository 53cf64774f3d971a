from calendar import SATURDAY
from contextlib import contextmanager
from dataclasses import replace
from decimal import Decimal

from firstchai.editions.enums import Market, MarketIndex
from firstchai_dev.background_server import serve_in_background
from firstchai_dev.stand_ins.exchange_files import Quote, StockQuote
from firstchai_dev.stand_ins.exchange_loaders import GeneratedFiles, TradingDay
from firstchai_dev.stand_ins.exchanges import ExchangeStandIn
from tests.clock import YESTERDAY

SENSEX = Quote(previous_close=Decimal("80000.00"), close=Decimal("80412.35"))
NIFTY = Quote(previous_close=Decimal("24000.00"), close=Decimal("23870.40"))
SPX = Quote(previous_close=Decimal("7000.00"), close=Decimal("7140.50"))
NDX = Quote(previous_close=Decimal("26000.00"), close=Decimal("25740.00"))
DOW = Quote(previous_close=Decimal("50000.00"), close=Decimal("50125.37"))


def build_stock(ticker, change_pct, *, company_name=None, corporate_action=None):
    return StockQuote(
        ticker=ticker,
        company_name=company_name or ticker.title(),
        previous_close=Decimal(100),
        close=100 + Decimal(change_pct),
        corporate_action=corporate_action,
    )


INDEX_QUOTES = dict(zip(MarketIndex, [SENSEX, NIFTY, SPX, NDX, DOW], strict=True))
STOCKS = {
    Market.IN: [
        build_stock("NARMADA", "2.50", company_name="Narmada Motors"),
        build_stock("KOSI", "-1.75", company_name="Kosi Finance"),
    ],
    Market.US: [
        build_stock("LRKS", "4.10", company_name="Larkspur Systems"),
        build_stock("TDWL", "-3.20", company_name="Tidewell Energy"),
    ],
}


def build_weekday_session(market, trading_date):
    if trading_date.weekday() >= SATURDAY:
        return None
    # BSE's file has no date, so equal figures on two days would be taken for a holiday's copy.
    sensex = replace(SENSEX, close=SENSEX.close + (trading_date - YESTERDAY).days)
    return TradingDay(INDEX_QUOTES | {MarketIndex.SENSEX: sensex}, STOCKS[market])


@contextmanager
def serve_exchanges(settings, clock):
    """Point settings at a stand-in that has a session on every weekday."""
    exchanges = ExchangeStandIn(GeneratedFiles(build_weekday_session, clock).load_file)
    with serve_in_background(exchanges.application) as base_url:
        settings.nse_base_url = settings.bse_base_url = base_url
        settings.cboe_base_url = settings.nasdaq_base_url = base_url
        yield exchanges
