from datetime import timedelta
from unittest.mock import Mock

from sqlalchemy import select

from firstchai.console.models import Editor
from firstchai.editions.models import Edition
from firstchai.editions.service import IS_PUBLISHED
from firstchai_dev.job_processes import JobProcesses
from firstchai_dev.seeding.editor import seed_editor
from tests.clock import NOW, TODAY, wait_until
from tests.factories.jobs import drain_jobs


def test_child_processes_build_the_edition_of_the_dev_clock(start_dev_server, runtime, session):
    drain_jobs(runtime)

    start_dev_server(job_commands=("worker", "scheduler"), now=NOW + timedelta(days=400))

    query = select(Edition.id).where(IS_PUBLISHED)
    edition_dates = wait_until(lambda: session.scalars(query).all(), timeout_seconds=120)
    assert edition_dates == [TODAY + timedelta(days=400)]


def test_no_process_starts_after_the_server_has_stopped(monkeypatch):
    start_job_process = Mock()
    monkeypatch.setattr("firstchai_dev.job_processes.start_job_process", start_job_process)
    processes = JobProcesses(["worker"], Mock())

    processes.stop_processes()
    processes.start_processes()

    start_job_process.assert_not_called()


def test_editor_login_is_created_once(dev_server, session):
    seed_editor(dev_server.runtime)

    assert session.scalars(select(Editor.email)).all() == ["editor@example.com"]
