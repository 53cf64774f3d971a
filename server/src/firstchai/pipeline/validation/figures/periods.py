"""Extracts dates, quarters, half-years and fiscal years."""

import re
from collections.abc import Iterator
from decimal import Decimal

from firstchai.pipeline.validation.figures.figure import Figure

_MONTHS = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
_ORDINALS = {"first": 1, "second": 2, "third": 3, "fourth": 4}

_MONTH = (
    r"(?P<month>Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?"
    r"|Sep(?:t|tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)\b"
)
_DAY = r"(?:3[01]|[12]\d|0?[1-9])(?:st|nd|rd|th)?\b"
_NOT_AN_AMOUNT = r"(?![.,:]\d|\s?(?:%|per\s?cent|crore|lakh|million|billion|bps|points))"
_DAYS = (
    rf"(?P<day>{_DAY}){_NOT_AN_AMOUNT}"
    rf"(?:(?:\s?[-–]\s?|\s(?:to|and)\s)(?P<last_day>{_DAY}){_NOT_AN_AMOUNT})?"
)
_DATE_PATTERNS = (
    re.compile(r"\b\d{4}-(?P<month>0[1-9]|1[0-2])-(?P<day>[0-3]\d)(?!\d)"),
    re.compile(rf"\b{_MONTH}\.? {_DAYS}"),
    re.compile(rf"(?<![\w.,₹$]){_DAYS} (?:of )?{_MONTH}"),
)
_PART_OF_YEAR_PATTERNS = (
    re.compile(r"\b(?P<part>[QH])(?P<number>[1-4])(?=\b|[FC]Y)"),
    re.compile(r"\b(?P<number>[1-4])(?P<part>[QH])(?=\b|[FC]Y)"),
    re.compile(
        r"\b(?P<number>first|second|third|fourth|1st|2nd|3rd|4th)[ -](?:fiscal )?"
        r"(?P<part>quarter|half)\b",
        re.IGNORECASE | re.ASCII,
    ),
)
_FISCAL_YEAR_PATTERN = re.compile(
    r"(?<![a-z])(?:FY ?'?|(?:fiscal|financial)(?: year)? (?=20))"
    r"(?:(?:20)?\d\d[-–/])?(?:20)?(?P<year>\d\d)(?!\d)",
    re.IGNORECASE,
)
_YEAR_SPAN_PATTERN = re.compile(r"\b20(?P<first_year>\d\d)[-–/](?P<year>\d\d)\b(?![-/]\d)")


def extract_periods(text: str) -> list[Figure]:
    """A date's value is month * 100 + day; its year is a separate figure."""
    return [*_extract_dates(text), *_extract_parts_of_year(text), *_extract_fiscal_years(text)]


def _extract_dates(text: str) -> Iterator[Figure]:
    month_offsets = set()
    for pattern in _DATE_PATTERNS:
        for match in pattern.finditer(text):
            if match.start("month") in month_offsets:
                continue
            month_offsets.add(match.start("month"))
            name = match["month"]
            month = int(name) if name.isdigit() else _MONTHS.index(name[:3].lower()) + 1
            start = min(match.start("month"), match.start("day"))
            for day in filter(None, (match["day"], match.groupdict().get("last_day"))):
                value = month * 100 + int(re.sub(r"\D", "", day))
                yield Figure(Decimal(value), "date", start, match.end())


def _extract_parts_of_year(text: str) -> Iterator[Figure]:
    for pattern in _PART_OF_YEAR_PATTERNS:
        for match in pattern.finditer(text):
            number = match["number"].lower()
            value = Decimal(_ORDINALS.get(number) or number[0])
            unit = "quarter" if match["part"][0] in "Qq" else "half"
            # "The first half" also describes a month or a trading session.
            is_inferable = match["part"].lower() == "half"
            yield Figure(value, unit, *match.span(), noun=unit, is_inferable=is_inferable)


def _extract_fiscal_years(text: str) -> Iterator[Figure]:
    labelled_ends = set()
    for match in _FISCAL_YEAR_PATTERN.finditer(text):
        labelled_ends.add(match.end())
        yield Figure(2000 + Decimal(match["year"]), "fiscal_year", *match.span())
    for match in _YEAR_SPAN_PATTERN.finditer(text):
        if match.end() not in labelled_ends and int(match["year"]) == int(match["first_year"]) + 1:
            yield Figure(2000 + Decimal(match["year"]), "fiscal_year", *match.span())
