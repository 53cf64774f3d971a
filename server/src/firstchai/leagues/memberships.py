"""Membership rows. Before changing them, the caller locks the acting user and then the league."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session

from firstchai.leagues.errors import LeagueFullError, LeagueLimitError
from firstchai.leagues.models import MAX_LEAGUES_PER_USER, MAX_MEMBER_COUNT, League, Membership
from firstchai.leagues.notifications import notify_league
from firstchai.users.models import User

SUCCESSOR_ID = (
    select(Membership.user_id)
    .where(Membership.league_id == League.id, Membership.user_id != League.owner_id)
    # With the bare column, PostgreSQL may scan every league's memberships in primary key order.
    .order_by(Membership.id + 0)
    .limit(1)
    .correlate(League)
    .scalar_subquery()
)
"""A league's earliest member other than its owner."""


def is_member(session: Session, *, league_id: UUID, user_id: UUID) -> bool:
    condition = exists().where(Membership.league_id == league_id, Membership.user_id == user_id)
    return session.scalars(select(condition)).one()


def load_member_devices(session: Session, *, league_ids: set[UUID]) -> set[tuple[UUID, bytes]]:
    """Return (league id, device id hash) for every member of the leagues."""
    device_id_hash = select(User.device_id_hash).where(User.id == Membership.user_id)
    members = select(Membership.league_id, device_id_hash.label("device_id_hash"))
    rows = session.execute(members.where(Membership.league_id.in_(league_ids)))
    return {(row.league_id, row.device_id_hash) for row in rows}


def add_membership(session: Session, *, league_id: UUID, user_id: UUID, now: datetime) -> None:
    league_slots = select(Membership.league_slot).where(Membership.league_id == league_id)
    league_slot = _find_free_slot(session.scalars(league_slots), MAX_MEMBER_COUNT)
    if league_slot is None:
        raise LeagueFullError
    user_slots = select(Membership.user_slot).where(Membership.user_id == user_id)
    user_slot = _find_free_slot(session.scalars(user_slots), MAX_LEAGUES_PER_USER)
    if user_slot is None:
        raise LeagueLimitError
    session.add(
        Membership(
            league_id=league_id,
            user_id=user_id,
            league_slot=league_slot,
            user_slot=user_slot,
            joined_at=now,
        )
    )
    notify_league(session, league_id=league_id)


def remove_memberships(session: Session, *, league_ids: list[UUID], user_id: UUID) -> None:
    """An emptied league is deleted, and one that user_id owned passes to its earliest member."""
    session.execute(
        delete(Membership).where(
            Membership.league_id.in_(league_ids), Membership.user_id == user_id
        )
    )
    member_ids = select(Membership.user_id).where(Membership.league_id == League.id)
    session.execute(delete(League).where(League.id.in_(league_ids), ~member_ids.exists()))
    session.execute(
        update(League)
        .where(League.id.in_(league_ids), League.owner_id == user_id)
        .values(owner_id=SUCCESSOR_ID)
    )


def _find_free_slot(used_slots: Iterable[int], slot_count: int) -> int | None:
    return min(set(range(slot_count)).difference(used_slots), default=None)
