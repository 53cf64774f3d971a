"""Checks generated text against its source with deterministic rules."""

from firstchai.pipeline.validation.advice import check_advice
from firstchai.pipeline.validation.commentary import check_commentary
from firstchai.pipeline.validation.copying import check_copying
from firstchai.pipeline.validation.directions import check_directions
from firstchai.pipeline.validation.figures import check_figures
from firstchai.pipeline.validation.lengths import check_input_sizes, check_story_lengths
from firstchai.pipeline.validation.markdown import strip_markdown
from firstchai.pipeline.validation.names import check_names
from firstchai.pipeline.validation.quotations import check_quotations
from firstchai.pipeline.validation.violation import Violation, ViolationKind

__all__ = ["Violation", "ViolationKind", "validate_story", "validate_text"]


# Wire copy carries soft hyphens and zero-width characters, which would split figures and names.
_INVISIBLE_CHARACTERS = str.maketrans("", "", "\u00ad\u200b\u200c\u200d\u2060\ufeff")


def validate_text(
    text: str, *, source_text: str, source_name: str, is_long_form: bool = False
) -> list[Violation]:
    """Return the distinct violations in text, which is plain or Markdown.

    is_long_form relaxes the figure and direction rules, which otherwise assume a single event.
    """
    if size_violations := list(check_input_sizes(text, source_text)):
        return size_violations
    plain_text = strip_markdown(text.translate(_INVISIBLE_CHARACTERS))
    source = f"{source_text}\n{source_name}".translate(_INVISIBLE_CHARACTERS)
    violations = [
        *check_figures(plain_text, source, is_long_form=is_long_form),
        *check_names(plain_text, source),
        *check_quotations(plain_text, source),
        *check_directions(plain_text, source, is_long_form=is_long_form),
        *check_advice(plain_text),
        *check_commentary(plain_text),
        *check_copying(plain_text, source),
    ]
    return list(dict.fromkeys(violations))


def validate_story(
    *, headline: str, summary: str, takeaway: str, source_text: str, source_name: str
) -> list[Violation]:
    text = f"{headline}\n{summary}\n{takeaway}"
    return [
        *check_story_lengths(headline=headline, summary=summary, takeaway=takeaway),
        *validate_text(text, source_text=source_text, source_name=source_name),
    ]
