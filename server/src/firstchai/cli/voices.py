from datetime import datetime
from typing import Annotated

import typer

from firstchai.cli.context import exit_with_error, load_runtime
from firstchai.clock import get_ist_date, get_week_start
from firstchai.pipeline.voices.build import VoicesBuildError, build_voices
from firstchai.pipeline.voices.slots import list_open_slots
from firstchai.voices.enums import CATEGORY_TITLES
from firstchai.voices.service import list_published_pieces

commands = typer.Typer(help="Build Voices pieces.", no_args_is_help=True)


@commands.command("build")
def run_voices_build(
    context: typer.Context,
    week: Annotated[
        datetime | None,
        typer.Option(formats=["%Y-%m-%d"], help="Any date in the week. The default is today."),
    ] = None,
) -> None:
    """Write and publish the pieces that a week lacks. A category without a source stays empty."""
    runtime = load_runtime(context)
    today = get_ist_date(runtime.clock.get_now())
    week_of = get_week_start(week.date() if week else today)
    try:
        build_voices(runtime, week_of=week_of)
    except VoicesBuildError as error:
        exit_with_error(str(error))
    with runtime.begin_snapshot() as session:
        pieces = list_published_pieces(session, week_of=week_of)
        open_slots = list_open_slots(session, week_of=week_of, today=today)
    typer.echo(f"Week of {week_of}")
    for piece in pieces:
        credit = f"{piece.source_person}, {piece.source_outlet}"
        typer.echo(f"{CATEGORY_TITLES[piece.category]}: {piece.title} ({credit})")
    for slot in open_slots:
        typer.echo(f"{CATEGORY_TITLES[slot.category]}: no usable source")
