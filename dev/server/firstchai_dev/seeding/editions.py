"""Builds editions through the real pipeline."""

from datetime import date, time

from sqlalchemy import delete
from tenacity import retry, retry_if_exception_type, wait_fixed

from firstchai.clock import combine_ist
from firstchai.pipeline.edition.build import build_edition, is_build_complete
from firstchai.pipeline.edition.errors import BuildInProgressError
from firstchai.pipeline.feeds.models import FeedArticle
from firstchai.runtime import Runtime
from firstchai_dev.seeding.past_runtime import open_past_runtime

PUBLICATION_TIME = time(6)


@retry(retry=retry_if_exception_type(BuildInProgressError), wait=wait_fixed(0.5))
def ensure_edition(runtime: Runtime, *, edition_date: date) -> None:
    """Build the edition, or wait for the process that is already building it."""
    build_edition(runtime, edition_date=edition_date)


def build_sample_edition(runtime: Runtime, *, edition_date: date) -> None:
    """Run the pipeline as of that date's morning, against the sources as they were then."""
    now = min(combine_ist(edition_date, PUBLICATION_TIME), runtime.clock.get_now())
    with runtime.begin_transaction() as session:
        if is_build_complete(session, edition_date=edition_date):
            return
        # Articles of an earlier day that was polled but not built would displace this day's.
        session.execute(delete(FeedArticle).where(FeedArticle.published_at <= now))
    with open_past_runtime(runtime, now=now) as past_runtime:
        ensure_edition(past_runtime, edition_date=edition_date)
