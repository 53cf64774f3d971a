"""Runs `firstchai worker` and `firstchai scheduler` as real processes, on the database broker."""

import threading
from contextlib import ExitStack
from datetime import timedelta

import pytest
from sqlalchemy import select

from firstchai.editions.models import Edition
from firstchai.jobs.queue import enqueue_edition_build
from firstchai.jobs.scheduler import enqueue_due_jobs
from firstchai.jobs.worker import THREAD_COUNT
from firstchai.pipeline.models import Run, RunKind, RunOutcome
from firstchai_dev.clock import SharedClock
from firstchai_dev.job_processes import start_job_process
from firstchai_dev.runtime import RuntimeConfig
from tests.clock import NOW, TODAY, YESTERDAY, wait_until

TIMEOUT_SECONDS = 120

pytestmark = pytest.mark.usefixtures("news", "language_model", "empty_broker")


@pytest.fixture
def start_process(settings, tmp_path):
    clock = SharedClock(tmp_path / "frozen-time", timedelta())
    clock.freeze_time(NOW)
    with ExitStack() as stack:

        def start_command(command):
            values = settings.model_dump(mode="json")
            values["secret_key"] = settings.secret_key.get_secret_value()
            config = RuntimeConfig(setting_values=values, clock=clock, fetches_live_pages=False)
            return stack.enter_context(start_job_process(command, config))

        yield start_command


@pytest.fixture
def model_release(language_model):
    """The model answers no request for a story until this event is set."""
    release = threading.Event()
    write_story = language_model.handlers["story"]

    def write_story_after_release(data):
        release.wait()
        return write_story(data)

    language_model.handlers["story"] = write_story_after_release
    yield release
    release.set()


def list_outcomes(runtime, target_date=TODAY):
    query = select(Run.outcome).filter_by(kind=RunKind.EDITION, target_date=target_date)
    with runtime.begin_transaction() as session:
        return session.scalars(query.order_by(Run.id)).all()


def start_blocked_build(runtime, start_process, language_model):
    enqueue_edition_build(runtime, edition_date=TODAY)
    worker = start_process("worker")
    wait_until(lambda: language_model.list_prompts("story"), TIMEOUT_SECONDS)
    return worker


def test_two_schedulers_and_two_workers_build_one_edition(runtime, session, start_process):
    for command in ("scheduler", "scheduler", "worker", "worker"):
        start_process(command)

    wait_until(lambda: RunOutcome.SUCCEEDED in list_outcomes(runtime), TIMEOUT_SECONDS)

    assert list_outcomes(runtime) == ["succeeded"]
    assert session.scalars(select(Edition.status)).all() == ["published"]


def test_build_of_a_killed_worker_is_taken_over(
    runtime, start_process, language_model, model_release
):
    worker = start_blocked_build(runtime, start_process, language_model)
    worker.kill()
    worker.wait()
    model_release.set()

    enqueue_due_jobs(runtime)
    start_process("worker")

    wait_until(lambda: RunOutcome.SUCCEEDED in list_outcomes(runtime), TIMEOUT_SECONDS)
    assert list_outcomes(runtime) == ["interrupted", "succeeded"]


@pytest.mark.usefixtures("model_release")
def test_hung_build_does_not_delay_delivery(runtime, start_process, language_model, smtp):
    start_blocked_build(runtime, start_process, language_model)
    for day_count in range(THREAD_COUNT + 1):
        enqueue_edition_build(runtime, edition_date=TODAY - timedelta(days=day_count))

    enqueue_due_jobs(runtime)

    [alert] = wait_until(lambda: smtp.messages, TIMEOUT_SECONDS)
    assert "has not finished" in alert.body
    assert (list_outcomes(runtime), list_outcomes(runtime, YESTERDAY)) == (["running"], [])
