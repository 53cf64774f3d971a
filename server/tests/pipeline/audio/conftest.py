import pytest

from firstchai.pipeline.audio import speech
from firstchai_dev.background_server import serve_in_background
from firstchai_dev.stand_ins.speech import SpeechStandIn


@pytest.fixture(autouse=True)
def disable_retry_delay(monkeypatch):
    monkeypatch.setattr(speech, "INITIAL_RETRY_DELAY_SECONDS", 0)


@pytest.fixture
def speech_server(settings):
    """Emits tones, whether or not espeak-ng is installed."""
    stand_in = SpeechStandIn()
    stand_in.uses_espeak = False
    with serve_in_background(stand_in.application) as settings.speech_base_url:
        yield stand_in
