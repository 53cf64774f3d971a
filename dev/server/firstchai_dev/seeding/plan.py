"""What seeding does, and in which order. Every step is safe to repeat."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta
from functools import partial

from firstchai.clock import get_week_start
from firstchai.pipeline.audio.episode import ensure_episode
from firstchai.runtime import Runtime
from firstchai_dev.seeding.attempts import seed_attempts
from firstchai_dev.seeding.editions import build_sample_edition, ensure_edition
from firstchai_dev.seeding.leagues import seed_leagues
from firstchai_dev.seeding.reviews import seed_reviews
from firstchai_dev.seeding.voices import build_sample_voices, ensure_voices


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
        SeedStep("reviews", partial(seed_reviews, edition_dates=past_dates)),
        SeedStep("leagues", seed_leagues),
        SeedStep("quiz attempts", partial(seed_attempts, quiz_dates=[today, *past_dates])),
        _plan_sample_voices(get_week_start(today)),
        _plan_sample_voices(get_week_start(today) - timedelta(weeks=1)),
        *map(_plan_audio, past_dates),
    ]


def plan_real_source_seeding(today: date, past_dates: list[date]) -> list[SeedStep]:
    """Real feeds hold only one day's news, so past_dates are not built."""
    return [
        SeedStep(f"edition {today}", partial(ensure_edition, edition_date=today)),
        _plan_audio(today),
        SeedStep("voices", partial(ensure_voices, week_of=get_week_start(today))),
    ]


def limit_audio_steps(steps: list[SeedStep], max_count: int) -> list[SeedStep]:
    """Plans list the newest episode first."""
    skipped_steps = [step for step in steps if step.renders_audio][max_count:]
    return [step for step in steps if step not in skipped_steps]


def _plan_sample_edition(day: date) -> SeedStep:
    return SeedStep(f"edition {day}", partial(build_sample_edition, edition_date=day))


def _plan_sample_voices(week_of: date) -> SeedStep:
    return SeedStep(f"voices {week_of}", partial(build_sample_voices, week_of=week_of))


def _plan_audio(day: date) -> SeedStep:
    return SeedStep(f"audio {day}", partial(ensure_episode, edition_date=day), renders_audio=True)
