from datetime import timedelta

import pytest
from sqlalchemy import select

from firstchai.jobs.database_broker import MESSAGES_TABLE
from firstchai.jobs.pruning import prune_data
from firstchai.jobs.queue import enqueue_audio
from firstchai.pipeline.feeds.models import FeedArticle
from firstchai.pipeline.feeds.store import save_articles
from firstchai.pipeline.models import Run, RunStage
from firstchai.rate_limits.models import FailureCounter
from firstchai.voices.models import VoicesSource
from tests.clock import NOW, TODAY
from tests.factories.feeds import build_report
from tests.factories.jobs import drain_jobs
from tests.factories.runs import create_run
from tests.factories.voices import create_piece
from tests.factories.voices_feeds import paste_letter

LONG_AGO = NOW - timedelta(days=91)

pytestmark = pytest.mark.usefixtures("empty_broker")


def list_values_after_pruning(runtime, column):
    prune_data(runtime)
    with runtime.begin_transaction() as session:
        return session.scalars(select(column).order_by(column)).all()


def test_only_consumed_messages_are_deleted(runtime):
    enqueue_audio(runtime, edition_date=TODAY)
    drain_jobs(runtime)
    enqueue_audio(runtime, edition_date=TODAY)

    assert list_values_after_pruning(runtime, MESSAGES_TABLE.c.visible) == [True]


def test_only_old_runs_are_deleted(runtime, session):
    create_run(session, started_at=LONG_AGO, stages=[RunStage(name="feeds", started_at=LONG_AGO)])
    recent_run = create_run(session, started_at=NOW - timedelta(days=90))

    assert list_values_after_pruning(runtime, Run.id) == [recent_run.id]


def test_only_old_articles_are_deleted(runtime, session):
    save_articles(session, articles=[build_report("Old", age_hours=400), build_report("New")])
    session.commit()

    assert list_values_after_pruning(runtime, FeedArticle.title) == ["New"]


def test_only_expired_failure_counters_are_deleted(runtime, session):
    session.add(FailureCounter(key_hash=b"expired", failure_count=1, expires_at=NOW))
    session.add(FailureCounter(key_hash=b"live", failure_count=1, expires_at=NOW + timedelta(1)))
    session.commit()

    assert list_values_after_pruning(runtime, FailureCounter.key_hash) == [b"live"]


def test_only_old_voices_sources_without_a_piece_are_deleted(runtime, session):
    paste_letter(session, url="https://example.com/old", now=LONG_AGO)
    paste_letter(session, url="https://example.com/new")
    create_piece(session, source_url="https://example.com/used", published_at=LONG_AGO)

    assert list_values_after_pruning(runtime, VoicesSource.url) == [
        "https://example.com/new",
        "https://example.com/used",
    ]
