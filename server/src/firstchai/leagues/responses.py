"""Builds league responses for a member."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.orm import Session

from firstchai.clock import get_ist_date, get_week_start
from firstchai.leagues.errors import LeagueNotFoundError
from firstchai.leagues.models import League, Membership
from firstchai.leagues.rankings import RANKING_QUERY, STANDINGS_QUERY
from firstchai.leagues.schemas import LeagueResponse, LeagueSummaryResponse, RankingResponse
from firstchai.public_urls import get_invite_page_url
from firstchai.settings import Settings

MEMBER_COUNT = select(func.count()).where(Membership.league_id == League.id).correlate(League)
USER_LEAGUES_QUERY = (
    select(League.id, League.name, League.code, League.owner_id, MEMBER_COUNT.label("member_count"))
    .join_from(League, Membership)
    .where(Membership.user_id == bindparam("user_id"))
    .order_by(Membership.id)
)
USER_LEAGUE_QUERY = USER_LEAGUES_QUERY.where(League.id == bindparam("league_id"))


def build_league_response(
    session: Session, *, league_id: UUID, user_id: UUID, settings: Settings
) -> LeagueResponse:
    row = session.execute(USER_LEAGUE_QUERY, {"league_id": league_id, "user_id": user_id}).first()
    if row is None:
        raise LeagueNotFoundError
    return _convert_league_row(row, settings)


def build_ranking_response(
    session: Session, *, league_id: UUID, user_id: UUID, now: datetime, settings: Settings
) -> RankingResponse:
    league = build_league_response(session, league_id=league_id, user_id=user_id, settings=settings)
    today = get_ist_date(now)
    rows = session.execute(
        RANKING_QUERY, {"league_id": league_id, "today": today, "week_start": get_week_start(today)}
    )
    field_names = list(rows.keys())
    entries = [dict(zip(field_names, row, strict=True)) for row in rows.all()]
    return RankingResponse(as_of=now, date=today, user_id=user_id, league=league, entries=entries)


def list_league_summaries(
    session: Session, *, user_id: UUID, now: datetime, settings: Settings
) -> list[LeagueSummaryResponse]:
    parameters = {"user_id": user_id, "today": get_ist_date(now)}
    all_standings = session.execute(STANDINGS_QUERY, parameters).all()
    summaries = []
    for league in session.execute(USER_LEAGUES_QUERY, {"user_id": user_id}):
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


def _convert_league_row(row: Row[UUID, str, str, UUID, int], settings: Settings) -> LeagueResponse:
    return LeagueResponse(**row._asdict(), invite_url=get_invite_page_url(settings, row.code))
