import re
from datetime import time
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from firstchai.users.push_registration import PushPlatform, PushRegistration
from tests.clock import NOW
from tests.concurrency import run_concurrently
from tests.factories.attempts import create_daily_quizzes, get_profile, post_attempt
from tests.factories.leagues import create_league
from tests.factories.users import create_device_headers

OLD_DEVICE = create_device_headers("early_bird")
NEW_DEVICE = create_device_headers("new_phone")


def create_code(client, headers=OLD_DEVICE):
    return client.post("/users/me/recovery-code", headers=headers).json()["code"]


def post_recovery(client, code, headers=NEW_DEVICE):
    return client.post("/users/recover", headers=headers, json={"code": code})


def test_code_has_four_groups_of_four_characters(client):
    assert re.fullmatch(r"[A-HJ-NP-Z2-9]{4}(-[A-HJ-NP-Z2-9]{4}){3}", create_code(client))


def test_recovery_moves_the_profile(client, session):
    create_daily_quizzes(session)
    post_attempt(client, OLD_DEVICE, score=5)
    code = create_code(client)
    expected_profile = get_profile(client, OLD_DEVICE)

    assert post_recovery(client, code).json() == expected_profile
    assert get_profile(client, NEW_DEVICE) == expected_profile


def test_recovery_moves_the_leagues(client):
    league = create_league(client, OLD_DEVICE)

    post_recovery(client, create_code(client))

    assert client.get("/leagues", headers=NEW_DEVICE).json()[0]["id"] == league["id"]


def test_recovery_needs_no_nickname(client):
    response = post_recovery(client, create_code(client), {"X-Device-Id": str(uuid4())})

    assert response.json()["nickname"] == "early_bird"


@pytest.mark.parametrize("separator", ["", " ", " – ", "\n"])
def test_case_and_separators_are_ignored(client, separator):
    code = create_code(client).lower().replace("-", separator)

    assert post_recovery(client, f" {code} ").status_code == 200


def test_retry_returns_the_same_profile(client):
    code = create_code(client)
    expected_profile = post_recovery(client, code).raise_for_status().json()

    assert post_recovery(client, code).json() == expected_profile


def test_new_code_revokes_the_previous_one(client):
    previous_code = create_code(client)
    create_code(client)

    assert post_recovery(client, previous_code).json()["code"] == "RECOVERY_CODE_NOT_FOUND"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/users/me"),
        ("PUT", "/users/me"),
        ("DELETE", "/users/me"),
        ("POST", "/users/me/recovery-code"),
        ("POST", "/users/recover"),
        ("POST", "/attempts"),
        ("GET", "/leagues"),
        ("POST", "/leagues"),
        ("POST", "/leagues/join"),
        ("PATCH", "/leagues/{id}"),
        ("DELETE", "/leagues/{id}"),
        ("POST", "/leagues/{id}/code"),
        ("GET", "/leagues/{id}/ranking"),
        ("DELETE", "/leagues/{id}/members/{ownerId}"),
    ],
)
def test_old_device_is_revoked(client, method, path):
    league = create_league(client, OLD_DEVICE)
    post_recovery(client, create_code(client))
    body = league | {"nickname": "Asha", "quizId": "quiz", "answers": [0] * 5, "durationMs": 1}

    response = client.request(method, path.format(**league), headers=OLD_DEVICE, json=body)

    assert (response.status_code, response.json()["code"]) == (401, "DEVICE_REVOKED")


def test_old_device_stays_revoked_after_the_user_is_deleted(client):
    post_recovery(client, create_code(client))

    client.delete("/users/me", headers=NEW_DEVICE)

    assert client.get("/users/me", headers=OLD_DEVICE).json()["code"] == "DEVICE_REVOKED"


def test_old_device_loses_its_push_registration(client, session):
    session.add(
        PushRegistration(
            user_id=get_profile(client, OLD_DEVICE)["id"],
            token="token",
            platform=PushPlatform.IOS,
            reminder_time=time(7),
            reminder_set_at=NOW,
            evening_teaser=True,
            teaser_set_at=NOW,
        )
    )
    session.commit()

    post_recovery(client, create_code(client))

    assert session.scalars(select(PushRegistration)).all() == []


def test_recovery_replaces_an_unused_user_on_the_new_device(client):
    get_profile(client, NEW_DEVICE)

    assert post_recovery(client, create_code(client)).json()["nickname"] == "early_bird"


@pytest.mark.parametrize("create_data", [post_attempt, create_league])
def test_recovery_never_overwrites_a_user_with_data(client, session, create_data):
    create_daily_quizzes(session)
    create_data(client, NEW_DEVICE)

    assert post_recovery(client, create_code(client)).json()["code"] == "DEVICE_IN_USE"
    assert get_profile(client, NEW_DEVICE)["nickname"] == "new_phone"
    assert get_profile(client, OLD_DEVICE)["hasRecoveryCode"] is True


def test_concurrent_recoveries_leave_one_active_device(client):
    code = create_code(client)
    devices = [create_device_headers() for _ in range(8)]

    run_concurrently([partial(post_recovery, client, code, headers) for headers in devices])

    status_codes = [client.get("/users/me", headers=headers).status_code for headers in devices]
    assert sorted(status_codes) == [200] + [401] * 7


def test_device_is_rate_limited_after_10_wrong_codes(client):
    status_codes = [post_recovery(client, "AAAA").status_code for _ in range(11)]

    assert status_codes == [404] * 10 + [429]


def test_address_is_rate_limited_after_100_wrong_codes(client):
    responses = [post_recovery(client, "AAAA", create_device_headers()) for _ in range(101)]

    assert [response.status_code for response in responses] == [404] * 100 + [429]
