import io
from unittest.mock import DEFAULT, Mock

import pytest
from mutagen.mp3 import MP3
from sqlalchemy import select

from firstchai.audio.service import find_episode, get_audio_path, list_dates_needing_audio
from firstchai.editions.enums import EditionStatus
from firstchai.pipeline.audio.episode import ensure_episode
from firstchai.pipeline.audio.speech import SpeechError
from firstchai.pipeline.models import Run
from tests.clock import TODAY, wait_until
from tests.factories.editions import create_correction, create_edition, create_episode


@pytest.fixture(autouse=True)
def synthesiser(speech_server):
    """Answers every line with one short tone, which keeps encoding fast."""
    speech_server.synthesise_wav = Mock(return_value=speech_server.synthesise_wav("word", "female"))
    return speech_server.synthesise_wav


@pytest.fixture(autouse=True)
def edition(session):
    return create_edition(session, stories_per_section=1)


def find_current_episode(session):
    session.expire_all()
    return find_episode(session, edition_date=TODAY)


def list_runs(session):
    return session.execute(select(Run.kind, Run.outcome, Run.error).order_by(Run.id)).all()


def list_transcript_texts(session):
    return [cue["text"] for cue in find_current_episode(session).transcript]


def list_spoken_texts(synthesiser):
    return [call.args[0] for call in synthesiser.call_args_list]


def correct_summary(session, edition):
    edition.get_sharpest_story().summary = "Sales rose 5%."
    create_correction(session, edition)


def call_once_during_rendering(synthesiser, callback):
    """Call callback when the speech server first receives the second headline."""

    def handle_line(text, gender):
        if text == "Headline two." and list_spoken_texts(synthesiser).count(text) == 1:
            callback()
        return DEFAULT

    synthesiser.side_effect = handle_line


def test_served_mp3_matches_the_audio_in_the_edition_response(runtime, client):
    ensure_episode(runtime, edition_date=TODAY)

    audio = client.get("/editions/latest").json()["audio"]
    content = client.get(audio["url"]).content
    mp3 = MP3(io.BytesIO(content))

    assert len(content) == audio["byteCount"]
    assert mp3.info.length == pytest.approx(audio["durationSec"], abs=0.06)
    assert [chapter["startSec"] for chapter in audio["chapters"]] == [2, 7, 12]
    assert sorted(frame.start_time for frame in mp3.tags.getall("CHAP")) == [0, 2000, 7000, 12000]


def test_new_episode_invalidates_the_cached_edition(runtime, client):
    assert client.get("/editions/latest").json()["audioId"] is None

    ensure_episode(runtime, edition_date=TODAY)

    assert wait_until(lambda: client.get("/editions/latest").json()["audioId"])


def test_speech_server_receives_spoken_text(runtime, synthesiser):
    ensure_episode(runtime, edition_date=TODAY)

    assert "December sales rose thirty-one percent." in list_spoken_texts(synthesiser)


def test_second_call_records_no_run(runtime, session):
    ensure_episode(runtime, edition_date=TODAY)
    ensure_episode(runtime, edition_date=TODAY)

    assert list_runs(session) == [("audio", "succeeded", None)]


def test_concurrent_call_records_no_run(runtime, session, synthesiser):
    call_once_during_rendering(synthesiser, lambda: ensure_episode(runtime, edition_date=TODAY))

    ensure_episode(runtime, edition_date=TODAY)

    assert list_runs(session) == [("audio", "succeeded", None)]


def test_draft_edition_is_not_rendered(runtime, session, edition):
    edition.status = EditionStatus.DRAFT
    session.commit()

    ensure_episode(runtime, edition_date=TODAY)

    assert list_runs(session) == []


def test_corrected_text_is_rendered_again(runtime, session, edition):
    ensure_episode(runtime, edition_date=TODAY)
    correct_summary(session, edition)

    ensure_episode(runtime, edition_date=TODAY)

    assert "Sales rose 5%." in list_transcript_texts(session)
    assert list_dates_needing_audio(session) == []


def test_replaced_episode_keeps_its_url_and_content(runtime, session, edition, client):
    ensure_episode(runtime, edition_date=TODAY)
    first_id = find_current_episode(session).id
    first_content = client.get(f"/audio/{first_id}.mp3").content
    correct_summary(session, edition)

    ensure_episode(runtime, edition_date=TODAY)

    assert find_current_episode(session).id != first_id
    assert client.get(f"/audio/{first_id}.mp3").content == first_content


def test_correction_that_changes_no_spoken_text_is_not_rendered(runtime, session, edition):
    ensure_episode(runtime, edition_date=TODAY)
    create_correction(session, edition)

    ensure_episode(runtime, edition_date=TODAY)

    assert len(list_runs(session)) == 1
    assert list_dates_needing_audio(session) == []


def test_correction_during_rendering_is_rendered_by_the_same_call(
    runtime, session, edition, synthesiser
):
    call_once_during_rendering(synthesiser, lambda: correct_summary(session, edition))

    ensure_episode(runtime, edition_date=TODAY)

    assert "Sales rose 5%." in list_transcript_texts(session)


def test_deleted_file_is_rendered_again(runtime, session, settings):
    ensure_episode(runtime, edition_date=TODAY)
    get_audio_path(settings, find_current_episode(session).id).unlink()

    ensure_episode(runtime, edition_date=TODAY)

    assert get_audio_path(settings, find_current_episode(session).id).is_file()


def test_only_the_failed_segment_is_retried(runtime, speech_server, synthesiser):
    call_once_during_rendering(synthesiser, Mock(side_effect=RuntimeError))

    ensure_episode(runtime, edition_date=TODAY)

    texts = [request.input[0].source for request in speech_server.requests]
    assert {text for text in texts if texts.count(text) > 1} == {"Headline two."}


def test_speech_failure_is_recorded_on_the_run(runtime, session, synthesiser):
    synthesiser.side_effect = RuntimeError

    with pytest.raises(SpeechError):
        ensure_episode(runtime, edition_date=TODAY)

    assert list_runs(session) == [("audio", "failed", "speech server returned HTTP 500")]


def test_speech_failure_keeps_the_earlier_episode(runtime, session, edition, synthesiser):
    create_episode(session, edition, id="2027-01-08-abc")
    correct_summary(session, edition)
    synthesiser.side_effect = RuntimeError

    with pytest.raises(SpeechError):
        ensure_episode(runtime, edition_date=TODAY)

    assert find_current_episode(session).id == "2027-01-08-abc"
    assert list_dates_needing_audio(session) == [TODAY]


def test_failed_write_leaves_no_file_and_no_episode(runtime, session, settings, monkeypatch):
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError("No space left on device")))

    with pytest.raises(OSError, match="No space left"):
        ensure_episode(runtime, edition_date=TODAY)

    assert list((settings.media_directory / "audio").iterdir()) == []
    assert find_current_episode(session) is None
