from datetime import timedelta

import pytest

from firstchai.delivery.enums import Channel, Transport
from firstchai.delivery.records import DeliveryScope, claim_deliveries
from firstchai.delivery.whatsapp.briefs import send_whatsapp_briefs
from tests.clock import NOW, TODAY
from tests.factories.delivery import (
    list_delivery_results,
)
from tests.factories.editions import create_edition
from tests.factories.whatsapp import (
    PHONE_NUMBER,
    build_failure_event,
    build_text_event,
    list_subscribed_numbers,
)


@pytest.fixture(autouse=True)
def subscription(edition, post_webhook):
    post_webhook(build_text_event("START"))


@pytest.fixture(params=["response", "status"])
def send_with_error(request, runtime, whatsapp, post_webhook):
    """Meta reports an error either in its response or in a later `failed` status."""

    def fail_in_response(error_code):
        whatsapp.queued_errors = [error_code]
        send_whatsapp_briefs(runtime)

    def fail_in_status(error_code):
        send_whatsapp_briefs(runtime)
        post_webhook(build_failure_event(whatsapp.messages.pop().id, error_code)).raise_for_status()

    return fail_in_response if request.param == "response" else fail_in_status


@pytest.mark.parametrize("error_code", [4, 80007, 130429, 131056, 131000, 131016])
def test_rate_limit_or_service_fault_is_retried_after_a_delay(
    runtime, clock, whatsapp, send_with_error, error_code
):
    send_with_error(error_code)
    send_whatsapp_briefs(runtime)
    assert whatsapp.messages == []

    clock.now += timedelta(seconds=30)
    send_whatsapp_briefs(runtime)

    assert len(whatsapp.messages) == 1


@pytest.mark.parametrize(
    "error_code", [0, 190, 10, 131042, 132000, 132001, 132005, 132012, 132015, 132016, 131063]
)
def test_configuration_error_stops_and_alerts(
    runtime, clock, whatsapp, smtp, send_with_error, error_code
):
    send_with_error(error_code)
    clock.now += timedelta(minutes=14)

    send_whatsapp_briefs(runtime)

    assert whatsapp.messages == []
    [mail] = smtp.messages
    assert f"(code {error_code})" in mail.body


@pytest.mark.parametrize(
    ("error_code", "expected_numbers"),
    [(131026, [PHONE_NUMBER]), (131047, [PHONE_NUMBER]), (999999, [PHONE_NUMBER]), (131050, [])],
)
def test_recipient_error_fails_the_message(session, send_with_error, error_code, expected_numbers):
    send_with_error(error_code)

    assert [status for status, _ in list_delivery_results(session)] == ["failed"]
    assert list_subscribed_numbers(session) == expected_numbers


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23.9, 0), (24, 1)])
def test_marketing_cap_suspends_for_24_hours(
    runtime, session, clock, whatsapp, send_with_error, elapsed_hours, expected_count
):
    send_with_error(131049)
    create_edition(session, TODAY + timedelta(days=1))
    clock.now += timedelta(hours=elapsed_hours)

    send_whatsapp_briefs(runtime)

    assert len(whatsapp.messages) == expected_count


def test_repeated_failed_status_causes_one_retry(runtime, clock, whatsapp, post_webhook):
    send_whatsapp_briefs(runtime)
    event = build_failure_event(whatsapp.messages.pop().id, 131000)

    for _ in range(2):
        post_webhook(event).raise_for_status()
        clock.now += timedelta(minutes=10)
        send_whatsapp_briefs(runtime)

    assert len(whatsapp.messages) == 1


def test_failed_status_during_its_batch_asks_for_redelivery(session, post_webhook):
    scope = DeliveryScope(TODAY, Channel.WHATSAPP, Transport.WHATSAPP)
    claim_deliveries(session, scope=scope, user_ids_by_recipient={"subscriber": None}, now=NOW)
    session.commit()

    response = post_webhook(build_failure_event("wamid.unrecorded", 131000))

    assert (response.status_code, response.json()["code"]) == (503, "MESSAGE_NOT_RECORDED")
