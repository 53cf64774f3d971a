from datetime import datetime

import pytest
from fastapi.testclient import TestClient

from firstchai.clock import IST
from firstchai_dev.stand_ins.exchange_loaders import DirectoryFiles, GeneratedFiles
from firstchai_dev.stand_ins.exchanges import ERROR_PAGE, ExchangeStandIn
from tests.factories.markets import build_weekday_session


def request_path(files, path):
    return TestClient(ExchangeStandIn(files.load_file).application).get(path)


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/content/indices/ind_close_all_08012027.csv", 404),
        ("/archives/equities/bhavcopy/pr/PR030127.zip", 404),
        ("/bsedata/Index_Bhavcopy/INDEXSummary_03012027.csv", 200),
        ("/api/global/delayed_quotes/quotes/_VIX.json", 404),
    ],
)
def test_missing_file_gets_the_reply_of_its_exchange(clock, path, expected_status):
    response = request_path(GeneratedFiles(build_weekday_session, clock), path)

    assert (response.status_code, response.text) == (expected_status, ERROR_PAGE)


@pytest.mark.parametrize(("minute", "expected"), [(29, "Jan 06, 2027"), (30, "Jan 07, 2027")])
def test_us_files_change_at_the_closing_time(clock, minute, expected):
    clock.now = datetime(2027, 1, 8, 2, minute, tzinfo=IST)
    files = GeneratedFiles(build_weekday_session, clock)

    assert request_path(files, "/api/quote/list-type/nasdaq100").json()["data"]["date"] == expected


@pytest.mark.parametrize(
    ("path", "file_name"),
    [
        ("/archives/equities/bhavcopy/pr/PR070127.zip", "PR070127.zip"),
        ("/api/global/delayed_quotes/quotes/_SPX.json", "cboe_quote_SPX_evening.json"),
        ("/api/quote/list-type/nasdaq100", "nasdaq100_thursday.json"),
    ],
)
def test_directory_file_is_served_by_name_prefix(tmp_path, path, file_name):
    (tmp_path / "PR060127.zip").write_text("another file")
    (tmp_path / file_name).write_text("expected file")

    assert request_path(DirectoryFiles(tmp_path), path).text == "expected file"
