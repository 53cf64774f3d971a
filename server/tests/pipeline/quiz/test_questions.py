import pytest

from firstchai.editions.enums import SectionId
from firstchai.editions.models import Edition, Section
from firstchai.pipeline.quiz.questions import QuizError, write_quiz
from tests.clock import TODAY
from tests.factories.editions import build_story
from tests.factories.language_model import answer_unsupported, queue_drafts

QUESTION = {
    "text": "Where will the depot open?",
    "answer": "Nagpur",
    "distractors": ["Indore", "Surat", "Raipur"],
}
SUMMARY = "Kaveri will open a depot in Nagpur."


def build_edition_with_stories(*numbers_by_section):
    sections = [
        Section(
            id=section_id,
            stories=[
                build_story(TODAY, number, section_id=section_id, summary=SUMMARY)
                for number in numbers
            ],
        )
        for section_id, numbers in zip(SectionId, numbers_by_section, strict=True)
    ]
    return Edition(id=TODAY, sections=sections)


def list_story_numbers(quiz):
    return [int(question.story_id[-2:]) for question in quiz.questions]


@pytest.fixture
def edition():
    return build_edition_with_stories([1, 2, 3, 4], [5, 6, 7, 8], [9, 10, 11, 12])


@pytest.fixture(autouse=True)
def queue_valid_question(language_model):
    queue_drafts(language_model, "question", QUESTION)


def test_five_questions_come_from_five_stories_across_all_sections(writer, edition):
    assert list_story_numbers(write_quiz(writer, edition=edition)) == [1, 2, 5, 6, 9]


def test_questions_are_numbered_in_reading_order(writer, edition):
    questions = write_quiz(writer, edition=edition).questions

    assert [(question.id, question.order) for question in questions] == [
        (f"quiz-2027-01-08-{order + 1}", order) for order in range(5)
    ]


def test_section_without_stories_leaves_its_share_to_the_others(writer):
    edition = build_edition_with_stories([1, 2, 3, 4], [5, 6], [])

    assert list_story_numbers(write_quiz(writer, edition=edition)) == [1, 2, 3, 5, 6]


def test_declined_story_gives_way_to_the_next_in_its_section(writer, language_model, edition):
    queue_drafts(language_model, "question", QUESTION, QUESTION, None, QUESTION)

    assert list_story_numbers(write_quiz(writer, edition=edition)) == [1, 2, 5, 6, 10]


def test_shuffle_moves_the_answer_and_keeps_its_index(writer, edition):
    questions = write_quiz(writer, edition=edition).questions

    assert {question.options[question.correct_index] for question in questions} == {"Nagpur"}
    assert sorted(questions[0].options) == ["Indore", "Nagpur", "Raipur", "Surat"]
    assert len({question.correct_index for question in questions}) > 1


def test_question_that_gives_away_an_earlier_answer_is_revised(writer, language_model, edition):
    revealing_question = QUESTION | {"text": "Who is building in Nagpur?", "answer": "Kaveri"}
    queue_drafts(language_model, "question", QUESTION, revealing_question, QUESTION)

    write_quiz(writer, edition=edition)

    assert language_model.list_prompts("question")[2]["violations"] == [
        'text gives away "Nagpur", the answer to another question'
    ]


def test_questions_that_the_second_call_refuses_make_no_quiz(writer, language_model, edition):
    language_model.handlers["question_verification"] = answer_unsupported

    with pytest.raises(QuizError, match="fewer than 5 of the 12 stories give a valid question"):
        write_quiz(writer, edition=edition)


def test_four_stories_make_no_quiz_and_no_request(writer, language_model):
    with pytest.raises(QuizError, match="fewer than 5 of the 4 stories"):
        write_quiz(writer, edition=build_edition_with_stories([1, 2], [3, 4], []))

    assert list(language_model.requests) == []
