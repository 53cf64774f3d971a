from firstchai.delivery.enums import Channel
from firstchai.delivery.push.morning import send_morning_pushes
from firstchai.delivery.reports import DeliverySummary, summarise_deliveries
from tests.clock import TODAY, YESTERDAY
from tests.factories.delivery import (
    create_registration,
)


def test_summary_counts_statuses_and_errors(runtime, session, apns, edition):
    for _ in range(6):
        create_registration(session)
    apns.queued_errors = ["Shutdown", "Unregistered", "Unregistered"]
    send_morning_pushes(runtime)

    assert summarise_deliveries(session, edition_date=TODAY) == [
        DeliverySummary(
            channel=Channel.MORNING_PUSH,
            title="Morning reminder",
            sent_count=3,
            deferred_count=1,
            failed_count=2,
            unknown_count=0,
            error_counts={"APNs: 410 Unregistered": 2, "APNs: 503 Shutdown": 1},
        )
    ]


def test_summary_excludes_other_editions(runtime, session, apns, edition):
    create_registration(session)
    send_morning_pushes(runtime)

    assert summarise_deliveries(session, edition_date=YESTERDAY) == []
