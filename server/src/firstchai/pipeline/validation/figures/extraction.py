"""Finds every figure in a text."""

import re

from firstchai.pipeline.validation.figures.amounts import extract_amounts
from firstchai.pipeline.validation.figures.figure import Figure
from firstchai.pipeline.validation.figures.ordinals import extract_ordinals
from firstchai.pipeline.validation.figures.periods import extract_periods
from firstchai.pipeline.validation.figures.proportions import extract_proportions

_MASK = "#"
# Each replacement is one character, so offsets stay valid in the original text.
_PLAIN_SEPARATORS = str.maketrans("\u00a0\u2009\u202f\t\u2010\u2011\u2212", "    ---")
_FIXED_EXPRESSION_PATTERN = re.compile(
    r"\b(?:Nifty[ -]?50|24[/x]7|[BCDP]2[BCMP])\b(?![.,]\d)", re.IGNORECASE
)


def extract_figures(text: str) -> list[Figure]:
    """Return the figures in order of position; text[figure.start : figure.end] is as written."""
    remaining_text = _FIXED_EXPRESSION_PATTERN.sub(
        lambda match: _MASK * len(match[0]), text.translate(_PLAIN_SEPARATORS)
    )
    figures: list[Figure] = []
    # Most specific first: "third quarter" is a period, and must not also be an ordinal.
    for extract in (extract_periods, extract_proportions, extract_ordinals, extract_amounts):
        remaining_text = _mask_figures(remaining_text, figures)
        figures.extend(extract(remaining_text))
    return sorted(figures, key=lambda figure: figure.start)


def _mask_figures(text: str, figures: list[Figure]) -> str:
    characters = list(text)
    for figure in figures:
        characters[figure.start : figure.end] = _MASK * (figure.end - figure.start)
    return "".join(characters)
