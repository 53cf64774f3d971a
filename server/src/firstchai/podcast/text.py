"""Text formatting that the feed and the transcript share."""

import re
from datetime import UTC, datetime
from typing import Literal

# XML 1.0 forbids most of these characters, even as character references.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ufffe\uffff]")


def replace_control_characters(text: str) -> str:
    return CONTROL_CHARACTER_PATTERN.sub(" ", text)


def format_timestamp(
    offset_seconds: float, precision: Literal["seconds", "milliseconds"] = "seconds"
) -> str:
    """Return HH:MM:SS or HH:MM:SS.mmm."""
    return datetime.fromtimestamp(offset_seconds, UTC).time().isoformat(precision)
