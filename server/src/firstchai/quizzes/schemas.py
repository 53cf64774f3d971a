from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from firstchai.api.schema import Schema, StorableText
from firstchai.editions.enums import SectionId
from firstchai.quizzes.models import OPTION_COUNT, QUESTION_COUNT, BadgeType

OptionIndex = Annotated[int, Field(ge=0, lt=OPTION_COUNT, strict=True)]


class QuestionResponse(Schema):
    id: str
    text: str
    options: list[str]
    correct_index: int
    is_void: bool
    """Every answer to a void question earns the point."""
    story_id: str
    story_headline: str
    section_id: SectionId


class QuizResponse(Schema):
    id: str
    edition_id: date
    questions: list[QuestionResponse]


class AttemptRequest(Schema):
    id: UUID
    """Chosen by the client. Resending an id returns the stored result."""
    quiz_id: StorableText
    answers: list[OptionIndex] = Field(min_length=QUESTION_COUNT, max_length=QUESTION_COUNT)
    duration_ms: int
    """The server clamps it to between 2 seconds and 1 hour."""


class StreakResponse(Schema):
    current: int
    """0 once the streak has lapsed."""
    best: int


class AttemptResponse(Schema):
    id: UUID
    score: int
    counted: bool
    streak: StreakResponse
    new_badges: list[BadgeType]
