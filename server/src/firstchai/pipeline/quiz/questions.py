"""Writes an edition's quiz: one question a story, spread over the sections."""

from collections import Counter
from collections.abc import Sequence
from functools import partial
from random import Random

from firstchai.editions.models import Edition, Story
from firstchai.pipeline.quiz.draft import QuestionDraft
from firstchai.pipeline.quiz.rules import validate_question
from firstchai.pipeline.writing.task import DraftReply, WritingTask
from firstchai.pipeline.writing.verification import define_verification_task
from firstchai.pipeline.writing.writer import Source, Writer
from firstchai.quizzes.models import QUESTION_COUNT, Question, Quiz, get_quiz_id

QUESTION_TASK = WritingTask(
    "question",
    DraftReply[QuestionDraft],
    # Without the accuracy rules, which would forbid inventing distractors.
    shared_prompt_names=("shared/revisions",),
    verification_task=define_verification_task("question_verification"),
)


class QuizError(Exception):
    """Too few stories gave a valid question."""


def write_quiz(writer: Writer, *, edition: Edition) -> Quiz:
    """Return an unsaved quiz whose questions follow the order of their stories."""
    drafts = _write_drafts(writer, edition.list_stories())
    quiz = Quiz(id=get_quiz_id(edition.id), edition_id=edition.id)
    for order, story in enumerate(sorted(drafts, key=lambda story: story.order)):
        draft = drafts[story]
        question_id = f"{quiz.id}-{order + 1}"
        options = draft.list_options()
        Random(question_id + draft.text).shuffle(options)
        quiz.questions.append(
            Question(
                id=question_id,
                order=order,
                story_id=story.id,
                text=draft.text,
                options=options,
                correct_index=options.index(draft.answer),
            )
        )
    return quiz


def _write_drafts(writer: Writer, stories: Sequence[Story]) -> dict[Story, QuestionDraft]:
    drafts: dict[Story, QuestionDraft] = {}
    untried_stories = list(stories)
    while len(drafts) < QUESTION_COUNT:
        if len(drafts) + len(untried_stories) < QUESTION_COUNT:
            raise QuizError(
                f"fewer than {QUESTION_COUNT} of the {len(stories)} stories give a valid question"
            )
        question_counts = Counter(story.section_id for story in drafts)
        story = min(untried_stories, key=lambda story: question_counts[story.section_id])
        untried_stories.remove(story)
        if draft := _write_question(writer, story, list(drafts.values())):
            drafts[story] = draft
    return drafts


def _write_question(
    writer: Writer, story: Story, other_questions: Sequence[QuestionDraft]
) -> QuestionDraft | None:
    story_text = f"{story.headline}\n{story.summary}\n{story.takeaway}"
    return writer.write_checked_draft(
        QUESTION_TASK,
        source=Source(story.source_name, story.source_url, story_text),
        context={"other_questions": [other.model_dump() for other in other_questions]},
        validate=partial(validate_question, other_questions=other_questions),
    )
