"""The function that each kind of job calls."""

from collections.abc import Callable
from contextlib import suppress
from datetime import date

import structlog

from firstchai.console.review_mail import send_review_requests
from firstchai.delivery.push.morning import send_morning_pushes
from firstchai.delivery.push.teaser import send_evening_teasers
from firstchai.delivery.telegram.posting import sync_telegram_posts
from firstchai.delivery.whatsapp.briefs import send_whatsapp_briefs
from firstchai.jobs.job import Job, JobKind
from firstchai.jobs.late_edition import send_late_edition_alert
from firstchai.jobs.pruning import prune_data
from firstchai.mail import MailError
from firstchai.pipeline.audio.episode import ensure_episode
from firstchai.pipeline.audio.speech import SpeechError
from firstchai.pipeline.edition.build import build_edition
from firstchai.pipeline.edition.errors import BuildInProgressError, EditionBuildError
from firstchai.pipeline.feeds.catalogue import CatalogueError
from firstchai.pipeline.feeds.polling import poll_feeds
from firstchai.pipeline.voices.build import VoicesBuildError, VoicesInProgressError, build_voices
from firstchai.runtime import Runtime

HANDLERS: dict[JobKind, Callable[[Runtime, date], object]] = {
    JobKind.POLL_FEEDS: lambda runtime, _: poll_feeds(runtime),
    JobKind.BUILD_EDITION: lambda runtime, day: build_edition(runtime, edition_date=day),
    JobKind.RENDER_AUDIO: lambda runtime, day: ensure_episode(runtime, edition_date=day),
    JobKind.BUILD_VOICES: lambda runtime, day: build_voices(runtime, week_of=day),
    JobKind.PRUNE_DATA: lambda runtime, _: prune_data(runtime),
    JobKind.SEND_MORNING_PUSHES: lambda runtime, _: send_morning_pushes(runtime),
    JobKind.SEND_EVENING_TEASERS: lambda runtime, _: send_evening_teasers(runtime),
    JobKind.SYNC_TELEGRAM_POSTS: lambda runtime, _: sync_telegram_posts(runtime),
    JobKind.SEND_WHATSAPP_BRIEFS: lambda runtime, _: send_whatsapp_briefs(runtime),
    JobKind.SEND_REVIEW_REQUESTS: lambda runtime, _: send_review_requests(runtime),
    JobKind.SEND_LATE_EDITION_ALERT: (
        lambda runtime, day: send_late_edition_alert(runtime, edition_date=day)
    ),
}

logger = structlog.get_logger(__name__)


def run_job(runtime: Runtime, job: Job) -> None:
    """An expected failure is logged as one line. The schedule decides when to try again."""
    try:
        with suppress(BuildInProgressError, VoicesInProgressError):
            HANDLERS[job.kind](runtime, job.target_date)
    except (CatalogueError, EditionBuildError, MailError, SpeechError, VoicesBuildError) as error:
        logger.error("job_failed", kind=job.kind, target_date=job.target_date, error=str(error))
