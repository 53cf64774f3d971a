"""What users do to leagues. Each user parameter is locked, as get_or_create_user returns it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from firstchai.database.locks import acquire_transaction_lock
from firstchai.leagues.errors import CodeNotFoundError, LeagueNotFoundError, NotLeagueOwnerError
from firstchai.leagues.memberships import add_membership, is_member, remove_memberships
from firstchai.leagues.models import INVITE_CODE_LENGTH, League, Membership
from firstchai.leagues.notifications import notify_league, notify_user_leagues
from firstchai.users.codes import generate_code, normalise_code
from firstchai.users.models import User
from firstchai.users.names import parse_league_name


def create_league(session: Session, *, user: User, name: str, now: datetime) -> League:
    league = League(
        name=parse_league_name(name), code=_reserve_code(session), owner_id=user.id, created_at=now
    )
    session.add(league)
    session.flush()
    add_membership(session, league_id=league.id, user_id=user.id, now=now)
    return league


def join_league(session: Session, *, user: User, code: str, now: datetime) -> League:
    league = session.scalar(
        select(League).where(League.code == normalise_code(code)).with_for_update()
    )
    if league is None:
        raise CodeNotFoundError
    if not is_member(session, league_id=league.id, user_id=user.id):
        add_membership(session, league_id=league.id, user_id=user.id, now=now)
    return league


def rename_league(session: Session, *, user: User, league_id: UUID, name: str) -> None:
    league = _lock_owned_league(session, user=user, league_id=league_id)
    league.name = parse_league_name(name)
    notify_league(session, league_id=league_id)


def reset_code(session: Session, *, user: User, league_id: UUID) -> None:
    league = _lock_owned_league(session, user=user, league_id=league_id)
    league.code = _reserve_code(session)
    notify_league(session, league_id=league_id)


def delete_league(session: Session, *, user: User, league_id: UUID) -> None:
    session.delete(_lock_owned_league(session, user=user, league_id=league_id))
    notify_league(session, league_id=league_id)


def remove_member(session: Session, *, user: User, league_id: UUID, member_id: UUID) -> None:
    """Any member may remove themself; only the owner may remove another."""
    if member_id == user.id:
        _lock_joined_league(session, user=user, league_id=league_id)
    else:
        _lock_owned_league(session, user=user, league_id=league_id)
    remove_memberships(session, league_ids=[league_id], user_id=member_id)
    notify_league(session, league_id=league_id)


def leave_all_leagues(session: Session, *, user: User) -> None:
    league_ids = session.scalars(
        select(League.id)
        .join(Membership)
        .where(Membership.user_id == user.id)
        .order_by(League.id)
        .with_for_update(of=League)
    )
    notify_user_leagues(session, user_id=user.id)
    remove_memberships(session, league_ids=list(league_ids), user_id=user.id)


def _lock_joined_league(session: Session, *, user: User, league_id: UUID) -> League:
    league = session.get(League, league_id, with_for_update=True)
    # A separate statement sees a removal that committed while this one waited for the lock.
    if league is None or not is_member(session, league_id=league_id, user_id=user.id):
        raise LeagueNotFoundError
    return league


def _lock_owned_league(session: Session, *, user: User, league_id: UUID) -> League:
    league = _lock_joined_league(session, user=user, league_id=league_id)
    if league.owner_id != user.id:
        raise NotLeagueOwnerError
    return league


def _reserve_code(session: Session) -> str:
    """Return an unused code. Its advisory lock keeps a concurrent transaction from taking it."""
    while True:
        code = generate_code(INVITE_CODE_LENGTH)
        acquire_transaction_lock(session, name=f"league-code:{code}")
        if not session.scalar(select(exists().where(League.code == code))):
            return code
