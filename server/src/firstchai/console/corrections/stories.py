from dataclasses import dataclass
from http import HTTPStatus

from fastapi import HTTPException
from sqlalchemy.orm import Session
from wtforms import BooleanField

from firstchai.console.corrections.revisions import collect_values
from firstchai.console.corrections.target import CorrectionForm, CorrectionTarget
from firstchai.console.editions import get_questions_by_story, get_story_path
from firstchai.console.forms.fields import TEXT_AREA, TextField
from firstchai.console.forms.parsing import parse_line
from firstchai.editions.models import (
    MAX_HEADLINE_LENGTH,
    MAX_SUMMARY_LENGTH,
    MAX_TAKEAWAY_LENGTH,
    Edition,
    Story,
)
from firstchai.quizzes.models import Question
from firstchai.quizzes.voiding import void_question
from firstchai.runtime import Runtime


class StoryForm(CorrectionForm):
    headline = TextField("Headline", parse_line, max_length=MAX_HEADLINE_LENGTH, widget=TEXT_AREA)
    summary = TextField("Summary", parse_line, max_length=MAX_SUMMARY_LENGTH, widget=TEXT_AREA)
    takeaway = TextField("Takeaway", parse_line, max_length=MAX_TAKEAWAY_LENGTH, widget=TEXT_AREA)
    voids_question = BooleanField("Void this question, and give everyone the point")


@dataclass
class StoryTarget(CorrectionTarget[StoryForm]):
    story_id: str

    template_name = "corrections/story.html"
    form_class = StoryForm

    def get_saved_values(self, edition: Edition) -> dict[str, object]:
        return dict(collect_values(edition, self.story_id))

    def load_context(self, session: Session, edition: Edition) -> dict[str, object]:
        return {
            "story": self._get_story(edition),
            "question": self._find_question(session, edition),
        }

    def apply_form(
        self, runtime: Runtime, session: Session, edition: Edition, form: StoryForm
    ) -> None:
        story = self._get_story(edition)
        story.headline = form.headline.data
        story.summary = form.summary.data
        story.takeaway = form.takeaway.data
        if form.voids_question.data and (question := self._find_question(session, edition)):
            void_question(session, question_id=question.id, now=runtime.clock.get_now())

    def get_return_path(self, edition: Edition) -> str:
        return get_story_path(self._get_story(edition))

    def _get_story(self, edition: Edition) -> Story:
        for story in edition.list_stories():
            if story.id == self.story_id:
                return story
        raise HTTPException(HTTPStatus.NOT_FOUND)

    def _find_question(self, session: Session, edition: Edition) -> Question | None:
        return get_questions_by_story(session, edition_date=edition.id).get(self.story_id)
