from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

NO_UNIT = ""


class Qualifier(StrEnum):
    ABOUT = "about"
    NEARLY = "nearly"
    ABOVE = "above"
    BELOW = "below"


@dataclass(frozen=True)
class Figure:
    value: Decimal
    """With the scale applied: "₹2 crore" is 20000000, and "25 bps" is 0.25 percentage points."""
    unit: str
    """A currency code, a unit such as "percent" or "fiscal_year", or NO_UNIT."""
    start: int
    end: int
    number: Decimal | None = None
    """An amount's number before scaling: 2 for "₹2 crore"."""
    precision: Decimal | None = None
    """The value of the last written digit. None for a figure that is never rounded: a date."""
    qualifier: Qualifier | None = None
    noun: str | None = None
    """The lemma of what the figure counts."""
    implied_figure: "Figure | None" = None
    """A bare number read with the unit that its context gives: "the rupee closed at 88.75"."""
    is_inferable: bool = False
    """A writer can derive it from a source that never states it: "the two banks", "doubled"."""
