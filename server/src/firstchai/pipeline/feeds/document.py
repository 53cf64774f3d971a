"""Repairs or refuses what feedparser would misread or be slow on. It accepts almost anything."""

import re

from lxml import etree

MAX_NESTING_DEPTH = 100
MAX_ELEMENT_COUNT = 200_000
ROOT_NAMES = ("rss", "feed", "rdf")
HTML_START_PATTERN = re.compile(rb"(<\?xml[^>]*>)?\s*<(!doctype\s+)?html", re.IGNORECASE)
CDATA_OR_BARE_AMPERSAND_PATTERN = re.compile(
    rb"(<!\[CDATA\[.*?(?:\]\]>|\Z))|&(?!#?\w+;)", re.DOTALL
)


class FeedFormatError(Exception):
    """The content is not a complete RSS or Atom feed, or exceeds a limit."""


def repair_document(content: bytes) -> bytes:
    # feedparser would take this element, an image caption, for the item's text.
    content = content.replace(b"media:description", b"media:caption")
    # It would read an unescaped "R&D" as "R&D;".
    return CDATA_OR_BARE_AMPERSAND_PATTERN.sub(lambda match: match[1] or b"&amp;", content)


def parse_document(content: bytes) -> etree._Element:
    """Return the root element of UTF-8 content. Minor XML faults are tolerated."""
    if HTML_START_PATTERN.match(content):
        raise FeedFormatError("expected an RSS or Atom feed, found an HTML page")
    if b"<!ENTITY" in content:
        raise FeedFormatError("the feed declares XML entities, which are not allowed")
    root = etree.fromstring(content, etree.XMLParser(recover=True, resolve_entities=False))
    if root is None:
        raise FeedFormatError("expected an RSS or Atom feed, found no XML element")
    root_name = re.split("[}:]", str(root.tag))[-1].lower()
    if root_name not in ROOT_NAMES:
        raise FeedFormatError(
            f"expected an RSS or Atom feed, found the root element <{root_name[:40]}>"
        )
    if root.xpath(f"boolean({'/*' * (MAX_NESTING_DEPTH + 1)})"):
        raise FeedFormatError(f"the feed is nested more than {MAX_NESTING_DEPTH} elements deep")
    if root.xpath("count(//*)") > MAX_ELEMENT_COUNT:
        raise FeedFormatError(f"the feed has more than {MAX_ELEMENT_COUNT} elements")
    if not re.search(rf"</(\w+:)?{root_name}\s*>".encode(), content, re.IGNORECASE):
        raise FeedFormatError(f"the feed is truncated: the closing </{root_name}> tag is missing")
    return root
