import json
from pathlib import Path
from typing import Annotated

import typer

from firstchai.cli.context import exit_with_error
from firstchai.pipeline.markets.exchange_file import ExchangeFile, ExchangeFileError
from firstchai.pipeline.markets.formats import FileFormat, parse_exchange_file
from firstchai.pipeline.markets.parsers.content import MAX_FILE_BYTES

commands = typer.Typer(help="Inspect exchange files.", no_args_is_help=True)


@commands.command("parse")
def print_exchange_file(
    file: Path, file_format: Annotated[FileFormat, typer.Option("--format", case_sensitive=False)]
) -> None:
    """Print the closes and top movers in an exchange file as JSON."""
    try:
        with file.open("rb") as stream:
            exchange_file = parse_exchange_file(file_format, stream.read(MAX_FILE_BYTES + 1))
    except OSError as error:
        exit_with_error(f"{file}: {error.strerror}")
    except ExchangeFileError as error:
        exit_with_error(f"{file}: {error}")
    _print_warnings(exchange_file)
    typer.echo(_serialise_exchange_file(exchange_file))


def _print_warnings(exchange_file: ExchangeFile) -> None:
    if exchange_file.is_intraday:
        typer.echo("warning: these are not closing prices; no edition would use them", err=True)
    for move in exchange_file.movers:
        if move.is_withheld:
            typer.echo(
                f"warning: {move.ticker} ({move.change_pct:+}%) is withheld for an editor", err=True
            )


def _serialise_exchange_file(exchange_file: ExchangeFile) -> str:
    as_of = exchange_file.as_of.isoformat() if exchange_file.as_of else None
    closes = [
        {"index": close.index, "close": close.close, "changePct": close.change_pct, "asOf": as_of}
        for close in exchange_file.closes
    ]
    movers = [
        {"ticker": move.ticker, "changePct": move.change_pct}
        for move in exchange_file.movers
        if not move.is_withheld
    ]
    return json.dumps({"closes": closes, "movers": movers}, indent=2, default=float)
