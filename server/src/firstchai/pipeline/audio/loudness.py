"""Loudness normalisation by gain and limiter, which is faster than FFmpeg's loudnorm filter."""

from collections.abc import Iterator
from contextlib import suppress
from fractions import Fraction
from itertools import chain
from typing import cast

import av
from av.filter import Graph

from firstchai.pipeline.audio.pcm import (
    CHANNEL_LAYOUT,
    SAMPLE_FORMAT,
    SAMPLE_RATE,
    split_into_frames,
)
from firstchai.pipeline.audio.speech import SpeechError

# ebur128 reports its absolute gate when no audio is louder than that.
SILENCE_LUFS = -70
# -1.5 dBFS, which leaves headroom for MP3 encoding under a true peak of -1 dBTP.
PEAK_AMPLITUDE = 0.84

Filter = tuple[str, str]
"""An FFmpeg filter's name and arguments."""


def normalise_loudness(pcm: bytes, *, target_lufs: float) -> Iterator[av.AudioFrame]:
    source_lufs = _measure_loudness(pcm, [])
    if source_lufs <= SILENCE_LUFS:
        raise SpeechError(f"the synthesised audio is silent: source_lufs={source_lufs}")
    gain_db = target_lufs - source_lufs
    # The limiter lowers the loudness by an amount that depends on the voice.
    gain_db += target_lufs - _measure_loudness(pcm, _build_gain_filters(gain_db))
    return _apply_filters(pcm, _build_gain_filters(gain_db))


def _build_gain_filters(gain_db: float) -> list[Filter]:
    # latency=1 removes the limiter's lookahead delay, so that sample offsets stay exact.
    return [
        ("volume", f"{gain_db:.2f}dB"),
        ("alimiter", f"limit={PEAK_AMPLITUDE}:level=0:latency=1"),
    ]


def _measure_loudness(pcm: bytes, filters: list[Filter]) -> float:
    """Return the integrated loudness of pcm after filters, in LUFS."""
    integrated_lufs: float = SILENCE_LUFS
    for frame in _apply_filters(pcm, [*filters, ("ebur128", "metadata=1")]):
        integrated_lufs = float(frame.metadata.get("lavfi.r128.I", integrated_lufs))
    return integrated_lufs


def _apply_filters(pcm: bytes, filters: list[Filter]) -> Iterator[av.AudioFrame]:
    graph = Graph()
    source = graph.add_abuffer(
        sample_rate=SAMPLE_RATE,
        format=SAMPLE_FORMAT,
        layout=CHANNEL_LAYOUT,
        time_base=Fraction(1, SAMPLE_RATE),
    )
    nodes = [graph.add(name, arguments) for name, arguments in filters]
    graph.link_nodes(source, *nodes, graph.add("abuffersink")).configure()
    for frame in chain(split_into_frames(pcm), [None]):
        graph.push(frame)
        with suppress(BlockingIOError, EOFError):
            while True:
                yield cast(av.AudioFrame, graph.pull())
