"""Publishes drafts, and queues builds and audio."""

from datetime import date

import structlog
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import SQLAlchemyError

from firstchai.clock import get_ist_date
from firstchai.console.errors import ActionUnavailableError, format_sentence
from firstchai.editions.service import find_published_edition
from firstchai.jobs.queue import enqueue_audio, enqueue_edition_build
from firstchai.pipeline.edition.errors import EditionBuildError
from firstchai.pipeline.edition.publication import publish_edition
from firstchai.runtime import Runtime

logger = structlog.get_logger(__name__)


def request_build(runtime: Runtime, *, edition_date: date) -> None:
    if _is_published(runtime, edition_date):
        raise ActionUnavailableError("A published brief is never rebuilt. Correct it instead")
    if edition_date > get_ist_date(runtime.clock.get_now()):
        raise ActionUnavailableError("That day’s news hasn’t happened yet")
    enqueue_edition_build(runtime, edition_date=edition_date)


def publish_draft(runtime: Runtime, *, edition_date: date) -> None:
    try:
        with runtime.begin_transaction() as session:
            publish_edition(session, edition_date=edition_date, now=runtime.clock.get_now())
    except EditionBuildError as error:
        raise ActionUnavailableError(format_sentence(str(error))) from error
    request_audio_update(runtime, edition_date=edition_date)


def retry_audio(runtime: Runtime, *, edition_date: date) -> None:
    if not _is_published(runtime, edition_date):
        raise ActionUnavailableError("Audio is recorded after the brief is published")
    enqueue_audio(runtime, edition_date=edition_date)


def request_audio_update(runtime: Runtime, *, edition_date: date) -> None:
    """Follows a committed change, which a broker outage must not report as failed.

    The scheduler also finds outdated audio by itself.
    """
    try:
        enqueue_audio(runtime, edition_date=edition_date)
    except (BrokerError, SQLAlchemyError) as error:
        logger.warning("audio_not_enqueued", edition_date=edition_date, error=str(error))


def _is_published(runtime: Runtime, edition_date: date) -> bool:
    with runtime.begin_transaction() as session:
        return find_published_edition(session, edition_date=edition_date) is not None
