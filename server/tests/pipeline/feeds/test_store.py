from dataclasses import replace
from datetime import timedelta

from firstchai.editions.enums import SectionId
from firstchai.pipeline.feeds.store import (
    list_articles,
    load_feed_states,
    prune_feed_data,
    save_articles,
    save_feed_state,
)
from tests.clock import NOW
from tests.factories.feeds import build_report

LAST_MONTH = NOW - timedelta(days=30)


def test_list_articles_returns_the_inclusive_range_newest_first(session):
    save_articles(
        session, articles=[build_report(f"{age} h", age_hours=age) for age in (4, 3, 2, 1)]
    )

    articles = list_articles(
        session, since=NOW - timedelta(hours=3), until=NOW - timedelta(hours=2)
    )

    assert [article.title for article in articles] == ["2 h", "3 h"]


def test_saving_again_applies_edits(session):
    original = build_report(text="The plant cost ₹900 crore.")
    edited = replace(original, title="Corrected title", text="The plant cost ₹90 crore.")

    save_articles(session, articles=[original])
    save_articles(session, articles=[edited])

    assert list_articles(session, since=LAST_MONTH, until=NOW) == [edited]


def test_general_feed_does_not_erase_the_section_hint(session):
    article = build_report(section_hint=SectionId.STOCK_MARKET)

    save_articles(session, articles=[article])
    save_articles(session, articles=[replace(article, section_hint=None)])

    assert list_articles(session, since=LAST_MONTH, until=NOW) == [article]


def test_prune_deletes_articles_older_than_14_days(session):
    retained = build_report("Retained", age_hours=14 * 24)
    save_articles(session, articles=[retained, build_report("Expired", age_hours=14 * 24 + 1)])

    prune_feed_data(session, now=NOW)

    assert list_articles(session, since=LAST_MONTH, until=NOW) == [retained]


def test_prune_deletes_the_state_of_a_feed_that_is_no_longer_polled(session):
    save_feed_state(session, url="https://example.com/current", polled_at=NOW)
    save_feed_state(session, url="https://example.com/removed", polled_at=LAST_MONTH)

    prune_feed_data(session, now=NOW)

    assert list(load_feed_states(session)) == ["https://example.com/current"]
