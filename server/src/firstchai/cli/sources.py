from collections.abc import Iterator
from dataclasses import dataclass

import typer

from firstchai.cli.context import exit_with_error, load_runtime
from firstchai.clock import get_ist_date
from firstchai.pipeline.audio.speech import SpeechError, check_speech_server
from firstchai.pipeline.feeds.catalogue import CatalogueError
from firstchai.pipeline.feeds.health import check_feeds
from firstchai.pipeline.feeds.plain_text import normalise_line
from firstchai.pipeline.markets.collection import check_exchanges
from firstchai.pipeline.model.check import check_model_server
from firstchai.pipeline.model.errors import ModelError
from firstchai.runtime import Runtime

commands = typer.Typer(help="Check the configured sources.", no_args_is_help=True)


@dataclass(frozen=True)
class CheckResult:
    name: str
    detail: str
    has_failed: bool = False


@commands.command("check")
def check_sources(context: typer.Context) -> None:
    """Report on every feed, exchange and model server. Exit with status 1 if any fails."""
    runtime = load_runtime(context)
    results = []
    for run_checks in (_check_feeds, _check_exchanges, _check_model, _check_speech):
        for result in run_checks(runtime):
            typer.echo(f"{'FAIL' if result.has_failed else 'ok':<6}{result.name}: {result.detail}")
            results.append(result)
    if failure_count := sum(result.has_failed for result in results):
        exit_with_error(f"{failure_count} of {len(results)} sources failed")


def _create_failure(name: str, error: object) -> CheckResult:
    return CheckResult(name, normalise_line(str(error)), has_failed=True)


def _check_feeds(runtime: Runtime) -> Iterator[CheckResult]:
    try:
        for feed in check_feeds(runtime):
            if feed.error or feed.newest_item_at is None:
                yield _create_failure(feed.name, feed.error)
            else:
                yield CheckResult(feed.name, f"newest item {get_ist_date(feed.newest_item_at)}")
    except CatalogueError as error:
        yield _create_failure("Feed catalogue", error)


def _check_exchanges(runtime: Runtime) -> Iterator[CheckResult]:
    for exchange in check_exchanges(runtime):
        if exchange.prices is None:
            yield _create_failure(exchange.name, exchange.error)
        else:
            yield CheckResult(exchange.name, f"close of {exchange.prices.trading_date}")


def _check_model(runtime: Runtime) -> Iterator[CheckResult]:
    try:
        check_model_server(runtime.settings)
        yield CheckResult("Language model", f"{runtime.settings.llm_model} read a full prompt")
    except ModelError as error:
        yield _create_failure("Language model", error)


def _check_speech(runtime: Runtime) -> Iterator[CheckResult]:
    try:
        yield CheckResult("Speech server", check_speech_server(runtime.settings))
    except SpeechError as error:
        yield _create_failure("Speech server", error)
