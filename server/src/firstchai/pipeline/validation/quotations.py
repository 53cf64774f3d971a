"""Rule: each quotation must be in the source, word for word."""

import re
from collections.abc import Iterator

from firstchai.pipeline.validation.violation import Violation, ViolationKind
from firstchai.pipeline.validation.words import split_keys

# An unclosed double quotation runs to the end of its line. A single quotation mark also serves as
# an apostrophe, so it must be closed, and within a bounded distance.
QUOTATION_PATTERN = re.compile(
    r"(?:[“«]|(?<!\w)\")[^\"“”»\n]+[\"”»]?"
    r"|(?<![\w.])['‘](?!\d\ds?\b|\s)(?:[^'‘’\n]|(?<=\w)['’](?=\w)){1,400}['’](?!\w)"
)
_OMISSION_PATTERN = re.compile(r"\.\s?\.\s?\.|…|\[[^\[\]]*\]")
_QUOTATION_MARKS = "\"“”«»'‘’"


def check_quotations(text: str, source_text: str) -> Iterator[Violation]:
    normalised_source = _normalise_text(source_text)
    for match in QUOTATION_PATTERN.finditer(text):
        quotation = match[0].strip(_QUOTATION_MARKS)
        if not _contains_quotation(normalised_source, quotation):
            message = f'The quotation "{quotation}" is not in the source word for word.'
            yield Violation(ViolationKind.QUOTE, message)


def _normalise_text(text: str) -> str:
    return f" {' '.join(split_keys(text))} "


def _contains_quotation(normalised_source: str, quotation: str) -> bool:
    """The fragments around an ellipsis or a bracketed insertion must appear in order."""
    offset = 0
    for fragment in map(_normalise_text, _OMISSION_PATTERN.split(quotation)):
        if fragment.isspace():
            continue
        index = normalised_source.find(fragment, offset)
        if index < 0:
            return False
        offset = index + len(fragment.rstrip())
    return True
