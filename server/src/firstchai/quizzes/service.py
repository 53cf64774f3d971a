"""Queries for published quizzes."""

from http import HTTPStatus

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from firstchai.editions.models import Edition, Story
from firstchai.editions.service import IS_PUBLISHED
from firstchai.errors import ApiError
from firstchai.quizzes.models import Question, Quiz
from firstchai.quizzes.schemas import QuizResponse

ANSWER_KEY_QUERY = (
    select(Quiz.edition_id, Question.correct_index, Question.is_void)
    .join_from(Quiz, Question)
    .join_from(Quiz, Edition)
    .where(Quiz.id == bindparam("quiz_id"), IS_PUBLISHED)
    .order_by(Question.order)
)
QUESTIONS_QUERY = ANSWER_KEY_QUERY.join_from(Question, Story).add_columns(
    Question.id,
    Question.text,
    Question.options,
    Question.story_id,
    Story.headline.label("story_headline"),
    Story.section_id,
)


class QuizNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "QUIZ_NOT_FOUND"
    message = "There is no quiz for that day"


def build_quiz_response(session: Session, *, quiz_id: str) -> QuizResponse:
    questions = session.execute(QUESTIONS_QUERY, {"quiz_id": quiz_id}).all()
    if not questions:
        raise QuizNotFoundError
    return QuizResponse(id=quiz_id, edition_id=questions[0].edition_id, questions=questions)
