"""Turns a script into an MP3 file under a new id."""

import os
import secrets
from datetime import date
from pathlib import Path

from firstchai.audio.chapters import list_titled_chapters
from firstchai.audio.models import AudioEpisode
from firstchai.audio.service import get_audio_path
from firstchai.pipeline.audio.mp3 import encode_mp3
from firstchai.pipeline.audio.script import Segment, hash_script
from firstchai.pipeline.audio.speech import create_speech_client, synthesise_speech
from firstchai.pipeline.audio.timeline import Timeline
from firstchai.pipeline.runs import RunRecorder
from firstchai.runtime import Runtime
from firstchai.settings import Settings


def render_episode(
    runtime: Runtime, *, run: RunRecorder, edition_date: date, script: list[Segment]
) -> AudioEpisode:
    """Write the MP3 file, and return the unsaved row that describes it."""
    audio_id = f"{edition_date}-{secrets.token_hex(6)}"
    with run.record_stage("speech"):
        timeline = _synthesise_script(runtime.settings, script)
    duration_sec = int(timeline.get_duration_seconds())
    with run.record_stage("encoding"):
        mp3 = encode_mp3(
            bytes(timeline.pcm),
            title=f"First Chai, {edition_date.day} {edition_date:%B %Y}",
            chapters=list_titled_chapters(timeline.chapters, duration_sec=duration_sec),
        )
        _write_file_atomically(get_audio_path(runtime.settings, audio_id), mp3)
    return AudioEpisode(
        id=audio_id,
        edition_id=edition_date,
        duration_sec=duration_sec,
        byte_count=len(mp3),
        chapters=timeline.chapters,
        story_offsets=timeline.story_offsets,
        transcript=timeline.transcript,
        script_hash=hash_script(script),
        created_at=runtime.clock.get_now(),
    )


def _synthesise_script(settings: Settings, script: list[Segment]) -> Timeline:
    timeline = Timeline()
    with create_speech_client(settings) as client:
        for segment in script:
            texts = [line.spoken_text for line in segment.lines]
            clips = synthesise_speech(client, texts, voice=settings.speech_voice)
            timeline.append_segment(segment, clips)
    timeline.pad_to_whole_second()
    return timeline


def _write_file_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".partial")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
