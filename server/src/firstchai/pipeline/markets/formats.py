"""The entry point to the parsers, for downloads, uploads and `firstchai markets parse`."""

from enum import StrEnum

from firstchai.pipeline.markets.exchange_file import ExchangeFile, ExchangeFileError
from firstchai.pipeline.markets.parsers.bse_indices import parse_bse_indices
from firstchai.pipeline.markets.parsers.cboe_quote import parse_cboe_quote
from firstchai.pipeline.markets.parsers.content import MAX_FILE_BYTES, is_html
from firstchai.pipeline.markets.parsers.nasdaq_100 import parse_nasdaq_100
from firstchai.pipeline.markets.parsers.nse_bundle import parse_nse_bundle
from firstchai.pipeline.markets.parsers.nse_indices import parse_nse_indices


class FileFormat(StrEnum):
    NSE_INDICES = "nse-indices"
    NSE_BUNDLE = "nse-bundle"
    BSE_INDICES = "bse-indices"
    CBOE_QUOTE = "cboe-quote"
    NASDAQ_100 = "nasdaq-100"


PARSERS = {
    FileFormat.NSE_INDICES: parse_nse_indices,
    FileFormat.NSE_BUNDLE: parse_nse_bundle,
    FileFormat.BSE_INDICES: parse_bse_indices,
    FileFormat.CBOE_QUOTE: parse_cboe_quote,
    FileFormat.NASDAQ_100: parse_nasdaq_100,
}


def parse_exchange_file(file_format: FileFormat, content: bytes) -> ExchangeFile:
    """Raise ExchangeFileError unless content is a complete file of file_format."""
    if len(content) > MAX_FILE_BYTES:
        raise ExchangeFileError(f"the file exceeds the limit of {MAX_FILE_BYTES} bytes")
    if not content.strip():
        raise ExchangeFileError("the file is empty")
    if is_html(content):
        raise ExchangeFileError(f"the file is an HTML page, not {file_format} data")
    return PARSERS[file_format](content)
