from datetime import date, datetime
from threading import Barrier

import pytest

from firstchai.clock import IST
from firstchai.editions.enums import EditionStatus
from firstchai.editions.models import Edition
from firstchai.pipeline.markets.collection import check_exchanges, collect_market_data
from firstchai_dev.stand_ins.exchange_files import (
    render_bse_indices,
    render_nasdaq_100,
    render_nse_indices,
)
from tests.clock import TODAY, YESTERDAY
from tests.factories.markets import NIFTY, SENSEX, build_stock

pytestmark = pytest.mark.usefixtures("exchanges")

WEDNESDAY = date(2027, 1, 6)
MONDAY_MORNING = datetime(2027, 1, 11, 5, 30, tzinfo=IST)


def collect_trading_dates(runtime, edition_date=TODAY):
    market_data = collect_market_data(runtime, edition_date=edition_date)
    return {close.index: close.trading_date for close in market_data.closes}


def test_five_closes_are_collected_with_their_own_closing_times(runtime):
    closes = collect_market_data(runtime, edition_date=TODAY).closes

    assert [f"{row.index} {row.close} {row.change_pct} {row.as_of}" for row in closes] == [
        "SENSEX 80412.35 0.52 2027-01-07 15:30:00+05:30",
        "NIFTY50 23870.40 -0.54 2027-01-07 15:30:00+05:30",
        "SPX 7140.50 2.01 2027-01-07 16:00:00-05:00",
        "NDX 25740.00 -1.00 2027-01-07 16:00:00-05:00",
        "DJI 50125 0.25 2027-01-07 16:00:00-05:00",
    ]


def test_movers_are_collected_for_both_markets(runtime):
    movers = collect_market_data(runtime, edition_date=TODAY).movers

    assert [(row.market, row.ticker, row.company_name, str(row.change_pct)) for row in movers] == [
        ("IN", "NARMADA", "Narmada Motors", "2.50"),
        ("IN", "KOSI", "Kosi Finance", "-1.75"),
        ("US", "LRKS", "Larkspur Systems", "4.10"),
        ("US", "TDWL", "Tidewell Energy", "-3.20"),
    ]


def test_mover_links_the_file_that_gave_its_price(runtime, settings):
    mover = collect_market_data(runtime, edition_date=TODAY).movers[0]

    expected_url = f"{settings.nse_base_url}/archives/equities/bhavcopy/pr/PR070127.zip"
    assert (mover.price_source_name, mover.price_source_url) == ("NSE", expected_url)


def test_move_beyond_twenty_percent_is_stored_as_withheld(runtime, session, file_overrides):
    file_overrides["nasdaq100"] = render_nasdaq_100(YESTERDAY, [build_stock("LRKS", "-48")])
    market_data = collect_market_data(runtime, edition_date=TODAY)

    session.add(Edition(id=TODAY, status=EditionStatus.DRAFT))
    session.add_all([*market_data.closes, *market_data.movers])
    session.commit()

    actual = {mover.ticker: mover.is_withheld for mover in session.get(Edition, TODAY).movers}
    assert actual == {"NARMADA": False, "KOSI": False, "LRKS": True}


def test_monday_edition_reports_friday(runtime, clock):
    clock.now = MONDAY_MORNING

    assert list(collect_trading_dates(runtime, clock.now.date()).values()) == [date(2027, 1, 8)] * 5


def test_special_saturday_session_is_reported(runtime, clock, file_overrides):
    clock.now = MONDAY_MORNING
    file_overrides["ind_close_all_09012027.csv"] = render_nse_indices(date(2027, 1, 9), NIFTY)

    assert collect_trading_dates(runtime, clock.now.date())["NIFTY50"] == date(2027, 1, 9)


def test_edition_built_in_the_evening_still_reports_the_previous_day(runtime, clock):
    clock.now = datetime(2027, 1, 8, 19, tzinfo=IST)

    assert list(collect_trading_dates(runtime).values()) == [YESTERDAY] * 5


def test_indian_holiday_gives_each_market_its_own_date(runtime, file_overrides):
    file_overrides |= dict.fromkeys(
        ["ind_close_all_07012027.csv", "PR070127.zip", "INDEXSummary_07012027.csv"]
    )

    assert list(collect_trading_dates(runtime).values()) == [WEDNESDAY] * 2 + [YESTERDAY] * 3


def test_holiday_copy_of_a_dated_file_is_skipped(runtime, file_overrides):
    file_overrides["PR070127.zip"] = None
    file_overrides["ind_close_all_07012027.csv"] = render_nse_indices(WEDNESDAY, NIFTY)

    assert collect_trading_dates(runtime)["NIFTY50"] == WEDNESDAY


def test_holiday_copy_of_an_undated_file_is_skipped(runtime, file_overrides):
    file_overrides |= dict.fromkeys(["ind_close_all_07012027.csv", "PR070127.zip"])
    file_overrides |= dict.fromkeys(
        ["INDEXSummary_06012027.csv", "INDEXSummary_07012027.csv"], render_bse_indices(SENSEX)
    )

    assert collect_trading_dates(runtime)["SENSEX"] == WEDNESDAY


def test_sources_are_fetched_concurrently(runtime, exchanges):
    one_file_per_exchange = {
        "INDEXSummary_07012027.csv",
        "PR070127.zip",
        "cboe_quote_SPX",
        "nasdaq100",
    }
    barrier = Barrier(len(one_file_per_exchange), timeout=8)
    load_file = exchanges.load_file

    def load_file_after_barrier(file_name):
        if file_name in one_file_per_exchange:
            barrier.wait()
        return load_file(file_name)

    exchanges.load_file = load_file_after_barrier

    assert collect_market_data(runtime, edition_date=TODAY).failures == []


@pytest.mark.parametrize(
    ("file_name", "header", "expected"),
    [
        ("PR070127.zip", "User-Agent", "Mozilla/5.0 (compatible; ExampleBrief/2.0)"),
        ("PR070127.zip", "Referer", "https://www.nseindia.com/"),
        ("INDEXSummary_07012027.csv", "Referer", "https://www.bseindia.com/"),
        ("nasdaq100", "Origin", "https://www.nasdaq.com"),
    ],
)
def test_request_has_the_headers_of_its_exchange(runtime, exchanges, file_name, header, expected):
    runtime.settings.source_user_agent = "ExampleBrief/2.0"

    collect_market_data(runtime, edition_date=TODAY)

    assert exchanges.request_headers[file_name][header] == expected


def test_check_exchanges_gives_each_source_a_trading_date_or_an_error(runtime, file_overrides):
    file_overrides["cboe_quote_DJX"] = None

    results = check_exchanges(runtime)

    assert {result.name: result.error or result.prices.trading_date for result in results} == {
        "BSE indices": YESTERDAY,
        "NSE indices": YESTERDAY,
        "NSE movers": YESTERDAY,
        "Cboe S&P 500": YESTERDAY,
        "Cboe Nasdaq 100": YESTERDAY,
        "Cboe Dow": "the exchange has no such file (HTTP 404)",
        "Nasdaq movers": YESTERDAY,
    }
