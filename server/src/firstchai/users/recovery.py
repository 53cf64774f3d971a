"""Recovery codes, which move a user to a new device."""

import hashlib
import textwrap
from http import HTTPStatus

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from firstchai.errors import ApiError
from firstchai.leagues.models import Membership
from firstchai.leagues.notifications import notify_user_leagues
from firstchai.quizzes.models import Attempt
from firstchai.users.codes import generate_code, normalise_code
from firstchai.users.device import Device
from firstchai.users.models import RevokedDevice, User
from firstchai.users.push_registration import PushRegistration
from firstchai.users.service import check_device_not_revoked

RECOVERY_CODE_LENGTH = 16
"""80 random bits, which need neither a salt nor a slow hash."""
GROUP_LENGTH = 4


class RecoveryCodeNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "RECOVERY_CODE_NOT_FOUND"
    message = "That recovery code doesn’t match. Check it, and use your newest one."


class DeviceInUseError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "DEVICE_IN_USE"
    message = "This phone has its own scores or leagues. Delete its data before using a code."


def issue_recovery_code(user: User) -> str:
    """Return a new code, which stays valid until the next one replaces it."""
    code = "-".join(textwrap.wrap(generate_code(RECOVERY_CODE_LENGTH), GROUP_LENGTH))
    user.recovery_code_hash = _hash_code(code)
    return code


def redeem_recovery_code(session: Session, *, device: Device, code: str) -> User:
    """Move the code's user to device. A repeat from the same device changes nothing."""
    code_hash = _hash_code(code)
    locked_users = session.scalars(
        select(User)
        .where(or_(User.recovery_code_hash == code_hash, User.device_id_hash == device.id_hash))
        .order_by(User.id)
        .with_for_update(key_share=True)
    ).all()
    check_device_not_revoked(session, device=device)
    user = next((user for user in locked_users if user.recovery_code_hash == code_hash), None)
    if user is None:
        raise RecoveryCodeNotFoundError
    if user.device_id_hash != device.id_hash:
        _delete_unused_user(session, device=device)
        _move_user(session, user=user, device=device)
    return user


def _hash_code(code: str) -> bytes:
    return hashlib.sha256(normalise_code(code).encode()).digest()


def _delete_unused_user(session: Session, *, device: Device) -> None:
    session.execute(
        delete(User).where(
            User.device_id_hash == device.id_hash,
            ~exists().where(Attempt.user_id == User.id, Attempt.counted),
            ~exists().where(Membership.user_id == User.id),
        )
    )


def _move_user(session: Session, *, user: User, device: Device) -> None:
    previous_device_id_hash = user.device_id_hash
    user.device_id_hash = device.id_hash
    try:
        session.flush()
    except IntegrityError:
        # device_id_hash is unique, and the device still has a user of its own.
        raise DeviceInUseError from None
    session.add(RevokedDevice(device_id_hash=previous_device_id_hash))
    session.execute(delete(PushRegistration).where(PushRegistration.user_id == user.id))
    # Closes the previous device's WebSockets.
    notify_user_leagues(session, user_id=user.id)
