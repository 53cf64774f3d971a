"""Rule: each name must be in the source."""

from firstchai.pipeline.validation.names.extraction import extract_names
from firstchai.pipeline.validation.names.rule import check_names

__all__ = ["check_names", "extract_names"]
