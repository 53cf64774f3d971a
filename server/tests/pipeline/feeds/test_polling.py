import threading
from datetime import timedelta

import pytest
from fastapi import Response

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Article, Region
from firstchai.pipeline.feeds.polling import FeedResult, poll_feeds
from firstchai.pipeline.feeds.store import list_articles
from tests.clock import NOW
from tests.factories.feeds import ARTICLE_URL, EXCERPT, PUBLISHED_AT, TITLE, build_item, build_rss

FEED = build_rss(build_item())
FUTURE_ITEM = build_item(pubDate=NOW + timedelta(minutes=1))


def list_all_articles(session):
    year = timedelta(days=365)
    return list_articles(session, since=NOW - year, until=NOW + year)


def test_item_is_stored_with_the_catalogue_fields(runtime, session, feed_server):
    feed_server.add_news_feed("wire", FEED, publisher="Wire", section="ai_tech", region="world")

    poll_feeds(runtime)

    assert list_all_articles(session) == [
        Article(ARTICLE_URL, TITLE, EXCERPT, "Wire", PUBLISHED_AT, SectionId.AI_TECH, Region.WORLD)
    ]


@pytest.mark.parametrize(
    "item",
    [
        pytest.param(build_item(pubDate=None), id="undated"),
        pytest.param(FUTURE_ITEM, id="future"),
        pytest.param(build_item(pubDate=NOW - timedelta(days=15)), id="expired"),
        pytest.param(build_item(description=None), id="headline_only"),
        pytest.param(build_item(description=f"{TITLE}. Read more here"), id="repeated_headline"),
    ],
)
def test_item_that_is_not_news_is_not_stored(runtime, session, feed_server, item):
    feed_server.add_news_feed("ledger", build_rss(item))

    assert poll_feeds(runtime)[0].error is None
    assert list_all_articles(session) == []


def test_date_without_a_zone_uses_the_timezone_of_the_feed(runtime, feed_server):
    content = build_rss(build_item(pubDate="2027-01-08 00:42"))
    feed_server.add_news_feed("ledger", content, timezone="Europe/London")

    assert poll_feeds(runtime)[0].newest_item_at == PUBLISHED_AT


def test_failing_feeds_do_not_stop_the_others(runtime, feed_server):
    feed_server.add_news_feed("down", status_code=503)
    feed_server.add_news_feed("blocked", b"<html>Access denied</html>")
    feed_server.add_news_feed("loop", status_code=302, headers={"Location": "/loop"})
    feed_server.add_news_feed("ledger", FEED)

    assert poll_feeds(runtime) == [
        FeedResult("down", "HTTP status 503", None),
        FeedResult("blocked", "expected an RSS or Atom feed, found an HTML page", None),
        FeedResult("loop", "more than 5 redirects", None),
        FeedResult("ledger", None, PUBLISHED_AT),
    ]


def test_feeds_are_fetched_concurrently(runtime, feed_server):
    feed_server.request_barrier = threading.Barrier(3, timeout=10)
    for name in ("first", "second", "third"):
        feed_server.add_news_feed(name, FEED)

    assert [result.error for result in poll_feeds(runtime)] == [None, None, None]


def test_voices_feeds_are_not_polled(runtime, feed_server):
    feed_server.add_voices_feed("essays", FEED)

    assert (poll_feeds(runtime), feed_server.requests) == ([], [])


def test_second_poll_is_conditional(runtime, feed_server):
    headers = {"ETag": '"v1"', "Last-Modified": "Fri, 08 Jan 2027 00:42:00 GMT"}
    feed_server.add_news_feed("ledger", FEED, headers=headers)

    poll_feeds(runtime)
    poll_feeds(runtime)

    assert feed_server.requests[1].headers["If-None-Match"] == headers["ETag"]
    assert feed_server.requests[1].headers["If-Modified-Since"] == headers["Last-Modified"]


@pytest.mark.parametrize(
    ("content", "etag"),
    [(build_rss(FUTURE_ITEM), '"v1"'), (FEED, '"é"')],
    ids=["future_item", "non_ascii_etag"],
)
def test_unusable_etag_is_not_sent_back(runtime, feed_server, content, etag):
    feed_server.add_news_feed("ledger", content, headers={"ETag": etag})

    poll_feeds(runtime)
    poll_feeds(runtime)

    assert "If-None-Match" not in feed_server.requests[1].headers


@pytest.mark.parametrize(("status_code", "error"), [(304, None), (500, "HTTP status 500")])
def test_poll_without_content_keeps_the_newest_item_date(runtime, feed_server, status_code, error):
    feed_server.add_news_feed("ledger", FEED, headers={"ETag": '"v1"'})
    poll_feeds(runtime)
    feed_server.responses["ledger"] = Response(status_code=status_code)

    assert poll_feeds(runtime) == [FeedResult("ledger", error, PUBLISHED_AT)]


def test_successful_poll_clears_the_error(runtime, feed_server):
    feed_server.add_news_feed("ledger", status_code=500)
    poll_feeds(runtime)
    feed_server.responses["ledger"] = Response(FEED)

    assert poll_feeds(runtime)[0].error is None


def test_links_that_differ_only_in_tracking_are_stored_once(runtime, session, feed_server):
    tracked_item = build_item(link=f"{ARTICLE_URL}?utm_source=rss#top")
    feed_server.add_news_feed("ledger", build_rss(build_item(), tracked_item))

    poll_feeds(runtime)

    assert [article.url for article in list_all_articles(session)] == [ARTICLE_URL]


@pytest.mark.parametrize("item_count", [1, 200])
def test_statement_count_is_constant(runtime, feed_server, executed_statements, item_count):
    items = (build_item(link=f"{ARTICLE_URL}-{index}") for index in range(item_count))
    feed_server.add_news_feed("ledger", build_rss(*items))

    poll_feeds(runtime)

    assert len(executed_statements) == 3
