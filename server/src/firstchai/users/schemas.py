from datetime import date, datetime
from uuid import UUID

from firstchai.api.schema import Schema
from firstchai.quizzes.models import BadgeType
from firstchai.quizzes.schemas import StreakResponse


class NicknameRequest(Schema):
    nickname: str
    """2 to 20 code points, after NFC normalisation and collapsing spaces."""


class RecoveryRequest(Schema):
    code: str
    """Case, spaces and dashes are ignored."""


class RecoveryCodeResponse(Schema):
    code: str
    """Four groups of four characters, joined by dashes."""


class BadgeResponse(Schema):
    type: BadgeType
    earned_at: datetime


class CountedAttemptResponse(Schema):
    id: UUID
    quiz_id: str
    date: date
    """The quiz's IST date, which is also its edition's id."""
    answers: list[int]
    score: int
    duration_ms: int
    new_badges: list[BadgeType]


class UserResponse(Schema):
    id: UUID
    """The public id, which rankings show as userId."""
    nickname: str
    streak: StreakResponse
    badges: list[BadgeResponse]
    """Earned badges, oldest first."""
    quizzes_played: int
    """The number of counted attempts."""
    perfect_run: int
    """Progress towards perfect_week: the current run of scores of 5, at most 7."""
    recent_attempts: list[CountedAttemptResponse]
    """The latest 62 counted attempts, newest first."""
    has_recovery_code: bool
