from dataclasses import replace
from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from firstchai.api.dependencies import ClientAddressDependency, RuntimeDependency
from firstchai.rate_limits.service import FailureLimit, limit_failures
from firstchai.users.account import delete_user, rename_user
from firstchai.users.device import DeviceDependency
from firstchai.users.recovery import (
    RecoveryCodeNotFoundError,
    issue_recovery_code,
    redeem_recovery_code,
)
from firstchai.users.responses import build_user_response
from firstchai.users.schemas import (
    NicknameRequest,
    RecoveryCodeResponse,
    RecoveryRequest,
    UserResponse,
)
from firstchai.users.service import get_or_create_user, lock_user

RECOVERY_WINDOW = timedelta(minutes=15)
DEVICE_RECOVERY_LIMIT = FailureLimit("recovery_device", max_failures=10, window=RECOVERY_WINDOW)
ADDRESS_RECOVERY_LIMIT = FailureLimit("recovery_address", max_failures=100, window=RECOVERY_WINDOW)

router = APIRouter(prefix="/users", tags=["users"])


@router.get("/me")
def read_current_user(runtime: RuntimeDependency, device: DeviceDependency) -> UserResponse:
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        user = get_or_create_user(session, device=device, now=now)
        return build_user_response(session, user=user, now=now)


@router.put("/me")
def update_current_user(
    body: NicknameRequest, runtime: RuntimeDependency, device: DeviceDependency
) -> UserResponse:
    """Set the nickname. For a new device it takes the place of the one in the header."""
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        user = get_or_create_user(session, device=replace(device, nickname=body.nickname), now=now)
        rename_user(session, user=user, nickname=body.nickname)
        return build_user_response(session, user=user, now=now)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_current_user(runtime: RuntimeDependency, device: DeviceDependency) -> None:
    """Delete the caller and all their data. A repeat also succeeds."""
    with runtime.begin_transaction() as session:
        if user := lock_user(session, device=device):
            delete_user(session, user=user)


@router.post("/me/recovery-code")
def create_recovery_code(
    runtime: RuntimeDependency, device: DeviceDependency
) -> RecoveryCodeResponse:
    """Issue a code and revoke the previous one. Only its hash is stored."""
    with runtime.begin_transaction() as session:
        user = get_or_create_user(session, device=device, now=runtime.clock.get_now())
        return RecoveryCodeResponse(code=issue_recovery_code(user))


@router.post("/recover")
def recover_user(
    body: RecoveryRequest,
    runtime: RuntimeDependency,
    device: DeviceDependency,
    client_address: ClientAddressDependency,
) -> UserResponse:
    """Move the code's user to the calling device, whose header needs no nickname."""
    subjects = {DEVICE_RECOVERY_LIMIT: device.id_hash.hex(), ADDRESS_RECOVERY_LIMIT: client_address}
    with (
        limit_failures(runtime, subjects=subjects, failure_type=RecoveryCodeNotFoundError),
        runtime.begin_transaction() as session,
    ):
        user = redeem_recovery_code(session, device=device, code=body.code)
        return build_user_response(session, user=user, now=runtime.clock.get_now())
