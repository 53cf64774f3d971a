from datetime import time

import pytest

from firstchai.delivery.push.morning import send_morning_pushes
from firstchai.delivery.push.teaser import send_evening_teasers
from firstchai.users.push_registration import PushPlatform
from tests.clock import TODAY, YESTERDAY
from tests.factories.attempts import post_attempt
from tests.factories.delivery import (
    create_registration,
    parse_ist_time,
    register_device,
)
from tests.factories.editions import create_edition, create_quiz
from tests.factories.users import create_device_headers


@pytest.fixture
def quiz(session, clock, edition):
    clock.now = parse_ist_time("19:00")
    return create_quiz(session, edition)


def test_teaser_opens_todays_quiz(runtime, session, apns, quiz):
    create_registration(session)

    send_evening_teasers(runtime)

    [notification] = apns.notifications
    assert notification.payload["body"] == {"type": "teaser", "editionId": "2027-01-08"}


def test_teaser_uses_its_android_channel_until_2200(runtime, session, fcm, quiz):
    create_registration(session, platform=PushPlatform.ANDROID)

    send_evening_teasers(runtime)

    [message] = fcm.messages
    assert (message["data"]["channelId"], message["android"]["ttl"]) == ("teaser", "10800s")


@pytest.mark.parametrize(
    ("now", "expected_count"), [("18:59:59", 0), ("21:59:59", 1), ("22:00", 0)]
)
def test_teaser_is_sent_from_1900_until_2200(
    runtime, session, clock, apns, quiz, now, expected_count
):
    create_registration(session)
    clock.now = parse_ist_time(now)

    send_evening_teasers(runtime)

    assert len(apns.notifications) == expected_count


def test_teaser_and_reminder_are_each_sent_once(runtime, session, apns, quiz):
    create_registration(session, reminder_time=time(19))

    for _ in range(2):
        send_morning_pushes(runtime)
        send_evening_teasers(runtime)

    assert [push.payload["body"]["type"] for push in apns.notifications] == ["morning", "teaser"]


@pytest.mark.parametrize(("quiz_date", "expected_count"), [(TODAY, 0), (YESTERDAY, 1)])
def test_only_todays_attempt_suppresses_the_teaser(
    client, runtime, session, apns, quiz, quiz_date, expected_count
):
    create_quiz(session, create_edition(session, YESTERDAY))
    headers = create_device_headers()
    register_device(client, headers)
    post_attempt(client, headers, quiz_date).raise_for_status()

    send_evening_teasers(runtime)

    assert len(apns.notifications) == expected_count


def test_teaser_is_not_sent_when_switched_off(runtime, session, apns, quiz):
    create_registration(session, evening_teaser=False)

    send_evening_teasers(runtime)

    assert apns.notifications == []


@pytest.mark.parametrize(("was_enabled", "expected_count"), [(True, 1), (False, 0)])
def test_teaser_must_be_enabled_by_1900(
    client, runtime, clock, apns, quiz, was_enabled, expected_count
):
    headers = create_device_headers()
    register_device(client, headers, eveningTeaser=was_enabled)
    clock.now = parse_ist_time("20:00")
    register_device(client, headers, eveningTeaser=True)

    send_evening_teasers(runtime)

    assert len(apns.notifications) == expected_count


def test_teaser_is_not_sent_without_a_quiz(runtime, session, clock, apns, edition):
    create_registration(session)
    clock.now = parse_ist_time("19:00")

    send_evening_teasers(runtime)

    assert apns.notifications == []
