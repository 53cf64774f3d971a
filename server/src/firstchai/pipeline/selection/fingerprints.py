"""Reduces a report to the words, names, figures and dates that identify its event."""

import calendar
import math
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property, lru_cache

from firstchai.pipeline.selection.keywords import get_lead
from firstchai.pipeline.selection.topics import is_price_move
from firstchai.pipeline.validation.figures import Figure, extract_figures
from firstchai.pipeline.validation.names import extract_names
from firstchai.pipeline.validation.words import FUNCTION_WORDS, get_lemma, split_keys

FINGERPRINT_CACHE_SIZE = 8192
"""Several stages need the fingerprint of each article."""
MAX_NAME_TERM_COUNT = 2
"""Enough to tell two companies of one group apart, while suffixes such as Ltd are ignored."""
QUANTITY_TOLERANCE = 0.01
"""Outlets round differently: $9.55 billion and $9.6 billion are one figure."""

GENERIC_TERMS = frozenset({
    "rs", "cr", "crore", "lakh", "million", "billion", "trillion", "per", "cent", "percent", "pc",
    "say", "report", "company", "firm", "new", "year", "month", "week", "today", "india", "indian",
    "share", "stock", "market", "investor", "up", "down", "out", "off", "make", "get", "take",
    "next", "last",
})  # fmt: skip

CALENDAR_TERMS = frozenset(
    name.lower() for name in (*calendar.month_name, *calendar.month_abbr, *calendar.day_name)
)


@dataclass(frozen=True)
class Fingerprint:
    names: tuple[frozenset[str], ...]
    """The leading terms of each name in the headline. The first name is the subject."""
    headline_terms: frozenset[str]
    headline_quantities: tuple[Figure, ...]
    headline_numbers: frozenset[tuple[str, Decimal]]
    """The unit and value of each figure that is not a quantity: a date, a quarter, a count."""
    is_price_move: bool
    terms: frozenset[str]
    """From both the headline and the lead."""
    lead: str

    @cached_property
    def quantities(self) -> tuple[Figure, ...]:
        """From both the headline and the lead. Extraction is slow, and most leads never need it."""
        return self.headline_quantities + extract_quantities(self.lead)


@lru_cache(maxsize=FINGERPRINT_CACHE_SIZE)
def build_fingerprint(title: str, text: str) -> Fingerprint:
    headline, lead = get_lead(title), get_lead(text)
    names = (extract_terms(name)[:MAX_NAME_TERM_COUNT] for name in extract_names(headline))
    headline_terms = frozenset(extract_terms(headline))
    figures = extract_figures(headline)
    headline_quantities = tuple(filter(_is_quantity, figures))
    return Fingerprint(
        names=tuple(frozenset(terms) for terms in names if not CALENDAR_TERMS.issuperset(terms)),
        headline_terms=headline_terms,
        headline_quantities=headline_quantities,
        headline_numbers=frozenset(
            (figure.unit, figure.value) for figure in figures if not _is_quantity(figure)
        ),
        is_price_move=is_price_move(headline),
        terms=headline_terms.union(extract_terms(lead)),
        lead=lead,
    )


def extract_terms(text: str) -> list[str]:
    """Return the base forms of the words that can tell one event from another."""
    keys = (key for key in split_keys(text) if len(key) > 1 and key.isalpha())
    lemmas = (get_lemma(key) for key in keys if key not in FUNCTION_WORDS)
    return [lemma for lemma in lemmas if lemma not in GENERIC_TERMS]


def extract_quantities(text: str) -> tuple[Figure, ...]:
    return tuple(filter(_is_quantity, extract_figures(text)))


def contains_quantity(quantities: Iterable[Figure], quantity: Figure) -> bool:
    return any(
        other.unit == quantity.unit
        and math.isclose(other.value, quantity.value, rel_tol=QUANTITY_TOLERANCE)
        for other in quantities
    )


def _is_quantity(figure: Figure) -> bool:
    """Money, percentages and index points. Unrelated reports share years, durations and counts."""
    is_currency = figure.unit.isupper()
    return is_currency or figure.unit in ("percent", "percentage_point", "point")
