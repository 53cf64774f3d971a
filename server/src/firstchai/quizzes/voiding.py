"""Voids a question, which gives everyone its point."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Select, func, literal, select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.database.changes import Topic, notify_change
from firstchai.leagues.notifications import notify_quiz_leagues
from firstchai.quizzes.models import QUESTION_COUNT, Attempt, Badge, BadgeType, Question, Quiz
from firstchai.quizzes.progress import PERFECT_WEEK_LENGTH


def void_question(session: Session, *, question_id: str, now: datetime) -> None:
    """Rescore the stored attempts and award the badges that follow. A repeat changes nothing.

    Every user's writes wait until the caller's transaction ends, so commit promptly.
    """
    # An attempt locks its user before it reads the answer key. With this lock, each attempt either
    # commits before the rescoring or reads the voided key. Plain reads are not blocked.
    session.execute(text("LOCK TABLE users IN EXCLUSIVE MODE"))
    question = session.get_one(Question, question_id, populate_existing=True)
    if question.is_void:
        return
    question.is_void = True
    quiz_date = session.get_one(Quiz, question.quiz_id).edition_id
    answer = Attempt.answers[question.order + 1]  # PostgreSQL arrays are one-based.
    session.execute(
        update(Attempt)
        .where(Attempt.quiz_date == quiz_date, answer != question.correct_index)
        .values(score=Attempt.score + 1)
        .execution_options(synchronize_session=False)
    )
    _award_perfect_badges(session, quiz_date=quiz_date, now=now)
    notify_change(session, Topic.CONTENT)
    notify_quiz_leagues(session, quiz_date=quiz_date)


def _award_perfect_badges(session: Session, *, quiz_date: date, now: datetime) -> None:
    is_perfect = Attempt.score == QUESTION_COUNT
    perfect_user_ids = select(Attempt.user_id).where(
        Attempt.quiz_date == quiz_date, Attempt.counted, is_perfect
    )
    _award_badge(session, badge_type=BadgeType.PERFECT_5, user_ids=perfect_user_ids, now=now)

    is_week_perfect = func.bool_and(is_perfect).over(
        partition_by=Attempt.user_id, order_by=Attempt.quiz_date, rows=(1 - PERFECT_WEEK_LENGTH, 0)
    )
    weeks = (
        select(Attempt.user_id, Attempt.current_streak, is_week_perfect.label("is_perfect"))
        .where(Attempt.counted, Attempt.user_id.in_(perfect_user_ids))
        .subquery()
    )
    week_user_ids = select(weeks.c.user_id).where(
        weeks.c.is_perfect, weeks.c.current_streak >= PERFECT_WEEK_LENGTH
    )
    _award_badge(session, badge_type=BadgeType.PERFECT_WEEK, user_ids=week_user_ids, now=now)


def _award_badge(
    session: Session, *, badge_type: BadgeType, user_ids: Select[UUID], now: datetime
) -> None:
    rows = user_ids.add_columns(literal(badge_type.value), literal(now))
    session.execute(
        insert(Badge).from_select(["user_id", "type", "earned_at"], rows).on_conflict_do_nothing()
    )
