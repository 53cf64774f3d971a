"""Numbers and dates as an exchange writes them or a spreadsheet saves them.

Each ValueError's message completes a sentence whose subject is the cell.
"""

import re
from contextlib import suppress
from datetime import UTC, date, datetime
from decimal import Decimal

from dateutil import parser as date_parser

# Matches no grouping, Western grouping (123,456.70) and Indian grouping (1,23,456.70).
NUMBER_PATTERN = re.compile(r"[+-]?(?=\.?\d)(\d{0,12}|[1-9]\d{0,2}(,\d{2,3}){0,3},\d{3})(\.\d+)?")
IGNORED_CHARACTER_PATTERN = re.compile(r"^₹\s*|(?<=\d)[\s'’](?=\d{3})")
ACCOUNTING_NEGATIVE_PATTERN = re.compile(r"^\((.+)\)$")
SWAP_COMMA_AND_POINT = str.maketrans(",.", ".,")
# The defaults differ in every part, so that an incomplete date gives two readings.
DAY_FIRST_DEFAULT = datetime(2000, 1, 1, tzinfo=UTC)
MONTH_FIRST_DEFAULT = datetime(2004, 3, 3, tzinfo=UTC)


def parse_number(text: str, *, prefers_decimal_point: bool) -> Decimal:
    """Accept either decimal mark. prefers_decimal_point resolves values such as 1,234."""
    text = IGNORED_CHARACTER_PATTERN.sub("", text).replace("−", "-")
    text = ACCOUNTING_NEGATIVE_PATTERN.sub(r"-\1", text)
    readings = [
        Decimal(spelling.replace(",", ""))
        for spelling in (text, text.translate(SWAP_COMMA_AND_POINT))
        if NUMBER_PATTERN.fullmatch(spelling)
    ]
    if not readings:
        raise ValueError("is not a number")
    if len(set(readings)) > 1 and not prefers_decimal_point:
        raise ValueError("has an ambiguous separator; save numbers with two decimal places")
    return readings[0]


def parse_date(text: str, *, exchange_format: str) -> date:
    """Accept exchange_format, whose field order is known, or any spelling with one reading."""
    with suppress(ValueError):
        return datetime.strptime(text, exchange_format).replace(tzinfo=UTC).date()
    starts_with_year = text[:4].isdigit()
    try:
        day_first = date_parser.parse(
            text, default=DAY_FIRST_DEFAULT, dayfirst=not starts_with_year, ignoretz=True
        )
        month_first = date_parser.parse(text, default=MONTH_FIRST_DEFAULT, ignoretz=True)
    except (ValueError, ArithmeticError) as error:
        raise ValueError("is not a date; write it as YYYY-MM-DD") from error
    if day_first.date() != month_first.date():
        raise ValueError("is an ambiguous date; write it as YYYY-MM-DD")
    return day_first.date()
