from datetime import date, time, timedelta

import pytest

from firstchai.clock import combine_ist
from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Candidate
from firstchai.pipeline.feeds.store import save_articles
from firstchai.pipeline.selection.candidates import select_candidates
from tests.clock import TODAY, YESTERDAY
from tests.factories.editions import create_edition
from tests.factories.feeds import build_report

MONDAY = date(2027, 1, 11)


def select_from(runtime, articles, edition_date=TODAY):
    with runtime.begin_transaction() as session:
        save_articles(session, articles=articles)
    return select_candidates(runtime, edition_date=edition_date)


def is_selected(runtime, article, edition_date=TODAY):
    return any(select_from(runtime, [article], edition_date).values())


def test_articles_become_one_candidate_for_each_news_event(runtime):
    model = build_report("Lipi Labs releases a language model for Tamil")
    dairy = build_report("Kaveri Foods buys a dairy for ₹400 crore")
    dairy_copy = build_report(
        "Kaveri Foods in Rs 400 cr dairy deal", source_name="Wire", age_hours=5
    )
    stock_tip = build_report("Stocks to buy before the budget")
    off_topic = build_report("Heavy rain closes schools")

    assert select_from(runtime, [model, dairy, dairy_copy, stock_tip, off_topic]) == {
        SectionId.AI_TECH: [Candidate(model)],
        SectionId.PRODUCT_BUSINESS: [Candidate(dairy, (dairy_copy,))],
        SectionId.STOCK_MARKET: [],
    }


@pytest.mark.parametrize(
    ("edition_date", "age_hours", "expected"),
    [
        (TODAY, -1, False),
        (TODAY, 36, True),
        (TODAY, 37, False),
        (MONDAY, 72, True),
        (MONDAY, 73, False),
    ],
)
def test_article_must_be_in_the_freshness_window(runtime, clock, edition_date, age_hours, expected):
    clock.now = combine_ist(edition_date, time(5, 30))
    article = build_report(published_at=clock.now - timedelta(hours=age_hours))

    assert is_selected(runtime, article, edition_date) is expected


@pytest.mark.parametrize(("offset_minutes", "expected"), [(-35 * 60, True), (-1, True), (0, False)])
def test_window_of_a_past_edition_ends_at_its_midnight(runtime, offset_minutes, expected):
    published_at = combine_ist(TODAY, time.min) + timedelta(minutes=offset_minutes)

    assert is_selected(runtime, build_report(published_at=published_at), YESTERDAY) is expected


def test_source_of_a_recent_story_is_not_selected(runtime, session):
    story = create_edition(session, YESTERDAY).get_sharpest_story()

    assert not is_selected(runtime, build_report(url=story.source_url))


def test_selection_runs_two_statements(runtime, session, executed_statements):
    for age_days in range(1, 4):
        create_edition(session, TODAY - timedelta(days=age_days))
    executed_statements.clear()

    select_candidates(runtime, edition_date=TODAY)

    assert len(executed_statements) == 2
