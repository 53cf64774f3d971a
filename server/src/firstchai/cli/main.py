"""The `firstchai` command."""

import typer
from sqlalchemy.exc import OperationalError

from firstchai.cli import editions, editors, feeds, jobs, markets, server, sources, stories, voices
from firstchai.cli.context import exit_with_error

cli = typer.Typer(
    help="The First Chai server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(server.commands)
cli.add_typer(jobs.commands)
cli.add_typer(editions.commands, name="editions")
cli.add_typer(voices.commands, name="voices")
cli.add_typer(editors.commands, name="editors")
cli.add_typer(sources.commands, name="sources")
cli.add_typer(feeds.commands, name="feeds")
cli.add_typer(markets.commands, name="markets")
cli.add_typer(stories.commands, name="stories")


def main() -> None:
    try:
        cli()
    except OperationalError as error:
        exit_with_error(f"the database at DATABASE_URL is unavailable: {error.orig}")
