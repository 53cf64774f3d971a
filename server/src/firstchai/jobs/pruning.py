"""Deletes working data that has expired. Published content is never pruned."""

from datetime import timedelta

from sqlalchemy import delete

from firstchai.jobs.database_broker import delete_consumed_messages
from firstchai.pipeline.feeds.store import prune_feed_data
from firstchai.pipeline.models import Run
from firstchai.pipeline.voices.source_store import prune_unused_sources
from firstchai.rate_limits.service import delete_expired_counters
from firstchai.runtime import Runtime

RUN_RETENTION = timedelta(days=90)


def prune_data(runtime: Runtime) -> None:
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        prune_feed_data(session, now=now)
        prune_unused_sources(session, now=now)
        delete_expired_counters(session, now=now)
        session.execute(delete(Run).where(Run.started_at < now - RUN_RETENTION))
        if runtime.settings.celery_broker_url is None:
            delete_consumed_messages(session)
