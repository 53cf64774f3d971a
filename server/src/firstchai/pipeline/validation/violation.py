from dataclasses import dataclass
from enum import StrEnum

_MAX_EXCERPT_LENGTH = 160


class ViolationKind(StrEnum):
    NUMBER = "number"
    UNIT = "unit"
    NAME = "name"
    QUOTE = "quote"
    DIRECTION = "direction"
    ADVICE = "advice"
    COMMENTARY = "commentary"
    COPYING = "copying"
    LENGTH = "length"
    FORMAT = "format"
    UNSUPPORTED_CLAIM = "unsupported_claim"


@dataclass(frozen=True)
class Violation:
    kind: ViolationKind
    message: str
    """Quotes the offending text, because the model revises its draft from this message."""


def shorten_excerpt(text: str) -> str:
    excerpt = " ".join(text.split())
    return excerpt if len(excerpt) <= _MAX_EXCERPT_LENGTH else f"{excerpt[:_MAX_EXCERPT_LENGTH]}…"
