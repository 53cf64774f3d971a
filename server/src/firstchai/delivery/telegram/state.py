"""Compares each edition with what has been posted of it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from firstchai.audio.models import AudioEpisode
from firstchai.audio.service import find_episode, get_audio_path
from firstchai.clock import get_ist_date
from firstchai.delivery.enums import Channel, DeliveryStatus
from firstchai.delivery.models import Delivery, TelegramPost
from firstchai.delivery.telegram.client import AudioUpload
from firstchai.delivery.telegram.layout import compute_layout
from firstchai.delivery.telegram.rendering import build_post_content
from firstchai.editions.models import Correction, Edition
from firstchai.editions.service import IS_PUBLISHED, get_published_edition
from firstchai.public_urls import get_edition_page_url
from firstchai.settings import Settings


@dataclass(frozen=True)
class PostState:
    edition_date: date
    texts: list[str]
    correction_count: int
    has_new_corrections: bool
    audio: AudioUpload | None
    audio_id: str | None
    has_new_audio: bool
    is_started: bool
    """Whether any message is in the channel, or may be."""
    message_ids: Mapping[str, str | None]
    """By recipient. A message that Telegram did not acknowledge has none."""


def list_outdated_edition_dates(session: Session, *, now: datetime) -> list[date]:
    """Consider today's edition and those synced before. Newest first."""
    correction_count = select(func.count()).where(Correction.edition_id == Edition.id)
    return list(
        session.scalars(
            select(Edition.id)
            .outerjoin(TelegramPost, TelegramPost.edition_id == Edition.id)
            .outerjoin(AudioEpisode, AudioEpisode.edition_id == Edition.id)
            .where(
                IS_PUBLISHED,
                (Edition.id == get_ist_date(now)) | TelegramPost.edition_id.is_not(None),
                TelegramPost.correction_count.is_distinct_from(correction_count.scalar_subquery())
                | TelegramPost.audio_id.is_distinct_from(AudioEpisode.id),
            )
            .order_by(Edition.id.desc())
        )
    )


def prepare_post(session: Session, *, edition_date: date, settings: Settings) -> PostState:
    """Store the layout of the edition's current text, and return what a sync needs."""
    edition = get_published_edition(session, edition_date=edition_date)
    episode = find_episode(session, edition_date=edition_date)
    content = build_post_content(edition, page_url=get_edition_page_url(settings, edition_date))
    post = session.get(TelegramPost, edition_date) or TelegramPost(
        edition_id=edition_date, layout=[]
    )
    post.layout = compute_layout(content, previous_layout=post.layout)
    session.add(post)
    posted_deliveries = session.scalars(
        select(Delivery).where(
            Delivery.edition_id == edition_date,
            Delivery.channel == Channel.TELEGRAM,
            Delivery.status.in_([DeliveryStatus.SENT, DeliveryStatus.UNKNOWN]),
        )
    )
    message_ids = {delivery.recipient: delivery.message_id for delivery in posted_deliveries}
    audio_id = episode.id if episode else None
    return PostState(
        edition_date=edition_date,
        texts=[
            content.render_message(block_ids, message_index=message_index)
            for message_index, block_ids in enumerate(post.layout)
        ],
        correction_count=len(edition.corrections),
        has_new_corrections=len(edition.corrections) > (post.correction_count or 0),
        audio=_build_audio_upload(episode, settings=settings) if episode else None,
        audio_id=audio_id,
        has_new_audio=audio_id != post.audio_id,
        is_started=bool(message_ids),
        message_ids=message_ids,
    )


def mark_post_synced(session: Session, *, state: PostState) -> None:
    session.execute(
        update(TelegramPost)
        .where(TelegramPost.edition_id == state.edition_date)
        .values(correction_count=state.correction_count, audio_id=state.audio_id)
    )


def release_unknown_edits(session: Session, *, edition_date: date, now: datetime) -> None:
    """An edit is idempotent, so repeating one with an unknown outcome duplicates nothing."""
    session.execute(
        update(Delivery)
        .where(
            Delivery.edition_id == edition_date,
            Delivery.channel == Channel.TELEGRAM_EDIT,
            Delivery.status == DeliveryStatus.UNKNOWN,
        )
        .values(status=DeliveryStatus.DEFERRED, retry_at=now)
    )


def _build_audio_upload(episode: AudioEpisode, *, settings: Settings) -> AudioUpload:
    return AudioUpload(
        path=get_audio_path(settings, episode.id),
        title=f"The brief for {episode.edition_id:%-d %B %Y}",
        caption="Listen to the brief, read by an AI voice.",
        duration_seconds=episode.duration_sec,
    )
