"""Gives commands their Runtime, and reports failures as one line.

The diagnostics need only exit_with_error, so the server's modules are imported where they are used.
"""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TYPE_CHECKING, NoReturn

import typer
from pydantic import ValidationError

from firstchai.logs import configure_logging

if TYPE_CHECKING:
    from firstchai.runtime import Runtime


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"error: {' '.join(message.split())}", err=True)
    raise SystemExit(1)


def load_runtime(context: typer.Context, *, allows_pending_migrations: bool = False) -> "Runtime":
    """Call the factory that the entry point passed as obj; by default, read the environment."""
    from firstchai.database.migration import has_pending_migrations

    configure_logging()
    context.with_resource(_report_database_outage())
    runtime_factory: Callable[[], Runtime] = context.obj or _create_production_runtime
    runtime = runtime_factory()
    if not allows_pending_migrations and has_pending_migrations(runtime.engine):
        exit_with_error("the database at DATABASE_URL is not up to date; run `firstchai migrate`")
    return runtime


def _create_production_runtime() -> "Runtime":
    from firstchai.runtime import create_runtime
    from firstchai.settings import Settings

    try:
        return create_runtime(Settings())
    except ValidationError as error:
        problems = (
            f"{str(item['loc'][0]).upper()}: {item['msg'].removeprefix('Value error, ')}"
            for item in error.errors()
        )
        exit_with_error(f"invalid settings: {'; '.join(problems)}")


@contextmanager
def _report_database_outage() -> Iterator[None]:
    from sqlalchemy.exc import OperationalError

    try:
        yield
    except OperationalError as error:
        exit_with_error(f"the database at DATABASE_URL is unavailable: {error.orig}")
