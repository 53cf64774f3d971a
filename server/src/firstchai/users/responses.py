"""Builds the profile that a user sees of themself."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from firstchai.clock import get_ist_date
from firstchai.quizzes.models import Attempt, Badge, Quiz
from firstchai.quizzes.progress import COUNTED_ATTEMPTS_QUERY, load_progress
from firstchai.quizzes.schemas import StreakResponse
from firstchai.users.models import User
from firstchai.users.schemas import UserResponse

RECENT_ATTEMPT_COUNT = 62
"""Covers the current and the previous month of the archive."""

RECENT_ATTEMPTS_QUERY = (
    COUNTED_ATTEMPTS_QUERY.with_only_columns(
        Attempt.id,
        Quiz.id.label("quiz_id"),
        Attempt.quiz_date.label("date"),
        Attempt.answers,
        Attempt.score,
        Attempt.duration_ms,
        Attempt.new_badges,
        func.count().over().label("total_count"),
    )
    .join_from(Attempt, Quiz)
    .limit(RECENT_ATTEMPT_COUNT)
)


def build_user_response(session: Session, *, user: User, now: datetime) -> UserResponse:
    progress = load_progress(session, user_id=user.id, now=now)
    attempts = session.execute(
        RECENT_ATTEMPTS_QUERY, {"user_id": user.id, "today": get_ist_date(now)}
    ).all()
    badges = session.scalars(
        select(Badge).where(Badge.user_id == user.id).order_by(Badge.earned_at, Badge.type)
    ).all()
    return UserResponse(
        id=user.id,
        nickname=user.nickname,
        streak=StreakResponse(current=progress.current_streak, best=progress.best_streak),
        badges=badges,
        quizzes_played=attempts[0].total_count if attempts else 0,
        perfect_run=progress.perfect_run,
        recent_attempts=attempts,
        has_recovery_code=user.recovery_code_hash is not None,
    )
