import pytest

from firstchai.podcast.transcript import render_transcript
from tests.factories.editions import create_edition, create_episode


def test_chapters_cover_the_episode_from_zero(client, session):
    create_episode(session, create_edition(session))

    assert client.get("/podcast/2027-01-08/chapters.json").json() == {
        "version": "1.2.0",
        "chapters": [
            {"startTime": 0, "endTime": 10, "title": "Good morning"},
            {"startTime": 10, "endTime": 140, "title": "AI & Tech"},
            {"startTime": 140, "endTime": 270, "title": "Product & Business"},
            {"startTime": 270, "endTime": 420, "title": "Stock Market"},
        ],
    }


def test_transcript_is_webvtt(client, session):
    cues = [
        {"start_sec": 0, "end_sec": 1.001, "text": "Good morning."},
        {"start_sec": 59.75, "end_sec": 61.5, "text": "It raised ₹5 crore."},
    ]
    create_episode(session, create_edition(session), transcript=cues)

    assert client.get("/podcast/2027-01-08/transcript.vtt").text == (
        "WEBVTT\n\n"
        "00:00:00.000 --> 00:00:01.001\nGood morning.\n\n"
        "00:00:59.750 --> 00:01:01.500\nIt raised ₹5 crore.\n"
    )


def test_markup_and_line_breaks_stay_inside_their_cue():
    cue = {"start_sec": 0, "end_sec": 1, "text": "<v R&D>\r\n\r\na --> b\x1b"}

    assert render_transcript([cue]).splitlines()[3:] == ["&lt;v R&amp;D&gt; a --&gt; b"]


@pytest.mark.parametrize("file_name", ["chapters.json", "transcript.vtt"])
def test_file_of_an_edition_without_audio_is_404(client, session, file_name):
    create_edition(session)

    response = client.get(f"/podcast/2027-01-08/{file_name}")

    assert (response.status_code, response.json()["code"]) == (404, "AUDIO_NOT_FOUND")


def test_impossible_date_is_422(client):
    assert client.get("/podcast/2027-02-30/transcript.vtt").status_code == 422
