from datetime import datetime
from typing import TypedDict

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firstchai.database.base import Model
from firstchai.editions.models import EditionKey


class Chapter(TypedDict):
    section_id: str
    start_sec: int


class StoryOffset(TypedDict):
    story_id: str
    start_sec: float


class TranscriptCue(TypedDict):
    start_sec: float
    end_sec: float
    text: str


class AudioEpisode(Model):
    """An edition's current episode. A new rendering has a new id, and so a new URL."""

    __tablename__ = "audio_episodes"

    id: Mapped[str] = mapped_column(primary_key=True)
    edition_id: Mapped[EditionKey] = mapped_column(unique=True)
    duration_sec: Mapped[int]
    byte_count: Mapped[int]
    chapters: Mapped[list[Chapter]] = mapped_column(JSONB)
    story_offsets: Mapped[list[StoryOffset]] = mapped_column(JSONB)
    transcript: Mapped[list[TranscriptCue]] = mapped_column(JSONB, deferred=True)
    script_hash: Mapped[str]
    """Differs from the hash of the edition's script once a correction changes spoken text."""
    correction_count: Mapped[int] = mapped_column(default=0)
    withheld_mover_count: Mapped[int] = mapped_column(default=0)
    """Both counts are the edition's, from when script_hash was last found to be current."""
    created_at: Mapped[datetime]
