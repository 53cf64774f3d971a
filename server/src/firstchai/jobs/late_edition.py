"""Mails the operator, once, why an edition is late."""

from datetime import date, datetime, time

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from firstchai.clock import IST, combine_ist
from firstchai.database.locks import try_advisory_lock
from firstchai.editions.models import Edition
from firstchai.editions.service import IS_PUBLISHED
from firstchai.jobs.models import LateEditionAlert
from firstchai.mail import is_mail_configured, send_mail
from firstchai.pipeline.models import Run, RunKind, RunOutcome
from firstchai.public_urls import get_review_page_url
from firstchai.runtime import Runtime
from firstchai.settings import Settings

ALERT_TIME = time(6, 30)
MAX_LISTED_FAILURE_COUNT = 10


def is_edition_published(session: Session, *, edition_date: date) -> bool:
    is_published = exists().where(Edition.id == edition_date, IS_PUBLISHED)
    return session.execute(select(is_published)).scalar_one()


def is_alert_due(
    session: Session, *, settings: Settings, edition_date: date, now: datetime
) -> bool:
    return (
        settings.alert_email is not None
        and is_mail_configured(settings)
        and now >= combine_ist(edition_date, ALERT_TIME)
        and not is_edition_published(session, edition_date=edition_date)
        and session.get(LateEditionAlert, edition_date) is None
    )


def send_late_edition_alert(runtime: Runtime, *, edition_date: date) -> None:
    """Safe to repeat. After a MailError the alert is still due."""
    settings, now = runtime.settings, runtime.clock.get_now()
    with try_advisory_lock(runtime.engine, f"late_edition_alert:{edition_date}") as is_acquired:
        if not is_acquired or settings.alert_email is None:
            return
        with runtime.begin_snapshot() as session:
            if not is_alert_due(session, settings=settings, edition_date=edition_date, now=now):
                return
            causes = _list_causes(session, edition_date)
        paragraphs = [
            f"The edition for {edition_date} was not published by {ALERT_TIME:%H:%M} IST. "
            "Readers keep the previous one, and the build is retried until midnight.",
            *causes,
            get_review_page_url(settings, edition_date),
        ]
        send_mail(
            settings,
            recipient=settings.alert_email,
            subject=f"First Chai: the edition for {edition_date} is late",
            body="\n\n".join(paragraphs),
        )
        with runtime.begin_transaction() as session:
            session.add(LateEditionAlert(edition_date=edition_date, sent_at=now))


def _list_causes(session: Session, edition_date: date) -> list[str]:
    latest_run = (
        select(Run)
        .filter_by(kind=RunKind.EDITION, target_date=edition_date)
        .order_by(Run.id.desc())
        .limit(1)
    )
    causes = []
    if unfinished_run := session.scalar(latest_run.filter_by(outcome=RunOutcome.RUNNING)):
        causes.append(_describe_unfinished_run(unfinished_run))
    if failed_run := session.scalar(latest_run.where(Run.error.is_not(None))):
        causes.append(_describe_failed_run(failed_run))
    return causes or ["No build has started. Check that a worker serves the pipeline queue."]


def _describe_unfinished_run(run: Run) -> str:
    progress = f" It is in the stage {run.stages[-1].name!r}." if run.stages else ""
    return f"{_format_run_name(run)} has not finished.{progress}"


def _describe_failed_run(run: Run) -> str:
    failures = [f"- {stage.name}: {failure}" for stage in run.stages for failure in stage.failures]
    summary = f"{_format_run_name(run)} failed: {run.error}"
    return "\n".join([summary, *failures[:MAX_LISTED_FAILURE_COUNT]])


def _format_run_name(run: Run) -> str:
    return f"The build that started at {run.started_at.astimezone(IST):%H:%M} IST"
