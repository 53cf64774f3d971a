from datetime import datetime
from functools import partial

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select

from firstchai.console.queue import actions
from firstchai.editions.enums import EditionStatus
from firstchai.editions.models import Correction, Story
from tests.clock import NOW, TODAY, wait_until
from tests.concurrency import run_concurrently
from tests.factories.editions import create_edition, create_quiz
from tests.factories.editors import EMAIL
from tests.pages import get_field_errors, get_form_values, get_texts, submit_form

STORY_ID = f"{TODAY}-05"
STORY_URL = f"/console/editions/{TODAY}/stories/{STORY_ID}"
NOTE = "We first said ₹3,240 crore. The figure is ₹2,340 crore."


def correct_story(client, **values):
    return submit_form(client, client.get(STORY_URL), **{"note": NOTE} | values)


def list_corrections(session):
    return session.scalars(select(Correction).order_by(Correction.id)).all()


def get_headline(session):
    return session.scalar(select(Story.headline).filter_by(id=STORY_ID))


def test_correction_reaches_the_cached_api_response(editor_client, edition):
    editor_client.get("/editions/latest")

    correct_story(editor_client, headline="Banks lift the Sensex")

    wait_until(lambda: editor_client.get("/editions/latest").json()["status"] == "corrected")
    story = editor_client.get("/editions/latest").json()["sections"][2]["stories"][0]
    [correction] = story["corrections"]
    assert story["headline"] == "Banks lift the Sensex"
    assert (correction["note"], datetime.fromisoformat(correction["createdAt"])) == (NOTE, NOW)


def test_correction_keeps_its_editor_and_the_replaced_text(editor_client, edition, session):
    correct_story(editor_client, headline="New headline", takeaway="New takeaway.")

    [correction] = list_corrections(session)
    assert correction.created_by == EMAIL
    assert correction.previous_values == {"headline": "Headline 5", "takeaway": "Takeaway 5."}


@pytest.mark.parametrize("note", ["", " \r\n ", "\u200b", "\0"])
def test_published_text_does_not_change_without_a_note(editor_client, edition, session, note):
    response = correct_story(editor_client, headline="New headline", note=note)

    assert get_field_errors(response) == {"note": "A published brief changes only with a note."}
    assert get_headline(session) == "Headline 5"


def test_note_length_counts_crlf_and_emoji_as_one_character(editor_client, edition, session):
    correct_story(editor_client, note=f"{'a' * 398}\r\n😀")
    assert list_corrections(session)[0].note == f"{'a' * 398}\n😀"


@pytest.mark.parametrize(
    ("field_name", "limit"), [("note", 400), ("headline", 120), ("summary", 600), ("takeaway", 140)]
)
def test_overlong_text_is_refused_and_kept(editor_client, edition, field_name, limit):
    text = "a" * (limit + 1)

    response = correct_story(editor_client, **{field_name: text})

    assert response.status_code == 422
    assert get_field_errors(response) == {
        field_name: f"Use up to {limit} characters. This has {limit + 1}."
    }
    assert get_form_values(response)[field_name] == text


def test_empty_headline_is_refused(editor_client, edition):
    response = correct_story(editor_client, headline=" ")
    assert get_field_errors(response) == {"headline": "Fill this in."}


def test_pasted_headline_becomes_one_clean_line(editor_client, edition, session):
    correct_story(editor_client, headline=" Banks\r\nlift  the\0 Sensex\x1b ")
    assert get_headline(session) == "Banks lift the Sensex"


def test_changed_text_queues_the_audio(editor_client, edition, list_enqueued_jobs):
    correct_story(editor_client, summary="New summary.")
    assert list_enqueued_jobs() == [("render_audio", TODAY)]


def test_note_alone_queues_no_audio(editor_client, edition, list_enqueued_jobs):
    assert get_texts(correct_story(editor_client), "//*[@role='status']") == [
        "Correction published"
    ]
    assert list_enqueued_jobs() == []


def test_broker_outage_does_not_fail_a_saved_correction(editor_client, edition, monkeypatch):
    def refuse_job(runtime, *, edition_date):
        raise OperationalError("connection refused")

    monkeypatch.setattr(actions, "enqueue_audio", refuse_job)

    response = correct_story(editor_client, summary="New summary.")

    assert get_texts(response, "//*[@role='status']") == ["Correction published"]


def test_stale_page_is_refused_and_shows_both_versions(editor_client, edition, session):
    stale_page = editor_client.get(STORY_URL)
    correct_story(editor_client, headline="First headline")

    response = submit_form(editor_client, stale_page, headline="Second headline", note="Mine.")

    values = get_form_values(response)
    assert (response.status_code, get_headline(session)) == (409, "First headline")
    assert (values["headline"], values["note"]) == ("Second headline", "Mine.")
    assert get_texts(response, "//*[@class='saved-value']/p") == ["Latest version: First headline"]


def test_page_refused_as_stale_can_be_saved_again(editor_client, edition, session):
    stale_page = editor_client.get(STORY_URL)
    correct_story(editor_client)
    refusal = submit_form(editor_client, stale_page, headline="Second headline", note="Mine.")

    submit_form(editor_client, refusal)

    assert get_headline(session) == "Second headline"


def test_field_error_does_not_refresh_a_stale_page(editor_client, edition):
    stale_page = editor_client.get(STORY_URL)
    correct_story(editor_client)
    refusal = submit_form(editor_client, stale_page, headline="", note="Mine.")

    assert submit_form(editor_client, refusal, headline="Second headline").status_code == 409


def test_one_of_eight_simultaneous_saves_succeeds(editor_client, edition, session):
    save = partial(submit_form, editor_client, editor_client.get(STORY_URL), note=NOTE)

    responses = run_concurrently([save] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert len(list_corrections(session)) == 1


def test_correction_of_another_story_leaves_the_page_current(editor_client, edition):
    other_page = editor_client.get(f"/console/editions/{TODAY}/stories/{TODAY}-01")
    correct_story(editor_client)
    assert submit_form(editor_client, other_page, note=NOTE).status_code == 200


def test_draft_changes_without_a_note_and_stays_a_draft(editor_client, session):
    draft = create_edition(session, status=EditionStatus.DRAFT)

    correct_story(editor_client, headline="New headline", note="")

    assert get_headline(session) == "New headline"
    assert (draft.status, list_corrections(session)) == (EditionStatus.DRAFT, [])


def test_draft_page_is_stale_after_publication(editor_client, session):
    draft = create_edition(session, status=EditionStatus.DRAFT)
    page = editor_client.get(STORY_URL)
    draft.status = EditionStatus.PUBLISHED
    session.commit()

    assert submit_form(editor_client, page, headline="New headline").status_code == 409


@pytest.mark.parametrize(("values", "expected"), [({}, False), ({"voids_question": "y"}, True)])
def test_correction_voids_the_question_only_on_request(
    editor_client, edition, session, values, expected
):
    quiz = create_quiz(session, edition)
    correct_story(editor_client, **values)
    assert [question.is_void for question in quiz.questions] == [False] * 4 + [expected]


def test_refused_correction_voids_no_question(editor_client, edition, session):
    quiz = create_quiz(session, edition)
    correct_story(editor_client, note="", voids_question="y")
    assert not quiz.questions[4].is_void
