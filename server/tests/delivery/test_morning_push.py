from datetime import time, timedelta

import pytest

from firstchai.delivery.push.morning import send_morning_pushes
from firstchai.editions.enums import EditionStatus
from tests.clock import TODAY, YESTERDAY
from tests.factories.delivery import (
    create_registration,
    list_delivery_results,
    parse_ist_time,
    register_device,
)
from tests.factories.editions import create_edition
from tests.factories.users import create_device_headers


def test_reminder_at_0730_names_the_sharpest_headline(client, runtime, session, clock, apns):
    create_edition(session, sharpest_story_id="2027-01-08-04")
    register_device(client, create_device_headers(), reminderTime="07:30")
    clock.now = parse_ist_time("07:30")

    send_morning_pushes(runtime)

    [notification] = apns.notifications
    assert notification.token == "ab" * 32
    assert notification.payload == {
        "aps": {
            "alert": {"title": "Today's brief is ready", "body": "Headline 4"},
            "sound": "default",
        },
        "body": {"type": "morning", "editionId": "2027-01-08", "storyId": "2027-01-08-04"},
    }


@pytest.mark.parametrize(
    ("reminder_time", "now", "expected_count"),
    [
        (time(7, 30), "07:29:59", 0),
        (time(7, 30), "11:59:59", 1),
        (time(7, 30), "12:00:00", 0),
        (time(11, 45), "12:44:59", 1),
        (time(11, 45), "12:45:00", 0),
        (time(18), "11:00:00", 0),
        (time(18), "18:00:00", 1),
        (time(18), "19:00:00", 0),
        (time(23, 59), "23:59:30", 1),
    ],
)
def test_push_is_sent_between_reminder_time_and_cutoff(
    runtime, session, clock, apns, edition, reminder_time, now, expected_count
):
    create_registration(session, reminder_time=reminder_time)
    clock.now = parse_ist_time(now)

    send_morning_pushes(runtime)

    assert len(apns.notifications) == expected_count


def test_push_waits_for_publication(runtime, session, clock, apns):
    edition = create_edition(session, status=EditionStatus.DRAFT)
    create_registration(session)
    send_morning_pushes(runtime)
    assert apns.notifications == []

    edition.status = EditionStatus.PUBLISHED
    session.commit()
    clock.now = parse_ist_time("09:40")
    send_morning_pushes(runtime)

    assert len(apns.notifications) == 1


def test_previous_edition_is_never_announced(runtime, session, apns):
    create_edition(session, YESTERDAY)
    create_registration(session)

    send_morning_pushes(runtime)

    assert apns.notifications == []


def test_unconfigured_platform_has_no_records(runtime, session, edition):
    create_registration(session)

    send_morning_pushes(runtime)

    assert list_delivery_results(session) == []


def test_first_registration_after_reminder_time_starts_next_day(
    client, runtime, session, clock, apns, edition
):
    register_device(client, create_device_headers(), reminderTime="07:00")

    send_morning_pushes(runtime)
    create_edition(session, TODAY + timedelta(days=1))
    clock.now += timedelta(days=1)
    send_morning_pushes(runtime)

    assert [push.payload["body"]["editionId"] for push in apns.notifications] == ["2027-01-09"]


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [
        ({}, 1),
        ({"token": "cd" * 32}, 1),
        ({"eveningTeaser": False}, 1),
        ({"reminderTime": "07:20"}, 0),
        ({"reminderTime": "09:00"}, 0),
    ],
)
def test_only_a_changed_time_suppresses_a_due_push(
    client, runtime, clock, apns, edition, changes, expected_count
):
    headers = create_device_headers()
    register_device(client, headers, reminderTime="07:30")
    clock.now = parse_ist_time("07:35")
    register_device(client, headers, **changes)

    send_morning_pushes(runtime)

    assert len(apns.notifications) == expected_count


def test_later_reminder_time_does_not_repeat_the_push(client, runtime, clock, apns, edition):
    headers = create_device_headers()

    for reminder_time in ("07:30", "09:00"):
        register_device(client, headers, reminderTime=reminder_time)
        clock.now = parse_ist_time(reminder_time)
        send_morning_pushes(runtime)

    assert len(apns.notifications) == 1
