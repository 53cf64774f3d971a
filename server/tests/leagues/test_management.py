import pytest

from tests.factories.attempts import get_profile
from tests.factories.leagues import create_member, delete_member, get_ranking, post_join
from tests.factories.users import create_device_headers

OWNER_ROUTES = [
    ("PATCH", "/leagues/{id}"),
    ("DELETE", "/leagues/{id}"),
    ("POST", "/leagues/{id}/code"),
    ("DELETE", "/leagues/{id}/members/{ownerId}"),
]


def send_request(client, headers, league, route, name="Team B"):
    method, path = route
    return client.request(method, path.format(**league), headers=headers, json={"name": name})


def leave_league(client, headers, league):
    delete_member(client, headers, league, get_profile(client, headers)["id"]).raise_for_status()


@pytest.mark.parametrize("route", OWNER_ROUTES)
def test_member_cannot_change_the_league(client, league, member, route):
    response = send_request(client, member, league, route)

    assert (response.status_code, response.json()["code"]) == (403, "NOT_LEAGUE_OWNER")


@pytest.mark.parametrize("route", [*OWNER_ROUTES, ("GET", "/leagues/{id}/ranking")])
def test_league_is_not_found_for_a_non_member(client, league, route):
    response = send_request(client, create_device_headers(), league, route)

    assert (response.status_code, response.json()["code"]) == (404, "LEAGUE_NOT_FOUND")


def test_owner_renames_the_league(client, owner, league):
    response = send_request(client, owner, league, ("PATCH", "/leagues/{id}"), " Product  team ")

    assert response.json() == league | {"name": "Product team"}


def test_rename_refuses_profanity(client, owner, league):
    response = send_request(client, owner, league, ("PATCH", "/leagues/{id}"), "Team Shit")

    assert response.json()["code"] == "INVALID_LEAGUE_NAME"


def test_code_reset_replaces_the_code(client, owner, league):
    new_code = client.post(f"/leagues/{league['id']}/code", headers=owner).json()["code"]

    assert post_join(client, create_device_headers(), league["code"]).status_code == 404
    assert post_join(client, create_device_headers(), new_code).json()["id"] == league["id"]


def test_owner_deletes_the_league_for_everyone(client, owner, league, member):
    assert client.delete(f"/leagues/{league['id']}", headers=owner).status_code == 204
    assert client.get("/leagues", headers=member).json() == []


def test_removed_member_loses_access(client, owner, league, member):
    delete_member(client, owner, league, get_profile(client, member)["id"])

    assert get_ranking(client, member, league)["code"] == "LEAGUE_NOT_FOUND"


def test_member_leaves_without_changing_the_owner(client, owner, league, member):
    leave_league(client, member, league)

    assert get_ranking(client, owner, league)["league"] == league


def test_earliest_remaining_member_succeeds_the_owner(client, owner, league, member):
    earliest_member = create_member(client, league)
    leave_league(client, member, league)
    create_member(client, league)  # Reuses the lower slot.

    leave_league(client, owner, league)

    ranking = get_ranking(client, earliest_member, league)
    assert ranking["league"]["ownerId"] == ranking["userId"]


def test_league_is_deleted_when_its_last_member_leaves(client, owner, league):
    leave_league(client, owner, league)

    assert post_join(client, owner, league["code"]).json()["code"] == "CODE_NOT_FOUND"
