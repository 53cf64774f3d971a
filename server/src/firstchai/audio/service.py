from datetime import date
from http import HTTPStatus
from pathlib import Path

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from firstchai.audio.models import AudioEpisode
from firstchai.audio.schemas import AudioEpisodeResponse
from firstchai.editions.models import Correction, Edition, Mover
from firstchai.editions.service import IS_PUBLISHED
from firstchai.errors import ApiError
from firstchai.public_urls import get_artwork_url, get_audio_url
from firstchai.settings import Settings


class AudioNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "AUDIO_NOT_FOUND"
    message = "That episode is not available"


def find_episode(session: Session, *, edition_date: date) -> AudioEpisode | None:
    return session.scalar(select(AudioEpisode).where(AudioEpisode.edition_id == edition_date))


def list_dates_needing_audio(session: Session) -> list[date]:
    """Return the published editions whose episode is missing or may be outdated, newest first.

    Published text changes only through a correction or the release of a withheld mover, so
    comparing those two counts finds every candidate without building a script.
    """
    corrections = (
        select(Correction.edition_id, func.count().label("row_count"))
        .group_by(Correction.edition_id)
        .subquery()
    )
    withheld_movers = (
        select(Mover.edition_id, func.count().label("row_count"))
        .where(Mover.is_withheld)
        .group_by(Mover.edition_id)
        .subquery()
    )
    needs_audio = or_(
        AudioEpisode.id.is_(None),
        AudioEpisode.correction_count != func.coalesce(corrections.c.row_count, 0),
        AudioEpisode.withheld_mover_count != func.coalesce(withheld_movers.c.row_count, 0),
    )
    return list(
        session.scalars(
            select(Edition.id)
            .outerjoin(AudioEpisode)
            .outerjoin(corrections, corrections.c.edition_id == Edition.id)
            .outerjoin(withheld_movers, withheld_movers.c.edition_id == Edition.id)
            .where(IS_PUBLISHED, needs_audio)
            .order_by(Edition.id.desc())
        )
    )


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
