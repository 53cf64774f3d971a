"""Builds league responses for a member."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.orm import Session

from firstchai.clock import get_ist_date, get_week_start
from firstchai.leagues.errors import LeagueNotFoundError
from firstchai.leagues.models import League, Membership
from firstchai.leagues.rankings import ENTRIES_JSON, STANDINGS_QUERY
from firstchai.leagues.schemas import LeagueResponse, LeagueSummaryResponse
from firstchai.public_urls import get_invite_page_url
from firstchai.settings import Settings
from firstchai.users.device import Device
from firstchai.users.service import USER_ID_QUERY, check_device_not_revoked

MEMBER_COUNT = select(func.count()).where(Membership.league_id == League.id).correlate(League)
MEMBERSHIPS_QUERY = select(
    League.id, League.name, League.code, League.owner_id, MEMBER_COUNT.label("member_count")
).join_from(League, Membership)
USER_LEAGUES_QUERY = MEMBERSHIPS_QUERY.where(Membership.user_id == bindparam("user_id"))
RANKING_QUERY = MEMBERSHIPS_QUERY.add_columns(
    Membership.user_id, ENTRIES_JSON.label("entries_json")
).where(League.id == bindparam("league_id"), Membership.user_id == USER_ID_QUERY.scalar_subquery())


def build_league_response(
    session: Session, *, league_id: UUID, user_id: UUID, settings: Settings
) -> LeagueResponse:
    query = USER_LEAGUES_QUERY.where(League.id == league_id)
    row = session.execute(query, {"user_id": user_id}).first()
    if row is None:
        raise LeagueNotFoundError
    return _convert_league_row(row, settings)


def render_ranking_json(
    session: Session, *, league_id: UUID, device: Device, now: datetime, settings: Settings
) -> str:
    """Serialise a RankingResponse.

    PostgreSQL serialises the entries, because 300 models would triple the cost of the request.
    """
    today = get_ist_date(now)
    parameters = {
        "league_id": league_id,
        "device_id_hash": device.id_hash,
        "today": today,
        "first_date": get_week_start(today),
    }
    row = session.connection().execute(RANKING_QUERY, parameters).first()
    if row is None:
        check_device_not_revoked(session, device=device)
        raise LeagueNotFoundError
    league_json = _convert_league_row(row, settings).model_dump_json()
    return (
        f'{{"asOf":"{now.isoformat()}","date":"{today}","userId":"{row.user_id}",'
        f'"league":{league_json},"entries":{row.entries_json}}}'
    )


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
