from datetime import timedelta

import pytest

from firstchai.pipeline.feeds.health import check_feeds
from firstchai.pipeline.feeds.polling import FeedResult
from tests.clock import NOW
from tests.factories.feeds import build_item, build_rss


def build_feed(*item_ages_in_days):
    return build_rss(*(build_item(pubDate=NOW - timedelta(days=age)) for age in item_ages_in_days))


@pytest.mark.parametrize(
    ("age_days", "error"), [(7, None), (8, "stale: the newest item is 8 days old")]
)
def test_news_feed_is_stale_after_7_days(runtime, feed_server, age_days, error):
    feed_server.add_news_feed("ledger", build_feed(90, age_days))

    assert check_feeds(runtime) == [FeedResult("ledger", error, NOW - timedelta(days=age_days))]


@pytest.mark.parametrize(
    ("age_days", "error"), [(60, None), (61, "stale: the newest item is 61 days old")]
)
def test_voices_feed_is_stale_after_60_days(runtime, feed_server, age_days, error):
    feed_server.add_voices_feed("essays", build_feed(age_days))

    assert check_feeds(runtime)[0].error == error


def test_future_item_does_not_hide_staleness(runtime, feed_server):
    feed_server.add_news_feed("ledger", build_feed(-1, 90))

    assert check_feeds(runtime)[0].error == "stale: the newest item is 90 days old"


def test_empty_feed_is_stale(runtime, feed_server):
    feed_server.add_news_feed("ledger", build_feed())

    assert check_feeds(runtime)[0].error == "stale: no item has a readable date in the past"


def test_failing_feed_is_reported(runtime, feed_server):
    feed_server.add_news_feed("ledger", status_code=403)

    assert check_feeds(runtime) == [FeedResult("ledger", "HTTP status 403", None)]


def test_check_does_not_use_the_database(runtime, feed_server, executed_statements):
    feed_server.add_news_feed("ledger", build_feed(1))

    check_feeds(runtime)

    assert executed_statements == []
