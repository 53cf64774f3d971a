from typing import Annotated

import typer
from kombu.exceptions import OperationalError as BrokerError

from firstchai.cli.context import exit_with_error, load_runtime
from firstchai.jobs.job import QueueName
from firstchai.jobs.scheduler import run_scheduler
from firstchai.jobs.worker import run_worker

BROKER_ERROR_PREFIX = "the broker at CELERY_BROKER_URL is unavailable"

commands = typer.Typer()


@commands.command("worker")
def start_worker(
    context: typer.Context,
    queue: Annotated[
        QueueName | None,
        typer.Option(case_sensitive=False, help="Serve only this queue. The default is both."),
    ] = None,
) -> None:
    """Run background jobs. Any number of workers may run at once."""
    runtime = load_runtime(context)
    try:
        raise typer.Exit(run_worker(runtime, queue_names=[queue] if queue else list(QueueName)))
    except BrokerError as error:
        exit_with_error(f"{BROKER_ERROR_PREFIX}: {error}")


@commands.command("scheduler")
def start_scheduler(context: typer.Context) -> None:
    """Enqueue the jobs that are due, every minute. A second scheduler does no harm."""
    runtime = load_runtime(context)
    try:
        run_scheduler(runtime)
    except BrokerError as error:
        exit_with_error(f"{BROKER_ERROR_PREFIX}: {error}")
