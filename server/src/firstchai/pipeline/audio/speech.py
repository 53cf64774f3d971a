"""The client of the operator's AI4Bharat Indic-TTS server."""

import av
import httpx2
from pydantic import Base64Bytes, BaseModel, Field, ValidationError
from tenacity import Retrying, retry_if_exception_type, stop_after_attempt, wait_exponential

from firstchai.pipeline.audio.pcm import BYTES_PER_SECOND, decode_wav
from firstchai.settings import Settings

# The server synthesises one request at a time, and may run without a GPU.
REQUEST_TIMEOUT = httpx2.Timeout(300, connect=5)
MAX_ATTEMPT_COUNT = 3
INITIAL_RETRY_DELAY_SECONDS = 1


class SpeechError(Exception):
    """The speech server is not configured or gave no usable audio."""


class TransientSpeechError(SpeechError):
    """The same request may succeed when it is repeated."""


class SpeechAudio(BaseModel):
    wav: Base64Bytes = Field(alias="audioContent")


class SpeechResponse(BaseModel):
    """Omits config.samplingRate, which is 22050 whatever the rate of the audio."""

    audio: list[SpeechAudio] = []
    status: str | None = None
    status_text: str | None = None


def create_speech_client(settings: Settings) -> httpx2.Client:
    if settings.speech_base_url is None:
        raise SpeechError("SPEECH_BASE_URL is not set")
    return httpx2.Client(base_url=settings.speech_base_url, timeout=REQUEST_TIMEOUT)


def synthesise_speech(client: httpx2.Client, texts: list[str], *, voice: str) -> list[bytes]:
    """Return the PCM of each text. A transient failure repeats only this request."""
    retrying = Retrying(
        retry=retry_if_exception_type(TransientSpeechError),
        stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
        wait=wait_exponential(multiplier=INITIAL_RETRY_DELAY_SECONDS),
        reraise=True,
    )
    return retrying(_request_clips, client, texts, voice)


def check_speech_server(settings: Settings) -> str:
    """Synthesise one phrase without retrying. Return a one-line report, or raise SpeechError."""
    with create_speech_client(settings) as client:
        [clip] = _request_clips(client, ["Good morning."], settings.speech_voice)
    return f"{settings.speech_voice} voice, {len(clip) / BYTES_PER_SECOND:.1f} s of audio"


def _request_clips(client: httpx2.Client, texts: list[str], voice: str) -> list[bytes]:
    body = {
        "input": [{"source": text} for text in texts],
        "config": {"language": {"sourceLanguage": "en"}, "gender": voice},
    }
    try:
        response = client.post("/", json=body)
    except httpx2.HTTPError as error:
        message = f"speech request failed: {type(error).__name__}: {error}"
        raise TransientSpeechError(message) from error
    if not response.is_success:
        error_class = TransientSpeechError if response.is_server_error else SpeechError
        raise error_class(f"speech server returned HTTP {response.status_code}")
    clips = _decode_clips(response.content)
    if len(clips) != len(texts):
        raise TransientSpeechError(
            f"speech server returned {len(clips)} clips for {len(texts)} inputs"
        )
    if not all(clips):
        raise TransientSpeechError("speech server returned a clip without samples")
    return clips


def _decode_clips(content: bytes) -> list[bytes]:
    try:
        response = SpeechResponse.model_validate_json(content)
        clips = [decode_wav(audio.wav) for audio in response.audio]
    except (ValidationError, av.FFmpegError) as error:
        raise TransientSpeechError("speech response is not JSON with base64 WAV audio") from error
    if response.status == "ERROR":
        raise SpeechError(f"speech server refused the request: {response.status_text}")
    return clips
