from datetime import date
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from firstchai.audio.models import AudioEpisode
from firstchai.audio.schemas import AudioEpisodeResponse
from firstchai.public_urls import get_artwork_url, get_audio_url
from firstchai.settings import Settings


def find_episode(session: Session, *, edition_date: date) -> AudioEpisode | None:
    return session.scalar(select(AudioEpisode).where(AudioEpisode.edition_id == edition_date))


def get_audio_path(settings: Settings, audio_id: str) -> Path:
    return settings.media_directory / "audio" / f"{audio_id}.mp3"


def build_episode_response(episode: AudioEpisode, *, settings: Settings) -> AudioEpisodeResponse:
    return AudioEpisodeResponse(
        id=episode.id,
        edition_id=episode.edition_id,
        url=get_audio_url(settings, episode.id),
        artwork_url=get_artwork_url(settings),
        duration_sec=episode.duration_sec,
        byte_count=episode.byte_count,
        chapters=episode.chapters,
        story_offsets=episode.story_offsets,
    )
