"""Joins synthesised lines with pauses, and derives every offset from the sample count."""

from dataclasses import dataclass, field

from firstchai.audio.models import Chapter, StoryOffset, TranscriptCue
from firstchai.pipeline.audio.pcm import BYTES_PER_SAMPLE, BYTES_PER_SECOND, SAMPLE_RATE
from firstchai.pipeline.audio.script import Segment

LINE_PAUSE_SECONDS = 0.25
SEGMENT_PAUSE_SECONDS = 0.5
# The app notices a hidden chapter slightly after it starts, and must not play its first syllable.
CHAPTER_LEAD_IN_SECONDS = 0.5


@dataclass
class Timeline:
    pcm: bytearray = field(default_factory=bytearray)
    chapters: list[Chapter] = field(default_factory=list)
    story_offsets: list[StoryOffset] = field(default_factory=list)
    transcript: list[TranscriptCue] = field(default_factory=list)

    def get_duration_seconds(self) -> float:
        return round(len(self.pcm) / BYTES_PER_SECOND, 3)

    def append_segment(self, segment: Segment, clips: list[bytes]) -> None:
        """Append clips, which holds the PCM of each of the segment's lines."""
        if segment.section_id:
            self.pad_to_whole_second()
            start_sec = int(self.get_duration_seconds())
            self.chapters.append(Chapter(section_id=segment.section_id, start_sec=start_sec))
            self._append_silence(CHAPTER_LEAD_IN_SECONDS)
        if segment.story_id:
            self.story_offsets.append(
                StoryOffset(story_id=segment.story_id, start_sec=self.get_duration_seconds())
            )
        for line, clip in zip(segment.lines, clips, strict=True):
            self._append_line(line.text, clip)
        self._append_silence(SEGMENT_PAUSE_SECONDS)

    def pad_to_whole_second(self) -> None:
        self.pcm += bytes(-len(self.pcm) % BYTES_PER_SECOND)

    def _append_line(self, text: str, clip: bytes) -> None:
        start_sec = self.get_duration_seconds()
        self.pcm += clip
        self.transcript.append(
            TranscriptCue(start_sec=start_sec, end_sec=self.get_duration_seconds(), text=text)
        )
        self._append_silence(LINE_PAUSE_SECONDS)

    def _append_silence(self, duration_seconds: float) -> None:
        self.pcm += bytes(round(duration_seconds * SAMPLE_RATE) * BYTES_PER_SAMPLE)
