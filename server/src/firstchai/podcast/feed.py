"""Renders the RSS feed, following the PSP-1 specification."""

import uuid
from dataclasses import dataclass
from email.utils import format_datetime

from jinja2 import Environment, PackageLoader, StrictUndefined

from firstchai.audio.chapters import TitledChapter, list_titled_chapters
from firstchai.audio.models import AudioEpisode
from firstchai.clock import IST
from firstchai.editions.enums import SECTION_TITLES
from firstchai.editions.models import Edition
from firstchai.podcast.text import format_timestamp, replace_control_characters
from firstchai.public_urls import (
    get_artwork_url,
    get_audio_url,
    get_edition_page_url,
    get_podcast_feed_url,
)
from firstchai.settings import Settings

PODCAST_GUID_NAMESPACE = uuid.UUID("ead4c236-bf58-58c6-a2c6-a6b28d128cb6")

templates = Environment(
    loader=PackageLoader("firstchai.podcast"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters["format_timestamp"] = format_timestamp
templates.filters["format_rfc_2822"] = lambda instant: format_datetime(instant.astimezone(IST))


@dataclass(frozen=True)
class FeedItem:
    edition: Edition
    episode: AudioEpisode
    chapters: list[TitledChapter]
    page_url: str
    audio_url: str


def compute_podcast_guid(feed_url: str) -> uuid.UUID:
    return uuid.uuid5(PODCAST_GUID_NAMESPACE, feed_url.partition("://")[2])


def render_feed(episodes: list[tuple[Edition, AudioEpisode]], *, settings: Settings) -> str:
    feed_url = get_podcast_feed_url(settings)
    items = [
        FeedItem(
            edition=edition,
            episode=episode,
            chapters=list_titled_chapters(episode.chapters, duration_sec=episode.duration_sec),
            page_url=get_edition_page_url(settings, edition.id),
            audio_url=get_audio_url(settings, episode.id),
        )
        for edition, episode in episodes
    ]
    feed = templates.get_template("feed.xml").render(
        items=items,
        section_titles=SECTION_TITLES,
        base_url=settings.public_base_url,
        feed_url=feed_url,
        artwork_url=get_artwork_url(settings),
        owner_email=settings.podcast_owner_email,
        podcast_guid=compute_podcast_guid(feed_url),
    )
    return replace_control_characters(feed)
