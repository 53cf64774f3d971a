import base64
import io

import pytest
from fastapi.testclient import TestClient
from mutagen.wave import WAVE

from firstchai_dev.stand_ins.speech import SpeechStandIn

WAVE_FORMAT_IEEE_FLOAT = 3


@pytest.fixture(autouse=True)
def restrict_executable_path(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))


def request_speech(text, language="en"):
    body = {
        "input": [{"source": text}],
        "config": {"language": {"sourceLanguage": language}, "gender": "female"},
    }
    return TestClient(SpeechStandIn().application).post("/", json=body).json()


def read_wav_info(response):
    return WAVE(io.BytesIO(base64.b64decode(response["audio"][0]["audioContent"]))).info


def test_audio_is_float_wav_at_another_rate_than_the_reported_one():
    response = request_speech("Good morning.")

    info = read_wav_info(response)

    assert (info.audio_format, info.sample_rate) == (WAVE_FORMAT_IEEE_FLOAT, 16_000)
    assert response["config"]["samplingRate"] == 22_050


def test_unsupported_language_is_an_error_in_the_body():
    assert request_speech("Bonjour.", language="fr") == {
        "status": "ERROR",
        "status_text": "Unsupported language!",
    }


def test_tones_last_a_minute_for_145_words():
    assert read_wav_info(request_speech("word " * 145)).length == pytest.approx(60, abs=0.1)


def test_espeak_receives_the_text_on_stdin_when_installed(tmp_path):
    (tmp_path / "output.wav").write_bytes(SpeechStandIn().synthesise_wav("word", "female"))
    executable = tmp_path / "espeak-ng"
    executable.write_text(f"#!/bin/sh\ncd '{tmp_path}'\n/bin/cat > input.txt\n/bin/cat output.wav")
    executable.chmod(0o700)

    request_speech("--version")

    assert (tmp_path / "input.txt").read_text() == "--version\n"
