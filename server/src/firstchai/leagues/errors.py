from http import HTTPStatus

from firstchai.errors import ApiError
from firstchai.leagues.models import MAX_LEAGUES_PER_USER


class LeagueNotFoundError(ApiError):
    """Also raised for a non-member, who must not learn whether the league exists."""

    status_code = HTTPStatus.NOT_FOUND
    code = "LEAGUE_NOT_FOUND"
    message = "This league was deleted, or you are not in it"


class CodeNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "CODE_NOT_FOUND"
    message = "Code not found"


class NotLeagueOwnerError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "NOT_LEAGUE_OWNER"
    message = "Only the league’s owner can do that"


class LeagueFullError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "LEAGUE_FULL"
    message = "League is full"


class LeagueLimitError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "LEAGUE_LIMIT_REACHED"
    message = f"You can be in up to {MAX_LEAGUES_PER_USER} leagues. Leave one first."
