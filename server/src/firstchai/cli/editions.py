from datetime import date, datetime
from typing import Annotated

import typer

from firstchai.cli.context import exit_with_error, load_runtime
from firstchai.clock import get_ist_date
from firstchai.editions.enums import SECTION_TITLES
from firstchai.editions.service import get_published_edition
from firstchai.pipeline.audio.episode import ensure_episode
from firstchai.pipeline.audio.speech import SpeechError
from firstchai.pipeline.edition.build import build_edition
from firstchai.pipeline.edition.errors import EditionBuildError
from firstchai.quizzes.models import Quiz, get_quiz_id
from firstchai.runtime import Runtime

commands = typer.Typer(help="Build editions.", no_args_is_help=True)


@commands.command("build")
def run_edition_build(
    context: typer.Context,
    date_option: Annotated[
        datetime | None,
        typer.Option("--date", formats=["%Y-%m-%d"], help="The default is today in IST."),
    ] = None,
) -> None:
    """Write and publish an edition with its quiz and audio, skipping whatever is already done."""
    runtime = load_runtime(context)
    edition_date = date_option.date() if date_option else get_ist_date(runtime.clock.get_now())
    try:
        build_edition(runtime, edition_date=edition_date)
    except EditionBuildError as error:
        exit_with_error(str(error))
    _print_edition(runtime, edition_date)
    try:
        ensure_episode(runtime, edition_date=edition_date)
    except SpeechError as error:
        exit_with_error(f"edition {edition_date} is published, but its audio failed: {error}")


def _print_edition(runtime: Runtime, edition_date: date) -> None:
    with runtime.begin_transaction() as session:
        edition = get_published_edition(session, edition_date=edition_date)
        quiz = session.get(Quiz, get_quiz_id(edition_date))
    typer.echo(f"Edition {edition_date} is published {'with' if quiz else 'without'} a quiz.")
    for story in edition.list_stories():
        typer.echo(f"{SECTION_TITLES[story.section_id]}: {story.headline}")
