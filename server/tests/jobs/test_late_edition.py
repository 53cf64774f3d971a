import pytest

from firstchai.database.locks import try_advisory_lock
from firstchai.jobs.late_edition import send_late_edition_alert
from firstchai.mail import MailError
from firstchai.pipeline.models import RunKind, RunOutcome, RunStage
from firstchai.pipeline.runs import record_run
from tests.clock import NOW, TODAY
from tests.factories.editions import create_edition
from tests.factories.runs import create_run


def list_causes(smtp):
    [message] = smtp.messages
    return message.body.split("\n\n")[1:-1]


def test_alert_is_sent_once(runtime, smtp):
    send_late_edition_alert(runtime, edition_date=TODAY)
    send_late_edition_alert(runtime, edition_date=TODAY)

    assert [(message.recipients, message.subject) for message in smtp.messages] == [
        (["alerts@example.com"], "First Chai: the edition for 2027-01-08 is late")
    ]


def test_alert_gives_the_latest_error_and_its_stage_failures(runtime, session, smtp):
    stage = RunStage(name="feeds", started_at=NOW, failures=["Deccan Ledger: HTTP status 403"])
    create_run(session, outcome=RunOutcome.FAILED, error="the model is down")
    create_run(session, outcome=RunOutcome.FAILED, error="too few stories", stages=[stage])

    send_late_edition_alert(runtime, edition_date=TODAY)

    assert list_causes(smtp) == [
        "The build that started at 07:12 IST failed: too few stories\n"
        "- feeds: Deccan Ledger: HTTP status 403"
    ]


def test_alert_names_the_stage_of_a_hung_build(runtime, smtp):
    with (
        try_advisory_lock(runtime.engine, f"edition:{TODAY}"),
        record_run(runtime, kind=RunKind.EDITION, target_date=TODAY) as run,
        run.record_stage("stories"),
    ):
        send_late_edition_alert(runtime, edition_date=TODAY)

    assert list_causes(smtp) == [
        "The build that started at 07:12 IST has not finished. It is in the stage 'stories'."
    ]


def test_alert_says_when_no_build_has_started(runtime, smtp):
    send_late_edition_alert(runtime, edition_date=TODAY)

    assert list_causes(smtp) == [
        "No build has started. Check that a worker serves the pipeline queue."
    ]


def test_edition_published_after_enqueueing_sends_no_alert(runtime, session, smtp):
    create_edition(session)

    send_late_edition_alert(runtime, edition_date=TODAY)

    assert smtp.messages == []


def test_alert_is_left_to_the_worker_that_is_sending_it(runtime, smtp):
    with try_advisory_lock(runtime.engine, f"late_edition_alert:{TODAY}"):
        send_late_edition_alert(runtime, edition_date=TODAY)

    assert smtp.messages == []


def test_alert_is_retried_after_a_mail_failure(runtime, settings, smtp):
    settings.smtp_security = "starttls"
    with pytest.raises(MailError):
        send_late_edition_alert(runtime, edition_date=TODAY)
    settings.smtp_security = "none"

    send_late_edition_alert(runtime, edition_date=TODAY)

    assert len(smtp.messages) == 1
