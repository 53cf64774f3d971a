"""A stand-in for AI4Bharat Indic-TTS. It speaks with espeak-ng, or emits tones without it."""

import base64
import io
import math
import shutil
import subprocess
import wave
from array import array
from functools import cache
from typing import Literal

import av
from fastapi import FastAPI
from pydantic import JsonValue

from firstchai.api.schema import Schema

# Indic-TTS reports 22050 even when its audio has another rate.
REPORTED_SAMPLE_RATE = 22_050
SAMPLE_RATE = 16_000
WORDS_PER_MINUTE = 145
# Yields about WORDS_PER_MINUTE on news text.
ESPEAK_SPEED = 140
TONE_FREQUENCIES_HZ = (262, 330, 392, 330)
TONE_AMPLITUDE = 6000


class SpeechInput(Schema):
    source: str


class SpeechLanguage(Schema):
    source_language: str


class SpeechConfig(Schema):
    language: SpeechLanguage
    gender: Literal["female", "male"]


class SpeechRequest(Schema):
    input: list[SpeechInput]
    config: SpeechConfig


class SpeechStandIn:
    def __init__(self) -> None:
        self.uses_espeak = shutil.which("espeak-ng") is not None
        self.requests: list[SpeechRequest] = []
        self.application = FastAPI()
        self.application.post("/")(self._handle_request)

    def _handle_request(self, request: SpeechRequest) -> dict[str, JsonValue]:
        self.requests.append(request)
        if request.config.language.source_language != "en":
            return {"status": "ERROR", "status_text": "Unsupported language!"}
        wavs = [self.synthesise_wav(item.source, request.config.gender) for item in request.input]
        return {
            "audio": [{"audioContent": base64.b64encode(wav).decode()} for wav in wavs],
            "config": {"language": {"sourceLanguage": "en"}, "samplingRate": REPORTED_SAMPLE_RATE},
        }

    def synthesise_wav(self, text: str, gender: str) -> bytes:
        wav = _run_espeak(text, gender) if self.uses_espeak else _generate_tones(len(text.split()))
        return _convert_to_float_wav(wav)


def _run_espeak(text: str, gender: str) -> bytes:
    voice = "en-gb+f3" if gender == "female" else "en-gb"
    command = ["espeak-ng", "-v", voice, "-s", str(ESPEAK_SPEED), "-z", "--stdin", "--stdout"]
    # In its own session, so that Ctrl-C does not fail a request that is in progress.
    return subprocess.run(
        command, input=f"{text}\n".encode(), capture_output=True, check=True, start_new_session=True
    ).stdout


def _generate_tones(word_count: int) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(2)
        writer.setframerate(SAMPLE_RATE)
        for index in range(word_count):
            frequency_hz = TONE_FREQUENCIES_HZ[index % len(TONE_FREQUENCIES_HZ)]
            writer.writeframes(_generate_tone(frequency_hz))
    return output.getvalue()


@cache
def _generate_tone(frequency_hz: int) -> bytes:
    """Return 16-bit samples that fade in and out over the duration of one word."""
    sample_count = SAMPLE_RATE * 60 // WORDS_PER_MINUTE
    samples = array("h")
    for index in range(sample_count):
        amplitude = TONE_AMPLITUDE * math.sin(math.pi * index / sample_count)
        samples.append(round(amplitude * math.sin(math.tau * frequency_hz * index / SAMPLE_RATE)))
    return samples.tobytes()


def _convert_to_float_wav(wav: bytes) -> bytes:
    output = io.BytesIO()
    with (
        av.open(io.BytesIO(wav), "r", format="wav") as source,
        av.open(output, "w", format="wav") as destination,
    ):
        stream = destination.add_stream("pcm_f32le", rate=SAMPLE_RATE)
        stream.codec_context.layout = "mono"
        for frame in [*source.decode(audio=0), None]:
            destination.mux(stream.encode(frame))
    return output.getvalue()
