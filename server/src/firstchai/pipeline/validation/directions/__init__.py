"""Rule: a direction, such as rose or fell, must not contradict the source."""

from firstchai.pipeline.validation.directions.rule import check_directions

__all__ = ["check_directions"]
