"""The dev server's options, start-up errors and printed addresses."""

import errno
import re
import socket
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from datetime import datetime
from pathlib import Path
from typing import Annotated

import psycopg
import typer
import uvicorn
from pydantic import Field, ValidationError, field_validator

from firstchai.api.body_limit import DEFAULT_MAX_BODY_BYTES
from firstchai.cli.context import exit_with_error
from firstchai.pipeline.feeds.catalogue import CatalogueError
from firstchai_dev.clock import parse_instant
from firstchai_dev.databases import DatabaseSettings
from firstchai_dev.samples.rotation import ROTATION_LENGTH
from firstchai_dev.seeding.editor import EDITOR_EMAIL, EDITOR_PASSWORD
from firstchai_dev.seeding.leagues import FULL_LEAGUE_CODE, OPEN_LEAGUE_CODE
from firstchai_dev.server import ServerOptions, open_dev_server
from firstchai_dev.storage import open_persistent_storage, open_temporary_storage

DATABASE_URL_PATTERN = re.compile(r"postgres[\w+]*://[^/]*/\w")

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False, rich_markup_mode=None)


class LaunchSettings(DatabaseSettings):
    port: int = Field(default=8000, ge=0, le=65535)
    """0 takes a free port."""
    public_base_url: str | None = None
    init_cwd: Path = Path()
    """The directory in which npm was run."""

    @field_validator("database_url")
    @classmethod
    def _validate_database_url(cls, url: str) -> str:
        if not DATABASE_URL_PATTERN.match(url):
            raise ValueError("must have the form postgresql://user:password@host/name")
        return url


@cli.command()
def run_dev_server(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    sources_directory: Annotated[
        Path | None, typer.Option(help="Build from its feeds/ and market/, not from the samples.")
    ] = None,
    live_sources: Annotated[
        bool, typer.Option("--live-sources", help="Build from the real feeds and exchanges.")
    ] = False,
    now: Annotated[
        datetime | None,
        typer.Option(parser=parse_instant, metavar="ISO", help="Start the clock at this time."),
    ] = None,
    temporary_database: Annotated[
        bool,
        typer.Option(
            "--temporary-database",
            help="Use a new database, dropped at exit, and ignore LLM_ and SPEECH_ settings.",
        ),
    ] = False,
    seed_days: Annotated[
        int, typer.Option(min=0, max=366, help="The number of days to seed, counting today.")
    ] = ROTATION_LENGTH,
    audio_days: Annotated[
        int | None,
        typer.Option(min=0, help="Seed audio for this many days. The scheduler renders the rest."),
    ] = None,
    no_scheduler: Annotated[
        bool, typer.Option("--no-scheduler", help="Run only the jobs that the console requests.")
    ] = False,
) -> None:
    """Serve First Chai for development. DATABASE_URL, PORT and PUBLIC_BASE_URL are optional."""
    if sources_directory and live_sources:
        exit_with_error("--sources-directory and --live-sources cannot be combined")

    with ExitStack() as stack:
        with _report_startup_errors():
            settings = LaunchSettings()
            server_socket = stack.enter_context(_bind_socket(host, settings.port))
            local_url = f"http://localhost:{server_socket.getsockname()[1]}"
            options = ServerOptions(
                public_base_url=settings.public_base_url or local_url,
                seed_day_count=seed_days,
                audio_day_count=audio_days,
                ignores_real_models=temporary_database,
                now=now,
                sources_directory=sources_directory and settings.init_cwd / sources_directory,
                uses_live_sources=live_sources,
                job_commands=("worker",) if no_scheduler else ("worker", "scheduler"),
            )
            open_storage = open_temporary_storage if temporary_database else open_persistent_storage
            storage = stack.enter_context(open_storage())
            server = stack.enter_context(open_dev_server(storage, options))
        _print_addresses(server.runtime.settings.public_base_url, options)
        config = uvicorn.Config(
            server.application,
            ws_max_size=DEFAULT_MAX_BODY_BYTES,
            log_config=None,
            timeout_graceful_shutdown=1,
        )
        uvicorn.Server(config).run([server_socket])


def _bind_socket(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        if error.errno == errno.EADDRINUSE:
            exit_with_error(f"port {port} is in use. Stop the process that holds it, or set PORT.")
        exit_with_error(
            f"cannot listen on {host}:{port}. Check --host and PORT. ({error.strerror})"
        )


@contextmanager
def _report_startup_errors() -> Iterator[None]:
    try:
        yield
    except psycopg.errors.InsufficientPrivilege:
        exit_with_error("the PostgreSQL role cannot create databases. Grant it CREATEDB.")
    except psycopg.OperationalError as error:
        cause = str(error).partition("\n")[0]
        exit_with_error(f"cannot connect to PostgreSQL. Start it, or set DATABASE_URL. ({cause})")
    except ValidationError as error:
        problem = error.errors()[0]
        cause = problem["msg"].removeprefix("Value error, ")
        exit_with_error(f"{str(problem['loc'][0]).upper()} is invalid: {cause}")
    except CatalogueError as error:
        exit_with_error(str(error))


def _print_addresses(base_url: str, options: ServerOptions) -> None:
    rows = {
        "API": base_url,
        "Editor console": f"{base_url}/console",
        "Test login": f"{EDITOR_EMAIL} / {EDITOR_PASSWORD}",
        "Podcast feed": f"{base_url}/podcast.xml",
    }
    if options.uses_samples and options.seed_day_count:
        rows["League codes"] = f"{OPEN_LEAGUE_CODE} (open), {FULL_LEAGUE_CODE} (full)"
    for label, value in rows.items():
        typer.echo(f"{label:<18}{value}")
