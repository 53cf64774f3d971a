import pytest

from firstchai.editions.enums import EditionStatus
from tests.factories.attempts import create_daily_quizzes
from tests.factories.editions import create_edition, create_quiz


def test_quiz_lists_its_questions_in_order(client, session):
    create_daily_quizzes(session)

    quiz = client.get("/quizzes/quiz-2027-01-08").json()

    assert quiz["editionId"] == "2027-01-08"
    assert [question["correctIndex"] for question in quiz["questions"]] == [0, 1, 2, 3, 0]


def test_question_names_its_story_and_section(client, session):
    create_daily_quizzes(session)

    assert client.get("/quizzes/quiz-2027-01-08").json()["questions"][2] == {
        "id": "quiz-2027-01-08-3",
        "text": "Question 3?",
        "options": ["Pune", "Hyderabad", "Chennai", "Noida"],
        "correctIndex": 2,
        "isVoid": False,
        "storyId": "2027-01-08-03",
        "storyHeadline": "Headline 3",
        "sectionId": "product_business",
    }


def test_quiz_of_a_draft_edition_is_404(client, session):
    create_quiz(session, create_edition(session, status=EditionStatus.DRAFT))

    response = client.get("/quizzes/quiz-2027-01-08")

    assert (response.status_code, response.json()["code"]) == (404, "QUIZ_NOT_FOUND")


@pytest.mark.parametrize(("quiz_id", "expected_status"), [("quiz-2027-02-30", 404), ("%00", 422)])
def test_malformed_quiz_id_is_refused(client, quiz_id, expected_status):
    assert client.get(f"/quizzes/{quiz_id}").status_code == expected_status
