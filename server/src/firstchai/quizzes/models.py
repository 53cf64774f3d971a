from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from firstchai.database.base import Model
from firstchai.editions.models import EditionKey
from firstchai.users.models import UserKey

QUESTION_COUNT = 5
OPTION_COUNT = 4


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

    questions: Mapped[list[Question]] = relationship(
        order_by=Question.order, cascade="all, delete-orphan"
    )


class Attempt(Model):
    __tablename__ = "attempts"
    __table_args__ = (Index(None, "user_id", "quiz_date", unique=True, postgresql_where="counted"),)

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    quiz_date: Mapped[date] = mapped_column(ForeignKey("quizzes.edition_id"), index=True)
    answers: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    score: Mapped[int]
    duration_ms: Mapped[int]
    counted: Mapped[bool]
    submitted_at: Mapped[datetime]
