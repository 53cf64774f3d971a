from datetime import timedelta

import pytest

from firstchai.delivery.push.morning import send_morning_pushes
from firstchai.users.push_registration import PushPlatform
from tests.factories.delivery import (
    create_registration,
    list_delivery_results,
    list_token_states,
)


@pytest.fixture(autouse=True)
def registration(session, edition):
    return create_registration(session, platform=PushPlatform.ANDROID, token="instance:token")


def test_message_has_the_keys_that_expo_notifications_reads(runtime, fcm):
    send_morning_pushes(runtime)

    [message] = fcm.messages
    assert message == {
        "token": "instance:token",
        "data": {
            "title": "Today's brief is ready",
            "message": "Headline 1",
            "body": '{"type": "morning", "editionId": "2027-01-08", "storyId": "2027-01-08-01"}',
            "channelId": "morning",
            "tag": "morning",
        },
        "android": {"priority": "HIGH", "ttl": "17280s", "collapseKey": "morning"},
    }


@pytest.mark.parametrize(
    ("error_name", "expected_result", "expected_tokens"),
    [
        ("UNREGISTERED", ("failed", "FCM: 404 UNREGISTERED"), []),
        ("BAD_TOKEN", ("failed", "FCM: 400 INVALID_ARGUMENT"), ["disabled"]),
        ("SENDER_ID_MISMATCH", ("failed", "FCM: 403 SENDER_ID_MISMATCH"), ["disabled"]),
        ("BAD_PAYLOAD", ("failed", "FCM: 400 INVALID_ARGUMENT"), ["enabled"]),
        ("UNKNOWN_PROJECT", ("deferred", "FCM: 404 NOT_FOUND"), ["enabled"]),
        ("PERMISSION_DENIED", ("deferred", "FCM: 403 PERMISSION_DENIED"), ["enabled"]),
        ("QUOTA_EXCEEDED", ("deferred", "FCM: 429 QUOTA_EXCEEDED"), ["enabled"]),
        ("INTERNAL", ("deferred", "FCM: 500 INTERNAL"), ["enabled"]),
        ("UNAVAILABLE", ("deferred", "FCM: 503 UNAVAILABLE"), ["enabled"]),
    ],
)
def test_documented_error_is_recorded(
    runtime, session, fcm, error_name, expected_result, expected_tokens
):
    fcm.queued_errors = [error_name]

    send_morning_pushes(runtime)

    assert list_delivery_results(session) == [expected_result]
    assert list_token_states(session) == expected_tokens


@pytest.mark.parametrize("error_name", ["QUOTA_EXCEEDED", "UNAVAILABLE"])
@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(119, 0), (120, 1)])
def test_retry_after_is_honoured(runtime, clock, fcm, error_name, elapsed_seconds, expected_count):
    fcm.queued_errors = [error_name]
    send_morning_pushes(runtime)
    clock.now += timedelta(seconds=elapsed_seconds)

    send_morning_pushes(runtime)

    assert len(fcm.messages) == expected_count


def test_exceeded_quota_pauses_other_recipients(runtime, session, fcm):
    fcm.queued_errors = ["QUOTA_EXCEEDED"]
    send_morning_pushes(runtime)
    create_registration(session, platform=PushPlatform.ANDROID)

    send_morning_pushes(runtime)

    assert fcm.messages == []


def test_concurrent_messages_share_one_access_token(runtime, session, fcm):
    create_registration(session, platform=PushPlatform.ANDROID)

    send_morning_pushes(runtime)

    assert (len(fcm.messages), len(fcm.expiry_by_access_token)) == (2, 1)


def test_revoked_access_token_is_renewed(runtime, session, fcm):
    send_morning_pushes(runtime)
    create_registration(session, platform=PushPlatform.ANDROID)
    fcm.expiry_by_access_token.clear()

    send_morning_pushes(runtime)

    assert len(fcm.messages) == 2


@pytest.mark.parametrize(("status_code", "expected_alert_count"), [(400, 1), (429, 0), (502, 0)])
def test_token_endpoint_error_defers_the_push(
    runtime, session, fcm, smtp, status_code, expected_alert_count
):
    fcm.queued_token_statuses = [status_code]

    send_morning_pushes(runtime)

    assert list_delivery_results(session) == [("deferred", f"FCM: {status_code} from token_uri")]
    assert len(smtp.messages) == expected_alert_count


def test_missing_service_account_is_named_in_the_error(runtime, session, settings, fcm):
    settings.fcm_service_account_path.unlink()

    send_morning_pushes(runtime)

    expected_error = "FCM: FCM_SERVICE_ACCOUNT_PATH is not a readable service account key"
    assert list_delivery_results(session) == [("deferred", expected_error)]
