"""Reduces Markdown to the words that a reader sees."""

import re

from firstchai.pipeline.validation.quotations import QUOTATION_PATTERN

_LINK_PATTERN = re.compile(r"!?\[([^\[\]\n]*)\]\([^()\s]*\)")
_LINE_MARKER_PATTERN = re.compile(r"^ *(?:#{1,6} +)?(?:[-*+] +|\d{1,2}[.)] +)?", re.MULTILINE)
_EMPHASIS_PATTERN = re.compile(r"\*{1,3}|(?<!\w)_{1,3}|_{1,3}(?!\w)")
_BLOCK_QUOTE_PATTERN = re.compile(r"^>[> ]*(.*)", re.MULTILINE)
_ATTRIBUTION_PATTERN = re.compile(r"(?:^|(?<=[.!?] ))(?:—|–|--?) ?(?=[A-Z])")


def strip_markdown(text: str) -> str:
    """Remove markup. A block quote gains quotation marks, so that it is checked as a quotation."""
    text = _LINK_PATTERN.sub(r"\1", text)
    text = _LINE_MARKER_PATTERN.sub("", _EMPHASIS_PATTERN.sub("", text))
    return _BLOCK_QUOTE_PATTERN.sub(lambda match: _add_quotation_marks(match[1]), text)


def _add_quotation_marks(line: str) -> str:
    quotation, *attribution = _ATTRIBUTION_PATTERN.split(line, maxsplit=1)
    if not quotation.strip() or QUOTATION_PATTERN.match(line):
        return line
    without_inner_marks = re.sub(r'["“”]', "", quotation.strip())
    return " ".join([f"“{without_inner_marks}”", *attribution])
