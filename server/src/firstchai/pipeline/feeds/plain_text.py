"""Converts the HTML in a feed to plain text."""

import re

from lxml import etree

NON_PROSE_TAGS = ("script", "style", "noscript", "iframe", "svg", "form", "button", "figcaption")
BLOCK_TAGS = (
    "p", "div", "br", "hr", "li", "dt", "dd", "tr", "blockquote", "pre", "section",
    "h1", "h2", "h3", "h4", "h5", "h6",
)  # fmt: skip
INVISIBLE_PATTERN = re.compile(
    # PostgreSQL refuses NUL and lone surrogates, and lxml refuses control characters.
    r"[\x00-\x08\x0e-\x1b\x7f\ud800-\udfff\ufffe\uffff]"
    # Wire services watermark text with zero-width characters, but Indic scripts need the joiners.
    r"|[\u200b\u2060\ufeff]|(?<![^\x00-\x7f])[\u200c\u200d]"
)


def normalise_line(text: str) -> str:
    """Remove invisible characters and collapse all white space to single spaces."""
    return " ".join(INVISIBLE_PATTERN.sub("", text).split())


def normalise_lines(text: str) -> str:
    """Normalise each line and drop the empty ones."""
    return "\n".join(filter(None, map(normalise_line, text.split("\n"))))


def convert_html_to_text(markup: str) -> str:
    """Return one line for each paragraph, list item or table row."""
    root = etree.HTML(f"<body>{normalise_line(markup)}", etree.HTMLParser(remove_comments=True))
    etree.strip_elements(root, *NON_PROSE_TAGS, with_tail=False)
    fragments = []
    for event, element in etree.iterwalk(root, events=("start", "end")):
        if element.tag in BLOCK_TAGS:
            fragments.append("\n")
        elif element.tag in ("td", "th"):
            fragments.append(" ")
        fragments.append((element.text if event == "start" else element.tail) or "")
    return normalise_lines("".join(fragments))
