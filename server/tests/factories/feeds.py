from datetime import timedelta
from email.utils import format_datetime
from zlib import crc32

from firstchai.pipeline.article import Article
from tests.clock import NOW

PUBLISHED_AT = NOW - timedelta(hours=1)
TITLE = "Narmada Motors opens a battery plant"
EXCERPT = "The factory near Hosur will supply cells for electric scooters from March."
ARTICLE_URL = "https://example.com/news/battery-plant"


def build_item(extra="", **overrides):
    """An override of None omits the element."""
    elements = {
        "title": TITLE,
        "link": ARTICLE_URL,
        "pubDate": format_datetime(PUBLISHED_AT),
        "description": EXCERPT,
    } | overrides
    children = [f"<{tag}>{value}</{tag}>" for tag, value in elements.items() if value is not None]
    return f"<item>{''.join(children)}{extra}</item>"


def build_rss(*children, doctype="", encoding="utf-8"):
    return (
        f'<?xml version="1.0" encoding="{encoding}"?>\n{doctype}\n'
        '<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"'
        ' xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:media="http://search.yahoo.com/mrss/"'
        ' xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"'
        ' xmlns:podcast="https://podcastindex.org/namespace/1.0">'
        f"<channel><title>Deccan Ledger</title>{''.join(children)}</channel></rss>"
    ).encode(encoding)


def build_report(title=TITLE, text="", *, age_hours=1, **overrides):
    fields = {
        "url": f"https://example.com/news/{crc32(repr((title, text, overrides)).encode())}",
        "title": title,
        "text": text,
        "source_name": "Deccan Ledger",
        "published_at": NOW - timedelta(hours=age_hours),
    }
    return Article(**fields | overrides)
