from pydantic import Field

from firstchai.pipeline.model.replies import Line, Reply
from firstchai.quizzes.models import OPTION_COUNT


class QuestionDraft(Reply):
    text: Line
    answer: Line
    distractors: list[Line] = Field(min_length=OPTION_COUNT - 1, max_length=OPTION_COUNT - 1)

    def list_options(self) -> list[str]:
        return [self.answer, *self.distractors]
