from datetime import timedelta

import pytest
from sqlalchemy import select

from firstchai.console.voices.markdown import render_markdown
from firstchai.voices.models import VoicesSource
from tests.factories.voices import THIS_WEEK, create_piece
from tests.pages import get_field_errors, get_form_values, get_texts, parse_page, submit_form

VOICES_URL = "/console/voices"
TRANSCRIPT = {
    "person": "Kavya Rao",
    "outlet": "Roadmap Radio",
    "url": "https://example.com/episodes/12",
    "category": "product",
    "text": "\r\n".join(["We ship a small change every day."] * 120),
}


def paste_transcript(client, **overrides):
    return submit_form(client, client.get(f"{VOICES_URL}/transcript"), **TRANSCRIPT | overrides)


def test_pasted_transcript_is_stored_as_a_source(editor_client, session):
    paste_transcript(editor_client)

    source = session.scalar(select(VoicesSource))
    expected = TRANSCRIPT | {"text": TRANSCRIPT["text"].replace("\r", "")}
    assert {name: getattr(source, name) for name in TRANSCRIPT} == expected


def test_pasted_transcript_is_listed_as_waiting(editor_client):
    rows = get_texts(paste_transcript(editor_client), "//*[@id='transcripts']/*[@class='row']")
    assert rows == ["Kavya Rao · Roadmap Radio Waiting: Product"]


def test_transcript_of_over_a_megabyte_is_accepted(editor_client):
    response = paste_transcript(editor_client, text="चाय " * 120_000)
    assert get_texts(response, "//*[@role='status']") == ["Transcript saved"]


@pytest.mark.parametrize(
    ("field_name", "text", "expected"),
    [
        ("text", "Too short.", "Paste at least 800 words. This has 2."),
        ("url", "javascript:alert(1)", "Enter a full link that starts with https://."),
        ("person", " ", "Fill this in."),
    ],
)
def test_refused_transcript_keeps_every_field(editor_client, field_name, text, expected):
    response = paste_transcript(editor_client, **{field_name: text})

    values = get_form_values(response)
    assert get_field_errors(response) == {field_name: expected}
    for name, value in (TRANSCRIPT | {field_name: text}).items():
        assert values[name].splitlines() == value.splitlines()


def test_unpublished_piece_leaves_the_api(editor_client, session):
    piece = create_piece(session)
    submit_form(editor_client, editor_client.get(VOICES_URL), "Unpublish")
    assert editor_client.get(f"/voices/{piece.id}").status_code == 404


def test_earlier_week_can_be_opened(editor_client, session):
    create_piece(session, week_of=THIS_WEEK - timedelta(weeks=2), title="An older piece")

    [query] = parse_page(editor_client.get(VOICES_URL)).xpath("//nav[@aria-label='Weeks']/a/@href")

    assert get_texts(editor_client.get(VOICES_URL + query), "//article/h2") == ["An older piece"]


def test_markdown_renders_no_html_link_or_image():
    html = render_markdown("**Small** <b>depots</b> ![a](https://example.com/a.png)")
    assert html == (
        "<p><strong>Small</strong> &lt;b&gt;depots&lt;/b&gt; ![a](https://example.com/a.png)</p>\n"
    )
