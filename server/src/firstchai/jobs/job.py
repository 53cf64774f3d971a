"""The unit of background work. Every job is idempotent, so a duplicate message does no harm."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum


class QueueName(StrEnum):
    DELIVERY = "delivery"
    PIPELINE = "pipeline"


class JobKind(StrEnum):
    POLL_FEEDS = "poll_feeds"
    BUILD_EDITION = "build_edition"
    RENDER_AUDIO = "render_audio"
    BUILD_VOICES = "build_voices"
    PRUNE_DATA = "prune_data"
    SEND_MORNING_PUSHES = "send_morning_pushes"
    SEND_EVENING_TEASERS = "send_evening_teasers"
    SYNC_TELEGRAM_POSTS = "sync_telegram_posts"
    SEND_WHATSAPP_BRIEFS = "send_whatsapp_briefs"
    SEND_REVIEW_REQUESTS = "send_review_requests"
    SEND_LATE_EDITION_ALERT = "send_late_edition_alert"


PIPELINE_KINDS = {
    JobKind.POLL_FEEDS,
    JobKind.BUILD_EDITION,
    JobKind.RENDER_AUDIO,
    JobKind.BUILD_VOICES,
    JobKind.PRUNE_DATA,
}


@dataclass(frozen=True)
class Job:
    kind: JobKind
    target_date: date
    """The edition's date, the Monday of a Voices week, or else the day of enqueueing."""

    @property
    def queue_name(self) -> QueueName:
        return QueueName.PIPELINE if self.kind in PIPELINE_KINDS else QueueName.DELIVERY
