"""Converts the formats that a podcast:transcript tag may link to into plain text."""

from collections.abc import Callable, Iterable
from functools import partial
from io import StringIO
from itertools import groupby

import webvtt
from pydantic import BaseModel

from firstchai.pipeline.feeds.plain_text import (
    convert_html_to_text,
    normalise_line,
    normalise_lines,
)


class Segment(BaseModel):
    speaker: str | None = None
    body: str


class JsonTranscript(BaseModel):
    segments: list[Segment]


def _join_segments(segments: Iterable[Segment]) -> str:
    """Return one line for each speaker's turn. Segments end in the middle of sentences."""
    lines = []
    for speaker, turn in groupby(segments, key=lambda segment: segment.speaker):
        text = " ".join(segment.body for segment in turn)
        lines.append(normalise_line(f"{speaker}: {text}" if speaker else text))
    return "\n".join(lines)


def _parse_captions(caption_format: str, text: str) -> str:
    captions = webvtt.from_buffer(StringIO(text), format=caption_format).captions
    return _join_segments(Segment(speaker=caption.voice, body=caption.text) for caption in captions)


def _parse_json(text: str) -> str:
    return _join_segments(JsonTranscript.model_validate_json(text).segments)


PARSERS_BY_MEDIA_TYPE: dict[str, Callable[[str], str]] = {
    "text/vtt": partial(_parse_captions, "vtt"),
    "application/x-subrip": partial(_parse_captions, "srt"),
    "application/srt": partial(_parse_captions, "srt"),
    "application/json": _parse_json,
    "text/html": convert_html_to_text,
    "text/plain": normalise_lines,
}


def parse_transcript(content: bytes, *, media_type: str) -> str:
    """Raise ValueError for an unknown media_type or malformed content."""
    parse_text = PARSERS_BY_MEDIA_TYPE.get(media_type.partition(";")[0].strip().lower())
    if parse_text is None:
        raise ValueError(f"unsupported transcript media_type={media_type!r}")
    return parse_text(content.decode("utf-8-sig", errors="replace"))
