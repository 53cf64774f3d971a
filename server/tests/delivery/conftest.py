import json
import socket
from contextlib import ExitStack

import httpx2
import pytest

from firstchai.settings import Settings
from firstchai_dev.background_server import serve_in_background
from firstchai_dev.stand_ins.apns import ApnsStandIn
from firstchai_dev.stand_ins.fcm import FcmStandIn
from firstchai_dev.stand_ins.smtp import SmtpStandIn
from firstchai_dev.stand_ins.telegram import TelegramStandIn
from firstchai_dev.stand_ins.whatsapp import PHONE_NUMBER_ID, WhatsAppStandIn
from tests.factories.editions import create_edition


@pytest.fixture
def update_settings(settings):
    def assign_validated_values(values):
        validated = Settings(_env_file=None, **dict(settings) | values)
        for name in values:
            setattr(settings, name, getattr(validated, name))

    return assign_validated_values


@pytest.fixture
def start_stand_in(update_settings):
    with ExitStack() as stack:

        def serve_and_configure(stand_in, **options):
            base_url = stack.enter_context(serve_in_background(stand_in.application))
            update_settings(stand_in.create_settings(base_url, **options))
            return stand_in

        yield serve_and_configure


@pytest.fixture
def apns(start_stand_in, clock, tmp_path):
    return start_stand_in(ApnsStandIn(clock=clock), key_directory=tmp_path)


@pytest.fixture
def fcm(start_stand_in, clock, tmp_path):
    return start_stand_in(FcmStandIn(clock=clock), key_directory=tmp_path)


@pytest.fixture
def telegram(start_stand_in, monkeypatch):
    monkeypatch.setattr("firstchai.delivery.telegram.client.MAX_MESSAGES_PER_SECOND", 1000)
    return start_stand_in(TelegramStandIn())


@pytest.fixture
def whatsapp(start_stand_in):
    return start_stand_in(WhatsAppStandIn())


@pytest.fixture
def smtp(update_settings):
    stand_in = SmtpStandIn()
    with stand_in.serve_in_background() as values:
        update_settings(values)
        yield stand_in


@pytest.fixture
def edition(session):
    return create_edition(session)


@pytest.fixture
def refusing_url():
    """The port is bound but not listening, so connections to it are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{bound_socket.getsockname()[1]}"


@pytest.fixture
def run_with_read_timeout(runtime, monkeypatch):
    """The stand-in accepts each message, but answers only after the client has given up."""

    def run_sender(send, stand_in):
        with monkeypatch.context() as patch:
            timeout = httpx2.Timeout(10, read=0.2)
            patch.setattr("firstchai.delivery.http_requests.REQUEST_TIMEOUT", timeout)
            patch.setattr(stand_in, "latency_seconds", 0.8)
            send(runtime)

    return run_sender


@pytest.fixture
def post_webhook(client, whatsapp):
    def post_signed_event(event, phone_number_id=PHONE_NUMBER_ID):
        value = {"metadata": {"phone_number_id": phone_number_id}} | event
        body = json.dumps({"entry": [{"changes": [{"value": value}]}]}).encode()
        return client.post("/webhooks/whatsapp", content=body, headers=whatsapp.sign_webhook(body))

    return post_signed_event
