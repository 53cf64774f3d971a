import json
from decimal import Decimal

import pytest

from firstchai.pipeline.markets.exchange_file import ExchangeFileError, StockMove
from firstchai.pipeline.markets.parsers.nasdaq_100 import parse_nasdaq_100


def parse_list(date="Jan 7, 2027", **fields):
    row = {
        "symbol": "TDWL",
        "companyName": "Tidewell Energy, Inc. Common Stock ",
        "netChange": "$3.20",
        "percentageChange": "-3.20%",
        "deltaIndicator": "down",
    }
    document = {"data": {"date": date, "data": {"rows": [row | fields]}}}
    return parse_nasdaq_100(json.dumps(document).encode())


@pytest.mark.parametrize("percentage", ["-3.20%", "3.20%"])
def test_fall_is_negative_with_or_without_a_sign(percentage):
    actual = parse_list(percentageChange=percentage)

    assert actual.movers == [StockMove("TDWL", "Tidewell Energy", Decimal("-3.20"))]


@pytest.mark.parametrize("percentage", ["UNCH", "N/A", "", None, "0.00%"])
def test_stock_without_a_change_is_not_a_mover(percentage):
    assert parse_list(percentageChange=percentage).movers == []


@pytest.mark.parametrize("date", ["Jan 7, 2027", "Jan 07, 2027 4:00 PM ET"])
def test_date_alone_or_with_the_closing_time_is_a_close(date):
    actual = parse_list(date)

    assert (actual.as_of.isoformat(), actual.is_intraday) == ("2027-01-07T16:00:00-05:00", False)


@pytest.mark.parametrize("date", ["Jan 7, 2027 3:10 PM", "Jan 7, 2027 6:30:15 PM"])
def test_any_other_time_of_day_is_intraday(date):
    assert parse_list(date).is_intraday


def test_list_without_a_date_has_no_as_of():
    assert parse_list(None).as_of is None


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"date": "01/07/2027"}, "'01/07/2027' is not a date"),
        ({"percentageChange": "much"}, "percentageChange 'much' of 'TDWL' is not a percentage"),
        ({"symbol": "<b>"}, "'<B>' is not a valid ticker"),
        ({"companyName": "Tide\0well"}, "TDWL has an invalid company name"),
        ({"companyName": "\ud800"}, "is not JSON"),
    ],
)
def test_invalid_value_gives_a_message_that_names_the_cause(fields, expected_message):
    with pytest.raises(ExchangeFileError, match=expected_message):
        parse_list(**fields)


def test_error_envelope_is_rejected():
    with pytest.raises(ExchangeFileError, match=r"data\.data\.rows: Field required"):
        parse_nasdaq_100(b'{"data": null, "message": null, "status": {"rCode": 400}}')
