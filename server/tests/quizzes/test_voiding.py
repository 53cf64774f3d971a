from functools import partial

import pytest
from sqlalchemy import select

from firstchai.quizzes.models import Attempt
from firstchai.quizzes.voiding import void_question
from tests.clock import TODAY, YESTERDAY, wait_until
from tests.concurrency import run_concurrently
from tests.factories.attempts import (
    create_daily_quizzes,
    get_badge_types,
    play_quizzes,
    post_attempt,
)
from tests.factories.users import create_device_headers

HEADERS = create_device_headers()


@pytest.fixture(autouse=True)
def quiz_dates(session):
    return create_daily_quizzes(session, 8)


def void_last_question(runtime, quiz_date=TODAY):
    with runtime.begin_transaction() as session:
        void_question(session, question_id=f"quiz-{quiz_date}-5", now=runtime.clock.get_now())


def list_scores(session):
    return session.scalars(select(Attempt.score)).all()


@pytest.mark.parametrize(("score", "expected_score"), [(0, 1), (4, 5), (5, 5)])
def test_stored_attempt_gains_the_point_if_it_lacked_it(
    client, session, runtime, score, expected_score
):
    post_attempt(client, HEADERS, score=score)

    void_last_question(runtime)

    assert list_scores(session) == [expected_score]


def test_later_attempt_gains_the_point(client, runtime):
    void_last_question(runtime)

    assert post_attempt(client, HEADERS, score=2).json()["score"] == 3


def test_second_void_changes_nothing(client, session, runtime):
    post_attempt(client, HEADERS, score=2)

    run_concurrently([partial(void_last_question, runtime)] * 2)

    assert list_scores(session) == [3]


def test_other_quizzes_keep_their_scores(client, session, runtime):
    post_attempt(client, HEADERS, YESTERDAY, score=2)

    void_last_question(runtime)

    assert list_scores(session) == [2]


def test_rescored_counted_attempt_earns_perfect_5(client, runtime):
    post_attempt(client, HEADERS, score=4)

    void_last_question(runtime)

    assert get_badge_types(client, HEADERS) == {"first_quiz", "perfect_5"}


def test_rescored_practice_attempt_earns_no_badge(client, runtime):
    post_attempt(client, HEADERS, YESTERDAY, score=4)

    void_last_question(runtime, YESTERDAY)

    assert get_badge_types(client, HEADERS) == set()


@pytest.mark.parametrize(("missed_index", "is_expected"), [(0, True), (3, False)])
def test_rescoring_earns_perfect_week_only_within_one_streak(
    client, clock, runtime, quiz_dates, missed_index, is_expected
):
    del quiz_dates[missed_index]
    for quiz_date in quiz_dates:
        play_quizzes(client, clock, HEADERS, [quiz_date], 4 if quiz_date == YESTERDAY else 5)

    void_last_question(runtime, YESTERDAY)

    assert ("perfect_week" in get_badge_types(client, HEADERS)) is is_expected


def test_void_invalidates_the_cached_quiz(client, runtime):
    def list_void_flags():
        quiz = client.get("/quizzes/quiz-2027-01-08").json()
        return [question["isVoid"] for question in quiz["questions"]]

    assert list_void_flags() == [False] * 5

    void_last_question(runtime)

    wait_until(lambda: list_void_flags() == [False] * 4 + [True])


def test_attempts_concurrent_with_the_void_all_gain_the_point(client, session, runtime):
    calls = [partial(post_attempt, client, create_device_headers(), score=2) for _ in range(40)]

    def void_after_first_attempt():
        wait_until(lambda: list_scores(session))
        void_question(session, question_id="quiz-2027-01-08-5", now=runtime.clock.get_now())
        session.commit()

    run_concurrently([*calls, void_after_first_attempt])

    assert list_scores(session) == [3] * 40
