"""Builds and publishes one edition. Safe to repeat, and to run in several processes at once."""

from datetime import date

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from firstchai.clock import get_ist_date
from firstchai.database.locks import try_advisory_lock
from firstchai.editions.models import Edition, Story
from firstchai.editions.service import IS_PUBLISHED, find_published_edition
from firstchai.pipeline.edition.errors import BuildInProgressError, EditionBuildError
from firstchai.pipeline.edition.publication import attach_quiz, publish_edition
from firstchai.pipeline.edition.stages import build_draft, build_quiz
from firstchai.pipeline.feeds.catalogue import CatalogueError
from firstchai.pipeline.feeds.store import RETENTION_PERIOD
from firstchai.pipeline.model.client import open_model_client
from firstchai.pipeline.model.errors import ModelError
from firstchai.pipeline.models import RunKind
from firstchai.pipeline.runs import record_run
from firstchai.quizzes.models import QUESTION_COUNT, Quiz
from firstchai.runtime import Runtime


def build_edition(runtime: Runtime, *, edition_date: date) -> None:
    """Return once the edition is published, or raise EditionBuildError.

    A draft is rebuilt. A published edition keeps its text, and gains a quiz if it lacks one.
    """
    today = get_ist_date(runtime.clock.get_now())
    if edition_date > today:
        raise EditionBuildError(f"date {edition_date} is in the future; today in IST is {today}")
    with try_advisory_lock(runtime.engine, f"edition:{edition_date}") as is_acquired:
        if not is_acquired:
            raise BuildInProgressError(f"another process is building edition {edition_date}")
        with runtime.begin_transaction() as session:
            if is_build_complete(session, edition_date=edition_date):
                return
            published_edition = find_published_edition(session, edition_date=edition_date)
        if published_edition is None and today - edition_date > RETENTION_PERIOD:
            raise EditionBuildError(
                f"date {edition_date} is too old; "
                f"articles are kept for {RETENTION_PERIOD.days} days"
            )
        try:
            _run_build(runtime, edition_date, published_edition)
        except (CatalogueError, ModelError) as error:
            raise EditionBuildError(str(error)) from error


def is_build_complete(session: Session, *, edition_date: date) -> bool:
    """Return whether the edition is published, with a quiz or too few stories ever to have one."""
    story_count = select(func.count()).where(Story.edition_id == edition_date).scalar_subquery()
    has_quiz = exists().where(Quiz.edition_id == edition_date)
    is_complete = exists().where(
        Edition.id == edition_date, IS_PUBLISHED, has_quiz | (story_count < QUESTION_COUNT)
    )
    return session.execute(select(is_complete)).scalar_one()


def _run_build(runtime: Runtime, edition_date: date, published_edition: Edition | None) -> None:
    with (
        record_run(runtime, kind=RunKind.EDITION, target_date=edition_date) as run,
        open_model_client(runtime.settings) as client,
    ):
        edition = published_edition or build_draft(runtime, run, client, edition_date=edition_date)
        quiz = build_quiz(run, client, edition=edition)
        with run.record_stage("publication"), runtime.begin_transaction() as session:
            now = runtime.clock.get_now()
            publish_edition(session, edition_date=edition_date, now=now)
            if quiz is not None:
                attach_quiz(session, quiz=quiz, source_edition=edition, now=now)
