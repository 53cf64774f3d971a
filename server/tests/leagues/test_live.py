from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from firstchai.leagues import broadcaster, live
from firstchai.quizzes.voiding import void_question
from tests.clock import NOW
from tests.factories.attempts import create_daily_quizzes, get_profile, post_attempt
from tests.factories.leagues import create_member, delete_member
from tests.factories.users import create_device_headers

CHANGED = {"type": "changed"}


@pytest.fixture(autouse=True)
def shorten_broadcast_interval(monkeypatch):
    monkeypatch.setattr(broadcaster, "BROADCAST_INTERVAL_SECONDS", 0)


@pytest.fixture
def subscribe_on_new_worker(start_client, league):
    """The new worker has received no notification from the test's setup."""

    @contextmanager
    def open_subscription(headers):
        with start_client() as other_client, open_socket(other_client, league) as socket:
            send_device_id(socket, headers)
            assert socket.receive_json() == {"type": "ready"}
            yield socket

    return open_subscription


def open_socket(client, league):
    return client.websocket_connect(f"/leagues/{league['id']}/live")


def send_device_id(socket, headers):
    socket.send_json({"deviceId": headers["X-Device-Id"].partition(";")[0]})


def receive_close(socket):
    with pytest.raises(WebSocketDisconnect) as raised:
        socket.receive_json()
    return raised.value.code, raised.value.reason


def move_to_new_device(client, headers):
    body = client.post("/users/me/recovery-code", headers=headers).json()
    client.post("/users/recover", headers=create_device_headers(), json=body).raise_for_status()


def test_counted_attempt_signals_a_change(client, session, owner, member, subscribe_on_new_worker):
    create_daily_quizzes(session)
    with subscribe_on_new_worker(owner) as socket:
        post_attempt(client, member)

        assert socket.receive_json() == CHANGED


def test_idle_socket_receives_heartbeats(owner, subscribe_on_new_worker, monkeypatch):
    monkeypatch.setattr(live, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    with subscribe_on_new_worker(owner) as socket:
        assert socket.receive_json() == {"type": "heartbeat"}


def test_join_signals_a_change(client, owner, league, subscribe_on_new_worker):
    with subscribe_on_new_worker(owner) as socket:
        create_member(client, league)

        assert socket.receive_json() == CHANGED


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/leagues/{id}", {"name": "Team B"}),
        ("POST", "/leagues/{id}/code", None),
        ("DELETE", "/leagues/{id}/members/{ownerId}", None),
        ("PUT", "/users/me", {"nickname": "Asha"}),
        ("DELETE", "/users/me", None),
    ],
)
def test_owner_action_signals_a_change(
    client, owner, league, member, subscribe_on_new_worker, method, path, body
):
    with subscribe_on_new_worker(member) as socket:
        client.request(method, path.format(**league), headers=owner, json=body).raise_for_status()

        assert socket.receive_json() == CHANGED


def test_voided_question_signals_a_change(client, session, owner, subscribe_on_new_worker):
    create_daily_quizzes(session)
    post_attempt(client, owner)
    with subscribe_on_new_worker(owner) as socket:
        void_question(session, question_id="quiz-2027-01-08-5", now=NOW)
        session.commit()

        assert socket.receive_json() == CHANGED


def test_removed_member_is_disconnected(client, owner, league, member, subscribe_on_new_worker):
    with subscribe_on_new_worker(member) as socket:
        delete_member(client, owner, league, get_profile(client, member)["id"])

        assert receive_close(socket) == (4404, "LEAGUE_NOT_FOUND")


def test_league_deletion_disconnects_members(
    client, owner, league, member, subscribe_on_new_worker
):
    with subscribe_on_new_worker(member) as socket:
        client.delete(f"/leagues/{league['id']}", headers=owner)

        assert receive_close(socket) == (4404, "LEAGUE_NOT_FOUND")


def test_recovery_disconnects_the_old_device(client, owner, subscribe_on_new_worker):
    with subscribe_on_new_worker(owner) as socket:
        move_to_new_device(client, owner)

        assert receive_close(socket) == (4404, "LEAGUE_NOT_FOUND")


def test_idle_socket_holds_no_database_connection(engine, owner, subscribe_on_new_worker):
    with subscribe_on_new_worker(owner):
        assert engine.pool.checkedout() == 0


def test_non_member_is_refused(client, league):
    with open_socket(client, league) as socket:
        send_device_id(socket, create_device_headers())

        assert receive_close(socket) == (4404, "LEAGUE_NOT_FOUND")


def test_revoked_device_is_refused(client, owner, league):
    move_to_new_device(client, owner)
    with open_socket(client, league) as socket:
        send_device_id(socket, owner)

        assert receive_close(socket) == (4401, "DEVICE_REVOKED")


@pytest.mark.parametrize(
    "frame", [{"text": "{"}, {"text": "[" * 5000}, {"text": '{"deviceId": "7"}'}, {"bytes": b"\0"}]
)
def test_malformed_first_frame_is_refused(client, league, frame):
    with open_socket(client, league) as socket:
        socket.send({"type": "websocket.receive"} | frame)

        assert receive_close(socket) == (4401, "INVALID_DEVICE_ID")


def test_missing_first_frame_times_out(client, league, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    with open_socket(client, league) as socket:
        assert receive_close(socket) == (4408, "AUTHENTICATION_TIMEOUT")
