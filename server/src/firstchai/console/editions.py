"""Loads editions for editors, who also see drafts."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session, defaultload

from firstchai.editions.models import Edition, Mover, Section, Story
from firstchai.editions.service import EDITION_CONTENT_OPTIONS, EditionNotFoundError
from firstchai.quizzes.models import Question, get_quiz_id

SOURCE_TEXT_OPTIONS = (
    defaultload(Edition.sections).defaultload(Section.stories).undefer(Story.source_text),
    defaultload(Edition.movers).undefer(Mover.source_text),
)


def get_edition(session: Session, *, edition_date: date) -> Edition:
    options = (*EDITION_CONTENT_OPTIONS, *SOURCE_TEXT_OPTIONS)
    edition = session.get(Edition, edition_date, options=options)
    if edition is None:
        raise EditionNotFoundError
    return edition


def lock_edition(session: Session, *, edition_date: date) -> Edition:
    """Wait for any other change to the edition to commit, then return its current content."""
    # FOR NO KEY UPDATE does not block inserts that refer to the edition, such as deliveries.
    session.execute(select(Edition.id).filter_by(id=edition_date).with_for_update(key_share=True))
    return get_edition(session, edition_date=edition_date)


def get_questions_by_story(session: Session, *, edition_date: date) -> dict[str, Question]:
    """A quiz takes at most one question from a story."""
    questions = session.scalars(select(Question).filter_by(quiz_id=get_quiz_id(edition_date)))
    return {question.story_id: question for question in questions}


def get_story_path(story: Story) -> str:
    return f"/console/editions/{story.edition_id}?section={story.section_id}#{story.id}"
