"""Run records. Each change commits at once, so the console shows a running or killed run."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date

import structlog
from sqlalchemy import func, update

from firstchai.pipeline.models import RejectedDraft, Run, RunKind, RunOutcome, RunStage
from firstchai.runtime import Runtime

MAX_MESSAGE_LENGTH = 2000
INTERRUPTED_ERROR = "the process stopped before the run finished; a later run took over"

logger = structlog.get_logger(__name__)


def _sanitise_message(message: str) -> str:
    """Return one bounded line. Errors quote outside servers, and PostgreSQL refuses NUL."""
    return "".join(
        character if character.isprintable() else " " for character in message[:MAX_MESSAGE_LENGTH]
    )


@dataclass(frozen=True)
class StageRecorder:
    runtime: Runtime
    run_id: int
    stage_id: int

    def record_failure(self, message: str) -> None:
        """Record an error that does not stop the run."""
        message = _sanitise_message(message)
        logger.warning("stage_failure", run_id=self.run_id, error=message)
        with self.runtime.begin_transaction() as session:
            session.execute(
                update(RunStage)
                .where(RunStage.id == self.stage_id)
                .values(failures=func.array_append(RunStage.failures, message))
            )

    def record_rejected_draft(self, rejected_draft: RejectedDraft) -> None:
        rejected_draft.run_id = self.run_id
        with self.runtime.begin_transaction() as session:
            session.add(rejected_draft)


@dataclass(frozen=True)
class RunRecorder:
    runtime: Runtime
    run_id: int

    @contextmanager
    def record_stage(self, name: str) -> Iterator[StageRecorder]:
        stage = RunStage(run_id=self.run_id, name=name, started_at=self.runtime.clock.get_now())
        with self.runtime.begin_transaction() as session:
            session.add(stage)
        start_seconds = time.monotonic()
        try:
            yield StageRecorder(self.runtime, self.run_id, stage.id)
        finally:
            stage.duration_ms = round((time.monotonic() - start_seconds) * 1000)
            with self.runtime.begin_transaction() as session:
                session.add(stage)


@contextmanager
def record_run(runtime: Runtime, *, kind: RunKind, target_date: date) -> Iterator[RunRecorder]:
    """Record the block as a run that fails if the block raises.

    The caller holds an advisory lock for kind and target_date. An earlier run that is still
    marked as running has therefore died, and is marked as interrupted.
    """
    run = Run(
        kind=kind,
        target_date=target_date,
        outcome=RunOutcome.RUNNING,
        started_at=runtime.clock.get_now(),
    )
    with runtime.begin_transaction() as session:
        session.execute(
            update(Run)
            .filter_by(kind=kind, target_date=target_date, outcome=RunOutcome.RUNNING)
            .values(outcome=RunOutcome.INTERRUPTED, error=INTERRUPTED_ERROR)
        )
        session.add(run)
    try:
        yield RunRecorder(runtime, run.id)
    except BaseException as error:
        run.error = _sanitise_message(str(error) or type(error).__name__)
        _finish_run(runtime, run, RunOutcome.FAILED)
        raise
    _finish_run(runtime, run, RunOutcome.SUCCEEDED)


def _finish_run(runtime: Runtime, run: Run, outcome: RunOutcome) -> None:
    run.outcome = outcome
    run.finished_at = runtime.clock.get_now()
    logger.info("run_finished", run_id=run.id, kind=run.kind, outcome=outcome, error=run.error)
    with runtime.begin_transaction() as session:
        session.add(run)
