"""Reads the dates of feed items. feedparser's own parser takes IST and a missing zone for UTC."""

import re
from datetime import UTC, datetime, timedelta, timezone, tzinfo
from zoneinfo import ZoneInfo

import dateutil.parser

MAX_DATE_LENGTH = 100
MIN_YEAR = 1990
UTC_OFFSET_HOURS = {
    "UTC": 0, "UT": 0, "GMT": 0, "IST": 5.5, "BST": 1, "CET": 1, "CEST": 2, "SGT": 8, "JST": 9,
    "EST": -5, "EDT": -4, "CST": -6, "CDT": -5, "MST": -7, "MDT": -6, "PST": -8, "PDT": -7,
    "HKT": 8, "KST": 9, "AEST": 10, "AEDT": 11,
}  # fmt: skip

# Spellings that dateutil refuses or misreads, replaced in order in upper-case text.
SPELLING_REPLACEMENTS = {
    r"^(?:TUES|THURS?)\b|\|": "",
    # It reads "GMT+0530" the POSIX way, as five and a half hours behind UTC.
    r"\b(?:GMT|UTC|IST) ?(?=[+-]\d)": "",
    r"([+-]\d\d:?\d\d) \(?[A-Z ]{3,}\)?$": r"\1",
    r"\([A-Z]+ [A-Z ]+\)$|[()]": "",
    # It drops the minutes of "09.15 AM".
    r"(?<= )(\d\d?)\.(\d\d)(?= ?[A-Z+-]|$)": r"\1:\2",
    # It reads a zone only after a time, so "14 Sep, 2026 +0530" needs one inserted.
    r"^[^:]*\d{4}(?:-\d\d-\d\d)? (?=[+-][\d:]+$|[A-Z]+$)": r"\g<0>00:00 ",
}


def parse_timezone(name: str) -> tzinfo:
    """Accept an abbreviation (IST), an offset (+05:30) or an IANA name; else raise ValueError."""
    if name.upper() in UTC_OFFSET_HOURS:
        return timezone(timedelta(hours=UTC_OFFSET_HOURS[name.upper()]))
    try:
        if name.startswith(("+", "-")):
            return datetime.strptime(name, "%z").tzinfo or UTC
        return ZoneInfo(name)
    except (KeyError, OSError, ValueError) as error:
        raise ValueError(
            f"unknown timezone {name!r}; expected a value such as Asia/Kolkata or +05:30"
        ) from error


def parse_item_date(text: str, default_timezone: tzinfo) -> datetime | None:
    """Return None for a date that is unreadable, incomplete or ambiguous, such as 01/02/2027."""

    def resolve_timezone(name: str | None, offset_seconds: int | None) -> tzinfo:
        if offset_seconds is not None:
            return timezone(timedelta(seconds=offset_seconds))
        return parse_timezone(name) if name else default_timezone

    if len(text) > MAX_DATE_LENGTH:
        return None
    text = text.strip().upper()
    for pattern, replacement in SPELLING_REPLACEMENTS.items():
        text = re.sub(pattern, replacement, text)
    # dateutil guesses the order of day and month, and fills missing fields from a default.
    # Two readings with different settings agree only when it had nothing to guess.
    readings = [(datetime(2000, 1, 1), False), (datetime(2004, 3, 3), not text[:4].isdigit())]  # noqa: DTZ001
    try:
        first, second = (
            dateutil.parser.parse(
                text, default=default, dayfirst=is_day_first, tzinfos=resolve_timezone
            )
            for default, is_day_first in readings
        )
    except (ValueError, ArithmeticError):
        return None
    return first if first == second and first.year >= MIN_YEAR else None
