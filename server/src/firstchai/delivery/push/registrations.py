"""Stores each user's push token and notification choices."""

from collections.abc import Collection
from datetime import datetime, time, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.database.locks import acquire_transaction_lock
from firstchai.delivery.schemas import PushTokenRequest
from firstchai.users.device import Device
from firstchai.users.models import User
from firstchai.users.push_registration import PushRegistration
from firstchai.users.service import find_user_id, get_or_create_user

MIN_DISABLED_DURATION = timedelta(days=7)


def save_registration(
    session: Session, *, device: Device, request: PushTokenRequest, now: datetime
) -> PushRegistration:
    user = get_or_create_user(session, device=device, now=now)
    acquire_transaction_lock(session, name=f"push-token:{request.token}")
    _delete_superseded_registrations(session, user=user, token=request.token, now=now)

    reminder_time = time.fromisoformat(request.reminder_time)
    choices = {
        "token": request.token,
        "platform": request.platform,
        "reminder_time": reminder_time,
        "evening_teaser": request.evening_teaser,
    }
    # The app registers at each launch, so an unchanged choice must keep its timestamp.
    is_same_time = PushRegistration.reminder_time == reminder_time
    is_same_teaser = PushRegistration.evening_teaser == request.evening_teaser
    timestamps = {
        "reminder_set_at": case((is_same_time, PushRegistration.reminder_set_at), else_=now),
        "teaser_set_at": case((is_same_teaser, PushRegistration.teaser_set_at), else_=now),
    }
    return session.scalars(
        insert(PushRegistration)
        .values(user_id=user.id, reminder_set_at=now, teaser_set_at=now, **choices)
        .on_conflict_do_update(index_elements=[PushRegistration.user_id], set_=choices | timestamps)
        .returning(PushRegistration)
    ).one()


def delete_registration(session: Session, *, device: Device) -> None:
    """Keep a disabled registration, so that its token is still refused at the next launch."""
    session.execute(
        delete(PushRegistration).where(
            PushRegistration.user_id == find_user_id(session, device=device),
            PushRegistration.disabled_at.is_(None),
        )
    )


def delete_tokens(session: Session, *, tokens: Collection[str]) -> None:
    session.execute(delete(PushRegistration).where(PushRegistration.token.in_(tokens)))


def disable_tokens(session: Session, *, tokens: Collection[str], now: datetime) -> None:
    session.execute(
        update(PushRegistration).where(PushRegistration.token.in_(tokens)).values(disabled_at=now)
    )


def _delete_superseded_registrations(
    session: Session, *, user: User, token: str, now: datetime
) -> None:
    is_same_user = PushRegistration.user_id == user.id
    is_same_token = PushRegistration.token == token
    is_previous_owner = is_same_token & ~is_same_user
    is_replaced = is_same_user & ~is_same_token & PushRegistration.disabled_at.is_not(None)
    is_retryable = is_same_user & (PushRegistration.disabled_at <= now - MIN_DISABLED_DURATION)
    session.execute(delete(PushRegistration).where(is_previous_owner | is_replaced | is_retryable))
