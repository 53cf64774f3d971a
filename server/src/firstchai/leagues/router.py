from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response

from firstchai.api.dependencies import ClientAddressDependency, RuntimeDependency
from firstchai.leagues import live, service
from firstchai.leagues.errors import CodeNotFoundError
from firstchai.leagues.models import MAX_MEMBER_COUNT
from firstchai.leagues.ranking_loader import RankingLoader
from firstchai.leagues.responses import build_league_response, list_league_summaries
from firstchai.leagues.schemas import (
    JoinLeagueRequest,
    LeagueNameRequest,
    LeagueResponse,
    LeagueSummaryResponse,
    RankingResponse,
)
from firstchai.rate_limits.service import FailureLimit, limit_failures
from firstchai.users.device import DeviceDependency
from firstchai.users.service import get_or_create_user

DEVICE_JOIN_LIMIT = FailureLimit("join_device", max_failures=10, window=timedelta(minutes=15))
# Every member of a full league behind one address can use up their own limit.
ADDRESS_JOIN_LIMIT = FailureLimit(
    "join_address",
    max_failures=MAX_MEMBER_COUNT * DEVICE_JOIN_LIMIT.max_failures,
    window=timedelta(hours=1),
)

LeagueId = Annotated[UUID, Path(alias="id")]

router = APIRouter(prefix="/leagues", tags=["leagues"])
router.include_router(live.router)


@router.get("")
def list_leagues(
    runtime: RuntimeDependency, device: DeviceDependency
) -> list[LeagueSummaryResponse]:
    """List the caller's leagues in join order, with today's standings."""
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        user = get_or_create_user(session, device=device, now=now)
        return list_league_summaries(session, user_id=user.id, now=now, settings=runtime.settings)


@router.get("/{id}/ranking", response_model=RankingResponse)
async def read_ranking(request: Request, league_id: LeagueId, device: DeviceDependency) -> Response:
    """Rank the members, for members only. The WebSocket /leagues/{id}/live signals changes."""
    loader: RankingLoader = request.app.state.ranking_loader
    body = await loader.load_ranking(league_id=league_id, device=device)
    return Response(body, media_type="application/json")


@router.post("", status_code=HTTPStatus.CREATED)
def create_league(
    body: LeagueNameRequest, runtime: RuntimeDependency, device: DeviceDependency
) -> LeagueResponse:
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        user = get_or_create_user(session, device=device, now=now)
        league = service.create_league(session, user=user, name=body.name, now=now)
        return build_league_response(
            session, league_id=league.id, user_id=user.id, settings=runtime.settings
        )


@router.post("/join")
def join_league(
    body: JoinLeagueRequest,
    runtime: RuntimeDependency,
    device: DeviceDependency,
    client_address: ClientAddressDependency,
) -> LeagueResponse:
    """Join the league that has the code. Joining twice changes nothing."""
    now = runtime.clock.get_now()
    subjects = {DEVICE_JOIN_LIMIT: device.id_hash.hex(), ADDRESS_JOIN_LIMIT: client_address}
    with (
        limit_failures(runtime, subjects=subjects, failure_type=CodeNotFoundError),
        runtime.begin_transaction() as session,
    ):
        user = get_or_create_user(session, device=device, now=now)
        league = service.join_league(session, user=user, code=body.code, now=now)
        return build_league_response(
            session, league_id=league.id, user_id=user.id, settings=runtime.settings
        )


@router.patch("/{id}")
def rename_league(
    league_id: LeagueId,
    body: LeagueNameRequest,
    runtime: RuntimeDependency,
    device: DeviceDependency,
) -> LeagueResponse:
    with runtime.begin_transaction() as session:
        user = get_or_create_user(session, device=device, now=runtime.clock.get_now())
        service.rename_league(session, user=user, league_id=league_id, name=body.name)
        return build_league_response(
            session, league_id=league_id, user_id=user.id, settings=runtime.settings
        )


@router.post("/{id}/code")
def reset_league_code(
    league_id: LeagueId, runtime: RuntimeDependency, device: DeviceDependency
) -> LeagueResponse:
    """Replace the invite code. The previous code stops working."""
    with runtime.begin_transaction() as session:
        user = get_or_create_user(session, device=device, now=runtime.clock.get_now())
        service.reset_code(session, user=user, league_id=league_id)
        return build_league_response(
            session, league_id=league_id, user_id=user.id, settings=runtime.settings
        )


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_league(
    league_id: LeagueId, runtime: RuntimeDependency, device: DeviceDependency
) -> None:
    with runtime.begin_transaction() as session:
        user = get_or_create_user(session, device=device, now=runtime.clock.get_now())
        service.delete_league(session, user=user, league_id=league_id)


@router.delete("/{id}/members/{userId}", status_code=HTTPStatus.NO_CONTENT)
def remove_league_member(
    league_id: LeagueId,
    member_id: Annotated[UUID, Path(alias="userId")],
    runtime: RuntimeDependency,
    device: DeviceDependency,
) -> None:
    """Remove a member, as the owner, or leave the league by giving the caller's own id."""
    with runtime.begin_transaction() as session:
        user = get_or_create_user(session, device=device, now=runtime.clock.get_now())
        service.remove_member(session, user=user, league_id=league_id, member_id=member_id)
