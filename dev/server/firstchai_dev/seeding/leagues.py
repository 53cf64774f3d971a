"""Creates the two sample leagues and their members."""

from datetime import datetime, timedelta
from itertools import product
from string import ascii_uppercase

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from firstchai.leagues.memberships import add_membership
from firstchai.leagues.models import MAX_MEMBER_COUNT, League
from firstchai.leagues.service import create_league
from firstchai.runtime import Runtime
from firstchai.users.device import Device, parse_device_header
from firstchai.users.service import get_or_create_user

OPEN_LEAGUE_CODE = "K7MQ4X"
FULL_LEAGUE_CODE = "FULL23"
LEAGUE_AGE = timedelta(days=30)

OPEN_LEAGUE_NICKNAMES = [
    "Ananya",
    "Kabir",
    "Meenakshi S",
    "Farhan",
    "Tenzin",
    "filter_kaapi",
    "Gurpreet",
    "Rhea",
    "Debojit",
    "Nikhil from Ops",
    "Zoya",
    "Joseph K",
    "Lalrin",
    "Ishaan 07",
]
FIRST_NAMES = [
    "Aarav",
    "Bhavna",
    "Chirag",
    "Divya",
    "Imran",
    "Jaspreet",
    "Kavya",
    "Manoj",
    "Nisha",
    "Pranav",
    "Sneha",
]
NICKNAMES = OPEN_LEAGUE_NICKNAMES + [
    f"{first_name} {initial}" for initial, first_name in product(ascii_uppercase, FIRST_NAMES)
]


def get_member_device_id(member_index: int) -> str:
    """The ids are predictable, so that a browser test can act as any member."""
    return f"00000000-0000-4000-8000-{member_index:012d}"


MEMBER_DEVICES = [
    parse_device_header(f"{get_member_device_id(index)}; nickname={NICKNAMES[index]}")
    for index in range(MAX_MEMBER_COUNT)
]
"""The members of the full league. The first owns both leagues."""
OPEN_LEAGUE_DEVICES = MEMBER_DEVICES[: len(OPEN_LEAGUE_NICKNAMES)]


def seed_leagues(runtime: Runtime) -> None:
    created_at = runtime.clock.get_now() - LEAGUE_AGE
    with runtime.begin_transaction() as session:
        _seed_league(
            session, OPEN_LEAGUE_CODE, "Third Floor Chai Club", OPEN_LEAGUE_DEVICES, created_at
        )
        _seed_league(
            session, FULL_LEAGUE_CODE, "Campus Finance Society", MEMBER_DEVICES, created_at
        )


def _seed_league(
    session: Session, code: str, name: str, devices: list[Device], created_at: datetime
) -> None:
    if session.scalar(select(exists().where(League.code == code))):
        return
    owner, *members = (
        get_or_create_user(session, device=device, now=created_at) for device in devices
    )
    league = create_league(session, user=owner, name=name, now=created_at)
    league.code = code
    for member in members:
        add_membership(session, league_id=league.id, user_id=member.id, now=created_at)
