"""The queries that rank a league's members. Building one is slow, so each is built once."""

from sqlalchemy import and_, bindparam, case, func, or_, select, true
from sqlalchemy.orm import aliased

from firstchai.leagues.models import Membership
from firstchai.quizzes.models import Attempt
from firstchai.users.models import User

LEADER_COUNT = 2

USER_LEAGUE_IDS_QUERY = (
    select(Membership.league_id).where(Membership.user_id == bindparam("user_id")).correlate(None)
)
IS_TODAYS_ATTEMPT = and_(
    Attempt.user_id == Membership.user_id, Attempt.quiz_date == bindparam("today"), Attempt.counted
)
RANK_ORDER = (
    Attempt.score.desc().nulls_last(),
    Attempt.duration_ms,
    Attempt.submitted_at,
    Membership.id,
)

WeekAttempt = aliased(Attempt)
WEEK = (
    select(func.sum(WeekAttempt.score).label("total"))
    .where(
        WeekAttempt.user_id == Membership.user_id,
        WeekAttempt.quiz_date.between(bindparam("week_start"), bindparam("today")),
        WeekAttempt.counted,
    )
    .lateral()
)
DAILY_RANK = func.row_number().over(order_by=RANK_ORDER)
WEEKLY_RANK = func.rank().over(order_by=WEEK.c.total.desc().nulls_last())

RANKING_QUERY = (
    select(
        Membership.user_id,
        User.nickname,
        case((Attempt.score.is_not(None), DAILY_RANK)).label("rank"),
        Attempt.score,
        Attempt.duration_ms,
        func.coalesce(WEEK.c.total, 0).label("weekly_total"),
        case((WEEK.c.total.is_not(None), WEEKLY_RANK)).label("weekly_rank"),
    )
    .join_from(Membership, User)
    .outerjoin(Attempt, IS_TODAYS_ATTEMPT)
    .join(WEEK, true())
    .where(Membership.league_id == bindparam("league_id"))
    .order_by(*RANK_ORDER)
)
"""Every member of league_id, for the dates today and week_start."""

PLAYERS = (
    select(
        Membership.league_id,
        Membership.user_id,
        Attempt.score,
        Attempt.duration_ms,
        func.row_number()
        .over(partition_by=Membership.league_id, order_by=RANK_ORDER)
        .label("rank"),
        func.count().over(partition_by=Membership.league_id).label("played_count"),
    )
    .join_from(Membership, Attempt, IS_TODAYS_ATTEMPT)
    .where(Membership.league_id.in_(USER_LEAGUE_IDS_QUERY))
    .subquery()
)
STANDINGS_QUERY = (
    select(PLAYERS, User.nickname)
    .join(User, User.id == PLAYERS.c.user_id)
    .where(or_(PLAYERS.c.rank <= LEADER_COUNT, PLAYERS.c.user_id == bindparam("user_id")))
    .order_by(PLAYERS.c.rank)
)
"""The leaders and the user's own row in each league of user_id, for the date today."""
