"""Deterministic checks of a quiz question."""

import re
from collections.abc import Iterator, Sequence
from itertools import chain, combinations

from firstchai.pipeline.quiz.draft import QuestionDraft
from firstchai.pipeline.quiz.phrases import contains_phrase
from firstchai.pipeline.validation.figures import extract_figures
from firstchai.pipeline.validation.validator import validate_text
from firstchai.pipeline.validation.violation import Violation, ViolationKind
from firstchai.pipeline.writing.writer import Source

MAX_QUESTION_LENGTH = 140
MAX_OPTION_LENGTH = 60


def validate_question(
    question: QuestionDraft, source: Source, *, other_questions: Sequence[QuestionDraft]
) -> list[Violation]:
    """Check question against source, which is the story that players have read."""
    source_violations = [
        violation
        for violation in validate_text(
            question.text, source_text=source.text, source_name=source.name
        )
        # The story is our own text, so a question may repeat it.
        if violation.kind != ViolationKind.COPYING
    ]
    messages = chain(
        _check_form(question),
        _check_options(question),
        _check_answer(question, source.text),
        _check_independence(question, other_questions),
    )
    return source_violations + [Violation(ViolationKind.FORMAT, message) for message in messages]


def _check_form(question: QuestionDraft) -> Iterator[str]:
    if not question.text.endswith("?"):
        yield "text does not end with a question mark"
    if len(question.text) > MAX_QUESTION_LENGTH:
        yield f"text length {len(question.text)} exceeds max_length={MAX_QUESTION_LENGTH}"
    for option in question.list_options():
        if len(option) > MAX_OPTION_LENGTH:
            yield f"option length {len(option)} exceeds max_length={MAX_OPTION_LENGTH}"


def _check_options(question: QuestionDraft) -> Iterator[str]:
    for first, second in combinations(question.list_options(), 2):
        if contains_phrase(first, second) or contains_phrase(second, first):
            yield f'options "{first}" and "{second}" are not distinct'
    for distractor in question.distractors:
        if _get_option_kind(distractor) != _get_option_kind(question.answer):
            yield f'distractor "{distractor}" differs in kind or unit from "{question.answer}"'


def _get_option_kind(option: str) -> str:
    """Only a leading figure makes an option a quantity: "Nifty 50" is a name."""
    # extract_figures skips "one", which in prose is usually a pronoun.
    figures = extract_figures(re.sub(r"^[Oo]ne(?= |$)", "1", option))
    return f"figure in {figures[0].unit}" if figures and figures[0].start == 0 else "text"


def _check_answer(question: QuestionDraft, story_text: str) -> Iterator[str]:
    if not contains_phrase(story_text, question.answer):
        yield f'answer "{question.answer}" is not stated in the story'
    if contains_phrase(question.text, question.answer):
        yield f'text contains the answer "{question.answer}"'
    for distractor in question.distractors:
        if contains_phrase(story_text, distractor):
            yield f'distractor "{distractor}" occurs in the story, so it may also be right'


def _check_independence(
    question: QuestionDraft, other_questions: Sequence[QuestionDraft]
) -> Iterator[str]:
    for other in other_questions:
        if contains_phrase(question.text, other.answer):
            yield f'text gives away "{other.answer}", the answer to another question'
        if contains_phrase(other.text, question.answer):
            yield f'answer "{question.answer}" is given away by the question "{other.text}"'
