from contextlib import suppress
from itertools import permutations

import pytest
from hypothesis import given, settings, strategies

from firstchai.editions.enums import Market
from firstchai.pipeline.markets.exchange_file import ExchangeFileError
from firstchai.pipeline.markets.formats import FileFormat, parse_exchange_file
from firstchai.pipeline.markets.parsers.content import MAX_FILE_BYTES
from firstchai_dev.stand_ins import exchange_files
from tests.clock import YESTERDAY
from tests.factories.markets import NIFTY, SENSEX, SPX, STOCKS

FILES = {
    FileFormat.NSE_INDICES: exchange_files.render_nse_indices(YESTERDAY, NIFTY),
    FileFormat.NSE_BUNDLE: exchange_files.render_nse_bundle(YESTERDAY, NIFTY, STOCKS[Market.IN]),
    FileFormat.BSE_INDICES: exchange_files.render_bse_indices(SENSEX),
    FileFormat.CBOE_QUOTE: exchange_files.render_cboe_quote(YESTERDAY, "SPX", SPX),
    FileFormat.NASDAQ_100: exchange_files.render_nasdaq_100(YESTERDAY, STOCKS[Market.US]),
}


@pytest.mark.parametrize("content", [b"<!DOCTYPE html><p>Denied", b"\xef\xbb\xbf\r\n <HTML>"])
def test_html_is_rejected(content):
    with pytest.raises(ExchangeFileError, match="the file is an HTML page, not nse-bundle data"):
        parse_exchange_file(FileFormat.NSE_BUNDLE, content)


def test_empty_file_is_rejected():
    with pytest.raises(ExchangeFileError, match="the file is empty"):
        parse_exchange_file(FileFormat.BSE_INDICES, b"\r\n")


def test_oversized_file_is_rejected():
    content = FILES[FileFormat.CBOE_QUOTE].ljust(MAX_FILE_BYTES + 1)

    with pytest.raises(ExchangeFileError, match="exceeds the limit of 4194304 bytes"):
        parse_exchange_file(FileFormat.CBOE_QUOTE, content)


@pytest.mark.parametrize("file_format", [FileFormat.CBOE_QUOTE, FileFormat.NASDAQ_100])
def test_deeply_nested_json_is_rejected(file_format):
    with pytest.raises(ExchangeFileError, match="recursion limit exceeded"):
        parse_exchange_file(file_format, b"[" * 100_000 + b"]" * 100_000)


@pytest.mark.parametrize("file_format", FileFormat)
def test_truncated_file_is_rejected(file_format):
    with pytest.raises(ExchangeFileError, match="the file is truncated"):
        parse_exchange_file(file_format, FILES[file_format][:-25])


@pytest.mark.parametrize(("file_format", "actual_format"), list(permutations(FileFormat, 2)))
def test_file_of_another_format_is_rejected(file_format, actual_format):
    with pytest.raises(ExchangeFileError):
        parse_exchange_file(file_format, FILES[actual_format])


@pytest.mark.parametrize("file_format", FileFormat)
@settings(derandomize=True, deadline=None, database=None)
@given(offset=strategies.integers(0, 700), replacement=strategies.binary(min_size=1, max_size=6))
def test_corrupt_bytes_raise_no_other_exception(file_format, offset, replacement):
    content = bytearray(FILES[file_format])
    content[offset : offset + len(replacement)] = replacement

    with suppress(ExchangeFileError):
        closes = parse_exchange_file(file_format, bytes(content)).closes
        assert all(close.close > 0 for close in closes)
