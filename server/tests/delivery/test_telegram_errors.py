from datetime import timedelta

import pytest

from firstchai.delivery.telegram.posting import sync_telegram_posts
from firstchai_dev.stand_ins.telegram import TelegramError
from tests.clock import wait_until
from tests.factories.delivery import (
    create_episode_with_file,
    list_delivery_results,
    parse_ist_time,
)
from tests.factories.editions import create_episode

pytestmark = pytest.mark.usefixtures("edition")


@pytest.mark.parametrize(
    ("status_code", "description"),
    [
        (401, "Unauthorized"),
        (400, "Bad Request: chat not found"),
        (400, "Bad Request: need administrator rights in the channel chat"),
        (403, "Forbidden: bot was kicked from the channel chat"),
        (403, "Forbidden: bot is not a member of the channel chat"),
    ],
)
def test_configuration_error_stops_and_alerts(
    runtime, session, telegram, smtp, status_code, description
):
    telegram.queued_errors = [TelegramError(status_code, description)]

    sync_telegram_posts(runtime)

    assert list_delivery_results(session) == [
        ("deferred", f"Telegram: {status_code} {description}")
    ]
    [mail] = smtp.messages
    assert mail.subject == "First Chai: Telegram delivery needs attention"


@pytest.mark.parametrize(
    "reason",
    [
        "message text is empty",
        "message is too long",
        "can't parse entities",
        "failed to get HTTP URL content",
    ],
)
def test_permanent_error_is_not_retried(runtime, session, clock, telegram, reason):
    telegram.queued_errors = [TelegramError(400, f"Bad Request: {reason}")]
    sync_telegram_posts(runtime)
    clock.now += timedelta(hours=1)

    sync_telegram_posts(runtime)

    assert list_delivery_results(session) == [("failed", f"Telegram: 400 Bad Request: {reason}")]


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"), [(89, []), (90, [None, b"first rendering"])]
)
def test_post_resumes_in_order_after_retry_after(
    runtime, session, settings, clock, telegram, edition, elapsed_seconds, expected
):
    create_episode_with_file(session, settings, edition)
    telegram.queued_errors = [TelegramError(429, "Too Many Requests", retry_after_seconds=90)]
    sync_telegram_posts(runtime)
    clock.now += timedelta(seconds=elapsed_seconds)

    sync_telegram_posts(runtime)

    assert [message.audio for message in telegram.messages] == expected


def test_started_post_is_completed_after_noon(runtime, session, settings, clock, telegram, edition):
    create_episode_with_file(session, settings, edition)
    telegram.queued_errors = [None, TelegramError(500, "Internal Server Error")]
    sync_telegram_posts(runtime)
    clock.now = parse_ist_time("12:30")

    sync_telegram_posts(runtime)

    assert telegram.called_methods == ["sendMessage", "sendAudio", "sendAudio"]


def test_read_timeout_is_never_resent(
    runtime, session, settings, telegram, edition, run_with_read_timeout
):
    run_with_read_timeout(sync_telegram_posts, telegram)
    wait_until(lambda: telegram.messages)
    create_episode_with_file(session, settings, edition)

    sync_telegram_posts(runtime)

    assert telegram.called_methods == ["sendMessage", "sendAudio"]
    assert list_delivery_results(session) == [("sent", None), ("unknown", "Telegram: ReadTimeout")]


def test_missing_audio_file_is_deferred(runtime, session, telegram, edition):
    create_episode(session, edition)

    sync_telegram_posts(runtime)

    assert list_delivery_results(session) == [
        ("deferred", "Telegram: audio file: No such file or directory"),
        ("sent", None),
    ]
