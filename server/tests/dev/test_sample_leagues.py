from datetime import timedelta

import pytest
from sqlalchemy import func, select

from firstchai.leagues.models import Membership
from firstchai.quizzes.models import Attempt
from firstchai_dev.seeding.attempts import seed_attempts
from firstchai_dev.seeding.leagues import get_member_device_id, seed_leagues
from tests.clock import TODAY
from tests.factories.attempts import create_daily_quizzes, get_profile
from tests.factories.leagues import get_ranking, post_join
from tests.factories.users import create_device_headers

QUIZ_DATES = [TODAY - timedelta(days=day_count) for day_count in range(8)]


@pytest.fixture(autouse=True)
def seeded_leagues(runtime, session):
    create_daily_quizzes(session, day_count=len(QUIZ_DATES))
    seed_leagues(runtime)
    seed_attempts(runtime, quiz_dates=QUIZ_DATES)


def count_rows(session):
    return [
        session.scalar(select(func.count()).select_from(model)) for model in (Membership, Attempt)
    ]


def test_half_of_open_league_has_played_today(client):
    headers = create_device_headers()
    league = post_join(client, headers, "K7MQ4X").json()

    entries = get_ranking(client, headers, league)["entries"]

    assert [entry["rank"] for entry in entries] == [1, 2, 3, 4, 5, 6, 7] + [None] * 8


def test_full_league_refuses_a_new_member(client):
    response = post_join(client, create_device_headers(), "FULL23")

    assert response.json()["code"] == "LEAGUE_FULL"


def test_owner_has_a_streak_of_every_past_day(client):
    profile = get_profile(client, {"X-Device-Id": get_member_device_id(0)})

    assert profile["streak"] == {"current": 7, "best": 7}


def test_repeated_seeding_adds_no_rows(runtime, session):
    expected = count_rows(session)

    seed_leagues(runtime)
    seed_attempts(runtime, quiz_dates=QUIZ_DATES)

    assert count_rows(session) == expected
