"""Records an attempt with its score, streak and badges."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Boolean, bindparam, func, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.clock import combine_ist, get_ist_date
from firstchai.leagues.models import Membership
from firstchai.leagues.notifications import NOTIFY_QUERY
from firstchai.quizzes.models import ATTEMPT_DEADLINE, Attempt, Badge, BadgeType, Quiz
from firstchai.quizzes.progress import (
    PROGRESS_QUERY,
    Progress,
    advance_progress,
    convert_progress_row,
)
from firstchai.quizzes.schemas import AttemptRequest, AttemptResponse, StreakResponse
from firstchai.quizzes.service import ANSWER_KEY_QUERY, QuizNotFoundError
from firstchai.users.device import Device
from firstchai.users.service import get_or_create_user_id

MIN_DURATION_MS = 2_000
MAX_DURATION_MS = 3_600_000

# Each round trip is a large part of an attempt's cost, so one query reads the answer key (a row
# per question) together with the user's progress (repeated in each row), and the insert also
# notifies the user's leagues.
PROGRESS = PROGRESS_QUERY.subquery()
SCORING_QUERY = ANSWER_KEY_QUERY.add_columns(PROGRESS).outerjoin_from(Quiz, PROGRESS, true())
NOTIFY_LEAGUES_QUERY = NOTIFY_QUERY.where(
    Membership.user_id == bindparam("member_id"), bindparam("changes_rankings", type_=Boolean)
)
INSERT_ATTEMPT_STATEMENT = (
    insert(Attempt)
    .on_conflict_do_nothing(index_elements=[Attempt.user_id, Attempt.id])
    .returning(Attempt.id, func.array(NOTIFY_LEAGUES_QUERY.scalar_subquery()))
)
INSERT_BADGE_STATEMENT = insert(Badge)


def submit_attempt(
    session: Session, *, device: Device, submission: AttemptRequest, now: datetime
) -> AttemptResponse:
    """Record submission, or return its stored result if its id was seen before."""
    user_id = get_or_create_user_id(session, device=device, now=now)
    connection = session.connection()
    questions = connection.execute(
        SCORING_QUERY,
        {"quiz_id": submission.quiz_id, "user_id": user_id, "now": now, "today": get_ist_date(now)},
    ).all()
    if not questions:
        raise QuizNotFoundError

    quiz_date = questions[0].edition_id
    previous = convert_progress_row(questions[0]) if questions[0].last_counted_date else Progress()
    score = sum(
        question.is_void or answer == question.correct_index
        for question, answer in zip(questions, submission.answers, strict=True)
    )
    counted = _is_quiz_open(quiz_date, now) and previous.last_counted_date != quiz_date
    progress = advance_progress(previous, quiz_date=quiz_date, score=score) if counted else previous
    new_badges = sorted(progress.badge_types - previous.badge_types, key=list(BadgeType).index)

    inserted_id = connection.scalar(
        INSERT_ATTEMPT_STATEMENT,
        {
            "user_id": user_id,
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
            "member_id": user_id,
            "changes_rankings": counted,
        },
    )
    if inserted_id is None:
        return _load_stored_result(session, user_id=user_id, attempt_id=submission.id)

    if new_badges:
        badges = [{"user_id": user_id, "type": badge, "earned_at": now} for badge in new_badges]
        connection.execute(INSERT_BADGE_STATEMENT, badges)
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
