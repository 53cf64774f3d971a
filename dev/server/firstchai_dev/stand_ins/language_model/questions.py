"""Writes a fill-in-the-gap question from a story."""

import re
from collections.abc import Iterator, Sequence
from decimal import Decimal
from itertools import filterfalse

from firstchai.pipeline.quiz.draft import QuestionDraft
from firstchai.pipeline.quiz.phrases import contains_phrase
from firstchai.pipeline.quiz.rules import validate_question
from firstchai.pipeline.validation.figures import extract_figures
from firstchai.pipeline.validation.names import extract_names
from firstchai.pipeline.validation.words import split_sentences
from firstchai.pipeline.writing.writer import Source
from firstchai.quizzes.models import OPTION_COUNT
from firstchai_dev.stand_ins.language_model.sentences import BACK_REFERENCE

NUMBER = re.compile(r"\d+(?:[.,]\d+)*")
DISTRACTOR_FACTORS = ("0.5", "1.5", "2", "0.25", "3", "4", "5")
TERM_GROUPS = (
    ("SEBI", "RBI", "IRDAI", "TRAI", "CCI"),
    ("Mumbai", "Bengaluru", "Hyderabad", "Chennai", "Pune", "Kolkata"),
    ("India", "China", "Japan", "Germany", "Singapore", "Brazil"),
    ("Nvidia", "Microsoft", "Google", "OpenAI", "Anthropic", "Amazon"),
    ("banking", "telecom", "pharma", "auto", "cement", "hotel", "insurance"),
)

Gap = tuple[str, Sequence[str]]
"""An answer as its sentence writes it, and alternatives of the same kind."""


def extract_question(
    source: Source, other_questions: Sequence[QuestionDraft]
) -> QuestionDraft | None:
    valid_questions = (
        question
        for question in _generate_questions(source.text)
        if not validate_question(question, source, other_questions=other_questions)
    )
    return next(valid_questions, None)


def _generate_questions(story_text: str) -> Iterator[QuestionDraft]:
    for find_gaps in (_find_figure_gaps, _find_term_gaps):
        for sentence in filterfalse(BACK_REFERENCE.match, split_sentences(story_text)):
            for answer, alternatives in find_gaps(sentence):
                distractors = [
                    option
                    for option in dict.fromkeys(alternatives)
                    if not contains_phrase(story_text, option)
                ][: OPTION_COUNT - 1]
                if len(distractors) == OPTION_COUNT - 1 and sentence.count(answer) == 1:
                    text = f"What fills the gap: {sentence.rstrip('.').replace(answer, '____')}?"
                    yield QuestionDraft(text=text, answer=answer, distractors=distractors)


def _find_figure_gaps(sentence: str) -> Iterator[Gap]:
    for figure in extract_figures(sentence):
        answer = sentence[figure.start : figure.end]
        if figure.number and figure.precision and NUMBER.search(answer):
            numbers = [
                (figure.number * Decimal(factor)).quantize(figure.number)
                for factor in DISTRACTOR_FACTORS
            ]
            yield answer, [NUMBER.sub(f"{number:,}", answer) for number in numbers if number]


def _find_term_gaps(sentence: str) -> Iterator[Gap]:
    # Whole names, so that "India" in "Bank of India" or "Cement India" is not a country.
    for answer in [*extract_names(sentence), *filter(str.islower, sentence.split())]:
        for terms in TERM_GROUPS:
            if answer in terms and f"of {answer}" not in sentence:
                yield answer, terms
