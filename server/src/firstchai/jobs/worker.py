"""The Celery worker.

It has a thread for every kind of job, and runs at most one job of a kind at a time. However slow
a build or an episode is, a delivery job therefore always finds a free thread.
"""

import logging
import threading
from collections.abc import Sequence
from dataclasses import replace
from datetime import date

from celery import current_task
from celery.signals import setup_logging

from firstchai.database.engine import create_database_engine
from firstchai.jobs.broker import TASK_NAME, create_celery, open_broker
from firstchai.jobs.handlers import run_job
from firstchai.jobs.job import Job, JobKind, QueueName
from firstchai.runtime import Runtime

# The extra thread discards duplicates while every kind is running.
THREAD_COUNT = len(JobKind) + 1
BUSY_RETRY_SECONDS = 15


class JobKindBusyError(Exception):
    """A job of the same kind is running for another date."""


class JobRunner:
    def __init__(self, runtime: Runtime) -> None:
        # Delivery has its own connection pool, which the pipeline's locks cannot exhaust.
        delivery_engine = create_database_engine(runtime.settings.database_url)
        self._runtimes = {
            QueueName.PIPELINE: runtime,
            QueueName.DELIVERY: replace(runtime, engine=delivery_engine),
        }
        self._running_jobs: set[Job] = set()
        self._lock = threading.Lock()

    def run_unless_duplicate(self, job: Job) -> None:
        with self._lock:
            if job in self._running_jobs:
                return
            if any(running_job.kind == job.kind for running_job in self._running_jobs):
                raise JobKindBusyError(job.kind)
            self._running_jobs.add(job)
        try:
            run_job(self._runtimes[job.queue_name], job)
        finally:
            with self._lock:
                self._running_jobs.remove(job)


@setup_logging.connect
def _configure_celery_logging(**_: object) -> None:
    """Celery leaves our log format alone because this receiver exists. INFO logs every task."""
    logging.getLogger("celery").setLevel(logging.WARNING)


def run_worker(runtime: Runtime, *, queue_names: Sequence[QueueName]) -> int:
    """Return the exit code. SIGTERM stops the worker once its running jobs have finished."""
    # Creates the database broker's tables, and reports a wrong address at once.
    with open_broker(runtime):
        celery = create_celery(runtime.settings)
    celery.conf.update(
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    runner = JobRunner(runtime)

    @celery.task(name=TASK_NAME, max_retries=None, shared=False)
    def receive_job(kind: str, target_date: str) -> None:
        try:
            runner.run_unless_duplicate(Job(JobKind(kind), date.fromisoformat(target_date)))
        except JobKindBusyError as error:
            raise current_task.retry(countdown=BUSY_RETRY_SECONDS) from error

    worker = celery.Worker(
        queues=[queue_name.value for queue_name in queue_names],
        pool_cls="threads",
        concurrency=THREAD_COUNT,
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    )
    worker.start()
    return worker.exitcode or 0
