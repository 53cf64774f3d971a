"""Resolves a device to its user.

A transaction that changes a user's data locks that user's row first, and any leagues after it
in id order. This serialises one user's writes, and the fixed order prevents deadlocks.
"""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.errors import ApiError
from firstchai.users.device import Device
from firstchai.users.models import RevokedDevice, User
from firstchai.users.names import parse_nickname

HAS_DEVICE = User.device_id_hash == bindparam("device_id_hash")
USER_ID_QUERY = select(User.id).where(HAS_DEVICE)
# FOR NO KEY UPDATE does not block foreign key checks, such as that of a league's new owner.
LOCK_USER_QUERY = select(User).where(HAS_DEVICE).with_for_update(key_share=True)
LOCK_USER_ID_QUERY = LOCK_USER_QUERY.with_only_columns(User.id)


class DeviceRevokedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "DEVICE_REVOKED"
    message = "Your streak, badges and leagues have moved to another phone"


def check_device_not_revoked(session: Session, *, device: Device) -> None:
    if session.get(RevokedDevice, device.id_hash):
        raise DeviceRevokedError


def find_user_id(session: Session, *, device: Device) -> UUID | None:
    """Return the id of the device's user, without a lock, or None for a new device."""
    user_id = session.connection().scalar(USER_ID_QUERY, {"device_id_hash": device.id_hash})
    if user_id is None:
        check_device_not_revoked(session, device=device)
    return user_id


def lock_user(session: Session, *, device: Device) -> User | None:
    """Return the device's user, locked until the transaction ends, or None for a new device."""
    user = session.scalar(LOCK_USER_QUERY, {"device_id_hash": device.id_hash})
    if user is None:
        check_device_not_revoked(session, device=device)
    return user


def get_or_create_user(session: Session, *, device: Device, now: datetime) -> User:
    """Return the device's user, locked until the transaction ends."""
    if user := lock_user(session, device=device):
        return user
    nickname = parse_nickname(device.nickname)
    return session.scalars(
        insert(User)
        .values(device_id_hash=device.id_hash, nickname=nickname, created_at=now)
        # The no-op update locks and returns the row that a concurrent request inserted.
        .on_conflict_do_update(
            index_elements=[User.device_id_hash], set_={"nickname": User.nickname}
        )
        .returning(User)
    ).one()


def get_or_create_user_id(session: Session, *, device: Device, now: datetime) -> UUID:
    """Like get_or_create_user, but without the cost of loading an entity."""
    user_id = session.connection().scalar(LOCK_USER_ID_QUERY, {"device_id_hash": device.id_hash})
    return user_id or get_or_create_user(session, device=device, now=now).id
