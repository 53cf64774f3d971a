"""Spells a single written number."""

import re

from num2words import num2words

NUMBER = r"(?:\d{1,3}(?:,\d{2,3})*,\d{3}(?!\d)|\d+)(?:\.\d+)?"
"""Matches Indian grouping, international grouping and plain digits."""

INTERNATIONAL_GROUPING_PATTERN = re.compile(r"\d{3},\d{3}")
# num2words raises OverflowError for a longer number in en_IN.
MAX_INDIAN_DIGIT_COUNT = 10
MAX_DIGIT_COUNT = 15


def spell_digits(digits: str) -> str:
    return " ".join(num2words(int(digit)) for digit in digits)


def spell_number(number: str, *, is_international: bool = False) -> str:
    """Use lakh and crore, unless is_international is set or number is grouped in thousands."""
    integer, _, fraction = number.partition(".")
    digits = integer.replace(",", "")
    if digits.startswith("0") or len(digits) > MAX_DIGIT_COUNT:
        words = spell_digits(digits)
    elif (
        is_international
        or INTERNATIONAL_GROUPING_PATTERN.search(integer)
        or len(digits) > MAX_INDIAN_DIGIT_COUNT
    ):
        words = num2words(int(digits), lang="en")
    else:
        words = num2words(int(digits), lang="en_IN")
    words = words.replace(",", "")
    return f"{words} point {spell_digits(fraction)}" if fraction else words


def strip_trailing_zeros(number: str) -> str:
    return number.rstrip("0").rstrip(".") if "." in number else number


def spell_ordinal(digits: str) -> str:
    return str(num2words(int(digits), to="ordinal")).replace(",", "")


def spell_year(digits: str) -> str:
    return str(num2words(int(digits), to="year"))
