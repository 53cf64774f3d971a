"""Exponential back-off, computed from run records so that it survives a restart."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from itertools import takewhile

from sqlalchemy import select
from sqlalchemy.orm import Session

from firstchai.pipeline.models import Run, RunKind, RunOutcome

HISTORY_WINDOW = timedelta(days=1)

RunHistory = defaultdict[tuple[RunKind, date], list[Run]]
"""Runs by kind and target date, newest first."""


def load_run_history(session: Session, *, now: datetime) -> RunHistory:
    history: RunHistory = defaultdict(list)
    is_recent = Run.started_at.between(now - HISTORY_WINDOW, now)
    for run in session.scalars(select(Run).where(is_recent).order_by(Run.id.desc())):
        history[run.kind, run.target_date].append(run)
    return history


def list_runs_since_success(runs: Sequence[Run]) -> list[Run]:
    return list(takewhile(lambda run: run.outcome != RunOutcome.SUCCEEDED, runs))


def is_retry_due(runs: Sequence[Run], *, now: datetime, max_delay_minutes: int) -> bool:
    """The delay is one minute after the first finished run, and doubles with each further one.

    An unfinished run adds no delay. If its worker is alive, the retry finds the lock held and
    does nothing; if the worker was killed, the retry takes over.
    """
    finish_times = [run.finished_at for run in runs if run.finished_at]
    if not finish_times:
        return True
    delay_minutes = min(2 ** (len(finish_times) - 1), max_delay_minutes)
    return now >= max(finish_times) + timedelta(minutes=delay_minutes)
