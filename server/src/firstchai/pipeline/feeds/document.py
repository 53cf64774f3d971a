"""Refuses documents that feedparser would misread or be slow on. It accepts almost anything."""

import re

from lxml import etree

MAX_NESTING_DEPTH = 100
MAX_ELEMENT_COUNT = 200_000
ROOT_NAMES = ("rss", "feed", "rdf")


class FeedFormatError(Exception):
    """The content is not a complete RSS or Atom feed, or exceeds a limit."""


def parse_document(content: bytes) -> etree._Element:
    """Return the root element of UTF-8 content. Faults such as a bare ampersand are tolerated."""
    if b"<!ENTITY" in content:
        raise FeedFormatError("the feed declares XML entities, which are not allowed")
    root = etree.fromstring(content, etree.XMLParser(recover=True, resolve_entities=False))
    if root is None:
        raise FeedFormatError("expected an RSS or Atom feed, found no XML element")
    root_name = re.split("[}:]", str(root.tag))[-1].lower()
    if root_name not in ROOT_NAMES:
        found = "an HTML page" if root_name == "html" else f"the root element <{root_name[:40]}>"
        raise FeedFormatError(f"expected an RSS or Atom feed, found {found}")
    if root.xpath(f"boolean({'/*' * (MAX_NESTING_DEPTH + 1)})"):
        raise FeedFormatError(f"the feed is nested more than {MAX_NESTING_DEPTH} elements deep")
    if root.xpath("count(//*)") > MAX_ELEMENT_COUNT:
        raise FeedFormatError(f"the feed has more than {MAX_ELEMENT_COUNT} elements")
    if not re.search(rf"</(\w+:)?{root_name}\s*>".encode(), content, re.IGNORECASE):
        raise FeedFormatError(f"the feed is truncated: the closing </{root_name}> tag is missing")
    return root
