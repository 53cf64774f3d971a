"""Extracts ranks and positions, such as "third-largest" and "12th straight session"."""

import re
from collections.abc import Iterator
from decimal import Decimal

from num2words import num2words

from firstchai.pipeline.validation.figures.figure import Figure
from firstchai.pipeline.validation.vocabulary import build_alternation, normalise_term

# "First" is omitted: it is rarely a rank ("at first", "mobile-first").
ORDINALS = {normalise_term(num2words(n, to="ordinal")): n for n in range(2, 32)}
# An ordinal before a comma enumerates the writer's own points.
_ORDINAL_PATTERN = re.compile(
    r"\b(?:(?P<digits>\d{1,9})(?:st|nd|rd|th)\b"
    rf"|(?<!per )(?P<word>{build_alternation(ORDINALS)})\b(?!,|[ -](?:part(?:y|ies)|hand)\b))",
    re.IGNORECASE | re.ASCII,
)


def extract_ordinals(text: str) -> Iterator[Figure]:
    for match in _ORDINAL_PATTERN.finditer(text):
        value = match["digits"] or ORDINALS[normalise_term(match["word"])]
        yield Figure(Decimal(value), "ordinal", *match.span())
