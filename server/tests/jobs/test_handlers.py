import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from firstchai.database.locks import try_advisory_lock
from firstchai.jobs.handlers import run_job
from firstchai.jobs.job import Job, JobKind
from firstchai.pipeline.models import Run
from tests.clock import TODAY
from tests.factories.editions import create_edition
from tests.factories.voices import THIS_WEEK

pytestmark = pytest.mark.usefixtures("news", "empty_broker")


def list_logged_errors(runtime, job):
    with capture_logs() as entries:
        run_job(runtime, job)
    return [entry["error"] for entry in entries if entry["event"] == "job_failed"]


@pytest.mark.usefixtures("language_model")
@pytest.mark.parametrize("kind", JobKind)
def test_every_kind_runs_on_an_empty_database(runtime, kind):
    target_date = THIS_WEEK if kind == JobKind.BUILD_VOICES else TODAY

    assert list_logged_errors(runtime, Job(kind, target_date)) == []


@pytest.mark.parametrize(
    "job",
    [
        Job(JobKind.BUILD_EDITION, TODAY),
        Job(JobKind.RENDER_AUDIO, TODAY),
        Job(JobKind.BUILD_VOICES, THIS_WEEK),
    ],
)
def test_unconfigured_server_is_logged_and_recorded_for_the_back_off(runtime, session, job):
    create_edition(session)

    [error] = list_logged_errors(runtime, job)

    assert session.scalars(select(Run.error)).all() == [error]


def test_build_running_in_another_worker_is_not_a_failure(runtime):
    with try_advisory_lock(runtime.engine, f"edition:{TODAY}"):
        assert list_logged_errors(runtime, Job(JobKind.BUILD_EDITION, TODAY)) == []
