"""Writes an episode's transcript as WebVTT."""

import html

from firstchai.audio.models import TranscriptCue
from firstchai.podcast.text import format_timestamp, replace_control_characters


def render_transcript(cues: list[TranscriptCue]) -> str:
    return "\n".join(["WEBVTT\n", *(_render_cue(cue) for cue in cues)])


def _render_cue(cue: TranscriptCue) -> str:
    start = format_timestamp(cue["start_sec"], "milliseconds")
    end = format_timestamp(cue["end_sec"], "milliseconds")
    # A blank line would end the cue. Escaping ">" also keeps "-->" out of its text.
    single_line = " ".join(replace_control_characters(cue["text"]).split())
    return f"{start} --> {end}\n{html.escape(single_line, quote=False)}\n"
