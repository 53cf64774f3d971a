"""Runs seeding steps, and reports their progress."""

import threading
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from datetime import timedelta

import typer

from firstchai.clock import get_ist_date
from firstchai.runtime import Runtime
from firstchai_dev.seeding.plan import SeedPlanner, SeedStep, limit_audio_steps


class Seeder:
    def __init__(self, runtime: Runtime, plan_steps: SeedPlanner) -> None:
        self.is_finished = False
        self.failures: list[str] = []
        self._runtime = runtime
        self._plan_steps = plan_steps
        self._is_stopped = False
        self._step_lock = threading.Lock()

    @contextmanager
    def seed_in_background(
        self, day_count: int, *, audio_day_count: int | None = None, on_finish: Callable[[], None]
    ) -> Iterator[None]:
        """Seed day_count days, ending with the clock's day. No step starts after the block ends."""
        today = get_ist_date(self._runtime.clock.get_now())
        past_dates = [today - timedelta(days=offset) for offset in range(1, day_count)]
        steps = self._plan_steps(today, past_dates) if day_count else []
        if audio_day_count is not None:
            steps = limit_audio_steps(steps, audio_day_count)
        # A daemon thread, so that exit does not wait for an episode or a slow language model.
        threading.Thread(
            target=self._run_initial_steps, args=(steps, on_finish), daemon=True
        ).start()
        try:
            yield
        finally:
            self._is_stopped = True

    def seed_current_day(self, *, includes_audio: bool) -> list[str]:
        """Return one message for each step that failed."""
        steps = self._plan_steps(get_ist_date(self._runtime.clock.get_now()), [])
        return self._run_steps(step for step in steps if includes_audio or not step.renders_audio)

    def _run_initial_steps(self, steps: list[SeedStep], on_finish: Callable[[], None]) -> None:
        self.failures = self._run_steps(steps)
        on_finish()
        self.is_finished = True
        self._print_progress("Seeding is incomplete." if self.failures else "Seeding is complete.")

    def _run_steps(self, steps: Iterable[SeedStep]) -> list[str]:
        failures = []
        for step in steps:
            if self._is_stopped:
                break
            try:
                with self._step_lock:
                    step.run(self._runtime)
            except Exception as error:
                failures.append(f"{step.name}: {type(error).__name__}: {error}")
                self._print_progress(f"error: could not seed {failures[-1]}")
            else:
                self._print_progress(f"Seeded {step.name}.")
        return failures

    def _print_progress(self, message: str) -> None:
        # Stopping the stand-ins makes the running step fail, which is not worth reporting.
        if not self._is_stopped:
            typer.echo(message)
