from datetime import datetime
from decimal import Decimal

import pytest

from firstchai.editions.enums import Market
from firstchai.web import formatting
from tests.clock import TODAY


@pytest.mark.parametrize(
    ("value", "market", "expected"),
    [
        ("102144.30", Market.IN, "1,02,144.30"),
        ("102144.30", Market.US, "102,144.30"),
        ("50117", Market.US, "50,117"),
        ("999", Market.IN, "999"),
    ],
)
def test_number_has_its_markets_grouping_and_its_own_precision(value, market, expected):
    assert formatting.format_number(Decimal(value), market) == expected


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2027-01-07T18:30Z", "12:00 am IST"),
        ("2027-01-08T06:35Z", "12:05 pm IST"),
        ("2027-01-09T03:12Z", "9 Jan, 8:42 am IST"),
    ],
)
def test_time_is_in_ist_and_names_any_other_day(instant, expected):
    assert formatting.format_time(datetime.fromisoformat(instant), TODAY) == expected


@pytest.mark.parametrize(
    ("seconds", "expected"), [(0.26, "0.3 s"), (42, "42 s"), (59.6, "1 min 0 s")]
)
def test_duration_is_rounded_to_its_scale(seconds, expected):
    assert formatting.format_duration(seconds) == expected


@pytest.mark.parametrize(
    ("values", "expected"),
    [([10, 30, 20], "0.0,24.0 50.0,0.0 100.0,12.0"), ([10, 10], "0.0,0.0 100.0,0.0")],
)
def test_sparkline_puts_the_highest_value_at_the_top(values, expected):
    assert formatting.format_sparkline_points(list(map(Decimal, values))) == expected
