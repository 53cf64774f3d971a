from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update
from sqlalchemy.exc import IntegrityError

from firstchai.editions.enums import EditionStatus
from firstchai.editions.models import Edition
from firstchai.quizzes.models import Attempt
from tests.clock import TODAY, YESTERDAY
from tests.concurrency import run_concurrently
from tests.factories.attempts import create_daily_quizzes, get_badge_types, post_attempt
from tests.factories.users import create_device_headers

HEADERS = create_device_headers()
ATTEMPT_ID = str(uuid4())
FIRST_RESULT = {
    "id": ATTEMPT_ID,
    "score": 4,
    "counted": True,
    "streak": {"current": 1, "best": 1},
    "newBadges": ["first_quiz"],
}


@pytest.fixture(autouse=True)
def quiz_dates(session):
    return create_daily_quizzes(session, 2)


def test_first_attempt_counts_and_earns_first_quiz(client):
    assert post_attempt(client, HEADERS, id=ATTEMPT_ID).json() == FIRST_RESULT


def test_replay_is_scored_but_not_counted(client):
    post_attempt(client, HEADERS)

    result = post_attempt(client, HEADERS, score=5, id=ATTEMPT_ID).json()

    assert result == FIRST_RESULT | {"score": 5, "counted": False, "newBadges": []}


def test_archive_quiz_earns_no_streak_or_badge(client):
    result = post_attempt(client, HEADERS, YESTERDAY, score=5).json()

    assert (result["counted"], result["streak"]["best"], result["newBadges"]) == (False, 0, [])


@pytest.mark.parametrize(
    ("now", "expected_counted"),
    [
        ("2027-01-07T23:59:59+05:30", False),
        ("2027-01-08T00:00:00+05:30", True),
        ("2027-01-07T18:30:00Z", True),
        ("2027-01-08T23:58:59.999999+05:30", True),
        ("2027-01-08T23:59:00+05:30", False),
        ("2027-01-08T18:30:00Z", False),
    ],
)
def test_attempt_counts_from_midnight_until_2359_ist(client, clock, now, expected_counted):
    clock.now = datetime.fromisoformat(now)

    assert post_attempt(client, HEADERS).json()["counted"] is expected_counted


def test_resend_after_the_deadline_returns_the_original_result(client, clock):
    post_attempt(client, HEADERS, id=ATTEMPT_ID)
    clock.now += timedelta(days=3)

    assert post_attempt(client, HEADERS, id=ATTEMPT_ID).json() == FIRST_RESULT


def test_resend_with_other_answers_returns_the_original_result(client):
    post_attempt(client, HEADERS, id=ATTEMPT_ID)

    assert post_attempt(client, HEADERS, score=5, id=ATTEMPT_ID).json() == FIRST_RESULT


def test_id_reused_for_another_quiz_awards_no_badge(client):
    post_attempt(client, HEADERS, YESTERDAY, id=ATTEMPT_ID)

    post_attempt(client, HEADERS, TODAY, id=ATTEMPT_ID)

    assert get_badge_types(client, HEADERS) == set()


def test_attempt_ids_are_scoped_to_their_user(client):
    post_attempt(client, create_device_headers(), score=1, id=ATTEMPT_ID)

    assert post_attempt(client, HEADERS, id=ATTEMPT_ID).json() == FIRST_RESULT


def test_50_concurrent_attempts_count_once(client):
    responses = run_concurrently([partial(post_attempt, client, HEADERS)] * 50)

    assert sorted(response.json()["counted"] for response in responses) == [False] * 49 + [True]


def test_50_concurrent_resends_share_one_result(client, session):
    responses = run_concurrently([partial(post_attempt, client, HEADERS, id=ATTEMPT_ID)] * 50)

    assert [response.json() for response in responses] == [FIRST_RESULT] * 50
    assert session.scalar(select(func.count(Attempt.id))) == 1


@pytest.mark.parametrize(
    ("duration_ms", "expected_ms"), [(-5, 2_000), (0, 2_000), (41_000, 41_000), (10**30, 3_600_000)]
)
def test_duration_is_clamped(client, session, duration_ms, expected_ms):
    post_attempt(client, HEADERS, durationMs=duration_ms)

    assert session.scalar(select(Attempt.duration_ms)) == expected_ms


@pytest.mark.parametrize("answers", [[0] * 4, [0] * 6, [4] * 5, [-1] * 5, [True] * 5, [None] * 5])
def test_malformed_answers_are_refused(client, answers):
    assert post_attempt(client, HEADERS, answers=answers).json()["code"] == "INVALID_REQUEST"


def test_attempt_at_a_draft_quiz_is_404(client, session):
    session.get(Edition, TODAY).status = EditionStatus.DRAFT
    session.commit()

    assert post_attempt(client, HEADERS).json()["code"] == "QUIZ_NOT_FOUND"


@pytest.mark.parametrize(
    ("quiz_date", "constraint_name"),
    [(TODAY, "ix_attempts_user_id_quiz_date"), (YESTERDAY, "counted_before_deadline")],
)
def test_database_refuses_to_count_a_practice_attempt(client, session, quiz_date, constraint_name):
    post_attempt(client, HEADERS)
    post_attempt(client, HEADERS, quiz_date)

    with pytest.raises(IntegrityError, match=constraint_name):
        session.execute(update(Attempt).values(counted=True))
