"""The `firstchai` command."""

from importlib import import_module
from typing import Any

import typer
from typer.core import TyperGroup
from typer.main import get_group

MODULE_NAMES_BY_COMMAND = {
    "serve": "server",
    "migrate": "server",
    "openapi": "server",
    "worker": "jobs",
    "scheduler": "jobs",
    "editions": "editions",
    "voices": "voices",
    "editors": "editors",
    "sources": "sources",
    "feeds": "feeds",
    "markets": "markets",
    "stories": "stories",
}
"""A command that has its module's name is the group of all that module's commands."""


class LazyGroup(TyperGroup):
    """Imports only the module of the command that runs, so that diagnostics start quickly."""

    def list_commands(self, ctx: object) -> list[str]:
        return list(MODULE_NAMES_BY_COMMAND)

    def get_command(self, ctx: object, cmd_name: str) -> Any:
        module_name = MODULE_NAMES_BY_COMMAND.get(cmd_name)
        if module_name is None:
            return None
        group = get_group(import_module(f"firstchai.cli.{module_name}").commands)
        group.name = module_name
        return group if cmd_name == module_name else group.commands[cmd_name]


cli = typer.Typer(
    cls=LazyGroup, no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False
)


@cli.callback()
def describe_program() -> None:
    """The First Chai server."""


def main() -> None:
    cli()
