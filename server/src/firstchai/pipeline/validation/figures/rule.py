from collections.abc import Iterator
from decimal import Decimal
from itertools import pairwise

from firstchai.pipeline.validation.figures.extraction import extract_figures
from firstchai.pipeline.validation.figures.figure import NO_UNIT, Figure, Qualifier
from firstchai.pipeline.validation.figures.matching import has_opposite_bound, is_figure_supported
from firstchai.pipeline.validation.violation import Violation, ViolationKind

_PROPORTION_TOLERANCE = Decimal("0.12")
_LOWER_BOUND_TOLERANCE = Decimal("0.5")


def check_figures(text: str, source_text: str) -> Iterator[Violation]:
    source_figures = extract_figures(source_text)
    for figure in extract_figures(text):
        if not _is_stated(figure, source_figures) and not _is_inferred(figure, source_figures):
            yield _describe_mismatch(figure, text, source_figures, source_text)


def _is_stated(figure: Figure, source_figures: list[Figure]) -> bool:
    matches = [other for other in source_figures if is_figure_supported(figure, other)]
    if figure.unit == NO_UNIT and _is_noun_counted(figure, source_figures):
        # "Five cities" does not support "five plants" when the source counts nine plants.
        return any(match.noun in (None, figure.noun) for match in matches)
    return bool(matches)


def _is_noun_counted(figure: Figure, source_figures: list[Figure]) -> bool:
    return figure.noun is not None and any(other.noun == figure.noun for other in source_figures)


def _is_inferred(figure: Figure, source_figures: list[Figure]) -> bool:
    if not figure.is_inferable:
        return False
    if figure.unit not in ("multiple", "percent"):
        return not _is_noun_counted(figure, source_figures)
    expected = figure.value / 100 if figure.unit == "percent" else figure.value
    is_lower_bound = figure.qualifier == Qualifier.ABOVE
    max_excess = _LOWER_BOUND_TOLERANCE if is_lower_bound else _PROPORTION_TOLERANCE
    return any(
        -_PROPORTION_TOLERANCE <= ratio / expected - 1 <= max_excess
        for ratio in _list_ratios(source_figures)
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


def _describe_mismatch(
    figure: Figure, text: str, source_figures: list[Figure], source_text: str
) -> Violation:
    written = text[figure.start : figure.end]
    for other in source_figures:
        if has_opposite_bound(figure, other):
            return Violation(
                ViolationKind.DIRECTION,
                f'The text says {figure.qualifier} "{written}", '
                f"but the source says {other.qualifier} that figure.",
            )
    for other in source_figures:
        source_written = source_text[other.start : other.end]
        if _differs_only_in_unit(figure, other):
            return Violation(
                ViolationKind.UNIT,
                f'The figure "{written}" differs in unit, scale or currency '
                f'from "{source_written}" in the source.',
            )
    return Violation(ViolationKind.NUMBER, f'The figure "{written}" is not in the source.')


def _differs_only_in_unit(figure: Figure, other: Figure) -> bool:
    return (
        figure.number is not None
        and figure.number == other.number
        and (figure.unit, figure.value) != (other.unit, other.value)
    )
