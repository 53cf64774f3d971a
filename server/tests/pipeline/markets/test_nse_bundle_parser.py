from dataclasses import replace
from datetime import datetime
from decimal import Decimal
from zipfile import ZIP_BZIP2

import pytest

from firstchai.clock import IST
from firstchai.editions.enums import MarketIndex
from firstchai.pipeline.markets.exchange_file import (
    ExchangeFile,
    ExchangeFileError,
    IndexClose,
    StockMove,
)
from firstchai.pipeline.markets.parsers.content import MAX_FILE_BYTES
from firstchai.pipeline.markets.parsers.nse_bundle import parse_nse_bundle
from firstchai_dev.stand_ins.exchange_files import (
    render_nse_actions,
    render_nse_prices,
    render_zip,
)
from tests.clock import TODAY, YESTERDAY
from tests.factories.markets import NIFTY, build_stock

STOCK = build_stock("KOSI", "-9.50", company_name="Kosi Finance")
PRICES = render_nse_prices(NIFTY, [STOCK])
NO_ACTIONS = render_nse_actions(YESTERDAY, [])
EXPECTED = ExchangeFile(
    as_of=datetime(2027, 1, 7, 15, 30, tzinfo=IST),
    closes=[IndexClose(MarketIndex.NIFTY50, Decimal("23870.40"), Decimal("-0.54"))],
    movers=[StockMove("KOSI", "Kosi Finance", Decimal("-9.50"))],
)


def build_bundle(prices=PRICES, actions=NO_ACTIONS):
    return render_zip({"pd07012027.csv": prices, "bc07012027.csv": actions})


def build_actions(purpose, ex_date=YESTERDAY):
    return render_nse_actions(ex_date, [replace(STOCK, corporate_action=purpose)])


@pytest.mark.parametrize(
    ("prices_name", "actions_name"),
    [
        ("pd07012027.csv", "bc07012027.csv"),
        ("Pd070127.csv", "Bc070127.csv"),
        ("PR070127/pd07012027.csv", "PR070127/bc07012027.csv"),
    ],
)
def test_bundle_is_dated_by_its_member_names(prices_name, actions_name):
    assert parse_nse_bundle(render_zip({prices_name: PRICES, actions_name: NO_ACTIONS})) == EXPECTED


@pytest.mark.parametrize(("series", "index_flag"), [("EQ", "N"), ("BL", "Y")])
def test_security_that_is_not_a_constituent_equity_is_not_a_mover(series, index_flag):
    row = f"N,{series},TAPTI,TAPTI LTD,100,100,110,100,110,0,0,{index_flag}, ,0,110,100\n"

    assert parse_nse_bundle(build_bundle(PRICES + row.encode())) == EXPECTED


@pytest.mark.parametrize(
    "purpose",
    [
        "BONUS 1:10",
        "AGM/BON 1:1/DIV RS 2",
        "FVSPLT FRM RS 5 TO RS 2",
        "FV SPLT FRM RS 5 TO RS 2",
        "RIGHTS 1:8 @ PRM RS 40",
        "RGHTS 1:8 PRM RS 40",
        "DEMERGER",
        "Scheme of Arrangement",
    ],
)
def test_stock_with_a_capital_action_on_the_trading_date_is_not_a_mover(purpose):
    assert parse_nse_bundle(build_bundle(actions=build_actions(purpose))).movers == []


def test_ex_date_with_slashes_is_read_day_first():
    actions = build_actions("BONUS 1:10").replace(b"2027-01-07", b"07/01/2027")

    assert parse_nse_bundle(build_bundle(actions=actions)).movers == []


def test_stock_with_a_dividend_remains_a_mover():
    assert parse_nse_bundle(build_bundle(actions=build_actions("DIV - RS 7 PER SH"))) == EXPECTED


def test_stock_with_a_later_ex_date_remains_a_mover():
    assert parse_nse_bundle(build_bundle(actions=build_actions("BONUS 1:1", TODAY))) == EXPECTED


def test_price_member_that_ends_among_the_constituents_is_rejected():
    prices = b"".join(PRICES.splitlines(keepends=True)[:-1])

    with pytest.raises(ExchangeFileError, match="truncated after 1 of 50 constituents"):
        parse_nse_bundle(build_bundle(prices))


@pytest.mark.parametrize(
    ("prices_name", "actions_name", "expected_message"),
    [
        ("pd07012027.csv", "readme.txt", "expected one member named bcDDMMYYYY.csv, found 0"),
        ("pd07012027.csv", "bc06012027.csv", "pd is dated 2027-01-07 but bc is dated 2027-01-06"),
        ("pd31022027.csv", "bc31022027.csv", "31022027 in a member name is not a date"),
    ],
)
def test_unexpected_member_names_are_rejected(prices_name, actions_name, expected_message):
    with pytest.raises(ExchangeFileError, match=expected_message):
        parse_nse_bundle(render_zip({prices_name: PRICES, actions_name: NO_ACTIONS}))


def test_zip_bomb_is_rejected():
    with pytest.raises(ExchangeFileError, match="expands beyond the limit of 4194304 bytes"):
        parse_nse_bundle(build_bundle(b" " * (MAX_FILE_BYTES + 1)))


def test_zip_bomb_that_understates_its_size_is_rejected():
    actual_size = MAX_FILE_BYTES + 12345
    content = build_bundle(b" " * actual_size).replace(
        actual_size.to_bytes(4, "little"), (100).to_bytes(4, "little")
    )

    with pytest.raises(ExchangeFileError, match="not a readable ZIP archive"):
        parse_nse_bundle(content)


def test_compression_method_without_an_output_limit_is_rejected():
    with pytest.raises(ExchangeFileError, match="compression method other than deflate"):
        parse_nse_bundle(render_zip({"pd07012027.csv": PRICES}, ZIP_BZIP2))
