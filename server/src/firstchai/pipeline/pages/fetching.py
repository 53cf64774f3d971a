"""Fetches URLs that a feed supplied. Every failure or refusal is a DownloadError."""

from functools import partial
from http import HTTPStatus

import trafilatura

from firstchai.pipeline.download import Download, DownloadError, create_source_client, download_url
from firstchai.pipeline.feeds.plain_text import normalise_lines
from firstchai.pipeline.pages.paywall import has_paywall
from firstchai.pipeline.pages.robots import check_robots_permission
from firstchai.runtime import Runtime

MAX_PAGE_BYTES = 5 * 1024 * 1024
MAX_PAGE_ELEMENT_COUNT = 30_000


def download_page(runtime: Runtime, url: str) -> Download:
    """Download a page or transcript, if robots.txt permits url and every redirect from it."""
    # Neither client is closed, because that would close the transport that other threads share.
    robots_client = create_source_client(runtime.settings, runtime.page_transport)
    page_client = create_source_client(runtime.settings, runtime.page_transport)
    page_client.event_hooks["request"].append(partial(check_robots_permission, robots_client))
    download = download_url(page_client, url, max_bytes=MAX_PAGE_BYTES)
    if download.status_code != HTTPStatus.OK:
        raise DownloadError(f"HTTP status {download.status_code}")
    return download


def fetch_page_text(runtime: Runtime, url: str) -> str:
    """Return the main text of a free HTML page, with one line for each paragraph."""
    download = download_page(runtime, url)
    content_type = download.headers.get("Content-Type", "text/html")
    if "html" not in content_type.lower():
        raise DownloadError(f"expected HTML, found Content-Type {content_type!r}")
    page = trafilatura.load_html(download.content)
    if page is None:
        raise DownloadError("the page is not readable HTML")
    if page.xpath("count(//*)") > MAX_PAGE_ELEMENT_COUNT:
        raise DownloadError(f"the page has more than {MAX_PAGE_ELEMENT_COUNT} elements")
    if has_paywall(page):
        raise DownloadError("the page is behind a paywall")
    text = trafilatura.extract(page, include_comments=False, favor_precision=True)
    if not text:
        raise DownloadError("the page has no article text")
    return normalise_lines(text)
