from datetime import date, datetime
from uuid import UUID

from firstchai.api.schema import Schema


class LeagueNameRequest(Schema):
    name: str
    """3 to 40 code points, after NFC normalisation and collapsing spaces."""


class JoinLeagueRequest(Schema):
    code: str
    """Case, spaces and dashes are ignored."""


class LiveAuthenticationRequest(Schema):
    """The first frame that a client sends on a league's WebSocket."""

    device_id: str


class LeagueResponse(Schema):
    id: UUID
    name: str
    code: str
    owner_id: UUID
    member_count: int
    invite_url: str


class StandingResponse(Schema):
    user_id: UUID
    nickname: str
    rank: int
    score: int
    duration_ms: int


class LeagueSummaryResponse(LeagueResponse):
    rank: int | None
    """The caller's rank today; null until they have played."""
    played_count: int
    standings: list[StandingResponse]
    """Today's first two players and the caller, in rank order."""


class RankingEntryResponse(Schema):
    """rank, score and durationMs are null for a member who has not played today."""

    user_id: UUID
    nickname: str
    rank: int | None
    score: int | None
    duration_ms: int | None
    weekly_total: int
    """The sum of counted scores from Monday to Sunday, IST."""
    weekly_rank: int | None
    """Equal totals share a rank. Null for a member who has not played this week."""


class RankingResponse(Schema):
    as_of: datetime
    date: date
    """The IST date that the ranking is for."""
    user_id: UUID
    """The caller's public id."""
    league: LeagueResponse
    successor_id: UUID | None
    """The member who becomes owner if the owner leaves; null when there is no other member."""
    entries: list[RankingEntryResponse]
    """Every member: today's players in rank order, then the others in join order."""
