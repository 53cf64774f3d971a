import socket
from collections import Counter

import pytest

from firstchai.jobs.job import Job, JobKind
from firstchai.jobs.queue import enqueue_audio, enqueue_edition_build
from firstchai.jobs.schedule import list_due_jobs
from firstchai.jobs.scheduler import enqueue_due_jobs
from tests.cli import invoke_command
from tests.clock import TODAY, YESTERDAY
from tests.factories.jobs import drain_jobs

pytestmark = pytest.mark.usefixtures("empty_broker")


def test_requested_jobs_reach_the_broker(runtime):
    enqueue_edition_build(runtime, edition_date=TODAY)
    enqueue_audio(runtime, edition_date=YESTERDAY)

    assert drain_jobs(runtime) == [
        Job(JobKind.BUILD_EDITION, TODAY),
        Job(JobKind.RENDER_AUDIO, YESTERDAY),
    ]


def test_tick_enqueues_each_due_job_once(runtime):
    enqueue_due_jobs(runtime)

    assert Counter(drain_jobs(runtime)) == Counter(list_due_jobs(runtime))


def test_backlog_is_bounded_while_no_worker_runs(runtime):
    for _ in range(40):
        enqueue_due_jobs(runtime)

    assert Counter(job.queue_name for job in drain_jobs(runtime)) == {
        "delivery": 25,
        "pipeline": 26,
    }


def test_full_pipeline_queue_does_not_stop_delivery(runtime):
    for _ in range(25):
        enqueue_audio(runtime, edition_date=TODAY)

    enqueue_due_jobs(runtime)

    assert Counter(job.queue_name for job in drain_jobs(runtime)) == {"delivery": 5, "pipeline": 25}


@pytest.mark.parametrize("command", ["worker", "scheduler"])
def test_unreachable_broker_is_reported_in_one_line(runtime, settings, command):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        settings.celery_broker_url = f"redis://127.0.0.1:{refusing_socket.getsockname()[1]}"

        result = invoke_command(runtime, command)

    [line] = result.stderr.splitlines()
    assert result.exit_code == 1
    assert line.startswith("error: the broker at CELERY_BROKER_URL is unavailable: ")
