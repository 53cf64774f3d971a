"""Consent. The reader's latest START or STOP wins, in whatever order the webhooks arrive."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import ColumnElement, delete, func, or_, select, update
from sqlalchemy.orm import Session

from firstchai.database.locks import acquire_transaction_lock
from firstchai.delivery.models import WhatsAppOptOut, WhatsAppSubscriber
from firstchai.delivery.outcomes import OutcomeKind
from firstchai.delivery.whatsapp.identifiers import Contact, hash_identifier
from firstchai.runtime import Runtime

# Meta redelivers a webhook for up to seven days.
OPT_OUT_RETENTION = timedelta(days=14)
MARKETING_CAP_SUSPENSION = timedelta(hours=24)
CONSENT_LOCK_NAME = "whatsapp-consent"


def subscribe_contact(runtime: Runtime, *, contact: Contact, started_at: datetime) -> None:
    with runtime.begin_transaction() as session:
        acquire_transaction_lock(session, name=CONSENT_LOCK_NAME)
        opt_outs = _list_opt_outs(session, identifier_hashes=_hash_contact(runtime, contact))
        # Timestamps have a resolution of one second, and STOP wins a tie.
        if any(opt_out.stopped_at >= started_at for opt_out in opt_outs):
            return
        subscribers = _list_subscribers(session, contact=contact)
        if not subscribers:
            previous_ids = (opt_out.subscriber_id for opt_out in opt_outs if opt_out.subscriber_id)
            subscriber_id = next(previous_ids, uuid4())
            subscribers = [WhatsAppSubscriber(id=subscriber_id, subscribed_at=started_at)]
        # There are two when earlier STARTs each carried a different one of the identifiers.
        subscriber, *duplicates = subscribers
        for duplicate in duplicates:
            session.delete(duplicate)
        session.flush()
        subscriber.phone_number = contact.phone_number or subscriber.phone_number
        subscriber.scoped_user_id = contact.scoped_user_id or subscriber.scoped_user_id
        subscriber.subscribed_at = max(subscriber.subscribed_at, started_at)
        session.add(subscriber)


def unsubscribe_contact(runtime: Runtime, *, contact: Contact, stopped_at: datetime) -> None:
    expires_at = runtime.clock.get_now() + OPT_OUT_RETENTION
    with runtime.begin_transaction() as session:
        acquire_transaction_lock(session, name=CONSENT_LOCK_NAME)
        identifier_hashes = _hash_contact(runtime, contact)
        subscriber_id = None
        for subscriber in _list_subscribers(session, contact=contact):
            if subscriber.subscribed_at <= stopped_at:
                identifier_hashes |= _hash_contact(runtime, get_contact(subscriber))
                subscriber_id = subscriber.id
                session.delete(subscriber)
        for identifier_hash in identifier_hashes:
            opt_out = session.get(WhatsAppOptOut, identifier_hash) or WhatsAppOptOut(
                identifier_hash=identifier_hash, stopped_at=stopped_at
            )
            opt_out.stopped_at = max(opt_out.stopped_at, stopped_at)
            opt_out.subscriber_id = subscriber_id or opt_out.subscriber_id
            opt_out.expires_at = expires_at
            session.add(opt_out)


def apply_refusal(
    runtime: Runtime, *, contact: Contact, kind: OutcomeKind, refused_at: datetime
) -> None:
    """Unsubscribe or suspend the contact if kind calls for it."""
    if kind is OutcomeKind.UNREGISTERED:
        unsubscribe_contact(runtime, contact=contact, stopped_at=refused_at)
    elif kind is OutcomeKind.SUSPENDED:
        suspended_until = func.greatest(
            WhatsAppSubscriber.suspended_until, refused_at + MARKETING_CAP_SUSPENSION
        )
        statement = update(WhatsAppSubscriber).where(_build_contact_filter(contact))
        with runtime.begin_transaction() as session:
            session.execute(statement.values(suspended_until=suspended_until))


def delete_expired_opt_outs(session: Session, *, now: datetime) -> None:
    acquire_transaction_lock(session, name=CONSENT_LOCK_NAME)
    session.execute(delete(WhatsAppOptOut).where(WhatsAppOptOut.expires_at <= now))


def get_contact(subscriber: WhatsAppSubscriber) -> Contact:
    return Contact(subscriber.phone_number, subscriber.scoped_user_id)


def _hash_contact(runtime: Runtime, contact: Contact) -> set[str]:
    return {hash_identifier(runtime.settings, value) for value in contact.list_identifiers()}


def _build_contact_filter(contact: Contact) -> ColumnElement[bool]:
    identifiers = contact.list_identifiers()
    return or_(
        WhatsAppSubscriber.phone_number.in_(identifiers),
        WhatsAppSubscriber.scoped_user_id.in_(identifiers),
    )


def _list_subscribers(session: Session, *, contact: Contact) -> list[WhatsAppSubscriber]:
    """Newest first."""
    query = select(WhatsAppSubscriber).where(_build_contact_filter(contact))
    return list(session.scalars(query.order_by(WhatsAppSubscriber.subscribed_at.desc())))


def _list_opt_outs(session: Session, *, identifier_hashes: set[str]) -> list[WhatsAppOptOut]:
    query = select(WhatsAppOptOut).where(WhatsAppOptOut.identifier_hash.in_(identifier_hashes))
    return list(session.scalars(query))
