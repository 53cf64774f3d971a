import io
import json
import logging
from contextlib import redirect_stderr

import pytest
import structlog

from firstchai.delivery.push.morning import send_morning_pushes
from firstchai.delivery.telegram.posting import sync_telegram_posts
from firstchai.delivery.whatsapp.briefs import send_whatsapp_briefs
from firstchai.logs import configure_logging
from firstchai.users.push_registration import PushPlatform
from tests.factories.delivery import create_registration
from tests.factories.whatsapp import PHONE_NUMBER, build_text_event

TRANSPORTS = {"APNs", "FCM", "Telegram", "WhatsApp"}


@pytest.fixture
def log_stream(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    with redirect_stderr(io.StringIO()) as stream:
        configure_logging()
    yield stream
    logging.root.setLevel(logging.WARNING)
    logging.captureWarnings(False)
    structlog.reset_defaults()


@pytest.fixture
def secret_values(session, settings, edition, apns, fcm, telegram, post_webhook):
    post_webhook(build_text_event("START"))
    return [
        *(create_registration(session, platform=platform).token for platform in PushPlatform),
        PHONE_NUMBER,
        settings.telegram_bot_token.get_secret_value(),
        settings.whatsapp_access_token.get_secret_value(),
    ]


@pytest.fixture(params=["reachable", "unreachable"])
def delivery_log(request, runtime, secret_values, update_settings, refusing_url, log_stream):
    if request.param == "unreachable":
        update_settings({f"{name.lower()}_base_url": refusing_url for name in TRANSPORTS})
    send_morning_pushes(runtime)
    sync_telegram_posts(runtime)
    send_whatsapp_briefs(runtime)
    return log_stream.getvalue()


def test_every_transport_logs_json(delivery_log):
    assert {json.loads(line)["transport"] for line in delivery_log.splitlines()} == TRANSPORTS


def test_no_token_or_phone_number_is_logged(delivery_log, secret_values):
    assert [value for value in secret_values if value in delivery_log] == []
