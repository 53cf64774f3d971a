"""Rule: each field of a story must have text and fit its column."""

from collections.abc import Iterator

from firstchai.editions.models import MAX_HEADLINE_LENGTH, MAX_SUMMARY_LENGTH, MAX_TAKEAWAY_LENGTH
from firstchai.pipeline.validation.violation import Violation, ViolationKind


def check_lengths(*, headline: str, summary: str, takeaway: str) -> Iterator[Violation]:
    for field_name, text, max_length in (
        ("headline", headline, MAX_HEADLINE_LENGTH),
        ("summary", summary, MAX_SUMMARY_LENGTH),
        ("takeaway", takeaway, MAX_TAKEAWAY_LENGTH),
    ):
        if not any(character.isalnum() for character in text):
            yield Violation(ViolationKind.LENGTH, f"The {field_name} is empty.")
        elif len(text) > max_length:
            message = f"The {field_name} has {len(text)} characters; the maximum is {max_length}."
            yield Violation(ViolationKind.LENGTH, message)
