"""Parses numbers written in digits or words, and the qualifiers before them."""

import re
from decimal import Decimal

from num2words import num2words

from firstchai.pipeline.validation.figures.figure import Qualifier
from firstchai.pipeline.validation.vocabulary import (
    build_alternation,
    load_term_table,
    normalise_term,
)
from firstchai.pipeline.validation.words import get_preceding_text

CARDINALS: dict[str, int] = {num2words(n): n for n in (*range(20), *range(20, 100, 10))}

_ONES = build_alternation(word for word, value in CARDINALS.items() if 0 < value < 10)
_TENS = build_alternation(word for word, value in CARDINALS.items() if value >= 20)
_BELOW_HUNDRED = rf"(?:{_TENS}[ -]{_ONES}|{build_alternation(CARDINALS)})"
DIGITS_REGEX = r"(?:\d{1,3}(?:,\d{2,3}){0,8},\d{3}(?!\d)|\d{1,27})(?:\.\d{1,12})?|(?<!\S)\.\d{1,12}"
NUMBER_WORDS_REGEX = (
    rf"(?:{_ONES} hundred (?:and )?)?{_BELOW_HUNDRED}(?:[ -]and[ -]a[ -]half)?(?=\b|fold)"
)

_QUALIFIERS = load_term_table("figures", "qualifiers")
_QUALIFIER_PATTERN = re.compile(rf"(?<!\w)({build_alternation(_QUALIFIERS)}) ?(?:an? )?$")
_WORD_VALUES: dict[str, int | Decimal] = {
    **CARDINALS,
    "half": Decimal("0.5"),
    "quarter": Decimal("0.25"),
}


def parse_number(text: str) -> Decimal:
    """Parse "1,20,000.5", "two hundred and five", "half a" or "a"."""
    if text[-1].isdigit():
        return Decimal(text.replace(",", ""))
    if text.lower() == "a":
        return Decimal(1)
    value = Decimal(0)
    for word in re.split(r"[\s-]", text.lower()):
        value = value * 100 if word == "hundred" else value + _WORD_VALUES.get(word, 0)
    return value


def find_qualifier(text: str, start: int) -> Qualifier | None:
    """Return the qualifier, such as "nearly", of the figure that begins at start."""
    match = _QUALIFIER_PATTERN.search(get_preceding_text(text, start).lower())
    return Qualifier(_QUALIFIERS[normalise_term(match[1])]) if match else None
