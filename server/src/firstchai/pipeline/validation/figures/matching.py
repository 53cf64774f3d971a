"""Decides whether one figure is an honest restatement of another."""

from decimal import Decimal

from firstchai.pipeline.validation.figures.figure import NO_UNIT, Figure, Qualifier

_INTERCHANGEABLE_UNITS = (
    {NO_UNIT, "point"},
    {NO_UNIT, "year"},
    {"fiscal_year", "year"},
)
_DURATION_UNITS = ("second", "day", "month")
_OPPOSITE_QUALIFIERS = ({Qualifier.ABOVE, Qualifier.BELOW}, {Qualifier.ABOVE, Qualifier.NEARLY})
_MAX_RELATIVE_ERRORS = {
    None: Decimal("0.02"),
    Qualifier.ABOUT: Decimal("0.07"),
    Qualifier.NEARLY: Decimal("0.07"),
    Qualifier.BELOW: Decimal("0.07"),
    Qualifier.ABOVE: Decimal("0.15"),
}


def is_figure_supported(figure: Figure, source_figure: Figure) -> bool:
    """Return whether figure equals source_figure or rounds it honestly, in the same unit."""
    if source_figure.implied_figure and figure.unit == source_figure.implied_figure.unit:
        source_figure = source_figure.implied_figure
    if figure.implied_figure and source_figure.unit == figure.implied_figure.unit:
        figure = figure.implied_figure
    if not _has_compatible_unit(figure, source_figure):
        return _omits_unit_of(figure, source_figure) or _omits_unit_of(source_figure, figure)
    if figure.value == source_figure.value:
        return not has_opposite_bound(figure, source_figure)
    return _is_rounded_from(figure, source_figure)


def has_opposite_bound(figure: Figure, source_figure: Figure) -> bool:
    """Return whether one figure is "above" and the other "below" the same amount."""
    return (
        {figure.qualifier, source_figure.qualifier} in _OPPOSITE_QUALIFIERS
        and figure.value == source_figure.value
        and _has_compatible_unit(figure, source_figure)
        # "Over three years" usually means "during".
        and figure.unit not in _DURATION_UNITS
    )


def _omits_unit_of(figure: Figure, other: Figure) -> bool:
    """Match "three weeks" with "a third week", and with "from eight weeks to three"."""
    if figure.unit == "ordinal" and other.unit == NO_UNIT:
        return figure.value == other.value
    is_bare = figure.unit == "ordinal" or (figure.unit == NO_UNIT and figure.noun is None)
    return is_bare and other.unit in (*_DURATION_UNITS, "multiple") and figure.value == other.number


def _has_compatible_unit(figure: Figure, source_figure: Figure) -> bool:
    units = {figure.unit, source_figure.unit}
    return len(units) == 1 or units in _INTERCHANGEABLE_UNITS


def _is_rounded_from(figure: Figure, source_figure: Figure) -> bool:
    if figure.precision is None or source_figure.precision is None:
        return False
    error = figure.value - source_figure.value
    if abs(error) > source_figure.value * _MAX_RELATIVE_ERRORS[figure.qualifier]:
        return False
    if get_rounding_step(source_figure) > source_figure.precision:
        return False  # The source has already rounded it.
    step = get_rounding_step(figure)
    match figure.qualifier:
        case None | Qualifier.ABOUT:
            return abs(error) <= step / 2
        case Qualifier.ABOVE:
            return -step < error < 0
        case Qualifier.NEARLY | Qualifier.BELOW:
            return 0 < error < step


def get_rounding_step(figure: Figure) -> Decimal:
    """Return 100 for "about 8,400", but 1 for "8,400": only a qualifier makes zeros inexact."""
    if figure.precision is None or figure.qualifier is None:
        return figure.precision or Decimal(0)
    digits = str(int(figure.value / figure.precision))
    return figure.precision.scaleb(len(digits) - len(digits.rstrip("0")))
