from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from datetime import datetime

from firstchai.runtime import Runtime
from firstchai_dev.clock import FixedClock
from firstchai_dev.runtime import load_settings
from firstchai_dev.sources.sample_sources import SampleSources
from firstchai_dev.sources.serving import serve_sources


@contextmanager
def open_past_runtime(runtime: Runtime, *, now: datetime) -> Iterator[Runtime]:
    """Yield a copy of runtime that is fixed at now and sees the samples as they were then.

    It has its own clock and source stand-ins, so requests served meanwhile are unaffected.
    """
    clock = FixedClock(now)
    with serve_sources(SampleSources(clock)) as source_values:
        settings = load_settings(runtime.settings.model_dump() | source_values)
        yield replace(runtime, settings=settings, clock=clock)
