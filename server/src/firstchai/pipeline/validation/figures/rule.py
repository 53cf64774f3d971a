from collections.abc import Iterator
from decimal import Decimal

from firstchai.pipeline.validation.figures.extraction import extract_figures
from firstchai.pipeline.validation.figures.figure import NO_UNIT, Figure, Qualifier
from firstchai.pipeline.validation.figures.matching import has_opposite_bound, is_figure_supported
from firstchai.pipeline.validation.figures.source_index import SourceIndex
from firstchai.pipeline.validation.violation import Violation, ViolationKind

_PROPORTION_TOLERANCE = Decimal("0.12")
_LOWER_BOUND_TOLERANCE = Decimal("0.5")
_MAX_ENUMERATED_COUNT = 6


def check_figures(
    text: str, source_text: str, *, is_long_form: bool = False
) -> Iterator[Violation]:
    source = SourceIndex(source_text)
    for figure in extract_figures(text):
        figure_text = text[figure.start : figure.end]
        if is_long_form and _is_enumeration(figure, figure_text, source):
            continue
        if not _is_stated(figure, source) and not _is_inferred(figure, figure_text, source):
            yield _describe_mismatch(figure, figure_text, source)


def _is_enumeration(figure: Figure, figure_text: str, source: SourceIndex) -> bool:
    """A long text counts its own points: "three reasons", "the second problem"."""
    return (
        figure.unit in (NO_UNIT, "ordinal")
        and figure_text.isalpha()
        and figure.value <= _MAX_ENUMERATED_COUNT
        and figure.noun not in source.counted_nouns
    )


def _is_stated(figure: Figure, source: SourceIndex) -> bool:
    # "Five cities" does not support "five plants" when the source counts nine plants.
    must_share_noun = figure.unit == NO_UNIT and figure.noun in source.counted_nouns
    return any(
        is_figure_supported(figure, other)
        for other in source.list_similar_figures(figure)
        if not must_share_noun or other.noun in (None, figure.noun)
    )


def _is_inferred(figure: Figure, figure_text: str, source: SourceIndex) -> bool:
    if figure.noun in source.counted_nouns:
        return False
    if figure.is_inferable and figure.unit in ("multiple", "percent"):
        return _matches_source_ratio(figure, source)
    # "Two banks" counts a pair that the source names, unless it could be an altered count.
    return figure.is_inferable or (figure_text.lower() == "two" and not source.has_small_count)


def _matches_source_ratio(figure: Figure, source: SourceIndex) -> bool:
    expected = figure.value / 100 if figure.unit == "percent" else figure.value
    is_lower_bound = figure.qualifier == Qualifier.ABOVE
    max_excess = _LOWER_BOUND_TOLERANCE if is_lower_bound else _PROPORTION_TOLERANCE
    return any(
        -_PROPORTION_TOLERANCE <= ratio / expected - 1 <= max_excess for ratio in source.ratios
    )


def _describe_mismatch(figure: Figure, figure_text: str, source: SourceIndex) -> Violation:
    similar_figures = source.list_similar_figures(figure)
    for other in similar_figures:
        if has_opposite_bound(figure, other):
            return Violation(
                ViolationKind.DIRECTION,
                f'The text says {figure.qualifier} "{figure_text}", '
                f"but the source says {other.qualifier} that figure.",
            )
    for other in similar_figures:
        if _differs_only_in_unit(figure, other):
            return Violation(
                ViolationKind.UNIT,
                f'The figure "{figure_text}" differs in unit, scale or currency '
                f'from "{source.text[other.start : other.end]}" in the source.',
            )
    return Violation(ViolationKind.NUMBER, f'The figure "{figure_text}" is not in the source.')


def _differs_only_in_unit(figure: Figure, other: Figure) -> bool:
    return (
        figure.number is not None
        and figure.number == other.number
        and (figure.unit, figure.value) != (other.unit, other.value)
    )
