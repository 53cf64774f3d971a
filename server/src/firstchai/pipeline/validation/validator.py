"""Checks generated text against its source with deterministic rules."""

from firstchai.pipeline.validation.advice import check_advice
from firstchai.pipeline.validation.commentary import check_commentary
from firstchai.pipeline.validation.copying import check_copying
from firstchai.pipeline.validation.directions import check_directions
from firstchai.pipeline.validation.figures import check_figures
from firstchai.pipeline.validation.lengths import check_lengths
from firstchai.pipeline.validation.markdown import strip_markdown
from firstchai.pipeline.validation.names import check_names
from firstchai.pipeline.validation.quotations import check_quotations
from firstchai.pipeline.validation.violation import Violation, ViolationKind

__all__ = ["Violation", "ViolationKind", "validate_story", "validate_text"]


def validate_text(text: str, *, source_text: str, source_name: str) -> list[Violation]:
    """Return the distinct violations in text, which is plain or Markdown."""
    plain_text = strip_markdown(text)
    attributed_source = f"{source_text}\n{source_name}"
    violations = [
        *check_figures(plain_text, attributed_source),
        *check_names(plain_text, attributed_source),
        *check_quotations(plain_text, attributed_source),
        *check_directions(plain_text, source_text),
        *check_advice(plain_text),
        *check_commentary(plain_text),
        *check_copying(plain_text, source_text),
    ]
    return list(dict.fromkeys(violations))


def validate_story(
    *, headline: str, summary: str, takeaway: str, source_text: str, source_name: str
) -> list[Violation]:
    text = f"{headline}\n{summary}\n{takeaway}"
    return [
        *check_lengths(headline=headline, summary=summary, takeaway=takeaway),
        *validate_text(text, source_text=source_text, source_name=source_name),
    ]
