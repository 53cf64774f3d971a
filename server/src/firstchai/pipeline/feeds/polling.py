"""Polls the news feeds, and stores their articles and each feed's state."""

from dataclasses import dataclass
from datetime import datetime

import structlog
from sqlalchemy.orm import Session

from firstchai.pipeline.article import Article
from firstchai.pipeline.feeds.catalogue import NewsFeed, load_catalogue
from firstchai.pipeline.feeds.fetching import FetchedFeed, fetch_feeds
from firstchai.pipeline.feeds.models import FeedState
from firstchai.pipeline.feeds.store import (
    RETENTION_PERIOD,
    load_feed_states,
    save_articles,
    save_feed_state,
)
from firstchai.pipeline.feeds.urls import remove_tracking
from firstchai.runtime import Runtime

MIN_TEXT_LENGTH = 40
"""An item with less text than this, not counting a repeated title, is only a headline."""

logger = structlog.get_logger()


@dataclass(frozen=True)
class FeedResult:
    name: str
    error: str | None
    newest_item_at: datetime | None


def poll_feeds(runtime: Runtime) -> list[FeedResult]:
    """Return one result for each news feed. Only a bad catalogue raises, as CatalogueError."""
    feeds = load_catalogue(runtime.settings).news
    with runtime.begin_transaction() as session:
        states_by_url = load_feed_states(session)
    fetched_feeds = fetch_feeds(runtime.settings, feeds, states_by_url)
    now = runtime.clock.get_now()

    results = []
    for feed, fetched in zip(feeds, fetched_feeds, strict=True):
        if fetched.error:
            logger.warning("feed_poll_failed", feed_name=feed.name, error=fetched.error)
        with runtime.begin_transaction() as session:
            save_articles(session, articles=_build_articles(feed, fetched, now))
            state = _save_state(session, feed, fetched, now)
        results.append(FeedResult(feed.name, state.last_error, state.newest_item_at))
    return results


def _build_articles(feed: NewsFeed, fetched: FetchedFeed, now: datetime) -> list[Article]:
    return [
        Article(
            url=remove_tracking(item.url),
            title=item.title,
            text=item.text,
            source_name=feed.publisher,
            published_at=item.published_at,
            section_hint=feed.section,
            region_hint=feed.region,
        )
        for item in fetched.items
        if item.published_at
        and now - RETENTION_PERIOD <= item.published_at <= now
        and len(item.text.removeprefix(item.title)) >= MIN_TEXT_LENGTH
    ]


def _save_state(session: Session, feed: NewsFeed, fetched: FetchedFeed, now: datetime) -> FeedState:
    if fetched.error or fetched.is_unchanged:
        return save_feed_state(session, url=feed.url, polled_at=now, last_error=fetched.error)
    # A 304 response would hide an item that was skipped because the publisher's clock is ahead.
    has_future_item = any(date > now for date in fetched.list_item_dates())
    return save_feed_state(
        session,
        url=feed.url,
        polled_at=now,
        last_error=None,
        newest_item_at=fetched.find_newest_date(now),
        etag=None if has_future_item else fetched.etag,
        last_modified=None if has_future_item else fetched.last_modified,
    )
