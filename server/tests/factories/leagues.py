from uuid import uuid4

from firstchai.leagues.models import Membership
from firstchai.users.models import User
from tests.clock import NOW
from tests.factories.users import create_device_headers


def post_league(client, headers, name="Team A"):
    return client.post("/leagues", headers=headers, json={"name": name})


def create_league(client, headers, name="Team A"):
    return post_league(client, headers, name).raise_for_status().json()


def post_join(client, headers, code):
    return client.post("/leagues/join", headers=headers, json={"code": code})


def create_member(client, league, nickname="member"):
    """Join league from a new device, and return its headers."""
    headers = create_device_headers(nickname)
    post_join(client, headers, league["code"]).raise_for_status()
    return headers


def fill_league(session, league, member_count):
    """Bring a league that has only its owner up to member_count members."""
    users = [
        User(device_id_hash=uuid4().bytes, nickname=f"member_{index}", created_at=NOW)
        for index in range(1, member_count)
    ]
    session.add_all(users)
    session.flush()
    session.add_all(
        Membership(
            league_id=league["id"], user_id=user.id, league_slot=slot, user_slot=0, joined_at=NOW
        )
        for slot, user in enumerate(users, start=1)
    )
    session.commit()


def delete_member(client, headers, league, user_id):
    return client.delete(f"/leagues/{league['id']}/members/{user_id}", headers=headers)


def get_ranking(client, headers, league):
    return client.get(f"/leagues/{league['id']}/ranking", headers=headers).json()
