"""What seeding does, and in which order. Every step is safe to repeat."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from functools import partial

from firstchai.pipeline.audio.episode import ensure_episode
from firstchai.runtime import Runtime
from firstchai_dev.seeding.attempts import seed_attempts
from firstchai_dev.seeding.editions import build_sample_edition, ensure_edition
from firstchai_dev.seeding.leagues import seed_leagues


@dataclass(frozen=True)
class SeedStep:
    name: str
    run: Callable[[Runtime], None]
    renders_audio: bool = False


SeedPlanner = Callable[[date, list[date]], list[SeedStep]]
"""Receives today's date and the earlier dates to seed, newest first."""


def plan_sample_seeding(today: date, past_dates: list[date]) -> list[SeedStep]:
    """What the Today screen needs comes first."""
    return [
        _plan_sample_edition(today),
        _plan_audio(today),
        *map(_plan_sample_edition, past_dates),
        SeedStep("leagues", seed_leagues),
        SeedStep("quiz attempts", partial(seed_attempts, quiz_dates=[today, *past_dates])),
        *map(_plan_audio, past_dates),
    ]


def plan_real_source_seeding(today: date, past_dates: list[date]) -> list[SeedStep]:
    """Real feeds hold only one day's news, so past_dates are not built."""
    return [
        SeedStep(f"edition {today}", partial(ensure_edition, edition_date=today)),
        _plan_audio(today),
    ]


def _plan_sample_edition(day: date) -> SeedStep:
    return SeedStep(f"edition {day}", partial(build_sample_edition, edition_date=day))


def _plan_audio(day: date) -> SeedStep:
    return SeedStep(f"audio {day}", partial(ensure_episode, edition_date=day), renders_audio=True)
