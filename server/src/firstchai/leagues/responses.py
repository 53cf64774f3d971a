"""Builds league responses for a member."""

import json
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Connection,
    LargeBinary,
    Row,
    any_,
    bindparam,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.orm import Session

from firstchai.clock import get_ist_date, get_week_start
from firstchai.leagues.errors import LeagueNotFoundError
from firstchai.leagues.memberships import SUCCESSOR_ID
from firstchai.leagues.models import League, Membership
from firstchai.leagues.rankings import ENTRIES_JSON, STANDINGS_QUERY
from firstchai.leagues.schemas import LeagueResponse, LeagueSummaryResponse
from firstchai.public_urls import get_invite_page_url
from firstchai.settings import Settings
from firstchai.users.device import Device
from firstchai.users.models import User

MEMBER_COUNT = select(func.count()).where(Membership.league_id == League.id).correlate(League)
LEAGUE_COLUMNS = (
    League.id,
    League.name,
    League.code,
    League.owner_id,
    MEMBER_COUNT.label("member_count"),
)
USER_LEAGUES_QUERY = (
    select(*LEAGUE_COLUMNS)
    .join_from(League, Membership)
    .where(Membership.user_id == bindparam("user_id"))
)
HASH_ARRAY = ARRAY(LargeBinary)
DEVICE_ID_HASHES = bindparam("device_id_hashes", type_=HASH_ARRAY)
CALLERS = (
    select(
        func.array_agg(User.device_id_hash).label("device_id_hashes"),
        func.array_agg(User.id).label("user_ids"),
    )
    .join_from(User, Membership)
    .where(
        # The subquery hides the array's length, with which PostgreSQL would replan every call.
        User.device_id_hash == any_(cast(select(DEVICE_ID_HASHES).scalar_subquery(), HASH_ARRAY)),
        Membership.league_id == bindparam("league_id"),
    )
    .having(func.count() > 0)
    .subquery()
)
"""One row with the requesting devices that belong to members, or no row if none does."""
RANKING_QUERY = (
    select(
        *LEAGUE_COLUMNS,
        CALLERS,
        SUCCESSOR_ID.label("successor_id"),
        ENTRIES_JSON.label("entries_json"),
    )
    .join_from(League, CALLERS, true())
    .where(League.id == bindparam("league_id"))
)


def build_league_response(
    session: Session, *, league_id: UUID, user_id: UUID, settings: Settings
) -> LeagueResponse:
    query = USER_LEAGUES_QUERY.where(League.id == league_id)
    row = session.execute(query, {"user_id": user_id}).first()
    if row is None:
        raise LeagueNotFoundError
    return _convert_league_row(row, settings)


def render_rankings(
    connection: Connection,
    *,
    league_id: UUID,
    devices: set[Device],
    now: datetime,
    settings: Settings,
) -> dict[Device, str]:
    """Serialise a RankingResponse for each of devices that belongs to a member.

    PostgreSQL serialises the entries, because 300 models would triple the cost of the request.
    """
    today = get_ist_date(now)
    parameters = {
        "league_id": league_id,
        "device_id_hashes": [device.id_hash for device in devices],
        "today": today,
        "first_date": get_week_start(today),
    }
    row = connection.execute(RANKING_QUERY, parameters).first()
    if row is None:
        return {}
    league_json = _convert_league_row(row, settings).model_dump_json()
    shared_fields = (
        f'"asOf":"{now.isoformat()}","date":"{today}","league":{league_json},'
        f'"successorId":{json.dumps(row.successor_id, default=str)},"entries":{row.entries_json}'
    )
    user_ids = dict(zip(row.device_id_hashes, row.user_ids, strict=True))
    return {
        device: f'{{"userId":"{user_ids[device.id_hash]}",{shared_fields}}}'
        for device in devices
        if device.id_hash in user_ids
    }


def list_league_summaries(
    session: Session, *, user_id: UUID, now: datetime, settings: Settings
) -> list[LeagueSummaryResponse]:
    today = get_ist_date(now)
    parameters = {"user_id": user_id, "today": today, "first_date": today}
    all_standings = session.execute(STANDINGS_QUERY, parameters).all()
    summaries = []
    for league in session.execute(USER_LEAGUES_QUERY.order_by(Membership.id), {"user_id": user_id}):
        standings = [row for row in all_standings if row.league_id == league.id]
        summaries.append(
            LeagueSummaryResponse(
                **dict(_convert_league_row(league, settings)),
                rank=next((row.rank for row in standings if row.user_id == user_id), None),
                played_count=standings[0].played_count if standings else 0,
                standings=standings,
            )
        )
    return summaries


def _convert_league_row(row: Row[*tuple[Any, ...]], settings: Settings) -> LeagueResponse:
    return LeagueResponse(**row._asdict(), invite_url=get_invite_page_url(settings, row.code))
