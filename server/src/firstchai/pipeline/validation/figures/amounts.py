"""Extracts numbers with their currency, scale and unit."""

import math
import re
from dataclasses import dataclass, replace
from decimal import Decimal
from itertools import pairwise

from firstchai.pipeline.validation.figures.figure import NO_UNIT, Figure
from firstchai.pipeline.validation.figures.numerals import (
    DIGITS_REGEX,
    NUMBER_WORDS_REGEX,
    find_qualifier,
    parse_number,
)
from firstchai.pipeline.validation.vocabulary import (
    build_alternation,
    load_term_table,
    load_terms,
    load_vocabulary,
    normalise_term,
    split_terms,
)
from firstchai.pipeline.validation.words import FUNCTION_WORDS, get_lemma, get_preceding_text

_SCALES = load_term_table("figures", "scales")
_CURRENCIES = load_term_table("figures", "currency_prefixes")
_UNITS = {
    term: (unit, Decimal(size))
    for unit, sizes in load_vocabulary("figures")["units"].items()
    for size, terms in sizes.items()
    for term in split_terms(terms)
}

_CURRENCY = rf"(?P<currency>{build_alternation(_CURRENCIES)})"
_SCALE_WORD = build_alternation(term for term in _SCALES if len(term) > 1)
_SCALE_LETTER = build_alternation(term for term in _SCALES if len(term) == 1)
_UNIT_MODIFIER = build_alternation(load_terms("figures", "unit_modifiers"))
_UNIT = rf"(?P<unit>{build_alternation(_UNITS)})(?:(?<=%)|(?![a-z]|-on-|-end))"
_AMOUNT_PATTERN = re.compile(
    rf"(?:(?:(?<![a-z])|(?=\W)){_CURRENCY} {{0,2}})?"
    rf"(?P<number>{DIGITS_REGEX}|\b{NUMBER_WORDS_REGEX}|\b(?:half )?a(?= {_SCALE_WORD}\b)"
    r"|(?:half|quarter)(?:(?: of)? a)?(?=[ -](?:percent|per cent|point)))\+?"
    rf"(?P<scale>(?:[ -]{{0,2}}{_SCALE_WORD}\b){{1,3}}|{_SCALE_LETTER}\b)?\+?"
    rf"(?(currency)|(?:[ -]{{0,2}}(?:{_UNIT_MODIFIER} ){{0,2}}{_UNIT})?)",
    re.IGNORECASE | re.ASCII,
)
_RANGE_SEPARATOR_PATTERN = re.compile(r" ?[-–] ?|[ -](?:to|and|or)[ -]")
_YEAR_PATTERN = re.compile(r"(?:19|20)\d\d")
_NEXT_WORD_PATTERN = re.compile(r"[ -]?([A-Za-z]+)")
_BACK_REFERENCE_PATTERN = re.compile(r"\b(?:the|these|those|all) $", re.IGNORECASE)
_TABLE_UNIT_PATTERN = re.compile(
    rf"\((?:amount )?(?:in )?{_CURRENCY} ?(?:in )?(?P<scale>{_SCALE_WORD})\)",
    re.IGNORECASE | re.ASCII,
)
_RUPEE_PATTERN = re.compile(r"\brupee\b", re.IGNORECASE)
_MAX_INFERABLE_COUNT = 5


@dataclass
class _Amount:
    match: re.Match[str]
    number: Decimal
    multiplier: Decimal
    unit: str


def extract_amounts(text: str) -> list[Figure]:
    amounts = [_parse_amount(match) for match in _AMOUNT_PATTERN.finditer(text)]
    for first, second in pairwise(amounts):
        if _RANGE_SEPARATOR_PATTERN.fullmatch(text, first.match.end(), second.match.start()):
            _complete_range(first, second)
    implied_unit = _find_implied_unit(text)
    return [
        _create_figure(amount, implied_unit)
        for amount in amounts
        # A bare "one" is usually a pronoun or an article.
        if amount.unit or amount.match[0].lower() not in ("one", "zero")
    ]


def _parse_amount(match: re.Match[str]) -> _Amount:
    unit, unit_size = NO_UNIT, Decimal(1)
    if match["currency"]:
        unit = _CURRENCIES[match["currency"].lower()]
    elif match["unit"] == "point" and match["number"].lower().startswith(("half", "quarter")):
        unit = "percentage_point"
    elif match["unit"]:
        unit, unit_size = _UNITS[normalise_term(match["unit"])]
    elif _YEAR_PATTERN.fullmatch(match[0]):
        unit = "year"
    scale = math.prod(int(_SCALES[term]) for term in normalise_term(match["scale"] or "").split())
    return _Amount(match, parse_number(match["number"]), scale * unit_size, unit)


def _complete_range(first: _Amount, second: _Amount) -> None:
    """Give both ends of "₹5-6 crore" the currency and the scale that it writes once."""
    if "year" in (first.unit, second.unit) or first.match["unit"]:
        return
    if first.unit != second.unit and (second.match["currency"] or (first.unit and second.unit)):
        return
    if first.match["scale"]:
        first.unit = first.unit or second.unit
        return
    first.unit = second.unit = first.unit or second.unit
    # In "from ₹900 to ₹1.2 lakh", the scale belongs to the second amount only.
    if first.number < second.number * 10:
        first.multiplier = second.multiplier


def _find_implied_unit(text: str) -> tuple[str, Decimal] | None:
    """Return the currency and scale of bare numbers in a table or an exchange rate report."""
    if match := _TABLE_UNIT_PATTERN.search(text):
        return _CURRENCIES[match["currency"].lower()], Decimal(_SCALES[match["scale"].lower()])
    return ("INR", Decimal(1)) if _RUPEE_PATTERN.search(text) else None


def _create_figure(amount: _Amount, implied_unit: tuple[str, Decimal] | None) -> Figure:
    start, end = amount.match.span()
    decimal_places = len(f"{amount.number:f}".partition(".")[2])
    implied_figure = None
    if implied_unit and not amount.unit and amount.multiplier == 1:
        unit, multiplier = implied_unit
        implied_figure = _create_figure(replace(amount, unit=unit, multiplier=multiplier), None)
    return Figure(
        value=amount.number * amount.multiplier,
        unit=amount.unit,
        start=start,
        end=end,
        number=amount.number,
        precision=None if amount.unit == "year" else amount.multiplier.scaleb(-decimal_places),
        qualifier=find_qualifier(amount.match.string, start),
        noun=_find_noun(amount),
        implied_figure=implied_figure,
        is_inferable=_is_inferable(amount),
    )


def _find_noun(amount: _Amount) -> str | None:
    if amount.match["unit"]:
        return get_lemma(amount.match["unit"].lower())
    match = _NEXT_WORD_PATTERN.match(amount.match.string, amount.match.end())
    if amount.unit or not match or match[1].lower() in FUNCTION_WORDS:
        return None
    return get_lemma(match[1].lower())


def _is_inferable(amount: _Amount) -> bool:
    if not amount.match["number"].isalpha() or amount.match["scale"]:
        return False
    if amount.unit:
        return amount.number == 1 and amount.unit in ("day", "month")
    preceding_text = get_preceding_text(amount.match.string, amount.match.start())
    is_back_reference = bool(_BACK_REFERENCE_PATTERN.search(preceding_text))
    return is_back_reference and amount.number <= _MAX_INFERABLE_COUNT
