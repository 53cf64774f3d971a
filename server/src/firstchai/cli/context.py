"""Gives commands their Runtime, and reports failures as one line."""

from collections.abc import Callable
from typing import NoReturn

import typer
from pydantic import ValidationError

from firstchai.logs import configure_logging
from firstchai.runtime import Runtime, create_runtime
from firstchai.settings import Settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"error: {' '.join(message.split())}", err=True)
    raise SystemExit(1)


def _create_production_runtime() -> Runtime:
    return create_runtime(Settings())


def load_runtime(context: typer.Context) -> Runtime:
    """Call the factory that the entry point passed as obj; by default, read the environment."""
    configure_logging()
    runtime_factory: Callable[[], Runtime] = context.obj or _create_production_runtime
    try:
        return runtime_factory()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        exit_with_error(f"invalid settings: {'; '.join(problems)}")
