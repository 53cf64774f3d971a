"""Mails the operator about a transport, at most once a day."""

import structlog
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from firstchai.clock import get_ist_date
from firstchai.delivery.enums import Transport
from firstchai.delivery.models import TransportState
from firstchai.mail import MailError, send_mail
from firstchai.runtime import Runtime

logger = structlog.get_logger(__name__)


def send_transport_alert(runtime: Runtime, *, transport: Transport, problem: str) -> None:
    logger.error("transport_needs_attention", transport=transport, problem=problem)
    recipient = runtime.settings.alert_email
    if recipient is None or not _claim_alert(runtime, transport=transport):
        return
    subject = f"First Chai: {transport} delivery needs attention"
    try:
        send_mail(runtime.settings, recipient=recipient, subject=subject, body=problem)
    except MailError as error:
        logger.error("transport_alert_failed", transport=transport, error=str(error))
        _release_alert(runtime, transport=transport)


def _claim_alert(runtime: Runtime, *, transport: Transport) -> bool:
    today = get_ist_date(runtime.clock.get_now())
    with runtime.begin_transaction() as session:
        claimed_transport = session.scalar(
            insert(TransportState)
            .values(transport=transport, last_alert_date=today)
            .on_conflict_do_update(
                index_elements=[TransportState.transport],
                set_={"last_alert_date": today},
                where=TransportState.last_alert_date.is_distinct_from(today),
            )
            .returning(TransportState.transport)
        )
    return claimed_transport is not None


def _release_alert(runtime: Runtime, *, transport: Transport) -> None:
    with runtime.begin_transaction() as session:
        session.execute(
            update(TransportState)
            .where(TransportState.transport == transport)
            .values(last_alert_date=None)
        )
