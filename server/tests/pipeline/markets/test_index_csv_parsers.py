import re
from contextlib import suppress
from datetime import date, datetime
from decimal import Decimal

import pytest

from firstchai.clock import IST
from firstchai.editions.enums import MarketIndex
from firstchai.pipeline.markets.exchange_file import ExchangeFile, ExchangeFileError, IndexClose
from firstchai.pipeline.markets.parsers.bse_indices import parse_bse_indices
from firstchai.pipeline.markets.parsers.nse_indices import parse_nse_indices
from firstchai_dev.stand_ins.exchange_files import BSE_INDEX_HEADER, NSE_INDEX_HEADER

NIFTY_ROW = "Nifty 50,07-01-2027,23990,24010.5,23800,23870.4,-129.6,-.54,-,-,20.1,3.1,1.4\n"
NSE_TEXT = f"{NSE_INDEX_HEADER}\nNifty 500,07-01-2027,-,-,-,21000.5,10.5,.05,-,-,-,-,-\n{NIFTY_ROW}"
NSE_EXPECTED = ExchangeFile(
    as_of=datetime(2027, 1, 7, 15, 30, tzinfo=IST),
    closes=[IndexClose(MarketIndex.NIFTY50, Decimal("23870.40"), Decimal("-0.54"))],
)
BSE_TEXT = (
    f"{BSE_INDEX_HEADER}\n"
    "47,SNSX50,BSE SENSEX 50,26000,26000,26100,25900,26050,27000,22000,,,,\n"
    "1,SENSEX,BSE SENSEX,80000.00,80100.10,80500.20,79900.30,80412.35,86000.40,71000.50,,,,"
)
BSE_EXPECTED = ExchangeFile(
    as_of=None, closes=[IndexClose(MarketIndex.SENSEX, Decimal("80412.35"), Decimal("0.52"))]
)

RESAVED_VARIANTS = {
    "bom": lambda text: f"\ufeff{text}",
    "crlf": lambda text: text.replace("\n", "\r\n"),
    "cr": lambda text: text.replace("\n", "\r"),
    "semicolons": lambda text: text.replace(",", ";"),
    "tabs": lambda text: text.replace(",", "\t"),
    "decimal_commas": lambda text: text.replace(",", ";").replace(".", ","),
    "quoted": lambda text: re.sub(r"[^,\n]+", r'"\g<0>"', text),
    "grouped": lambda text: re.sub(r"(\d\d)(\d{3}\.\d+)", r'"\1,\2"', text),
    "padded": lambda text: text.replace(",", " , "),
    "lower_case": str.lower,
    "upper_case": str.upper,
    "blank_rows": lambda text: text.replace("\n", "\n\n,,,\n"),
    "title_rows": lambda text: f"Daily closes, all indices\n\n{text}",
    "inserted_column": lambda text: re.sub(r"(?m)^(?=.)", "note,", text),
}

for_each_format = pytest.mark.parametrize(
    ("parse_file", "text", "expected"),
    [(parse_nse_indices, NSE_TEXT, NSE_EXPECTED), (parse_bse_indices, BSE_TEXT, BSE_EXPECTED)],
    ids=["nse", "bse"],
)


@for_each_format
def test_index_is_matched_by_its_whole_name(parse_file, text, expected):
    assert parse_file(text.encode()) == expected


@for_each_format
@pytest.mark.parametrize("variant", RESAVED_VARIANTS)
def test_resaved_file_gives_the_same_figures(parse_file, text, expected, variant):
    assert parse_file(RESAVED_VARIANTS[variant](text).encode()) == expected


@for_each_format
@pytest.mark.parametrize("line_ending", ["", "\n"])
def test_truncation_at_any_offset_never_gives_another_figure(
    parse_file, text, expected, line_ending
):
    for length in range(len(text)):
        with suppress(ExchangeFileError):
            assert parse_file((text[:length] + line_ending).encode()) == expected


def test_close_has_two_decimal_places_when_the_file_omits_a_trailing_zero():
    assert str(parse_nse_indices(NSE_TEXT.encode()).closes[0].close) == "23870.40"


def test_row_without_its_trailing_empty_cells_is_accepted():
    assert parse_bse_indices(BSE_TEXT.replace(",,,,", "").encode()) == BSE_EXPECTED


def test_invalid_byte_in_another_row_is_ignored():
    assert parse_nse_indices(NSE_TEXT.encode().replace(b"Nifty 500", b"\xe9")) == NSE_EXPECTED


def test_date_with_a_month_name_is_accepted():
    content = NSE_TEXT.replace("07-01-2027", "06-Jan-27").encode()

    assert parse_nse_indices(content).as_of.date() == date(2027, 1, 6)


@pytest.mark.parametrize(
    ("old", "new", "expected_message"),
    [
        ("07-01-2027", "07/01/2027", "line 3: Index Date '07/01/2027' is an ambiguous date"),
        ("23870.4", "-", "line 3: Closing Index Value '-' is not a number"),
        ("23870.4", "23,870.4", "line 3 has more cells than the header"),
        ("23870.4", "0", "close=0.00 and previous_close=129.60; both must be positive"),
        ("23870.4", "238", "an implausible change of more than 25%"),
        ("Points Change", "Points", "no column named Points Change"),
        ("Volume", "Index Date", "more than one column named Index Date"),
        (NIFTY_ROW, "", "expected one row with Index Name 'Nifty 50', found 0"),
        (NIFTY_ROW, NIFTY_ROW * 2, "expected one row with Index Name 'Nifty 50', found 2"),
        (NIFTY_ROW, f"{NIFTY_ROW}Nifty IT,07-01", "the file is truncated in line 4"),
    ],
)
def test_invalid_file_gives_a_message_that_names_the_cause(old, new, expected_message):
    with pytest.raises(ExchangeFileError, match=re.escape(expected_message)):
        parse_nse_indices(NSE_TEXT.replace(old, new).encode())


def test_too_many_lines_are_rejected():
    with pytest.raises(ExchangeFileError, match="limit of 50000 lines"):
        parse_nse_indices(NSE_TEXT.encode() + b"\n" * 50_000)


def test_overlong_line_is_rejected():
    with pytest.raises(ExchangeFileError, match="a line exceeds 20000 characters"):
        parse_nse_indices(NSE_TEXT.encode() + b"x" * 200_000)
