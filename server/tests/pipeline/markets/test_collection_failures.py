import socket
from datetime import date

import pytest

from firstchai.pipeline.markets.collection import collect_market_data
from firstchai_dev.stand_ins.exchange_files import render_cboe_quote, render_nse_indices
from firstchai_dev.stand_ins.exchanges import ERROR_PAGE
from tests.clock import TODAY, YESTERDAY
from tests.factories.markets import NIFTY, SPX

pytestmark = pytest.mark.usefixtures("exchanges")


def collect_failures(runtime):
    return collect_market_data(runtime, edition_date=TODAY).failures


def collect_indices(runtime):
    return [close.index for close in collect_market_data(runtime, edition_date=TODAY).closes]


@pytest.mark.parametrize("status_code", [403, 503])
def test_error_status_is_a_failure_and_not_a_missing_day(runtime, exchanges, status_code):
    exchanges.queued_errors["PR070127.zip"] = [status_code] * 2

    url = f"{runtime.settings.nse_base_url}/archives/equities/bhavcopy/pr/PR070127.zip"
    assert collect_failures(runtime) == [f"NSE movers: HTTP {status_code} from {url}"]
    assert "PR060127.zip" not in exchanges.request_headers


def test_single_error_status_is_retried(runtime, exchanges):
    exchanges.queued_errors["PR070127.zip"] = [503]

    assert collect_failures(runtime) == []


def test_html_from_nse_is_a_failure_and_not_a_missing_day(runtime, file_overrides):
    file_overrides["PR070127.zip"] = ERROR_PAGE.encode()

    assert collect_failures(runtime) == [
        "NSE movers: the file is an HTML page, not nse-bundle data"
    ]


def test_bundle_supplies_the_nifty_when_the_index_file_fails(runtime, file_overrides):
    file_overrides["ind_close_all_07012027.csv"] = ERROR_PAGE.encode()

    assert collect_indices(runtime) == ["SENSEX", "NIFTY50", "SPX", "NDX", "DJI"]


def test_unreachable_exchange_does_not_stop_the_others(runtime):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        runtime.settings.bse_base_url = f"http://127.0.0.1:{refusing_socket.getsockname()[1]}"

        assert collect_indices(runtime) == ["NIFTY50", "SPX", "NDX", "DJI"]


def test_week_without_a_file_is_a_failure(runtime, file_overrides):
    file_overrides |= {f"INDEXSummary_{day:02}012027.csv": None for day in range(1, 8)}

    assert collect_failures(runtime) == ["BSE indices: no file for the 7 days before 2027-01-08"]


def test_source_that_lacks_the_last_session_of_its_market_is_a_failure(runtime, file_overrides):
    file_overrides["INDEXSummary_07012027.csv"] = None

    assert collect_failures(runtime) == [
        "BSE indices: the newest file is for 2027-01-06, but the market traded on 2027-01-07"
    ]


def test_file_dated_after_its_url_is_a_failure(runtime, file_overrides):
    file_overrides["ind_close_all_07012027.csv"] = render_nse_indices(TODAY, NIFTY)

    assert collect_failures(runtime) == ["NSE indices: the file for 2027-01-07 is dated 2027-01-08"]


def test_intraday_quote_is_a_failure(runtime, file_overrides):
    content = render_cboe_quote(YESTERDAY, "SPX", SPX)
    file_overrides["cboe_quote_SPX"] = content.replace(b"16:14:59", b"11:05:00")

    assert collect_failures(runtime) == [
        "Cboe S&P 500: the prices of 2027-01-07 11:05 EST are not closing prices"
    ]


@pytest.mark.parametrize("trading_date", [date(2026, 12, 31), TODAY])
def test_quote_outside_the_week_before_the_edition_is_unavailable(
    runtime, file_overrides, trading_date
):
    file_overrides |= dict.fromkeys(["cboe_quote_NDX", "cboe_quote_DJX", "nasdaq100"])
    file_overrides["cboe_quote_SPX"] = render_cboe_quote(trading_date, "SPX", SPX)

    assert collect_indices(runtime) == ["SENSEX", "NIFTY50"]


def test_undated_file_from_an_undated_url_is_a_failure(runtime, exchanges, file_overrides):
    content = exchanges.load_file("nasdaq100")
    file_overrides["nasdaq100"] = content.replace(b'"date": "Jan 07, 2027",', b"")

    assert collect_failures(runtime) == ["Nasdaq movers: the file holds no date"]
