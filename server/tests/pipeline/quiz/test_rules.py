import pytest

from firstchai.pipeline.quiz.draft import QuestionDraft
from firstchai.pipeline.quiz.rules import validate_question
from firstchai.pipeline.writing.writer import Source

STORY = Source(
    "Deccan Ledger",
    "https://example.com/kaveri",
    "Kaveri Cold Chain raises ₹320 crore\n"
    "The startup will open five depots, the largest in Nagpur and the first in Kochi.\n"
    "Banyan Capital takes a 12% stake and plans a UK office.",
)
AMOUNT_QUESTION = {
    "text": "How much did the startup raise?",
    "answer": "₹320 crore",
    "distractors": ["₹32 crore", "₹640 crore", "₹1,320 crore"],
}


def build_question(**overrides):
    fields = {
        "text": "Where will Kaveri Cold Chain open its largest depot?",
        "answer": "Nagpur",
        "distractors": ["Indore", "Surat", "Raipur"],
    }
    return QuestionDraft(**fields | overrides)


def list_messages(other_questions=(), **overrides):
    question = build_question(**overrides)
    violations = validate_question(question, STORY, other_questions=other_questions)
    return [violation.message for violation in violations]


@pytest.mark.parametrize(
    "overrides",
    [
        {},
        AMOUNT_QUESTION,
        AMOUNT_QUESTION | {"answer": "Rs 320 cr"},
        {"text": "How many depots?", "answer": "5", "distractors": ["2", "15", "50"]},
        {"text": "How many depots?", "answer": "Five", "distractors": ["One", "Two", "Twenty"]},
        {"text": "What stake?", "answer": "12 per cent", "distractors": ["2%", "1.2%", "21%"]},
        {"text": "Which country?", "answer": "The UK", "distractors": ["Japan", "Oman", "The US"]},
    ],
)
def test_sound_question_is_accepted(overrides):
    assert list_messages(**overrides) == []


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"text": "Name the city."}, "text does not end with a question mark"),
        ({"text": "Where is it" + ", then" * 22 + "?"}, "text length 144 exceeds max_length=140"),
        ({"distractors": ["Indore", "Surat", "x" * 61]}, "option length 61 exceeds max_length=60"),
        ({"answer": "Pune"}, 'answer "Pune" is not stated in the story'),
        ({"answer": "Nag"}, 'answer "Nag" is not stated in the story'),
        (
            {"text": "Which depot is the largest, if not Nagpur?"},
            'text contains the answer "Nagpur"',
        ),
        (
            {"distractors": ["Indore", "indore.", "Surat"]},
            'options "Indore" and "indore." are not distinct',
        ),
        (
            {"distractors": ["Indore", "Surat", "Kochi"]},
            'distractor "Kochi" occurs in the story, so it may also be right',
        ),
        (
            {"distractors": ["Indore", "Surat", "40%"]},
            'distractor "40%" differs in kind or unit from "Nagpur"',
        ),
        (
            AMOUNT_QUESTION | {"answer": "₹320 lakh"},
            'answer "₹320 lakh" is not stated in the story',
        ),
        (
            AMOUNT_QUESTION | {"distractors": ["₹100 crore", "₹1 billion", "₹9 crore"]},
            'options "₹100 crore" and "₹1 billion" are not distinct',
        ),
        (
            AMOUNT_QUESTION | {"distractors": ["₹100 crore", "$38 million", "₹9 crore"]},
            'distractor "$38 million" differs in kind or unit from "₹320 crore"',
        ),
    ],
)
def test_faulty_question_is_refused_with_its_cause(overrides, expected):
    assert list_messages(**overrides) == [expected]


def test_question_with_a_figure_that_the_story_lacks_is_refused():
    question = build_question(text="Where will the ₹500 crore depot open?")

    violations = validate_question(question, STORY, other_questions=[])

    assert [violation.kind for violation in violations] == ["number"]


def test_question_must_not_give_away_an_earlier_answer():
    earlier_question = build_question(text="Who raised money?", answer="Kaveri Cold Chain")

    assert list_messages([earlier_question]) == [
        'text gives away "Kaveri Cold Chain", the answer to another question'
    ]


def test_answer_must_not_be_given_away_by_an_earlier_question():
    earlier_question = build_question(text="Who is building in Nagpur?", answer="Palar Cement")

    assert list_messages([earlier_question]) == [
        'answer "Nagpur" is given away by the question "Who is building in Nagpur?"'
    ]
