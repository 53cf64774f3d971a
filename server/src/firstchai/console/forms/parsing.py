"""Parsers for TextField. Editors see the message of each ValueError."""

from datetime import date
from decimal import Decimal

from firstchai.pipeline.feeds.urls import resolve_http_url
from firstchai.pipeline.markets.exchange_file import MAX_INDEX_CHANGE_PCT, round_to_hundredths
from firstchai.pipeline.markets.parsers.cell_values import parse_date, parse_number

PLAIN_CHANGE_CHARACTERS = str.maketrans("–—▼▲", "---+", "%")


def parse_line(text: str) -> str:
    return " ".join(text.split())


def parse_link(text: str) -> str:
    url = resolve_http_url(text, base_url="")
    if url is None:
        raise ValueError("Enter a full link that starts with https:// or http://.")
    return url


def parse_day(text: str) -> date:
    try:
        return parse_date(text, exchange_format="%Y-%m-%d")
    except ValueError as error:
        raise ValueError(f"This {error}.") from error


def parse_close(text: str) -> Decimal:
    close = _parse_figure(text, example="25,144.30")
    if close <= 0:
        raise ValueError("A close must be more than zero.")
    if len(f"{close:f}".partition(".")[2]) > 2:
        raise ValueError("Use up to two decimal places.")
    return close


def parse_index_change(text: str) -> Decimal:
    # Brackets mean a fall in a spreadsheet, but market sites put a rise in brackets too.
    if "(" in text:
        raise ValueError("Leave out the brackets, and use − for a fall.")
    plain_text = "".join(text.translate(PLAIN_CHANGE_CHARACTERS).split())
    change_pct = _parse_figure(plain_text, example="+0.7 or −0.61")
    if abs(change_pct) > MAX_INDEX_CHANGE_PCT:
        raise ValueError(f"That is over {MAX_INDEX_CHANGE_PCT}%. Enter the percentage, not points.")
    return round_to_hundredths(change_pct)


def _parse_figure(text: str, *, example: str) -> Decimal:
    try:
        return parse_number(text, prefers_decimal_point=True)
    except ValueError as error:
        raise ValueError(f"Enter a number, such as {example}.") from error
