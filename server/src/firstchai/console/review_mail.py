"""Mails each editor once about an edition that awaits review."""

from datetime import date, datetime, timedelta

import structlog
from sqlalchemy import delete, exists, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.console.models import Editor, ReviewRequest
from firstchai.editions.enums import SectionId
from firstchai.editions.models import Edition, Section
from firstchai.editions.service import IS_PUBLISHED
from firstchai.mail import MailError, is_mail_configured, send_mail
from firstchai.public_urls import get_review_page_url
from firstchai.runtime import Runtime
from firstchai.web.formatting import format_day

# Without it, a new editor would get a mail for every past edition that nobody reviewed.
MAX_EDITION_AGE = timedelta(hours=18)

logger = structlog.get_logger(__name__)


def send_review_requests(runtime: Runtime) -> None:
    """Safe to repeat and to run concurrently. The next call retries a mail that failed."""
    if not is_mail_configured(runtime.settings):
        return
    with runtime.begin_transaction() as session:
        due_requests = _list_due_requests(session, now=runtime.clock.get_now())
    for edition_date, editor in due_requests:
        if _claim_request(runtime, edition_date=edition_date, editor=editor):
            _send_request(runtime, edition_date=edition_date, editor=editor)


def _list_due_requests(session: Session, *, now: datetime) -> list[tuple[date, Editor]]:
    is_sent = exists().where(
        ReviewRequest.edition_id == Edition.id, ReviewRequest.editor_id == Editor.id
    )
    rows = session.execute(
        select(Edition.id, Editor)
        .join_from(Edition, Section)
        .join(Editor, true())
        .where(IS_PUBLISHED, Edition.published_at > now - MAX_EDITION_AGE)
        .where(Section.id == SectionId.STOCK_MARKET, Section.reviewed_at.is_(None), ~is_sent)
        .order_by(Editor.id)
    )
    return [(edition_date, editor) for edition_date, editor in rows]


def _claim_request(runtime: Runtime, *, edition_date: date, editor: Editor) -> bool:
    with runtime.begin_transaction() as session:
        claimed_id = session.scalar(
            insert(ReviewRequest)
            .values(edition_id=edition_date, editor_id=editor.id)
            .on_conflict_do_nothing()
            .returning(ReviewRequest.editor_id)
        )
    return claimed_id is not None


def _send_request(runtime: Runtime, *, edition_date: date, editor: Editor) -> None:
    day = format_day(edition_date)
    body = (
        f"The brief for {day} is published, and its Stock Market section awaits review.\n\n"
        f"{get_review_page_url(runtime.settings, edition_date)}"
    )
    subject = f"Review the brief for {day}"
    try:
        send_mail(runtime.settings, recipient=editor.email, subject=subject, body=body)
    except MailError as error:
        logger.error("review_request_failed", editor_id=editor.id, error=str(error))
        with runtime.begin_transaction() as session:
            session.execute(
                delete(ReviewRequest).filter_by(edition_id=edition_date, editor_id=editor.id)
            )
