"""Parses the bytes of an RSS or Atom feed into plain-text items."""

import html
import re
from dataclasses import dataclass
from datetime import datetime, tzinfo
from io import BytesIO

import feedparser
from feedparser.encodings import convert_to_utf8
from lxml import etree

from firstchai.clock import IST
from firstchai.pipeline.download import MAX_DOWNLOAD_BYTES
from firstchai.pipeline.feeds.dates import parse_item_date
from firstchai.pipeline.feeds.document import FeedFormatError, parse_document, repair_document
from firstchai.pipeline.feeds.plain_text import (
    convert_html_to_text,
    normalise_line,
    normalise_lines,
)
from firstchai.pipeline.feeds.urls import resolve_http_url

WORDPRESS_FOOTER_PATTERN = re.compile(r"(^|\n)The post .{1,300} appeared first on .*$")
HTML_TAG_PATTERN = re.compile(r"</\w+>|<(?:p>|br\b|img )")


@dataclass(frozen=True)
class TranscriptLink:
    url: str
    media_type: str


@dataclass(frozen=True)
class FeedItem:
    title: str
    url: str
    published_at: datetime | None
    text: str
    """The full content if the feed has it, else the excerpt, with one line for each paragraph."""
    author: str | None = None
    transcript_links: tuple[TranscriptLink, ...] = ()


def parse_feed(content: bytes, *, timezone: tzinfo = IST, feed_url: str = "") -> list[FeedItem]:
    """Return the items that have a title and an http(s) link, or raise FeedFormatError.

    timezone applies to dates that state none, and feed_url to relative links.
    """
    if len(content) > MAX_DOWNLOAD_BYTES:
        raise FeedFormatError(f"the feed is larger than {MAX_DOWNLOAD_BYTES} bytes")
    try:
        # Converted first, so that another encoding cannot hide anything from parse_document.
        content = repair_document(convert_to_utf8({}, content.lstrip(), {}))
        root = parse_document(content)
        # Given bytes rather than a stream, feedparser first tries to open them as a file path.
        feed = feedparser.parse(BytesIO(content), sanitize_html=False, resolve_relative_uris=False)
    except FeedFormatError:
        raise
    except Exception as error:
        # feedparser's lenient mode raises assorted built-in errors on malformed input.
        raise FeedFormatError(f"the feed is malformed: {error}") from error

    base_url = feed_url or _read_feed_link(feed.feed)
    transcript_index = _index_transcript_links(root, base_url)
    items = [
        FeedItem(
            title=title,
            url=url,
            published_at=parse_item_date(_read_date(entry), timezone),
            text=_read_text(entry),
            author=_read_author(entry) or _read_author(feed.feed),
            transcript_links=transcript_index.get(_read_transcript_url(entry), ()),
        )
        for entry in feed.entries
        if (title := _read_title(entry))
        and (url := resolve_http_url(entry.get("link", ""), base_url))
    ]
    if feed.entries and not items:
        raise FeedFormatError("no item has both a title and a link that resolves to an http(s) URL")
    return items


def _read_feed_link(channel: feedparser.FeedParserDict) -> str:
    """Return the site's address or, for an Atom feed without one, the feed's own."""
    links = [
        channel.get("link"),
        *(link.get("href") for link in channel.get("links", []) if link.get("rel") == "self"),
    ]
    return next(filter(None, links), "")


def _read_title(entry: feedparser.FeedParserDict) -> str:
    return normalise_line(_convert_to_text(entry.get("title_detail", {})))


def _read_date(entry: feedparser.FeedParserDict) -> str:
    dates = (entry[key] for key in ("published", "updated") if key in entry)
    return next(filter(None, dates), "")


def _read_text(entry: feedparser.FeedParserDict) -> str:
    bodies = [entry.get("summary_detail", {}), *entry.get("content", [])]
    texts = (WORDPRESS_FOOTER_PATTERN.sub("", _convert_to_text(body)) for body in bodies)
    return normalise_lines(max(texts, key=len))


def _convert_to_text(element: feedparser.FeedParserDict) -> str:
    """Plain text may contain "<". Some feeds also put HTML in an element of that type."""
    value = element.get("value", "")
    is_html = "html" in element.get("type", "") or HTML_TAG_PATTERN.search(value)
    return _unescape_again(convert_html_to_text(value) if is_html else value)


def _unescape_again(text: str) -> str:
    """Many publishers escape twice, which leaves "S&amp;P 500" after parsing."""
    return re.sub(r"&#?\w{1,30};", lambda match: html.unescape(match[0]), text)


def _read_author(element: feedparser.FeedParserDict) -> str | None:
    return normalise_line(_unescape_again(element.get("author_detail", {}).get("name", ""))) or None


def _read_transcript_url(entry: feedparser.FeedParserDict) -> str | None:
    attributes = entry.get("podcast_transcript")
    return attributes.get("url") if isinstance(attributes, dict) else None


def _index_transcript_links(
    root: etree._Element, base_url: str
) -> dict[str | None, tuple[TranscriptLink, ...]]:
    """Map the URL of each item's last transcript, the only one feedparser keeps, to all of them."""
    index: dict[str | None, tuple[TranscriptLink, ...]] = {}
    for item in root.iter("{*}item"):
        if elements := item.findall("{*}transcript[@url]"):
            index[elements[-1].get("url")] = tuple(
                TranscriptLink(url, element.get("type", ""))
                for element in elements
                if (url := resolve_http_url(element.get("url", ""), base_url))
            )
    return index
