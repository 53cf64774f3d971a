from datetime import timedelta

import pytest

from firstchai.pipeline.voices.source_store import PastedSourceError, list_waiting_sources
from tests.clock import NOW
from tests.factories.voices import create_piece
from tests.factories.voices_feeds import LETTER, paste_letter


def test_pasted_fields_are_normalised(session):
    paste_letter(
        session,
        text="\0" + LETTER.text.replace("\n", "\r\n\r\n"),
        person="  Farida \t Contractor ",
        url=" https://example.com/talk?utm_source=mail ",
    )

    [source] = list_waiting_sources(session, now=NOW)

    assert (source.text, source.person, source.url) == (
        LETTER.text.strip(),
        "Farida Contractor",
        "https://example.com/talk",
    )


@pytest.mark.parametrize(
    ("field_name", "value", "expected"),
    [
        pytest.param("text", "word " * 799, "Paste at least 800 words. This has 799", id="short"),
        pytest.param("text", "word " * 100_001, "Paste at most 500,000 characters", id="long"),
        ("person", " \0 ", "Enter a name of up to 120 characters"),
        ("outlet", "x" * 121, "Enter a name of up to 120 characters"),
        ("url", "example.com/talk", "Enter a full link that starts with https://"),
        ("url", "javascript:void(0)", "Enter a full link that starts with https://"),
    ],
)
def test_invalid_field_is_named(session, field_name, value, expected):
    with pytest.raises(PastedSourceError) as raised:
        paste_letter(session, **{field_name: value})

    assert (raised.value.field_name, str(raised.value)) == (field_name, expected)


def test_pasting_a_link_again_replaces_its_source(session):
    paste_letter(session, person="Farida Contracter")
    paste_letter(session, person="Farida Contractor")

    assert [item.person for item in list_waiting_sources(session, now=NOW)] == ["Farida Contractor"]


def test_link_of_an_unpublished_piece_is_refused(session):
    create_piece(session, source_url="https://example.com/talk", unpublished_at=NOW)

    with pytest.raises(PastedSourceError, match="already been written"):
        paste_letter(session, url="http://www.example.com/talk/")


def test_source_stops_waiting_after_eight_days(session):
    paste_letter(session)

    assert list_waiting_sources(session, now=NOW + timedelta(days=8, seconds=1)) == []
