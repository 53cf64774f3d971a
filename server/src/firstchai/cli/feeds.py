import json
from pathlib import Path
from typing import Annotated

import typer

from firstchai.cli.context import exit_with_error
from firstchai.pipeline.download import MAX_DOWNLOAD_BYTES
from firstchai.pipeline.feeds.dates import parse_timezone
from firstchai.pipeline.feeds.document import FeedFormatError
from firstchai.pipeline.feeds.parser import FeedItem, parse_feed

commands = typer.Typer(help="Inspect feed files.", no_args_is_help=True)


@commands.command("parse")
def print_feed_items(
    file: Path,
    timezone: Annotated[
        str,
        typer.Option(help="The zone of dates that state none, such as Europe/London or -05:00."),
    ] = "IST",
) -> None:
    """Print the items of an RSS or Atom file as JSON."""
    try:
        default_timezone = parse_timezone(timezone)
    except ValueError as error:
        exit_with_error(str(error))
    try:
        with file.open("rb") as stream:
            items = parse_feed(stream.read(MAX_DOWNLOAD_BYTES + 1), timezone=default_timezone)
    except OSError as error:
        exit_with_error(f"{file}: {error.strerror}")
    except FeedFormatError as error:
        exit_with_error(f"{file}: {error}")

    typer.echo(json.dumps([_serialise_item(item) for item in items], ensure_ascii=False, indent=2))
    if undated_count := sum(item.published_at is None for item in items):
        typer.echo(
            f"warning: the date of {undated_count} of {len(items)} items is missing, "
            "unreadable or ambiguous",
            err=True,
        )


def _serialise_item(item: FeedItem) -> dict[str, str | None]:
    return {
        "title": item.title,
        "url": item.url,
        "publishedAt": item.published_at.isoformat() if item.published_at else None,
        "text": item.text,
    }
