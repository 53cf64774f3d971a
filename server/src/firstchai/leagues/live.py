"""The WebSocket that tells a member when to fetch a league's ranking again.

The client sends {"deviceId": "<uuid>"} as its first frame, which keeps that secret out of the URL.
The server answers {"type": "ready"}, and then sends {"type": "changed"} after changes. While idle
it sends {"type": "heartbeat"}, because JavaScript cannot see protocol pings. It refuses with close
code 4000 plus the HTTP status, and the API error code as the reason.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from firstchai.api.dependencies import RuntimeDependency
from firstchai.errors import ApiError
from firstchai.leagues.broadcaster import LeagueBroadcaster, Subscription
from firstchai.leagues.errors import LeagueNotFoundError
from firstchai.leagues.memberships import is_member
from firstchai.leagues.schemas import LiveAuthenticationRequest
from firstchai.runtime import Runtime
from firstchai.users.device import Device, InvalidDeviceIdError, parse_device_header
from firstchai.users.service import find_user_id

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
HEARTBEAT_INTERVAL_SECONDS = 20.0
APPLICATION_CLOSE_CODE_BASE = 4000


class AuthenticationTimeoutError(ApiError):
    status_code = HTTPStatus.REQUEST_TIMEOUT
    code = "AUTHENTICATION_TIMEOUT"
    message = "The first frame did not arrive in time"


@asynccontextmanager
async def _run_broadcaster(application: FastAPI) -> AsyncIterator[None]:
    state = application.state
    state.league_broadcaster = LeagueBroadcaster(state.runtime, state.change_listener)
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(state.league_broadcaster.broadcast_forever())
        yield
        task.cancel()


router = APIRouter(lifespan=_run_broadcaster)


@router.websocket("/{league_id}/live")
async def watch_league(websocket: WebSocket, league_id: UUID, runtime: RuntimeDependency) -> None:
    broadcaster: LeagueBroadcaster = websocket.app.state.league_broadcaster
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            device = await _receive_device(websocket)
            # Subscribing before the check means that a removal just after it is not missed.
            with broadcaster.subscribe(league_id=league_id, device=device) as subscription:
                await run_in_threadpool(_check_membership, runtime, league_id, device)
                await websocket.send_json({"type": "ready"})
                await _forward_changes(websocket, subscription)
        except ApiError as error:
            await websocket.close(APPLICATION_CLOSE_CODE_BASE + error.status_code, error.code)
        except SQLAlchemyError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "SERVICE_UNAVAILABLE")


async def _receive_frame(websocket: WebSocket) -> str:
    """Unlike receive_text, which raises KeyError for a binary frame, return it as empty text."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _receive_device(websocket: WebSocket) -> Device:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            frame = await _receive_frame(websocket)
        return parse_device_header(LiveAuthenticationRequest.model_validate_json(frame).device_id)
    except TimeoutError:
        raise AuthenticationTimeoutError from None
    except ValidationError:
        raise InvalidDeviceIdError from None


def _check_membership(runtime: Runtime, league_id: UUID, device: Device) -> None:
    with runtime.begin_transaction() as session:
        user_id = find_user_id(session, device=device)
        if user_id is None or not is_member(session, league_id=league_id, user_id=user_id):
            raise LeagueNotFoundError


async def _forward_changes(websocket: WebSocket, subscription: Subscription) -> None:
    """Run until the client disconnects or its membership ends, and raise the matching error."""

    async def discard_frames() -> None:
        while True:
            await _receive_frame(websocket)

    async def send_changes() -> None:
        while True:
            try:
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    await subscription.wait_for_change()
            except TimeoutError:
                await websocket.send_json({"type": "heartbeat"})
            else:
                await websocket.send_json({"type": "changed"})

    tasks = [asyncio.create_task(discard_frames()), asyncio.create_task(send_changes())]
    try:
        await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()
