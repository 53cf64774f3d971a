import json
from decimal import Decimal

import pytest

from firstchai.editions.enums import MarketIndex
from firstchai.pipeline.markets.exchange_file import ExchangeFileError, IndexClose
from firstchai.pipeline.markets.parsers.cboe_quote import parse_cboe_quote
from firstchai_dev.stand_ins.exchange_files import render_cboe_quote
from tests.clock import YESTERDAY
from tests.factories.markets import SPX


def parse_quote(symbol="SPX", **fields):
    document = json.loads(render_cboe_quote(YESTERDAY, symbol, SPX))
    document["data"] |= fields
    return parse_cboe_quote(json.dumps(document).encode())


def test_change_is_computed_from_price_change_after_the_previous_close_is_overwritten():
    actual = parse_quote(
        close=7700.0, price_change=700.0, prev_day_close=7700.0, price_change_percent=9.0909
    )

    assert actual.closes == [IndexClose(MarketIndex.SPX, Decimal("7700.00"), Decimal("10.00"))]


def test_floating_point_noise_is_rounded_to_two_decimal_places():
    assert str(parse_quote(close=7140.4902).closes[0].close) == "7140.49"


def test_fall_that_rounds_to_zero_has_no_sign():
    assert str(parse_quote(price_change=-0.01).closes[0].change_pct) == "0.00"


def test_djx_gives_the_dow_in_whole_points():
    [close] = parse_quote("DJX", close=501.2, price_change=1.2).closes

    assert (close.index, str(close.close), str(close.change_pct)) == ("DJI", "50120", "0.24")


@pytest.mark.parametrize(
    ("last_trade_time", "expected_as_of"),
    [
        ("2027-01-07T16:14:59", "2027-01-07T16:00:00-05:00"),
        ("2027-06-07T16:00:00", "2027-06-07T16:00:00-04:00"),
        ("2026-11-27T13:14:59", "2026-11-27T13:00:00-05:00"),
        ("2026-12-24T13:14:59", "2026-12-24T13:00:00-05:00"),
        ("2028-07-03T13:14:59", "2028-07-03T13:00:00-04:00"),
    ],
)
def test_quote_after_the_session_is_its_close(last_trade_time, expected_as_of):
    actual = parse_quote(last_trade_time=last_trade_time)

    assert (actual.as_of.isoformat(), actual.is_intraday) == (expected_as_of, False)


@pytest.mark.parametrize("last_trade_time", ["2027-01-07T15:59:59", "2026-11-20T13:14:59"])
def test_quote_during_the_session_is_intraday(last_trade_time):
    assert parse_quote(last_trade_time=last_trade_time).is_intraday


def test_other_symbol_is_rejected():
    with pytest.raises(ExchangeFileError, match="symbol '_VIX' is not one of SPX, NDX, DJX"):
        parse_quote("VIX")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("close", 0),
        ("close", float("nan")),
        ("close", 10**400),
        ("price_change", None),
        ("last_trade_time", "2027-02-31T16:14:59"),
        ("last_trade_time", "2027-01-07T16:14:59Z"),
    ],
)
def test_invalid_field_is_named(field_name, value):
    with pytest.raises(ExchangeFileError, match=f"at data.{field_name}:"):
        parse_quote(**{field_name: value})
