"""The APScheduler process. It only enqueues, and keeps no state, so a second copy does no harm."""

import logging
from datetime import UTC

import structlog
from apscheduler.schedulers.blocking import BlockingScheduler

from firstchai.jobs.broker import open_broker
from firstchai.jobs.job import QueueName
from firstchai.jobs.schedule import list_due_jobs
from firstchai.runtime import Runtime

TICK_SECOND = "0"
"""The second of each minute, as a cron field."""
MAX_WAITING_JOB_COUNT = 25
JOB_EXPIRY_SECONDS = 300
"""A restarted worker skips older messages. What is still due is enqueued again."""

logger = structlog.get_logger(__name__)


def enqueue_due_jobs(runtime: Runtime) -> None:
    """Skip a queue that no worker is emptying, so that its backlog stays bounded."""
    due_jobs = list_due_jobs(runtime)
    with open_broker(runtime) as broker:
        for queue_name in QueueName:
            waiting_count = broker.count_waiting_jobs(queue_name)
            if waiting_count >= MAX_WAITING_JOB_COUNT:
                logger.error("queue_not_consumed", queue=queue_name, waiting_count=waiting_count)
                continue
            for job in due_jobs:
                if job.queue_name == queue_name:
                    broker.send_job(job, expiry_seconds=JOB_EXPIRY_SECONDS)


def run_scheduler(runtime: Runtime) -> None:
    """Enqueue at once and then every minute. Only a failure of the first tick is raised."""
    enqueue_due_jobs(runtime)
    logging.getLogger("apscheduler").setLevel(logging.WARNING)
    scheduler = BlockingScheduler(timezone=UTC)
    scheduler.add_job(
        enqueue_due_jobs,
        "cron",
        args=[runtime],
        second=TICK_SECOND,
        coalesce=True,
        misfire_grace_time=None,
    )
    scheduler.start()
