from datetime import timedelta
from itertools import permutations

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from firstchai.database.metadata import metadata
from firstchai.delivery.models import WhatsAppOptOut
from firstchai.delivery.whatsapp.briefs import send_whatsapp_briefs
from tests.clock import NOW
from tests.factories.whatsapp import (
    PHONE_NUMBER,
    build_text_event,
    list_subscribed_numbers,
)

SCOPED_USER_ID = "IN.1349120865530274"


def dump_database(session):
    return str([session.execute(select(table)).all() for table in metadata.sorted_tables])


def test_verification_returns_the_challenge_as_plain_text(client, whatsapp):
    query = {"hub.verify_token": whatsapp.verify_token, "hub.challenge": "1158201444"}

    response = client.get("/webhooks/whatsapp", params=query)

    assert response.text == "1158201444"
    assert response.headers["Content-Type"] == "text/plain; charset=utf-8"


def test_verification_refuses_a_wrong_token(client, whatsapp):
    response = client.get("/webhooks/whatsapp?hub.verify_token=चाय&hub.challenge=1")

    assert (response.status_code, response.json()["code"]) == (403, "INVALID_VERIFY_TOKEN")


def test_webhook_is_absent_until_configured(client):
    assert client.post("/webhooks/whatsapp", json={"entry": []}).status_code == 404


@pytest.mark.parametrize("signature", [b"", b"sha256=" + b"0" * 64, b"\xff"])
def test_wrong_signature_is_refused(client, whatsapp, signature):
    headers = {"X-Hub-Signature-256": signature}

    response = client.post("/webhooks/whatsapp", json={"entry": []}, headers=headers)

    assert (response.status_code, response.json()["code"]) == (403, "INVALID_SIGNATURE")


@pytest.mark.parametrize("body", [b"", b"\xff", b'{"entry": 1}', b"[" * 100_000], ids=range(4))
def test_malformed_body_is_refused(client, whatsapp, body):
    response = client.post("/webhooks/whatsapp", content=body, headers=whatsapp.sign_webhook(body))

    assert (response.status_code, response.json()["code"]) == (422, "INVALID_REQUEST")


@pytest.mark.parametrize(
    "event",
    [
        build_text_event("START", sender={"from": "1\0"}),
        build_text_event("START", offset_seconds=10**30),
    ],
)
def test_unstorable_field_is_refused(post_webhook, event):
    assert post_webhook(event).status_code == 422


@pytest.mark.parametrize("command", ["START", " start\n", "*Start!* ☕"])
def test_start_subscribes(session, post_webhook, command):
    post_webhook(build_text_event(command))

    assert list_subscribed_numbers(session) == [PHONE_NUMBER]


@pytest.mark.parametrize("command", ["STOP", "Stop.", "please stop 🙏", "unsubscribe"])
def test_stop_unsubscribes(session, post_webhook, command):
    post_webhook(build_text_event("START"))

    post_webhook(build_text_event(command, offset_seconds=1))

    assert list_subscribed_numbers(session) == []


@pytest.mark.parametrize(
    "event",
    [
        build_text_event("When does it start?"),
        build_text_event("START", sender={"from": ""}),
        {"messages": [{"from": PHONE_NUMBER, "timestamp": "1799372520", "type": "image"}]},
        {"statuses": [{"id": "wamid.other", "status": "read", "timestamp": "1799372520"}]},
        {"event": "APPROVED"},
    ],
)
def test_other_events_are_acknowledged_and_ignored(session, post_webhook, event):
    assert post_webhook(event).status_code == 200
    assert list_subscribed_numbers(session) == []


def test_start_to_another_business_number_is_ignored(session, post_webhook):
    post_webhook(build_text_event("START"), phone_number_id="2")

    assert list_subscribed_numbers(session) == []


@pytest.mark.parametrize("arrival_order", list(permutations(range(3))))
@pytest.mark.parametrize(
    ("commands", "expected"),
    [(["START", "STOP", "START"], [PHONE_NUMBER]), (["STOP", "START", "STOP"], [])],
)
def test_latest_command_wins_when_reordered_and_repeated(
    session, post_webhook, commands, expected, arrival_order
):
    for index in arrival_order * 2:
        post_webhook(build_text_event(commands[index], offset_seconds=index)).raise_for_status()

    assert list_subscribed_numbers(session) == expected


@pytest.mark.parametrize("commands", [("START", "STOP"), ("STOP", "START")])
def test_stop_wins_within_the_same_second(session, post_webhook, commands):
    for command in commands:
        post_webhook(build_text_event(command))

    assert list_subscribed_numbers(session) == []


def test_stop_with_only_the_scoped_user_id_removes_the_number(session, post_webhook):
    contacts = {"contacts": [{"wa_id": PHONE_NUMBER, "user_id": SCOPED_USER_ID}]}
    post_webhook(build_text_event("START") | contacts)

    post_webhook(build_text_event("STOP", sender={"from_user_id": SCOPED_USER_ID}))

    assert list_subscribed_numbers(session) == []


def test_start_with_both_identifiers_merges_their_subscriptions(session, post_webhook):
    number_sender, scoped_sender = {"from": PHONE_NUMBER}, {"from_user_id": SCOPED_USER_ID}

    for sender in (number_sender, scoped_sender, number_sender | scoped_sender):
        post_webhook(build_text_event("START", sender=sender))

    assert list_subscribed_numbers(session) == [PHONE_NUMBER]


@pytest.mark.parametrize(("value", "expected"), [("stop", []), ("resume", [PHONE_NUMBER])])
def test_marketing_opt_out_unsubscribes(session, post_webhook, value, expected):
    post_webhook(build_text_event("START"))
    preference = {"wa_id": PHONE_NUMBER, "value": value, "timestamp": int(NOW.timestamp())}

    post_webhook({"user_preferences": [preference]})

    assert list_subscribed_numbers(session) == expected


def test_number_is_in_no_table_or_log_after_stop(runtime, session, whatsapp, edition, post_webhook):
    with capture_logs() as logs:
        post_webhook(build_text_event("START"))
        send_whatsapp_briefs(runtime)
        post_webhook(build_text_event("STOP"))

    stored_text = dump_database(session) + str(logs)
    assert PHONE_NUMBER not in stored_text
    assert whatsapp.messages[0].id not in stored_text


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(13, 1), (14, 0)])
def test_opt_out_hash_is_deleted_after_14_days(
    runtime, session, clock, post_webhook, elapsed_days, expected_count
):
    post_webhook(build_text_event("STOP"))
    clock.now += timedelta(days=elapsed_days)

    send_whatsapp_briefs(runtime)

    assert len(session.scalars(select(WhatsAppOptOut)).all()) == expected_count
