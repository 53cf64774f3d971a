"""Extracts fractions and multiples that are written in words."""

import re
from collections.abc import Iterator
from decimal import Decimal

from firstchai.pipeline.validation.figures.figure import Figure
from firstchai.pipeline.validation.figures.numerals import find_qualifier, parse_number
from firstchai.pipeline.validation.vocabulary import (
    build_alternation,
    load_term_table,
    normalise_term,
)

_DENOMINATORS = {"third": 3, "quarter": 4, "fourth": 4, "fifth": 5, "sixth": 6, "tenth": 10}
_DENOMINATOR = build_alternation(_DENOMINATORS)
_COMPARATIVE = r"(?:more|less|fewer|higher|lower|cheaper)\b"
# "A third of" and "a third less" are fractions; "a third plant" and "₹5 crore a quarter" are not.
_FRACTION_PATTERN = re.compile(
    rf"\b(?P<numerator>a(?= {_DENOMINATOR} (?:of (?!a )|{_COMPARATIVE}))|(?<=by )a"
    r"|(?:one|two|three|four|nine)(?! quarters?\b(?! of)))"
    rf"[ -](?P<denominator>{_DENOMINATOR})s?\b(?![ -]p(?:oint|ercent|art))",
    re.IGNORECASE | re.ASCII,
)
_MULTIPLES = load_term_table("figures", "multiples")
_MULTIPLE_PATTERN = re.compile(
    rf"\b{build_alternation(_MULTIPLES)}\b"
    r"(?!-| (?:down|digits?|as|up|check|blow|whammy|standards?|taxation|duty)\b)",
    re.IGNORECASE | re.ASCII,
)


def extract_proportions(text: str) -> Iterator[Figure]:
    for match in _FRACTION_PATTERN.finditer(text):
        denominator = _DENOMINATORS[match["denominator"].lower()]
        yield _create_figure(match, 100 * parse_number(match["numerator"]) / denominator, "percent")
    for match in _MULTIPLE_PATTERN.finditer(text):
        yield _create_figure(match, Decimal(_MULTIPLES[normalise_term(match[0])]), "multiple")


def _create_figure(match: re.Match[str], value: Decimal, unit: str) -> Figure:
    qualifier = find_qualifier(match.string, match.start())
    return Figure(value, unit, *match.span(), qualifier=qualifier, is_inferable=True)
