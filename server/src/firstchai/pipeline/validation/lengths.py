"""Rule: each field must have text and stay within its maximum length."""

from collections.abc import Iterator

from firstchai.editions.models import MAX_HEADLINE_LENGTH, MAX_SUMMARY_LENGTH, MAX_TAKEAWAY_LENGTH
from firstchai.pipeline.validation.violation import Violation, ViolationKind

MAX_TEXT_LENGTH = 20_000
MAX_SOURCE_LENGTH = 1_000_000


def check_story_lengths(*, headline: str, summary: str, takeaway: str) -> Iterator[Violation]:
    for field_name, text, max_length in (
        ("headline", headline, MAX_HEADLINE_LENGTH),
        ("summary", summary, MAX_SUMMARY_LENGTH),
        ("takeaway", takeaway, MAX_TAKEAWAY_LENGTH),
    ):
        if not any(character.isalnum() for character in text):
            yield Violation(ViolationKind.LENGTH, f"The {field_name} is empty.")
        yield from _check_max_length(field_name, text, max_length)


def check_input_sizes(text: str, source_text: str) -> Iterator[Violation]:
    """These limits bound the time that the other rules take."""
    yield from _check_max_length("text", text, MAX_TEXT_LENGTH)
    yield from _check_max_length("source", source_text, MAX_SOURCE_LENGTH)


def _check_max_length(field_name: str, text: str, max_length: int) -> Iterator[Violation]:
    if len(text) > max_length:
        message = f"The {field_name} has {len(text)} characters; the maximum is {max_length}."
        yield Violation(ViolationKind.LENGTH, message)
