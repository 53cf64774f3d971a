from datetime import date
from decimal import Decimal

import pytest

from firstchai.pipeline.markets.parsers.cell_values import parse_date, parse_number


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("23870.4", "23870.4"),
        ("-.61", "-0.61"),
        ("+12", "12"),
        ("−129.60", "-129.60"),
        ("(129.60)", "-129.60"),
        ("23,870.40", "23870.40"),
        ("1,23,870.40", "123870.40"),
        ("23870,4", "23870.4"),
        ("23.870,40", "23870.40"),
        ("23\u202f870,40", "23870.40"),
        ("23'870.40", "23870.40"),
        ("₹ 23,870.40", "23870.40"),
    ],
)
def test_parse_number_reads_each_spelling(text, expected):
    assert parse_number(text, prefers_decimal_point=False) == Decimal(expected)


@pytest.mark.parametrize(
    "text", ["", "-", ".", "NaN", "Infinity", "2.4E+04", "1,2,3", "12 34", "1_000", "9" * 40]
)
def test_parse_number_rejects_other_text(text):
    with pytest.raises(ValueError, match="is not a number"):
        parse_number(text, prefers_decimal_point=True)


@pytest.mark.parametrize("text", ["23.870", "23,870"])
def test_parse_number_rejects_a_separator_with_two_readings(text):
    with pytest.raises(ValueError, match="ambiguous separator"):
        parse_number(text, prefers_decimal_point=False)


def test_parse_number_reads_a_comma_as_grouping_when_the_decimal_point_is_preferred():
    assert parse_number("23,870", prefers_decimal_point=True) == 23870


@pytest.mark.parametrize(
    "text",
    [
        "07-01-2027",
        "2027-01-07",
        "2027/01/07",
        "20270107",
        "07-Jan-27",
        "7 JANUARY 2027",
        "Jan 7, 2027",
        "2027-01-07 00:00:00",
    ],
)
def test_parse_date_reads_each_spelling(text):
    assert parse_date(text, exchange_format="%d-%m-%Y") == date(2027, 1, 7)


@pytest.mark.parametrize("text", ["14/01/2027", "1/14/2027", "14.01.27"])
def test_parse_date_accepts_either_order_when_only_one_is_possible(text):
    assert parse_date(text, exchange_format="%d-%m-%Y") == date(2027, 1, 14)


@pytest.mark.parametrize("text", ["07/01/2027", "1/7/27", "07.01.2027", "7-Jan", "Jan 2027"])
def test_parse_date_rejects_an_ambiguous_or_incomplete_date(text):
    with pytest.raises(ValueError, match="is an ambiguous date"):
        parse_date(text, exchange_format="%d-%m-%Y")


@pytest.mark.parametrize("text", ["", "31-02-2027", "46394", "########", "9" * 400])
def test_parse_date_rejects_other_text(text):
    with pytest.raises(ValueError, match="is not a date"):
        parse_date(text, exchange_format="%d-%m-%Y")
