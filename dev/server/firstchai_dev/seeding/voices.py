"""Builds Voices through the real pipeline."""

from datetime import date

from tenacity import retry, retry_if_exception_type, wait_fixed

from firstchai.clock import combine_ist, get_ist_date
from firstchai.jobs.schedule import VOICES_BUILD_TIMES
from firstchai.pipeline.voices.build import VoicesInProgressError, build_voices
from firstchai.pipeline.voices.slots import list_open_slots
from firstchai.runtime import Runtime
from firstchai_dev.seeding.past_runtime import open_past_runtime


@retry(retry=retry_if_exception_type(VoicesInProgressError), wait=wait_fixed(0.5))
def ensure_voices(runtime: Runtime, *, week_of: date) -> None:
    """Build the week, after any build that the worker is running."""
    build_voices(runtime, week_of=week_of)


def build_sample_voices(runtime: Runtime, *, week_of: date) -> None:
    """Fill each open slot as of the morning on which it opened."""
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        slots = list_open_slots(session, week_of=week_of, today=get_ist_date(now))
    for day in sorted({slot.opens_on for slot in slots}):
        build_time = min(combine_ist(day, VOICES_BUILD_TIMES[0]), now)
        with open_past_runtime(runtime, now=build_time) as past_runtime:
            ensure_voices(past_runtime, week_of=week_of)
