from dataclasses import replace
from datetime import time, timedelta

import pytest
from sqlalchemy import delete

from firstchai.audio.service import find_episode
from firstchai.clock import combine_ist
from firstchai.editions.enums import MarketIndex
from firstchai.editions.models import Edition
from firstchai.editions.service import get_published_edition
from firstchai.pipeline.audio.episode import ensure_episode
from firstchai.quizzes.models import Quiz, get_quiz_id
from firstchai_dev.model_stand_ins import serve_missing_models
from firstchai_dev.samples.news_days import get_news_day
from firstchai_dev.seeding.editions import build_sample_edition
from tests.clock import TODAY, YESTERDAY


@pytest.fixture
def runtime(runtime):
    with serve_missing_models(runtime.settings) as setting_values:
        yield replace(runtime, settings=runtime.settings.model_copy(update=setting_values))


def build_and_load_edition(runtime, session, edition_date):
    build_sample_edition(runtime, edition_date=edition_date)
    return get_published_edition(session, edition_date=edition_date)


def test_nine_consecutive_days_each_publish_prepared_stories_and_a_quiz(runtime, session):
    for day_offset in range(-8, 1):
        edition = build_and_load_edition(runtime, session, TODAY + timedelta(days=day_offset))

        assert {
            (story.section_id, story.headline, len(story.other_sources))
            for story in edition.list_stories()
        } == {
            (article.section, article.story.headline, 1 if article.second_report else 0)
            for article in get_news_day(edition.id).articles
        }
        assert len(session.get_one(Quiz, get_quiz_id(edition.id)).questions) == 5


def test_edition_has_all_five_closes(runtime, session):
    edition = build_and_load_edition(runtime, session, TODAY)

    assert [close.index for close in edition.list_market_closes()] == list(MarketIndex)


def test_monday_edition_has_reasons_for_friday_movers(runtime, session):
    edition = build_and_load_edition(runtime, session, TODAY - timedelta(days=4))

    assert len([mover for mover in edition.movers if mover.source_url]) == 10


def test_past_edition_is_published_on_its_own_morning(runtime, session):
    edition = build_and_load_edition(runtime, session, YESTERDAY)

    assert edition.published_at == combine_ist(YESTERDAY, time(6))


def test_edition_built_at_midnight_has_twelve_stories(runtime, session, clock):
    clock.now = combine_ist(TODAY, time(0))

    assert len(build_and_load_edition(runtime, session, TODAY).list_stories()) == 12


def test_edition_ignores_stored_articles_of_an_unpublished_day(runtime, session):
    build_sample_edition(runtime, edition_date=YESTERDAY)
    session.execute(delete(Edition))
    session.commit()

    edition = build_and_load_edition(runtime, session, TODAY)

    assert {story.headline for story in edition.list_stories()} == {
        article.story.headline for article in get_news_day(TODAY).articles
    }


def test_episode_lasts_six_to_eight_minutes(runtime, session):
    build_sample_edition(runtime, edition_date=TODAY)

    ensure_episode(runtime, edition_date=TODAY)

    assert 6 * 60 <= find_episode(session, edition_date=TODAY).duration_sec <= 8 * 60
