import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import delete

from firstchai.delivery.dispatch import Message, deliver_batch
from firstchai.delivery.enums import Channel, Transport
from firstchai.delivery.outcomes import Outcome, OutcomeKind
from firstchai.delivery.push.morning import send_morning_pushes
from firstchai.delivery.records import DeliveryScope, claim_deliveries
from firstchai.users.models import User
from firstchai.users.push_registration import PushPlatform
from tests.clock import NOW, TODAY, wait_until
from tests.factories.delivery import (
    create_registration,
    list_delivery_results,
    parse_ist_time,
)

MORNING_SCOPE = DeliveryScope(TODAY, Channel.MORNING_PUSH, Transport.APNS)

pytestmark = pytest.mark.usefixtures("edition")


@pytest.fixture
def small_batches(monkeypatch):
    monkeypatch.setattr("firstchai.delivery.push.fan_out.BATCH_SIZE", 3)


def deliver_messages(runtime, messages):
    asyncio.run(deliver_batch(runtime, scope=MORNING_SCOPE, load_messages=lambda _: messages))


async def send_successfully():
    return Outcome(OutcomeKind.SENT)


def test_concurrent_workers_send_to_each_recipient_once(runtime, session, apns, small_batches):
    tokens = [create_registration(session).token for _ in range(40)]

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(send_morning_pushes, [runtime] * 4))

    assert sorted(push.token for push in apns.notifications) == sorted(tokens)


def test_read_timeout_is_unknown_and_never_resent(
    runtime, session, clock, apns, run_with_read_timeout
):
    create_registration(session)
    run_with_read_timeout(send_morning_pushes, apns)
    clock.now += timedelta(hours=1)

    send_morning_pushes(runtime)

    assert list_delivery_results(session) == [("unknown", "APNs: ReadTimeout")]
    assert wait_until(lambda: apns.request_count) == 1


def test_claim_of_a_killed_worker_is_unknown_and_never_resent(runtime, session, clock, apns):
    user_id = create_registration(session).user_id
    claim_deliveries(
        session, scope=MORNING_SCOPE, user_ids_by_recipient={str(user_id): user_id}, now=NOW
    )
    session.commit()
    clock.now += timedelta(hours=1)

    send_morning_pushes(runtime)

    assert list_delivery_results(session) == [("unknown", "No outcome recorded")]
    assert apns.request_count == 0


@pytest.mark.parametrize(
    ("recovered_at", "expected_result"),
    [("11:59", ("sent", None)), ("12:00", ("deferred", "APNs: ConnectError"))],
)
def test_refused_connection_is_retried_until_noon(
    runtime, session, settings, clock, apns, refusing_url, recovered_at, expected_result
):
    create_registration(session)
    base_url, settings.apns_base_url = settings.apns_base_url, refusing_url
    send_morning_pushes(runtime)
    settings.apns_base_url = base_url
    clock.now = parse_ist_time(recovered_at)

    send_morning_pushes(runtime)

    assert list_delivery_results(session) == [expected_result]


def test_retry_delay_grows_with_each_attempt(runtime, session, clock, apns):
    create_registration(session)
    apns.queued_errors = ["InternalServerError"] * 10
    request_counts = []

    for _ in range(10):
        send_morning_pushes(runtime)
        request_counts.append(apns.request_count)
        clock.now += timedelta(minutes=1)

    assert request_counts == [1, 2, 3, 3, 4, 4, 4, 4, 4, 5]


def test_failing_recipients_block_no_other(runtime, session, apns, small_batches):
    for _ in range(7):
        create_registration(session)
    apns.queued_errors = ["TooManyRequests", "Unregistered", "InternalServerError"]

    send_morning_pushes(runtime)

    assert len(apns.notifications) == 4


def test_exception_in_one_message_does_not_abort_the_batch(runtime, session):
    async def raise_error():
        raise RuntimeError("secret-token")

    deliver_messages(runtime, [Message("a", "", raise_error), Message("b", "", send_successfully)])

    assert list_delivery_results(session) == [("sent", None), ("unknown", "APNs: RuntimeError")]


def test_stopped_transport_blocks_no_other(runtime, session, apns, fcm):
    create_registration(session)
    create_registration(session, platform=PushPlatform.ANDROID)
    apns.queued_errors = ["InvalidProviderToken"]

    send_morning_pushes(runtime)

    assert len(fcm.messages) == 1


def test_stopped_transport_makes_no_further_request(
    runtime, session, apns, small_batches, monkeypatch
):
    monkeypatch.setattr("firstchai.delivery.dispatch.MAX_CONCURRENT_REQUESTS", 1)
    for _ in range(7):
        create_registration(session)
    apns.queued_errors = ["InvalidProviderToken"]

    send_morning_pushes(runtime)

    assert apns.request_count == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(14, 0), (15, 1)])
def test_stopped_transport_resumes_after_15_minutes(
    runtime, session, clock, apns, elapsed_minutes, expected_count
):
    create_registration(session)
    apns.queued_errors = ["InvalidProviderToken"]
    send_morning_pushes(runtime)
    clock.now += timedelta(minutes=elapsed_minutes)

    send_morning_pushes(runtime)

    assert len(apns.notifications) == expected_count


def test_repeated_stop_mails_one_alert(runtime, session, settings, clock, apns, smtp):
    create_registration(session)
    settings.apns_key_id = "OTHERKEY01"

    for _ in range(3):
        send_morning_pushes(runtime)
        clock.now += timedelta(minutes=15)

    [mail] = smtp.messages
    assert mail.recipients == ["alerts@example.com"]
    assert mail.body.startswith("Delivery has stopped: 403 InvalidProviderToken.")


def test_alert_is_mailed_again_after_an_smtp_failure(runtime, session, settings, clock, apns, smtp):
    create_registration(session)
    settings.apns_key_id = "OTHERKEY01"
    smtp_host, settings.smtp_host = settings.smtp_host, None
    send_morning_pushes(runtime)
    settings.smtp_host = smtp_host
    clock.now += timedelta(minutes=15)

    send_morning_pushes(runtime)

    assert len(smtp.messages) == 1


@pytest.mark.parametrize(("start_time", "end_time"), [("07:12", "07:13"), ("11:59:59", "12:00")])
def test_run_ends_after_one_minute_or_at_the_cutoff(
    runtime, session, clock, apns, small_batches, start_time, end_time
):
    for _ in range(7):
        create_registration(session)
    clock.get_now = lambda: parse_ist_time(end_time if apns.notifications else start_time)

    send_morning_pushes(runtime)

    assert len(apns.notifications) == 3


def test_user_deleted_during_a_batch_loses_only_their_record(runtime, session):
    user_id = create_registration(session).user_id

    async def delete_user_and_send():
        session.execute(delete(User))
        session.commit()
        return await send_successfully()

    deliver_messages(
        runtime,
        [Message("a", "", delete_user_and_send, user_id), Message("b", "", send_successfully)],
    )

    assert list_delivery_results(session) == [("sent", None)]


@pytest.mark.parametrize("device_count", [2, 30])
def test_statement_count_is_constant_per_batch(
    runtime, session, apns, executed_statements, device_count
):
    for _ in range(device_count):
        create_registration(session)
    executed_statements.clear()

    send_morning_pushes(runtime)

    assert len(executed_statements) == 7
