"""Extracts the price and corporate action members of NSE's daily ZIP, within a size limit."""

import io
import re
import zlib
from dataclasses import dataclass
from datetime import date, datetime
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from firstchai.clock import IST
from firstchai.pipeline.markets.exchange_file import ExchangeFileError
from firstchai.pipeline.markets.parsers.content import MAX_FILE_BYTES

# zipfile raises RuntimeError for encryption, and ValueError or OverflowError for a corrupt offset.
ZIP_ERRORS = (BadZipFile, zlib.error, EOFError, RuntimeError, ValueError, OverflowError)


@dataclass(frozen=True)
class BundleMembers:
    trading_date: date
    prices: bytes
    corporate_actions: bytes


def extract_members(content: bytes) -> BundleMembers:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            prices_date, prices = _extract_member(archive, "pd")
            actions_date, corporate_actions = _extract_member(archive, "bc")
    except ZIP_ERRORS as error:
        raise ExchangeFileError("the file is truncated or is not a readable ZIP archive") from error
    if prices_date != actions_date:
        raise ExchangeFileError(f"member pd is dated {prices_date} but bc is dated {actions_date}")
    return BundleMembers(prices_date, prices, corporate_actions)


def _extract_member(archive: ZipFile, prefix: str) -> tuple[date, bytes]:
    name_pattern = re.compile(rf"{prefix}(\d{{6}}|\d{{8}})\.csv", re.IGNORECASE)
    matches = [
        (member, match[1])
        for member in archive.infolist()
        if (match := name_pattern.fullmatch(member.filename.rpartition("/")[2]))
    ]
    if len(matches) != 1:
        raise ExchangeFileError(
            f"expected one member named {prefix}DDMMYYYY.csv, found {len(matches)}"
        )
    member, date_digits = matches[0]
    return _parse_member_date(date_digits), _read_member(archive, member)


def _parse_member_date(digits: str) -> date:
    date_format = "%d%m%Y" if len(digits) == 8 else "%d%m%y"
    try:
        return datetime.strptime(digits, date_format).replace(tzinfo=IST).date()
    except ValueError as error:
        raise ExchangeFileError(f"{digits} in a member name is not a date") from error


def _read_member(archive: ZipFile, member: ZipInfo) -> bytes:
    label = f"member {member.filename!r:.60}"
    # zipfile cannot limit the output of its other decompressors.
    if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise ExchangeFileError(f"{label} uses a compression method other than deflate")
    if member.file_size > MAX_FILE_BYTES:
        raise ExchangeFileError(f"{label} expands beyond the limit of {MAX_FILE_BYTES} bytes")
    with archive.open(member) as stream:
        # The explicit size bounds memory even when file_size is false.
        return stream.read(MAX_FILE_BYTES)
