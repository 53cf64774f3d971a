"""Pauses a transport for every worker, after a rate limit or a configuration error."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.delivery.alerts import send_transport_alert
from firstchai.delivery.enums import Transport
from firstchai.delivery.models import TransportState
from firstchai.delivery.outcomes import Outcome, OutcomeKind
from firstchai.runtime import Runtime

DEFAULT_THROTTLED_PAUSE = timedelta(seconds=30)
STOPPED_PAUSE = timedelta(minutes=15)

logger = structlog.get_logger(__name__)


def is_transport_paused(session: Session, *, transport: Transport, now: datetime) -> bool:
    is_paused = exists().where(
        TransportState.transport == transport, TransportState.paused_until > now
    )
    return session.scalars(select(is_paused)).one()


def pause_transport(runtime: Runtime, *, transport: Transport, outcome: Outcome) -> None:
    is_stopped = outcome.kind is OutcomeKind.STOPPED
    duration = STOPPED_PAUSE if is_stopped else outcome.retry_after or DEFAULT_THROTTLED_PAUSE
    paused_until = runtime.clock.get_now() + duration
    with runtime.begin_transaction() as session:
        session.execute(
            insert(TransportState)
            .values(transport=transport, paused_until=paused_until)
            .on_conflict_do_update(
                index_elements=[TransportState.transport],
                set_={"paused_until": func.greatest(TransportState.paused_until, paused_until)},
            )
        )
    logger.warning("transport_paused", transport=transport, error=outcome.error, until=paused_until)
    if is_stopped:
        problem = (
            f"Delivery has stopped: {outcome.error}. "
            "It resumes by itself once the cause is fixed, until each message's cut-off."
        )
        send_transport_alert(runtime, transport=transport, problem=problem)
