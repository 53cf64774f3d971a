"""Reads the output of `firstchai serve` after flows that carry secrets, and their failures."""

import json
import re
import secrets
import sys
from pathlib import Path
from types import SimpleNamespace

import psycopg
import pytest
from websockets.sync.client import connect

from firstchai.database.engine import replace_driver
from firstchai_dev.background_server import serve_in_background
from firstchai_dev.stand_ins.apns import ApnsStandIn
from firstchai_dev.stand_ins.smtp import SmtpStandIn
from firstchai_dev.stand_ins.whatsapp import WhatsAppStandIn
from tests.clock import FrozenClock, wait_until
from tests.factories.delivery import register_device
from tests.factories.editors import EMAIL, PASSWORD
from tests.factories.leagues import create_league, create_member
from tests.factories.users import create_device_headers
from tests.factories.whatsapp import PHONE_NUMBER, build_text_event
from tests.pages import submit_form
from tests.release.installation import Installation

HEADERS = create_device_headers()
DEVICE_ID = HEADERS["X-Device-Id"].partition(";")[0]
PUSH_TOKEN = secrets.token_hex(16)


def use_league(server, client):
    league = create_league(client, HEADERS)
    client.get(f"/join/{league['code']}").raise_for_status()
    create_member(client, league)
    socket_url = f"ws{server.base_url.removeprefix('http')}/leagues/{league['id']}/live"
    with connect(socket_url, proxy=None) as socket:
        socket.send(json.dumps({"deviceId": DEVICE_ID}))
        socket.recv()
    return {"device id": DEVICE_ID, "invite code": league["code"]}


def fail_database_writes(client, whatsapp, database_url):
    """PostgreSQL quotes the refused row in its error."""
    with psycopg.connect(replace_driver(database_url, "postgresql")) as connection:
        connection.execute("ALTER TABLE push_registrations ADD CHECK (false)")
        connection.execute("ALTER TABLE whatsapp_subscribers ADD CHECK (false)")
    register_device(client, HEADERS, token=PUSH_TOKEN)
    body = json.dumps({"entry": [{"changes": [{"value": build_text_event("START")}]}]}).encode()
    client.post("/webhooks/whatsapp", content=body, headers=whatsapp.sign_webhook(body))
    return {"push token": PUSH_TOKEN, "phone number": PHONE_NUMBER}


def verify_webhook(client, whatsapp):
    query = {"hub.verify_token": whatsapp.verify_token, "hub.challenge": "1"}
    client.get("/webhooks/whatsapp", params=query).raise_for_status()
    return {"verify token": whatsapp.verify_token}


def recover_user(client):
    body = client.post("/users/me/recovery-code", headers=HEADERS).json()
    client.post("/users/recover", headers=create_device_headers(), json=body).raise_for_status()
    return {"recovery code": body["code"]}


def open_reset_link(client, smtp):
    submit_form(client, client.get("/console/forgot-password"), email=EMAIL)
    [message] = wait_until(lambda: smtp.messages)
    link = re.search(r"https://\S+", message.body)[0]
    client.get(link).raise_for_status()
    return {"reset token": link.rpartition("/")[2]}


@pytest.fixture(scope="module")
def server_run(tmp_path_factory, production_environment):
    directory = tmp_path_factory.mktemp("server")
    executable_path = Path(sys.executable).with_name("firstchai")
    installation = Installation(executable_path, directory, production_environment)
    installation.run_command("migrate")
    installation.run_command("editors", "create", EMAIL, standard_input=PASSWORD)
    apns, smtp, whatsapp = ApnsStandIn(clock=FrozenClock()), SmtpStandIn(), WhatsAppStandIn()
    with (
        smtp.serve_in_background() as setting_values,
        serve_in_background(apns.application) as apns_url,
        serve_in_background(whatsapp.application) as whatsapp_url,
    ):
        setting_values |= apns.create_settings(apns_url, key_directory=directory)
        setting_values |= whatsapp.create_settings(whatsapp_url)
        with installation.add_settings(setting_values).start_server() as (server, client):
            secret_values = {
                **use_league(server, client),
                **fail_database_writes(client, whatsapp, production_environment["DATABASE_URL"]),
                **verify_webhook(client, whatsapp),
                **recover_user(client),
                **open_reset_link(client, smtp),
            }
    return SimpleNamespace(log=server.log_path.read_text(), secret_values=secret_values)


def test_every_line_is_json_with_the_common_fields(server_run):
    field_names = [set(json.loads(line)) for line in server_run.log.splitlines()]

    assert set.intersection(*field_names) == {"event", "level", "logger", "timestamp"}


def test_unexpected_errors_are_logged_with_their_cause(server_run):
    records = map(json.loads, server_run.log.splitlines())

    assert sum("CheckViolation" in record.get("exception", "") for record in records) == 2


def test_no_secret_is_logged(server_run):
    secret_values = server_run.secret_values

    assert [name for name, value in secret_values.items() if value in server_run.log] == []
