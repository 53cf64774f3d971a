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
    if "ordinal" in (figure.unit, source_figure.unit):
        return _get_position(figure) == _get_position(source_figure)
    if not _has_compatible_unit(figure, source_figure):
        return False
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


def _get_position(figure: Figure) -> Decimal | None:
    """Return 3 for both "a third straight week" and "three straight weeks"."""
    if figure.unit in _DURATION_UNITS:
        return figure.number
    return figure.value if figure.unit in ("ordinal", NO_UNIT) else None


def _has_compatible_unit(figure: Figure, source_figure: Figure) -> bool:
    return (
        figure.unit in (source_figure.unit, source_figure.implied_unit)
        or figure.implied_unit == source_figure.unit
        or {figure.unit, source_figure.unit} in _INTERCHANGEABLE_UNITS
    )


def _is_rounded_from(figure: Figure, source_figure: Figure) -> bool:
    if figure.precision is None or source_figure.precision is None:
        return False
    error = figure.value - source_figure.value
    if abs(error) > source_figure.value * _MAX_RELATIVE_ERRORS[figure.qualifier]:
        return False
    source_step = _get_rounding_step(source_figure.value, source_figure.precision)
    if source_figure.qualifier and source_step > source_figure.precision:
        return False  # The source has already rounded it.
    step = _get_rounding_step(figure.value, figure.precision)
    match figure.qualifier:
        case None:
            return abs(error) <= figure.precision / 2
        case Qualifier.ABOUT:
            return abs(error) <= step / 2
        case Qualifier.ABOVE:
            return -step < error < 0
        case Qualifier.NEARLY | Qualifier.BELOW:
            return 0 < error < step


def _get_rounding_step(value: Decimal, precision: Decimal) -> Decimal:
    """Return the value of the last non-zero digit's position: 100 for 8,400."""
    digits = str(int(value / precision))
    return precision.scaleb(len(digits) - len(digits.rstrip("0")))
