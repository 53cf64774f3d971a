from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from firstchai.delivery.push.morning import send_morning_pushes
from firstchai.users.models import User
from firstchai.users.push_registration import PushRegistration
from tests.factories.delivery import (
    parse_ist_time,
    register_device,
)
from tests.factories.users import create_device_headers


def list_tokens(session):
    return list(session.scalars(select(PushRegistration.token)))


def test_configured_platform_is_delivered_by_the_server(client, session, apns):
    response = register_device(client, create_device_headers())

    assert response.json() == {"serverDelivers": True}
    assert list_tokens(session) == ["ab" * 32]


def test_unconfigured_platform_stores_no_token(client, session, apns):
    response = register_device(client, create_device_headers(), platform="android")

    assert response.json() == {"serverDelivers": False}
    assert list_tokens(session) == []


def test_new_token_replaces_the_previous_one(client, session, apns):
    headers = create_device_headers()
    register_device(client, headers)

    register_device(client, headers, token="cd" * 32)

    assert list_tokens(session) == ["cd" * 32]


def test_token_moves_to_the_user_who_registered_it_last(client, session, apns):
    register_device(client, create_device_headers("first_owner"))

    register_device(client, create_device_headers("second_owner"))

    assert session.scalars(select(User.nickname).join(PushRegistration)).all() == ["second_owner"]


def test_concurrent_registrations_of_one_token_all_succeed(client, session, apns):
    with ThreadPoolExecutor(6) as executor:
        responses = list(
            executor.map(lambda _: register_device(client, create_device_headers()), range(6))
        )

    assert [response.status_code for response in responses] == [200] * 6
    assert list_tokens(session) == ["ab" * 32]


def test_delete_removes_only_the_callers_token(client, session, apns):
    headers = create_device_headers()
    register_device(client, headers)
    register_device(client, create_device_headers(), token="cd" * 32)

    response = client.delete("/devices/push-token", headers=headers)

    assert response.status_code == 204
    assert list_tokens(session) == ["cd" * 32]


def test_delete_without_a_registration_succeeds(client):
    assert client.delete("/devices/push-token", headers=create_device_headers()).status_code == 204


@pytest.mark.parametrize(
    ("token", "elapsed_days", "expected"),
    [("malformed", 6, False), ("malformed", 7, True), ("cd" * 32, 0, True)],
)
def test_disabled_token_is_refused_for_seven_days(
    client, runtime, clock, apns, edition, token, elapsed_days, expected
):
    headers = create_device_headers()
    register_device(client, headers, token="malformed")
    clock.now = parse_ist_time("07:30")
    send_morning_pushes(runtime)
    client.delete("/devices/push-token", headers=headers)
    clock.now += timedelta(days=elapsed_days)

    assert register_device(client, headers, token=token).json() == {"serverDelivers": expected}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("token", ""),
        ("token", "a" * 1025),
        ("token", "../other"),
        ("token", "a\0b"),
        ("token", "ab\n"),
        ("platform", "web"),
        ("reminderTime", "24:00"),
        ("reminderTime", "07:60"),
        ("reminderTime", "07:30+05:30"),
    ],
)
def test_invalid_field_is_named_in_the_error(client, field, value):
    response = register_device(client, create_device_headers(), **{field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"body.{field}: ")


def test_registration_requires_a_device_id(client):
    assert register_device(client, {}).json()["code"] == "INVALID_DEVICE_ID"
