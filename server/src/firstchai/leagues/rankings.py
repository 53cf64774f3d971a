"""The queries that rank a league's members. Building one is slow, so each is built once.

Nicknames and results come from correlated subqueries, which cost one index lookup per member.
Given plain joins, PostgreSQL scans every user and all of the day's attempts.
"""

from sqlalchemy import Text, any_, bindparam, case, cast, func, or_, select, true

from firstchai.leagues.models import Membership
from firstchai.quizzes.models import Attempt
from firstchai.users.models import User

LEADER_COUNT = 2

IS_TODAY = Attempt.quiz_date == bindparam("today")
RESULTS = (
    select(
        func.max(Attempt.score).filter(IS_TODAY).label("score"),
        func.max(Attempt.duration_ms).filter(IS_TODAY).label("duration_ms"),
        func.max(Attempt.submitted_at).filter(IS_TODAY).label("submitted_at"),
        func.sum(Attempt.score).label("total"),
    )
    .where(
        Attempt.user_id == Membership.user_id,
        Attempt.quiz_date.between(bindparam("first_date"), bindparam("today")),
        Attempt.counted,
    )
    .lateral()
)
"""One row per member: today's counted attempt, if any, and the total score from first_date."""

RANK_ORDER = (
    RESULTS.c.score.desc().nulls_last(),
    RESULTS.c.duration_ms,
    RESULTS.c.submitted_at,
    Membership.id,
)
DAILY_RANK = func.row_number().over(partition_by=Membership.league_id, order_by=RANK_ORDER)
WEEKLY_RANK = func.rank().over(order_by=RESULTS.c.total.desc().nulls_last())

ENTRIES = (
    select(
        Membership.user_id.label("userId"),
        select(User.nickname).where(User.id == Membership.user_id).label("nickname"),
        case((RESULTS.c.score.is_not(None), DAILY_RANK)).label("rank"),
        RESULTS.c.score,
        RESULTS.c.duration_ms.label("durationMs"),
        func.coalesce(RESULTS.c.total, 0).label("weeklyTotal"),
        case((RESULTS.c.total.is_not(None), WEEKLY_RANK)).label("weeklyRank"),
    )
    .join_from(Membership, RESULTS, true())
    .where(Membership.league_id == bindparam("league_id"))
    .order_by(*RANK_ORDER)
    .subquery()
)
ENTRY_ARRAY = func.array(select(ENTRIES.table_valued()).scalar_subquery())
ENTRIES_JSON = cast(func.array_to_json(ENTRY_ARRAY), Text)
"""A JSON array with a RankingEntryResponse for each member of league_id."""

USER_LEAGUE_IDS_QUERY = (
    select(Membership.league_id).where(Membership.user_id == bindparam("user_id")).correlate(None)
)
PLAYERS = (
    select(
        Membership.league_id,
        Membership.user_id,
        RESULTS.c.score,
        RESULTS.c.duration_ms,
        DAILY_RANK.label("rank"),
        func.count().over(partition_by=Membership.league_id).label("played_count"),
    )
    .join_from(Membership, RESULTS, RESULTS.c.score.is_not(None))
    .where(Membership.league_id == any_(func.array(USER_LEAGUE_IDS_QUERY.scalar_subquery())))
    .subquery()
)
STANDINGS_QUERY = (
    select(PLAYERS, select(User.nickname).where(User.id == PLAYERS.c.user_id).label("nickname"))
    .where(or_(PLAYERS.c.rank <= LEADER_COUNT, PLAYERS.c.user_id == bindparam("user_id")))
    .order_by(PLAYERS.c.rank)
)
"""The leaders and the user's own row in each league of user_id."""
