"""Changes to a user that their leagues see. Each user parameter is locked."""

from sqlalchemy.orm import Session

from firstchai.leagues.notifications import notify_user_leagues
from firstchai.leagues.service import leave_all_leagues
from firstchai.users.models import User
from firstchai.users.names import parse_nickname


def rename_user(session: Session, *, user: User, nickname: str) -> None:
    user.nickname = parse_nickname(nickname)
    notify_user_leagues(session, user_id=user.id)


def delete_user(session: Session, *, user: User) -> None:
    """Pass on the user's leagues. Foreign keys cascade the deletion to all their other rows."""
    leave_all_leagues(session, user=user)
    session.delete(user)
