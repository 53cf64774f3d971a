"""Absolute URLs that responses, messages and mail link to."""

from datetime import date

from firstchai.settings import Settings


def get_edition_page_url(settings: Settings, edition_date: date) -> str:
    return f"{settings.public_base_url}/brief/{edition_date}"


def get_invite_page_url(settings: Settings, code: str) -> str:
    return f"{settings.public_base_url}/join/{code}"


def get_audio_url(settings: Settings, audio_id: str) -> str:
    return f"{settings.public_base_url}/audio/{audio_id}.mp3"


def get_artwork_url(settings: Settings) -> str:
    return f"{settings.public_base_url}/static/artwork.jpg"


def get_review_page_url(settings: Settings, edition_date: date) -> str:
    return f"{settings.public_base_url}/console/editions/{edition_date}"


def get_podcast_feed_url(settings: Settings) -> str:
    return f"{settings.public_base_url}/podcast.xml"
