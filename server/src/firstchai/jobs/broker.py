"""Celery's configuration, and the sending side of its broker."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from typing import cast

from celery import Celery
from kombu import Connection
from kombu.transport.sqlalchemy import Channel as DatabaseChannel
from kombu.transport.virtual import Channel

from firstchai.database.engine import CONNECT_TIMEOUT_SECONDS
from firstchai.jobs.database_broker import build_database_broker_config, create_broker_tables
from firstchai.jobs.job import Job, QueueName
from firstchai.runtime import Runtime
from firstchai.settings import Settings

TASK_NAME = "firstchai.run_job"
REDIS_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Broker:
    celery: Celery
    connection: Connection

    def send_job(self, job: Job, *, expiry_seconds: float | None = None) -> None:
        self.celery.send_task(
            TASK_NAME,
            args=(job.kind.value, job.target_date.isoformat()),
            queue=job.queue_name.value,
            expires=expiry_seconds,
            connection=self.connection,
            retry=False,
        )

    def count_waiting_jobs(self, queue_name: QueueName) -> int:
        channel = cast(Channel, self.connection.default_channel)
        return int(channel.queue_declare(queue_name.value).message_count)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("firstchai", set_as_current=False)
    if settings.celery_broker_url is None:
        celery.conf.update(build_database_broker_config(settings.database_url))
    else:
        celery.conf.update(
            broker_url=settings.celery_broker_url,
            broker_transport_options={
                "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
            },
        )
    return celery


@contextmanager
def open_broker(runtime: Runtime) -> Iterator[Broker]:
    """An unreachable broker raises kombu's or SQLAlchemy's OperationalError without a retry."""
    with ExitStack() as stack:
        celery = stack.enter_context(create_celery(runtime.settings))
        connection = stack.enter_context(celery.connection_for_write())
        connection.ensure_connection(max_retries=0)
        channel = connection.default_channel
        if isinstance(channel, DatabaseChannel):
            create_broker_tables(runtime, channel)
            # Closing the channel would leave its session inside a transaction.
            stack.enter_context(channel.session)
        yield Broker(celery, connection)
