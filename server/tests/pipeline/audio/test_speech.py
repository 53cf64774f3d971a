import base64
import json
import struct
from unittest.mock import Mock

import httpx2
import pytest

from firstchai.pipeline.audio.pcm import BYTES_PER_SECOND
from firstchai.pipeline.audio.speech import SpeechError, check_speech_server, synthesise_speech


def build_wav(sample_rate=22_050, type_code="f", sample=0.5, duration_seconds=1):
    width = struct.calcsize(type_code)
    format_tag = 1 if type_code == "h" else 3
    data = struct.pack(f"<{type_code}", sample) * sample_rate * duration_seconds
    return (
        struct.pack("<4sI8sI", b"RIFF", 36 + len(data), b"WAVEfmt ", 16)
        + struct.pack("<HHIIHH", format_tag, 1, sample_rate, sample_rate * width, width, width * 8)
        + struct.pack("<4sI", b"data", len(data))
        + data
    )


def build_response(*wavs):
    audio = [{"audioContent": base64.b64encode(wav).decode()} for wav in wavs]
    return httpx2.Response(200, json={"audio": audio, "config": {"samplingRate": 22_050}})


def synthesise_phrase(handler):
    transport = httpx2.MockTransport(handler)
    with httpx2.Client(base_url="http://speech.example.com", transport=transport) as client:
        [clip] = synthesise_speech(client, ["Good morning."], voice="male")
    return clip


def test_request_follows_the_indic_tts_protocol():
    handler = Mock(return_value=build_response(build_wav()))

    synthesise_phrase(handler)

    [request] = handler.call_args.args
    assert (request.method, request.url.path) == ("POST", "/")
    assert json.loads(request.content) == {
        "input": [{"source": "Good morning."}],
        "config": {"language": {"sourceLanguage": "en"}, "gender": "male"},
    }


@pytest.mark.parametrize(
    ("sample_rate", "type_code", "sample"),
    [(16_000, "f", 0.5), (22_050, "d", 0.5), (44_100, "h", 16_384)],
)
def test_sample_rate_and_format_are_read_from_the_wav(sample_rate, type_code, sample):
    response = build_response(build_wav(sample_rate, type_code, sample))

    clip = synthesise_phrase(Mock(return_value=response))

    assert len(clip) == BYTES_PER_SECOND
    assert memoryview(clip).cast("h")[1000] == pytest.approx(16_384, abs=2)


@pytest.mark.parametrize(
    "failure",
    [
        pytest.param(httpx2.ReadTimeout("timed out"), id="timeout"),
        pytest.param(httpx2.Response(500), id="server error"),
        pytest.param(httpx2.Response(200, text="<html>"), id="not JSON"),
        pytest.param(build_response(), id="no clip"),
        pytest.param(build_response(b""), id="empty file"),
        pytest.param(build_response(b"not audio"), id="not WAV"),
        pytest.param(build_response(build_wav(duration_seconds=0)), id="no samples"),
    ],
)
def test_transient_failure_is_retried(failure):
    handler = Mock(side_effect=[failure, build_response(build_wav())])

    assert len(synthesise_phrase(handler)) == BYTES_PER_SECOND


def test_retries_stop_after_three_attempts():
    handler = Mock(return_value=httpx2.Response(503))

    with pytest.raises(SpeechError, match="HTTP 503"):
        synthesise_phrase(handler)

    assert handler.call_count == 3


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (httpx2.Response(200, json={"status": "ERROR", "status_text": "No model"}), "No model"),
        (httpx2.Response(422), "HTTP 422"),
    ],
)
def test_refusal_is_not_retried(response, expected_message):
    handler = Mock(return_value=response)

    with pytest.raises(SpeechError, match=expected_message):
        synthesise_phrase(handler)

    assert handler.call_count == 1


def test_check_reports_the_voice_and_duration(settings, speech_server):
    assert check_speech_server(settings) == "female voice, 0.8 s of audio"


def test_check_names_the_missing_setting(settings):
    with pytest.raises(SpeechError, match="SPEECH_BASE_URL is not set"):
        check_speech_server(settings)
