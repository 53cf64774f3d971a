"""Streaks and badges: a user's progress, and how a counted attempt advances it."""

from dataclasses import dataclass
from datetime import date, datetime
from itertools import takewhile
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Row, Time, bindparam, cast, exists, func, select
from sqlalchemy.orm import Session

from firstchai.clock import get_ist_date
from firstchai.editions.models import Edition
from firstchai.editions.service import IS_PUBLISHED
from firstchai.quizzes.models import (
    ATTEMPT_DEADLINE,
    QUESTION_COUNT,
    Attempt,
    Badge,
    BadgeType,
    Quiz,
)

PERFECT_WEEK_LENGTH = 7

QUIZ_DEADLINE = func.timezone(
    "Asia/Kolkata", Quiz.edition_id + cast(ATTEMPT_DEADLINE, Time), type_=DateTime(timezone=True)
)
HAS_MISSED_QUIZ = exists().where(
    # PostgreSQL does not carry an inequality across a join, so both index scans get the bound.
    Quiz.edition_id > Attempt.quiz_date,
    Edition.id > Attempt.quiz_date,
    bindparam("now") >= QUIZ_DEADLINE,
    Edition.id == Quiz.edition_id,
    IS_PUBLISHED,
    # Nobody could have made a counted attempt at a quiz that was published after its deadline.
    func.greatest(Edition.published_at, Quiz.created_at) < QUIZ_DEADLINE,
)
COUNTED_ATTEMPTS_QUERY = (
    select(Attempt)
    .where(
        Attempt.user_id == bindparam("user_id"),
        Attempt.counted,
        Attempt.quiz_date <= bindparam("today"),
    )
    .order_by(Attempt.quiz_date.desc())
)
RECENT_SCORES_QUERY = (
    COUNTED_ATTEMPTS_QUERY.with_only_columns(Attempt.score)
    .limit(PERFECT_WEEK_LENGTH)
    .correlate(None)
)
BADGE_TYPES_QUERY = select(Badge.type).where(Badge.user_id == bindparam("user_id"))
PROGRESS_QUERY = COUNTED_ATTEMPTS_QUERY.with_only_columns(
    Attempt.quiz_date.label("last_counted_date"),
    Attempt.current_streak,
    Attempt.best_streak,
    HAS_MISSED_QUIZ.label("has_missed_quiz"),
    func.array(RECENT_SCORES_QUERY.scalar_subquery()).label("recent_scores"),
    func.array(BADGE_TYPES_QUERY.scalar_subquery()).label("badge_types"),
).limit(1)
"""Has no row for a user without a counted attempt."""


@dataclass(frozen=True)
class Progress:
    last_counted_date: date | None = None
    current_streak: int = 0
    best_streak: int = 0
    perfect_run: int = 0
    """The consecutive perfect scores that end the current streak, up to PERFECT_WEEK_LENGTH."""
    badge_types: frozenset[BadgeType] = frozenset()


def load_progress(session: Session, *, user_id: UUID, now: datetime) -> Progress:
    parameters = {"user_id": user_id, "now": now, "today": get_ist_date(now)}
    row = session.execute(PROGRESS_QUERY, parameters).first()
    return convert_progress_row(row) if row else Progress()


def convert_progress_row(row: Row[*tuple[Any, ...]]) -> Progress:
    """Convert a row that has the columns of PROGRESS_QUERY."""
    current_streak = 0 if row.has_missed_quiz else row.current_streak
    streak_scores = row.recent_scores[:current_streak]
    return Progress(
        last_counted_date=row.last_counted_date,
        current_streak=current_streak,
        best_streak=row.best_streak,
        perfect_run=len(list(takewhile(lambda score: score == QUESTION_COUNT, streak_scores))),
        badge_types=frozenset(map(BadgeType, row.badge_types)),
    )


def advance_progress(progress: Progress, *, quiz_date: date, score: int) -> Progress:
    """Return the progress after a counted attempt."""
    current_streak = progress.current_streak + 1
    is_perfect = score == QUESTION_COUNT
    perfect_run = min(progress.perfect_run + 1, PERFECT_WEEK_LENGTH) if is_perfect else 0
    is_earned = {
        BadgeType.FIRST_QUIZ: True,
        BadgeType.STREAK_7: current_streak >= 7,
        BadgeType.STREAK_30: current_streak >= 30,
        BadgeType.PERFECT_5: is_perfect,
        BadgeType.PERFECT_WEEK: perfect_run == PERFECT_WEEK_LENGTH,
    }
    return Progress(
        last_counted_date=quiz_date,
        current_streak=current_streak,
        best_streak=max(progress.best_streak, current_streak),
        perfect_run=perfect_run,
        badge_types=progress.badge_types | {badge for badge in BadgeType if is_earned[badge]},
    )
