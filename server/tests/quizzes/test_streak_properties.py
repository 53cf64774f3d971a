"""Compares the server with a reference model, over random calendars that cross a year end.

The model is a string with one character per published quiz: the score, or "-" if it was missed.
"""

import random
from datetime import UTC, date, time, timedelta

import pytest

from firstchai.clock import combine_ist
from firstchai.quizzes.voiding import void_question
from tests.factories.attempts import (
    create_daily_quizzes,
    get_badge_types,
    get_profile,
    post_attempt,
)
from tests.factories.users import create_device_headers

FIRST_DATE = date(2026, 12, 10)
DAY_COUNT = 45
SECONDS_BEFORE_DEADLINE = 24 * 60 * 60 - 60


def compute_expected_progress(history):
    streak_lengths = [len(streak) for streak in history.split("-")]
    is_earned = {
        "first_quiz": max(streak_lengths) >= 1,
        "streak_7": max(streak_lengths) >= 7,
        "streak_30": max(streak_lengths) >= 30,
        "perfect_5": "5" in history,
        "perfect_week": "5" * 7 in history,
    }
    return (
        {"current": streak_lengths[-1], "best": max(streak_lengths)},
        min(len(history) - len(history.rstrip("5")), 7),
        {badge for badge in is_earned if is_earned[badge]},
    )


@pytest.mark.parametrize("seed", range(8))
def test_progress_matches_the_reference_model(client, session, clock, seed):
    generator = random.Random(seed)
    miss_probability = seed * 0.03
    headers = create_device_headers()
    results = {}

    for offset in range(DAY_COUNT):
        today = FIRST_DATE + timedelta(days=offset)
        midnight = combine_ist(today, time.min).astimezone(UTC)
        clock.now = midnight + timedelta(seconds=generator.randrange(SECONDS_BEFORE_DEADLINE))
        if generator.random() < 0.85:
            create_daily_quizzes(session, last_date=today)
            results[today] = "-"
            if generator.random() >= miss_probability:
                results[today] = generator.choice("45555")
                post_attempt(client, headers, today, int(results[today])).raise_for_status()

        clock.now = midnight + timedelta(seconds=SECONDS_BEFORE_DEADLINE)
        if results and generator.random() < 0.4:
            quiz_date = generator.choice(list(results)[-7:])
            post_attempt(client, headers, quiz_date, score=5).raise_for_status()
            void_question(session, question_id=f"quiz-{quiz_date}-5", now=clock.now)
            session.commit()
            results[quiz_date] = results[quiz_date].replace("4", "5")

        history = "".join(results.values())
        profile = get_profile(client, headers)
        actual = (profile["streak"], profile["perfectRun"], get_badge_types(client, headers))
        assert actual == compute_expected_progress(history), history
