from datetime import datetime, timedelta

import pytest

from firstchai.editions.enums import EditionStatus, SectionId
from tests.clock import NOW, TODAY, YESTERDAY, wait_until
from tests.factories.editions import build_mover, create_correction, create_edition, create_quiz
from tests.factories.editors import EMAIL
from tests.pages import get_form_values, get_texts, submit_form

REVIEW_URL = f"/console/editions/{TODAY}"


def get_review(edition):
    section = edition.get_section(SectionId.STOCK_MARKET)
    return section.reviewed_by, section.reviewed_at


def test_page_opens_on_the_stock_market_stories(editor_client, edition):
    assert get_texts(editor_client.get(REVIEW_URL), "//article//h3") == ["Headline 5", "Headline 6"]


def test_other_sections_can_be_opened(editor_client, edition):
    response = editor_client.get(REVIEW_URL, params={"section": "ai_tech"})
    assert get_texts(response, "//article//h3") == ["Headline 1", "Headline 2"]


def test_story_is_shown_beside_its_source_with_matching_figures(editor_client, edition, session):
    story = edition.list_stories()[4]
    story.summary = "Funds bought ₹2,340 crore of shares."
    story.source_text = "Funds buy\nThey spent Rs 2,340 crore on a day when banks rose 2%."
    session.commit()

    xpath = "//article[1]//mark[@class='accent' and not(ancestor::details)]"
    marks = get_texts(editor_client.get(REVIEW_URL), xpath)

    assert marks == ["₹2,340 crore", "Rs 2,340 crore"]


def test_closes_show_their_source_and_trading_date(editor_client, edition):
    rows = get_texts(editor_client.get(REVIEW_URL), "//*[@aria-label='Closes']//li")
    assert rows[:2] == ["Sensex Missing", "Nifty 50 Thu 7 Jan, NSE 27,018.35 0.68%"]


def test_summary_counts_what_needs_attention(editor_client, session):
    movers = [
        build_mover(YESTERDAY),
        build_mover(YESTERDAY, ticker="KOSI", reason="Sales rose 13%.", is_withheld=True),
    ]
    create_edition(session, stories_per_section=0, movers=movers)

    assert get_texts(editor_client.get(REVIEW_URL), "//*[@aria-label='Summary']//span") == [
        "1 figure found in sources",
        "1 figure not found",
        "4 closes missing",
        "1 mover withheld",
    ]


def test_review_records_who_and_when(editor_client, edition):
    submit_form(editor_client, editor_client.get(REVIEW_URL), is_reviewed="y")
    assert get_review(edition) == (EMAIL, NOW)


def test_readers_get_the_review_time_but_never_the_address(editor_client, edition):
    def get_review_time():
        return editor_client.get("/editions/latest").json()["sections"][2]["reviewedAt"]

    assert get_review_time() is None
    submit_form(editor_client, editor_client.get(REVIEW_URL), is_reviewed="y")

    assert datetime.fromisoformat(wait_until(get_review_time)) == NOW
    assert EMAIL not in editor_client.get("/editions/latest").text + editor_client.get("/").text


def test_review_needs_the_checkbox(editor_client, edition):
    response = submit_form(editor_client, editor_client.get(REVIEW_URL))
    assert (response.status_code, get_review(edition)) == (422, (None, None))


def test_second_review_keeps_the_first_time(editor_client, edition, clock):
    page = editor_client.get(REVIEW_URL)
    submit_form(editor_client, page, is_reviewed="y")
    clock.now += timedelta(hours=1)

    submit_form(editor_client, page, is_reviewed="y")

    assert get_review(edition) == (EMAIL, NOW)


def test_review_is_refused_if_the_section_changed_meanwhile(editor_client, edition, session):
    page = editor_client.get(REVIEW_URL)
    create_correction(session, edition, story_id=f"{TODAY}-05")

    response = submit_form(editor_client, page, is_reviewed="y")

    assert (response.status_code, get_review(edition)) == (409, (None, None))


def test_draft_cannot_be_reviewed(editor_client, edition, session):
    page = editor_client.get(REVIEW_URL)
    edition.status = EditionStatus.DRAFT
    session.commit()

    assert submit_form(editor_client, page, is_reviewed="y").status_code == 409


def test_question_can_be_voided_without_a_correction(editor_client, edition, session):
    quiz = create_quiz(session, edition)

    submit_form(editor_client, editor_client.get(REVIEW_URL), "Void question")

    assert (quiz.questions[4].is_void, edition.status) == (True, EditionStatus.PUBLISHED)


@pytest.mark.parametrize("question_id", ["missing", "%00"])
def test_voiding_an_unknown_question_is_404(editor_client, edition, question_id):
    values = get_form_values(editor_client.get(REVIEW_URL))
    response = editor_client.post(f"/console/questions/{question_id}/void", data=values)
    assert response.status_code == 404


def test_query_count_does_not_grow_with_stories(editor_client, session, executed_statements):
    create_edition(session, YESTERDAY)
    create_edition(session, TODAY, stories_per_section=10)

    def count_queries(edition_date):
        executed_statements.clear()
        editor_client.get(f"/console/editions/{edition_date}")
        return len(executed_statements)

    assert count_queries(TODAY) == count_queries(YESTERDAY)
