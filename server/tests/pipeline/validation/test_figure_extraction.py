from decimal import Decimal

import pytest

from firstchai.pipeline.validation.figures import extract_figures


def extract_values(text):
    return [(figure.value, figure.unit) for figure in extract_figures(text)]


@pytest.mark.parametrize(
    ("text", "value", "unit"),
    [
        ("Rs. 1,20,500", "120500", "INR"),
        ("Rs640cr", "6.4e9", "INR"),
        ("₹2.4 lakh crore", "2.4e12", "INR"),
        ("18 paise", "0.18", "INR"),
        ("US$3.2bn", "3.2e9", "USD"),
        ("half a billion dollars", "5e8", "USD"),
        ("70B+ parameters", "7e10", ""),
        ("twenty-five per cent", "25", "percent"),
        ("up .5%", "0.5", "percent"),
        ("a 35-basis-point cut", "0.35", "percentage_point"),
        ("a quarter-point cut", "0.25", "percentage_point"),
        ("two hundred and six stores", "206", ""),
        ("three straight weeks", "21", "day"),
        ("1.5 GW", "1500", "megawatt"),
        ("the third-largest", "3", "ordinal"),
        ("the third quarter", "3", "quarter"),
        ("FY2027-28", "2028", "fiscal_year"),
        ("by 2031 year-end", "2031", "year"),
        ("the 4th of March", "304", "date"),
    ],
)
def test_figure_is_normalised(text, value, unit):
    assert extract_values(text) == [(Decimal(value), unit)]


def test_range_shares_its_currency_and_scale():
    assert extract_values("Rs 40-45 lakh") == [(4_000_000, "INR"), (4_500_000, "INR")]


def test_scale_does_not_spread_to_a_much_larger_number():
    assert extract_values("from ₹900 to ₹1.2 lakh") == [(900, "INR"), (120_000, "INR")]


def test_unit_does_not_spread_to_a_year():
    assert extract_values("in 2024 to 6%") == [(2024, "year"), (6, "percent")]


def test_date_range_gives_both_days():
    assert extract_values("March 3-9") == [(303, "date"), (309, "date")]


def test_joined_quarter_and_fiscal_year_are_separate_figures():
    assert extract_values("Q3FY28") == [(3, "quarter"), (2028, "fiscal_year")]


@pytest.mark.parametrize(
    "text",
    ["no one came first", "Second, a third-party app", "doubling down on D2C", "the Nifty 50"],
)
def test_fixed_expression_is_not_a_figure(text):
    assert extract_figures(text) == []


def test_spans_cover_the_figures_as_written():
    text = "Sales rose 12.5% to about Rs\u00a0640 crore on 4 March."

    actual = [text[figure.start : figure.end] for figure in extract_figures(text)]

    assert actual == ["12.5%", "Rs\u00a0640 crore", "4 March"]
