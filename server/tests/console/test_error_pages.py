from dataclasses import replace
from datetime import timedelta

import pytest

from firstchai.database.engine import create_database_engine
from tests.clock import TODAY
from tests.pages import get_form_values, get_heading, get_texts, submit_form

STORY_URL = f"/console/editions/{TODAY}/stories/{TODAY}-05"
NOTE = "We gave the wrong figure."
TYPED_TEXTS = ["Headline 5", "Summary 5.", "Takeaway 5.", NOTE]


def get_typed_texts(response):
    return get_texts(response, "//textarea[@readonly]")


@pytest.mark.parametrize(
    "path",
    [
        "/missing",
        "/?until=yesterday",
        "/editions/2027-02-30",
        "/editions/0001-01-01",
        "/editions/9999-12-31/status",
        f"/editions/{TODAY}?section=sport",
        f"/editions/{TODAY}/stories/%00",
        f"/editions/{TODAY}/closes/FTSE",
        f"/editions/{TODAY}/movers/US/NARMADA",
        f"/uploads/{'0' * 32}.csv",
        "/uploads/notes.txt",
    ],
)
def test_unknown_url_gets_the_404_page(editor_client, edition, path):
    response = editor_client.get(f"/console{path}")
    assert (response.status_code, get_heading(response)) == (404, "We can’t find that page")


def test_oversized_request_gets_the_413_page(editor_client, edition):
    page = editor_client.get(f"/console/editions/{TODAY}/upload")
    response = submit_form(editor_client, page, files={"file": bytes(11 * 1024**2)})
    assert (response.status_code, get_heading(response)) == (413, "That is too large to send")


def test_malformed_multipart_body_gets_the_400_page(editor_client):
    headers = {"Content-Type": "multipart/form-data; boundary=a"}
    response = editor_client.post(STORY_URL, content=b"--a\r\n\xff\0", headers=headers)
    assert (response.status_code, get_heading(response)) == (400, "We couldn’t read that request")


@pytest.mark.parametrize("text", ["\0", "9" * 5000, "9999-12-31", "0001-01-01", "http://["])
def test_same_nonsense_in_every_field_is_refused_by_each_form(editor_client, edition, text):
    for path in ("closes/NIFTY50", "movers/IN/NARMADA", "upload"):
        page = editor_client.get(f"/console/editions/{TODAY}/{path}")
        field_names = get_form_values(page).keys() - {"csrf_token", "revision"}

        response = submit_form(editor_client, page, **dict.fromkeys(field_names, text))

        assert response.status_code == 422, path


def test_csrf_refusal_shows_what_was_typed(editor_client, edition):
    response = submit_form(editor_client, editor_client.get(STORY_URL), note=NOTE, csrf_token="x")
    assert (response.status_code, get_typed_texts(response)) == (403, TYPED_TEXTS)


def test_expired_sign_in_shows_what_was_typed(editor_client, edition, clock):
    page = editor_client.get(STORY_URL)
    clock.now += timedelta(days=30)

    response = submit_form(editor_client, page, note=NOTE)

    assert (response.status_code, get_typed_texts(response)) == (401, TYPED_TEXTS)


def test_expired_sign_in_links_back_to_the_form(editor_client, edition, clock):
    page = editor_client.get(STORY_URL)
    clock.now += timedelta(days=30)

    response = submit_form(editor_client, page, note=NOTE)

    assert get_texts(response, "//a[@href=''][@target='_blank']") == ["Sign in from a new tab"]


def test_database_outage_shows_what_was_typed(editor_client, edition, runtime, tmp_path):
    page = editor_client.get(STORY_URL)
    console = next(route.app for route in editor_client.app.routes if hasattr(route, "routes"))
    unreachable_engine = create_database_engine(f"postgresql:///missing?host={tmp_path}")
    console.state.runtime = replace(runtime, engine=unreachable_engine)

    response = submit_form(editor_client, page, note=NOTE)

    assert (response.status_code, get_typed_texts(response)) == (503, TYPED_TEXTS)


def test_error_page_never_shows_a_password(client):
    response = client.post("/console/sign-in", data={"email": "a@example.com", "password": "x"})
    assert get_typed_texts(response) == ["a@example.com"]


def test_error_page_shows_no_text_from_another_site(client):
    response = client.post(STORY_URL, data={"note": NOTE}, headers={"Sec-Fetch-Site": "cross-site"})
    assert get_typed_texts(response) == []
