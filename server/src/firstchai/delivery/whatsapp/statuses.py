"""Applies failures that Meta reports after it has accepted a message."""

from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from firstchai.clock import get_ist_date
from firstchai.delivery.enums import Channel, Transport
from firstchai.delivery.models import Delivery
from firstchai.delivery.outcomes import Outcome, OutcomeKind
from firstchai.delivery.pauses import pause_transport
from firstchai.delivery.records import UNRECORDED_ERROR, Claim, DeliveryScope, record_outcomes
from firstchai.delivery.whatsapp.error_codes import interpret_error_code
from firstchai.delivery.whatsapp.events import EventBatch
from firstchai.delivery.whatsapp.identifiers import hash_identifier
from firstchai.delivery.whatsapp.subscriptions import apply_refusal
from firstchai.errors import ApiError
from firstchai.runtime import Runtime

MAX_BATCH_DURATION = timedelta(minutes=2)


class MessageNotRecordedError(ApiError):
    """A status arrived while its batch was still being sent. Meta redelivers after an error."""

    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "MESSAGE_NOT_RECORDED"
    message = "The message id is not recorded yet"


def apply_failed_statuses(runtime: Runtime, *, batch: EventBatch) -> None:
    for event in batch.statuses:
        if event.status != "failed" or event.error_code is None:
            continue
        kind, reason = interpret_error_code(event.error_code)
        outcome = Outcome(kind or OutcomeKind.FAILED, error=reason)
        contact = batch.resolve_contact(event)
        apply_refusal(runtime, contact=contact, kind=outcome.kind, refused_at=event.timestamp)
        is_recorded = _record_failure(runtime, message_id=event.id, outcome=outcome)
        if is_recorded and outcome.pauses_transport:
            pause_transport(runtime, transport=Transport.WHATSAPP, outcome=outcome)


def _record_failure(runtime: Runtime, *, message_id: str, outcome: Outcome) -> bool:
    """Return whether a record changed. It loses its message id, so a repeat changes nothing."""
    now = runtime.clock.get_now()
    id_hash = hash_identifier(runtime.settings, message_id)
    with runtime.begin_transaction() as session:
        # Read first, so that a batch which ends between the two queries is not missed by both.
        is_batch_in_flight = _is_batch_in_flight(session, now=now)
        delivery = session.scalar(
            select(Delivery).where(Delivery.message_id == id_hash).with_for_update()
        )
        if delivery is None:
            if is_batch_in_flight:
                raise MessageNotRecordedError
            return False
        scope = DeliveryScope(delivery.edition_id, Channel.WHATSAPP, Transport.WHATSAPP)
        claim = Claim(delivery.recipient, delivery.attempt_count)
        record_outcomes(session, scope=scope, outcomes={claim: outcome}, now=now)
    return True


def _is_batch_in_flight(session: Session, *, now: datetime) -> bool:
    has_open_claim = exists().where(
        Delivery.edition_id == get_ist_date(now),
        Delivery.channel == Channel.WHATSAPP,
        Delivery.error == UNRECORDED_ERROR,
        Delivery.claimed_at > now - MAX_BATCH_DURATION,
    )
    return session.scalars(select(has_open_claim)).one()
