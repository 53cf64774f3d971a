from datetime import timedelta

import pytest

from firstchai.delivery.push.morning import send_morning_pushes
from tests.clock import NOW
from tests.factories.delivery import (
    create_registration,
    list_delivery_results,
    list_token_states,
    parse_ist_time,
)


@pytest.fixture(autouse=True)
def registration(session, edition):
    return create_registration(session)


def test_request_has_the_documented_headers(runtime, apns):
    send_morning_pushes(runtime)

    assert apns.notifications[0].headers == {
        "apns-topic": "com.firstchai.app",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": "morning",
        "apns-expiration": str(int(parse_ist_time("12:00").timestamp())),
    }


@pytest.mark.parametrize(
    ("error", "expected_status", "expected_tokens"),
    [
        ("410 Unregistered", "failed", []),
        ("410 ExpiredToken", "failed", []),
        ("400 BadDeviceToken", "failed", ["disabled"]),
        ("400 DeviceTokenNotForTopic", "failed", ["disabled"]),
        ("403 ExpiredProviderToken", "deferred", ["enabled"]),
        ("403 InvalidProviderToken", "deferred", ["enabled"]),
        ("413 PayloadTooLarge", "failed", ["enabled"]),
        ("429 TooManyRequests", "deferred", ["enabled"]),
        ("429 TooManyProviderTokenUpdates", "deferred", ["enabled"]),
        ("500 InternalServerError", "deferred", ["enabled"]),
        ("503 ServiceUnavailable", "deferred", ["enabled"]),
        ("503 Shutdown", "deferred", ["enabled"]),
    ],
)
def test_documented_error_is_recorded(
    runtime, session, apns, error, expected_status, expected_tokens
):
    _, reason = error.split()
    apns.queued_errors = [reason]

    send_morning_pushes(runtime)

    assert list_delivery_results(session) == [(expected_status, f"APNs: {error}")]
    assert list_token_states(session) == expected_tokens


def test_disabled_token_is_skipped(runtime, session, apns, registration):
    registration.disabled_at = NOW
    session.commit()

    send_morning_pushes(runtime)

    assert apns.request_count == 0


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(20, 1), (59, 2)])
def test_provider_token_is_reused_for_20_to_60_minutes(
    runtime, session, clock, apns, elapsed_minutes, expected_count
):
    send_morning_pushes(runtime)
    create_registration(session)
    clock.now += timedelta(minutes=elapsed_minutes)

    send_morning_pushes(runtime)

    assert len(apns.issued_at_by_provider_token) == expected_count


@pytest.mark.parametrize("reason", ["ExpiredProviderToken", "InvalidProviderToken"])
def test_refused_provider_token_is_renewed(runtime, session, apns, reason):
    send_morning_pushes(runtime)
    create_registration(session)
    apns.queued_errors = [reason]

    send_morning_pushes(runtime)

    assert (len(apns.notifications), len(apns.issued_at_by_provider_token)) == (2, 2)


def test_second_refusal_alerts_without_another_renewal(runtime, session, apns, smtp):
    send_morning_pushes(runtime)
    create_registration(session)
    apns.queued_errors = ["InvalidProviderToken"] * 2

    send_morning_pushes(runtime)

    assert apns.request_count == 3
    assert [mail.subject for mail in smtp.messages] == ["First Chai: APNs delivery needs attention"]


def test_wrong_topic_alerts_and_disables_no_token(runtime, session, settings, apns, smtp):
    for _ in range(9):
        create_registration(session)
    settings.apns_topic = "com.example.other"

    send_morning_pushes(runtime)

    assert list_token_states(session) == ["enabled"] * 10
    assert smtp.messages[0].body.startswith("APNs refused all 10 tokens of a batch as invalid.")


def test_malformed_key_is_named_in_the_error(runtime, session, settings, apns):
    settings.apns_key_path.write_text("not a key")

    send_morning_pushes(runtime)

    expected_error = "APNs: APNS_KEY_PATH is not a readable .p8 key"
    assert list_delivery_results(session) == [("deferred", expected_error)]


def test_wrong_team_id_is_refused(runtime, session, settings, apns):
    settings.apns_team_id = "OTHERTEAM1"

    send_morning_pushes(runtime)

    assert list_delivery_results(session) == [("deferred", "APNs: 403 InvalidProviderToken")]
