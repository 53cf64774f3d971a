"""Tells every API process which leagues changed, when the transaction commits."""

from datetime import date
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.orm import Session

from firstchai.database.changes import Topic, notify_change
from firstchai.leagues.models import Membership
from firstchai.quizzes.models import Attempt

# pg_notify returns void, which must be cast before another statement can aggregate it.
NOTIFY_QUERY = select(
    cast(func.pg_notify(Topic.LEAGUE.value, cast(Membership.league_id, Text)), Text)
)
NOTIFY_USER_LEAGUES_QUERY = NOTIFY_QUERY.where(Membership.user_id == bindparam("user_id"))


def notify_league(session: Session, *, league_id: UUID) -> None:
    notify_change(session, Topic.LEAGUE, str(league_id))


def notify_user_leagues(session: Session, *, user_id: UUID) -> None:
    session.connection().execute(NOTIFY_USER_LEAGUES_QUERY, {"user_id": user_id})


def notify_quiz_leagues(session: Session, *, quiz_date: date) -> None:
    """Notify each league in which a member has a counted attempt on quiz_date."""
    user_ids = select(Attempt.user_id).where(Attempt.quiz_date == quiz_date, Attempt.counted)
    session.execute(
        NOTIFY_QUERY.where(Membership.user_id.in_(user_ids)).group_by(Membership.league_id)
    )
