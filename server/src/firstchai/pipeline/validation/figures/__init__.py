"""Rule: each figure, with its unit and currency, must be in the source."""

from firstchai.pipeline.validation.figures.extraction import extract_figures
from firstchai.pipeline.validation.figures.figure import Figure
from firstchai.pipeline.validation.figures.matching import is_figure_supported
from firstchai.pipeline.validation.figures.rule import check_figures

__all__ = ["Figure", "check_figures", "extract_figures", "is_figure_supported"]
