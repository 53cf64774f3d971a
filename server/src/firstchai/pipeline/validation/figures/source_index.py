"""Indexes the figures of a source by magnitude."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from dataclasses import replace
from decimal import Decimal
from itertools import pairwise
from operator import itemgetter

from firstchai.pipeline.validation.figures.extraction import extract_figures
from firstchai.pipeline.validation.figures.figure import NO_UNIT, Figure
from firstchai.pipeline.validation.figures.matching import get_rounding_step

_MAX_SMALL_COUNT = 12


class SourceIndex:
    def __init__(self, source_text: str) -> None:
        figures = extract_figures(source_text)
        self.text = source_text
        self.counted_nouns = {figure.noun for figure in figures if figure.noun}
        self.ratios = set(_list_ratios(figures))
        self.has_small_count = any(
            figure.unit == NO_UNIT and figure.noun and figure.value <= _MAX_SMALL_COUNT
            for figure in figures
        )
        distinct = {replace(item, start=0, end=0, implied_figure=None): item for item in figures}
        self._entries = sorted(
            (
                (value, figure)
                for figure in distinct.values()
                for value in _get_search_steps(figure)
            ),
            key=itemgetter(0),
        )

    def list_similar_figures(self, figure: Figure) -> list[Figure]:
        """Return the figures of any unit whose value or written number is close to figure's."""
        similar_figures = []
        for value, step in _get_search_steps(figure).items():
            start = bisect_left(self._entries, value - step, key=itemgetter(0))
            end = bisect_right(self._entries, value + step, key=itemgetter(0))
            similar_figures += [other for _, other in self._entries[start:end]]
        return similar_figures


def _get_search_steps(figure: Figure) -> dict[Decimal, Decimal]:
    """Map each value by which figure can match another to the rounding step of that value."""
    readings = {figure.number or figure.value: Decimal(0), figure.value: get_rounding_step(figure)}
    return (
        _get_search_steps(figure.implied_figure) | readings if figure.implied_figure else readings
    )


def _list_ratios(figures: list[Figure]) -> Iterator[Decimal]:
    """Yield the ratios that each percentage and each pair of neighbouring amounts imply."""
    amounts = [figure for figure in figures if figure.precision and figure.value]
    for amount in amounts:
        if amount.unit == "percent":
            yield from (amount.value / 100, 1 + amount.value / 100)
        elif amount.unit == "multiple":
            yield amount.value
    for first, second in pairwise(amounts):
        if first.unit == second.unit:
            yield from (first.value / second.value, second.value / first.value)
