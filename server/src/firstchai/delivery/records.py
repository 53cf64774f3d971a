"""Delivery records: one per edition, channel and recipient, claimed before the request is sent."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.delivery.enums import Channel, DeliveryStatus, Transport
from firstchai.delivery.models import Delivery
from firstchai.delivery.outcomes import Outcome, OutcomeKind

UNRECORDED_ERROR = "No outcome recorded"
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.5, 1, 2, 5)]

STATUS_BY_OUTCOME_KIND = {
    OutcomeKind.SENT: DeliveryStatus.SENT,
    OutcomeKind.UNKNOWN: DeliveryStatus.UNKNOWN,
    OutcomeKind.FAILED: DeliveryStatus.FAILED,
    OutcomeKind.UNREGISTERED: DeliveryStatus.FAILED,
    OutcomeKind.SUSPENDED: DeliveryStatus.FAILED,
    OutcomeKind.RETRYABLE: DeliveryStatus.DEFERRED,
    OutcomeKind.THROTTLED: DeliveryStatus.DEFERRED,
    OutcomeKind.STOPPED: DeliveryStatus.DEFERRED,
}


@dataclass(frozen=True)
class DeliveryScope:
    edition_date: date
    channel: Channel
    transport: Transport


@dataclass(frozen=True)
class Claim:
    recipient: str
    attempt_count: int


def build_claimable_filter(
    scope: DeliveryScope, *, recipient_id: SQLColumnExpression[UUID], now: datetime
) -> ColumnElement[bool]:
    """Match a recipient who has no record, or whose retry is due."""
    # A scalar subquery is always an index lookup. Table statistics never cover today's edition,
    # so PostgreSQL can plan NOT EXISTS as a quadratic join.
    is_retry_due = select((Delivery.retry_at <= now).is_(True)).where(
        _build_key_filter(scope, recipient=cast(recipient_id, Text))
    )
    return func.coalesce(is_retry_due.scalar_subquery(), True)


def claim_deliveries(
    session: Session,
    *,
    scope: DeliveryScope,
    user_ids_by_recipient: Mapping[str, UUID | None],
    now: datetime,
) -> list[Claim]:
    """Return the claims that this caller won.

    A claimed record is UNKNOWN until its outcome is recorded, which is already the right status
    if the worker dies.
    """
    if not user_ids_by_recipient:
        return []
    claimed_values = {
        "status": DeliveryStatus.UNKNOWN,
        "error": UNRECORDED_ERROR,
        "claimed_at": now,
        "retry_at": None,
    }
    # Every writer locks rows in recipient order, so that concurrent workers cannot deadlock.
    rows = [
        {
            "edition_id": scope.edition_date,
            "channel": scope.channel,
            "recipient": recipient,
            "user_id": user_id,
            "attempt_count": 1,
            **claimed_values,
        }
        for recipient, user_id in sorted(user_ids_by_recipient.items())
    ]
    statement = insert(Delivery)
    upsert = statement.on_conflict_do_update(
        index_elements=[Delivery.edition_id, Delivery.channel, Delivery.recipient],
        set_={
            "attempt_count": Delivery.attempt_count + 1,
            **{name: statement.excluded[name] for name in claimed_values},
        },
        where=Delivery.retry_at <= statement.excluded.claimed_at,
    )
    result = session.execute(upsert.returning(Delivery.recipient, Delivery.attempt_count), rows)
    return [Claim(recipient, attempt_count) for recipient, attempt_count in result]


def record_outcomes(
    session: Session, *, scope: DeliveryScope, outcomes: Mapping[Claim, Outcome], now: datetime
) -> None:
    rows = []
    for claim in sorted(outcomes, key=lambda claim: claim.recipient):
        outcome = outcomes[claim]
        status = STATUS_BY_OUTCOME_KIND[outcome.kind]
        backoff = RETRY_DELAYS[min(claim.attempt_count, len(RETRY_DELAYS)) - 1]
        retry_at = now + (outcome.retry_after or backoff)
        rows.append(
            {
                "claimed_recipient": claim.recipient,
                "status": status,
                "error": f"{scope.transport}: {outcome.error}" if outcome.error else None,
                "message_id": outcome.message_id,
                "retry_at": retry_at if status is DeliveryStatus.DEFERRED else None,
            }
        )
    statement = update(Delivery).where(
        _build_key_filter(scope, recipient=bindparam("claimed_recipient"))
    )
    # The ORM's bulk update would raise if a user, and so a record, was deleted during the batch.
    session.connection().execute(statement, rows)


def _build_key_filter(
    scope: DeliveryScope, *, recipient: ColumnElement[str]
) -> ColumnElement[bool]:
    return (
        (Delivery.edition_id == scope.edition_date)
        & (Delivery.channel == scope.channel)
        & (Delivery.recipient == recipient)
    )
