import json
from decimal import Decimal

import pytest

from firstchai.editions.enums import Market
from firstchai.pipeline.markets.collection import collect_market_data
from firstchai_dev.stand_ins.exchange_files import render_nasdaq_100
from tests.clock import TODAY, YESTERDAY
from tests.factories.markets import build_stock

AFTER_HOURS_PRICE = {"percentageChange": "+0.10%", "lastTradeTimestamp": "Jan 7, 2027 7:01 PM ET"}


def render_quote(primary, secondary=None):
    return json.dumps({"data": {"primaryData": primary, "secondaryData": secondary}}).encode()


def build_close(change, timestamp="Closed at Jan 7, 2027 4:00 PM ET"):
    return {"percentageChange": change, "lastTradeTimestamp": timestamp}


def collect_us_changes(runtime):
    movers = collect_market_data(runtime, edition_date=TODAY).movers
    return {mover.ticker: mover.change_pct for mover in movers if mover.market == Market.US}


@pytest.fixture(autouse=True)
def _serve_after_hours_files(file_overrides):
    content = render_nasdaq_100(YESTERDAY, [build_stock("LRKS", "0.1"), build_stock("TDWL", "0")])
    file_overrides["nasdaq100"] = content.replace(b"Jan 07, 2027", b"Jan 7, 2027 7:01 PM")
    file_overrides["nasdaq_quote_LRKS"] = render_quote(AFTER_HOURS_PRICE, build_close("+4.10%"))
    file_overrides["nasdaq_quote_TDWL"] = render_quote(AFTER_HOURS_PRICE, build_close("-3.20%"))


def test_movers_are_those_of_the_regular_session(runtime):
    assert collect_us_changes(runtime) == {"LRKS": Decimal("4.10"), "TDWL": Decimal("-3.20")}


def test_quote_served_once_after_hours_trading_has_ended_is_used(runtime, file_overrides):
    file_overrides["nasdaq_quote_TDWL"] = render_quote(build_close("-2.00%", "Jan 7, 2027"))

    assert collect_us_changes(runtime)["TDWL"] == Decimal("-2.00")


@pytest.mark.parametrize(
    "content",
    [
        None,
        render_quote(AFTER_HOURS_PRICE),
        render_quote(AFTER_HOURS_PRICE, build_close("-3.20%", "Closed at Jan 6, 2027 4:00 PM ET")),
    ],
    ids=["missing", "no_close", "earlier_close"],
)
def test_one_unusable_quote_makes_the_movers_unavailable(runtime, file_overrides, content):
    file_overrides["nasdaq_quote_TDWL"] = content

    assert collect_us_changes(runtime) == {}
