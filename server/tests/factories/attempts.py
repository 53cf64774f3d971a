from datetime import time, timedelta
from uuid import uuid4

from firstchai.clock import combine_ist
from firstchai.quizzes.models import OPTION_COUNT, get_quiz_id
from tests.clock import TODAY
from tests.factories.editions import CORRECT_ANSWERS, create_edition, create_quiz


def create_daily_quizzes(session, day_count=1, last_date=TODAY):
    """Publish a quiz on day_count consecutive dates, and return the dates, oldest first."""
    quiz_dates = [last_date - timedelta(days=offset) for offset in reversed(range(day_count))]
    for quiz_date in quiz_dates:
        create_quiz(session, create_edition(session, quiz_date))
    return quiz_dates


def build_answers(score):
    """The first score answers are correct."""
    return [
        answer if index < score else (answer + 1) % OPTION_COUNT
        for index, answer in enumerate(CORRECT_ANSWERS)
    ]


def post_attempt(client, headers, quiz_date=TODAY, score=4, **overrides):
    body = {
        "id": str(uuid4()),
        "quizId": get_quiz_id(quiz_date),
        "answers": build_answers(score),
        "durationMs": 41_000,
    }
    return client.post("/attempts", headers=headers, json=body | overrides)


def play_quizzes(client, clock, headers, quiz_dates, score=4):
    """Play each quiz at noon on its date, and return the last result. The clock stays there."""
    for quiz_date in quiz_dates:
        clock.now = combine_ist(quiz_date, time(12))
        result = post_attempt(client, headers, quiz_date, score).raise_for_status().json()
    return result


def get_profile(client, headers):
    return client.get("/users/me", headers=headers).raise_for_status().json()


def get_badge_types(client, headers):
    return {badge["type"] for badge in get_profile(client, headers)["badges"]}
