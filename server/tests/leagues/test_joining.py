import re
from dataclasses import replace
from unittest.mock import ANY

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from firstchai.leagues import router, service
from firstchai.leagues.models import Membership
from tests.factories.attempts import get_profile
from tests.factories.leagues import (
    create_league,
    delete_member,
    fill_league,
    post_join,
    post_league,
)
from tests.factories.users import create_device_headers

HEADERS = create_device_headers()


def test_new_league_has_its_creator_as_owner_and_member(client, owner, league):
    assert league == {
        "id": ANY,
        "name": "Team A",
        "code": ANY,
        "ownerId": get_profile(client, owner)["id"],
        "memberCount": 1,
        "inviteUrl": f"https://firstchai.example.com/join/{league['code']}",
    }


def test_code_has_six_unambiguous_characters(league):
    assert re.fullmatch("[A-HJ-NP-Z2-9]{6}", league["code"])


def test_code_collision_generates_another_code(client, league, monkeypatch):
    codes = iter([league["code"], "K7MQ4X"])
    monkeypatch.setattr(service, "generate_code", lambda length: next(codes))

    assert create_league(client, HEADERS)["code"] == "K7MQ4X"


def test_invalid_name_is_refused(client):
    assert post_league(client, HEADERS, "ab").json()["code"] == "INVALID_LEAGUE_NAME"


@pytest.mark.parametrize("separator", ["", " ", "-", "\u200b"])
def test_join_ignores_case_and_separators(client, league, separator):
    code = f" {separator.join(league['code'].lower())}\n"

    assert post_join(client, HEADERS, code).json() == league | {"memberCount": 2}


@pytest.mark.parametrize("code", ["ZZZZZZ", "", "\0", "%", "चाय"])
def test_unknown_code_is_not_found(client, league, code):
    response = post_join(client, HEADERS, code)

    assert response.status_code == 404
    assert response.json() == {"code": "CODE_NOT_FOUND", "message": "Code not found"}


def test_join_returns_league_full_at_300_members(client, session, league):
    fill_league(session, league, 300)

    response = post_join(client, HEADERS, league["code"])

    assert response.status_code == 409
    assert response.json() == {"code": "LEAGUE_FULL", "message": "League is full"}


def test_joining_twice_changes_nothing_even_in_a_full_league(client, session, owner, league):
    fill_league(session, league, 300)

    assert post_join(client, owner, league["code"]).json() == league | {"memberCount": 300}


def test_leaving_a_full_league_admits_another_member(client, session, owner, league):
    fill_league(session, league, 300)

    delete_member(client, owner, league, league["ownerId"])

    assert post_join(client, HEADERS, league["code"]).json()["memberCount"] == 300


def test_created_leagues_count_towards_the_limit_of_10(client, league):
    for _ in range(10):
        create_league(client, HEADERS)

    assert post_join(client, HEADERS, league["code"]).json()["code"] == "LEAGUE_LIMIT_REACHED"
    assert post_league(client, HEADERS).json()["code"] == "LEAGUE_LIMIT_REACHED"


@pytest.mark.parametrize(("column", "slot"), [("league_slot", 300), ("user_slot", 10)])
def test_database_refuses_a_slot_beyond_the_limit(session, league, column, slot):
    with pytest.raises(IntegrityError, match=f"ck_memberships_{column}"):
        session.execute(update(Membership).values({column: slot}))


def test_database_refuses_two_members_in_one_slot(session, member):
    with pytest.raises(IntegrityError, match="uq_memberships_league_id_league_slot"):
        session.execute(update(Membership).values(league_slot=0))


def test_10_failed_joins_limit_only_that_device_on_every_worker(client, start_client, league):
    for _ in range(10):
        assert post_join(client, HEADERS, "ZZZZZZ").status_code == 404

    with start_client() as other_client:
        assert post_join(other_client, HEADERS, league["code"]).status_code == 429
        assert post_join(other_client, create_device_headers(), league["code"]).status_code == 200


def test_failed_joins_from_new_devices_limit_the_address(client, monkeypatch):
    limit = replace(router.ADDRESS_JOIN_LIMIT, max_failures=3)
    monkeypatch.setattr(router, "ADDRESS_JOIN_LIMIT", limit)

    responses = [post_join(client, create_device_headers(), "ZZZZZZ") for _ in range(4)]

    assert [response.status_code for response in responses] == [404, 404, 404, 429]
