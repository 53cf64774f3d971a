from datetime import date, time

import pytest

from firstchai.clock import combine_ist
from firstchai.editions.enums import EditionStatus
from firstchai.editions.models import Edition
from firstchai.quizzes.models import Quiz, get_quiz_id
from tests.clock import NOW, TODAY, YESTERDAY
from tests.factories.attempts import create_daily_quizzes, get_profile, play_quizzes
from tests.factories.users import create_device_headers

HEADERS = create_device_headers()


@pytest.fixture
def play_dates(client, clock):
    return lambda quiz_dates, score=4: play_quizzes(client, clock, HEADERS, quiz_dates, score)


@pytest.mark.parametrize(
    ("day_count", "expected_badges"), [(6, []), (7, ["streak_7"]), (8, []), (30, ["streak_30"])]
)
def test_streak_earns_each_badge_once(session, play_dates, day_count, expected_badges):
    result = play_dates(create_daily_quizzes(session, day_count))

    assert result["streak"] == {"current": day_count, "best": day_count}
    assert result["newBadges"] == expected_badges


def test_missed_quiz_resets_the_streak_and_keeps_the_best(session, play_dates):
    quiz_dates = create_daily_quizzes(session, 5)

    assert play_dates([*quiz_dates[:3], TODAY])["streak"] == {"current": 1, "best": 3}


def test_streak_continues_over_the_year_end(session, play_dates):
    quiz_dates = create_daily_quizzes(session, 2, last_date=date(2027, 1, 1))

    assert play_dates(quiz_dates)["streak"]["current"] == 2


def test_day_without_a_quiz_keeps_the_streak(session, play_dates):
    first_date, _, _ = create_daily_quizzes(session, 3)
    session.delete(session.get(Quiz, get_quiz_id(YESTERDAY)))
    session.commit()

    assert play_dates([first_date, TODAY])["streak"]["current"] == 2


@pytest.mark.parametrize(
    ("model", "key", "attribute", "value"),
    [
        (Edition, YESTERDAY, "status", EditionStatus.DRAFT),
        (Edition, YESTERDAY, "published_at", NOW),
        (Quiz, get_quiz_id(YESTERDAY), "created_at", NOW),
    ],
)
def test_quiz_unavailable_on_its_date_keeps_the_streak(
    session, play_dates, model, key, attribute, value
):
    first_date, _, _ = create_daily_quizzes(session, 3)
    setattr(session.get(model, key), attribute, value)
    session.commit()

    assert play_dates([first_date, TODAY])["streak"]["current"] == 2


@pytest.mark.parametrize(("ist_time", "expected"), [(time(23, 58, 59), 1), (time(23, 59), 0)])
def test_streak_lapses_at_the_deadline(client, session, clock, play_dates, ist_time, expected):
    create_daily_quizzes(session, 2)
    play_dates([YESTERDAY])

    clock.now = combine_ist(TODAY, ist_time)

    assert get_profile(client, HEADERS)["streak"] == {"current": expected, "best": 1}


def test_score_of_5_earns_perfect_5(session, play_dates):
    result = play_dates(create_daily_quizzes(session), score=5)

    assert result["newBadges"] == ["first_quiz", "perfect_5"]


def test_seven_perfect_scores_earn_perfect_week(session, play_dates):
    result = play_dates(create_daily_quizzes(session, 7), score=5)

    assert result["newBadges"] == ["streak_7", "perfect_week"]


def test_lower_score_restarts_the_perfect_run(client, session, play_dates):
    quiz_dates = create_daily_quizzes(session, 4)
    for quiz_date, score in zip(quiz_dates, [5, 4, 5, 5], strict=True):
        play_dates([quiz_date], score)

    assert get_profile(client, HEADERS)["perfectRun"] == 2


def test_missed_quiz_restarts_the_perfect_run(client, session, play_dates):
    quiz_dates = create_daily_quizzes(session, 8)

    assert play_dates([*quiz_dates[:6], TODAY], score=5)["newBadges"] == []
    assert get_profile(client, HEADERS)["perfectRun"] == 1
