"""Finds feeds that fail or have gone stale. An abandoned feed often still answers 200."""

from datetime import datetime, timedelta

from firstchai.pipeline.feeds.catalogue import Feed, NewsFeed, load_catalogue
from firstchai.pipeline.feeds.fetching import fetch_feeds
from firstchai.pipeline.feeds.polling import FeedResult
from firstchai.runtime import Runtime

MAX_NEWS_ITEM_AGE = timedelta(days=7)
MAX_VOICES_ITEM_AGE = timedelta(days=60)


def check_feeds(runtime: Runtime) -> list[FeedResult]:
    """Fetch every news and Voices feed and store nothing. Staleness is reported as an error."""
    feeds = load_catalogue(runtime.settings).list_feeds()
    fetched_feeds = fetch_feeds(runtime.settings, feeds)
    now = runtime.clock.get_now()
    results = []
    for feed, fetched in zip(feeds, fetched_feeds, strict=True):
        newest_item_at = fetched.find_newest_date(now)
        error = fetched.error or _describe_staleness(feed, newest_item_at, now)
        results.append(FeedResult(feed.name, error, newest_item_at))
    return results


def _describe_staleness(feed: Feed, newest_item_at: datetime | None, now: datetime) -> str | None:
    if newest_item_at is None:
        return "stale: no item has a readable date in the past"
    age = now - newest_item_at
    max_age = MAX_NEWS_ITEM_AGE if isinstance(feed, NewsFeed) else MAX_VOICES_ITEM_AGE
    return f"stale: the newest item is {age.days} days old" if age > max_age else None
