from pydantic import Field

from firstchai.api.schema import Schema
from firstchai.users.push_registration import PushPlatform

MAX_PUSH_TOKEN_LENGTH = 1024


class PushTokenRequest(Schema):
    token: str = Field(max_length=MAX_PUSH_TOKEN_LENGTH, pattern=r"^[A-Za-z0-9_:-]+$", repr=False)
    """The native APNs or FCM token."""
    platform: PushPlatform
    reminder_time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    """HH:mm in IST."""
    evening_teaser: bool


class PushTokenResponse(Schema):
    server_delivers: bool
    """When false, the server sends nothing and the app schedules local notifications."""


class ChannelsResponse(Schema):
    """A link is null when its channel is not configured."""

    telegram_url: str | None
    whatsapp_url: str | None
    podcast_feed_url: str | None
    apple_podcasts_url: str | None
    spotify_url: str | None
    youtube_url: str | None
