"""Renders feed items as RSS 2.0."""

import html
from collections.abc import Iterable
from email.utils import format_datetime

from lxml import etree
from lxml.builder import E

from firstchai.pipeline.feeds.parser import FeedItem

CREATOR_TAG = "{http://purl.org/dc/elements/1.1/}creator"


def render_rss(title: str, items: Iterable[FeedItem]) -> bytes:
    channel = E.channel(E.title(title), E.link("https://example.com/"), E.description(title))
    for item in items:
        description = "<br>".join(map(html.escape, item.text.splitlines()))
        element = E.item(E.title(item.title), E.link(item.url), E.description(description))
        if item.published_at:
            element.append(E.pubDate(format_datetime(item.published_at)))
        if item.author:
            element.append(E(CREATOR_TAG, item.author))
        channel.append(element)
    return etree.tostring(E.rss(channel, version="2.0"), encoding="utf-8", xml_declaration=True)
