"""The routes under /dev, with which a developer or a browser test controls the server."""

from dataclasses import dataclass, field
from datetime import datetime
from http import HTTPStatus
from ipaddress import ip_address
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from pydantic import BeforeValidator

from firstchai.api.schema import Schema
from firstchai.delivery.push.morning import send_morning_pushes
from firstchai.errors import ApiError
from firstchai.runtime import Runtime
from firstchai_dev.clock import SharedClock, parse_instant
from firstchai_dev.delivery_stand_ins import DeliveryStandIns, Outbox
from firstchai_dev.faults import CONTROLS_PREFIX, Fault
from firstchai_dev.seeding.seeder import Seeder


class LoopbackOnlyError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "LOOPBACK_ONLY"
    message = "The dev controls accept only loopback clients"


class SeedingInProgressError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "SEEDING_IN_PROGRESS"
    message = "Seeding has not finished"


class SeedingFailedError(ApiError):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "SEEDING_FAILED"


class ClockRequest(Schema):
    now: Annotated[datetime, BeforeValidator(lambda value: parse_instant(str(value)))] | None


class ClockResponse(Schema):
    now: datetime


@dataclass(frozen=True)
class Controls:
    runtime: Runtime
    clock: SharedClock
    seeder: Seeder
    delivery_stand_ins: DeliveryStandIns
    faults_by_prefix: dict[str, Fault] = field(default_factory=dict)


async def get_controls(request: Request) -> Controls:
    """The server also listens on the local network, for phones."""
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise LoopbackOnlyError
    controls: Controls = request.app.state.controls
    return controls


ControlsDependency = Annotated[Controls, Depends(get_controls)]

router = APIRouter(prefix=CONTROLS_PREFIX, include_in_schema=False)


@router.put("/clock")
async def set_clock(body: ClockRequest, controls: ControlsDependency) -> ClockResponse:
    if body.now is None:
        controls.clock.release_time()
    else:
        controls.clock.freeze_time(body.now)
    return ClockResponse(now=controls.clock.get_now())


@router.put("/faults")
async def set_fault(fault: Fault, controls: ControlsDependency) -> list[Fault]:
    controls.faults_by_prefix[fault.path_prefix] = fault
    return list(controls.faults_by_prefix.values())


@router.delete("/faults", status_code=HTTPStatus.NO_CONTENT)
async def clear_faults(controls: ControlsDependency) -> None:
    controls.faults_by_prefix.clear()


@router.get("/ready")
async def check_readiness(controls: ControlsDependency) -> dict[str, str]:
    if not controls.seeder.is_finished:
        raise SeedingInProgressError
    if failures := controls.seeder.failures:
        raise SeedingFailedError("; ".join(failures))
    return {"status": "ready"}


@router.post("/seed", status_code=HTTPStatus.NO_CONTENT)
def seed_current_day(controls: ControlsDependency, audio: bool = False) -> None:
    """Answer once the clock's day is built. Audio is opt-in, because it takes the longest."""
    if failures := controls.seeder.seed_current_day(includes_audio=audio):
        raise SeedingFailedError("; ".join(failures))


@router.post("/morning-pushes", status_code=HTTPStatus.NO_CONTENT)
def send_due_morning_pushes(controls: ControlsDependency) -> None:
    """Run the job that the scheduler enqueues each minute, for a server started without one."""
    send_morning_pushes(controls.runtime)


@router.get("/outbox", response_model=None)
async def get_outbox(controls: ControlsDependency) -> Outbox:
    return controls.delivery_stand_ins.get_outbox()
