"""Downloads and parses feeds concurrently. Nothing here touches the database."""

from collections.abc import Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus

import httpx2

from firstchai.pipeline.download import Download, DownloadError, create_source_client, download_url
from firstchai.pipeline.feeds.catalogue import Feed
from firstchai.pipeline.feeds.document import FeedFormatError
from firstchai.pipeline.feeds.models import FeedState
from firstchai.pipeline.feeds.parser import FeedItem, parse_feed
from firstchai.settings import Settings

MAX_CONCURRENT_REQUESTS = 16


@dataclass(frozen=True)
class FetchedFeed:
    items: Sequence[FeedItem] = ()
    error: str | None = None
    is_unchanged: bool = False
    etag: str | None = None
    last_modified: str | None = None

    def list_item_dates(self) -> list[datetime]:
        return [item.published_at for item in self.items if item.published_at]

    def find_newest_date(self, now: datetime) -> datetime | None:
        """Future dates are ignored: one would make a dead feed look current."""
        return max((date for date in self.list_item_dates() if date <= now), default=None)


def fetch_feeds(
    settings: Settings, feeds: Sequence[Feed], states_by_url: Mapping[str, FeedState] | None = None
) -> list[FetchedFeed]:
    """Return one result for each feed, in order. A feed with a state is fetched conditionally."""
    states = states_by_url or {}
    with (
        create_source_client(settings) as client,
        ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS) as executor,
    ):
        return list(
            executor.map(lambda feed: _fetch_feed(client, feed, states.get(feed.url)), feeds)
        )


def _fetch_feed(client: httpx2.Client, feed: Feed, state: FeedState | None) -> FetchedFeed:
    headers = _build_conditional_headers(state) if state else {}
    try:
        download = download_url(client, feed.url, headers=headers)
        if headers and download.status_code == HTTPStatus.NOT_MODIFIED:
            return FetchedFeed(is_unchanged=True)
        if download.status_code != HTTPStatus.OK:
            return FetchedFeed(error=f"HTTP status {download.status_code}")
        items = parse_feed(download.content, timezone=feed.timezone, feed_url=download.url)
    except (DownloadError, FeedFormatError) as error:
        return FetchedFeed(error=str(error))
    return FetchedFeed(
        items=items,
        etag=_read_cache_validator(download, "ETag"),
        last_modified=_read_cache_validator(download, "Last-Modified"),
    )


def _build_conditional_headers(state: FeedState) -> dict[str, str]:
    headers = {"If-None-Match": state.etag, "If-Modified-Since": state.last_modified}
    return {name: value for name, value in headers.items() if value}


def _read_cache_validator(download: Download, header_name: str) -> str | None:
    """A value that cannot be sent back in a request header would fail every later poll."""
    value = download.headers.get(header_name)
    return value if value and value.isascii() and value.isprintable() else None
