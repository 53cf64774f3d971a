from datetime import datetime
from unittest.mock import AsyncMock

import pytest

from firstchai.clock import IST, get_ist_date
from firstchai.mail import send_mail
from tests.clock import TODAY, wait_until


def test_put_clock_freezes_the_runtime_clock(dev_client, dev_server):
    dev_client.put("/dev/clock", json={"now": "2027-03-01T23:58:59+05:30"})

    assert dev_server.runtime.clock.get_now() == datetime(2027, 3, 1, 23, 58, 59, tzinfo=IST)


def test_put_clock_reads_a_time_without_a_zone_as_ist(dev_client):
    response = dev_client.put("/dev/clock", json={"now": "2027-03-01 07:00"})

    assert response.json() == {"now": "2027-03-01T01:30:00Z"}


def test_put_clock_with_null_releases_the_clock(dev_client, dev_server):
    dev_client.put("/dev/clock", json={"now": "2027-03-01T07:00:00Z"})

    dev_client.put("/dev/clock", json={"now": None})

    assert get_ist_date(dev_server.runtime.clock.get_now()) == TODAY


@pytest.mark.parametrize("now", ["2027-02-30T07:00:00Z", "0001-01-01T00:00:00+05:30", 7])
def test_put_clock_rejects_an_invalid_time(dev_client, now):
    assert dev_client.put("/dev/clock", json={"now": now}).status_code == 422


def test_fault_fails_only_paths_with_its_prefix(dev_client):
    dev_client.put("/dev/faults", json={"pathPrefix": "/editions", "statusCode": 503})

    assert dev_client.get("/editions/latest").status_code == 503
    assert dev_client.get("/healthz").status_code == 200


def test_fault_delays_the_request(dev_client, monkeypatch):
    sleep = AsyncMock()
    monkeypatch.setattr("firstchai_dev.faults.sleep", sleep)
    dev_client.put("/dev/faults", json={"pathPrefix": "/healthz", "delayMs": 1500})

    assert dev_client.get("/healthz").status_code == 200
    sleep.assert_awaited_once_with(1.5)


def test_delete_faults_clears_a_fault_on_every_path(dev_client):
    dev_client.put("/dev/faults", json={"pathPrefix": "/", "statusCode": 500})

    dev_client.delete("/dev/faults")

    assert dev_client.get("/healthz").status_code == 200


def test_ready_answers_200_after_seeding(dev_client):
    wait_until(lambda: dev_client.get("/dev/ready").status_code != 503)

    assert dev_client.get("/dev/ready").status_code == 200


def test_post_seed_builds_the_edition_of_the_clock_date(dev_client):
    dev_client.put("/dev/clock", json={"now": "2027-03-01T07:00:00+05:30"})

    assert dev_client.post("/dev/seed").status_code == 204

    assert dev_client.get("/editions/latest").json()["quizId"] == "quiz-2027-03-01"


def test_outbox_lists_received_mail(dev_client, dev_server):
    send_mail(dev_server.runtime.settings, recipient="a@example.com", subject="Late", body="₹5")

    assert dev_client.get("/dev/outbox").json() == {
        "smtp": [{"recipients": ["a@example.com"], "subject": "Late", "body": "₹5"}],
        "apns": [],
        "fcm": [],
        "telegram": [],
        "whatsapp": [],
    }


def test_controls_refuse_a_non_loopback_client(dev_server, create_dev_client):
    client = create_dev_client(dev_server, host="192.0.2.7")

    responses = [
        client.put("/dev/clock", json={"now": None}),
        client.put("/dev/faults", json={"statusCode": 500}),
        client.delete("/dev/faults"),
        client.get("/dev/ready"),
        client.post("/dev/seed"),
        client.get("/dev/outbox"),
    ]

    assert [response.status_code for response in responses] == [403] * 6
