"""Repairs or refuses what feedparser would misread or be slow on. It accepts almost anything."""

import re

from lxml import etree

MAX_NESTING_DEPTH = 100
MAX_TAG_COUNT = 200_000
# feedparser's time is quadratic in an element's attributes, and in blank lines before the root.
MAX_ATTRIBUTE_COUNT = 100
MAX_PROLOG_BYTES = 4096
ROOT_NAMES = ("rss", "feed", "rdf")
HTML_START_PATTERN = re.compile(rb"(<\?xml[^>]*>)?\s*<(!doctype\s+)?html", re.IGNORECASE)
CDATA_PATTERN = re.compile(rb"(<!\[CDATA\[.*?(?:\]\]>|\Z))", re.DOTALL)
CDATA_OR_BARE_AMPERSAND_PATTERN = re.compile(
    CDATA_PATTERN.pattern + rb"|&(?!(?:amp|lt|gt|quot|apos|#\w+);)", re.DOTALL
)


class FeedFormatError(Exception):
    """The content is not a complete RSS or Atom feed, or exceeds a limit."""


def repair_document(content: bytes) -> bytes:
    # feedparser would take this element, an image caption, for the item's text.
    content = content.replace(b"media:description", b"media:caption")
    # It would read an unescaped "R&D" as "R&D;", and drop "&eacute;" if there is a DOCTYPE.
    return CDATA_OR_BARE_AMPERSAND_PATTERN.sub(lambda match: match[1] or b"&amp;", content)


def parse_document(content: bytes) -> etree._Element:
    """Return the root element of UTF-8 content. Minor XML faults are tolerated."""
    if HTML_START_PATTERN.match(content):
        raise FeedFormatError("expected an RSS or Atom feed, found an HTML page")
    if b"<!ENTITY" in content:
        raise FeedFormatError("the feed declares XML entities, which are not allowed")
    markup = CDATA_PATTERN.sub(b"", content)
    if markup.count(b"<") > MAX_TAG_COUNT:
        raise FeedFormatError(f"the feed has more than {MAX_TAG_COUNT} tags")

    root = etree.fromstring(content, etree.XMLParser(recover=True, resolve_entities=False))
    if root is None:
        raise FeedFormatError("expected an RSS or Atom feed, found no XML element")
    root_name = re.split("[}:]", str(root.tag))[-1].lower()
    if root_name not in ROOT_NAMES:
        raise FeedFormatError(
            f"expected an RSS or Atom feed, found the root element <{root_name[:40]}>"
        )
    if not re.search(rf"</(\w+:)?{root_name}\s*>".encode(), markup, re.IGNORECASE):
        raise FeedFormatError(f"the feed is truncated: the closing </{root_name}> tag is missing")
    _check_structure_limits(root, content)
    return root


def _check_structure_limits(root: etree._Element, content: bytes) -> None:
    if root.xpath(f"boolean({'/*' * (MAX_NESTING_DEPTH + 1)})"):
        raise FeedFormatError(f"the feed is nested more than {MAX_NESTING_DEPTH} elements deep")
    if root.xpath(f"boolean(//*[count(@*) > {MAX_ATTRIBUTE_COUNT}])"):
        raise FeedFormatError(f"an element has more than {MAX_ATTRIBUTE_COUNT} attributes")
    if not re.search(rb"<\w", content[:MAX_PROLOG_BYTES]):
        raise FeedFormatError(f"the feed does not start in the first {MAX_PROLOG_BYTES} bytes")
