"""Assembles the dev server: database, stand-ins, runtime, seeding, jobs and application."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, ExitStack, contextmanager, nullcontext
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from starlette.types import ASGIApp

from firstchai.database.migration import migrate_database
from firstchai.pipeline.feeds.catalogue import load_catalogue
from firstchai.runtime import Runtime
from firstchai.settings import Settings
from firstchai_dev.application import create_dev_application
from firstchai_dev.clock import SharedClock
from firstchai_dev.controls import Controls
from firstchai_dev.delivery_stand_ins import DeliveryStandIns
from firstchai_dev.job_processes import JobProcesses
from firstchai_dev.model_stand_ins import DEFAULT_MODEL_VALUES, serve_missing_models
from firstchai_dev.runtime import RuntimeConfig, SettingValues, create_dev_runtime, load_settings
from firstchai_dev.seeding.editor import seed_editor
from firstchai_dev.seeding.plan import plan_real_source_seeding, plan_sample_seeding
from firstchai_dev.seeding.seeder import Seeder
from firstchai_dev.sources.directory_sources import DirectorySources
from firstchai_dev.sources.sample_sources import SampleSources
from firstchai_dev.sources.serving import serve_sources
from firstchai_dev.storage import Storage


@dataclass(frozen=True, kw_only=True)
class ServerOptions:
    public_base_url: str
    seed_day_count: int
    audio_day_count: int | None = None
    ignores_real_models: bool = False
    now: datetime | None = None
    sources_directory: Path | None = None
    uses_live_sources: bool = False
    job_commands: tuple[str, ...] = ()
    """The `firstchai` commands to run as child processes once seeding has ended."""

    @property
    def uses_samples(self) -> bool:
        return not (self.sources_directory or self.uses_live_sources)


@dataclass(frozen=True)
class DevServer:
    application: ASGIApp
    runtime: Runtime


@contextmanager
def open_dev_server(storage: Storage, options: ServerOptions) -> Iterator[DevServer]:
    """Yield while seeding continues in the background. The caller serves the application."""
    with ExitStack() as stack:
        # New for each start, so that two servers on one database keep their own clock and keys.
        run_directory = Path(
            stack.enter_context(TemporaryDirectory(prefix="run-", dir=storage.directory))
        )
        offset = options.now - datetime.now(UTC) if options.now else timedelta()
        clock = SharedClock(run_directory / "frozen-time", offset)
        delivery_stand_ins = DeliveryStandIns(clock)

        setting_values = _create_base_values(storage, options)
        if options.ignores_real_models:
            setting_values |= DEFAULT_MODEL_VALUES
        base_settings = load_settings(setting_values)
        setting_values |= stack.enter_context(_serve_chosen_sources(options, base_settings, clock))
        setting_values |= stack.enter_context(serve_missing_models(base_settings))
        setting_values |= stack.enter_context(delivery_stand_ins.serve_in_background(run_directory))

        runtime_config = RuntimeConfig(
            setting_values=setting_values, clock=clock, fetches_live_pages=options.uses_live_sources
        )
        runtime = create_dev_runtime(runtime_config)
        stack.callback(runtime.engine.dispose)
        migrate_database(runtime.engine)
        seed_editor(runtime)

        plan_steps = plan_sample_seeding if options.uses_samples else plan_real_source_seeding
        seeder = Seeder(runtime, plan_steps)
        controls = Controls(runtime, clock, seeder, delivery_stand_ins)
        application = create_dev_application(runtime, controls)
        jobs = JobProcesses(options.job_commands, runtime_config)
        stack.callback(jobs.stop_processes)
        stack.enter_context(
            seeder.seed_in_background(
                options.seed_day_count,
                audio_day_count=options.audio_day_count,
                on_finish=jobs.start_processes,
            )
        )
        yield DevServer(application, runtime)


def _create_base_values(storage: Storage, options: ServerOptions) -> SettingValues:
    return {
        "database_url": storage.database_url,
        "secret_key": storage.get_or_create_secret_key(),
        "media_directory": str(storage.directory / "media"),
        "public_base_url": options.public_base_url,
        "podcast_owner_email": "podcast@example.com",
        "podcast_apple_url": "https://example.com/apple-podcasts/first-chai",
        "podcast_spotify_url": "https://example.com/spotify/first-chai",
        "podcast_youtube_url": "https://example.com/youtube/first-chai",
    }


def _serve_chosen_sources(
    options: ServerOptions, settings: Settings, clock: SharedClock
) -> AbstractContextManager[SettingValues]:
    if options.uses_live_sources:
        return nullcontext({})
    if options.sources_directory:
        return serve_sources(DirectorySources(options.sources_directory, load_catalogue(settings)))
    return serve_sources(SampleSources(clock))
