"""The sample long reads in voices/. Every person, company and outlet is invented."""

import tomllib
from datetime import date
from pathlib import Path

from firstchai.pipeline.voices.drafting import PieceDraft
from firstchai.voices.enums import VoicesCategory
from firstchai_dev.samples.rotation import Sample


class VoicesSample(Sample):
    """What an outlet publishes in its feed, and the piece prepared from it."""

    category: VoicesCategory
    weekday: int = 0
    """The day of publication; Monday is 0."""
    outlet: str
    author: str
    title: str
    text: str
    piece: PieceDraft


def _load_week(directory: Path) -> list[VoicesSample]:
    paths = sorted(directory.glob("*.toml"))
    return [VoicesSample.model_validate(tomllib.loads(path.read_text("utf-8"))) for path in paths]


VOICES_WEEKS = [_load_week(path) for path in sorted(Path(__file__).parent.glob("voices/week_*"))]
VOICES_SAMPLES = [sample for week in VOICES_WEEKS for sample in week]


def get_voices_week(day: date) -> list[VoicesSample]:
    # date.min is a Monday.
    week_count = (day - date.min).days // 7
    return VOICES_WEEKS[week_count % len(VOICES_WEEKS)]
