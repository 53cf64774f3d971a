from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from firstchai.database.base import Model
from firstchai.editions.models import EditionKey
from firstchai.users.models import UserKey

QUESTION_COUNT = 5
OPTION_COUNT = 4
ATTEMPT_DEADLINE = time(23, 59)
"""An attempt counts only if it arrives before this IST time on the quiz's date."""


class BadgeType(StrEnum):
    FIRST_QUIZ = "first_quiz"
    STREAK_7 = "streak_7"
    STREAK_30 = "streak_30"
    PERFECT_5 = "perfect_5"
    PERFECT_WEEK = "perfect_week"


def get_quiz_id(edition_date: date) -> str:
    return f"quiz-{edition_date}"


class Question(Model):
    __tablename__ = "questions"
    __table_args__ = (
        CheckConstraint(f"cardinality(options) = {OPTION_COUNT}", name="option_count"),
        CheckConstraint(f"correct_index BETWEEN 0 AND {OPTION_COUNT - 1}", name="correct_index"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    quiz_id: Mapped[str] = mapped_column(ForeignKey("quizzes.id", ondelete="CASCADE"), index=True)
    order: Mapped[int]
    """The question's zero-based index, which is also its index in an attempt's answers."""
    story_id: Mapped[str] = mapped_column(ForeignKey("stories.id", ondelete="CASCADE"), index=True)
    text: Mapped[str]
    options: Mapped[list[str]] = mapped_column(ARRAY(Text))
    correct_index: Mapped[int]
    is_void: Mapped[bool] = mapped_column(default=False)


class Quiz(Model):
    __tablename__ = "quizzes"

    id: Mapped[str] = mapped_column(primary_key=True)
    edition_id: Mapped[EditionKey] = mapped_column(unique=True)
    created_at: Mapped[datetime | None]
    """A quiz can be added after its edition is published. Null means that they came together."""

    questions: Mapped[list[Question]] = relationship(
        order_by=Question.order, cascade="all, delete-orphan"
    )


class Attempt(Model):
    """A submission and its result. A user's latest counted attempt holds their streak."""

    __tablename__ = "attempts"
    __table_args__ = (
        # The included columns let rankings use index-only scans.
        Index(
            None,
            "user_id",
            "quiz_date",
            unique=True,
            postgresql_where="counted",
            postgresql_include=["score", "duration_ms", "submitted_at"],
        ),
        # Not a B-tree: statistics lag behind today's rows, so the planner would expect one row
        # and scan all of today's attempts for each member of a league.
        Index(None, "quiz_date", postgresql_using="brin"),
        CheckConstraint(f"cardinality(answers) = {QUESTION_COUNT}", name="answer_count"),
        CheckConstraint(f"score BETWEEN 0 AND {QUESTION_COUNT}", name="score"),
        CheckConstraint("current_streak BETWEEN 0 AND best_streak", name="streak"),
        CheckConstraint(
            "NOT counted OR timezone('Asia/Kolkata', submitted_at) >= quiz_date",
            name="counted_from_quiz_date",
        ),
        CheckConstraint(
            "NOT counted OR timezone('Asia/Kolkata', submitted_at)"
            f" < quiz_date + TIME '{ATTEMPT_DEADLINE}'",
            name="counted_before_deadline",
        ),
    )

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    quiz_date: Mapped[date] = mapped_column(ForeignKey("quizzes.edition_id"))
    answers: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    score: Mapped[int]
    duration_ms: Mapped[int]
    counted: Mapped[bool]
    submitted_at: Mapped[datetime]
    current_streak: Mapped[int] = mapped_column(default=0)
    best_streak: Mapped[int] = mapped_column(default=0)
    new_badges: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)


class Badge(Model):
    __tablename__ = "badges"

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    type: Mapped[BadgeType] = mapped_column(primary_key=True)
    earned_at: Mapped[datetime]
