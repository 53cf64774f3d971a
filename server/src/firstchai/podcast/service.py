from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from firstchai.audio.chapters import list_titled_chapters
from firstchai.audio.models import AudioEpisode
from firstchai.audio.service import AudioNotFoundError
from firstchai.editions.models import Edition
from firstchai.editions.service import EDITION_CONTENT_OPTIONS, IS_PUBLISHED
from firstchai.podcast.schemas import PodcastChapterResponse, PodcastChaptersResponse

MAX_ITEM_COUNT = 30


def list_recent_episodes(session: Session, *, today: date) -> list[tuple[Edition, AudioEpisode]]:
    """Return the newest published editions that have audio, newest first."""
    rows = session.execute(
        select(Edition, AudioEpisode)
        .join(AudioEpisode)
        .where(Edition.id <= today, IS_PUBLISHED)
        .order_by(Edition.id.desc())
        .limit(MAX_ITEM_COUNT)
        .options(*EDITION_CONTENT_OPTIONS)
    )
    return [(edition, episode) for edition, episode in rows]


def get_published_episode(session: Session, *, edition_date: date) -> AudioEpisode:
    episode = session.scalar(
        select(AudioEpisode).join(Edition).where(Edition.id == edition_date, IS_PUBLISHED)
    )
    if episode is None:
        raise AudioNotFoundError
    return episode


def build_chapters_response(episode: AudioEpisode) -> PodcastChaptersResponse:
    return PodcastChaptersResponse(
        chapters=[
            PodcastChapterResponse(
                start_time=chapter.start_sec, end_time=chapter.end_sec, title=chapter.title
            )
            for chapter in list_titled_chapters(episode.chapters, duration_sec=episode.duration_sec)
        ]
    )
