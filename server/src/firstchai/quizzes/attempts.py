"""Records an attempt with its score, streak and badges."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.clock import combine_ist, get_ist_date
from firstchai.leagues.notifications import notify_user_leagues
from firstchai.quizzes.models import ATTEMPT_DEADLINE, Attempt, Badge, BadgeType
from firstchai.quizzes.progress import advance_progress, load_progress
from firstchai.quizzes.schemas import AttemptRequest, AttemptResponse, StreakResponse
from firstchai.quizzes.service import score_answers
from firstchai.users.models import User

MIN_DURATION_MS = 2_000
MAX_DURATION_MS = 3_600_000

INSERT_ATTEMPT_STATEMENT = (
    insert(Attempt)
    .on_conflict_do_nothing(index_elements=[Attempt.user_id, Attempt.id])
    .returning(Attempt.id)
)


def submit_attempt(
    session: Session, *, user: User, submission: AttemptRequest, now: datetime
) -> AttemptResponse:
    """Record submission once. user must be locked, as get_or_create_user returns it."""
    quiz_date, score = score_answers(
        session, quiz_id=submission.quiz_id, answers=submission.answers
    )
    previous = load_progress(session, user_id=user.id, now=now)
    counted = _is_quiz_open(quiz_date, now) and previous.last_counted_date != quiz_date
    progress = advance_progress(previous, quiz_date=quiz_date, score=score) if counted else previous
    new_badges = sorted(progress.badge_types - previous.badge_types, key=list(BadgeType).index)

    inserted_id = session.connection().scalar(
        INSERT_ATTEMPT_STATEMENT,
        {
            "user_id": user.id,
            "id": submission.id,
            "quiz_date": quiz_date,
            "answers": submission.answers,
            "score": score,
            "duration_ms": min(max(submission.duration_ms, MIN_DURATION_MS), MAX_DURATION_MS),
            "counted": counted,
            "submitted_at": now,
            "current_streak": progress.current_streak,
            "best_streak": progress.best_streak,
            "new_badges": [badge.value for badge in new_badges],
        },
    )
    if inserted_id is None:
        return _load_stored_result(session, user_id=user.id, attempt_id=submission.id)

    session.add_all(Badge(user_id=user.id, type=badge, earned_at=now) for badge in new_badges)
    if counted:
        notify_user_leagues(session, user_id=user.id)
    return AttemptResponse(
        id=submission.id,
        score=score,
        counted=counted,
        streak=StreakResponse(current=progress.current_streak, best=progress.best_streak),
        new_badges=new_badges,
    )


def _is_quiz_open(quiz_date: date, now: datetime) -> bool:
    return get_ist_date(now) == quiz_date and now < combine_ist(quiz_date, ATTEMPT_DEADLINE)


def _load_stored_result(session: Session, *, user_id: UUID, attempt_id: UUID) -> AttemptResponse:
    attempt = session.get_one(Attempt, {"user_id": user_id, "id": attempt_id})
    return AttemptResponse(
        id=attempt.id,
        score=attempt.score,
        counted=attempt.counted,
        streak=StreakResponse(current=attempt.current_streak, best=attempt.best_streak),
        new_badges=attempt.new_badges,
    )
