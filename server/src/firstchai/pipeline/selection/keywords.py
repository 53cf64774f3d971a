"""Keyword matching for the selection stages."""

import re
from urllib.parse import urlsplit

LEAD_LENGTH = 300


def compile_keywords(alternatives: str) -> re.Pattern[str]:
    """Compile regular expressions, separated by a comma and white space, to match whole words.

    The pattern is case-sensitive, for speed: apply it to lower-case text.
    """
    expressions = re.split(r",\s+", alternatives.strip())
    return re.compile(rf"(?<!\w)(?:{'|'.join(expressions)})(?!\w)")


def count_keywords(pattern: re.Pattern[str], text: str) -> int:
    """Count distinct matches, so that repeating a word adds nothing."""
    return len({match[0] for match in pattern.finditer(text.lower())})


def get_lead(text: str) -> str:
    """Return the opening of text, so that an excerpt and a full article weigh the same."""
    return text if len(text) <= LEAD_LENGTH else text[:LEAD_LENGTH].rpartition(" ")[0]


def list_url_directories(url: str) -> list[str]:
    """Return the path segments before the last. Publishers name their site sections there."""
    return urlsplit(url).path.lower().strip("/").split("/")[:-1]
